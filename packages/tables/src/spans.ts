import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { FileError } from './file-error';
import {
  inTurns,
  type Readings,
  readingsOn,
  timelineOf,
  type TimeReading,
  usualGap,
} from './instants';
import type { Table } from './read-table';

const END_HEADER = /(?<![a-z])(end|ending|ended|until|to)(?![a-z])/i;
const START_HEADER = /(?<![a-z])(start|starting|begin|from)/i;

/** `column` has a value for each row of the table. */
export const readingsOf = async (table: Table, reading: TimeReading, column: Float64Array) =>
  readingsOn(table, await timelineOf(table, reading), column);

/** The usual time from one row to the next, in any series. */
function stepOf(walls: Float64Array) {
  const stepMs = usualGap([...new Set(walls.slice(0, 4096))].sort((one, other) => one - other));
  if (stepMs) return stepMs;
  throw new FileError('at least two times are needed, to tell how long a row lasts');
}

/** A time marks its interval's end if the header says so, or if rows run from 00:15 to 24:00. */
function timesMarkEnds({ time, end }: Table, order: TimeReading['order']) {
  if (end || time.precision !== 'time' || START_HEADER.test(time.header)) return false;
  if (END_HEADER.test(time.header)) return true;
  const walls = time.wallsMs(order);
  const [first = 0, last = 0] = [walls[0] ?? 0, walls.at(-1) ?? 0].sort((a, b) => a - b);
  return last % DAY_MS === 0 && first % DAY_MS === stepOf(walls);
}

/** The length of the month that begins then. Written in UTC, it may begin on the evening before. */
function monthFrom(wallMs: number) {
  const date = new Date(Math.round(wallMs / DAY_MS) * DAY_MS);
  return Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1, date.getUTCDate()) - +date;
}

type EndOf = (index: number) => number;

/** Ends that follow from a column of the file. */
function writtenEnds(table: Table, reading: TimeReading, { rows, instants }: Readings): EndOf {
  const { time, end = time } = table;
  const order = time.order ?? end.order ?? reading.order;
  const [starts, ends] = [time.wallsMs(order), end.wallsMs(order)];
  // A bill's period may name its last day, or the day after it.
  const namesLastDay = end.precision !== 'time' && ends[rows[0] ?? 0] !== starts[rows[1] ?? 0];
  return (index) => {
    const row = rows[index] ?? 0;
    const startMs = instants[index] ?? NaN;
    const written = (ends[row] ?? NaN) + (namesLastDay ? DAY_MS : 0);
    // 00:14 and 23:59:59 name the last minute or second that belongs to the row.
    const isLastMinute = written % (5 * MINUTE_MS) >= 4 * MINUTE_MS;
    const wallMs = isLastMinute ? (Math.floor(written / MINUTE_MS) + 1) * MINUTE_MS : written;
    const offsetMs = end.offsetAt(row);
    if (!Number.isNaN(offsetMs) || !reading.clock) return wallMs - offsetMs;
    const later = reading.clock.instantsAt(wallMs).find((ms) => ms > startMs);
    const isNextDay = wallMs <= (starts[row] ?? NaN);
    if (later === undefined) return reading.clock.instantAt(wallMs + (isNextDay ? DAY_MS : 0));
    // The first half of a repeated hour ends when the second begins.
    return Math.min(later, instants[index + 1] ?? later);
  };
}

/** Days and months follow the calendar, so their length varies. */
function calendarEnds(
  table: Table,
  { clock, order }: TimeReading,
  readings: Readings,
  stepMs: number,
): EndOf {
  const walls = table.time.wallsMs(order);
  return (index) => {
    const startMs = readings.instants[index] ?? NaN;
    const wallMs = walls[readings.rows[index] ?? 0] ?? NaN;
    const lengthMs = stepMs >= 28 * DAY_MS ? monthFrom(wallMs) : stepMs;
    const endMs = clock?.instantAt(clock.wallAt(startMs) + lengthMs) ?? startMs + lengthMs;
    const nextMs = readings.instants[index + 1] ?? Infinity;
    return nextMs - endMs <= stepMs / 8 ? nextMs : endMs;
  };
}

/** The length of each row that is shorter than a day. A file may change it, or leave rows out. */
function lengthsOf(instants: Float64Array, stepMs: number, isEnd: boolean) {
  const gapAt = (index: number) => (instants[index + 1] ?? NaN) - (instants[index] ?? NaN);
  let currentMs = stepMs;
  return (index: number) => {
    const at = isEnd ? index - 1 : index;
    const gapMs = gapAt(at);
    if (gapMs <= HOUR_MS && gapMs === gapAt(at + 1) && gapMs === gapAt(at + 2)) currentMs = gapMs;
    // Loggers stamp rows a little early or late, which is not a missing row.
    return gapMs <= currentMs * 1.5 ? gapMs : currentMs;
  };
}

/** Visits the interval of each reading, in time order. */
export async function eachSpan(
  table: Table,
  reading: TimeReading,
  readings: Readings,
  visit: (startMs: number, endMs: number, value: number, line: number | undefined) => void,
) {
  const { rows, instants, values } = readings;
  const { time, end } = table;
  const report = (index: number, startMs: number, endMs: number) =>
    visit(startMs, endMs, values[index] ?? NaN, table.lines[rows[index] ?? 0]);
  const eachFromStart = (endOf: EndOf) =>
    inTurns(rows.length, (index) => report(index, instants[index] ?? NaN, endOf(index)));
  if (end) return eachFromStart(writtenEnds(table, reading, readings));

  const stepMs = time.precision === 'month' ? 31 * DAY_MS : stepOf(time.wallsMs(reading.order));
  if (stepMs >= DAY_MS) return eachFromStart(calendarEnds(table, reading, readings, stepMs));

  const isEnd = timesMarkEnds(table, reading.order);
  const lengthOf = lengthsOf(instants, stepMs, isEnd);
  return inTurns(rows.length, (index) => {
    const [ms, lengthMs] = [instants[index] ?? NaN, lengthOf(index)];
    if (isEnd) report(index, ms - lengthMs, ms);
    else report(index, ms, ms + lengthMs);
  });
}
