import { type Granularity, MAX_BUCKETS } from '@smart-meter/core/api/energy';
import { ApiError } from '../http/api-error';
import { writeBuckets } from './buckets-json';
import type { DayRange } from '../calendar/dates';
import { type Period, periodsOf } from '../calendar/periods';
import type { MeterHistory } from './meter-history';
import { Tally } from './tally';

/** Loads a range, and gives the function that sums any of its periods. */
export async function loadPeriods(
  history: MeterHistory,
  granularity: Granularity,
  range: DayRange,
) {
  if (granularity === 'day' || granularity === 'month') {
    const totals = await history.days(range);
    return (period: Period) => totals.tally(period.days);
  }
  const series = await history.quarters(range);
  return ({ days: { from: day }, start, end, within }: Period) => {
    const local = within ?? history.calendar.day(day);
    const prices = history.prices.on(day);
    const tally = new Tally();
    for (let quarter = start; quarter < end; quarter++) {
      const slot = local.slots[quarter - local.start] ?? 0;
      tally.addQuarter(series, quarter, prices.rateAt(day, slot));
    }
    return tally;
  };
}

/** `Buckets`, as JSON. */
export async function bucketsJsonOf(
  history: MeterHistory,
  granularity: Granularity,
  range: DayRange,
) {
  const periods: Period[] = [];
  for (const period of periodsOf(history.calendar, granularity, range)) {
    if (periods.push(period) <= MAX_BUCKETS) continue;
    const message = `The range has over ${MAX_BUCKETS} buckets; shorten it, or use a coarser granularity`;
    throw new ApiError('invalid_input', message);
  }

  const tallyOf = await loadPeriods(history, granularity, range);
  return writeBuckets(history, range, periods, tallyOf);
}
