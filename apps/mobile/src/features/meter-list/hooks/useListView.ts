import {
  MAX_SEARCH_LENGTH,
  type MeterFilter,
  type MeterSort,
  usualSortOf,
} from '@smart-meter/core/api/fleet';
import { useEffect, useState } from 'react';
import type { ListView } from '@/features/meters/services/meterCache';

const TYPING_PAUSE_MS = 200;

/** What the list's controls say, and the view that they ask of the server. */
export function useListView() {
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MeterFilter>('all');
  const [sorts, setSorts] = useState<Partial<Record<MeterFilter, MeterSort>>>({});

  useEffect(() => {
    const timer = setTimeout(
      () => setSearch(typed.trim().slice(0, MAX_SEARCH_LENGTH)),
      TYPING_PAUSE_MS,
    );
    return () => clearTimeout(timer);
  }, [typed]);

  const sort = sorts[filter] ?? usualSortOf(filter);
  const view: ListView = {
    ...(search && { search }),
    ...(filter !== 'all' && { filter }),
    ...(sort !== usualSortOf(filter) && { sort }),
  };
  const setSort = (chosen: MeterSort) => setSorts({ ...sorts, [filter]: chosen });
  return { view, controls: { typed, setTyped, filter, setFilter, sort, setSort } };
}

export type ListControlsState = ReturnType<typeof useListView>['controls'];
