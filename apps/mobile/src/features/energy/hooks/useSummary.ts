import type { SummaryQuery } from '@smart-meter/core/api/energy';
import { HOUR_MS, SECOND_MS } from '@smart-meter/core/clock';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { energyService } from '../services/energy.service';
import { useQuietWhileCovered } from '@/shared/hooks/useQuietWhileCovered';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';

/** Without dates: today in the meter's zone, which also tells what that date is. */
export function useSummary(
  meterId: string,
  range: SummaryQuery = {},
  { refreshMs, enabled }: { refreshMs?: number; enabled?: boolean } = {},
) {
  return useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'summary', range),
    queryFn: () => energyService.summary(meterId, range),
    enabled,
    refetchInterval: useRefreshInterval(refreshMs),
    notifyOnChangeProps: useQuietWhileCovered(),
  });
}

/** Today's energy and money, moving with the readings. */
export const useTodayTotals = (meterId: string) =>
  useSummary(meterId, {}, { refreshMs: 5 * SECOND_MS });

export const useTypicalDay = (meterId: string, enabled: boolean) =>
  useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'typicalDay'),
    queryFn: () => energyService.typicalDay(meterId),
    staleTime: HOUR_MS,
    enabled,
  });
