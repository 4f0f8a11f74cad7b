import { afterAll, beforeAll, expect, test } from 'vitest';
import { openSignIn, signInAs } from '../testing/browser-sign-in';
import { startSharedTestServer, type TestServer } from '../testing/test-server';
import { changeUser, confirmUser, findUserByEmail } from './users';

const password = 'a few words';
const signUp = { screen: 'sign-up' };

let server: TestServer;
beforeAll(async () => {
  server = await startSharedTestServer();
});
afterAll(() => server.close());

test.each([
  'bob@gmail,com',
  'bob@gmailcom',
  'bob@gmail..com',
  'bob@gmail.com.',
  'bob@gmail.c',
  'bob@-gmail.com',
  'bob.@gmail.com',
  'bob,ann@gmail.com',
  '<bob@gmail.com>',
  'mailto:bob@gmail.com',
  'bob\u200b@gmail.com',
])('%j does not register', async (email) => {
  const page = await (await openSignIn(server, signUp)).submit({ email, password });
  expect([page.status, page.body]).toEqual([400, expect.stringContaining('Enter an email')]);
});

test.each(["o'neil+meters@mail.example.co.uk", 'राम@डाक.भारत', 'a@example.xn--p1ai'])(
  '%j registers',
  async (email) => {
    expect((await signInAs(server, { email, password }, signUp)).access_token).toBeTruthy();
  },
);

test('an accent is the same letter however a keyboard encodes it', async () => {
  await signInAs(server, { email: 'Zoe\u0308@example.com', password }, signUp);
  const { access_token } = await signInAs(server, { email: 'zo\u00eb@example.com', password });
  expect((await server.client(access_token).get('/me')).body.email).toBe('zo\u00eb@example.com');
});

test.each(['old@gmailcom', 'noe\u0308l@example.com'])(
  'an account that was stored as %j still signs in',
  async (email) => {
    const user = await server.addUser();
    await changeUser(server.db, user.id, { email });
    expect((await signInAs(server, { ...user, email })).access_token).toBeTruthy();
  },
);

test.each(['\u200b', ' \u2060\u200d ', '\u3164', '\u2800', '\ufe0f'])(
  '%j is no name for a meter or a person',
  async (name) => {
    const owner = await server.addUser();
    const meter = await server.addMeter({ owner });
    const { body } = await owner.patch(`/meters/${meter.id}`, { name });
    expect(body.message).toBe('name: must not be empty');
    expect((await owner.patch('/me', { displayName: name })).status).toBe(400);
    expect((await owner.patch(`/meters/${meter.id}`, { name: `🏠${name}` })).status).toBe(200);
  },
);

test('a meter is not assigned to an address that anyone could have signed up with', async () => {
  const owner = { email: 'customer@example.com', password };
  const squatter = server.client((await signInAs(server, owner, signUp)).access_token);
  await expect(server.addMeter({ owner })).rejects.toThrow(/never verified.*user confirm/);
  expect((await squatter.get('/meters')).body).toEqual([]);

  await confirmUser(server.db, (await findUserByEmail(server.db, owner.email))!.id);
  expect((await server.addMeter({ owner })).id).not.toBe('');
});
