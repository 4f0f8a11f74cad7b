import type { FastifyRequest } from 'fastify';
import { type AccessTokens, hasSession } from '../accounts/access-tokens';
import type { Db } from '../db/database';
import type { Api } from './api';
import { ApiError } from './api-error';
import type { Limits } from './limits';

/** Whether the session still exists. It must ask the database each time. */
export type SessionCheck = (db: Db, sessionId: string, request: FastifyRequest) => Promise<boolean>;

/** Guards every route of `api`, before a body is read. */
export function requireBearer(
  api: Api,
  { db, accessTokens, limits }: { db: Db; accessTokens: AccessTokens; limits: Limits },
  checkSession: SessionCheck = hasSession,
) {
  api.decorateRequest('userId', '');
  api.decorateRequest('sessionId', '');
  api.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const access = token && (await accessTokens.readClaims(token));
    if (!access || !(await checkSession(db, access.sessionId, request))) {
      limits.badCredentialsByAddress.require(limits.addressOf(request.raw), 'Too many bad tokens');
      throw new ApiError('unauthorized', 'The access token is missing, lapsed or revoked');
    }
    limits.callsByAccount.require(access.userId, 'Too many calls');
    request.userId = access.userId;
    request.sessionId = access.sessionId;
    reply.header('cache-control', 'no-store');
  });
}
