import { useQuery } from '@tanstack/react-query';
import { queryKeys } from '@/lib/queryKeys';
import { notifier } from '../services/notifier';

export function useNotificationPermission() {
  // Never fresh, so that it is read again on the way back from the system's settings.
  const { data: permission, refetch } = useQuery({
    queryKey: queryKeys.notificationPermission,
    queryFn: () => notifier.permission(),
    staleTime: 0,
    meta: { persist: false },
  });
  const ask = async () => {
    if (permission !== 'askable') return;
    await notifier.askPermission();
    await refetch();
  };
  return { permission, ask, openSettings: notifier.openSettings };
}
