import { DAY_MS } from '@smart-meter/core/clock';
import { dateText, shiftDate, startOf, type DateSpan } from '@/lib/dates';

/** Local dates; `to` is exclusive. */
export interface Cycle {
  from: string;
  to: string;
}

export const daysOf = ({ from, to }: Cycle) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const spanOfCycle = ({ from, to }: Cycle): DateSpan => ({
  first: from,
  last: shiftDate(to, 'day', -1),
});

/** "June 2026" for a calendar month, and otherwise both days, as a bill prints them. */
export function cycleText(cycle: Cycle) {
  const { first, last } = spanOfCycle(cycle);
  if (first === last) return dateText(first);
  if (first === startOf('month', first) && cycle.to === shiftDate(first, 'month', 1)) {
    return dateText(first, 'month');
  }
  const sameYear = startOf('year', first) === startOf('year', last);
  return `${dateText(first, sameYear ? 'dayAndMonth' : 'date')} – ${dateText(last)}`;
}
