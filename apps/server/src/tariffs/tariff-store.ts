import type { Tariff, TariffWindow } from '@smart-meter/core/api/tariffs';
import type { Db } from '../db/database';
import { reusedQuery } from '../db/reused-query';
import { changeMeter } from '../meters/meter-store';
import { PriceHistory } from './price-history';
import type { TariffRow } from './tables';

const selectTariffs = reusedQuery((db, meterId: string) =>
  db.selectFrom('tariffs').selectAll().where('meterId', '=', meterId),
);

export const readPriceHistory = async (db: Db, meterId: string) =>
  new PriceHistory(await selectTariffs(db, meterId));

export const deleteTariffs = (db: Db, meterId: string) =>
  db.deleteFrom('tariffs').where('meterId', '=', meterId);

/** These are in the tariff's currency, so they go when it changes or goes: nothing is converted. */
export const clearAmounts = (tx: Db, meterId: string) =>
  changeMeter(tx, meterId, { systemCost: null, savedBefore: null });

export const setNeedsConfirmation = (db: Db, meterId: string, needsConfirmation: 0 | 1) =>
  db.updateTable('tariffs').set({ needsConfirmation }).where('meterId', '=', meterId).execute();

/** Stores what differs between two versions of a price history. */
export async function writeTariffs(
  tx: Db,
  meterId: string,
  before: TariffRow[],
  after: TariffRow[],
) {
  const removed = before.filter((row) => !after.includes(row)).map((row) => row.effectiveFrom);
  const added = after.filter((row) => !before.includes(row));
  if (removed.length > 0) {
    await deleteTariffs(tx, meterId).where('effectiveFrom', 'in', removed).execute();
  }
  if (added.length > 0) await tx.insertInto('tariffs').values(added).execute();
}

export function toTariffs(history: PriceHistory, today: number): Tariff[] {
  const { rows } = history;
  const current = history.indexOn(today);
  return rows.map((row, index) => ({
    ...row,
    windows: JSON.parse(row.windows) as TariffWindow[],
    effectiveTo: rows[index + 1]?.effectiveFrom ?? null,
    status: index === current ? 'current' : index < current ? 'past' : 'future',
    needsConfirmation: row.needsConfirmation === 1,
    updatedAt: new Date(row.updatedAt).toISOString(),
  }));
}
