import type { Db } from '../db/database';
import type { MeterRow } from '../meters/tables';
import type { MeterLogRow } from './tables';

type Owned = Pick<MeterRow, 'createdAt'> | undefined;

/**
 * The `seq` after which a meter's log is wanted. What was acknowledged while the meter had no owner
 * is wanted again if the history of the one it has now reaches back that far.
 */
export function logAfterOf(log: Omit<MeterLogRow, 'serial'>, meter: Owned) {
  const wasMissed = meter && log.ownedSeq < log.lastSeq && log.unownedUntil >= meter.createdAt;
  return wasMissed ? log.ownedSeq : log.lastSeq;
}

/** Leaves out the entries that were taken before, and moves the cursor past the rest. */
export function takeFresh<Entry extends { seq: number; ts: number }>(
  log: MeterLogRow,
  entries: readonly Entry[],
  meter: Owned,
) {
  const logAfter = logAfterOf(log, meter);
  const fresh = entries.filter(({ seq }) => seq > logAfter);
  const last = fresh.at(-1);
  if (!last) return fresh;
  log.lastSeq = last.seq;
  if (meter) log.ownedSeq = last.seq;
  log.unownedUntil = meter ? 0 : Math.max(log.unownedUntil, ...fresh.map(({ ts }) => ts));
  return fresh;
}

/** Locks each serial's row, in one order, against a node that has the same meter's log. */
export async function holdCursors(tx: Db, serials: readonly string[]) {
  const rows = await tx
    .insertInto('meterLogs')
    .values(
      serials.toSorted().map((serial) => ({ serial, lastSeq: 0, ownedSeq: 0, unownedUntil: 0 })),
    )
    .onConflict((conflict) =>
      conflict.column('serial').doUpdateSet((row) => ({ lastSeq: row.ref('meterLogs.lastSeq') })),
    )
    .returningAll()
    .execute();
  return new Map(rows.map((row) => [row.serial, row]));
}

export async function writeCursors(tx: Db, rows: MeterLogRow[]) {
  await tx
    .insertInto('meterLogs')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('serial').doUpdateSet((row) => ({
        lastSeq: row.ref('excluded.lastSeq'),
        ownedSeq: row.ref('excluded.ownedSeq'),
        unownedUntil: row.ref('excluded.unownedUntil'),
      })),
    )
    .execute();
}
