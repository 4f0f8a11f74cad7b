import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { Limits } from '../http/limits';
import type { AccessTokens } from './access-tokens';
import { isReadOnlyKey, userIdOfKey } from './read-only-keys';

/** Guards every route of `api`, before a body is read. */
export function requireBearer(
  api: Api,
  context: ServerContext,
  accessTokens: AccessTokens,
  limits: Limits,
) {
  api.decorateRequest('userId', '');
  api.decorateRequest('sessionId', '');
  api.addHook('onRequest', async (request, reply) => {
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
    const isKey = isReadOnlyKey(token);
    const access = isKey
      ? { userId: await userIdOfKey(context, token), sessionId: '' }
      : await accessTokens.verify(token);
    if (!access?.userId) {
      limits.badCredentialsByAddress.require(limits.addressOf(request.raw), 'Too many bad tokens');
      throw new ApiError('unauthorized', 'The access token is missing, lapsed or revoked');
    }
    // Counted apart, so that a script in a loop cannot lock its owner out of the app.
    limits.callsByAccount.require(
      isKey ? `keys of ${access.userId}` : access.userId,
      'Too many calls',
    );
    if (isKey && request.method !== 'GET' && request.method !== 'HEAD') {
      throw new ApiError('forbidden', 'This key may only read');
    }
    request.userId = access.userId;
    request.sessionId = access.sessionId;
    reply.header('cache-control', 'no-store');
  });
}
