import { useFleetStore } from '@/stores/liveStore';
import { useLive } from './useLive';

/** True while it is too early to tell Live from Offline, and there is nothing to show. */
export function useAwaitsFrame(meterId: string) {
  const hasFrame = useLive(meterId, (live) => live.frame !== null);
  return useFleetStore((fleet) => !fleet.settled && !hasFrame);
}
