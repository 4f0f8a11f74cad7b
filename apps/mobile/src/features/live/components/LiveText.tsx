import type { ReactNode } from 'react';
import type { MeterLive } from '@/stores/liveStore';
import { useLive } from '../hooks/useLive';

interface Props {
  meterId: string;
  read: (live: MeterLive) => string;
}

/** A bare string, for the inside of an `AppText`. A frame redraws this, and nothing around it. */
export function LiveText({ meterId, read }: Props): ReactNode {
  return useLive(meterId, read);
}
