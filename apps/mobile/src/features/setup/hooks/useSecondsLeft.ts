import { SECOND_MS, systemClock } from '@smart-meter/core/clock';
import { useEffect, useState } from 'react';

/** Counts down to `deadlineMs`, and never from more than `fromMs`. */
export function useSecondsLeft(deadlineMs: number | undefined, fromMs: number) {
  const [nowMs, setNowMs] = useState(systemClock.now);
  useEffect(() => systemClock.every(SECOND_MS / 4, () => setNowMs(systemClock.now())), []);
  const leftMs = Math.min(fromMs, (deadlineMs ?? Infinity) - nowMs);
  return Math.max(0, Math.ceil(leftMs / SECOND_MS));
}
