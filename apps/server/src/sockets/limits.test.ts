import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { CONNECTIONS_PER_MINUTE, MAX_MESSAGE_BYTES } from '../ingest/limits';
import { MAX_ALL_METER_SOCKETS_PER_ACCOUNT, MAX_UNAUTHENTICATED_PER_ADDRESS } from '../live/limits';
import {
  basicAuth,
  connectMeter,
  connectPhone,
  dialPhone,
  entry,
  reading,
  sendReading,
  startSite,
} from './testing/links';
import { TestSocket } from './testing/test-socket';

const times = (count: number) => Array.from({ length: count }, (_, index) => index);

test("a meter's oversized message is not cut off without a reason", async () => {
  const { link } = await startSite();
  link.send(reading({ padding: 'x'.repeat(MAX_MESSAGE_BYTES) }));
  expect((await link.closed).code).toBe(1009);
  expect(link.received.at(-1)).toEqual({
    type: 'error',
    code: 'too_large',
    message: 'a message may be at most 524288 bytes',
  });
});

test('the largest honest log is not too large, and back-fill is not too frequent', async () => {
  const { link } = await startSite();
  const huge = Number.MAX_SAFE_INTEGER;
  const fields = { epoch: huge, importWh: huge, exportWh: huge, solarWh: huge };
  for (const message of times(30)) {
    const entries = times(1000).map((index) => entry(message * 1000 + index + 1, 0, fields));
    link.send({ type: 'log', entries });
    expect((await link.next('ack')).upTo).toBe((message + 1) * 1000);
  }
});

test.for([
  ['readings', (link: TestSocket) => link.send(reading())],
  ['nonsense', (link: TestSocket) => link.send('?')],
  ['pings', (link: TestSocket) => link.roundTrip()],
] as const)('a flood of %s ends only the link that sent it', async ([, send]) => {
  const { server, user, link } = await startSite();
  const neighbour = await connectMeter(server, await server.addMeter({ owner: user }));
  for (let count = 0; count < 1100 && link.isOpen; count++) await send(link);
  expect((await link.closed).code).toBe(4429);
  expect(link.all('error').at(-1).code).toBe('rate_limited');
  await sendReading(neighbour);
  expect(neighbour.isOpen).toBe(true);
});

test('readings that piled up behind a 15-minute stall are not taken for a flood', async () => {
  const { clock, link } = await startSite();
  for (const stall of times(2)) {
    for (const second of times(900)) link.send(reading({ ts: stall + second }));
    await link.roundTrip();
    await clock.advance(20_000);
  }
  expect(link.all('error')).toEqual([]);
});

test('reconnecting does not get a meter a fresh allowance for ever', async () => {
  const { server, meter } = await startSite();
  const open = () => TestSocket.open(`${server.url}/ingest`, basicAuth(meter));
  for (let count = 1; count < CONNECTIONS_PER_MINUTE; count++) await open();
  await expect(open()).rejects.toThrow('429');
});

test('wrong keys from an address do not lock out the good meters behind it', async () => {
  const { server, meter } = await startSite();
  const open = () =>
    TestSocket.open(`${server.url}/ingest`, basicAuth({ ...meter, ingestKey: '' }));
  await Promise.allSettled(times(300).map(open));
  await expect(open()).rejects.toThrow('429');
  await connectMeter(server, meter);
});

test.for([
  ['oversized', JSON.stringify({ type: 'auth', token: 'x'.repeat(5000) }), 1009],
  ['deeply nested', '['.repeat(1000), 4400],
  ['unknown', '{"type":"subscribe"}', 4400],
] as const)("a phone's %s message closes its socket", async ([, message, code]) => {
  const { server, user } = await startSite();
  const phone = await connectPhone(server, user);
  phone.send(message);
  expect((await phone.closed).code).toBe(code);
});

test('a phone cannot have tokens checked without limit', async () => {
  const { server, user } = await startSite();
  const phone = await connectPhone(server, user);
  for (let count = 0; count < 100; count++) phone.send({ type: 'auth', token: user.token });
  expect((await phone.closed).code).toBe(4429);
});

test('sockets that never authenticate do not pile up', async () => {
  const { server, clock, user } = await startSite();
  const idle: TestSocket[] = [];
  while (idle.length < MAX_UNAUTHENTICATED_PER_ADDRESS) {
    idle.push(await TestSocket.open(`${server.url}/live`));
  }
  await expect(TestSocket.open(`${server.url}/live`)).rejects.toThrow('429');
  await clock.advance(10_000);
  await Promise.all(idle.map(({ closed }) => closed));
  await connectPhone(server, user);
});

test('one account cannot multiply its frames without limit', async () => {
  const { server, user } = await startSite();
  await Promise.all(times(MAX_ALL_METER_SOCKETS_PER_ACCOUNT).map(() => connectPhone(server, user)));
  expect((await (await dialPhone(server, user.token)).closed).code).toBe(4429);
});

test('an upgrade on another path is refused, not left hanging', async () => {
  const { server } = await startSite();
  await expect(TestSocket.open(`${server.url}/meters`)).rejects.toThrow('404');
});

test('an API call that offers HTTP/2 is not mistaken for a socket', async () => {
  const { server, user, meter } = await startSite();
  const call = request(`${server.url}/meters/${meter.id}`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${user.token}`,
      'content-type': 'application/json',
      connection: 'Upgrade, HTTP2-Settings',
      upgrade: 'h2c',
    },
  }).end(JSON.stringify({ name: 'Café' }));
  const [response] = await once(call, 'response');
  expect(await json(response)).toMatchObject({ name: 'Café' });
});
