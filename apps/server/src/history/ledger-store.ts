import { quarterAt, utcDayOf } from '../calendar/dates';
import { batchesOf, type Db } from '../db/database';
import type { SetAside } from '../ledger/journal';
import type { Ledger } from '../ledger/ledger';
import type { LedgerRow } from './tables';

export type LedgerState = Omit<LedgerRow, 'revisions' | 'importedUntil'>;

export const toLedgerState = (meterId: string, resumedAt: number, ledger: Ledger): LedgerState => ({
  meterId,
  resumedAt,
  ledger: JSON.stringify(ledger),
  openDay: utcDayOf(quarterAt(ledger.anchor.ts)),
});

/** With the stored day that the next entries will go on writing. */
export async function readLedgers(tx: Db, meterIds: string[]) {
  if (meterIds.length === 0) return new Map<string, never>();
  const rows = await tx
    .selectFrom('energyLedgers as ledgers')
    .leftJoin('energyDays as days', (join) =>
      join.onRef('days.meterId', '=', 'ledgers.meterId').onRef('days.day', '=', 'ledgers.openDay'),
    )
    .select(['ledgers.meterId', 'resumedAt', 'ledger', 'openDay', 'importedUntil', 'quarters'])
    .where('ledgers.meterId', 'in', meterIds)
    .execute();
  return new Map(rows.map((row) => [row.meterId, row]));
}

export async function writeLedgers(tx: Db, rows: LedgerState[]) {
  if (rows.length === 0) return;
  await tx
    .insertInto('energyLedgers')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('meterId').doUpdateSet((row) => ({
        resumedAt: row.ref('excluded.resumedAt'),
        ledger: row.ref('excluded.ledger'),
        openDay: row.ref('excluded.openDay'),
      })),
    )
    .execute();
}

/**
 * Replaces the rows that end after `fromMs`. A row that stays keeps the owner's word on it. Gives
 * the time from which counted energy came or went, if any did, and the rows that are new.
 */
export async function replaceSetAside(tx: Db, meterId: string, fromMs: number, rows: SetAside[]) {
  const earlier = await tx
    .deleteFrom('energySetAside')
    .where('meterId', '=', meterId)
    .where('toMs', '>', fromMs)
    .returningAll()
    .execute();
  const keyOf = (row: SetAside) => `${row.toMs} ${row.cause}`;
  const earlierByKey = new Map(earlier.map((row) => [keyOf(row), row]));
  const kept = rows.map((row) => {
    const { isCounted } = earlierByKey.get(keyOf(row)) ?? row;
    return { ...row, meterId, isCounted };
  });
  for (const batch of batchesOf(kept)) {
    await tx
      .insertInto('energySetAside')
      .values(batch)
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const counted = [...earlier, ...kept].filter(({ isCounted }) => isCounted);
  return {
    countedFromMs: counted.reduce((first, row) => Math.min(first, row.fromMs), Infinity),
    added: rows.filter((row) => !earlierByKey.has(keyOf(row))),
  };
}
