import { SECOND_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { allRoutes, withAnyIds } from '../testing/all-routes';
import { readAnswer } from '../testing/api-client';
import { startTestServer } from '../testing/test-server';
import { createAddressOf } from './client-address';
import { RateLimit } from './rate-limit';

async function prepare() {
  const server = await startTestServer();
  const user = await server.addUser();
  const routes = (await allRoutes(server)).filter(
    ({ path }) => !/^\/auth\/(authorize|forgot|reset|confirm)$/.test(path),
  );
  const send = async (method: string, path: string, body: string, type = 'application/json') => {
    const headers = { authorization: `Bearer ${user.token}`, 'content-type': type };
    return readAnswer(await fetch(server.url + path, { method, headers, body }));
  };
  return { server, user, send, writes: routes.filter(({ method }) => method !== 'GET') };
}

/** It takes another database's record as it is, which is large and has fields of no use here. */
const URDB_ROUTE = 'POST /tariffs/from-urdb';
const URDB_BYTES = 1024 * 1024;

test('no route takes an oversized, deeply nested or malformed body', async () => {
  const { send, writes } = await prepare();
  const cases = [
    ['['.repeat(30_000) + ']'.repeat(30_000), 400, 'at most 8 levels'],
    ['{"name":', 400, 'not valid JSON'],
    ['{"__proto__":{"admin":true}}', 400, 'not valid JSON'],
  ] as const;
  for (const { name, method, path, operation } of writes) {
    const limit = name === URDB_ROUTE ? URDB_BYTES : 65_536;
    const tooLarge = [
      JSON.stringify({ name: 'x'.repeat(limit) }),
      413,
      `at most ${limit} bytes`,
    ] as const;
    for (const [text, expected, cause] of [tooLarge, ...cases]) {
      const { status, body } = await send(method, withAnyIds(path), text);
      expect([status, body.message], name).toEqual([expected, expect.stringContaining(cause)]);
    }
    const otherType = operation.requestBody?.content['text/csv'] ? 'image/png' : 'text/plain';
    expect((await send(method, withAnyIds(path), 'hello', otherType)).status, name).toBe(415);
  }
});

test('no route behind a token lets an unknown field pass', async () => {
  const { writes } = await prepare();
  for (const { name, isOpen, operation } of writes) {
    const schema = operation.requestBody?.content['application/json']?.schema;
    if (schema && !isOpen && name !== URDB_ROUTE)
      expect(schema.additionalProperties, name).toBe(false);
  }
});

test('no value in any field or id makes the server fail', async () => {
  const { server, user, send, writes } = await prepare();
  const meter = await server.addMeter({ owner: user });
  const awkward = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.constantFrom('\0', '\ud800', 1e308, ''),
  );
  for (const { name, method, path, operation } of writes) {
    const schema = operation.requestBody?.content['application/json']?.schema;
    if (!schema?.properties) continue;
    const fields = Object.keys(schema.properties);
    const bodies = fc.dictionary(fc.constantFrom(...fields), awkward, { maxKeys: 2 });
    for (const body of fc.sample(bodies, { seed: 7, numRuns: 30 })) {
      const answer = await send(method, path.replace('{id}', meter.id), JSON.stringify(body));
      expect(answer.status, `${name} ${JSON.stringify(body)}`).toBeLessThan(500);
    }
  }
  for (const path of [
    '/meters/%00',
    '/meters/%E0%A4%A',
    `/meters/${'x'.repeat(600)}`,
    '/nothing',
  ]) {
    const { status, body } = await user.get(path);
    expect([400, 404], path).toContain(status);
    expect(Object.keys(body), path).toEqual(['code', 'message']);
  }
});

test('oversized headers are refused with the limit', async () => {
  const { status, body } = await (await startTestServer()).client('x'.repeat(20_000)).get('/me');
  expect([status, body.message]).toEqual([431, expect.stringContaining('at most 16384 bytes')]);
});

test('a call without a body is not refused for naming a content type', async () => {
  const { server, user, send } = await prepare();
  const { id } = await server.addMeter({ owner: user });
  expect((await send('POST', `/meters/${id}/transfer`, '')).status).toBe(200);
});

test("one account's flood is refused, and slows no other account at its address", async () => {
  const server = await startTestServer({ env: { API_CALLS_PER_MINUTE: '60' } });
  const [busy, calm] = [await server.addUser(), await server.addUser()];
  const burst = await Promise.all(Array.from({ length: 62 }, () => busy.get('/me')));

  const refused = burst.filter(({ status }) => status === 429);
  expect(refused.map(({ headers }) => headers.get('retry-after'))).toEqual(['1', '1']);
  expect((await calm.get('/me')).status).toBe(200);
  await server.clock.advance(SECOND_MS);
  expect((await busy.get('/me')).status).toBe(200);
});

test('bad tokens are limited by address, and do not shut out a good one there', async () => {
  const { server, user } = await prepare();
  for (let count = 0; count < 300; count++) await server.client('bad').get('/me');
  expect((await server.client('bad').get('/me')).status).toBe(429);
  expect((await server.client().post('/auth/refresh', { refresh_token: 'bad' })).status).toBe(429);
  for (let count = 0; count < 500; count++) expect((await user.get('/me')).status).toBe(200);
});

test('rounding never makes a limit allow more or fewer than its count at once', () => {
  const property = fc.property(fc.integer({ min: 1, max: 7000 }), (count) => {
    const limit = new RateLimit(new ManualClock(), count, 60_000);
    let taken = 0;
    while (limit.take('key') === 0) taken++;
    return taken === count;
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test.each([
  ['a forged header', [], '198.51.100.7', '192.0.2.1', '198.51.100.7'],
  ['a forged hop before the proxy', ['10.0.0.0/8'], '10.0.0.1', '1.1.1.1, 192.0.2.1', '192.0.2.1'],
  ['another address of one IPv6 network', [], '2001:db8:0:1::99', '', '8193:3512:0:1'],
  ['an IPv4 address in IPv6 form', [], '::ffff:192.0.2.1', '', '192.0.2.1'],
])('%s does not escape the limits', (_name, proxies, remoteAddress, forwarded, counted) => {
  const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwarded } };
  expect(createAddressOf(proxies)(request as never)).toBe(counted);
});
