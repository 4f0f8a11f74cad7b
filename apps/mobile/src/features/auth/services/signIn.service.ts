import { AuthRequest } from 'expo-auth-session';
import { OAUTH_CLIENT_ID, type TokenRequest, type Tokens } from '@smart-meter/core/api/account';
import { buildConfig } from '@/lib/buildConfig';
import { RequestFailure } from '@/lib/failure';
import { routes } from '@/lib/routes';
import { beginSession } from '@/lib/tokens';
import { transport } from '@/lib/transport';

export type FirstPage = 'sign-in' | 'sign-up';

/** Runs the browser's part with PKCE. Closing the browser is no error, and changes nothing. */
export async function signIn(firstPage: FirstPage) {
  const { serverUrl, redirectUri } = buildConfig;
  // A browser's own error page would offer no way back to Retry.
  await transport.get(routes.health);
  const request = new AuthRequest({
    clientId: OAUTH_CLIENT_ID,
    redirectUri,
    extraParams: firstPage === 'sign-up' ? { screen: firstPage } : {},
  });
  const result = await request.promptAsync(
    { authorizationEndpoint: serverUrl + routes.authorize },
    { preferEphemeralSession: true },
  );
  if (result.type !== 'success' && result.type !== 'error') return;

  const { code } = result.params;
  if (result.type === 'error' || !code || !request.codeVerifier) {
    throw new RequestFailure('invalid_grant', 400);
  }
  const { data } = await transport.post<Tokens>(routes.token, {
    grant_type: 'authorization_code',
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: redirectUri,
    code,
    code_verifier: request.codeVerifier,
  } satisfies TokenRequest);
  await beginSession(data);
}
