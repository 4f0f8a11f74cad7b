import { createHash, randomBytes } from 'node:crypto';
import { OAUTH_CLIENT_ID, type Tokens } from '@smart-meter/core/api/account';
import { DEFAULT_APP_ID, phoneRedirectUri } from '@smart-meter/core/api/app-identity';
import { readAnswer } from './api-client';

type Fields = Record<string, string>;
type Credentials = { email: string; password: string };

const postForm = async (url: string, fields: Fields, headers: Fields = {}) =>
  readAnswer(
    await fetch(url, {
      method: 'POST',
      body: new URLSearchParams(fields),
      headers,
      redirect: 'manual',
    }),
  );

/** Opens the sign-in page as the app's browser does, with `query` over the app's parameters. */
export async function openSignIn(server: { url: string }, query: Fields = {}) {
  const verifier = randomBytes(32).toString('base64url');
  const parameters = {
    client_id: OAUTH_CLIENT_ID,
    redirect_uri: phoneRedirectUri(DEFAULT_APP_ID),
    response_type: 'code',
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    state: 'some-state',
    ...query,
  };
  const address = `${server.url}/auth/authorize?${new URLSearchParams(parameters)}`;
  const page = await readAnswer(await fetch(address, { redirect: 'manual' }));
  const cookie = page.headers.get('set-cookie')?.split(';')[0] ?? '';
  const csrf = /name="csrf" value="([^"]*)"/.exec(page.body)?.[1] ?? '';

  return {
    address,
    page,
    async submit({ email, password }: Credentials, headers: Fields = {}) {
      const answer = await postForm(address, { email, password, csrf }, { cookie, ...headers });
      const location = answer.headers.get('location');
      return { ...answer, code: (location && new URL(location).searchParams.get('code')) ?? '' };
    },
    exchange: (code: string, fields: Fields = {}) =>
      postForm(`${server.url}/auth/token`, {
        grant_type: 'authorization_code',
        client_id: OAUTH_CLIENT_ID,
        redirect_uri: parameters.redirect_uri,
        code_verifier: verifier,
        code,
        ...fields,
      }),
  };
}

/** The whole flow, from the page to the tokens. */
export async function signInAs(server: { url: string }, user: Credentials, query?: Fields) {
  const browser = await openSignIn(server, query);
  const { code, status } = await browser.submit(user);
  if (!code) throw new Error(`sign-in was refused with ${status}`);
  return (await browser.exchange(code)).body as Tokens;
}
