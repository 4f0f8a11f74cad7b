import { passwordSchema } from '@smart-meter/core/api/account';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { lockRows, type Db } from '../db/database';
import { ApiError, parseInput } from '../http/api-error';
import type { Limits } from '../http/limits';
import { hashPassword, passwordMatches } from './passwords';
import { holdSession, type Caller } from './sessions';
import { changeUser, readUser } from './users';

/** Counted by session, so that nobody else's guesses keep the owner from changing it. */
export function requirePassword(db: Db, limits: Limits, caller: Caller, password: string) {
  const tooMany = 'Too many wrong passwords';
  return limits.wrongPasswordsBySession.attempt(caller.sessionId, tooMany, async () => {
    const user = await readUser(db, caller.userId);
    if (await passwordMatches(user.passwordHash, password)) return user;
    throw new ApiError('wrong_password', 'The current password is wrong');
  });
}

/** Changes to an account's credentials take turns on its row. */
export const lockUser = (tx: Db, userId: string) =>
  lockRows(tx, tx.selectFrom('users').selectAll().where('id', '=', userId)).executeTakeFirst();

/** Also signs out every device but the caller's. An operator's reset has no caller. */
export async function setPassword(
  { db, bus }: ServerContext,
  userId: string,
  password: string,
  caller?: Caller,
) {
  parseInput(z.object({ password: passwordSchema }), { password });
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (tx) => {
    await lockUser(tx, userId);
    // A change that began before a reset must not overwrite it.
    if (caller) await holdSession(tx, caller);
    await replacePassword(tx, userId, passwordHash, caller?.sessionId);
  });
  bus.publish('accessChanged', { userId });
}

/** Voids all that someone who knew the old password could have made with it. */
export async function replacePassword(
  tx: Db,
  userId: string,
  passwordHash: string,
  keptSessionId = '',
) {
  await changeUser(tx, userId, { passwordHash });
  // First, because this waits for the sessions that are making a code just now.
  await tx
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '!=', keptSessionId)
    .execute();
  await tx.deleteFrom('readOnlyKeys').where('userId', '=', userId).execute();
  await tx.deleteFrom('authorizationCodes').where('userId', '=', userId).execute();
  await tx
    .deleteFrom('mailLinks')
    .where((row) => row.and({ userId, used: 0 }))
    .where('purpose', '!=', 'verify')
    .execute();
  const owned = tx.selectFrom('meters').select('id').where('ownerId', '=', userId);
  for (const codes of ['transferCodes', 'invites'] as const) {
    await tx.deleteFrom(codes).where('meterId', 'in', owned).execute();
  }
}
