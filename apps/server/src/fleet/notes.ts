import type { Db } from '../db/database';
import { requireMeter } from '../meters/guard';
import type { MeterHooks } from '../meters/hooks';

const notesBy = (db: Db, userId: string) =>
  db.selectFrom('meterNotes').select(['meterId', 'note']).where('userId', '=', userId);

/** By meter id. */
export const notesOf = async (db: Db, userId: string) =>
  new Map((await notesBy(db, userId).execute()).map(({ meterId, note }) => [meterId, note]));

export async function readNote(db: Db, userId: string, meterId: string) {
  await requireMeter(db, userId, meterId, 'view');
  return (await notesBy(db, userId).where('meterId', '=', meterId).executeTakeFirst())?.note ?? '';
}

export const writeNote = (db: Db, userId: string, meterId: string, note: string) =>
  db.transaction().execute(async (tx) => {
    await requireMeter(tx, userId, meterId, 'view');
    await tx
      .deleteFrom('meterNotes')
      .where((row) => row.and({ userId, meterId }))
      .execute();
    if (note) await tx.insertInto('meterNotes').values({ userId, meterId, note }).execute();
  });

/** A giver's note outlasts a transfer unseen, because the giver may yet stay as installer. */
export const noteHooks: MeterHooks = {
  membersRemoved: (tx, { id }, userIds) =>
    tx.deleteFrom('meterNotes').where('meterId', '=', id).where('userId', 'in', userIds).execute(),
};
