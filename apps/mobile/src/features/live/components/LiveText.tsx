import type { ReactNode } from 'react';
import type { MeterLive } from '@/stores/liveStore';
import { useLive } from '../hooks/useLive';

interface Props<Value> {
  meterId: string;
  /** Called several times for each frame, so the wording is left to `format`. */
  read: (live: MeterLive) => Value;
  format: (value: Value) => string;
}

/** A bare string, for the inside of an `AppText`. A frame redraws this, and nothing around it. */
export function LiveText<Value>({ meterId, read, format }: Props<Value>): ReactNode {
  return format(useLive(meterId, read));
}
