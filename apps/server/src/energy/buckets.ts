import {
  type Buckets,
  type Granularity,
  type Totals,
  MAX_BUCKETS,
} from '@smart-meter/core/api/energy';
import { ApiError } from '../http/api-error';
import { type DayRange, isoDateOf, isoMinuteOf } from '../calendar/dates';
import { type Period, periodsOf } from '../calendar/periods';
import type { MeterHistory } from './meter-history';
import { describePeriod } from './summary';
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

export async function bucketsOf(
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
    const { start, end, days, label } = period;
    const tally = tallyOf(period);
    total.add(tally);
    return {
      start: `${isoMinuteOf(start)}:00.000Z`,
      end: `${isoMinuteOf(end)}:00.000Z`,
      date: isoDateOf(days.from),
      label,
      coverage: tally.coverage(end - start),
      ...totalsOf(history, tally),
    };
  });
  return {
    buckets,
    totals: totalsOf(history, total),
    ...history.describeCalendar(),
    ...describePeriod(history, range, total),
  };
}

const totalsOf = (history: MeterHistory, tally: Tally): Totals => ({
  ...tally.energy,
  cost: history.money(tally.cost),
  earnings: history.money(tally.earnings),
  savings: history.solarMoney(tally.savings),
});
