import { isTurnOver, nextTurn } from '../background/pace';
import { type DayRange, monthsIn, overlapOf } from '../calendar/dates';
import type { Alteration } from '../energy/day-counter';
import { DayTotals } from '../energy/day-totals';
import type { MeterHistory } from '../energy/meter-history';
import { MonthRollup } from '../energy/month-rollup';

/** Counts a range's quarter-hours again, once for each alteration. They are read only once. */
export async function replay(
  history: MeterHistory,
  range: DayRange,
  alterations: (Alteration | undefined)[],
) {
  const { calendar, prices } = history;
  const replays = alterations.map((alter) => ({ alter, months: [] as MonthRollup[] }));
  for (const month of monthsIn(range)) {
    const days = calendar.month(month);
    const quarters = await history.pricedQuarters(overlapOf(range, days));
    for (const { alter, months } of replays) {
      months.push(MonthRollup.of(days, quarters, calendar, prices, alter));
      if (isTurnOver()) await nextTurn();
    }
  }
  return replays.map(({ months }) => new DayTotals(months));
}
