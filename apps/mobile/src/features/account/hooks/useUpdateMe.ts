import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { meService } from '../services/me.service';

export function useUpdateMe() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: meService.update,
    onSuccess: (user) => queryClient.setQueryData(queryKeys.me, user),
  });
}
