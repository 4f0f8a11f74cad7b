import { LRUCache } from 'lru-cache';
import { isTurnOver, nextTurn } from '../background/pace';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import { packNumbers, unpackNumbers } from '../db/packed-numbers';
import type { StoredHistory } from '../history/stored-history';
import type { EnergyTables } from '../history/tables';
import type { PriceHistory } from '../money/price-history';
import type { Markets } from '../prices/series-rates';
import { MonthRollup } from './month-rollup';

/** Names the layout of a roll-up's rows, so that a new one makes them all again. */
const FORMAT = 3;
const MONTHS_PER_SAVE = 6;
/** Keeping so few would only crowd out the long histories, and burden the garbage collector. */
const QUICKLY_READ_MONTHS = 12;

/** Those read lately, by meter and basis. Like a stored one, none of them can be stale. */
const recent = new LRUCache<string, MonthRollup>({
  maxSize: 16 * 1024 * 1024,
  sizeCalculation: ({ rows }, key) => rows.byteLength + key.length + 500,
});

/** Everything that a roll-up depends on. */
export interface RollupSource {
  meterId: string;
  stored: StoredHistory;
  calendar: ZoneCalendar;
  prices: PriceHistory;
  markets: Markets;
  /** The prices are only being tried, so their roll-ups must not replace the stored ones. */
  isTrial: boolean;
}

/**
 * The roll-ups of months whose quarter-hours change only with a revision.
 *
 * Each row names the history, calendar, schedules and series that it was made with, and is made
 * again when they differ. So no change can leave a stale one in use, and nodes need no lock.
 */
export async function settledRollups(
  context: ServerContext,
  source: RollupSource,
  months: number[],
) {
  const { meterId, calendar, isTrial } = source;
  const rollups = new Map<number, MonthRollup>();
  const missing = new Map<number, string>();
  const isWorthKeeping = isTrial || months.length > QUICKLY_READ_MONTHS;
  for (const month of months) {
    const basis = basisOf(source, month);
    const known =
      isWorthKeeping &&
      (recent.get(meterId + basis) ?? (isTrial && recent.get(`?${meterId}${basis}`)));
    if (known) rollups.set(month, known);
    else missing.set(month, basis);
    if (isTurnOver()) await nextTurn();
  }
  if (missing.size === 0) return rollups;

  const stored = await context.db
    .selectFrom('energyMonths')
    .select(['month', 'basis', 'days'])
    .where('meterId', '=', meterId)
    .where('month', '>=', Math.min(...missing.keys()))
    .where('month', '<=', Math.max(...missing.keys()))
    .execute();
  for (const { month, basis, days } of stored) {
    if (basis !== missing.get(month)) continue;
    const rollup = new MonthRollup(calendar.month(month), unpackNumbers(days));
    if (isWorthKeeping) recent.set(meterId + basis, rollup);
    rollups.set(month, rollup);
    missing.delete(month);
  }

  const fresh: EnergyTables['energyMonths'][] = [];
  for (const [month, basis] of missing) {
    if (isTurnOver()) await nextTurn();
    const rollup = await sumMonth(source, month);
    rollups.set(month, rollup);
    if (isTrial) recent.set(`?${meterId}${basis}`, rollup);
    else fresh.push({ meterId, month, basis, days: packNumbers(rollup.rows) });
    if (fresh.length === MONTHS_PER_SAVE) await save(context, fresh.splice(0));
  }
  if (fresh.length > 0) await save(context, fresh);
  return rollups;
}

function basisOf({ stored, calendar, prices, markets }: RollupSource, month: number) {
  const local = calendar.month(month);
  const span = { start: calendar.startOf(local.from), end: local.end };
  let basis = `${FORMAT};${stored.revisionOf(span.start, span.end)};${local.signature}`;
  let previous = '';
  for (const { from, plan } of prices.spansOf(local)) {
    const { key } = plan.schedule;
    if (key !== previous) basis += `;${from}:${key}${markets.revisionOf(plan, span)}`;
    previous = key;
  }
  return basis;
}

async function sumMonth({ stored, calendar, prices, markets }: RollupSource, month: number) {
  const local = calendar.month(month);
  const span = { start: calendar.startOf(local.from), end: local.end };
  const series = await stored.quarters(span.start, span.end);
  return MonthRollup.of(local, { series, ratesOf: await markets.ratesIn(span) }, calendar, prices);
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
