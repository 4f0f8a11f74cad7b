import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { ZoneOffsets } from '@smart-meter/core/zone-offsets';
import { LRUCache } from 'lru-cache';
import {
  type DayRange,
  daysOfMonths,
  quarterAt,
  QUARTERS_PER_DAY,
  QUARTERS_PER_HOUR,
  utcDayOf,
} from './dates';

/** Further than any zone lies from UTC. */
const MAX_OFFSET = 15 * QUARTERS_PER_HOUR;
const ORDINARY_SLOTS = Array.from({ length: QUARTERS_PER_DAY }, (_, slot) => slot);

export interface LocalDay {
  /** Its first UTC quarter-hour. */
  start: number;
  /** What the wall clock shows at each of its quarter-hours: 0 for 00:00, 95 for 23:45. */
  slots: readonly number[];
}

export interface LocalMonth extends DayRange {
  /** The first UTC quarter-hour after it. */
  end: number;
  /** Equal for two months only if their quarter-hours have the same dates and times. */
  signature: string;
}

/** Cuts UTC quarter-hours into the local days and months of one zone. */
export class ZoneCalendar {
  readonly offsets: ZoneOffsets;
  private readonly months = new Map<number, LocalMonth>();

  constructor(timeZone: string) {
    this.offsets = new ZoneOffsets(timeZone);
  }

  /** A day starts at its first instant, also where midnight is skipped or comes twice. */
  startOf(day: number) {
    const midnight = day * QUARTERS_PER_DAY;
    const { offsets } = this;
    let start =
      midnight - Math.max(offsets.at(midnight - MAX_OFFSET), offsets.at(midnight + MAX_OFFSET));
    while (start + offsets.at(start) < midnight) start++;
    return start;
  }

  dayAt(ms: number) {
    const quarter = quarterAt(ms);
    const day = utcDayOf(quarter + this.offsets.at(quarter));
    return quarter < this.startOf(day + 1) ? day : day + 1;
  }

  day(day: number): LocalDay {
    const start = this.startOf(day);
    const length = this.startOf(day + 1) - start;
    if (length === QUARTERS_PER_DAY && this.slotAt(start) === 0) {
      return { start, slots: ORDINARY_SLOTS };
    }
    return { start, slots: Array.from({ length }, (_, index) => this.slotAt(start + index)) };
  }

  month(month: number) {
    const known = this.months.get(month) ?? this.describeMonth(month);
    this.months.set(month, known);
    return known;
  }

  /** The first instant of a day, in Unix milliseconds, at which the clock shows `hour` or later. */
  instantOf(day: number, hour: number) {
    const { start, slots } = this.day(day);
    const index = slots.findIndex((slot) => slot >= hour * QUARTERS_PER_HOUR);
    return (start + (index < 0 ? slots.length : index)) * QUARTER_HOUR_MS;
  }

  private slotAt(quarter: number) {
    return (quarter + this.offsets.at(quarter)) % QUARTERS_PER_DAY;
  }

  private describeMonth(month: number): LocalMonth {
    const days = daysOfMonths(month);
    const end = this.startOf(days.to);
    const marks = [this.startOf(days.from), end];
    for (let day = days.from; day < days.to; day++) {
      const { start, slots } = this.day(day);
      if (slots === ORDINARY_SLOTS) continue;
      slots.forEach((slot, index) => {
        if (slot !== (slots[index - 1] ?? -1) + 1) marks.push(start + index, slot);
      });
    }
    return { ...days, end, signature: marks.join() };
  }
}

const calendars = new LRUCache<string, ZoneCalendar>({
  max: 600,
  memoMethod: (timeZone) => new ZoneCalendar(timeZone),
});

export const calendarOf = (timeZone: string) => calendars.memo(timeZone);
