import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { whatIfService, type Change } from '../services/whatIf.service';

/** The last twelve months' bills with a change. Nothing is saved. */
export const useWhatIf = (meterId: string, change: Change) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'whatIf', change),
    queryFn: () => whatIfService.try(meterId, change),
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { persist: false },
  });

/** The same, when the user asks. */
export const useWhatIfOnDemand = (meterId: string) =>
  useMutation({ mutationFn: (change: Change) => whatIfService.try(meterId, change) });
