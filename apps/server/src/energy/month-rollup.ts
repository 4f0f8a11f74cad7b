import { type DayRange, overlapOf } from '../calendar/dates';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import type { Numbers } from '../db/packed-numbers';
import type { QuarterSeries } from '../ledger/quarter-series';
import { lengthOf, type PlanHistory } from '../money/cycle';
import type { RunningBill } from '../money/running-bill';
import type { RatesOfPlan } from '../prices/series-rates';
import { type Alteration, DayCounter } from './day-counter';
import { Tally, TALLY_COLUMNS } from './tally';

/** A range's quarter-hours, with the series' prices of the same time. */
export interface Quarters {
  series: QuarterSeries;
  ratesOf: RatesOfPlan;
}

/**
 * A row for each local day of a month: its tally, then its usage as the tariff's schedule counts it.
 * It holds none of the tariff's prices.
 */
export class MonthRollup {
  private readonly width: number;

  constructor(
    readonly days: DayRange,
    readonly rows: Numbers,
  ) {
    this.width = rows.length / lengthOf(days);
  }

  static of(
    days: DayRange,
    { series, ratesOf }: Quarters,
    calendar: ZoneCalendar,
    plans: PlanHistory,
    alter?: Alteration,
  ) {
    const spans = plans.spansOf(days);
    const width = TALLY_COLUMNS + 2 * Math.max(...spans.map(({ plan }) => plan.schedule.halfWidth));
    const rows = new Float64Array(lengthOf(days) * width);
    for (const { from, to, plan } of spans) {
      const rates = ratesOf(plan);
      for (let day = from; day < to; day++) {
        const local = calendar.day(day);
        const end = local.start + local.slots.length;
        if (local.start >= series.end) break;
        if (end <= series.start) continue;
        const at = (day - days.from) * width;
        const counter = new DayCounter(plan, day, rates, rows, at + TALLY_COLUMNS);
        rows.set(counter.count(new Tally(), series, local, local.start, end, alter).toRow(), at);
      }
    }
    return new MonthRollup(days, rows);
  }

  /** These two add the days of `range` that lie in this month. */
  addToTally(tally: Tally, range: DayRange) {
    const { from, to } = overlapOf(range, this.days);
    for (let day = from; day < to; day++) tally.addRow(this.rows, this.positionOf(day));
  }

  /** The bill's tariffs must count energy as those that it was made with. */
  addToBill(bill: RunningBill, range: DayRange) {
    const { from, to } = overlapOf(range, this.days);
    for (let day = from; day < to; day++) {
      bill.addDay(day, this.rows, this.positionOf(day) + TALLY_COLUMNS);
    }
  }

  private positionOf(day: number) {
    return (day - this.days.from) * this.width;
  }
}
