import { createHmac } from 'node:crypto';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { closeContext, openContext } from '../open-context';
import { enrollMeters } from '../meters/enroll';
import {
  basicAuth,
  connectMeter,
  connectPhone,
  entry,
  reading,
  sendReading,
  startSite,
} from '../sockets/testing/links';
import { TestSocket } from '../sockets/testing/test-socket';
import { startTestServer, type TestMeter, type TestUser } from '../testing/test-server';

const NO_FLIPS = [false, false, false, false, false, false];

const assigned = ({ serial, channels, ingestKey, claimKey }: TestMeter, owner: TestUser) => ({
  serial,
  channels,
  ingestKey,
  claimKey,
  owner: owner.email,
});

test('nothing but an enrolled serial with its own key gets past 401', async () => {
  const { server, meter } = await startSite();
  const other = await server.addMeter();
  for (const headers of [
    {},
    { authorization: `Bearer ${meter.ingestKey}` },
    { authorization: 'Basic !!!' },
    basicAuth({ ...meter, ingestKey: other.ingestKey }),
    basicAuth({ ...meter, ingestKey: meter.claimKey }),
    basicAuth({ ...meter, ingestKey: '' }),
    basicAuth({ ...meter, serial: 'SM-UNKNOWN' }),
    basicAuth({ ...meter, serial: 'SM-\0' }),
  ]) {
    await expect(TestSocket.open(`${server.url}/ingest`, headers)).rejects.toThrow('401');
  }
  expect(server.logs.join()).not.toContain(meter.ingestKey);
});

test('a log is not asked for again after its ack, even across a restart', async () => {
  const { server, clock, meter, link } = await startSite();
  expect(link.received).toEqual([
    {
      type: 'welcome',
      now: clock.now(),
      logAfter: 0,
      config: { invert: NO_FLIPS, netting: 'net' },
    },
  ]);
  const log = { type: 'log', entries: [entry(1, clock.now()), entry(2, clock.now() + 1)] };
  link.send(log);
  expect(await link.next('ack')).toEqual({ type: 'ack', upTo: 2 });
  link.send(log);
  expect(await link.next('ack')).toEqual({ type: 'ack', upTo: 2 });

  await server.restart();
  expect((await link.closed).code).toBe(1001);
  expect((await connectMeter(server, meter)).welcome.logAfter).toBe(2);
});

test('logs sent without waiting for acks are neither lost nor reordered', async () => {
  const { clock, user, meter, link } = await startSite();
  const start = clock.now();
  await clock.jump(40 * QUARTER_HOUR_MS);
  const seqs = Array.from({ length: 40 }, (_, index) => index + 1);
  for (const seq of seqs) {
    const ts = start + (seq - 1) * QUARTER_HOUR_MS;
    link.send({ type: 'log', entries: [entry(seq, ts, { importWh: seq * 100 })] });
  }
  for (const upTo of seqs) expect(await link.next('ack')).toEqual({ type: 'ack', upTo });
  const { body } = await user.get(`/meters/${meter.id}/buckets?granularity=month`);
  expect(body.totals.importWh).toBe(3900);
});

test('a log that cannot be stored is not acknowledged, nor skipped by a later one', async () => {
  const { server, clock, link } = await startSite();
  const log = (seq: number) => ({ type: 'log', entries: [entry(seq, clock.now() + seq)] });
  await sql`alter table "energyLedgers" rename to broken`.execute(server.db);
  link.send(log(1));
  expect((await link.next('error')).code).toBe('unavailable');
  await sql`alter table broken rename to "energyLedgers"`.execute(server.db);
  link.send(log(2));
  await link.roundTrip();

  await clock.advance(4000);
  expect((await link.next('welcome')).logAfter).toBe(0);
  expect(link.all('ack')).toEqual([]);
  link.send(log(1));
  expect((await link.next('ack')).upTo).toBe(1);
});

test('a refused message names its cause, and disturbs neither its link nor a watcher', async () => {
  const { server, user, link } = await startSite();
  const phone = await connectPhone(server, user);
  const log = (...entries: object[]) => ({ type: 'log', entries });
  const cases: [unknown, string, string | RegExp][] = [
    [reading({ grid: [1, 2] }), 'invalid_reading', /^grid: expected 3 values, got 2$/],
    [reading({ solar: undefined }), 'invalid_reading', 'solar: '],
    [reading({ grid: [1, '2', 3] }), 'invalid_reading', 'grid.1: '],
    [reading({ grid: [1, 1e300, 3] }), 'invalid_reading', 'grid.1: '],
    [log(), 'invalid_log', 'at least 1 entry'],
    [log(entry(2, 0), entry(1, 0)), 'invalid_log', 'ascending seq'],
    [log(entry(0, 0)), 'invalid_log', 'entries.0.seq: '],
    [log(...Array.from({ length: 1001 }, (_, i) => entry(i + 1, 0))), 'invalid_log', '1000'],
    [{ type: 'hi' }, 'unknown_type', 'type: '],
    [{ type: 'hello', rssi: 'good' }, 'invalid_hello', 'rssi: '],
    ['{"type":', 'invalid_json', 'JSON'],
    ['null', 'invalid_json', 'object'],
    ['['.repeat(100_000), 'too_deep', '8 levels'],
  ];
  for (const [message, code, cause] of cases) {
    link.send(message);
    expect(await link.next('error')).toEqual({
      type: 'error',
      code,
      message: expect.stringMatching(cause),
    });
  }
  await sendReading(link, { note: '[[[[[[[[[\\"[[[', addedByNewerFirmware: true });
  await phone.next('frame');
  expect(phone.all('frame')).toHaveLength(1);
});

test('solar values from a meter without solar channels do not reach a frame', async () => {
  const { server, user } = await startSite();
  const link = await connectMeter(server, await server.addMeter({ owner: user, channels: 3 }));
  link.send(reading());
  expect((await link.next('error')).message).toBe('solar: expected 0 values, got 3');
});

test('an older connection does not linger beside a newer, nor take it along', async () => {
  const { server, user, meter, link: older } = await startSite();
  const newer = await connectMeter(server, meter);
  expect((await older.closed).code).toBe(4409);
  await user.patch(`/meters/${meter.id}`, { netting: 'per_phase' });
  expect((await newer.next('config')).config.netting).toBe('per_phase');
});

test('config is sent when it changes, and not for a rename or a recheck', async () => {
  const { clock, user, meter, link } = await startSite();
  const invert = [false, false, false, false, false, true];
  await user.patch(`/meters/${meter.id}`, { name: 'Barn' });
  await user.patch(`/meters/${meter.id}`, { invert });
  await link.next('config');
  await clock.advance(60_000);
  await link.roundTrip();
  const config = { invert, netting: 'net' };
  // This meter has said no hello, so only a welcome makes it start a log entry.
  expect(link.received.slice(1)).toEqual([
    { type: 'config', config },
    { ...link.welcome, config },
  ]);
});

test('a meter that the command line gives an owner is welcomed again without the bus', async () => {
  const server = await startTestServer();
  const { clock } = server;
  const user = await server.addUser();
  const identity = await server.addMeter();
  const link = await connectMeter(server, identity);
  const phone = await connectPhone(server, user);
  await sendReading(link, { grid: [7, 7, 7] });
  link.send({ type: 'log', entries: [entry(5, clock.now() - 1)] });
  expect((await link.next('ack')).upTo).toBe(5);

  const settings = { ...server.context.settings, natsUrl: undefined };
  const commandLine = await openContext({ settings, clock });
  await enrollMeters(commandLine, [assigned(identity, user)]);
  await closeContext(commandLine);
  await clock.advance(30_000);

  expect((await link.next('welcome')).logAfter).toBe(5);
  await sendReading(link);
  expect((await phone.next('frame')).gridW).toBe(-1000);
});

test('a new owner, or a history started again, does not wait for the next quarter-hour', async () => {
  const { server, clock, user, meter, link } = await startSite();
  await clock.advance(1000);
  await user.post(`/meters/${meter.id}/history/restart`);
  await link.next('welcome');
  const { code } = (await user.post(`/meters/${meter.id}/transfer`)).body;
  await (await server.addUser()).post('/transfer/redeem', { code });
  await link.next('welcome');
});

test('a reservation is confirmed by its Setup-Session, not by a meter that is online anyway', async () => {
  const server = await startTestServer();
  const user = await server.addUser();
  const meter = await server.addMeter();
  const { serial } = meter;
  const link = await connectMeter(server, meter);

  const session = 'ab'.repeat(32);
  const { nonce } = (await user.post('/claims', { serial })).body;
  const proof = createHmac('sha256', Buffer.from(meter.claimKey, 'hex'))
    .update(['claim', serial, nonce, session, 6, '1.0.0'].join('\n'))
    .digest('hex');
  const claim = { serial, nonce, session, channels: 6, firmware: '1.0.0', proof, timezone: 'UTC' };
  const { id } = (await user.post('/meters', claim)).body;
  await link.next('welcome');
  await sendReading(link);
  await server.clock.advance(15_000);
  expect((await user.get(`/meters/${id}`)).body.state).toBe('provisioning');

  await connectMeter(server, meter, { 'Setup-Session': session });
  expect((await user.get(`/meters/${id}`)).body).toMatchObject({
    state: 'live',
    setupSession: session,
  });
});

test("a released meter's next owner sees no frame or chart of the last one", async () => {
  const { server, user, meter, link } = await startSite();
  await sendReading(link);
  await user.delete(`/meters/${meter.id}`);

  const buyer = await server.addUser();
  await enrollMeters(server.context, [assigned(meter, buyer)]);
  await link.next('welcome');
  const phone = await connectPhone(server, buyer);
  const { meterId } = await phone.next('state');
  const { body } = await buyer.get(`/meters/${meterId}/recent`);
  expect(new Set(body.grid.flat())).toEqual(new Set([null]));
  expect(phone.all('frame')).toEqual([]);
});

test('a link does not outlive its key', async () => {
  const { server, clock, link } = await startSite();
  await server.db.updateTable('enrollments').set({ ingestKeyHash: 'another' }).execute();
  await clock.advance(30_000);
  expect((await link.closed).code).toBe(4401);
});
