import { useIsFocused } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { liveStoreOf, type MeterLive } from '@/stores/liveStore';

const ignoreChanges = () => () => {};

/**
 * Re-renders when the picked value changes, so pick a primitive or a field of the store.
 * A screen that another one covers does no work for frames.
 */
export function useLive<Value>(meterId: string, pick: (live: MeterLive) => Value): Value {
  const store = liveStoreOf(meterId);
  const subscribe = useIsFocused() ? store.subscribe : ignoreChanges;
  return useSyncExternalStore(subscribe, () => pick(store.getState()));
}

export const useIsLive = (meterId: string) => useLive(meterId, (live) => live.isLive);
