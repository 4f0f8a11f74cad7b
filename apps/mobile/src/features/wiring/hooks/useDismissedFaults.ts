import type { WiringFault } from '@smart-meter/core/power/wiring';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';

const keysOf = ({ kind, phases }: WiringFault) => phases.map((phase) => `${kind} ${phase}`);

/** Kept with the meter's cached data, so it survives a restart and ends with the meter. */
export function useDismissedFaults(meterId: string) {
  const queryClient = useQueryClient();
  const queryKey = queryKeys.ofMeter(meterId, 'dismissedFaults');
  const { data: dismissed = [] } = useQuery<string[]>({ queryKey, queryFn: skipToken });
  return {
    isDismissed: (fault: WiringFault) => keysOf(fault).every((key) => dismissed.includes(key)),
    dismiss: (fault: WiringFault) =>
      void queryClient.setQueryData(queryKey, [...dismissed, ...keysOf(fault)]),
    showAll: () => void queryClient.setQueryData(queryKey, []),
  };
}
