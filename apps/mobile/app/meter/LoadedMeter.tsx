import type { Meter } from '@smart-meter/core/api/meters';
import type { ReactNode } from 'react';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { pendingPage } from '@/shared/components/pendingPage';

interface Props {
  meterId: string;
  title: string;
  children: (meter: Meter) => ReactNode;
}

export function LoadedMeter({ meterId, title, children }: Props) {
  const meter = useMeter(meterId);
  if (!meter.data) return pendingPage({ title: title }, [meter]);
  return children(meter.data);
}
