import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { openSignIn, signInAs } from '../testing/browser-sign-in';
import { startSharedTestServer, type TestServer, type TestUser } from '../testing/test-server';
import { setPassword } from './password-change';
import { sessionIdOf } from './sessions';

const NEW_PASSWORD = 'a new password';

let server: TestServer;
beforeAll(async () => {
  server = await startSharedTestServer();
});
afterAll(() => server.close());

const change = (user: TestUser, currentPassword = user.password) =>
  user.post('/me/password', { currentPassword, newPassword: NEW_PASSWORD });
const reset = (user: TestUser) => setPassword(server.context, user.id, NEW_PASSWORD);

describe.each([
  ['changed', (user: TestUser) => change(user)],
  ['reset', reset],
])('when a password is %s', (_how, replace) => {
  test('whoever signs in back to back with the old one is left with no session', async () => {
    for (let trial = 0; trial < 3; trial++) {
      const user = await server.addUser();
      const tokens: string[] = [];
      let isReplaced = false;
      const intruding = (async () => {
        while (!isReplaced) {
          const session = await signInAs(server, user).catch(() => undefined);
          if (session?.access_token) tokens.push(session.access_token);
        }
      })();
      await expect.poll(() => tokens.length, { interval: 5 }).toBeGreaterThan(0);
      await replace(user);
      isReplaced = true;
      await intruding;
      for (const token of tokens) expect((await server.client(token).get('/me')).status).toBe(401);
    }
  });

  test('a sign-in code that was stored just after it gives no session', async () => {
    const user = await server.addUser();
    const browser = await openSignIn(server);
    const { code } = await browser.submit(user);
    const codes = server.db.selectFrom('authorizationCodes').selectAll();
    const late = await codes.where('userId', '=', user.id).execute();
    await replace(user);
    await server.db.insertInto('authorizationCodes').values(late).execute();

    expect((await browser.exchange(code)).body.error).toBe('invalid_grant');
  });

  test('a transfer code from before it hands nothing over', async () => {
    const [user, intruder] = [await server.addUser(), await server.addUser()];
    const meter = await server.addMeter({ owner: user });
    const { code } = (await user.post(`/meters/${meter.id}/transfer`)).body;
    await replace(user);

    expect((await intruder.post('/transfer/redeem', { code })).body.code).toBe('invalid_code');
  });
});

test("an intruder's change that began before a reset does not overwrite it", async () => {
  const user = await server.addUser();
  const sessionId = sessionIdOf((await signInAs(server, user)).refresh_token);
  await reset(user);

  const late = setPassword(server.context, user.id, 'the intruder’s', {
    userId: user.id,
    sessionId,
  });
  await expect(late).rejects.toThrow('session has ended');
  await signInAs(server, { email: user.email, password: NEW_PASSWORD });
});

test("105 guesses at one account stop neither a neighbour nor its owner's change", async () => {
  const [user, neighbour] = [await server.addUser(), await server.addUser()];
  const browser = await openSignIn(server);
  const guess = () => browser.submit({ ...user, password: 'a guess' });
  await Promise.all(Array.from({ length: 105 }, guess));
  expect((await browser.submit(user)).status).toBe(429);

  await signInAs(server, neighbour);
  expect((await change(user)).status).toBe(204);
  await signInAs(server, { email: user.email, password: NEW_PASSWORD });
});

test("an operator's reset lifts the lock", async () => {
  const user = await server.addUser();
  const browser = await openSignIn(server);
  for (let count = 0; count < 10; count++) await browser.submit({ ...user, password: 'a guess' });
  expect((await browser.submit(user)).status).toBe(429);

  await reset(user);
  await signInAs(server, { email: user.email, password: NEW_PASSWORD });
});

test("a stolen session's guesses are limited, and do not stop the change that ends it", async () => {
  const user = await server.addUser();
  const thief = { ...user, ...server.client((await signInAs(server, user)).access_token) };
  for (let count = 0; count < 10; count++) await change(thief, 'a guess');

  expect((await change(thief)).status).toBe(429);
  expect((await change(user)).status).toBe(204);
});
