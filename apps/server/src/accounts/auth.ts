import type { AddressInfo } from 'node:net';
import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import { phoneRedirectUri, WEB_APP_PATH } from '@smart-meter/core/api/account';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import type { Limits } from '../http/limits';
import { protectPages } from '../http/security-headers';
import type { AccessTokens } from './access-tokens';
import { createCodeGrant, type CodeGrant } from './code-grant';
import { registerSignInRoutes } from './sign-in-routes';
import { registerTokenRoutes } from './token-routes';

/** For scripts, which read the redirect and never follow it, and so need no scheme of their own. */
const SCRIPT_REDIRECT_URI = 'smartmeter://auth';

export interface AuthParts {
  context: ServerContext;
  accessTokens: AccessTokens;
  limits: Limits;
  codeGrant: CodeGrant;
}

/** The routes under /auth, which take no bearer token. */
export async function registerAuth(
  app: Api,
  given: Omit<AuthParts, 'codeGrant'> & { servesWebApp: boolean },
) {
  const { appId, publicUrl, redirectUris, tls } = given.context.settings;

  // From the settings and the socket, never from a request's Host header.
  function ownOrigins() {
    if (publicUrl) return [publicUrl];
    const { port } = app.server.address() as AddressInfo;
    return ['127.0.0.1', 'localhost'].map((host) => `${tls ? 'https' : 'http'}://${host}:${port}`);
  }
  const codeGrant = createCodeGrant(given.context, () => [
    phoneRedirectUri(appId),
    SCRIPT_REDIRECT_URI,
    ...(given.servesWebApp ? ownOrigins().map((origin) => origin + WEB_APP_PATH) : []),
    ...redirectUris,
  ]);

  await app.register(async (auth: Api) => {
    await protectPages(auth);
    await auth.register(formbody);
    await auth.register(cookie);
    auth.addHook('onRequest', async (_request, reply) => {
      reply.headers({ 'cache-control': 'no-store', pragma: 'no-cache' });
    });
    registerTokenRoutes(auth, { ...given, codeGrant });
    registerSignInRoutes(auth, { ...given, codeGrant });
  });
}
