import { setImmediate as nextTurn } from 'node:timers/promises';
import { LRUCache } from 'lru-cache';
import { QUARTERS_PER_DAY } from '../calendar/dates';
import type { StoredHistory } from '../history/stored-history';
import type { TimedRegisters } from '../ledger/fewest-faults';
import { QUANTITIES, type Quantity } from '../ledger/quarter-series';

/** Live frames flow between two such stretches. */
const QUARTERS_PER_TURN = 128 * QUARTERS_PER_DAY;

type Totals = Record<Quantity, number>;

/** By meter: the sums up to a quarter-hour, which hold for as long as their revision does. */
const settledSums = new LRUCache<string, { until: number; revision: string; totals: Totals }>({
  max: 10_000,
});

async function addUp(
  history: StoredHistory,
  before: Totals,
  from: number,
  to: number,
  reading?: TimedRegisters,
) {
  const totals = { ...before };
  for (let start = from; start < to; start += QUARTERS_PER_TURN) {
    if (start > from) await nextTurn();
    const series = await history.quarters(start, Math.min(to, start + QUARTERS_PER_TURN), reading);
    for (let quarter = series.start; quarter < series.end; quarter++) {
      for (const quantity of QUANTITIES) totals[quantity] += series[quantity](quarter);
    }
  }
  return totals;
}

/** All that a site's meters have counted. A caller that polls pays only for what is new. */
export async function measuredTotalsOf(
  meterId: string,
  stored: StoredHistory,
  reading?: TimedRegisters,
) {
  const history = stored.withoutImports();
  const until = Math.max(history.start, history.settledUntil);
  const known = settledSums.get(meterId);
  const base =
    known && known.until <= until && known.revision === history.revisionOf(0, known.until)
      ? known
      : { until: history.start, totals: { importWh: 0, exportWh: 0, solarWh: 0 } };
  const totals = await addUp(history, base.totals, Math.max(base.until, history.start), until);
  settledSums.set(meterId, { until, revision: history.revisionOf(0, until), totals });
  return addUp(history, totals, until, history.end, reading);
}
