import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { timeOfSlot } from '@smart-meter/core/tariff/windows';

// Quarter-hours, days and months are all numbered from the start of 1970.

export const QUARTERS_PER_HOUR = 4;
export const QUARTERS_PER_DAY = 96;

export const quarterAt = (ms: number) => Math.floor(ms / QUARTER_HOUR_MS);
export const utcDayOf = (quarter: number) => Math.floor(quarter / QUARTERS_PER_DAY);

const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const MEAN_MONTH_DAYS = 365.2425 / 12;
const TIMES = Array.from({ length: QUARTERS_PER_DAY }, (_, slot) => timeOfSlot(slot));

/** The `| 0` makes it a small integer to V8, and with it all that is counted from it. */
export const dayOf = (isoDate: string) => (Date.parse(isoDate) / DAY_MS) | 0;

const yearOf = (month: number) => 1970 + Math.floor(month / 12);
/** 1 for January. */
const monthOfYear = (month: number) => month - januaryOf(month) + 1;
export const januaryOf = (month: number) => 12 * Math.floor(month / 12);

const leapYearsUpTo = (year: number) =>
  Math.floor(year / 4) - Math.floor(year / 100) + Math.floor(year / 400);

// These two are plain arithmetic, since a `Date` for each bucket took a sixth of a request.
export function firstDayOf(month: number) {
  const year = yearOf(month);
  const index = monthOfYear(month) - 1;
  const leapDays = leapYearsUpTo(index < 2 ? year - 1 : year) - leapYearsUpTo(1969);
  return 365 * (year - 1970) + leapDays + (DAYS_BEFORE_MONTH[index] ?? NaN);
}

export function monthOf(day: number) {
  const nearestStart = Math.round(day / MEAN_MONTH_DAYS);
  return day < firstDayOf(nearestStart) ? nearestStart - 1 : nearestStart;
}

const TWO_DIGITS = Array.from({ length: 32 }, (_, count) => String(count).padStart(2, '0'));
export const isoMonthOf = (month: number) => TWO_DIGITS[monthOfYear(month)] ?? '';
export const isoDayOf = (day: number) => TWO_DIGITS[day - firstDayOf(monthOf(day)) + 1] ?? '';

export const isoDateOf = (day: number) =>
  `${yearOf(monthOf(day))}-${isoMonthOf(monthOf(day))}-${isoDayOf(day)}`;

/** The time, as `14:15`, that lies so many quarter-hours after a midnight. */
export const isoTimeOf = (quarters: number) => TIMES.at(quarters % QUARTERS_PER_DAY) ?? '';

/** 0 for Monday. The first of January 1970 was a Thursday. */
export const weekdayOf = (day: number) => (day + 3) % 7;

/** Days from `from` up to, but without, `to`. */
export interface DayRange {
  from: number;
  to: number;
}

export const daysOfMonths = (month: number, count = 1): DayRange => ({
  from: firstDayOf(month),
  to: firstDayOf(month + count),
});

export const overlapOf = (one: DayRange, other: DayRange): DayRange => ({
  from: Math.max(one.from, other.from),
  to: Math.min(one.to, other.to),
});

export function monthsIn({ from, to }: DayRange) {
  const first = monthOf(from);
  const length = from < to ? monthOf(to - 1) - first + 1 : 0;
  return Array.from({ length }, (_, index) => first + index);
}
