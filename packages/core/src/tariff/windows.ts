import * as z from 'zod';
import { type Season, seasonsMeet } from './seasons';

export const SLOTS_PER_DAY = 96;
const SLOTS_PER_WEEK = 7 * SLOTS_PER_DAY;
export const MAX_WINDOWS = 48;

/** A local time on a quarter-hour. `24:00` is the same as `00:00`. */
export const windowTimeSchema = z
  .string()
  .regex(/^(([01]\d|2[0-3]):(00|15|30|45)|24:00)$/, 'expected a quarter-hour, such as 17:15');

/** Bills and clocks write the end of the day as 23:59. */
export const windowEndSchema = z
  .string()
  .overwrite((time) => (time === '23:59' ? '24:00' : time))
  .pipe(windowTimeSchema);

export const weekdaysSchema = z
  .array(z.literal([1, 2, 3, 4, 5, 6, 7], 'expected 1 (Monday) to 7 (Sunday)'))
  .max(7);

export interface WindowTimes {
  /** ISO weekdays, 1 for Monday. */
  days: readonly number[];
  from: string;
  /** Exclusive. At or before `from`, the window wraps past midnight. */
  to: string;
  /**
   * `days` are the evenings on which it starts, so Friday 22:00–06:00 reaches into Saturday.
   * Without it, both parts of a window that wraps lie on its own weekdays.
   */
  overnight?: boolean;
  season?: Season | null;
}

/** The number of a quarter-hour in its day: `00:15` is 1. */
export const slotOf = (time: string) =>
  (Number(time.slice(0, 2)) * 4 + Number(time.slice(3)) / 15) % SLOTS_PER_DAY;

export const timeOfSlot = (slot: number) =>
  [Math.floor(slot / 4), (slot % 4) * 15].map((part) => String(part).padStart(2, '0')).join(':');

/** The quarter-hours of the week that a window covers, counted from Monday 00:00. */
function weekSlotsOf({ days, from, to, overnight }: WindowTimes) {
  const first = slotOf(from);
  const end = first + ((slotOf(to) - first + SLOTS_PER_DAY) % SLOTS_PER_DAY || SLOTS_PER_DAY);
  const slots: number[] = [];
  for (const day of days) {
    for (let slot = first; slot < end; slot++) {
      const sinceMidnight = overnight ? slot : slot % SLOTS_PER_DAY;
      slots.push(((day - 1) * SLOTS_PER_DAY + sinceMidnight) % SLOTS_PER_WEEK);
    }
  }
  return slots;
}

/**
 * The price band of each quarter-hour of the week: 0 for the base prices, n for the nth window.
 * `applies` leaves out windows, such as those of another season.
 */
export function bandsOfWeek<Window extends WindowTimes>(
  windows: readonly Window[],
  applies: (window: Window) => boolean = () => true,
) {
  const bands = new Uint8Array(SLOTS_PER_WEEK);
  windows.forEach((window, index) => {
    if (applies(window)) for (const slot of weekSlotsOf(window)) bands[slot] = index + 1;
  });
  return bands;
}

/** `index` and `other` are positions in the list of windows. */
export type WindowProblem =
  | { index: number; kind: 'no_days' | 'empty' }
  | { index: number; kind: 'overlap'; other: number; day: number; time: string };

/** At most one problem for each window. An overlap is reported on the later of the two. */
export function findWindowProblems(windows: readonly WindowTimes[]): WindowProblem[] {
  const owners = new Map<number, number[]>();
  return windows.flatMap((window, index): WindowProblem[] => {
    if (window.days.length === 0) return [{ index, kind: 'no_days' }];
    // 00:00–00:00 is the whole day. Any other equal pair is more likely a slip.
    if (window.from === window.to && slotOf(window.from) !== 0) return [{ index, kind: 'empty' }];

    const slots = weekSlotsOf(window);
    const meets = windows.map(({ season }) => seasonsMeet(season, window.season));
    for (const slot of slots) {
      const other = owners.get(slot)?.find((owner) => meets[owner]);
      if (other === undefined) continue;
      const day = Math.floor(slot / SLOTS_PER_DAY) + 1;
      return [{ index, kind: 'overlap', other, day, time: timeOfSlot(slot % SLOTS_PER_DAY) }];
    }
    for (const slot of slots) owners.set(slot, [...(owners.get(slot) ?? []), index]);
    return [];
  });
}
