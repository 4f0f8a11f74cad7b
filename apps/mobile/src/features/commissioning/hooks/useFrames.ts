import type { LiveFrame } from '@smart-meter/core/frame';
import { useEffect, useEffectEvent } from 'react';
import { liveStoreOf } from '@/stores/liveStore';

/** Hears each new live frame once, and `null` when they stop. */
export function useFrames(meterId: string, onFrame: (frame: LiveFrame | null) => void) {
  const hear = useEffectEvent(onFrame);
  useEffect(
    () =>
      liveStoreOf(meterId).subscribe(({ frame, isLive }, before) => {
        if (!isLive && before.isLive) hear(null);
        else if (isLive && frame?.ts !== before.frame?.ts) hear(frame);
      }),
    [meterId],
  );
}
