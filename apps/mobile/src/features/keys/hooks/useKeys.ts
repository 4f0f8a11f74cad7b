import { useQuery } from '@tanstack/react-query';
import { i18n } from '@/lib/i18n';
import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useWrite } from '@/shared/hooks/useWrite';
import { keysService } from '../services/keys.service';

const refreshKeys = () => queryClient.invalidateQueries({ queryKey: queryKeys.keys });

export const useKeys = () => useQuery({ queryKey: queryKeys.keys, queryFn: keysService.list });

export const useMakeKey = () => useWrite({ mutationFn: keysService.make, onSuccess: refreshKeys });

export const useRevokeKey = (id: string) =>
  useWrite({
    mutationFn: () => keysService.revoke(id),
    saved: i18n.t('keys:revoke.done'),
    onSuccess: refreshKeys,
  });
