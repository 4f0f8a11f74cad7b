import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { timeOfSlot } from '@smart-meter/core/tariff/windows';

// Quarter-hours, days and months are all numbered from the start of 1970.

export const QUARTERS_PER_HOUR = 4;
export const QUARTERS_PER_DAY = 96;

export const quarterAt = (ms: number) => Math.floor(ms / QUARTER_HOUR_MS);
export const utcDayOf = (quarter: number) => Math.floor(quarter / QUARTERS_PER_DAY);

export const dayOf = (isoDate: string) => Date.parse(isoDate) / DAY_MS;

// `toISOString` for every bucket took a sixth of a request. The API's years bound this map.
const isoDates = new Map<number, string>();
const TIMES = Array.from({ length: QUARTERS_PER_DAY }, (_, slot) => timeOfSlot(slot));

export function isoDateOf(day: number) {
  const known = isoDates.get(day);
  if (known) return known;
  const date = new Date(day * DAY_MS).toISOString().slice(0, 10);
  isoDates.set(day, date);
  return date;
}

/** The time, as `14:15`, that lies so many quarter-hours after a midnight. */
export const isoTimeOf = (quarters: number) => TIMES.at(quarters % QUARTERS_PER_DAY) ?? '';

export const isoInstantOf = (quarter: number) =>
  `${isoDateOf(utcDayOf(quarter))}T${isoTimeOf(quarter)}:00.000Z`;

/** 0 for Monday. The first of January 1970 was a Thursday. */
export const weekdayOf = (day: number) => (day + 3) % 7;

export function monthOf(day: number) {
  const date = new Date(day * DAY_MS);
  return (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth();
}

export const firstDayOf = (month: number) => Date.UTC(1970, month) / DAY_MS;
export const januaryOf = (month: number) => month - (month % 12);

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
