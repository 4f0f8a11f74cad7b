import { createEventFeed, type PushGateway } from '@/features/live/services/pushGateway';

/** Records the registration, and lets a test inject events. */
export function createLocalPushGateway() {
  const { onEvent, deliver } = createEventFeed();
  const gateway = {
    token: null as string | null,
    register: async (token: string) => void (gateway.token = token),
    unregister: async () => void (gateway.token = null),
    onEvent,
    inject: deliver,
  };
  return gateway satisfies PushGateway;
}
