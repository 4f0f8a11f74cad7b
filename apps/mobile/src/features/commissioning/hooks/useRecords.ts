import type { CommissioningInput, CommissioningRecord } from '@smart-meter/core/api/commissioning';
import { useQuery } from '@tanstack/react-query';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { commissioningService } from '../services/commissioning.service';

const keyOf = (meterId: string) => queryKeys.ofMeter(meterId, 'commissioning');

export const useRecords = (meterId: string) =>
  useQuery({ queryKey: keyOf(meterId), queryFn: () => commissioningService.list(meterId) });

export const useSaveRecord = (meterId: string) =>
  useWrite({
    mutationFn: (input: CommissioningInput) => commissioningService.save(meterId, input),
    onSuccess: (saved) => {
      queryClient.setQueryData<CommissioningRecord[]>(keyOf(meterId), (known = []) => [
        saved,
        ...known.filter(({ id }) => id !== saved.id),
      ]);
      for (const queryKey of [queryKeys.meter(meterId), queryKeys.meters]) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
