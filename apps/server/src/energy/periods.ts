import type { Granularity } from '@smart-meter/core/api/energy';
import type { DayRange } from '../calendar/dates';
import type { Period } from '../calendar/periods';
import { BillChange } from '../money/bill-change';
import type { Billing } from './billing';
import { DayCounter } from './day-counter';
import type { MeterHistory } from './meter-history';
import type { Quarters } from './month-rollup';
import { Tally } from './tally';

export interface Figures {
  tally: Tally;
  money: BillChange;
}

export const isWithinDay = (granularity: Granularity) =>
  granularity === 'quarter_hour' || granularity === 'hour';

export const figuresOf = (billing: Billing, days: DayRange): Figures => ({
  tally: billing.tally(days),
  money: billing.money(days),
});

/** Gives the function that sums the periods of `range`, which must be asked for in their order. */
export async function loadPeriods(
  history: MeterHistory,
  billing: Billing,
  granularity: Granularity,
  range: DayRange,
): Promise<(period: Period) => Figures> {
  if (!isWithinDay(granularity)) return ({ days }) => figuresOf(billing, days);
  const quarters = await history.pricedQuarters(range);
  let day = NaN;
  let next: (period: Period) => Figures;
  return (period) => {
    if (period.days.from !== day) next = partsOfDay(history, billing, quarters, period.days.from);
    day = period.days.from;
    return next(period);
  };
}

/** Each part's money is the step between two readings of the bill, as the day grows. */
function partsOfDay(history: MeterHistory, billing: Billing, quarters: Quarters, day: number) {
  const plan = history.prices.on(day);
  const local = history.calendar.day(day);
  const counter = new DayCounter(plan, day, quarters.ratesOf(plan));
  const { row } = counter.meter;
  const billed = billing.cycleOn(day);
  let before = billed?.before(day);
  const bill = billed?.billUntil(day).copy();

  return ({ start, end }: Period): Figures => {
    bill?.addDay(day, row, 0, -1);
    const tally = counter.count(new Tally(), quarters.series, local, start, end);
    bill?.addDay(day, row);
    const money = new BillChange();
    if (bill && (tally.quartersWithData > 0 || start === local.start)) {
      const after = bill.read(day + 1);
      money.addStep(before, after);
      before = after;
    }
    return { tally, money };
  };
}
