import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { rememberMeter } from '../services/meterCache';
import { metersService } from '../services/meters.service';

export function useRestartHistory(meterId: string) {
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: () => metersService.restartHistory(meterId),
    onSuccess: (meter) => {
      void queryClient.resetQueries({ queryKey: queryKeys.meter(meterId) });
      rememberMeter(meter);
    },
  });
}
