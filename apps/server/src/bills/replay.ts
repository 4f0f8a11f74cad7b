import { isTurnOver, nextTurn } from '../background/pace';
import { type DayRange, monthsIn, overlapOf } from '../calendar/dates';
import type { Alteration } from '../energy/day-counter';
import { DayTotals } from '../energy/day-totals';
import type { MeterHistory } from '../energy/meter-history';
import { MonthRollup } from '../energy/month-rollup';
import { HAS_DATA } from '../ledger/quarter-series';

/**
 * Counts a range's quarter-hours again, once for each alteration. They are read only once.
 * `fitQuarters` are those with data and without any of the `unfit` flags.
 */
export async function replay(
  history: MeterHistory,
  range: DayRange,
  alterations: (Alteration | undefined)[],
  unfit = 0,
) {
  const { calendar, prices } = history;
  const replays = alterations.map((alter) => ({ alter, months: [] as MonthRollup[] }));
  let fitQuarters = 0;
  for (const month of monthsIn(range)) {
    const days = calendar.month(month);
    const quarters = await history.pricedQuarters(overlapOf(range, days));
    const { series } = quarters;
    for (let quarter = series.start; quarter < series.end; quarter++) {
      if ((series.flags(quarter) & (HAS_DATA | unfit)) === HAS_DATA) fitQuarters++;
    }
    for (const { alter, months } of replays) {
      months.push(MonthRollup.of(days, quarters, calendar, prices, alter));
      if (isTurnOver()) await nextTurn();
    }
  }
  return { totals: replays.map(({ months }) => new DayTotals(months)), fitQuarters };
}
