import { expect, test, vi, onTestFinished } from 'vitest';
import { claimProof } from '@smart-meter/provisioning/claim';
import { createMemoryApi, fixedTokens } from '../../mobile/src/testing/memory-api/memoryApi';
import { startTestServer } from './testing/test-server';

// The app's tests run against in-memory routes. This sends both the same calls and compares them.

type Send = (method: string, path: string, body?: object) => Promise<{ status: number; body: any }>;
interface Backend {
  owner: Send;
  buyer: Send;
  stranger: Send;
  meterId: string;
}

const PASSWORD = 'correct horse';
const BOXED = { serial: 'SM-BOXED', channels: 3 } as const;
/** Made up by each backend, so only their types are compared. */
const OWN_FIELDS = /^(id|meterId|ownerId|authSubject|nonce|code|firmware)$/;

async function collectReplies(
  { owner, buyer, stranger, meterId }: Backend,
  claimKey: string,
  password: string,
) {
  const transcript: unknown[] = [];
  async function call(send: Send, method: string, path: string, request?: object) {
    const { status, body } = await send(method, path, request);
    // Of an error, the app reads the code.
    const answer = JSON.parse(
      JSON.stringify(status >= 400 ? body.code : body || null, (key, value) =>
        OWN_FIELDS.test(key) ? typeof value : value,
      ),
    );
    transcript.push({ step: transcript.length, method, status, answer });
    return body;
  }
  const meter = `/meters/${meterId}`;

  await call(stranger, 'get', '/me');
  await call(stranger, 'post', '/auth/refresh', { refresh_token: 'unknown' });
  await call(owner, 'patch', '/me', { displayName: ' Ada ', currency: 'chf' });
  await call(owner, 'get', '/me');
  await call(owner, 'post', '/me/password', { currentPassword: 'wrong', newPassword: PASSWORD });

  await call(owner, 'patch', meter, { name: 'Barn' });
  await call(owner, 'patch', meter, { name: '' });
  await call(owner, 'get', '/meters');
  await call(buyer, 'get', meter);
  await call(owner, 'post', `${meter}/history/restart`, {});

  for (const range of [
    'quarter_hour',
    'hour',
    'day',
    'month',
    'day&from=2024-02-27&to=2024-03-02',
    'week',
  ]) {
    await call(owner, 'get', `${meter}/buckets?granularity=${range}`);
  }
  await call(owner, 'get', `${meter}/insights`);
  await call(owner, 'get', `${meter}/tariff`);
  await call(owner, 'put', `${meter}/tariff`, {
    currency: 'eur',
    importPrice: 0.3,
    exportPrice: '0.08',
  });
  await call(owner, 'get', `${meter}/tariffs`);

  const rule = { meterId, kind: 'import_above', thresholdW: 500, enabled: true };
  const { id: ruleId } = await call(owner, 'post', '/alert-rules', rule);
  await call(owner, 'post', '/alert-rules', { ...rule, thresholdW: -1 });
  await call(owner, 'post', '/alert-rules', { ...rule, kind: 'solar_below_expected' });
  await call(buyer, 'post', '/alert-rules', rule);
  await call(owner, 'patch', `/alert-rules/${ruleId}`, { kind: 'meter_offline', enabled: false });
  await call(owner, 'get', '/alert-rules');
  await call(buyer, 'delete', `/alert-rules/${ruleId}`);
  await call(owner, 'delete', `/alert-rules/${ruleId}`);
  await call(owner, 'post', '/alert-rules', rule);
  await call(owner, 'get', '/alert-events?limit=100');
  await call(owner, 'post', '/alert-events/read', { ids: [] });
  await call(owner, 'put', '/device-tokens', { token: 'installation', platform: 'ios' });
  await call(owner, 'delete', '/device-tokens/installation');

  const { code: voided } = await call(owner, 'post', `${meter}/transfer`, {});
  const { code } = await call(owner, 'post', `${meter}/transfer`, {});
  await call(buyer, 'post', '/transfer/redeem', { code: voided });
  await call(owner, 'post', '/transfer/redeem', { code });
  await call(buyer, 'post', '/transfer/redeem', { code, serial: BOXED.serial });
  await call(buyer, 'post', '/transfer/redeem', { code: code.toLowerCase() });
  await call(buyer, 'get', `${meter}/tariff`);
  await call(owner, 'get', '/alert-rules');
  await call(buyer, 'delete', meter);
  await call(buyer, 'get', '/meters');

  for (const [user, key] of [
    [owner, '00'.repeat(32)],
    [owner, claimKey],
    [buyer, claimKey],
  ] as const) {
    const { nonce } = await call(user, 'post', '/claims', { serial: BOXED.serial });
    const claim = { ...BOXED, nonce, session: 'ab'.repeat(32), firmware: '1.4.2' };
    await call(user, 'post', '/meters', {
      ...claim,
      proof: claimProof(key, claim),
      timezone: 'UTC',
    });
  }

  await call(owner, 'post', '/me/password', { currentPassword: password, newPassword: PASSWORD });
  await call(owner, 'delete', '/me');
  await call(owner, 'get', '/me');
  return transcript;
}

test("the app's in-memory routes do not drift from the server's", async () => {
  const server = await startTestServer();
  const [owner, buyer] = [await server.addUser('owner@example.com'), await server.addUser()];
  const { id, serial } = await server.addMeter({ owner, channels: 3, timezone: 'UTC' });
  const { claimKey } = await server.addMeter(BOXED);
  const overHttp =
    (client: any): Send =>
    (method, path, body) =>
      client[method](path, body);
  const real = await collectReplies(
    {
      owner: overHttp(owner),
      buyer: overHttp(buyer),
      stranger: overHttp(server.client()),
      meterId: id,
    },
    claimKey,
    owner.password,
  );

  vi.useFakeTimers({ now: server.clock.now(), toFake: ['Date'] });
  onTestFinished(() => void vi.useRealTimers());
  const api = createMemoryApi();
  api.state.claimKeys.set(BOXED.serial, claimKey);
  const inMemory =
    (userId: string): Send =>
    async (method, address, body) => {
      const { pathname: path, searchParams } = new URL(address, server.url);
      const query = Object.fromEntries(searchParams);
      return api.request({ method, path, query, body, token: fixedTokens(userId).access_token });
    };
  const standIn = await collectReplies(
    {
      owner: inMemory(api.user.id),
      buyer: inMemory(api.addUser(buyer.email).id),
      stranger: inMemory('nobody'),
      meterId: api.addMeter({ serial, kind: 'three_phase' }).id,
    },
    claimKey,
    api.user.password,
  );

  expect(standIn).toEqual(real);
});
