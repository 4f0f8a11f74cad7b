import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryKeys } from '@/lib/queryKeys';
import { takeRecentPower, watchTrail } from '@/stores/liveStore';
import { fetchRecentPower } from '../services/recent.service';

/** Keeps the meter's last 15 minutes in the live store: the server's memory, then each frame. */
export function useTrail(meterId: string) {
  const { data, dataUpdatedAt, isPending } = useQuery({
    queryKey: queryKeys.ofMeter(meterId, 'recent'),
    queryFn: () => fetchRecentPower(meterId),
    gcTime: 0,
    meta: { persist: false },
  });
  useEffect(() => watchTrail(meterId), [meterId]);
  useEffect(() => {
    if (data) takeRecentPower(meterId, data, dataUpdatedAt);
  }, [meterId, data, dataUpdatedAt]);
  return { isPending };
}
