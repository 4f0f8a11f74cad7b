import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { connectMeter, sendReading, startSite } from '../sockets/testing/links';
import { eventually } from '../sockets/testing/test-socket';
import { claim, setUp } from '../testing/claiming';
import {
  dumpTables,
  addUsedAccount,
  HISTORY_WH,
  lifetimeSolarWh,
  logSteadily,
  TARIFF,
} from '../testing/used-account';
import { startTestServer } from '../testing/test-server';
import { enrollMeters } from './enroll';
import { releaseMeter } from './ownership';

async function prepare() {
  const server = await startTestServer();
  const account = await addUsedAccount(server);
  const path = `/meters/${account.meter.id}`;
  const before = (await account.user.get(path)).body;
  async function logAnHour() {
    const from = server.clock.now();
    await server.clock.jump(HOUR_MS);
    await logSteadily(server, account.meter, from, from + HOUR_MS);
  }
  return { server, ...account, path, before, logAnHour, other: await server.addUser() };
}

test("a transfer keeps name, tariff and history, but not the seller's rules and events", async () => {
  const { user, other, meter, code, path, before } = await prepare();
  const { body } = await other.post('/transfer/redeem', { code });

  expect(body).toEqual({ ...before, ownerId: other.id });
  expect(await lifetimeSolarWh(other, meter.id)).toBe(HISTORY_WH);
  const tariff = (await other.get(`${path}/tariff`)).body;
  expect(tariff).toMatchObject({ currency: 'EUR', needsConfirmation: true });
  for (const account of [user, other]) {
    expect((await account.get('/alert-rules')).body).toEqual([]);
    expect((await account.get('/alert-events')).body).toEqual([]);
  }
  expect((await user.get(path)).status).toBe(404);
});

test("deleting the seller's account does not take a transferred meter with it", async () => {
  const { user, other, meter, code } = await prepare();
  await other.post('/transfer/redeem', { code });
  await user.delete('/me');
  expect(await lifetimeSolarWh(other, meter.id)).toBe(HISTORY_WH);
});

test.each(['its owner', 'support'])(
  'a meter deleted by %s is free at once, and the next owner sees nothing of its past',
  async (who) => {
    const { server, user, other, meter, path, logAnHour } = await prepare();
    if (who === 'support') await releaseMeter(server.context, meter.serial);
    else expect((await user.delete(path)).status).toBe(204);
    expect((await user.get(path)).status).toBe(404);
    expect((await user.get('/alert-rules')).body).toEqual([]);

    await server.clock.jump(HOUR_MS);
    const next = await setUp(server, other, meter);
    await logAnHour();
    expect(next.id).not.toBe(meter.id);
    expect(next).toMatchObject({ name: meter.serial, co2GramsPerKWh: null });
    expect(await lifetimeSolarWh(other, next.id)).toBe(800);
    expect((await other.get(`/meters/${next.id}/tariff`)).status).toBe(404);
  },
);

test('added again within 30 days, a meter has its history, but no energy from between', async () => {
  const { server, user, other, meter, path, before, logAnHour } = await prepare();
  await user.delete(path);
  const interim = await setUp(server, other, meter);
  await logAnHour();
  await other.delete(`/meters/${interim.id}`);
  await server.clock.jump(29 * DAY_MS);

  const again = await setUp(server, user, meter);
  await logAnHour();
  expect(again).toMatchObject({ id: meter.id, createdAt: before.createdAt });
  expect(await lifetimeSolarWh(user, meter.id)).toBe(HISTORY_WH + 800);
  expect((await user.get(`${path}/tariff`)).status).toBe(404);
  expect((await user.get('/alert-rules')).body).toEqual([]);

  await server.clock.jump(2 * DAY_MS);
  expect(await lifetimeSolarWh(user, meter.id)).toBe(HISTORY_WH + 800);
});

test('enrolling a deleted meter for its owner brings the history back too', async () => {
  const { server, user, meter, path } = await prepare();
  await user.delete(path);
  const { id, ...identity } = meter;
  await enrollMeters(server.context, [{ ...identity, owner: user.email }]);
  await server.clock.jump(31 * DAY_MS);
  expect(await lifetimeSolarWh(user, id)).toBe(HISTORY_WH);
});

test('an abandoned attempt to add it again neither loses nor prolongs the history', async () => {
  const { server, user, meter, path } = await prepare();
  await user.delete(path);
  await server.clock.jump(20 * DAY_MS);
  await claim(user, meter);
  await server.clock.jump(15 * MINUTE_MS);
  expect((await user.get(path)).status).toBe(404);

  await claim(user, meter);
  expect(await lifetimeSolarWh(user, meter.id)).toBe(HISTORY_WH);
  await user.delete(path);
  await server.clock.jump(10 * DAY_MS);
  expect(JSON.stringify(await dumpTables(server.db))).not.toContain(meter.id);
});

test('history that is due for its purge does not come back', async () => {
  const { server, user, meter, path } = await prepare();
  await user.delete(path);
  await server.clock.jump(30 * DAY_MS - MINUTE_MS);
  await server.clock.jump(MINUTE_MS);
  expect((await setUp(server, user, meter)).id).not.toBe(meter.id);
});

test('a restarted history shows nothing earlier, and keeps the tariff', async () => {
  const { server, user, meter, path, logAnHour } = await prepare();
  await server.clock.jump(HOUR_MS);
  const { body } = await user.post(`${path}/history/restart`);
  expect(Date.parse(body.createdAt)).toBe(server.clock.now());

  await logAnHour();
  expect(await lifetimeSolarWh(user, meter.id)).toBe(800);
  expect((await user.get(`${path}/tariff`)).body.currency).toBe(TARIFF.currency);
});

test('releasing a mistyped serial is not reported as done', async () => {
  const server = await startTestServer();
  await expect(releaseMeter(server.context, 'SM-TYPO')).rejects.toThrow('SM-TYPO is not enrolled');
});

test('a meter that is assigned again does not come "back online" without having gone offline', async () => {
  const { server, clock, user, meter, link } = await startSite();
  const { id, ...identity } = meter;
  const untilLive = () =>
    eventually(async () => expect((await user.get(`/meters/${id}`)).body.state).toBe('live'));
  await sendReading(link);
  await untilLive();

  await releaseMeter(server.context, meter.serial);
  await enrollMeters(server.context, [{ ...identity, owner: user.email }]);
  await user.post('/alert-rules', { meterId: id, kind: 'meter_online', enabled: true });
  await clock.advance(20_000);
  await sendReading(await connectMeter(server, meter));
  await untilLive();
  expect((await user.get('/alert-events')).body).toEqual([]);
});
