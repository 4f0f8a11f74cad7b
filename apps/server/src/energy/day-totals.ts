import type { PriceHistory } from '../money/price-history';
import type { DayRange } from '../calendar/dates';
import type { MonthRollup } from './month-rollup';
import { Tally } from './tally';

/** The roll-ups of a range of local days, from which any part of it can be summed and priced. */
export class DayTotals {
  constructor(
    private readonly months: readonly MonthRollup[],
    private readonly prices: PriceHistory,
  ) {}

  tally(range: DayRange) {
    const tally = new Tally();
    for (const month of this.months) {
      if (month.days.from < range.to && month.days.to > range.from) {
        month.addTo(tally, range, this.prices);
      }
    }
    return tally;
  }

  /** The earliest of the days with the most solar energy, if any had some. */
  sunniestDay() {
    let sunniest: number | undefined;
    let mostWh = 0;
    for (const month of this.months) {
      for (let day = month.days.from; day < month.days.to; day++) {
        const solarWh = month.solarWhOn(day);
        if (solarWh > mostWh) [sunniest, mostWh] = [day, solarWh];
      }
    }
    return sunniest;
  }
}
