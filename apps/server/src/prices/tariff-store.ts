import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Db } from '../db/database';
import { changeMeter } from '../meters/meter-store';
import { carriesOver, PriceHistory } from '../money/price-history';
import type { TariffRow } from '../money/tables';

/** A long price history is read in pieces, between which live frames pass. */
const TARIFFS_PER_READ = 100;

export async function readPriceHistory(db: Db, meterId: string) {
  const rows: TariffRow[] = [];
  for (let isLast = false; !isLast;) {
    const piece = await db
      .selectFrom('tariffs')
      .selectAll()
      .where('meterId', '=', meterId)
      .where('effectiveFrom', '>', rows.at(-1)?.effectiveFrom ?? '')
      .orderBy('effectiveFrom')
      // SQLite compiles a statement anew at each run if its limit is a parameter.
      .limit(sql.lit(TARIFFS_PER_READ))
      .execute();
    rows.push(...piece);
    isLast = piece.length < TARIFFS_PER_READ;
    if (!isLast) await nextTurn();
  }
  return new PriceHistory(rows, rows.some(carriesOver) ? await readCarries(db, meterId) : []);
}

const readCarries = (db: Db, meterId: string) =>
  db
    .selectFrom('paperBills')
    .selectAll()
    .where('meterId', '=', meterId)
    .where((row) => row.or([row('bankedKWh', 'is not', null), row('credit', 'is not', null)]))
    .orderBy('fromDate')
    .execute();

/** Makes every node read this meter's prices again. */
export const restamp = (tx: Db, meterId: string) =>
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
    await changeMeter(tx, meterId, { systemCost: null, savedBefore: null, savedBeforeUntil: null });
    await tx.deleteFrom('paperBills').where('meterId', '=', meterId).execute();
  }
}

function rowsOnlyIn(one: PriceHistory, other: PriceHistory) {
  const others = new Set(other.rows);
  return one.rows.filter((row) => !others.has(row));
}
