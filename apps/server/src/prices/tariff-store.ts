import { randomUUID } from 'node:crypto';
import type { Tariff, TariffWindow } from '@smart-meter/core/api/tariffs';
import { NO_RULES } from '@smart-meter/core/tariff/terms';
import type { Db } from '../db/database';
import { changeMeter } from '../meters/meter-store';
import { firstDayOfTariff, PriceHistory } from '../money/price-history';
import type { TariffRow } from '../money/tables';

export const readPriceHistory = async (db: Db, meterId: string) =>
  new PriceHistory(
    await db.selectFrom('tariffs').selectAll().where('meterId', '=', meterId).execute(),
  );

const restamp = (tx: Db, meterId: string) =>
  changeMeter(tx, meterId, { tariffStamp: randomUUID() });

export async function setNeedsConfirmation(tx: Db, meterId: string, needsConfirmation: 0 | 1) {
  const { numUpdatedRows } = await tx
    .updateTable('tariffs')
    .set({ needsConfirmation })
    .where('meterId', '=', meterId)
    .where('needsConfirmation', '!=', needsConfirmation)
    .executeTakeFirstOrThrow();
  if (numUpdatedRows) await restamp(tx, meterId);
}

/** Stores what differs between two versions of a price history. */
export async function writeTariffs(
  tx: Db,
  meterId: string,
  before: PriceHistory,
  after: PriceHistory,
) {
  const removed = rowsOnlyIn(before, after).map((row) => row.effectiveFrom);
  const added = rowsOnlyIn(after, before);
  if (removed.length > 0) {
    await tx
      .deleteFrom('tariffs')
      .where('meterId', '=', meterId)
      .where('effectiveFrom', 'in', removed)
      .execute();
  }
  if (added.length > 0) await tx.insertInto('tariffs').values(added).execute();
  await restamp(tx, meterId);
  // These are in the tariff's currency, so they go when it changes or goes: nothing is converted.
  if (before.currency !== null && before.currency !== after.currency) {
    await changeMeter(tx, meterId, { systemCost: null, savedBefore: null });
  }
}

function rowsOnlyIn(one: PriceHistory, other: PriceHistory) {
  const others = new Set(other.rows);
  return one.rows.filter((row) => !others.has(row));
}

/** An entry of a price history, as the API gives it. */
export function toTariff(history: PriceHistory, row: TariffRow, today: number): Tariff {
  const index = history.indexOn(firstDayOfTariff(row));
  const current = history.indexOn(today);
  return {
    ...row,
    ...NO_RULES,
    windows: JSON.parse(row.windows) as TariffWindow[],
    effectiveTo: history.rows[index + 1]?.effectiveFrom ?? null,
    status: index === current ? 'current' : index < current ? 'past' : 'future',
    needsConfirmation: row.needsConfirmation === 1,
    updatedAt: new Date(row.updatedAt).toISOString(),
  };
}
