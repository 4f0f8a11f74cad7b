import { readFile, stat } from 'node:fs/promises';
import { PHASES, type Channels } from '@smart-meter/core/meter';
import { parse, type Info } from 'csv-parse/sync';
import type { RecordedRow, Recording } from './recording';
import { instantReader, wattsReader } from './recording-values';

export const MAX_RECORDING_BYTES = 200_000_000;
const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_LINES = 20;
const EXPECTED_HEADER =
  'start, grid_w (or grid_r_w, grid_y_w, grid_b_w) and optionally solar_w (or solar_r_w, ...)';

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

/** The median gap, which missing rows do not change. */
function intervalOf(rows: RecordedRow[]) {
  const gaps = Float64Array.from(rows.slice(1), (row, i) => row.startMs - (rows[i]?.startMs ?? 0));
  return gaps.sort()[(gaps.length - 1) >> 1];
}

function inTimeOrder(rows: (RecordedRow & { line: number })[]): RecordedRow[] {
  const watts = (row: RecordedRow) => String([row.gridW, row.solarW]);
  return rows
    .sort((a, b) => a.startMs - b.startMs)
    .filter((row, index) => {
      const previous = rows[index - 1];
      if (previous?.startMs !== row.startMs) return true;
      if (watts(previous) === watts(row)) return false;
      throw new Error(`lines ${previous.line} and ${row.line} have the same start but other watts`);
    })
    .map(({ startMs, gridW, solarW }) => ({ startMs, gridW, solarW }));
}

/** `timezone` is for times that are written without an offset. */
export function parseRecording(text: string, timezone?: string): Recording {
  const { names, delimiter, line: headerLine } = findHeader(text);
  const startColumn = names.indexOf('start');
  const gridColumns = columnsOf('grid', names);
  const solarColumns = columnsOf('solar', names);
  const readInstant = instantReader(timezone);

  const records = parse(text, {
    delimiter,
    record_delimiter: ['\r\n', '\n', '\r'],
    from_line: headerLine + 1,
    info: true,
    trim: true,
    relax_column_count: true,
    relax_quotes: true,
    skip_records_with_empty_values: true,
  }) as unknown as { record: string[]; info: Info }[];

  const wattColumns = [...gridColumns, ...solarColumns];
  const readWatts = wattsReader(
    records.flatMap(({ record }) => wattColumns.map((column) => record[column] ?? '')),
  );
  const rows = inTimeOrder(
    records.map(({ record, info: { lines: line } }) => {
      try {
        if (record.slice(names.length).some(Boolean)) {
          throw new Error(`${record.length} values under ${names.length} columns`);
        }
        const wattsIn = (column: number) => readWatts(record[column] ?? '');
        const startMs = readInstant(record[startColumn] ?? '');
        return {
          line,
          startMs,
          gridW: gridColumns.map(wattsIn),
          solarW: solarColumns.map(wattsIn),
        };
      } catch (cause) {
        throw new Error(`line ${line}: ${(cause as Error).message}`, { cause });
      }
    }),
  );

  const [first, last, intervalMs] = [rows[0], rows.at(-1), intervalOf(rows)];
  if (!first || !last || !intervalMs) throw new Error('at least two rows are needed');
  return { rows, intervalMs, startMs: first.startMs, endMs: last.startMs + intervalMs };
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
export function channelsFor({ rows: [row] }: Recording): Channels {
  if (row?.solarW.length) return 6;
  return row?.gridW.length === 3 ? 3 : 1;
}
