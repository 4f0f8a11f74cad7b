import type { AccessTokens } from './access-tokens';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { Limits } from '../http/limits';

/** Guards every route of `api`, before a body is read. */
export function requireBearer(api: Api, accessTokens: AccessTokens, limits: Limits) {
  api.decorateRequest('userId', '');
  api.decorateRequest('sessionId', '');
  api.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const access = token && (await accessTokens.verify(token));
    if (!access) {
      limits.badCredentialsByAddress.require(limits.addressOf(request.raw), 'Too many bad tokens');
      throw new ApiError('unauthorized', 'The access token is missing, lapsed or revoked');
    }
    limits.callsByAccount.require(access.userId, 'Too many calls');
    request.userId = access.userId;
    request.sessionId = access.sessionId;
    reply.header('cache-control', 'no-store');
  });
}
