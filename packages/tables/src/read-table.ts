import { eachRow } from './csv-rows';
import { FileError, quoted } from './file-error';
import { layoutOf, timeIn, type TimeSource } from './layout';
import { type DecimalMark, readNumberCell } from './number-cell';
import { NumberColumn } from './number-column';
import { TextColumn } from './text-column';
import { headOf } from './text-pieces';
import { TimeColumn } from './time-column';

const SAMPLE_ROWS = 5;
const TOTALS = /^(grand |sub)?(totals?|sum)\b/i;

/** A file of dated rows, by column. */
export interface Table {
  delimiter: string;
  /** The text above the header. */
  title: string;
  /** The header and the first rows, as they are written. */
  sample: string[][];
  /** Each row's line in the file. */
  lines: Uint32Array;
  time: TimeColumn;
  /** A second time in each row, which is its end. */
  end: TimeColumn | undefined;
  numbers: NumberColumn[];
  texts: TextColumn[];
  /** Undefined unless some cell tells it. */
  decimalMark: DecimalMark | undefined;
}

const textOf = ({ date, timeOfDay }: TimeSource, cells: string[]) =>
  timeOfDay === undefined ? (cells[date] ?? '') : `${cells[date] ?? ''} ${cells[timeOfDay] ?? ''}`;

/**
 * Reads CSV as people save it: any separator, a title above the header, rows of units or totals,
 * and any spelling of dates and numbers. `maxCells` bounds the memory that it takes.
 */
export async function readTable(bytes: Uint8Array, maxCells: number): Promise<Table> {
  const layout = await layoutOf(headOf(bytes));
  const { headers, units, numberColumns, textColumns } = layout;
  // Memory is taken from the system only where it is written.
  const maxRows = Math.min(Math.floor(maxCells / headers.length), bytes.length);
  const start = new TimeColumn(textOf(layout.start, headers), maxRows);
  const end = layout.end && new TimeColumn(textOf(layout.end, headers), maxRows);
  const numbers = numberColumns.map(
    (at) => new NumberColumn(headers[at] ?? '', at, units[at] ?? '', maxRows),
  );
  const texts = textColumns.map((at) => new TextColumn(headers[at] ?? '', at, maxRows));
  const lines = new Uint32Array(maxRows);
  let rowCount = 0;
  /** Numbers without a date are a total at the file's end, and a fault before it. */
  let undated: FileError | undefined;

  const notATime = (cell: string, line: number) =>
    FileError.at(line, `${quoted(cell)} is not a time like 2026-06-01T12:00:00Z`);

  function skip(cells: string[], line: number) {
    if (!numberColumns.some((at) => readNumberCell(cells[at] ?? ''))) return;
    if (!cells.some((cell) => TOTALS.test(cell))) {
      undated ??= notATime(textOf(layout.start, cells), line);
      if (/\d/.test(cells[layout.start.date] ?? '')) throw undated;
    }
    for (const column of numbers) column.witness(cells[column.place] ?? '', line);
  }

  let firstRow: string[] | undefined;
  let lastRow: string[] = [];
  /** A row of totals may run from the first row's start to the last row's end. */
  function spansAllAbove(cells: string[]) {
    const shares = (source: TimeSource, row: string[] = []) =>
      textOf(source, cells) === textOf(source, row);
    const { start, end } = layout;
    return end && shares(start, firstRow) && shares(end, lastRow) && !shares(end, firstRow);
  }

  function take(cells: string[], line: number) {
    const time = timeIn(layout.start, cells);
    if (!time) return skip(cells, line);
    if (undated) throw undated;
    if (spansAllAbove(cells)) return;
    firstRow ??= cells;
    lastRow = cells;
    if (cells.length > headers.length && cells.slice(headers.length).some(Boolean)) {
      throw FileError.at(line, `${cells.length} values under ${headers.length} columns`);
    }
    if (rowCount === maxRows) {
      throw FileError.at(line, `the file has over ${maxCells / 1e6} million cells. Split it`);
    }
    lines[rowCount++] = line;
    start.add(time, textOf(layout.start, cells), line);
    if (layout.end) {
      const [endTime, endCell] = [timeIn(layout.end, cells), textOf(layout.end, cells)];
      if (!endTime) throw notATime(endCell, line);
      end?.add(endTime, endCell, line);
    }
    for (const column of numbers) column.add(cells[column.place] ?? '', line);
    for (const column of texts) column.add(cells[column.place] ?? '');
  }

  await eachRow(bytes, layout.delimiter, (cells, line) => {
    if (line < layout.firstLine) return;
    for (const row of layout.unfold(cells)) take(row, line);
  });
  if (rowCount === 0) throw undated ?? new FileError('no row has a date that can be read');
  const marks = new Set(numbers.flatMap(({ mark }) => mark ?? []));
  return {
    delimiter: layout.delimiter,
    title: layout.title,
    sample: [headers, ...layout.firstRows.slice(0, SAMPLE_ROWS)],
    lines: lines.subarray(0, rowCount),
    time: start,
    end,
    numbers,
    texts: texts.filter((column) => !column.isFreeText),
    decimalMark: marks.size === 1 ? [...marks][0] : undefined,
  };
}
