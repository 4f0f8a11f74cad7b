import type { BucketsQuery } from '@smart-meter/core/api/energy';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { energyService } from '../services/energy.service';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';

/** A query without dates is the running period, and refreshes itself. */
export function useBuckets(meterId: string, query: BucketsQuery, { enabled = true } = {}) {
  const interval = useRefreshInterval();
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'buckets', query),
    queryFn: () => energyService.buckets(meterId, query),
    enabled,
    refetchInterval: query.from === undefined && interval,
  });
}
