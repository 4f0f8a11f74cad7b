import type { Granularity } from '@smart-meter/core/api/energy';
import {
  type DayRange,
  daysOfMonths,
  isoDayOf,
  isoMonthOf,
  isoTimeOf,
  monthsIn,
  overlapOf,
  QUARTERS_PER_DAY,
  QUARTERS_PER_HOUR,
} from './dates';
import type { LocalDay, ZoneCalendar } from './zone-calendar';

export interface Period {
  /** The local days that it covers, or the one that it lies in. */
  days: DayRange;
  label: string;
  /** UTC quarter-hours; `end` is exclusive. */
  start: number;
  end: number;
  /** Given for a part of a day. */
  within?: LocalDay;
}

/** Every period of a range. A month that the range only touches is cut to it. */
export function* periodsOf(calendar: ZoneCalendar, granularity: Granularity, range: DayRange) {
  let end = calendar.startOf(range.from);
  const wholeDays = (days: DayRange, label: string): Period => {
    const start = end;
    end = calendar.startOf(days.to);
    return { days, label, start, end };
  };

  if (granularity === 'month') {
    for (const month of monthsIn(range)) {
      yield wholeDays(overlapOf(daysOfMonths(month), range), isoMonthOf(month));
    }
    return;
  }
  for (let day = range.from; day < range.to; day++) {
    if (granularity === 'day') yield wholeDays({ from: day, to: day + 1 }, isoDayOf(day));
    else yield* partsOfDay(calendar, granularity, day);
  }
}

function partsOfDay(calendar: ZoneCalendar, granularity: 'quarter_hour' | 'hour', day: number) {
  const within = calendar.day(day);
  const { start, slots } = within;
  const days = { from: day, to: day + 1 };
  const parts: Period[] = [];
  slots.forEach((slot, index) => {
    const current = parts.at(-1);
    // Clocks that change within an hour, as Chatham's do, fill it up with the rest of another.
    const hasRoom = current && current.end - current.start < QUARTERS_PER_HOUR;
    if (granularity === 'hour' && hasRoom && slot % QUARTERS_PER_HOUR !== 0) {
      current.end++;
    } else {
      const label = isoTimeOf(slot).slice(0, granularity === 'hour' ? 2 : 5);
      parts.push({ days, label, start: start + index, end: start + index + 1, within });
    }
  });
  if (slots.length > QUARTERS_PER_DAY) markRepeatedLabels(parts);
  return parts;
}

function markRepeatedLabels(parts: Period[]) {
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
