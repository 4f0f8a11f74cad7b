import cookie from '@fastify/cookie';
import formbody from '@fastify/formbody';
import { phoneRedirectUri, WEB_APP_PATH } from '@smart-meter/core/api/app-identity';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import type { Limits } from '../http/limits';
import { ownOrigins } from '../http/own-origins';
import { protectPages } from '../http/security-headers';
import type { AccessTokens } from './access-tokens';
import { createCodeGrant, type CodeGrant } from './code-grant';
import { registerLinkRoutes } from './link-routes';
import { registerSignInRoutes } from './sign-in-routes';
import { registerTokenRoutes } from './token-routes';

/** For scripts, which read the redirect and never follow it, and so need no scheme of their own. */
const SCRIPT_REDIRECT_URI = 'smartmeter://auth';

export interface AuthParts {
  context: ServerContext;
  accessTokens: AccessTokens;
  limits: Limits;
  codeGrant: CodeGrant;
  /** Where mailed links lead. */
  origin(): string;
}

/** The routes under /auth, which take no bearer token. */
export async function registerAuth(
  app: Api,
  given: Omit<AuthParts, 'codeGrant' | 'origin'> & { servesWebApp: boolean },
) {
  const { settings } = given.context;
  const origins = () => ownOrigins(app, settings);
  const codeGrant = createCodeGrant(given.context, () => [
    phoneRedirectUri(settings.appId),
    SCRIPT_REDIRECT_URI,
    ...(given.servesWebApp ? origins().map((origin) => origin + WEB_APP_PATH) : []),
    ...settings.redirectUris,
  ]);
  const parts = { ...given, codeGrant, origin: () => origins()[0] };

  await app.register(async (auth: Api) => {
    await protectPages(auth);
    await auth.register(formbody);
    await auth.register(cookie);
    auth.addHook('onRequest', async (_request, reply) => {
      reply.headers({ 'cache-control': 'no-store', pragma: 'no-cache' });
    });
    registerTokenRoutes(auth, parts);
    registerSignInRoutes(auth, parts);
    registerLinkRoutes(auth, parts);
  });
}
