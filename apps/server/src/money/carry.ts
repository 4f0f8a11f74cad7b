import { dayOf, type DayRange } from '../calendar/dates';
import { parseAmount, parseWh } from './amounts';
import { cycleOn, endsYear } from './cycle';
import type { PriceHistory } from './price-history';
import type { Carry } from './statement';

/**
 * The paper bill that says what was left after some days. A utility's dates differ a little from
 * ours, and its first bill starts before the history does, so it counts at the edge nearest its end.
 */
function enteredAfter(prices: PriceHistory, days: DayRange) {
  if (prices.enteredCarries.length === 0) return undefined;
  const next = cycleOn(prices, days.to, { from: days.to, to: Infinity });
  return prices.enteredCarries.findLast(({ toDate }) => {
    const doubled = 2 * dayOf(toDate);
    return doubled > days.from + days.to && doubled <= next.from + next.to;
  });
}

/** What is carried out of `days`: the paper bill's figures, where there are any. */
export function carryAfter(prices: PriceHistory, days: DayRange, { bankWh, credit }: Carry): Carry {
  const paper = enteredAfter(prices, days);
  return {
    bankWh: paper?.bankedKWh ? parseWh(paper.bankedKWh) : bankWh,
    credit: paper?.credit ? parseAmount(paper.credit) : credit,
  };
}

/** The first day whose energy can change what `day` adds to its bill. */
export function firstDayThatMatters(prices: PriceHistory, day: number, bounds: DayRange) {
  let cycle = cycleOn(prices, day, bounds);
  if (prices.firstCarryDay >= cycle.to && cycle.spans.every(({ plan }) => plan.isLinear))
    return day;
  while (cycle.from > Math.max(bounds.from, prices.firstCarryDay)) {
    const before = cycleOn(prices, cycle.from - 1, bounds);
    if (endsYear(before)) break;
    cycle = before;
  }
  return cycle.from;
}
