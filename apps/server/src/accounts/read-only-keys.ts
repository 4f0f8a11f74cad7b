import { randomUUID } from 'node:crypto';
import { idParamsSchema } from '@smart-meter/core/api/fields';
import {
  issuedKeySchema,
  listedKeySchema,
  MAX_KEYS_PER_ACCOUNT,
  newKeySchema,
} from '@smart-meter/core/api/keys';
import { HOUR_MS } from '@smart-meter/core/clock';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { lockUser } from './password-change';
import { digestOf, randomSecret } from './secrets';
import { holdSession } from './sessions';

/** Tells a key from an access token, for the server and for scanners of leaked secrets. */
const KEY_PREFIX = 'smk_';

export const isReadOnlyKey = (token: string) => token.startsWith(KEY_PREFIX);

/** The user whose key this is, if it has not been revoked. */
export async function userIdOfKey({ db, clock, log }: ServerContext, key: string) {
  const row = await db
    .selectFrom('readOnlyKeys')
    .select(['id', 'userId', 'lastUsedAt'])
    .where('keyHash', '=', digestOf(key))
    .executeTakeFirst();
  const now = clock.now();
  if (row && now - (row.lastUsedAt ?? 0) >= HOUR_MS) {
    await db
      .updateTable('readOnlyKeys')
      .set({ lastUsedAt: now })
      .where('id', '=', row.id)
      .execute()
      .catch((err: unknown) => log.warn({ err }, 'could not record the use of a key'));
  }
  return row?.userId;
}

const keysOf = (db: Db, userId: string) =>
  db
    .selectFrom('readOnlyKeys')
    .select(['id', 'name', 'createdAt', 'lastUsedAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt')
    .orderBy('name')
    .execute();

export function registerKeyRoutes(api: Api, { db, clock }: ServerContext) {
  api.get(
    '/me/keys',
    {
      schema: { summary: 'List your read-only keys', response: { 200: z.array(listedKeySchema) } },
    },
    async ({ userId }) =>
      (await keysOf(db, userId)).map(({ createdAt, lastUsedAt, ...key }) => ({
        ...key,
        createdAt: new Date(createdAt).toISOString(),
        lastUsedAt: lastUsedAt === null ? null : new Date(lastUsedAt).toISOString(),
      })),
  );

  api.post(
    '/me/keys',
    {
      schema: {
        summary: 'Make a read-only key',
        body: newKeySchema,
        response: { 200: issuedKeySchema },
      },
    },
    (request) =>
      db.transaction().execute(async (tx) => {
        const { userId, body } = request;
        // A key that is made while the password changes must not outlive that change.
        await lockUser(tx, userId);
        await holdSession(tx, request);
        if ((await keysOf(tx, userId)).length >= MAX_KEYS_PER_ACCOUNT) {
          throw new ApiError(
            'conflict',
            `An account can have at most ${MAX_KEYS_PER_ACCOUNT} keys`,
          );
        }
        const [id, key] = [randomUUID(), KEY_PREFIX + randomSecret()];
        await tx
          .insertInto('readOnlyKeys')
          .values({ id, userId, name: body.name, keyHash: digestOf(key), createdAt: clock.now() })
          .execute();
        return { id, key };
      }),
  );

  api.delete(
    '/me/keys/:id',
    {
      schema: {
        summary: 'Revoke a read-only key',
        params: idParamsSchema,
        response: { 204: z.null() },
      },
    },
    async ({ userId, params: { id } }, reply) => {
      await db
        .deleteFrom('readOnlyKeys')
        .where((row) => row.and({ id, userId }))
        .returning('id')
        .executeTakeFirstOrThrow(() => new ApiError('not_found', 'No such key'));
      return reply.code(204).send(null);
    },
  );
}
