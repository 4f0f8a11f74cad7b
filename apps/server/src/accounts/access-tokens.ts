import { createPrivateKey, createPublicKey, generateKeyPairSync } from 'node:crypto';
import { SECOND_MS } from '@smart-meter/core/clock';
import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { ServerContext } from '../context';
import { batchesOf, type Db } from '../db/database';

const AUDIENCE = 'smart-meter';
const TOKEN_TYPE = 'at+jwt';

export interface Access {
  userId: string;
  sessionId: string;
  expiresAtMs: number;
}

const hasSession = async (db: Db, sessionId: string) =>
  Boolean(
    await db.selectFrom('sessions').select('id').where('id', '=', sessionId).executeTakeFirst(),
  );

export type AccessTokens = Awaited<ReturnType<typeof openAccessTokens>>;

export async function openAccessTokens({ db, clock }: Pick<ServerContext, 'db' | 'clock'>) {
  const privateKey = await loadSigningKey(db);
  const publicKey = createPublicKey(privateKey);
  // Only the signature is cached. The session is looked up each time, so revocation is immediate.
  const verified = new LRUCache<string, Access>({ max: 10_000 });

  async function checkSignature(token: string) {
    const result = await jwtVerify<{ sub: string; sid: string; exp: number }>(token, publicKey, {
      algorithms: ['EdDSA'],
      audience: AUDIENCE,
      typ: TOKEN_TYPE,
      currentDate: new Date(clock.now()),
    }).catch(() => undefined);
    if (!result) return undefined;
    const { sub, sid, exp } = result.payload;
    const access = { userId: sub, sessionId: sid, expiresAtMs: exp * SECOND_MS };
    verified.set(token, access);
    return access;
  }

  return {
    sign: ({ userId, sessionId, expiresAtMs }: Access) =>
      new SignJWT({ sid: sessionId })
        .setProtectedHeader({ alg: 'EdDSA', typ: TOKEN_TYPE })
        .setAudience(AUDIENCE)
        .setSubject(userId)
        .setIssuedAt(new Date(clock.now()))
        .setExpirationTime(new Date(expiresAtMs))
        .sign(privateKey),

    /** Undefined for a bad, lapsed or revoked token. Rejects only if the database fails. */
    async verify(token: string): Promise<Access | undefined> {
      const access = verified.get(token) ?? (await checkSignature(token));
      if (!access || access.expiresAtMs <= clock.now()) return undefined;
      return (await hasSession(db, access.sessionId)) ? access : undefined;
    },
  };
}

/** Those of `sessionIds` that have not been revoked. */
export async function activeSessionIds(db: Db, sessionIds: readonly string[]) {
  const active = new Set<string>();
  for (const ids of batchesOf(sessionIds)) {
    const rows = await db.selectFrom('sessions').select('id').where('id', 'in', ids).execute();
    for (const { id } of rows) active.add(id);
  }
  return active;
}

async function loadSigningKey(db: Db) {
  const name = 'accessTokenKey';
  const stored = db.selectFrom('secrets').select('value').where('name', '=', name);
  if (!(await stored.executeTakeFirst())) {
    const { privateKey } = generateKeyPairSync('ed25519');
    await db
      .insertInto('secrets')
      .values({ name, value: privateKey.export({ format: 'pem', type: 'pkcs8' }).toString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return createPrivateKey((await stored.executeTakeFirstOrThrow()).value);
}
