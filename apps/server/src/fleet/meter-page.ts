import {
  type MeterFilter,
  type MeterPage,
  type MeterSort,
  type MetersQuery,
  usualSortOf,
} from '@smart-meter/core/api/fleet';
import { severityOf } from '@smart-meter/core/health/kinds';
import { foldForSearch } from '@smart-meter/core/search';
import type { Db } from '../db/database';
import { metersSeenBy } from '../meters/guard';
import { readSeenMeters } from '../meters/meter-store';
import { notesOf } from './notes';

/** A silent meter is worse than any finding but a faulty supply. */
const OFFLINE_RANK = severityOf('solar_stopped') + 0.5;

const readBriefs = (db: Db, userId: string) =>
  metersSeenBy(db, userId)
    .select(['id', 'role', 'name', 'serial', 'state', 'lastSeenAt', 'createdAt', 'attentionRank'])
    .execute();
type Brief = Awaited<ReturnType<typeof readBriefs>>[number];

const isOffline = ({ state }: Brief) => state === 'offline';
const rankOf = (meter: Brief) => Math.max(meter.attentionRank, isOffline(meter) ? OFFLINE_RANK : 0);

const FILTERS: Record<MeterFilter, (meter: Brief) => boolean> = {
  all: () => true,
  attention: (meter) => rankOf(meter) > 0,
  offline: isOffline,
};

/** "Site 9" comes before "Site 10". */
const naturalKeyOf = (text: string) =>
  foldForSearch(text).replace(/\d+/g, (digits) => digits.padStart(12, '0'));

/** Ascending, by the first key that differs. */
const SORT_KEYS: Record<MeterSort, (meter: Brief) => (string | number)[]> = {
  name: ({ name }) => [naturalKeyOf(name)],
  serial: ({ serial }) => [naturalKeyOf(serial)],
  newest: ({ createdAt }) => [-createdAt],
  worst: (meter) => [
    -rankOf(meter),
    isOffline(meter) ? (meter.lastSeenAt ?? 0) : Infinity,
    naturalKeyOf(meter.name),
  ],
};

function sorted(meters: Brief[], sort: MeterSort) {
  // The serial settles ties, so that pages neither overlap nor leave a meter out.
  const keyed = meters.map((meter) => ({ meter, keys: [...SORT_KEYS[sort](meter), meter.serial] }));
  keyed.sort((one, other) => {
    const index = one.keys.findIndex((key, at) => key !== other.keys[at]);
    return (one.keys[index] ?? 0) < (other.keys[index] ?? 0) ? -1 : 1;
  });
  return keyed.map(({ meter }) => meter);
}

/**
 * Searches and sorts a few columns of every meter here, because SQLite and PostgreSQL agree on
 * neither accents nor numbers within names. Only the page's own meters are read whole.
 */
export async function readMeterPage(
  db: Db,
  userId: string,
  query: MetersQuery & { limit: number },
): Promise<MeterPage> {
  const { limit, offset = 0, search = '', filter = 'all' } = query;
  const [all, notes] = await Promise.all([readBriefs(db, userId), notesOf(db, userId)]);
  const words = foldForSearch(search).match(/\S+/g);
  const found = words
    ? all.filter(({ id, name, serial }) => {
        const text = foldForSearch(`${name} ${serial} ${notes.get(id) ?? ''}`);
        return words.every((word) => text.includes(word));
      })
    : all;

  const shown = sorted(found.filter(FILTERS[filter]), query.sort ?? usualSortOf(filter));
  const end = offset + limit;
  const meters = await readSeenMeters(db, shown.slice(offset, end));
  return {
    meters: meters.map((meter) => ({ ...meter, note: notes.get(meter.id) ?? '' })),
    counts: {
      all: found.length,
      attention: found.filter(FILTERS.attention).length,
      offline: found.filter(FILTERS.offline).length,
    },
    nextOffset: end < shown.length ? end : null,
  };
}
