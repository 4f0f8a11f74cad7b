import { Readable } from 'node:stream';
import Papa from 'papaparse';
import { FileError } from './file-error';
import { headOf, textPieces } from './text-pieces';

/** The comma is last, since it wins only where it is not a decimal mark. */
export const DELIMITERS = [';', '\t', '|', ','];
/** A day of five-minute values fits a row. */
export const MAX_COLUMNS = 400;
const MAX_ROW_LENGTH = 64 * 1024;

// Trimming the cells takes the other half of a Windows line end.
const newlineOf = (head: string) => (head.includes('\n') ? '\n' : '\r');
const trimmed = (row: string[]) => row.map((cell) => cell.trim());

export function headRows(head: string, delimiter: string, count: number) {
  const config = { delimiter, newline: newlineOf(head), preview: count } as const;
  return Papa.parse<string[]>(head, config).data.map(trimmed);
}

/** Gives each row's trimmed cells and its line to `take`, which may throw to stop. */
export function eachRow(
  bytes: Uint8Array,
  delimiter: string,
  take: (cells: string[], line: number) => void,
) {
  const pieces = Readable.from(textPieces(bytes), { highWaterMark: 1 });
  let line = 0;
  let lengthSinceRow = 0;
  return new Promise<void>((resolve, reject) => {
    // The parser reads an unfinished row again with every piece.
    pieces.on('data', (piece: string) => {
      if (lengthSinceRow <= MAX_ROW_LENGTH) lengthSinceRow += piece.length;
      else pieces.destroy(FileError.at(line + 1, 'the row does not end. Is a quote left open?'));
    });
    Papa.parse<string[]>(pieces, {
      delimiter,
      newline: newlineOf(headOf(bytes)),
      chunk({ data, errors }) {
        if (data.length > 0) lengthSinceRow = 0;
        const open = errors.find(({ code }) => code === 'MissingQuotes');
        if (open) throw FileError.at(line + data.length, 'a quote is left open');
        for (const row of data) {
          line++;
          if (row.length > MAX_COLUMNS) throw FileError.at(line, `over ${MAX_COLUMNS} columns`);
          take(trimmed(row), line);
        }
      },
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => pieces.destroy());
}
