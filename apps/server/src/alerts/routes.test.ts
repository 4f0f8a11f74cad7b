import { MAX_RULES_PER_METER } from '@smart-meter/core/api/alerts';
import { DAY_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { sendReading } from '../sockets/testing/links';
import { startAlertSite } from './testing/alert-site';

async function startWithEvent() {
  const site = await startAlertSite('meter_offline');
  await sendReading(site.link);
  await site.clock.advance(2 * MINUTE_MS);
  const [event] = await site.events();
  return { ...site, event };
}

test('a rule that could never work is refused with its field', async () => {
  const { server, user, meter, rule } = await startAlertSite('meter_offline');
  const noSolar = await server.addMeter({ owner: user, channels: 3 });
  const valid = { meterId: meter.id, kind: 'import_above', thresholdW: 100, enabled: true };
  for (const [change, cause] of [
    [{ thresholdW: -1 }, 'thresholdW'],
    [{ thresholdW: undefined }, 'thresholdW'],
    [{ thresholdW: null }, 'thresholdW'],
    [{ kind: 'too_hot' }, 'kind'],
    [{ colour: 'red' }, 'colour'],
    [{ kind: 'solar_below_expected', meterId: noSolar.id }, 'does not measure solar'],
  ] as const) {
    const { status, body } = await user.post('/alert-rules', { ...valid, ...change });
    expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
  }
  expect((await user.patch(`/alert-rules/${rule.id}`, { kind: 'export_above' })).status).toBe(400);
  expect((await user.get('/alert-rules')).body).toEqual([rule]);
});

test('an edit loses none of the fields that it leaves out', async () => {
  const { server, user, rule } = await startAlertSite('import_above', 1500.5);
  const other = await server.addMeter({ owner: user });
  const edit = async (change: object) => (await user.patch(`/alert-rules/${rule.id}`, change)).body;
  expect(await edit({ enabled: false })).toEqual({ ...rule, enabled: false });
  expect(await edit({ meterId: other.id })).toEqual({ ...rule, enabled: false, meterId: other.id });
  expect((await edit({ kind: 'meter_online' })).thresholdW).toBeNull();
});

test("nobody reads, changes or plants another's rules and events", async () => {
  const { server, user, meter, rule, event, events } = await startWithEvent();
  const stranger = await server.addUser();
  const own = await server.addMeter({ owner: stranger });
  const input = { kind: 'meter_online', enabled: true };
  const { id } = (await stranger.post('/alert-rules', { ...input, meterId: own.id })).body;
  for (const { status } of [
    await stranger.get(`/alert-rules/${rule.id}`),
    await stranger.patch(`/alert-rules/${rule.id}`, { meterId: own.id }),
    await stranger.delete(`/alert-rules/${rule.id}`),
    await stranger.post('/alert-rules', { ...input, meterId: meter.id }),
    await stranger.patch(`/alert-rules/${id}`, { meterId: meter.id }),
  ]) {
    expect(status).toBe(404);
  }
  await stranger.post('/alert-events/read', { ids: [event.id] });
  await stranger.post('/alert-events/read', {});
  expect((await stranger.get('/alert-events')).body).toEqual([]);
  expect([(await user.get('/alert-rules')).body, await events()]).toEqual([[rule], [event]]);
});

test('the history is the newest 100, and marking one as read leaves the rest', async () => {
  const { server, user, event, events } = await startWithEvent();
  const row = await server.db.selectFrom('alertEvents').selectAll().executeTakeFirstOrThrow();
  const older = Array.from({ length: 120 }, (_, n) => ({
    ...row,
    id: `e${n}`,
    ts: row.ts - n - 1,
  }));
  await server.db.insertInto('alertEvents').values(older).execute();
  const readIds = async () => (await events()).filter((e: any) => e.read).map((e: any) => e.id);

  expect((await user.get('/alert-events?limit=2')).body).toMatchObject([event, { id: 'e0' }]);
  await user.post('/alert-events/read', { ids: [] });
  await user.post('/alert-events/read', { ids: ['e3'] });
  expect(await readIds()).toEqual(['e3']);
  await user.post('/alert-events/read', {});
  expect(await readIds()).toHaveLength(100);
});

test('events outlive their rule, but not a year', async () => {
  const { clock, user, rule, event, events } = await startWithEvent();
  expect((await user.delete(`/alert-rules/${rule.id}`)).status).toBe(204);
  await clock.jump(364 * DAY_MS);
  expect(await events()).toEqual([event]);
  await clock.jump(2 * DAY_MS);
  expect(await events()).toEqual([]);
});

test("a transfer carries over none of the seller's rules and events", async () => {
  const { server, user, meter } = await startWithEvent();
  const buyer = await server.addUser();
  const { code } = (await user.post(`/meters/${meter.id}/transfer`)).body;
  await buyer.post('/transfer/redeem', { code });
  for (const party of [user, buyer]) {
    expect((await party.get('/alert-rules')).body).toEqual([]);
    expect((await party.get('/alert-events')).body).toEqual([]);
  }
});

test('a meter cannot be given rules without limit', async () => {
  const { user, meter, rule } = await startAlertSite('meter_offline');
  const add = () =>
    user.post('/alert-rules', { meterId: meter.id, kind: 'meter_online', enabled: true });
  const answers = await Promise.all(Array.from({ length: MAX_RULES_PER_METER }, add));
  expect(answers.filter(({ status }) => status !== 201)).toMatchObject([{ status: 409 }]);
  expect((await user.patch(`/alert-rules/${rule.id}`, { enabled: false })).status).toBe(200);
});

test('a phone that changes hands is not left registered to its last user', async () => {
  const { server, user } = await startAlertSite('meter_offline');
  const next = await server.addUser();
  const device = { token: 'installation-1', platform: 'ios' };
  const stored = () => server.db.selectFrom('deviceTokens').select('userId').execute();
  await user.put('/device-tokens', device);
  await next.put('/device-tokens', device);
  await user.delete(`/device-tokens/${device.token}`);
  expect(await stored()).toEqual([{ userId: next.id }]);
  await next.delete(`/device-tokens/${device.token}`);
  expect(await stored()).toEqual([]);
});
