import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { meService } from '../services/me.service';

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useWrite({
    mutationFn: meService.update,
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}
