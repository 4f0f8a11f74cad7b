import { useMutation } from '@tanstack/react-query';
import { chooseFile } from '@/lib/uploads';
import { tariffService } from '../services/tariff.service';

/** Lets the user choose a rate file, and gives its tariff; null if they cancel. Nothing is saved. */
export const useRateFile = () =>
  useMutation({
    mutationFn: async () => {
      const file = await chooseFile();
      return file && tariffService.readRateFile(file);
    },
  });
