type Cell = string | number | null | undefined;

/** In columns, with a dash for what is absent. */
export function printTable(rows: Cell[][]) {
  const texts = rows.map((row) => row.map((cell) => String(cell ?? '') || '-'));
  const widths = texts.reduce<number[]>(
    (most, row) => row.map((text, column) => Math.max(text.length, most[column] ?? 0)),
    [],
  );
  const lineOf = (row: string[]) =>
    row
      .map((text, column) => text.padEnd(widths[column] ?? 0))
      .join('  ')
      .trimEnd();
  console.log(texts.map(lineOf).join('\n'));
}

/** UTC, to the second. */
export const timeOf = (instant: number | string | null | undefined) =>
  instant ? `${new Date(instant).toISOString().slice(0, 19)}Z` : null;
