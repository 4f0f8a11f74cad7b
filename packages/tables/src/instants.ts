import { setImmediate as nextTurn } from 'node:timers/promises';
import { FileError } from './file-error';
import type { Table } from './read-table';
import type { DateOrder } from './time-column';
import { WallClock } from './wall-clock';

const ROWS_PER_TURN = 4096;

export interface TimeReading {
  /** For times without an offset. Without it, they are refused. */
  clock?: WallClock | undefined;
  /** Where the file does not show it. */
  order?: DateOrder | undefined;
}

/** A time that the zone's clocks skipped. It suggests that the file keeps another clock. */
export class SkippedTime extends FileError {
  constructor(
    readonly time: string,
    zone: string,
    line: number | undefined,
  ) {
    super(`line ${line}: ${time} is a time that clocks in ${zone} skipped`);
  }
}

export const wallText = (wallMs: number) =>
  new Date(wallMs).toISOString().slice(0, 16).replace('T', ' ');

/** A header such as `Time (UTC)` outranks the zone that is given. */
export const clockFor = (table: Table, zone: string | undefined) => {
  const named = /\b(UTC|GMT)\b(?![+-])/.test(table.time.header) ? 'UTC' : zone;
  return named === undefined ? undefined : new WallClock(named);
};

/** Visits `count` rows, and lets the process do its other work in between. */
export async function inTurns(count: number, visit: (index: number) => void) {
  for (let index = 0; index < count; index++) {
    visit(index);
    if (index % ROWS_PER_TURN === ROWS_PER_TURN - 1) await nextTurn();
  }
}

/**
 * The instant of each of `rows`, which are one series in the file's order; all rows by default. The
 * order of the rows tells the two halves of a repeated hour apart. A time that the clocks skipped is
 * refused, unless `maySkip` allows NaN for that row.
 */
export async function instantsOf(
  table: Table,
  { clock, order }: TimeReading,
  rows: ArrayLike<number> = table.lines.map((_, row) => row),
  maySkip: (row: number) => boolean = () => false,
) {
  const { time, lines } = table;
  const walls = time.wallsMs(order);
  const wallAt = (index: number) => walls[rows[index] ?? 0] ?? NaN;
  const isNewestFirst = wallAt(0) > wallAt(rows.length - 1);
  const instants = new Float64Array(rows.length);
  const repeated = new Set<number>();
  let previousRepeated = -Infinity;
  let hasGoneBack = false;

  await inTurns(rows.length, (step) => {
    const index = isNewestFirst ? rows.length - 1 - step : step;
    const row = rows[index] ?? 0;
    const wallMs = wallAt(index);
    const offsetMs = time.offsetsMs[row] ?? NaN;
    if (!Number.isNaN(offsetMs)) return void (instants[index] = wallMs - offsetMs);
    if (!clock) throw FileError.at(lines[row], `${wallText(wallMs)} has no offset from UTC`);
    if (time.precision !== 'time') return void (instants[index] = clock.instantAt(wallMs));

    const [first, second] = clock.instantsAt(wallMs);
    if (first === undefined && !maySkip(row)) {
      throw new SkippedTime(wallText(wallMs), clock.zone, lines[row]);
    }
    hasGoneBack = second !== undefined && (hasGoneBack || wallMs < previousRepeated);
    const isSecond = second !== undefined && (hasGoneBack || repeated.has(wallMs));
    if (second !== undefined) repeated.add(wallMs);
    previousRepeated = second === undefined ? -Infinity : wallMs;
    instants[index] = isSecond ? second : (first ?? NaN);
  });
  return instants;
}

/**
 * The places of `instants` in time order, without NaN and without rows that repeat another.
 * `conflict` is given two places with one instant, and returns an error if their rows differ.
 */
export function inTimeOrder(
  instants: Float64Array,
  conflict: (one: number, other: number) => Error | undefined,
) {
  const at = (place: number) => instants[place] ?? NaN;
  const places: number[] = [];
  for (let place = 0; place < instants.length; place++) if (at(place)) places.push(place);
  return places
    .sort((one, other) => at(one) - at(other))
    .filter((place, index, all) => {
      const previous = all[index - 1];
      if (previous === undefined || at(previous) !== at(place)) return true;
      const error = conflict(previous, place);
      if (error) throw error;
      return false;
    });
}

/** The median gap between sorted instants, which missing rows do not change. */
export function usualGap(sorted: ArrayLike<number>) {
  const stride = Math.ceil(sorted.length / ROWS_PER_TURN);
  const gaps: number[] = [];
  for (let index = 1; index < sorted.length; index += stride) {
    gaps.push((sorted[index] ?? 0) - (sorted[index - 1] ?? 0));
  }
  return gaps.sort((one, other) => one - other)[(gaps.length - 1) >> 1];
}
