import type { BillsQuery, PaperBillInput } from '@smart-meter/core/api/bills';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { billsService } from '../services/bills.service';

export const usePaperBills = (meterId: string, range: BillsQuery) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'paperBills', range),
    queryFn: () => billsService.papers(meterId, range),
    placeholderData: keepPreviousData,
  });

/** A bank or credit on a paper bill changes every later bill. */
function useRebilling(meterId: string) {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: queryKeys.meter(meterId) });
}

export const useSavePaperBill = (meterId: string, wasFrom?: string) =>
  useWrite({
    mutationFn: (paper: PaperBillInput) => billsService.savePaper(meterId, paper, wasFrom),
    onSuccess: useRebilling(meterId),
  });

export const useRemovePaperBill = (meterId: string, from: string) =>
  useWrite({
    mutationFn: () => billsService.removePaper(meterId, from),
    saved: useTranslation('bills').t('paper.removed'),
    onSuccess: useRebilling(meterId),
  });
