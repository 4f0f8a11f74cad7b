import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import type { User } from '@smart-meter/core/api/account';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { meService } from '../services/me.service';

export const meQuery = queryOptions({ queryKey: queryKeys.me, queryFn: meService.get });

export const useMe = () => useQuery(meQuery);

export function useRememberMe() {
  const queryClient = useQueryClient();
  return (user: User) => void queryClient.setQueryData(meQuery.queryKey, user);
}

export const useUpdateMe = () =>
  useWrite({ mutationFn: meService.update, onSuccess: useRememberMe() });
