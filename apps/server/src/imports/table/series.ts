import {
  type ColumnRole,
  type ImportUnit,
  MAX_IMPORT_COLUMNS,
} from '@smart-meter/core/api/imports';
import { FileError } from '@smart-meter/tables/file-error';
import { inTurns } from '@smart-meter/tables/instants';
import { isNoValue } from '@smart-meter/tables/number-cell';
import type { NumberColumn } from '@smart-meter/tables/number-column';
import type { Table } from '@smart-meter/tables/read-table';
import type { TextColumn } from '@smart-meter/tables/text-column';
import { unitIn } from '../units';
import { roleOf } from './vocabulary';

const PROBED_TIMES = 200;
const MAX_PROBED_ROWS = 2000;
const NAMING_HEADER = /^((entity|statistic|sensor)([ _]?id)?|direction|channel)$/i;
const FLOWS = new Set<ColumnRole | undefined>(['import', 'export', 'solar']);

/** One run of values: a column, or those of its rows that carry one label. */
export interface Series {
  name: string;
  /** The part of the name that says what it is. */
  meaning: string;
  column: NumberColumn;
  /** All of them, if left out. */
  rows?: number[];
  unit: ImportUnit | undefined;
}

const isUnitColumn = ({ header, labels }: TextColumn) =>
  /^(units?|uom)$/i.test(header) || labels.some((label) => label.length <= 3 && unitIn(label));

/** The rows of the first and the last days. A file may list all of one quantity before the next. */
async function probedRowsOf({ time }: Table) {
  const walls = time.wallsMs(time.order ?? 'day_first');
  const probed = new Set([...walls.subarray(0, PROBED_TIMES), ...walls.subarray(-PROBED_TIMES)]);
  const rows: { row: number; time: string }[] = [];
  await inTurns(walls.length, (row) => {
    if (rows.length >= MAX_PROBED_ROWS || !probed.has(walls[row] ?? NaN)) return;
    rows.push({ row, time: `${walls[row]} ${time.offsetAt(row)}` });
  });
  return rows;
}

/** Such a column tells quantities apart even where no two of them share a time. */
function namesItsRows({ header, labels }: TextColumn, { numbers }: Table) {
  const headersTell = numbers.some((column) => FLOWS.has(roleOf(column.header)));
  const roles = new Set(labels.flatMap((label) => roleOf(label) ?? []));
  const labelsTell = roles.size > 1 && [...roles].some((role) => FLOWS.has(role));
  return NAMING_HEADER.test(header) || (labelsTell && !headersTell);
}

/** In a file with a row for each quantity, the columns that say which. */
async function labelColumnsOf(table: Table) {
  const varying = table.texts.filter(
    ({ labels }) => labels.filter((label) => !isNoValue(label)).length > 1,
  );
  const chosen = varying.filter((column) => isUnitColumn(column) || namesItsRows(column, table));
  if (varying.length === 0) return chosen;
  const probed = await probedRowsOf(table);
  /** The share of rows whose time has come before, under the same labels. */
  const repeatsUnder = (columns: TextColumn[]) => {
    const keys = probed.map(({ row, time }) =>
      [time, ...columns.map(({ codes }) => codes[row])].join(),
    );
    return 1 - new Set(keys).size / keys.length;
  };
  const namesQuantities = ({ labels }: TextColumn) => Number(labels.every(roleOf));
  // The hour that the clocks repeat accounts for a few.
  while (repeatsUnder(chosen) > 0.1) {
    const [best] = varying
      .map((column) => ({ column, repeats: repeatsUnder([...chosen, column]) }))
      .sort(
        (a, b) => a.repeats - b.repeats || namesQuantities(b.column) - namesQuantities(a.column),
      );
    if (!best || best.repeats >= repeatsUnder(chosen)) break;
    chosen.push(best.column);
  }
  return chosen;
}

async function groupRows(columns: TextColumn[], rowCount: number) {
  const groups = new Map<number, number[]>();
  await inTurns(rowCount, (row) => {
    const key = columns.reduce(
      (sum, { codes, labels }) => sum * labels.length + (codes[row] ?? 0),
      0,
    );
    if (!groups.get(key)?.push(row)) groups.set(key, [row]);
  });
  return [...groups.values()];
}

/** Its place tells a column from another of the same name. */
function headerOf({ header, place }: NumberColumn, { numbers }: Table) {
  const isShared = numbers.filter((other) => other.header === header).length > 1;
  return header && !isShared ? header : `${header} #${place + 1}`.trim();
}

export async function seriesOf(table: Table): Promise<Series[]> {
  const labelColumns = await labelColumnsOf(table);
  const groups =
    labelColumns.length > 0 ? await groupRows(labelColumns, table.lines.length) : [undefined];
  const numbers = table.numbers.filter(({ isEmpty }) => !isEmpty);
  if (groups.length * numbers.length > MAX_IMPORT_COLUMNS) {
    throw new FileError(
      `the file has over ${MAX_IMPORT_COLUMNS} columns of numbers. Remove those not needed`,
    );
  }

  return groups.flatMap((rows) => {
    const labelIn = (column: TextColumn) =>
      labelColumns.includes(column)
        ? column.labels[column.codes[rows?.[0] ?? 0] ?? 0]
        : column.labels.find((label) => !isNoValue(label));
    const label = labelColumns.map(labelIn).join(' ');
    const rowUnit = unitIn(table.texts.filter(isUnitColumn).map(labelIn).join(' '));
    return numbers.map((column) => {
      const header = headerOf(column, table);
      const name = label && numbers.length === 1 ? label : `${label} ${header}`.trim();
      const isOtherThing = roleOf(`${header} ${column.unit}`.trim()) === 'ignore';
      const meaning = isOtherThing
        ? `${header} ${column.unit}`.trim()
        : `${label} ${header}`.trim();
      const unit = unitIn(column.unit) ?? unitIn(header) ?? rowUnit ?? unitIn(label);
      return { name, meaning, column, rows, unit };
    });
  });
}
