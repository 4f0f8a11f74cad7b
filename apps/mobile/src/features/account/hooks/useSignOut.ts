import { useMutation } from '@tanstack/react-query';
import { pushGateway } from '@/features/live/services/pushGateway';
import { signOut } from '@/lib/tokens';
import { useIsOffline } from '@/stores/connectionStore';

export function useSignOut() {
  const offline = useIsOffline();
  return useMutation({
    mutationFn: async () => {
      // First, since it needs the session; but nothing may keep a user from signing out.
      if (!offline) await pushGateway.unregister().catch(() => undefined);
      await signOut();
    },
  });
}
