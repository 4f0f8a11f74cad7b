import { readFile, stat } from 'node:fs/promises';
import { PHASES, type Channels } from '@smart-meter/core/meter';
import { FileError } from '@smart-meter/tables/file-error';
import { clockFor, readingsOn, timelineOf, usualGap } from '@smart-meter/tables/instants';
import { readTable, type Table } from '@smart-meter/tables/read-table';
import type { Recording } from './recording';

const MAX_RECORDING_BYTES = 200_000_000;
const MAX_CELLS = 50_000_000;
const MAX_WATTS = 5_000_000;
const EXPECTED_HEADER =
  'start, grid_w (or grid_r_w, grid_y_w, grid_b_w) and optionally solar_w (or solar_r_w, ...)';

const lettersOf = (cell: string) => cell.toLowerCase().replace(/[^a-z]/g, '');

/** A quantity's watts, by column and row: one total, one per phase, or none. */
function wattsOf(quantity: 'grid' | 'solar', { numbers, decimalMark, lines }: Table) {
  const own = numbers.filter(({ header }) => lettersOf(header).startsWith(quantity));
  const named = (name: string) => own.filter(({ header }) => lettersOf(header) === name);
  const perPhase = PHASES.flatMap((phase) => named(`${quantity}${phase.toLowerCase()}w`));
  const columns = perPhase.length === PHASES.length ? perPhase : named(`${quantity}w`).slice(0, 1);
  if (columns.length < own.length || (quantity === 'grid' && columns.length === 0)) {
    throw new FileError(`unexpected ${quantity} columns. Expected ${EXPECTED_HEADER}`);
  }

  return columns.map((column) => {
    if (!/^(w|watts?)?$/.test(lettersOf(column.unit))) {
      throw new FileError(`${column.header} is in ${column.unit}, and must be in W`);
    }
    const watts = column.values(decimalMark);
    const row = watts.findIndex((value) => !(Math.abs(value) <= MAX_WATTS));
    if (row < 0) return watts;
    const missing = 'a value is missing. Fill it in, or remove the row';
    throw FileError.at(lines[row], watts[row] ? `${watts[row]} W is more than 5 MW` : missing);
  });
}

/** `timezone` is for times that are written without an offset. */
export async function parseRecording(bytes: Uint8Array, timezone?: string): Promise<Recording> {
  const table = await readTable(bytes, MAX_CELLS);
  const [grid, solar] = [wattsOf('grid', table), wattsOf('solar', table)];
  const clock = clockFor(table, timezone);
  const local = table.lines.findIndex((_, row) => Number.isNaN(table.time.offsetAt(row)));
  if (local >= 0 && !clock && table.time.order) {
    throw FileError.at(table.lines[local], 'the time has no offset. Add one, or give --timezone');
  }

  const timeline = await timelineOf(table, { clock });
  const inOrder = async (column: Float64Array) =>
    (await readingsOn(table, timeline, column)).values;
  const [gridW, solarW] = [
    await Promise.all(grid.map(inOrder)),
    await Promise.all(solar.map(inOrder)),
  ];
  const startsMs = timeline.instants;
  const [startMs, lastMs, intervalMs] = [startsMs[0], startsMs.at(-1), usualGap(startsMs)];
  if (!startMs || !lastMs || !intervalMs) throw new FileError('at least two rows are needed');

  function rowAt(index: number) {
    const inRow = (column: Float64Array) => column[index] ?? NaN;
    return { startMs: inRow(startsMs), solarW: solarW.map(inRow), gridW: gridW.map(inRow) };
  }
  return { startsMs, rowAt, intervalMs, startMs, endMs: lastMs + intervalMs };
}

export async function readRecording(path: string, timezone?: string) {
  try {
    if ((await stat(path)).size > MAX_RECORDING_BYTES) {
      throw new Error(`larger than ${MAX_RECORDING_BYTES / 1e6} MB. Replay it in parts`);
    }
    return await parseRecording(await readFile(path), timezone);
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
