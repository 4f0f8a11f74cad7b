import {
  type MeterFilter,
  type MeterPage,
  type MeterSort,
  type MetersQuery,
  usualSortOf,
} from '@smart-meter/core/api/fleet';
import { severityOf } from '@smart-meter/core/health/kinds';
import { foldForSearch } from '@smart-meter/core/search';
import { type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/database';
import { metersSeenBy } from '../meters/guard';
import { readSeenMeters } from '../meters/meter-store';
import { notesOf } from './notes';

/** A silent meter is worse than any finding but a faulty supply. */
const OFFLINE_RANK = sql.lit(severityOf('solar_stopped') + 0.5);

const FILTERS: Record<MeterFilter, RawBuilder<boolean>> = {
  all: sql`true`,
  attention: sql`(state = 'offline' or "attentionRank" > 0)`,
  offline: sql`state = 'offline'`,
};

const ORDERS: Record<MeterSort, RawBuilder<unknown>> = {
  name: sql`"nameOrder"`,
  serial: sql`length(serial)`,
  newest: sql`"createdAt" desc`,
  worst: sql`
    case when state = 'offline' and "attentionRank" < ${OFFLINE_RANK} then ${OFFLINE_RANK}
      else "attentionRank" end desc,
    case when state = 'offline' then coalesce("lastSeenAt", 0) end nulls last,
    "nameOrder"`,
};

function holds(word: string) {
  const pattern = `%${word.replace(/[!%_]/g, '!$&')}%`;
  const text = sql`"foldedName" || ' ' || lower(serial) || ' ' || coalesce("foldedNote", '')`;
  return sql<boolean>`(${text}) like ${pattern} escape '!'`;
}

export async function readMeterPage(
  db: Db,
  userId: string,
  query: MetersQuery & { limit: number },
): Promise<MeterPage> {
  const { limit, offset = 0, search = '', filter = 'all', sort = usualSortOf(filter) } = query;
  const words = foldForSearch(search).match(/[^\s\0]+/g) ?? [];
  const seen = metersSeenBy(db, userId);
  const found =
    words.length > 0
      ? (seen
          .leftJoin('meterNotes', (join) =>
            join.onRef('meterId', '=', 'id').on('userId', '=', userId),
          )
          .where((row) => row.and(words.map(holds))) as typeof seen)
      : seen;

  const countOf = <Filter extends MeterFilter>(name: Filter) =>
    sql<number>`count(*) filter (where ${FILTERS[name]})`.as(name);
  const [counts, page] = await Promise.all([
    found
      .select([countOf('all'), countOf('attention'), countOf('offline')])
      .executeTakeFirstOrThrow(),
    found
      .select(['id', 'role'])
      .where(FILTERS[filter])
      .orderBy(ORDERS[sort])
      // It settles ties, so that pages neither overlap nor leave a meter out.
      .orderBy('serial')
      .limit(limit)
      .offset(offset)
      .execute(),
  ]);

  const notes = await notesOf(
    db,
    userId,
    page.map(({ id }) => id),
  );
  const meters = await readSeenMeters(db, page);
  return {
    meters: meters.map((meter) => ({ ...meter, note: notes.get(meter.id) ?? '' })),
    counts,
    nextOffset: offset + limit < counts[filter] ? offset + limit : null,
  };
}
