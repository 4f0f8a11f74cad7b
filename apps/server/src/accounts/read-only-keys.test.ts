import { MAX_KEYS_PER_ACCOUNT } from '@smart-meter/core/api/keys';
import { PHONE_CLOSE } from '@smart-meter/core/link/phone-link';
import { expect, test } from 'vitest';
import { dialPhone } from '../sockets/testing/links';
import { allRoutes, withAnyIds } from '../testing/all-routes';
import { dumpTables } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';

async function withKey(env = {}) {
  const server = await startTestServer({ env });
  const user = await server.addUser();
  const { id, key } = (await user.post('/me/keys', { name: 'Home Assistant' })).body;
  return { server, user, id, key, script: server.client(key) };
}

test('a key reads what its account can, is shown once, and stops when it is revoked', async () => {
  const { server, user, id, key, script } = await withKey();
  const mine = await server.addMeter({ owner: user });
  const theirs = await server.addMeter({ owner: await server.addUser() });
  const listed = async () => (await user.get('/me/keys')).body;
  expect(await listed()).toMatchObject([{ id, name: 'Home Assistant', lastUsedAt: null }]);

  expect((await script.get(`/meters/${mine.id}/now`)).status).toBe(200);
  expect((await script.get(`/meters/${theirs.id}/now`)).status).toBe(404);
  expect(await listed()).toMatchObject([
    { lastUsedAt: new Date(server.clock.now()).toISOString() },
  ]);
  expect(JSON.stringify([await listed(), await dumpTables(server.db), server.logs])).not.toContain(
    key,
  );

  await user.delete(`/me/keys/${id}`);
  expect((await script.get('/meters')).status).toBe(401);
});

test('no route takes a write with a key, and it opens no socket', async () => {
  const { server, key, script } = await withKey();
  for (const { name, method, path, isOpen } of await allRoutes(server)) {
    if (isOpen || method === 'GET') continue;
    const { status, body } = await script.call(method, withAnyIds(path));
    expect([status, body.code], name).toEqual([403, 'forbidden']);
  }
  expect((await (await dialPhone(server, key)).closed).code).toBe(PHONE_CLOSE.unauthorized);
});

test('a key does not outlive the password with which it was made', async () => {
  const { user, script } = await withKey();
  await user.post('/me/password', { currentPassword: user.password, newPassword: 'another one' });
  expect((await script.get('/meters')).status).toBe(401);
});

test('a script in a loop does not lock its owner out', async () => {
  const { user, script } = await withKey({ API_CALLS_PER_MINUTE: '3' });
  for (let call = 0; call < 3; call++) await script.get('/meters');
  expect((await script.get('/meters')).status).toBe(429);
  expect((await user.get('/meters')).status).toBe(200);
});

test('keys do not pile up', async () => {
  const { user } = await withKey();
  const more = Array.from({ length: MAX_KEYS_PER_ACCOUNT }, () =>
    user.post('/me/keys', { name: 'More' }),
  );
  expect((await Promise.all(more)).filter(({ status }) => status === 409)).toHaveLength(1);
});
