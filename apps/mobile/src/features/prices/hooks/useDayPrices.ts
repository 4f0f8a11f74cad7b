import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';
import { pricesService } from '../services/prices.service';

/**
 * A day's prices, today's by default. Undefined without a tariff, for someone who may see no
 * money, and while they cannot be refreshed: the price of an hour ago is not the price now.
 */
export function useDayPrices(meter: Meter, date?: string) {
  const interval = useRefreshInterval();
  const seesMoney = may(meter.role, 'viewMoney');
  const { data, isError } = useQuery({
    queryKey: queryKeys.ofMeter(meter.id, 'prices', date),
    queryFn: () => pricesService.day(meter.id, date),
    enabled: seesMoney,
    refetchInterval: date === undefined && interval,
    gcTime: 0,
    meta: { persist: false },
  });
  return (seesMoney && !isError && data) || undefined;
}
