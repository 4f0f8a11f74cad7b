import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Erasure, type Period, UNDO_DAYS } from '@smart-meter/core/api/corrections';
import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { dayOf, isoDateOf, isoTimeOf, quarterAt, QUARTERS_PER_DAY } from '../calendar/dates';
import { calendarOf, type ZoneCalendar } from '../calendar/zone-calendar';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { HAS_DATA, QUANTITIES, type Span } from '../ledger/quarter-series';
import type { MeterRow } from '../meters/tables';
import { editsOf, insertEdit } from './edits';
import { ALL_TIME, revise } from './revisions';
import { StoredHistory } from './stored-history';
import type { EditRow } from './tables';

const UNDO_MS = UNDO_DAYS * DAY_MS;
const MAX_ERASURES = 1000;
const QUARTERS_PER_TURN = 90 * QUARTERS_PER_DAY;

const erasuresOf = (db: Db, meterId: string) => editsOf(db, meterId).where('kind', '=', 'erasure');

/** The first quarter-hour at which the clock shows this time, or a later one. */
function quarterOf(calendar: ZoneCalendar, localTime: string) {
  const [date = '', time = ''] = localTime.split('T');
  const { start, slots } = calendar.day(dayOf(date));
  const index = slots.findIndex((slot) => isoTimeOf(slot) >= time);
  return start + (index < 0 ? slots.length : index);
}

function localTimeOf(calendar: ZoneCalendar, quarter: number) {
  const day = calendar.dayAt(quarter * QUARTER_HOUR_MS);
  const { start, slots } = calendar.day(day);
  return isoDateOf(day) + (quarter === start ? '' : `T${isoTimeOf(slots[quarter - start] ?? 0)}`);
}

/** It ends with the quarter-hour in progress at the latest, so that the meter goes on counting. */
function spanOfPeriod({ timezone }: MeterRow, { from, to }: Period, now: number): Span {
  const calendar = calendarOf(timezone);
  const [start, end] = [quarterOf(calendar, from), quarterOf(calendar, to)];
  if (end <= start) throw new ApiError('invalid_input', 'to: must be after from');
  if (start > quarterAt(now))
    throw new ApiError('invalid_input', 'from: must not be in the future');
  return { start, end: Math.min(end, quarterAt(now) + 1) };
}

function toErasure({ timezone }: MeterRow, { id, start, end, createdAt }: EditRow): Erasure {
  return {
    id,
    from: localTimeOf(calendarOf(timezone), start),
    to: localTimeOf(calendarOf(timezone), end),
    erasedAt: new Date(createdAt).toISOString(),
    undoUntil: new Date(createdAt + UNDO_MS).toISOString(),
  };
}

export async function listErasures(db: Db, meter: MeterRow, now: number) {
  const rows = await erasuresOf(db, meter.id)
    .where('createdAt', '>', now - UNDO_MS)
    .execute();
  return rows.map((row) => toErasure(meter, row)).reverse();
}

export async function previewErasure(db: Db, meter: MeterRow, period: Period, now: number) {
  const span = spanOfPeriod(meter, period, now);
  const history = await StoredHistory.open(db, meter);
  const found = { hasData: false, importWh: 0, exportWh: 0, solarWh: 0 };
  const end = Math.min(span.end, history.end);
  for (let start = Math.max(span.start, history.start); start < end; start += QUARTERS_PER_TURN) {
    const series = await history.quarters(start, Math.min(end, start + QUARTERS_PER_TURN));
    for (let quarter = series.start; quarter < series.end; quarter++) {
      found.hasData ||= (series.flags(quarter) & HAS_DATA) !== 0;
      for (const quantity of QUANTITIES) found[quantity] += series[quantity](quarter);
    }
    await nextTurn();
  }
  return found;
}

/** Hides what is measured in the period, now or by a later back-fill, and what has been imported. */
export async function erasePeriod(tx: Db, meter: MeterRow, period: Period, now: number) {
  const span = spanOfPeriod(meter, period, now);
  if ((await erasuresOf(tx, meter.id).execute()).length >= MAX_ERASURES) {
    throw new ApiError('conflict', `A meter can hold ${MAX_ERASURES} erased periods`);
  }
  const revision = await revise(tx, meter.id, span);
  const erasure = { meterId: meter.id, kind: 'erasure', revision, createdAt: now } as const;
  return toErasure(meter, await insertEdit(tx, { ...erasure, ...span }));
}

export async function undoErasure(tx: Db, meterId: string, id: string, now: number) {
  const erasure = await erasuresOf(tx, meterId).where('id', '=', id).executeTakeFirst();
  if (!erasure) throw new ApiError('not_found', 'No such erased period');
  if (erasure.createdAt + UNDO_MS <= now) {
    throw new ApiError('conflict', 'This can no longer be undone');
  }
  await tx.deleteFrom('historyEdits').where('id', '=', id).execute();
  // A later import has shared its rows out over the erased time, and now takes that back.
  const laterImport = await editsOf(tx, meterId)
    .where('kind', '=', 'layer')
    .where('revision', '>', erasure.revision)
    .executeTakeFirst();
  await revise(tx, meterId, laterImport ? ALL_TIME : erasure);
}
