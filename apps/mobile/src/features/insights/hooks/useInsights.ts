import { useQuery } from '@tanstack/react-query';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';
import { queryKeys } from '@/lib/queryKeys';
import { insightsService } from '../services/insights.service';

export function useInsights(meterId: string) {
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'insights'),
    queryFn: () => insightsService.read(meterId),
    refetchInterval: useRefreshInterval(),
  });
}
