import { randomUUID } from 'node:crypto';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../calendar/dates';
import type { Db } from '../db/database';
import type { Span } from '../ledger/quarter-series';
import { ALL_TIME, revise } from './revisions';
import type { EditRow } from './tables';

type NewEdit = Pick<EditRow, 'meterId' | 'kind' | 'start' | 'end'> & Partial<EditRow>;

/** The quarter-hours that some time touches. */
export const spanOf = (fromMs: number, toMs: number): Span => ({
  start: quarterAt(fromMs),
  end: Math.ceil(toMs / QUARTER_HOUR_MS),
});

/** Oldest first. */
export const editsOf = (db: Db, meterId: string) =>
  db.selectFrom('historyEdits').selectAll().where('meterId', '=', meterId).orderBy('revision');

export async function insertEdit(db: Db, edit: NewEdit) {
  const defaults = { key: '', revision: 0, createdAt: 0, longest: 0, hasSolar: 0 } as const;
  const row: EditRow = { id: randomUUID(), ...defaults, ...edit };
  await db.insertInto('historyEdits').values(row).execute();
  return row;
}

/** Marks what was measured in some time as suspect. The same key again moves the mark. */
export async function markSuspect(
  tx: Db,
  meterId: string,
  key: string,
  fromMs: number,
  toMs: number | null,
) {
  const { start, end } = spanOf(fromMs, toMs ?? ALL_TIME.end * QUARTER_HOUR_MS);
  const marked = await editsOf(tx, meterId)
    .where((row) => row.and({ kind: 'suspicion', key, start, end }))
    .executeTakeFirst();
  if (marked) return;
  await unmarkSuspect(tx, meterId, key);
  const revision = await revise(tx, meterId, { start, end });
  await insertEdit(tx, { meterId, kind: 'suspicion', key, start, end, revision });
}

export async function unmarkSuspect(tx: Db, meterId: string, key: string) {
  const removed = await tx
    .deleteFrom('historyEdits')
    .where((row) => row.and({ meterId, kind: 'suspicion', key }))
    .returning(['start', 'end'])
    .execute();
  for (const span of removed) await revise(tx, meterId, span);
}
