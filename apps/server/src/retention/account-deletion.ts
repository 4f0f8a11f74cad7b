import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import * as z from 'zod';
import { lockUser } from '../accounts/password-change';
import { newUserRow } from '../accounts/users';
import type { ServerContext } from '../context';
import { isPostgres, lockRows, type Db } from '../db/database';
import { eraseSomeHistory } from '../history/erase';
import type { Api } from '../http/api';
import { announceChange } from '../meters/meter-store';

const METERS_A_TURN = 100;

export function registerAccountDeletion(api: Api, context: ServerContext) {
  api.delete(
    '/me',
    {
      schema: { summary: 'Delete your account and all its data', response: { 204: z.null() } },
      config: { endsAccount: true },
    },
    async ({ userId }, reply) => {
      await deleteUser(context, userId);
      return reply.code(204).send(null);
    },
  );
}

/**
 * One commit ends the account. Erasing a fleet's history in it would stall everybody's live frames,
 * so the meters pass to a nameless placeholder, which is emptied now or at the next purge.
 */
export async function deleteUser(context: ServerContext, userId: string) {
  const { db, bus, clock, log } = context;
  const now = clock.now();
  const placeholder = { ...newUserRow(randomUUID(), '', now), deletedAt: now };

  const meters = await db.transaction().execute(async (tx) => {
    const owned = tx.selectFrom('meters').select(['id', 'serial']).where('ownerId', '=', userId);
    // Meters in id order and then their owner, as every write to a meter does, or they deadlock.
    await lockRows(tx, owned.orderBy('id')).execute();
    await lockUser(tx, userId);
    // Again, since a meter may have joined the account before that.
    const meters = await lockRows(tx, owned.orderBy('id')).execute();
    await tx.insertInto('users').values(placeholder).execute();
    await tx
      .updateTable('meters')
      .set({ ownerId: placeholder.id, reservedUntil: null, deletedAt: now, purgeAt: now })
      .where('ownerId', '=', userId)
      .execute();
    await tx.deleteFrom('users').where('id', '=', userId).execute();
    return meters;
  });
  bus.publish('accessChanged', { userId });
  for (const [index, meter] of meters.entries()) {
    announceChange(context, meter);
    if (index % METERS_A_TURN === 0) await nextTurn();
  }

  await erasePlaceholder(db, placeholder.id)
    .then(() => emptyWriteAheadLog(db))
    .catch((err: unknown) => log.error({ err }, "a deleted account's history awaits the purge"));
}

/** Finishes the deletions that a crash or a full disk cut short. */
export async function purgeDeletedAccounts(db: Db) {
  const left = db.selectFrom('users').select('id').where('deletedAt', 'is not', null);
  for (const { id } of await left.execute()) await erasePlaceholder(db, id);
}

async function erasePlaceholder(db: Db, userId: string) {
  for (let isGone = false; !isGone; await nextTurn()) {
    await db.transaction().execute(async (tx) => {
      const owned = tx.selectFrom('meters').select('id').where('ownerId', '=', userId);
      const some = await lockRows(tx, owned.orderBy('id').limit(METERS_A_TURN)).execute();
      const ids = some.map(({ id }) => id);
      if (await eraseSomeHistory(tx, ids)) return;
      isGone = some.length < METERS_A_TURN;
      if (isGone) await tx.deleteFrom('users').where('id', '=', userId).execute();
      else await tx.deleteFrom('meters').where('id', 'in', ids).execute();
    });
  }
}

/** SQLite's log holds the old pages of deleted rows. A running backup delays this to the next purge. */
export async function emptyWriteAheadLog(db: Db) {
  if (!isPostgres(db)) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}
