import { type DayRange, monthOf } from '../calendar/dates';
import type { RunningBill } from '../money/running-bill';
import type { MonthRollup } from './month-rollup';
import { Tally } from './tally';

/** The roll-ups of consecutive months, from which any part of them can be summed or billed. */
export class DayTotals {
  constructor(private readonly months: readonly MonthRollup[]) {}

  tally(range: DayRange) {
    const tally = new Tally();
    for (const month of this.monthsOf(range)) month.addToTally(tally, range);
    return tally;
  }

  addToBill(bill: RunningBill, range: DayRange) {
    for (const month of this.monthsOf(range)) month.addToBill(bill, range);
    return bill;
  }

  private monthsOf({ from, to }: DayRange) {
    const first = monthOf(this.months[0]?.days.from ?? 0);
    return this.months.slice(
      Math.max(0, monthOf(from) - first),
      Math.max(0, monthOf(to - 1) - first + 1),
    );
  }
}
