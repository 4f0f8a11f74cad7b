import { randomUUID } from 'node:crypto';
import { emailSchema, passwordSchema, type User } from '@smart-meter/core/api/account';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { lockRows, type Db } from '../db/database';
import { eraseSomeHistory } from '../history/erase';
import { ApiError, parseInput } from '../http/api-error';
import { announceChange } from '../meters/meter-store';
import { hashPassword } from './passwords';
import type { UserRow } from './tables';

const METERS_A_TURN = 100;

const credentialsSchema = z.object({ email: emailSchema, password: passwordSchema });

export async function createUser(
  { db, clock }: ServerContext,
  credentials: z.input<typeof credentialsSchema>,
): Promise<UserRow> {
  const { email, password } = parseInput(credentialsSchema, credentials);
  const user = await db
    .insertInto('users')
    .values({
      id: randomUUID(),
      email,
      passwordHash: await hashPassword(password),
      displayName: null,
      currency: 'EUR',
      createdAt: clock.now(),
    })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
  if (!user) throw new ApiError('email_taken', `There is already an account for ${email}`);
  return user;
}

export async function findUserByEmail(db: Db, typedEmail: string) {
  const { data: email } = emailSchema.safeParse(typedEmail);
  if (!email) return undefined;
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Also signs out every device but `keptSessionId`: the old password may be known to someone. */
export async function setPassword(
  { db, bus }: ServerContext,
  userId: string,
  newPassword: string,
  keptSessionId = '',
) {
  const { password } = parseInput(credentialsSchema.pick({ password: true }), {
    password: newPassword,
  });
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (tx) => {
    await tx.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
    await tx.deleteFrom('authorizationCodes').where('userId', '=', userId).execute();
    await tx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', '!=', keptSessionId)
      .execute();
  });
  bus.publish('accessChanged', { userId });
}

/** Foreign keys take every other row of the account with it, deleted meters' history included. */
export async function deleteUser(context: ServerContext, userId: string) {
  const { db, bus } = context;
  // A little each turn: a fleet's history in one statement would stall everybody's live frames.
  for (let isGone = false; !isGone; await new Promise(setImmediate)) {
    const meters = await db.transaction().execute(async (tx) => {
      const owned = tx.selectFrom('meters').select(['id', 'serial']).where('ownerId', '=', userId);
      // In id order, as every transaction locks meters, so that none of them deadlock.
      const some = await lockRows(tx, owned.orderBy('id').limit(METERS_A_TURN)).execute();
      const ids = some.map(({ id }) => id);
      if (await eraseSomeHistory(tx, ids)) return [];
      isGone = some.length < METERS_A_TURN;
      if (isGone) await tx.deleteFrom('users').where('id', '=', userId).execute();
      else await tx.deleteFrom('meters').where('id', 'in', ids).execute();
      return some;
    });
    for (const meter of meters) announceChange(context, meter);
  }
  bus.publish('accessChanged', { userId });
}

export const toUser = ({ id, email, displayName, currency, createdAt }: UserRow): User => ({
  id,
  authSubject: id,
  email,
  displayName,
  currency,
  createdAt: new Date(createdAt).toISOString(),
});
