import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DropCounts, ReceivedEntry } from '@smart-meter/core/link/meter-link';
import { hasSolar } from '@smart-meter/core/meter';
import { quarterAt, utcDayOf } from '../calendar/dates';
import { type Db, isPostgres } from '../db/database';
import type { SetAside } from '../ledger/journal';
import { advance, boundsOf, headOf, type Ledger, parseLedger, settledMsOf } from '../ledger/ledger';
import type { Span } from '../ledger/quarter-series';
import { presentMeters } from '../meters/meter-store';
import type { MeterRow } from '../meters/tables';
import {
  type LedgerState,
  readLedgers,
  replaceSetAside,
  toLedgerState,
  writeLedgers,
} from './ledger-store';
import { holdCursors, takeFresh, writeCursors } from './log-cursor';
import { type DayRow, deleteDaysAfter, readDay, toDayRows, writeDays } from './quarter-store';
import { ALL_TIME, revise } from './revisions';

/** One entry after a long silence fills every day of it. Live frames flow between two such runs. */
const DAYS_PER_TURN = 128;

export interface LogBatch {
  serial: string;
  entries: readonly ReceivedEntry[];
  /** The meter for which the link asked for the log, or null for none. Another has yet to ask. */
  askedFor?: string | null;
}

/** The span is that of the quarter-hours that were written. */
export interface LogChange extends Span {
  meter: MeterRow;
  /** Those not seen before, whether or not the ledger believes them. */
  entries: readonly ReceivedEntry[];
  /** Entries before this time are not of this site. */
  notBefore: number;
  /** The time of the newest entry before them. */
  previousTs: number | undefined;
  /** Quarter-hours before this one now change only with a revision. */
  settledUntil: number;
  /** What has newly been doubted. */
  setAside: SetAside[];
}

type Change = NonNullable<ReturnType<typeof advance>['change']>;

/** Takes the log messages of many meters in one transaction, with statements that they share. */
export async function storeLogs(tx: Db, batches: readonly LogBatch[], now: number) {
  const { logs, droppedBySerial } = await takeFreshEntries(tx, batches);
  const storedById = await readLedgers(
    tx,
    [...logs.keys()].map(({ id }) => id),
  );

  const changes: LogChange[] = [];
  const ledgerRows: LedgerState[] = [];
  const dayRows: DayRow[] = [];
  for (const [meter, fresh] of logs) {
    const stored = storedById.get(meter.id);
    const resumedAt = stored?.resumedAt ?? 0;
    const entries = hasSolar(meter.kind) ? fresh : fresh.map((entry) => ({ ...entry, solarWh: 0 }));
    const before = parseLedger(stored?.ledger);
    const bounds = boundsOf(meter.createdAt, resumedAt, now);
    const past = { notBefore: bounds.notBefore, previousTs: before && headOf(before).ts };
    const { change, dropped } = advance(before, entries, bounds);
    droppedBySerial.set(meter.serial, sumOfDrops(droppedBySerial.get(meter.serial), dropped));
    if (!change) continue;

    const { ledger, quarters } = change;
    const setAside = await revisePast(tx, meter.id, before, change);
    // The remainder of an imported row, and the shape of a gap, depend on what was measured.
    if (quarters.start < (stored?.importedUntil ?? 0)) await revise(tx, meter.id, ALL_TIME);
    const { start, end } = quarters;
    const settledUntil = quarterAt(settledMsOf(ledger));
    changes.push({ meter, entries: fresh, start, end, settledUntil, setAside, ...past });
    ledgerRows.push(toLedgerState(meter.id, resumedAt, ledger));

    const isOpenDay = !before || utcDayOf(start) === stored?.openDay;
    const firstDay = isOpenDay ? stored?.quarters : await readDay(tx, meter.id, utcDayOf(start));
    for (const row of toDayRows(meter.id, quarters, firstDay)) {
      if (dayRows.push(row) < DAYS_PER_TURN) continue;
      await writeDays(tx, dayRows.splice(0));
      await nextTurn();
    }
  }
  await writeLedgers(tx, ledgerRows);
  await writeDays(tx, dayRows);
  return { changes, droppedBySerial };
}

function sumOfDrops(...counts: (DropCounts | undefined)[]) {
  const sum: Record<string, number> = {};
  for (const [reason, count] of counts.flatMap((each) => Object.entries(each ?? {}))) {
    if (count > 0) sum[reason] = (sum[reason] ?? 0) + count;
  }
  return sum as DropCounts;
}

/** Does nothing for a log without faults. Gives what has newly been set aside. */
async function revisePast(tx: Db, meterId: string, before: Ledger | undefined, change: Change) {
  const { fromMs, quarters, setAside, ledger } = change;
  const isRewound = before !== undefined && fromMs < before.anchor.ts;
  const headMs = headOf(ledger).ts;
  const clockWentBack = before !== undefined && headMs < headOf(before).ts;
  if (clockWentBack) await deleteDaysAfter(tx, meterId, utcDayOf(quarters.end - 1));
  if (!isRewound && !clockWentBack && !before?.tailSetsAside && setAside.length === 0) return [];

  const { countedFromMs, added } = await replaceSetAside(tx, meterId, fromMs, setAside);
  const revisedFromMs = Math.min(countedFromMs, isRewound || clockWentBack ? fromMs : Infinity);
  if (revisedFromMs < Infinity) {
    const end = Math.max(quarters.end, before ? quarterAt(headOf(before).ts) + 1 : 0);
    await revise(tx, meterId, { start: quarterAt(revisedFromMs), end });
  }
  return added.filter(({ isCounted }) => !isCounted);
}

async function takeFreshEntries(tx: Db, batches: readonly LogBatch[]) {
  const serials = [...new Set(batches.map(({ serial }) => serial))];
  const cursors = await holdCursors(tx, serials);
  const meters = new Map((await holdMeters(tx, serials)).map((meter) => [meter.serial, meter]));

  const logs = new Map<MeterRow, ReceivedEntry[]>();
  const droppedBySerial = new Map<string, DropCounts>();
  for (const { serial, entries, askedFor } of batches) {
    const cursor = cursors.get(serial);
    const present = meters.get(serial);
    const meter = askedFor === undefined || askedFor === present?.id ? present : undefined;
    const fresh = cursor ? takeFresh(cursor, entries, meter) : [];
    if (meter && fresh.length > 0) logs.set(meter, [...(logs.get(meter) ?? []), ...fresh]);

    const dropped = { repeated: entries.length - fresh.length, no_owner: meter ? 0 : fresh.length };
    droppedBySerial.set(serial, sumOfDrops(droppedBySerial.get(serial), dropped));
  }
  await writeCursors(tx, [...cursors.values()]);
  return { logs, droppedBySerial };
}

/** The meters that have an owner. A delete or a restart of their history waits for the commit. */
function holdMeters(tx: Db, serials: string[]) {
  const query = presentMeters(tx).where('serial', 'in', serials).orderBy('id');
  return (isPostgres(tx) ? query.forKeyShare() : query).execute();
}
