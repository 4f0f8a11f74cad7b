import { MINUTE_MS } from '@smart-meter/core/clock';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openSignIn, signInAs } from '../testing/browser-sign-in';
import { startSharedTestServer, startTestServer, type TestServer } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startSharedTestServer()));
afterAll(() => server.close());

const signUp = { screen: 'sign-up' };

test('a new account gets working tokens and starts with no meters', async () => {
  const tokens = await signInAs(
    server,
    { email: 'new@example.com', password: 'a few words' },
    signUp,
  );
  const app = server.client(tokens.access_token);

  expect(tokens).toMatchObject({ token_type: 'Bearer', expires_in: 900 });
  expect((await app.get('/me')).body).toMatchObject({ email: 'new@example.com', currency: 'EUR' });
  expect((await app.get('/meters')).body).toEqual([]);
});

test('the redirect does not lose the state, and the page may not block it', async () => {
  const browser = await openSignIn(server, { state: 'a b&c' });
  const { status, headers, code } = await browser.submit(await server.addUser());

  expect(status).toBe(303);
  expect(headers.get('location')).toBe(`com.example.smartmeter:/auth?code=${code}&state=a%20b%26c`);
  const policy = browser.page.headers.get('content-security-policy');
  expect(policy).toContain("form-action 'self' com.example.smartmeter:");
});

test('capitals, spaces or another spelling of an accent do not lock a user out', async () => {
  await signInAs(server, { email: 'Zoe@Example.com', password: 'caf\u00e9 au lait' }, signUp);
  const again = await signInAs(server, {
    email: ' zoe@example.COM ',
    password: 'cafe\u0301 au lait',
  });
  expect(again.access_token).toBeTruthy();
});

test('a password is stored only as an Argon2id hash', async () => {
  const { id, password } = await server.addUser();
  const row = await server.db.selectFrom('users').selectAll().where('id', '=', id).execute();
  expect(row[0]!.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  expect(JSON.stringify(row)).not.toContain(password);
});

test('a refusal does not tell an unknown email from a wrong password', async () => {
  const { email } = await server.addUser('known@example.com');
  const browser = await openSignIn(server);
  const wrong = await browser.submit({ email, password: 'not the one' });
  const unknown = await browser.submit({ email: 'other@example.com', password: 'not the one' });

  expect([wrong.status, unknown.status]).toEqual([403, 403]);
  expect(wrong.body).toContain(`value="${email}"`);
  expect(wrong.body).not.toContain('not the one');
  expect(unknown.body.replace('other@', 'known@')).toBe(wrong.body);
});

test('signing up again does not take over an account', async () => {
  const user = await server.addUser();
  const browser = await openSignIn(server, signUp);
  const { status, body } = await browser.submit({ ...user, password: 'another password' });

  expect(status).toBe(409);
  expect(body).toContain('already has an account');
  await signInAs(server, user);
});

test('a double tap on "Create account" does not end in an error', async () => {
  const browser = await openSignIn(server, signUp);
  const user = { email: 'eager@example.com', password: 'a few words' };
  const answers = await Promise.all([browser.submit(user), browser.submit(user)]);
  expect(answers.map(({ status }) => status)).toEqual([303, 303]);
});

test('bad input is answered at its field, and typed markup stays text', async () => {
  const browser = await openSignIn(server, signUp);
  const { status, body } = await browser.submit({ email: '"><b>', password: 'short' });

  expect(status).toBe(400);
  expect(body).toMatch(/id="email-note"[^>]*>Enter an email address/);
  expect(body).toMatch(/id="password-note"[^>]*>Use 8 to 256 characters/);
  expect(body).not.toContain('<b>');
});

test.each(['', 'csrf=', 'csrf=another'])(
  'a form with cookie "%s" signs nobody in',
  async (cookie) => {
    const browser = await openSignIn(server);
    const answer = await browser.submit(await server.addUser(), { cookie });
    expect(answer).toMatchObject({ status: 403, code: '' });
  },
);

test.each([
  { redirect_uri: 'smartmeter://auth/' },
  { redirect_uri: 'smartmeter://auth?next=1' },
  { redirect_uri: 'smartmeter://auth.example.com' },
  { redirect_uri: 'https://example.com/app/' },
  { client_id: 'another-app' },
  { response_type: 'token' },
  { code_challenge: '' },
  { code_challenge_method: 'plain' },
])('a request with %j gets no form and no redirect', async (query) => {
  const browser = await openSignIn(server, query);
  const posted = await browser.submit({ email: 'new@example.com', password: 'a few words' });

  expect(browser.page.status).toBe(400);
  expect(browser.page.body).toContain(`${Object.keys(query)[0]}:`);
  expect(browser.page.body).not.toContain('<form');
  expect(posted).toMatchObject({ status: 400, code: '' });
});

test.each([{ code_verifier: 'v'.repeat(43) }, { redirect_uri: 'smartmeter://other' }])(
  'a code is not exchanged with %j',
  async (fields) => {
    const browser = await openSignIn(server);
    const { code } = await browser.submit(await server.addUser());
    expect(await browser.exchange(code, fields)).toMatchObject({
      status: 400,
      body: { code: 'invalid_grant', error: 'invalid_grant' },
    });
  },
);

test('a code does not work twice, even in parallel, nor after two minutes', async () => {
  const user = await server.addUser();
  const browser = await openSignIn(server);
  const { code } = await browser.submit(user);
  const answers = await Promise.all([browser.exchange(code), browser.exchange(code)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400]);

  const late = await browser.submit(user);
  await server.clock.jump(2 * MINUTE_MS);
  expect((await browser.exchange(late.code)).status).toBe(400);
});

test('parallel guesses do not pass the limit, and the lock ends by itself', async () => {
  const [user, neighbour] = [await server.addUser(), await server.addUser()];
  const browser = await openSignIn(server);
  const guesses = await Promise.all(
    Array.from({ length: 14 }, (_, n) => browser.submit({ ...user, password: `guess ${n}` })),
  );
  expect(guesses.filter(({ status }) => status === 403)).toHaveLength(10);

  const locked = await browser.submit(user);
  expect(locked.status).toBe(429);
  expect(locked.headers.get('retry-after')).toBe('90');
  await signInAs(server, neighbour);
  await server.clock.jump(90_000);
  await signInAs(server, user);
});

test('signing in often is not taken for guessing', async () => {
  const user = await server.addUser();
  for (let count = 0; count < 12; count++) await signInAs(server, user);
  expect((await signInAs(server, user)).access_token).toBeTruthy();
});

test('one address cannot try a password on every account, or sign up without end', async () => {
  const proxied = await startTestServer({ env: { TRUSTED_PROXIES: '127.0.0.1' } });
  const from = (address: string) => ({ 'x-forwarded-for': address });
  for (const [query, allowed] of [
    [{}, 403],
    [signUp, 303],
  ] as const) {
    const browser = await openSignIn(proxied, query);
    const attempt = async (n: number, address: string) =>
      (await browser.submit({ email: `${n}@example.com`, password: 'a few words' }, from(address)))
        .status;
    const first = await Promise.all(Array.from({ length: 100 }, (_, n) => attempt(n, '192.0.2.1')));

    expect(new Set(first)).toEqual(new Set([allowed]));
    expect(await attempt(100, '192.0.2.1')).toBe(429);
    expect(await attempt(100, '192.0.2.2')).toBe(allowed);
  }
});
