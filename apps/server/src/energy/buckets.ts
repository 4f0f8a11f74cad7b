import { type Buckets, type Granularity, MAX_BUCKETS } from '@smart-meter/core/api/energy';
import { ApiError } from '../http/api-error';
import { type DayRange, isoInstantOf } from './calendar/dates';
import { type Period, periodsOf } from './calendar/periods';
import type { MeterHistory } from './meter-history';
import { describePeriod, totalsOf } from './summary';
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
  return ({ days: { from: day }, start, end }: Period) => {
    const local = history.calendar.day(day);
    const prices = history.prices.on(day);
    const tally = new Tally();
    local.slots.slice(start - local.start, end - local.start).forEach((slot, index) => {
      tally.addQuarter(series, start + index, prices.rateAt(day, slot));
    });
    return tally;
  };
}

export async function readBuckets(
  history: MeterHistory,
  granularity: Granularity,
  range: DayRange,
): Promise<Buckets> {
  const periods: Period[] = [];
  for (const period of periodsOf(history.calendar, granularity, range)) {
    if (periods.push(period) <= MAX_BUCKETS) continue;
    const message = `The range has over ${MAX_BUCKETS} buckets; shorten it, or use a coarser granularity`;
    throw new ApiError('invalid_input', message);
  }

  const tallyOf = await loadPeriods(history, granularity, range);
  const total = new Tally();
  const buckets = periods.map((period) => {
    const tally = tallyOf(period);
    total.add(tally);
    return {
      start: isoInstantOf(period.start),
      end: isoInstantOf(period.end),
      date: period.date,
      label: period.label,
      coverage: tally.coverage(period.end - period.start),
      ...totalsOf(history, tally),
    };
  });
  return {
    ...history.describeCalendar(),
    ...describePeriod(history, range, total),
    buckets,
    totals: totalsOf(history, total),
  };
}
