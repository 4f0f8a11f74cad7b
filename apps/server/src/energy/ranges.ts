import {
  MAX_BUCKETS,
  type BucketsQuery,
  type Granularity,
  type SummaryQuery,
} from '@smart-meter/core/api/energy';
import { dayOf, daysOfMonths, januaryOf, monthOf, type DayRange } from '../calendar/dates';
import { periodsOf, type Period } from '../calendar/periods';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import { ApiError } from '../http/api-error';

/** A query's dates as days, with `usual` for those that it leaves out. */
export function rangeOf({ from, to }: SummaryQuery, usual: DayRange): DayRange {
  const range = { from: from ? dayOf(from) : usual.from, to: to ? dayOf(to) : usual.to };
  if (range.to < range.from) throw new ApiError('invalid_input', 'to: must not be before from');
  return range;
}

/** The day, month or year that a chart of this granularity shows. */
function usualRangeAround(day: number, granularity: Granularity): DayRange {
  if (granularity === 'month') return daysOfMonths(januaryOf(monthOf(day)), 12);
  return granularity === 'day' ? daysOfMonths(monthOf(day)) : { from: day, to: day + 1 };
}

export const bucketRangeOf = (query: BucketsQuery, today: number) =>
  rangeOf(query, usualRangeAround(query.from ? dayOf(query.from) : today, query.granularity));

export function listPeriods(calendar: ZoneCalendar, granularity: Granularity, range: DayRange) {
  const periods: Period[] = [];
  for (const period of periodsOf(calendar, granularity, range)) {
    if (periods.push(period) <= MAX_BUCKETS) continue;
    const message = `The range has over ${MAX_BUCKETS} buckets; shorten it, or use a coarser granularity`;
    throw new ApiError('invalid_input', message);
  }
  return periods;
}
