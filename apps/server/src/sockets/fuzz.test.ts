import type { Socket } from 'node:net';
import { toMeterSchema } from '@smart-meter/core/link/meter-link';
import { toPhoneSchema } from '@smart-meter/core/link/phone-link';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestServer } from '../testing/test-server';
import {
  connectMeter,
  connectPhone,
  entry,
  reading,
  sendReading,
  startSite,
} from './testing/links';
import { TestSocket } from './testing/test-socket';

const seed = Number(process.env.FUZZ_SEED ?? 1);
const scale = Number(process.env.FUZZ_SCALE ?? 1);
const sample = <Value>(arbitrary: fc.Arbitrary<Value>, count: number) =>
  fc.sample(arbitrary, { seed, numRuns: count * scale });

const NOW = Date.parse('2027-01-06T12:00:00Z');
const number = fc.oneof(
  fc.double(),
  fc.maxSafeInteger(),
  fc.nat(),
  fc.constantFrom(0, -1, 2 ** 31, 2 ** 32, Number.MAX_SAFE_INTEGER, 8.64e15 + 1, NOW),
);
const anything = fc.oneof(number, fc.array(number, { maxLength: 4 }), fc.jsonValue());

/** `valid` with one field replaced, which reaches much further than random bytes do. */
const mutated = (valid: object) =>
  fc
    .tuple(fc.constantFrom(...Object.keys(valid), '__proto__', 'constructor'), anything)
    .map(([field, value]) => ({ ...valid, [field]: value }));

const asBytes = (messages: fc.Arbitrary<unknown>) => {
  const whole = messages.map((message) => Buffer.from(JSON.stringify(message)));
  const cut = fc.tuple(whole, fc.nat(200)).map(([bytes, length]) => bytes.subarray(0, length));
  const noise = fc.uint8Array().map((bytes) => Buffer.from(bytes));
  return fc.oneof({ arbitrary: whole, weight: 8 }, cut, noise);
};

const faultsOf = (server: TestServer) => server.logs.filter((line) => JSON.parse(line).level >= 50);

test('no message of a meter fails the server or puts a malformed frame on a phone', async () => {
  const { server, clock, user, meter, link } = await startSite();
  const phone = await connectPhone(server, user);
  await user.post('/alert-rules', {
    meterId: meter.id,
    kind: 'import_above',
    thresholdW: 0,
    enabled: true,
  });
  let seq = 0;
  const messages = fc.oneof(
    mutated(reading({ volts: [230, 230, 230], amps: [1, 1, 1], pf: [1, 1, 1] })),
    mutated(entry(1, NOW)).map((changed) => {
      const isUntouched = (field: string, value: number) => (changed as any)[field] === value;
      seq++;
      const ts = isUntouched('ts', NOW) ? { ts: NOW + seq * 10 } : {};
      return { type: 'log', entries: [{ ...changed, ...ts, seq }] };
    }),
    mutated({ type: 'log', entries: [] }),
    fc.jsonValue(),
  );
  for (const [index, bytes] of sample(asBytes(messages), 1500).entries()) {
    link.ws.send(bytes);
    if (index % 100 > 0) continue;
    await link.roundTrip();
    await clock.advance(5000);
  }
  link.send({ type: 'log', entries: [entry(seq + 1, clock.now())] });
  while ((await link.next('ack')).upTo !== seq + 1);

  expect(faultsOf(server)).toEqual([]);
  expect(phone.all('frame').length).toBeGreaterThan(10);
  for (const message of link.received) toMeterSchema.parse(message);
  for (const message of phone.received) toPhoneSchema.parse(message);
  for (const path of ['recent', 'insights', 'buckets?granularity=hour']) {
    expect((await user.get(`/meters/${meter.id}/${path}`)).status).toBe(200);
  }
});

test('no message of a phone fails the server or gets it a frame', async () => {
  const { server, user, meter, link } = await startSite();
  await sendReading(link);
  const forged = fc
    .tuple(fc.nat(user.token.length - 2), fc.string({ minLength: 2, unit: 'binary' }))
    .map(([at, text]) => ({
      type: 'auth',
      token: user.token.slice(0, at) + text + user.token.slice(at + 1),
    }));
  const messages = fc.oneof(forged, mutated({ type: 'auth', token: '' }), fc.jsonValue());
  const query = fc.oneof(fc.constantFrom('', `meter=${meter.id}`), fc.webQueryParameters());
  for (const [search, bytes] of sample(fc.tuple(query, asBytes(messages)), 300)) {
    const phone = await TestSocket.open(`${server.url}/live?${search}`);
    phone.ws.send(bytes);
    expect((await phone.closed).code).toBe(4401);
    expect(phone.received).toEqual([]);
  }
  expect(faultsOf(server)).toEqual([]);
});

test('bytes that break the WebSocket framing end only their own socket', async () => {
  const { server, clock, user, meter } = await startSite();
  for (const bytes of sample(fc.uint8Array({ minLength: 2, maxLength: 300 }), 60)) {
    for (const victim of [await connectMeter(server, meter), await connectPhone(server, user)]) {
      ((victim.ws as any)._socket as Socket).end(bytes);
      await victim.closed;
    }
    await clock.advance(1000);
  }
  const phone = await connectPhone(server, user);
  await sendReading(await connectMeter(server, meter));
  await phone.next('frame');
  expect(faultsOf(server)).toEqual([]);
});
