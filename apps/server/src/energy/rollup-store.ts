import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import type { PriceHistory } from '../money/price-history';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import { MonthRollup } from './month-rollup';
import type { StoredHistory } from '../history/stored-history';
import type { EnergyTables } from '../history/tables';

/** Live frames flow between two steps of a long roll-up. */
const MONTHS_PER_STEP = 3;

/** Those read lately, by meter and basis. Like a stored one, none of them can be stale. */
const recent = new LRUCache<string, MonthRollup>({
  maxSize: 8 * 1024 * 1024,
  sizeCalculation: ({ bytes }, key) => bytes.length + key.length + 500,
});

/** Everything besides the quarter-hours that a roll-up depends on. */
export interface RollupSource {
  meterId: string;
  stored: StoredHistory;
  calendar: ZoneCalendar;
  prices: PriceHistory;
}

/**
 * The roll-ups of consecutive months whose quarter-hours can no longer change.
 *
 * Each row names the history, calendar and price bands that it was made with, and is made again
 * when they differ. So no change of zone, zone rules or tariff can leave a stale one in use, and
 * nodes need no lock to write them.
 */
export async function settledRollups(
  context: ServerContext,
  source: RollupSource,
  months: number[],
) {
  const rollups = new Map<number, MonthRollup>();
  for (const month of months) {
    const known = recent.get(source.meterId + basisOf(source, month));
    if (known) rollups.set(month, known);
  }
  const missing = months.filter((month) => !rollups.has(month));
  if (missing.length === 0) return rollups;

  const stored = await context.db
    .selectFrom('energyMonths')
    .select(['month', 'basis', 'days'])
    .where('meterId', '=', source.meterId)
    .where('month', '>=', Math.min(...missing))
    .where('month', '<=', Math.max(...missing))
    .execute();
  for (const { month, basis, days } of stored) {
    if (basis !== basisOf(source, month)) continue;
    const rollup = new MonthRollup(source.calendar.month(month), days);
    recent.set(source.meterId + basis, rollup);
    rollups.set(month, rollup);
  }

  const stale = missing.filter((month) => !rollups.has(month));
  for (const step of batchesOf(stale, MONTHS_PER_STEP)) {
    const fresh: EnergyTables['energyMonths'][] = [];
    for (const month of step) {
      const rollup = await sumMonth(source, month);
      rollups.set(month, rollup);
      fresh.push({
        meterId: source.meterId,
        month,
        basis: basisOf(source, month),
        days: rollup.bytes,
      });
    }
    await save(context, fresh);
    await nextTurn();
  }
  return rollups;
}

function basisOf({ stored, calendar, prices }: RollupSource, month: number) {
  const local = calendar.month(month);
  const revision = stored.revisionOf(calendar.startOf(local.from), local.end);
  return `${revision};${local.signature}${prices.layoutOf(local)}`;
}

async function sumMonth(source: RollupSource, month: number) {
  const { stored, calendar, prices } = source;
  const local = calendar.month(month);
  const series = await stored.quarters(calendar.startOf(local.from), local.end);
  return MonthRollup.of(local, series, calendar, prices);
}

/** A roll-up that cannot be saved, say on a full disk, still answers the request that made it. */
async function save({ db, log }: ServerContext, rows: EnergyTables['energyMonths'][]) {
  await db
    .insertInto('energyMonths')
    .values(rows)
    .onConflict((conflict) =>
      conflict.columns(['meterId', 'month']).doUpdateSet((row) => ({
        basis: row.ref('excluded.basis'),
        days: row.ref('excluded.days'),
      })),
    )
    .execute()
    .catch((err: unknown) => log.warn({ err }, 'could not save a roll-up'));
}
