import { useMutation } from '@tanstack/react-query';
import { metersService } from '../services/meters.service';

export const useCreateTransfer = (meterId: string) =>
  useMutation({ mutationFn: () => metersService.createTransfer(meterId) });
