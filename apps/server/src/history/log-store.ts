import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LogEntry } from '@smart-meter/core/link/meter-link';
import { hasSolar } from '@smart-meter/core/meter';
import { type Db, isPostgres } from '../db/database';
import { presentMeters } from '../meters/meter-store';
import type { MeterRow } from '../meters/tables';
import { quarterAt, utcDayOf } from '../calendar/dates';
import { advance, boundsOf, parseLedger } from '../ledger/ledger';
import type { Span } from '../ledger/quarter-series';
import { toDayRows } from './quarter-store';
import { ALL_TIME, revise } from './revisions';
import type { EnergyTables, LedgerRow } from './tables';

/** One entry after a long silence fills every day of it. Live frames flow between two such runs. */
const DAYS_PER_TURN = 128;

export interface LogBatch {
  serial: string;
  entries: readonly LogEntry[];
}

/** The span is that of the quarter-hours that were written. */
export interface LogChange extends Span {
  meter: MeterRow;
  /** Those not seen before, whether or not the ledger believes them. */
  entries: readonly LogEntry[];
  /** Quarter-hours before this one now change only with a revision. */
  settledUntil: number;
}

type LedgerState = Omit<LedgerRow, 'revisions' | 'importedUntil'>;

/** Takes the log messages of many meters in one transaction, with statements that they share. */
export async function storeLogs(tx: Db, batches: readonly LogBatch[], now: number) {
  const freshBySerial = await takeFreshEntries(tx, batches);
  if (freshBySerial.size === 0) return [];
  const meters = await holdMeters(tx, [...freshBySerial.keys()]);
  if (meters.length === 0) return [];
  const storedById = await readLedgers(tx, meters);

  const changes: LogChange[] = [];
  const ledgerRows: LedgerState[] = [];
  const dayRows: EnergyTables['energyDays'][] = [];
  for (const meter of meters) {
    const { resumedAt = 0, ledger = null, quarters = null } = storedById.get(meter.id) ?? {};
    const fresh = freshBySerial.get(meter.serial) ?? [];
    const entries = hasSolar(meter.kind) ? fresh : fresh.map((entry) => ({ ...entry, solarWh: 0 }));
    const before = parseLedger(ledger);
    const result = advance(before, entries, boundsOf(meter.createdAt, resumedAt, now));
    if (!result) continue;

    const { start, end } = result.quarters;
    const settledUntil = quarterAt(result.ledger.anchor.ts);
    changes.push({ meter, entries: fresh, start, end, settledUntil });
    if (start < (storedById.get(meter.id)?.importedUntil ?? 0))
      await revise(tx, meter.id, ALL_TIME);
    const openDay = utcDayOf(settledUntil);
    ledgerRows.push({
      meterId: meter.id,
      resumedAt,
      ledger: JSON.stringify(result.ledger),
      openDay,
    });
    for (const row of toDayRows(meter.id, result.quarters, quarters)) {
      if (dayRows.push(row) < DAYS_PER_TURN) continue;
      await writeDays(tx, dayRows.splice(0));
      await nextTurn();
    }
  }
  await writeLedgers(tx, ledgerRows);
  await writeDays(tx, dayRows);
  return changes;
}

/**
 * Drops the entries that were taken before, and records the highest `seq` of the rest. The first
 * statement locks each serial's row, in one order, against a node that has the same meter's log.
 */
async function takeFreshEntries(tx: Db, batches: readonly LogBatch[]) {
  const serials = [...new Set(batches.map(({ serial }) => serial))].sort();
  const stored = await tx
    .insertInto('meterLogs')
    .values(serials.map((serial) => ({ serial, lastSeq: 0, ownedSeq: 0, unownedUntil: 0 })))
    .onConflict((conflict) =>
      conflict.column('serial').doUpdateSet((row) => ({ lastSeq: row.ref('meterLogs.lastSeq') })),
    )
    .returningAll()
    .execute();

  const lastSeqs = new Map(stored.map(({ serial, lastSeq }) => [serial, lastSeq]));
  const freshBySerial = new Map<string, LogEntry[]>();
  for (const { serial, entries } of batches) {
    const lastSeq = lastSeqs.get(serial) ?? 0;
    const fresh = entries.filter(({ seq }) => seq > lastSeq);
    const last = fresh.at(-1);
    if (!last) continue;
    lastSeqs.set(serial, last.seq);
    freshBySerial.set(serial, [...(freshBySerial.get(serial) ?? []), ...fresh]);
  }

  await tx
    .insertInto('meterLogs')
    .values(
      [...lastSeqs].map(([serial, lastSeq]) => ({ serial, lastSeq, ownedSeq: 0, unownedUntil: 0 })),
    )
    .onConflict((conflict) =>
      conflict.column('serial').doUpdateSet((row) => ({ lastSeq: row.ref('excluded.lastSeq') })),
    )
    .execute();
  return freshBySerial;
}

/** The meters that have an owner. A delete or a restart of their history waits for the commit. */
function holdMeters(tx: Db, serials: string[]) {
  const query = presentMeters(tx).where('serial', 'in', serials).orderBy('id');
  return (isPostgres(tx) ? query.forKeyShare() : query).execute();
}

async function readLedgers(tx: Db, meters: MeterRow[]) {
  const meterIds = meters.map(({ id }) => id);
  const rows = await tx
    .selectFrom('energyLedgers as ledgers')
    .leftJoin('energyDays as days', (join) =>
      join.onRef('days.meterId', '=', 'ledgers.meterId').onRef('days.day', '=', 'ledgers.openDay'),
    )
    .select(['ledgers.meterId', 'resumedAt', 'ledger', 'importedUntil', 'quarters'])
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

async function writeDays(tx: Db, rows: EnergyTables['energyDays'][]) {
  if (rows.length === 0) return;
  await tx
    .insertInto('energyDays')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['meterId', 'day'])
        .doUpdateSet((row) => ({ quarters: row.ref('excluded.quarters') })),
    )
    .execute();
}
