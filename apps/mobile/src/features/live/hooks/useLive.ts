import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { liveStoreOf, useFleetStore, type MeterLive } from '@/stores/liveStore';
import { feedOf } from '../services/screenFeed';

/** Re-renders when the picked value changes, so pick a primitive or a field of the store. */
export function useLive<Value>(meterId: string, pick: (live: MeterLive) => Value): Value {
  const store = liveStoreOf(meterId);
  return useSyncExternalStore(feedOf(useNavigation(), meterId), () => pick(store.getState()));
}

export const useIsLive = (meterId: string) => useLive(meterId, (live) => live.isLive);

/** True while it is too early to tell Live from Offline, and there is nothing to show. */
export function useAwaitsFrame(meterId: string) {
  const hasFrame = useLive(meterId, (live) => live.frame !== null);
  return useFleetStore((fleet) => !fleet.settled && !hasFrame);
}
