import { setImmediate as nextTurn } from 'node:timers/promises';
import { DELIMITERS, headRows } from './csv-rows';
import { FileError } from './file-error';
import { isNoValue, readNumberCell } from './number-cell';
import { readDateAndTime, readTimeCell, readTimeOfDay } from './time-cell';

const HEAD_ROWS = 200;
/** With this many times of day as headers, a row is a day and a column one of its intervals. */
const MIN_TIME_HEADERS = 20;
const UNIT_CELL =
  /^[[(]?(|[km]?wh?|watts?|\S+\/[km]?wh|[dmy]{2,4}[-/.][-/.dmyhs: ]+)[)\]]?$|^\[.{1,8}\]$/i;
/** SMA writes each column's kind between its name and its unit. */
const KIND_CELL = /^(|analog|counter)$/i;
const HOUR_HEADER = /^(hour|hora|heure|ora|stunde|uur)\b/i;

/** The columns that make one time: a date, a time of day, or both. */
export interface TimeSource {
  date: number;
  timeOfDay?: number;
}

export function timeIn({ date, timeOfDay }: TimeSource, cells: string[]) {
  const day = cells[date] ?? '';
  if (timeOfDay === undefined) return readTimeCell(day);
  const time = cells[timeOfDay] ?? '';
  return readDateAndTime(day, readTimeOfDay(time) ?? `${time}:00`);
}

export interface Layout {
  delimiter: string;
  /** The text above the header. */
  title: string;
  headers: string[];
  units: string[];
  firstLine: number;
  /** A row of the file as rows of the table. */
  unfold(cells: string[]): string[][];
  /** Unfolded. */
  firstRows: string[][];
  start: TimeSource;
  end: TimeSource | undefined;
  numberColumns: number[];
  textColumns: number[];
}

const isTime = (cell: string) => readTimeCell(cell) !== undefined;
/** A connection's or a meter's number is a name. */
const isNumber = (cell: string) =>
  readNumberCell(cell) !== undefined && !/^\D*\d{12,}\D*$/.test(cell);
const filled = (cells: string[]) => cells.filter(Boolean);

function isDataRow(cells: string[]) {
  const time = cells.findIndex(isTime);
  return time >= 0 && cells.some((cell, index) => index !== time && isNumber(cell));
}

const isHeaderRow = (cells: string[]) =>
  !cells.every((cell) => KIND_CELL.test(cell)) &&
  cells.length > 1 &&
  !cells.some((c) => isTime(c) || isNumber(c));

/** A title may hold a date and a number too, but then the header comes soon after it. */
function firstDataRow(rows: string[][]) {
  const first = rows.findIndex(isDataRow);
  const width = (cells: string[] = []) => filled(cells).length;
  const widerHeader = rows.findIndex(
    (cells, index) => index > first && isHeaderRow(cells) && width(cells) >= width(rows[first]),
  );
  const isTitle = widerHeader > 0 && rows.slice(0, widerHeader).filter(isDataRow).length <= 2;
  const next = isTitle
    ? rows.findIndex((cells, index) => index > widerHeader && isDataRow(cells))
    : -1;
  return next < 0 ? first : next;
}

function findHeader(rows: string[][]) {
  const first = firstDataRow(rows);
  const data = rows[first] ?? [];
  const lastHeaderBefore = (end: number) =>
    rows.slice(0, Math.max(0, end)).findLastIndex(isHeaderRow);
  const last = lastHeaderBefore(first);
  const hasUnitRow =
    rows[last]?.every((cell) => UNIT_CELL.test(cell)) && lastHeaderBefore(last) >= 0;
  const index = hasUnitRow ? lastHeaderBefore(last) : last;
  const headers = rows[index];
  // Without a header, the row above is a title, and is narrower than the data.
  if (!headers || filled(headers).length < Math.min(2, filled(data).length - 1)) {
    return { headers: data.map(() => ''), units: [], above: rows.slice(0, first), skipped: first };
  }
  const units = (hasUnitRow && rows[last]) || [];
  // Headers that repeat are the lower half of a header in two rows.
  const upper = rows[index - 1] ?? [];
  const isHalf = new Set(filled(headers)).size < filled(headers).length && isHeaderRow(upper);
  const whole = isHalf ? headers.map((cell, at) => `${upper[at] ?? ''} ${cell}`.trim()) : headers;
  return { headers: whole, units, above: rows.slice(0, index), skipped: last + 1 };
}

/** As in Home Assistant's energy download: a row for each quantity, and a column for each date. */
const hasDatesAsHeaders = ([headers = [], cells = []]: string[][]) =>
  headers.filter((cell, at) => isTime(cell) && isNumber(cells[at] || '0')).length >= 2 &&
  cells.some(isNumber);

/** Turns a row with a column for each time into a row for each time. */
function rowSplitter(headers: string[], areDates: boolean) {
  const times = headers.map(areDates ? (cell) => (isTime(cell) ? cell : undefined) : readTimeOfDay);
  if (!areDates && times.filter(Boolean).length < MIN_TIME_HEADERS) {
    return { headers, unfold: (cells: string[]) => [cells] };
  }
  const others = (cells: string[]) => cells.slice(0, times.findIndex(Boolean));
  return {
    headers: [...others(headers), 'Time', 'Value'],
    unfold: (cells: string[]) =>
      times.flatMap((time, index) => (time ? [[...others(cells), time, cells[index] ?? '']] : [])),
  };
}

function sortColumns(headers: string[], rows: string[][]) {
  const dated = rows.filter((cells) => cells.some(isTime));
  const byColumn = headers.map((_, column) =>
    dated.map((cells) => cells[column] ?? '').filter((cell) => !isNoValue(cell)),
  );
  const cellsOf = (column: number) => byColumn[column] ?? [];
  const mostly = (test: (cell: string) => unknown) => (column: number) =>
    cellsOf(column).filter(test).length * 2 >= cellsOf(column).length;
  const columns = headers.map((_, column) => column);
  const used = columns.filter((column) => cellsOf(column).length > 0);

  // A serial or a large register can look like Unix time, so that serves only if nothing else does.
  const written = used.filter(mostly((cell) => isTime(cell) && !isNumber(cell)));
  const counted = used.filter(mostly(isTime)).slice(0, 1);
  const dates = (written.length > 0 ? written : counted).filter(
    (column, index) => index === 0 || new Set(cellsOf(column)).size > 1 || dated.length === 1,
  );
  const timesOfDay = used.filter(
    (column) =>
      mostly(readTimeOfDay)(column) ||
      (HOUR_HEADER.test(headers[column] ?? '') && mostly((cell) => /^\d\d?$/.test(cell))(column)),
  );
  const rest = columns.filter((column) => ![...written, ...dates, ...timesOfDay].includes(column));

  const [date, endDate] = dates;
  if (date === undefined) throw new FileError('the dates are not in one column');
  const hasOwnTime = (column: number) => cellsOf(column).some((cell) => cell.includes(':'));
  const [timeOfDay, endTime] = hasOwnTime(date) ? [] : timesOfDay;
  const isEnd = endDate !== undefined && (timeOfDay === undefined || endTime !== undefined);
  const hasEnd = endTime !== undefined || (isEnd && hasOwnTime(endDate) === hasOwnTime(date));
  const first = { date, timeOfDay };
  const second = hasEnd ? { date: endDate ?? date, timeOfDay: endTime } : undefined;
  const wallOf = (source: TimeSource, cells: string[]) => {
    const time = timeIn(source, cells);
    return time?.dayFirstMs || (time?.monthFirstMs ?? NaN);
  };
  const backwards = dated.filter((cells) => second && wallOf(second, cells) < wallOf(first, cells));
  const isEndFirst = second && backwards.length * 2 > dated.length;
  return {
    start: isEndFirst ? second : first,
    end: isEndFirst ? first : second,
    numberColumns: rest.filter(mostly(isNumber)),
    textColumns: rest.filter((column) => !mostly(isNumber)(column)),
  };
}

/** Finds the separator, the header and what each column holds, from a file's first rows. */
export async function layoutOf(head: string): Promise<Layout> {
  let best;
  for (const delimiter of DELIMITERS) {
    const rows = headRows(head, delimiter, HEAD_ROWS);
    const score = rows.filter((cells) => cells.length > 1 && isDataRow(cells)).length;
    const isBest = best ? score > best.score : score > 0 || hasDatesAsHeaders(rows);
    if (isBest) best = { delimiter, rows, score };
    await nextTurn();
  }
  if (!best) {
    throw new FileError('no rows with a date and a number were found. Write dates like 2026-06-01');
  }

  const areDates = best.score === 0;
  const header = areDates
    ? { headers: best.rows[0] ?? [], units: [], above: [], skipped: 1 }
    : findHeader(best.rows);
  const { headers: written, units, above, skipped } = header;
  const { headers, unfold } = rowSplitter(written, areDates);
  const firstRows = best.rows.slice(skipped).filter((cells) => cells.some(Boolean));
  const unfolded = firstRows.slice(0, headers === written ? HEAD_ROWS : 2).flatMap(unfold);
  return {
    delimiter: best.delimiter,
    title: filled(above.flat()).join(' '),
    headers,
    units,
    firstLine: skipped + 1,
    unfold,
    firstRows: unfolded,
    ...sortColumns(headers, unfolded),
  };
}
