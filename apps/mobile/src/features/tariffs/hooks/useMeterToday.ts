import { useState } from 'react';
import { useSummary } from '@/features/energy/hooks/useSummary';

/** The meter's own date. Until that has loaded, UTC's opens a calendar somewhere near. */
export function useMeterToday(meterId: string) {
  const [utcToday] = useState(() => new Date().toISOString().slice(0, 10));
  return useSummary(meterId).data?.today ?? utcToday;
}
