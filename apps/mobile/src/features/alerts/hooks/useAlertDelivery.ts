import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { AlertEvent } from '@smart-meter/core/api/alerts';
import { queryClient } from '@/lib/queryClient';
import { useAuthStore } from '@/stores/authStore';
import { useIsOffline } from '@/stores/connectionStore';
import { HISTORY_LENGTH } from '../services/alerts.service';
import { announce } from '../services/announce';
import { backgroundCatchUp } from '../services/backgroundCatchUp';
import { notifier } from '../services/notifier';
import {
  installationId,
  pushGateway,
  type PushGateway,
} from '@/features/live/services/pushGateway';
import { eventsQuery } from './useAlertEvents';
import { useMarkEventsRead } from './useMarkEventsRead';

function receive(event: AlertEvent) {
  void announce([event], 'live');
  const listed = queryClient.setQueryData(
    eventsQuery.queryKey,
    (events) =>
      events && [event, ...events.filter(({ id }) => id !== event.id)].slice(0, HISTORY_LENGTH),
  );
  // An answer that is on its way may lack this event.
  if (!listed || queryClient.isFetching(eventsQuery) > 0)
    void queryClient.invalidateQueries(eventsQuery);
}

/** Mounted once while signed in: turns alert events into notifications, and taps into screens. */
export function useAlertDelivery(gateway: PushGateway = pushGateway) {
  const navigation = useNavigation();
  const markRead = useMarkEventsRead();
  const offline = useIsOffline();

  useEffect(() => gateway.onEvent(receive), [gateway]);

  useEffect(() => {
    // Delivery does not depend on it, and it is tried again with each return of the connection.
    if (!offline)
      installationId()
        .then((id) => gateway.register(id))
        .catch(() => undefined);
  }, [gateway, offline]);

  const open = useEffectEvent(({ id, meterId }: { id: string; meterId: string }) => {
    markRead.mutate([id]);
    navigation.navigate('Dashboard', { meterId });
  });
  useEffect(() => notifier.onTap((tapped) => open(tapped)), []);

  useEffect(() => {
    // The user may have turned background activity off.
    backgroundCatchUp.start().catch(() => undefined);
    return () => {
      // Android also unmounts the screens of an app that it is about to suspend.
      if (useAuthStore.getState().status === 'signedOut') {
        void Promise.allSettled([backgroundCatchUp.stop(), notifier.dismissAll()]);
      }
    };
  }, []);
}
