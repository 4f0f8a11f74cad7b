import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { type ListView, meterPagesQuery } from '@/features/meters/services/meterCache';
import { useQuietWhileCovered } from '@/shared/hooks/useQuietWhileCovered';

/** Fewer meters than these are taken in at a glance. */
const FLEET_FROM = 3;

/** The meters of a view, read from the server as far as the list has been scrolled. */
export function useMeterPages(view?: ListView) {
  const query = useInfiniteQuery({
    ...meterPagesQuery(view),
    placeholderData: keepPreviousData,
    notifyOnChangeProps: useQuietWhileCovered(),
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const pages = data?.pages ?? [];

  // A wish that stands, because in a busy fleet a refresh can cancel any one call.
  const [wishedAfter, setWishedAfter] = useState<number | null>();
  const nextOffset = pages.at(-1)?.nextOffset;
  const isDue = hasNextPage && wishedAfter === nextOffset && !isFetching && !isError;
  useEffect(() => {
    if (isDue) void fetchNextPage();
  }, [isDue, fetchNextPage]);

  // A meter that moved between two calls can be on both pages.
  const byId = new Map(pages.flatMap((page) => page.meters.map((meter) => [meter.id, meter])));
  return {
    query,
    meters: [...byId.values()],
    counts: pages[0]?.counts,
    isFleet: (pages[0]?.counts.all ?? 0) >= FLEET_FROM,
    readMore: () => setWishedAfter(nextOffset),
  };
}
