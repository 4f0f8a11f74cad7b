import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import type { AlertEvent, DeviceToken } from '@smart-meter/core/api/alerts';
import { http } from '@/lib/http';
import { routes } from '@/lib/routes';

export interface PushGateway {
  register(token: string): Promise<void>;
  unregister(): Promise<void>;
  /** Returns the function that removes the handler. */
  onEvent(handler: (event: AlertEvent) => void): () => void;
}

const installationService = {
  register: async (device: DeviceToken) => void (await http.put(routes.deviceTokens, device)),
  unregister: async (token: string) => void (await http.delete(routes.deviceToken(token))),
};

const INSTALLATION_KEY = 'installationId';

/** The device token: random, and forgotten at sign-out. */
export async function installationId() {
  const id = (await AsyncStorage.getItem(INSTALLATION_KEY)) ?? randomUUID();
  await AsyncStorage.setItem(INSTALLATION_KEY, id);
  return id;
}

/** What every gateway shares: `deliver` hands an event to the handlers. */
export function createEventFeed() {
  const handlers = new Set<(event: AlertEvent) => void>();
  return {
    onEvent(handler: (event: AlertEvent) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    deliver: (event: AlertEvent) => handlers.forEach((handler) => handler(event)),
  };
}

/** Push without a vendor: the live socket delivers the events. */
export const pushGateway = {
  ...createEventFeed(),
  register: (token: string) =>
    installationService.register({
      token,
      platform: Platform.select({ ios: 'ios', android: 'android', default: 'web' }),
    }),
  unregister: async () => installationService.unregister(await installationId()),
} satisfies PushGateway;
