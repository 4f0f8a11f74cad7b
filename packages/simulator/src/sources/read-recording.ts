import { readFile, stat } from 'node:fs/promises';
import { PHASES, type Channels } from '@smart-meter/core/meter';
import { parse } from 'csv-parse/sync';
import type { Recording } from './recording';
import { instantReader } from './recording-times';
import { wattsReader } from './recording-watts';

const MAX_RECORDING_BYTES = 200_000_000;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 20;
const EXPECTED_HEADER =
  'start, grid_w (or grid_r_w, grid_y_w, grid_b_w) and optionally solar_w (or solar_r_w, ...)';

// Rows that spreadsheets add: sums at the end, and units under the header.
const TOTALS = /^(grand )?(totals?|sum):?$/i;
const isUnitOfWatts = (cell: string) => /^[[(]?(w|watts?)[)\]]?$/i.test(cell);

const columnName = (cell: string) => cell.toLowerCase().replace(/[^a-z]/g, '');

/** The header is the first line with a `start` column. It tells the delimiter too. */
function findHeader(text: string) {
  const lines = text.split(/\r\n|\r|\n/, MAX_TITLE_LINES);
  for (const [index, line] of lines.entries()) {
    for (const delimiter of DELIMITERS) {
      const names = line.split(delimiter).map(columnName);
      if (names.length > 1 && names.includes('start')) return { names, delimiter, line: index + 1 };
    }
  }
  throw new Error(`no header found. Expected a UTF-8 file with the columns ${EXPECTED_HEADER}`);
}

/** The positions of a quantity's columns: one total, one per phase, or none. */
function columnsOf(quantity: 'grid' | 'solar', names: string[]) {
  const own = names.filter((name) => name.startsWith(quantity));
  const perPhase = PHASES.map((phase) => `${quantity}${phase.toLowerCase()}w`);
  const layout = [perPhase, [`${quantity}w`], ...(quantity === 'solar' ? [[]] : [])].find(
    (wanted) => wanted.length === own.length && wanted.every((name) => own.includes(name)),
  );
  if (!layout) throw new Error(`unexpected ${quantity} columns. Expected ${EXPECTED_HEADER}`);
  return layout.map((name) => names.indexOf(name));
}

/** `cells` holds each row's line, start and watts, `width` numbers in all. */
function toRecording(cells: number[], width: number, gridCount: number): Recording {
  const startAt = (row: number) => cells[row + 1] ?? NaN;
  const wattsAt = (row: number) => cells.slice(row + 2, row + width);
  const rows = Uint32Array.from({ length: cells.length / width }, (_, index) => index * width)
    .sort((one, other) => startAt(one) - startAt(other))
    .filter((row, index, all) => {
      const previous = all[index - 1];
      if (previous === undefined || startAt(previous) !== startAt(row)) return true;
      if (String(wattsAt(previous)) === String(wattsAt(row))) return false;
      const lines = `${cells[previous]} and ${cells[row]}`;
      throw new Error(`lines ${lines} have the same start but other watts`);
    });

  const startsMs = new Float64Array(rows).map(startAt);
  const gaps = startsMs.subarray(1).map((startMs, index) => startMs - (startsMs[index] ?? 0));
  // The median, which missing rows do not change.
  const intervalMs = gaps.sort()[(gaps.length - 1) >> 1];
  const [startMs, lastMs] = [startsMs[0], startsMs.at(-1)];
  if (!startMs || !lastMs || !intervalMs) throw new Error('at least two rows are needed');

  function rowAt(index: number) {
    const row = rows[index] ?? 0;
    const gridW = wattsAt(row);
    return { startMs: startAt(row), solarW: gridW.splice(gridCount), gridW };
  }
  return { startsMs, rowAt, intervalMs, startMs, endMs: lastMs + intervalMs };
}

/** `timezone` is for times that are written without an offset. */
export function parseRecording(text: string, timezone?: string): Recording {
  const { names, delimiter, line: headerLine } = findHeader(text);
  const startColumn = names.indexOf('start');
  const gridColumns = columnsOf('grid', names);
  const wattColumns = [...gridColumns, ...columnsOf('solar', names)];
  const [readInstant, readWatts] = [instantReader(timezone), wattsReader()];
  const cells: number[] = [];
  /** Rows with a value that only later ones can explain. Its reader gives the doubt as text. */
  const doubtful: [record: string[], line: number][] = [];

  function read(record: string[], line: number, mayWait: boolean) {
    const start = record[startColumn] ?? '';
    const written = wattColumns.map((column) => record[column] ?? '');
    if (TOTALS.test(start) || (!/\d/.test(start) && written.every(isUnitOfWatts))) return;
    try {
      if (record.slice(names.length).some(Boolean)) {
        throw new Error(`${record.length} values under ${names.length} columns`);
      }
      const values = [readInstant(start), ...written.map(readWatts)];
      const doubt = values.find((value) => typeof value === 'string');
      if (doubt === undefined) cells.push(line, ...(values as number[]));
      else if (mayWait) doubtful.push([record, line]);
      else throw new Error(doubt);
    } catch (cause) {
      throw new Error(`line ${line}: ${(cause as Error).message}`, { cause });
    }
  }

  parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: headerLine + 1,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
    on_record: (record, { lines }) => void read(record, lines, true),
  });
  for (const [record, line] of doubtful) read(record, line, false);
  return toRecording(cells, 2 + wattColumns.length, gridColumns.length);
}

export async function readRecording(path: string, timezone?: string) {
  try {
    if ((await stat(path)).size > MAX_RECORDING_BYTES) {
      throw new Error(`larger than ${MAX_RECORDING_BYTES / 1e6} MB. Replay it in parts`);
    }
    return parseRecording(new TextDecoder().decode(await readFile(path)), timezone);
  } catch (cause) {
    throw new Error(`${path}: ${(cause as Error).message}`, { cause });
  }
}

/** The smallest meter that can measure everything in a recording. */
export function channelsFor(recording: Recording): Channels {
  const { gridW, solarW } = recording.rowAt(0);
  if (solarW.length > 0) return 6;
  return gridW.length === 3 ? 3 : 1;
}
