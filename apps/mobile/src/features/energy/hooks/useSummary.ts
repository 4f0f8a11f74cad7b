import type { SummaryQuery } from '@smart-meter/core/api/energy';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { energyService } from '../services/energy.service';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';

/** Without dates: today in the meter's zone, which also tells what that date is. */
export function useSummary(meterId: string, range: SummaryQuery = {}, refreshMs?: number) {
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'summary', range),
    queryFn: () => energyService.summary(meterId, range),
    refetchInterval: useRefreshInterval(refreshMs),
  });
}
