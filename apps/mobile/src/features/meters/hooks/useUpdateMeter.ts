import { useQueryClient } from '@tanstack/react-query';
import type { MeterPatch } from '@smart-meter/core/api/meters';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { rememberMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

export function useUpdateMeter(meterId: string) {
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: (patch: MeterPatch) => metersService.update(meterId, patch),
    // Quick changes reach the server in their order.
    scope: { id: meterId },
    onSuccess: (meter) => {
      rememberMeter(meter);
      // A zone re-cuts the history, and costs and factors change the insights.
      void queryClient.invalidateQueries({ queryKey: queryKeys.meter(meterId) });
    },
  });
}
