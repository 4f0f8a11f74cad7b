import type { Season } from '@smart-meter/core/tariff/seasons';
import { slotOf, type WindowProblem, type WindowTimes } from '@smart-meter/core/tariff/windows';
import { dateText, shiftDate, weekdayText } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;
export const WORKDAYS = WEEKDAYS.slice(0, 5);

/** When a window or a demand charge applies. */
export interface Times extends WindowTimes {
  days: (typeof WEEKDAYS)[number][];
}

export const ALL_HOURS: Times = { days: [...WEEKDAYS], from: '00:00', to: '24:00' };

const isAllDay = ({ from, to }: WindowTimes) => slotOf(from) === 0 && slotOf(to) === 0;
export const isEveryDay = (days: readonly number[]) => days.length === WEEKDAYS.length;
export const isAllHours = (times: WindowTimes) =>
  isEveryDay(times.days) && isAllDay(times) && !times.season;
export const passesMidnight = ({ from, to }: WindowTimes) =>
  slotOf(to) > 0 && slotOf(to) < slotOf(from);

/** A window that ends at midnight reads 22:00–24:00. */
export const endText = (to: string) => (to === '00:00' ? '24:00' : to);

export const hoursText = (times: WindowTimes) =>
  isAllDay(times) ? i18n.t('tariffs:times.allDay') : `${times.from}–${endText(times.to)}`;

/** "Every day", "Mon–Fri" or "Mon, Wed". */
export function daysText(days: readonly number[]) {
  const ordered = WEEKDAYS.filter((day) => days.includes(day));
  const [first = 1] = ordered;
  const last = ordered.at(-1) ?? first;
  if (isEveryDay(ordered)) return i18n.t('tariffs:times.everyDay');
  if (ordered.length > 2 && last - first === ordered.length - 1) {
    return `${weekdayText(first)}–${weekdayText(last)}`;
  }
  return ordered.map((day) => weekdayText(day)).join(', ');
}

export const monthDayText = (monthDay: string) => dateText(`2000-${monthDay}`, 'dayAndMonth');

/** The last day before an exclusive end. Up to 1 March reads "28 Feb", and holds the leap day. */
export const lastDayText = (to: string) =>
  dateText(shiftDate(`${to === '03-01' ? 2001 : 2000}-${to}`, 'day', -1), 'dayAndMonth');

export const seasonText = ({ from, to }: Season) => `${monthDayText(from)} – ${lastDayText(to)}`;

/** "Mon–Fri nights · 22:00–06:00 · 1 Nov – 31 Mar" */
export function timesText(times: WindowTimes) {
  const days = daysText(times.days);
  const isNights = times.overnight && passesMidnight(times) && !isEveryDay(times.days);
  return [
    isNights ? i18n.t('tariffs:times.nights', { days }) : days,
    hoursText(times),
    times.season && seasonText(times.season).replaceAll(' ', '\u00a0'),
  ]
    .filter(Boolean)
    .join(' · ');
}

export function timesProblemText(problem: WindowProblem, windows: readonly WindowTimes[]) {
  if (problem.kind !== 'overlap') return i18n.t(`tariffs:problems.${problem.kind}`);
  const other = windows[problem.other];
  return i18n.t('tariffs:problems.overlap', {
    other: other ? hoursText(other) : '',
    day: weekdayText(problem.day, 'weekday'),
  });
}
