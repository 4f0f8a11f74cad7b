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
  return named === undefined ? undefined : WallClock.of(named);
};

/** Visits `count` rows, and lets the process do its other work in between. */
export async function inTurns(count: number, visit: (index: number) => void) {
  for (let index = 0; index < count; index++) {
    visit(index);
    if (index % ROWS_PER_TURN === ROWS_PER_TURN - 1) await nextTurn();
  }
}

/** The times of one series. */
export interface Timeline {
  /** In time order, one for each instant. */
  rows: Uint32Array;
  instants: Float64Array;
  /** Rows that were left out, each after the row that has the same instant. */
  repeats: [kept: number, repeat: number][];
  /** Rows that were left out because the clocks skipped their time. */
  skipped: number[];
  reading: TimeReading;
}

/** Gives each row's instant. The order of the rows tells the halves of a repeated hour apart. */
function instantReader({ time, lines }: Table, { clock, order }: TimeReading) {
  const walls = time.wallsMs(order);
  const repeated = new Set<number>();
  let previousRepeated = -Infinity;
  let hasGoneBack = false;
  return (row: number) => {
    const wallMs = walls[row] ?? NaN;
    const offsetMs = time.offsetAt(row);
    if (!Number.isNaN(offsetMs)) return wallMs - offsetMs;
    if (!clock) throw FileError.at(lines[row], `${wallText(wallMs)} has no offset from UTC`);
    if (time.precision !== 'time') return clock.instantAt(wallMs);

    const [first, second] = clock.instantsAt(wallMs);
    hasGoneBack = second !== undefined && (hasGoneBack || wallMs < previousRepeated);
    previousRepeated = second === undefined ? -Infinity : wallMs;
    if (second === undefined) return first;
    const isSecond = hasGoneBack || repeated.has(wallMs);
    repeated.add(wallMs);
    return isSecond ? second : first;
  };
}

/** `picked` are the rows of one series, in the file's order; all rows by default. */
export async function timelineOf(
  table: Table,
  reading: TimeReading,
  picked?: ArrayLike<number>,
): Promise<Timeline> {
  const walls = table.time.wallsMs(reading.order);
  const { length } = picked ?? walls;
  const rowAt = (index: number) => picked?.[index] ?? index;
  const isNewestFirst = (walls[rowAt(0)] ?? 0) > (walls[rowAt(length - 1)] ?? 0);
  const instantOf = instantReader(table, reading);
  const instantsByRow = new Float64Array(walls.length);
  const at = (row: number | undefined) => instantsByRow[row ?? -1] ?? -Infinity;
  const rows = new Uint32Array(length);
  const skipped: Timeline['skipped'] = [];
  let [count, isSorted] = [0, true];

  await inTurns(length, (step) => {
    const row = rowAt(isNewestFirst ? length - 1 - step : step);
    const ms = instantOf(row);
    if (ms === undefined) return void skipped.push(row);
    instantsByRow[row] = ms;
    isSorted &&= count === 0 || ms >= at(rows[count - 1]);
    rows[count++] = row;
  });
  if (!isSorted) rows.subarray(0, count).sort((one, other) => at(one) - at(other));

  const instants = new Float64Array(count);
  const repeats: Timeline['repeats'] = [];
  let kept = 0;
  await inTurns(count, (index) => {
    const row = rows[index] ?? 0;
    if (kept > 0 && at(row) === instants[kept - 1])
      return void repeats.push([rows[kept - 1] ?? 0, row]);
    rows[kept] = row;
    instants[kept++] = at(row);
  });
  return {
    rows: rows.subarray(0, kept),
    instants: instants.subarray(0, kept),
    repeats,
    skipped,
    reading,
  };
}

/** A series in time order. */
export interface Readings extends Pick<Timeline, 'rows' | 'instants'> {
  values: Float64Array;
}

/** `column` has a value for each row of the table. No value may be lost with a row left out. */
export async function readingsOn(
  table: Table,
  timeline: Timeline,
  column: Float64Array,
): Promise<Readings> {
  const { rows, instants, repeats, skipped, reading } = timeline;
  // Portals fill the hour that the clocks skip with zeros.
  const lost = skipped.find((row) => column[row]);
  if (lost !== undefined) {
    const time = wallText(table.time.wallsMs(reading.order)[lost] ?? NaN);
    throw new SkippedTime(time, reading.clock?.zone ?? '', table.lines[lost]);
  }
  const conflict = repeats.find(([kept, repeat]) => !Object.is(column[kept], column[repeat]));
  if (conflict) {
    const lines = conflict.map((row) => table.lines[row] ?? 0).sort((one, other) => one - other);
    throw new FileError(`lines ${lines.join(' and ')} have the same time but other values`);
  }
  const values = new Float64Array(rows.length);
  await inTurns(rows.length, (index) => (values[index] = column[rows[index] ?? 0] ?? NaN));
  return { rows, instants, values };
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
