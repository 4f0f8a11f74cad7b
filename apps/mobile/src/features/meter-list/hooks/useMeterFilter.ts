import type { Meter } from '@smart-meter/core/api/meters';
import { useDeferredValue, useState } from 'react';
import { searchOptions } from '@/lib/searchOptions';
import { useFleetStore } from '@/stores/liveStore';

export type MeterFilter = 'all' | 'offline';

/** "Site 9" comes before "Site 10". */
const sortKeyOf = (name: string) =>
  name.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(12, '0'));

const sortedOptions = (meters: readonly Meter[]) =>
  meters
    .map((meter) => ({
      meter,
      value: meter.id,
      label: meter.name,
      detail: meter.serial,
      sortKey: sortKeyOf(meter.name),
    }))
    .sort((a, b) => Number(a.sortKey > b.sortKey) - Number(a.sortKey < b.sortKey));

/** The order never depends on a meter's status, so no card moves under a finger. */
export function useMeterFilter(meters: readonly Meter[]) {
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<MeterFilter>('all');
  const liveIds = useFleetStore((fleet) => (fleet.listening ? fleet.liveIds : null));
  const typed = useDeferredValue(query);

  const options = sortedOptions(meters);
  const found = searchOptions(options, typed).map(({ meter }) => meter);
  const offline = found.filter(({ id }) => liveIds && !liveIds.has(id));
  return {
    shown: filter === 'offline' ? offline : found,
    controls: {
      query,
      onQuery: setQuery,
      filter,
      onFilter: setFilter,
      counts: { all: found.length, offline: liveIds && offline.length },
    },
  };
}
