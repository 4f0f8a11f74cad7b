import OAuth2Server from '@node-oauth/oauth2-server';
import { OAUTH_CLIENT_ID } from '@smart-meter/core/api/account';
import { MINUTE_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { digestOf } from './secrets';

const CODE_LIFETIME_MS = 2 * MINUTE_MS;
/** The library reads the system's time, so expiry is judged here, on the server's clock. */
const NEVER = new Date(8.64e15);

type Parameters = Record<string, string>;

/** Who signed in, and with which password. */
interface SignedIn {
  id: string;
  passwordStamp: string;
}

export type CodeGrant = ReturnType<typeof createCodeGrant>;

/** OAuth 2.0's authorization code grant with PKCE, for the one public client: the app. */
export function createCodeGrant({ db, clock }: ServerContext, redirectUris: () => string[]) {
  const client = () => ({
    id: OAUTH_CLIENT_ID,
    grants: ['authorization_code'],
    redirectUris: redirectUris(),
  });

  const model: OAuth2Server.AuthorizationCodeModel = {
    getClient: async (clientId) => clientId === OAUTH_CLIENT_ID && client(),
    async saveAuthorizationCode(code, client, user) {
      await db
        .insertInto('authorizationCodes')
        .values({
          hash: digestOf(code.authorizationCode),
          userId: user.id as string,
          passwordStamp: user.passwordStamp as string,
          redirectUri: code.redirectUri,
          codeChallenge: code.codeChallenge ?? '',
          expiresAt: clock.now() + CODE_LIFETIME_MS,
        })
        .execute();
      return { ...code, client, user };
    },
    // Reading a code deletes it, so of two parallel exchanges only one finds it.
    async getAuthorizationCode(authorizationCode) {
      const code = await db
        .deleteFrom('authorizationCodes')
        .where('hash', '=', digestOf(authorizationCode))
        .returningAll()
        .executeTakeFirst();
      if (!code || code.expiresAt <= clock.now()) return false;
      const { redirectUri, codeChallenge, userId } = code;
      const holder = {
        client: client(),
        user: { id: userId, passwordStamp: code.passwordStamp ?? '' },
      };
      return { authorizationCode, redirectUri, codeChallenge, expiresAt: NEVER, ...holder };
    },
    revokeAuthorizationCode: async () => true,
    // The library's own tokens are dropped: the caller starts a session for the user instead.
    saveToken: async (token, client, user) => ({ ...(token as OAuth2Server.Token), client, user }),
    getAccessToken: async () => false,
  };

  const oauth = new OAuth2Server({
    model,
    requirePKCE: true,
    allowEmptyState: true,
    requireClientAuthentication: { authorization_code: false },
  });

  return {
    redirectUris,

    /** Gives the address that takes the browser back to the app, with a code for this user. */
    async authorize(query: Parameters, user: SignedIn) {
      const response = new OAuth2Server.Response();
      const authenticateHandler = { handle: () => user };
      await oauth
        .authorize(requestOf({ query }), response, { authenticateHandler })
        .catch(rethrowAsOurs);
      return response.get('location') as string;
    },

    /** Gives the user whose code this is. */
    async exchange(body: Parameters) {
      const token = await oauth
        .token(requestOf({ body }), new OAuth2Server.Response())
        .catch(rethrowAsOurs);
      return token.user as SignedIn;
    },
  };
}

// The body is parsed already, and may have been JSON; the library takes only forms.
const requestOf = (parts: { query?: Parameters; body?: Parameters }) =>
  new OAuth2Server.Request({
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded', 'content-length': '1' },
    query: {},
    ...parts,
  });

function rethrowAsOurs(error: OAuth2Server.OAuthError & { inner?: unknown }): never {
  if (error.code < 500) throw new ApiError('invalid_grant', error.message);
  throw error.inner ?? error;
}
