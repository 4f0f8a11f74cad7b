import { i18n } from './i18n';
import { dateTimeFormat, formatMoment, otherZone } from './locale';

// Dates here are the meter's own, written 2026-10-25. They are counted and shown in UTC, where
// every day has 24 hours, so the phone's zone never moves one.

export type DateUnit = 'day' | 'month' | 'year';

export function startOf(unit: DateUnit, date: string) {
  if (unit === 'day') return date;
  return unit === 'month' ? `${date.slice(0, 7)}-01` : `${date.slice(0, 4)}-01-01`;
}

/** The first day of the day, month or year that lies `count` after the one that holds `date`. */
export function shiftDate(date: string, unit: DateUnit, count: number) {
  const moved = new Date(startOf(unit, date));
  if (unit === 'day') moved.setUTCDate(moved.getUTCDate() + count);
  else moved.setUTCMonth(moved.getUTCMonth() + count * (unit === 'year' ? 12 : 1));
  return moved.toISOString().slice(0, 10);
}

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dayAndMonth: { day: 'numeric', month: 'short' },
  monthName: { month: 'long' },
  shortMonth: { month: 'short' },
  shortMonthAndYear: { month: 'short', year: 'numeric' },
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  narrowWeekday: { weekday: 'narrow' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

export const dateText = (date: string, style: DateStyle = 'date') =>
  dateTimeFormat({ ...DATE_STYLES[style], timeZone: 'UTC' }).format(new Date(date));

/** 1 is Monday, as 2024 began on one. */
export const weekdayText = (day: number, style: DateStyle = 'shortWeekday') =>
  dateText(`2024-01-0${day}`, style);

/** Both days are included, as on a bill. */
export interface DateSpan {
  first: string;
  last: string;
}

export const toApiRange = ({ first, last }: DateSpan) => ({
  from: first,
  to: shiftDate(last, 'day', 1),
});

/** The day, month or year that holds `date`, cut off at `today`. */
export function spanOf(unit: DateUnit, date: string, today: string): DateSpan {
  const last = shiftDate(shiftDate(date, unit, 1), 'day', -1);
  return { first: startOf(unit, date), last: last < today ? last : today };
}

/** "New York time", for times that are not on the phone's own clock. */
export const zoneTimeText = (timeZone: string) =>
  timeZone === 'UTC'
    ? timeZone
    : i18n.t('zoneTime', { city: timeZone.replace(/.*\//, '').replaceAll('_', ' ') });

/** An instant on a meter's clock, which is named where it is not the phone's. */
export function meterMomentText(instant: string, { timezone }: { timezone: string }) {
  const zone = otherZone(timezone);
  const moment = formatMoment(instant, zone);
  return zone ? `${moment} ${zoneTimeText(zone)}` : moment;
}

export const meterDateText = (instant: string, { timezone }: { timezone: string }) =>
  dateTimeFormat({ ...DATE_STYLES.date, timeZone: otherZone(timezone) }).format(new Date(instant));
