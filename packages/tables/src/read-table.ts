import { eachRow } from './csv-rows';
import { FileError, quoted } from './file-error';
import { type Layout, layoutOf, timeCellOf, type TimeSource } from './layout';
import { type DecimalMark, readNumberCell } from './number-cell';
import { NumberColumn, onlyMarkOf } from './number-column';
import { TextColumn } from './text-column';
import { headOf } from './text-pieces';
import { readTimeCell } from './time-cell';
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
  lines: number[];
  time: TimeColumn;
  /** A second time in each row, which is its end. */
  end: TimeColumn | undefined;
  numbers: NumberColumn[];
  texts: TextColumn[];
  /** Undefined unless some cell tells it. */
  decimalMark: DecimalMark | undefined;
}

function timeReader(source: TimeSource, { headers }: Layout) {
  const header = [source.date, source.timeOfDay ?? -1].map((at) => headers[at] ?? '').join(' ');
  return { column: new TimeColumn(header), cellOf: (cells: string[]) => timeCellOf(source, cells) };
}

/**
 * Reads CSV as people save it: any separator, a title above the header, rows of units or totals,
 * and any spelling of dates and numbers. `maxCells` bounds the memory that it takes.
 */
export async function readTable(bytes: Uint8Array, maxCells: number): Promise<Table> {
  const layout = layoutOf(headOf(bytes));
  const { headers, units, numberColumns, textColumns } = layout;
  const start = timeReader(layout.start, layout);
  const end = layout.end && timeReader(layout.end, layout);
  const numbers = numberColumns.map(
    (at) => new NumberColumn(headers[at] ?? '', at, units[at] ?? ''),
  );
  const texts = textColumns.map((at) => new TextColumn(headers[at] ?? '', at));
  const lines: number[] = [];
  /** Numbers without a date are a total at the file's end, and a fault before it. */
  let undated: FileError | undefined;

  const notATime = (cell: string, line: number) =>
    FileError.at(line, `${quoted(cell)} is not a time like 2026-06-01T12:00:00Z`);

  function skip(cells: string[], line: number) {
    if (!numberColumns.some((at) => readNumberCell(cells[at] ?? ''))) return;
    if (!cells.some((cell) => TOTALS.test(cell))) {
      undated ??= notATime(start.cellOf(cells), line);
      if (/\d/.test(cells[layout.start.date] ?? '')) throw undated;
    }
    for (const column of numbers) column.witness(cells[column.place] ?? '', line);
  }

  function take(cells: string[], line: number) {
    const cell = start.cellOf(cells);
    const time = readTimeCell(cell);
    if (!time) return skip(cells, line);
    if (undated) throw undated;
    if (cells.length > headers.length && cells.slice(headers.length).some(Boolean)) {
      throw FileError.at(line, `${cells.length} values under ${headers.length} columns`);
    }
    if (lines.push(line) * headers.length > maxCells) {
      throw FileError.at(line, `the file has over ${maxCells / 1e6} million cells. Split it`);
    }
    start.column.add(time, cell, line);
    if (end) {
      const endCell = end.cellOf(cells);
      const endTime = readTimeCell(endCell);
      if (!endTime) throw notATime(endCell, line);
      end.column.add(endTime, endCell, line);
    }
    for (const column of numbers) column.add(cells[column.place] ?? '', line);
    for (const column of texts) column.add(cells[column.place] ?? '');
  }

  await eachRow(bytes, layout.delimiter, (cells, line) => {
    if (line < layout.firstLine) return;
    for (const row of layout.unfold(cells)) take(row, line);
  });
  if (lines.length === 0) throw undated ?? new FileError('no row has a date that can be read');
  return {
    delimiter: layout.delimiter,
    title: layout.title,
    sample: [headers, ...layout.firstRows.slice(0, SAMPLE_ROWS)],
    lines,
    time: start.column,
    end: end?.column,
    numbers,
    texts: texts.filter((column) => !column.isFreeText),
    decimalMark: onlyMarkOf(numbers.map(({ proofs }) => proofs)),
  };
}
