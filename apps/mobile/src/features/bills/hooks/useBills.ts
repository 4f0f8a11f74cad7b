import type { BillsQuery } from '@smart-meter/core/api/bills';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { useRefreshInterval } from '@/shared/hooks/useRefreshInterval';
import { billsService } from '../services/bills.service';

/** The bills that overlap the dates, oldest first; by default those of the last twelve months. */
export function useBills(meter: Meter, range: BillsQuery = {}) {
  return useQuery({
    queryKey: queryKeys.ofMeter(meter.id, 'bills', range),
    queryFn: () => billsService.list(meter.id, range),
    enabled: may(meter.role, 'viewMoney'),
    placeholderData: keepPreviousData,
    refetchInterval: useRefreshInterval(),
  });
}
