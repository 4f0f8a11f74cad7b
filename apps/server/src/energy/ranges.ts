import type { SummaryQuery } from '@smart-meter/core/api/energy';
import { dayOf, type DayRange } from '../calendar/dates';
import { ApiError } from '../http/api-error';

/** A query's dates as days, with `usual` for those that it leaves out. */
export function rangeOf({ from, to }: SummaryQuery, usual: DayRange): DayRange {
  const range = { from: from ? dayOf(from) : usual.from, to: to ? dayOf(to) : usual.to };
  if (range.to < range.from) throw new ApiError('invalid_input', 'to: must not be before from');
  return range;
}
