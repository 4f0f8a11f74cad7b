import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { decodeJwt, generateKeyPair, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { signInAs } from '../testing/browser-sign-in';
import { startSharedTestServer, type TestServer } from '../testing/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startSharedTestServer()));
afterAll(() => server.close());

const newSession = async () => signInAs(server, await server.addUser());
const refresh = ({ refresh_token }: { refresh_token: string }) =>
  server.client().post('/auth/refresh', { refresh_token });
const statusWith = async ({ access_token }: { access_token: string }) =>
  (await server.client(access_token).get('/me')).status;

test('a cached signature does not keep a lapsed token alive, and a refresh replaces it', async () => {
  const tokens = await newSession();
  expect(await statusWith(tokens)).toBe(200);
  await server.clock.jump(15 * MINUTE_MS);
  expect(await statusWith(tokens)).toBe(401);

  const { body: next, headers } = await refresh(tokens);
  expect(next.refresh_token).not.toBe(tokens.refresh_token);
  expect(headers.get('cache-control')).toBe('no-store');
  expect(await statusWith(next)).toBe(200);
});

test('a lost reply does not sign the user out, however late the retry', async () => {
  const tokens = await newSession();
  await refresh(tokens);
  await server.clock.jump(3 * DAY_MS);
  await refresh(tokens);

  const retried = await refresh(tokens);
  expect(await statusWith((await refresh(retried.body)).body)).toBe(200);
});

test.each([0, 1])('of two parallel refreshes, keeping reply %i does not sign out', async (kept) => {
  const tokens = await newSession();
  const replies = await Promise.all([refresh(tokens), refresh(tokens)]);
  expect((await refresh(replies[kept]!.body)).status).toBe(200);
});

test('a token that was rotated away ends its session, but not the other devices', async () => {
  const user = await server.addUser();
  const [stolen, tablet] = [await signInAs(server, user), await signInAs(server, user)];
  const latest = (await refresh((await refresh(stolen)).body)).body;

  expect(await refresh(stolen)).toMatchObject({ status: 400, body: { code: 'invalid_grant' } });
  expect((await refresh(latest)).status).toBe(400);
  expect(await statusWith(latest)).toBe(401);
  expect(await statusWith(tablet)).toBe(200);
});

test('a second holder cannot ride along by refreshing in step with the first', async () => {
  const tokens = await newSession();
  const [owner, thief] = [(await refresh(tokens)).body, (await refresh(tokens)).body];
  const thiefNext = (await refresh(thief)).body;

  expect((await refresh(owner)).status).toBe(400);
  expect(await statusWith(thiefNext)).toBe(401);
});

test('a session that is used stays, and one that is not ends', async () => {
  const idle = await newSession();
  let used = await newSession();
  for (let round = 0; round < 2; round++) {
    await server.clock.jump(100 * DAY_MS);
    used = (await refresh(used)).body;
  }
  expect(await statusWith(used)).toBe(200);
  expect((await refresh(idle)).status).toBe(400);
});

test.each(['refresh_token', 'access_token'] as const)(
  'revoking the %s is not delayed by the cache of signatures',
  async (kind) => {
    const tokens = await newSession();
    expect(await statusWith(tokens)).toBe(200);

    expect((await server.client().post('/auth/revoke', { token: tokens[kind] })).status).toBe(200);
    expect(await statusWith(tokens)).toBe(401);
    expect((await refresh(tokens)).status).toBe(400);
  },
);

test('a standard OAuth client can refresh at the token endpoint', async () => {
  const { refresh_token } = await newSession();
  const body = new URLSearchParams({
    grant_type: 'refresh_token',
    refresh_token,
    client_id: 'smart-meter-app',
  });
  expect((await fetch(`${server.url}/auth/token`, { method: 'POST', body })).status).toBe(200);
});

test('a token that this server did not sign is refused', async () => {
  const tokens = await newSession();
  const claims = decodeJwt(tokens.access_token);
  const { privateKey } = await generateKeyPair('EdDSA');
  const [header, , signature] = tokens.access_token.split('.');
  const other = Buffer.from(JSON.stringify({ ...claims, sub: 'another' })).toString('base64url');

  for (const access_token of [
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims).setProtectedHeader({ alg: 'EdDSA', typ: 'at+jwt' }).sign(privateKey),
    `${header}.${other}.${signature}`,
    tokens.refresh_token,
  ]) {
    expect(await statusWith({ access_token })).toBe(401);
  }
});

test('a restart signs nobody out', async () => {
  const tokens = await newSession();
  await server.restart();
  expect(await statusWith(tokens)).toBe(200);
  expect((await refresh(tokens)).status).toBe(200);
});

test('a password change needs the old password, and signs out only the other devices', async () => {
  const user = await server.addUser();
  const tablet = await signInAs(server, user);
  const newPassword = 'some new words';

  const guessed = await user.post('/me/password', { currentPassword: 'a guess', newPassword });
  expect(guessed).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  const changed = await user.post('/me/password', { currentPassword: user.password, newPassword });
  expect(changed.status).toBe(204);

  expect((await user.get('/me')).status).toBe(200);
  expect(await statusWith(tablet)).toBe(401);
  expect((await refresh(tablet)).status).toBe(400);
  await expect(signInAs(server, user)).rejects.toThrow('403');
  await signInAs(server, { ...user, password: newPassword });
});

test('a stolen token gives no unlimited guesses at the password', async () => {
  const user = await server.addUser();
  const guess = () => user.post('/me/password', { currentPassword: 'x', newPassword: 'new words' });
  await Promise.all(Array.from({ length: 10 }, guess));
  expect((await guess()).status).toBe(429);
});

test('no password, code or token reaches the log', async () => {
  const user = await server.addUser();
  const tokens = await signInAs(server, user, { state: 'private-state' });
  await server
    .client(tokens.access_token)
    .get(`/meters/${tokens.refresh_token}?q=${user.password}`);
  await refresh((await refresh(tokens)).body);
  await refresh(tokens);

  const log = server.logs.join('');
  expect(log).toContain('a refresh token was reused');
  const secrets = [user.password, user.email, 'private-state', ...tokens.refresh_token.split('.')];
  for (const secret of [...secrets, tokens.access_token]) expect(log).not.toContain(secret);
});
