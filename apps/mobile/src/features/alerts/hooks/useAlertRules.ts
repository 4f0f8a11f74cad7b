import { queryOptions, useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { rulesService } from '../services/alerts.service';

export const rulesQuery = queryOptions({
  queryKey: queryKeys.alertRules,
  queryFn: rulesService.list,
});

export const useAlertRules = () => useQuery(rulesQuery);
