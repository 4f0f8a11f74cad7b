import { foldForSearch } from '@smart-meter/core/search';
import type { Db } from '../db/database';
import { requireMeter } from '../meters/guard';
import type { MeterHooks } from '../meters/hooks';

/** By meter id. */
export async function notesOf(db: Db, userId: string, meterIds: string[]) {
  const written = db
    .selectFrom('meterNotes')
    .select(['meterId', 'note'])
    .where('userId', '=', userId);
  const rows = meterIds.length > 0 ? await written.where('meterId', 'in', meterIds).execute() : [];
  return new Map(rows.map(({ meterId, note }) => [meterId, note]));
}

export async function readNote(db: Db, userId: string, meterId: string) {
  await requireMeter(db, userId, meterId, 'view');
  return (await notesOf(db, userId, [meterId])).get(meterId) ?? '';
}

export const writeNote = (db: Db, userId: string, meterId: string, note: string) =>
  db.transaction().execute(async (tx) => {
    await requireMeter(tx, userId, meterId, 'view');
    await tx
      .deleteFrom('meterNotes')
      .where((row) => row.and({ userId, meterId }))
      .execute();
    if (note)
      await tx
        .insertInto('meterNotes')
        .values({ userId, meterId, note, foldedNote: foldForSearch(note) })
        .execute();
  });

/** A giver's note outlasts a transfer unseen, because the giver may yet stay as installer. */
export const noteHooks: MeterHooks = {
  membersRemoved: (tx, { id }, userIds) =>
    tx.deleteFrom('meterNotes').where('meterId', '=', id).where('userId', 'in', userIds).execute(),
};
