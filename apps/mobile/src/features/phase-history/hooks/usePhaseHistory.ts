import type { BucketsQuery } from '@smart-meter/core/api/energy';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';
import { fetchPhaseHistory } from '../services/phases.service';

/** A query without dates is the running period, and refreshes itself. */
export function usePhaseHistory(meterId: string, query: BucketsQuery) {
  const interval = useRefreshInterval();
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'phases', query),
    queryFn: () => fetchPhaseHistory(meterId, query),
    refetchInterval: query.from === undefined && interval,
  });
}
