import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import { lockRows, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { openAccessTokens } from './access-tokens';
import { passwordStampOf } from './passwords';
import { digestOf, randomSecret } from './secrets';

/** A phone that is not used for this long signs in again. */
const SESSION_IDLE_MS = 180 * DAY_MS;

export interface Session {
  userId: string;
  sessionId: string;
  refreshToken: string;
}

// A refresh token is `<family>.<secret>`. The family names the session, so that a token which was
// rotated away long ago is still recognised without keeping a row for it.
const familyOf = (refreshToken: string) => refreshToken.split('.', 1).join();

export type Caller = Pick<Session, 'userId' | 'sessionId'>;

/** Refuses if the password has changed since it was checked, when it had `passwordStamp`. */
export function startSession(
  { db, clock }: ServerContext,
  userId: string,
  passwordStamp?: string,
): Promise<Session> {
  const family = randomSecret();
  const sessionId = digestOf(family);
  return db.transaction().execute(async (tx) => {
    const account = tx.selectFrom('users').select('passwordHash').where('id', '=', userId);
    const user = await lockRows(tx, account).executeTakeFirst();
    if (!user || (passwordStamp !== undefined && passwordStamp !== passwordStampOf(user))) {
      throw new ApiError('invalid_grant', 'The password has changed. Sign in again.');
    }
    const expiresAt = clock.now() + SESSION_IDLE_MS;
    await tx.insertInto('sessions').values({ id: sessionId, userId, expiresAt }).execute();
    return { userId, sessionId, refreshToken: await addRefreshToken(tx, family) };
  });
}

/**
 * Gives a successor for a refresh token. The token stays good until one of its successors is used,
 * so a lost reply can be asked for again. After that, it or a sibling can only come from a second
 * holder, and ends the session.
 */
export async function rotateSession(context: ServerContext, refreshToken: string) {
  const { db, clock, log } = context;
  const family = familyOf(refreshToken);
  const sessionId = digestOf(family);
  const hash = digestOf(refreshToken);

  const outcome = await db.transaction().execute(async (tx): Promise<Session | 'refused'> => {
    const query = tx.selectFrom('sessions').selectAll().where('id', '=', sessionId);
    const session = await lockRows(tx, query).executeTakeFirst();
    if (!session || session.expiresAt <= clock.now()) return 'refused';

    const presented = await tx
      .selectFrom('refreshTokens')
      .select('used')
      .where((row) => row.and({ sessionId, hash }))
      .executeTakeFirst();
    if (!presented) {
      log.warn({ userId: session.userId }, 'a refresh token was reused; ending its session');
      return 'refused';
    }
    if (!presented.used) {
      await tx.deleteFrom('refreshTokens').where('sessionId', '=', sessionId).execute();
      await tx.insertInto('refreshTokens').values({ sessionId, hash, used: 1 }).execute();
    }
    const expiresAt = clock.now() + SESSION_IDLE_MS;
    await tx.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
    return { userId: session.userId, sessionId, refreshToken: await addRefreshToken(tx, family) };
  });

  if (outcome !== 'refused') return outcome;
  await endSession(context, sessionId);
  return undefined;
}

/** For a write that grants access: it commits before the session is revoked, or not at all. */
export async function holdSession(tx: Db, { sessionId }: Caller) {
  const session = tx.selectFrom('sessions').select('id').where('id', '=', sessionId);
  if (!(await lockRows(tx, session).executeTakeFirst())) {
    throw new ApiError('unauthorized', 'The session has ended. Sign in again.');
  }
}

export const sessionIdOf = (refreshToken: string) => digestOf(familyOf(refreshToken));

export async function endSession({ db, bus }: ServerContext, sessionId: string) {
  const ended = await db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('userId')
    .executeTakeFirst();
  if (ended) bus.publish('accessChanged', ended);
  return ended !== undefined;
}

/** For scripts and support: an access token in a session of its own, with no refresh token. */
export async function issueAccessToken(
  context: ServerContext,
  userId: string,
  lifetimeMs = HOUR_MS,
) {
  const id = randomSecret();
  const expiresAt = context.clock.now() + lifetimeMs;
  await context.db.insertInto('sessions').values({ id, userId, expiresAt }).execute();
  const accessTokens = await openAccessTokens(context);
  return accessTokens.sign({ userId, sessionId: id, expiresAtMs: expiresAt });
}

async function addRefreshToken(tx: Db, family: string) {
  const refreshToken = `${family}.${randomSecret()}`;
  await tx
    .insertInto('refreshTokens')
    .values({ sessionId: digestOf(family), hash: digestOf(refreshToken), used: 0 })
    .execute();
  return refreshToken;
}
