import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { describe, expect, onTestFinished, test } from 'vitest';
import { setPassword } from '../accounts/password-change';
import { closeContext, openContext } from '../open-context';
import { releaseMeter } from '../meters/ownership';
import { readSettings } from '../settings';
import { startTestServer } from '../testing/test-server';
import { entryAt, logOf, msOf, STEADY_KW } from '../ledger/testing/logs';
import { Site } from './testing/site';

const ROUTES = ['buckets?granularity=month', 'summary', 'insights', 'export?granularity=day'];

/**
 * A meter with a settled December at 0.30, which `reader` has already asked for. `writer` is the
 * same meter through another node. Without NATS, no bus joins the two.
 */
async function askedSite(isOtherNode: boolean) {
  const server = await startTestServer({ clock: new ManualClock(msOf('2027-01-02T00:00Z')) });
  const log = logOf('2026-12-01T00:00Z', '2027-01-02T00:00Z', STEADY_KW);
  const user = await server.addUser();
  const reader = await Site.add(server, user, { log, tariff: { effectiveFrom: 'start' } });
  // The lock would refuse that second node.
  await rm(join(server.context.settings.dataDir, 'serve.lock'), { force: true });
  const node = isOtherNode ? await server.addNode() : server;
  const writer = new Site(node, { ...user, ...node.client(user.token) }, reader.meter);
  writer.lastSeq = reader.lastSeq;

  const december = () => reader.summary('2026-12-01', '2027-01-01');
  const statuses = (caller = user) =>
    Promise.all(ROUTES.map(async (route) => (await caller.get(`${reader.path}/${route}`)).status));
  expect(await december()).toMatchObject({ importWh: 744_000, cost: '223.2' });
  expect(await statuses()).toEqual([200, 200, 200, 200]);
  return { reader, writer, december, statuses };
}

describe.each([
  ['the same node', false],
  ['another node', true],
])('the next answer shows a change made through %s', (_, isOtherNode) => {
  test('of prices, also within one millisecond', async () => {
    const { writer, december } = await askedSite(isOtherNode);
    await writer.saveTariff({ importPrice: '0.40', effectiveFrom: 'start' });
    expect((await december()).cost).toBe('297.6');

    const windows = [{ days: [1, 2, 3, 4, 5, 6, 7], from: '00:00', to: '12:00', importPrice: '0' }];
    await writer.saveTariff({
      effectiveFrom: '2026-12-31',
      windows: windows.map((window) => ({ ...window, exportPrice: '0' })),
    });
    expect((await december()).cost).toBe('291.6');
    await writer.user.delete(`${writer.path}/tariffs/2026-12-31`);
    expect((await december()).cost).toBe('297.6');
    await writer.user.delete(`${writer.path}/tariffs/start`);
    expect((await december()).cost).toBeNull();
  });

  test('of the log, the zone or the start of the history', async () => {
    const { reader, writer, december } = await askedSite(isOtherNode);
    await writer.server.clock.jump(HOUR_MS);
    await writer.send([entryAt('2027-01-02T00:15Z', { importWh: 768_070 })]);
    expect((await reader.summary()).importWh).toBe(70);
    await writer.patch({ timezone: 'Europe/Berlin' });
    expect((await december()).importWh).toBe(743_000);
    await writer.user.post(`${writer.path}/history/restart`);
    expect((await december()).importWh).toBe(0);
  });

  test('of the owner, or of the session', async () => {
    const { reader, writer, statuses } = await askedSite(isOtherNode);
    const buyer = await reader.server.addUser();
    const { code } = (await writer.user.post(`${writer.path}/transfer`)).body;
    await writer.server.client(buyer.token).post('/transfer/redeem', { code });
    expect(await statuses()).toEqual([404, 404, 404, 404]);
    expect(await statuses(buyer)).toEqual([200, 200, 200, 200]);
    expect((await buyer.get(`${reader.path}/tariff`)).body.needsConfirmation).toBe(true);

    await writer.server.client().post('/auth/revoke', { token: buyer.token });
    expect(await statuses(buyer)).toEqual([401, 401, 401, 401]);
  });
});

test('the next answer shows what a command wrote through a connection of its own', async () => {
  const { reader, statuses } = await askedSite(false);
  const { env, clock } = reader.server;
  const command = await openContext({ settings: readSettings({ ...env, NATS_URL: '' }), clock });
  onTestFinished(() => closeContext(command));

  await releaseMeter(command, reader.meter.serial);
  expect(await statuses()).toEqual([404, 404, 404, 404]);
  await setPassword(command, reader.user.id, 'another password');
  expect(await statuses()).toEqual([401, 401, 401, 401]);
});

test('an id that no database could hold is refused, after the token is checked', async () => {
  const server = await startTestServer();
  const path = '/meters/a%00b/summary';
  expect((await (await server.addUser()).get(path)).status).toBe(400);
  expect((await server.client('not-a-token').get(path)).status).toBe(401);
});
