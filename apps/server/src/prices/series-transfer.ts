import { randomUUID } from 'node:crypto';
import type { Db } from '../db/database';
import type { MeterRow } from '../meters/tables';
import { termsOf } from '../money/price-history';
import type { PriceSeriesRow } from '../money/tables';
import { findSeries, fullNameOf } from './series-store';
import { readPriceHistory, writeTariffs } from './tariff-store';

/** Gives a meter's new owner copies of the last owner's series, who then has no say in its bills. */
export async function copyOwnSeries(tx: Db, { id, ownerId }: MeterRow) {
  const before = await readPriceHistory(tx, id);
  if (before.seriesIds.length === 0) return;
  const foreign = await tx
    .selectFrom('priceSeries')
    .selectAll()
    .where('id', 'in', before.seriesIds)
    .where('ownerId', '!=', ownerId)
    .execute();
  const copies = new Map<string | null, PriceSeriesRow>();
  for (const series of foreign) copies.set(series.id, await copyFor(tx, series, ownerId));

  const rows = before.rows.map((row) => {
    const copy = copies.get(row.seriesId);
    if (!copy) return row;
    const dynamic = { ...termsOf(row).dynamic, series: copy.name };
    return {
      ...row,
      seriesId: copy.id,
      rules: JSON.stringify({ ...JSON.parse(row.rules), dynamic }),
    };
  });
  await writeTariffs(tx, id, before, before.withRows(rows));
}

async function copyFor(tx: Db, series: PriceSeriesRow, ownerId: string) {
  const id = randomUUID();
  const isTaken = await findSeries(tx, ownerId, series.name);
  const name = isTaken ? `${series.name.slice(0, 55)}-${id.slice(0, 8)}` : series.name;
  const copy = { ...series, id, ownerId, name, fullName: fullNameOf(ownerId, name) };
  await tx.insertInto('priceSeries').values(copy).execute();
  await tx
    .insertInto('priceBlocks')
    .columns(['seriesId', 'block', 'rates'])
    .expression((from) =>
      from
        .selectFrom('priceBlocks')
        .select((row) => [row.cast(row.val(id), 'text').as('seriesId'), 'block', 'rates'])
        .where('seriesId', '=', series.id),
    )
    .execute();
  return copy;
}
