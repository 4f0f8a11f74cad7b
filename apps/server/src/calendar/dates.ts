import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { timeOfSlot } from '@smart-meter/core/tariff/windows';

// Quarter-hours, days and months are all numbered from the start of 1970.

export const QUARTERS_PER_HOUR = 4;
export const QUARTERS_PER_DAY = 96;

export const quarterAt = (ms: number) => Math.floor(ms / QUARTER_HOUR_MS);
export const isoInstantOf = (quarter: number) => new Date(quarter * QUARTER_HOUR_MS).toISOString();
export const utcDayOf = (quarter: number) => Math.floor(quarter / QUARTERS_PER_DAY);

const MEAN_MONTH_DAYS = 365.2425 / 12;
const TIMES = Array.from({ length: QUARTERS_PER_DAY }, (_, slot) => timeOfSlot(slot));

/** The `| 0` makes it a small integer to V8, and with it all that is counted from it. */
const dayAtUtc = (midnightMs: number) => (midnightMs / DAY_MS) | 0;

export const dayOf = (isoDate: string) => dayAtUtc(Date.parse(isoDate));
export const januaryOf = (month: number) => 12 * Math.floor(month / 12);

// A table, since a `Date` for each bucket took a sixth of a request.
const findFirstDay = (month: number) => dayAtUtc(Date.UTC(1970, month));
const FIRST_DAYS = Int32Array.from({ length: 100 * 12 }, (_, month) => findFirstDay(month));

export const firstDayOf = (month: number) => FIRST_DAYS[month] ?? findFirstDay(month);

export function monthOf(day: number) {
  const nearestStart = Math.round(day / MEAN_MONTH_DAYS);
  return day < firstDayOf(nearestStart) ? nearestStart - 1 : nearestStart;
}

const TWO_DIGITS = Array.from({ length: 32 }, (_, count) => String(count).padStart(2, '0'));
export const isoMonthOf = (month: number) => TWO_DIGITS[month - januaryOf(month) + 1] ?? '';
export const isoDayOf = (day: number) => TWO_DIGITS[day - firstDayOf(monthOf(day)) + 1] ?? '';

/** Such as `04-01`. */
export const monthDayOf = (day: number) => `${isoMonthOf(monthOf(day))}-${isoDayOf(day)}`;

export const isoDateOf = (day: number) =>
  `${1970 + januaryOf(monthOf(day)) / 12}-${isoMonthOf(monthOf(day))}-${isoDayOf(day)}`;

/** The time, as `14:15`, that lies so many quarter-hours after a midnight. */
export const isoTimeOf = (quarters: number) => TIMES.at(quarters % QUARTERS_PER_DAY) ?? '';

/** The start of a quarter-hour, as `2025-10-26T02:00`. */
export const isoMinuteOf = (quarter: number) =>
  `${isoDateOf(utcDayOf(quarter))}T${isoTimeOf(quarter)}`;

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
