import type { Granularity } from '@smart-meter/core/api/energy';
import {
  type DayRange,
  daysOfMonths,
  isoDateOf,
  isoTimeOf,
  monthsIn,
  overlapOf,
  QUARTERS_PER_DAY,
  QUARTERS_PER_HOUR,
} from './dates';
import type { ZoneCalendar } from './zone-calendar';

export interface Period {
  /** The local days that it covers, or the one that it lies in. */
  days: DayRange;
  date: string;
  label: string;
  /** UTC quarter-hours; `end` is exclusive. */
  start: number;
  end: number;
}

/** Every period of a range. A month that the range only touches is cut to it. */
export function* periodsOf(calendar: ZoneCalendar, granularity: Granularity, range: DayRange) {
  const wholeDays = (days: DayRange): Period => {
    const date = isoDateOf(days.from);
    const label = granularity === 'month' ? date.slice(5, 7) : date.slice(8);
    return {
      days,
      date,
      label,
      start: calendar.startOf(days.from),
      end: calendar.startOf(days.to),
    };
  };

  if (granularity === 'month') {
    for (const month of monthsIn(range)) yield wholeDays(overlapOf(daysOfMonths(month), range));
    return;
  }
  for (let day = range.from; day < range.to; day++) {
    if (granularity === 'day') yield wholeDays({ from: day, to: day + 1 });
    else yield* partsOfDay(calendar, granularity, day);
  }
}

function partsOfDay(calendar: ZoneCalendar, granularity: 'quarter_hour' | 'hour', day: number) {
  const { start, slots } = calendar.day(day);
  const days = { from: day, to: day + 1 };
  const date = isoDateOf(day);
  const parts: Period[] = [];
  slots.forEach((slot, index) => {
    const current = parts.at(-1);
    const continuesHour = slot % QUARTERS_PER_HOUR !== 0 && slots[index - 1] === slot - 1;
    if (current && granularity === 'hour' && continuesHour) {
      current.end++;
    } else {
      const label = isoTimeOf(slot).slice(0, granularity === 'hour' ? 2 : 5);
      parts.push({ days, date, label, start: start + index, end: start + index + 1 });
    }
  });
  if (slots.length > QUARTERS_PER_DAY) letterRepeats(parts);
  return parts;
}

function letterRepeats(parts: Period[]) {
  const firstByLabel = new Map<string, Period>();
  for (const part of parts) {
    const first = firstByLabel.get(part.label);
    if (first) {
      first.label += 'A';
      part.label += 'B';
    } else {
      firstByLabel.set(part.label, part);
    }
  }
}
