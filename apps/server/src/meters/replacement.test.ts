import { DAY_MS } from '@smart-meter/core/clock';
import type { Channels } from '@smart-meter/core/meter';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { expect, test } from 'vitest';
import { Site } from '../energy/testing/site';
import { storeLayer } from '../history/layers';
import { rowsFrom } from '../history/testing/sample-history';
import { type Flows, logOf, msOf } from '../ledger/testing/logs';
import { connectMeter, connectPhone, sendReading } from '../sockets/testing/links';
import { claim, setUp } from '../testing/claiming';
import { startTestServer } from '../testing/test-server';

const SUNNY = { importWh: 100, exportWh: 50, solarWh: 200 };

/** A meter with a December, and a new one that has run since the start of 6 January. */
async function twoMeters(channels: [Channels, Channels], flows: [Flows, Flows] = [SUNNY, SUNNY]) {
  const server = await startTestServer({ clock: new ManualClock(msOf('2027-01-06T12:00Z')) });
  const user = await server.addUser();
  const log = logOf('2026-12-01T00:00Z', '2027-01-02T00:00Z', flows[0]);
  const old = await Site.add(server, user, { channels: channels[0], log, tariff: {} });
  const newLog = logOf('2027-01-06T00:00Z', '2027-01-06T10:00Z', flows[1]).map((entry, n) => ({
    ...entry,
    importWh: entry.importWh + 400_000,
    solarWh: entry.solarWh + 700_000,
    exportWh: entry.exportWh + 200_000,
    seq: n + 1,
  }));
  const added = await Site.add(server, user, {
    channels: channels[1],
    since: '2027-01-06',
    log: newLog,
  });
  const replace = () => user.post(`${old.path}/replace`, { withMeterId: added.meter.id });
  const december = () => old.summary('2026-12-01', '2027-01-01');
  return { server, user, old, added, newLog, replace, december };
}

test('the site keeps its id, name, history, tariff, rules and members, and the old serial is free', async () => {
  const { server, user, old, added, newLog, replace, december } = await twoMeters([6, 6]);
  const flipped = [true, false, false, false, false, false];
  await old.patch({ name: 'Barn', invert: flipped, netting: 'per_phase', fuseAmps: 35 });
  await user.post('/alert-rules', { meterId: old.meter.id, kind: 'meter_offline', enabled: true });
  const viewer = await server.addUser();
  await server.addMember(old.meter, viewer, 'viewer');
  const before = await december();
  const link = await connectMeter(server, added.meter);

  expect((await replace()).body).toMatchObject({
    id: old.meter.id,
    serial: added.meter.serial,
    name: 'Barn',
    fuseAmps: 35,
  });
  const config = { invert: Array(6).fill(false), netting: 'per_phase' };
  expect(await link.next('welcome')).toMatchObject({ logAfter: 0, config });
  link.send({ type: 'log', entries: newLog });
  await link.next('ack');

  expect(await december()).toEqual(before);
  expect((await old.summary('2027-01-02', '2027-01-07')).importWh).toBe(4000);
  expect((await user.get('/meters')).body).toHaveLength(1);
  expect((await user.get('/alert-rules')).body).toHaveLength(1);
  expect((await viewer.get(old.path)).body.serial).toBe(added.meter.serial);
  const elsewhere = await setUp(server, await server.addUser(), old.meter);
  expect(elsewhere).toMatchObject({ serial: old.meter.serial, state: 'live' });
  expect(elsewhere.id).not.toBe(old.meter.id);
});

test('phones get the new meter’s frames, though the old one is still connected', async () => {
  const { server, user, old, added, replace } = await twoMeters([3, 6]);
  const [oldLink, link] = [
    await connectMeter(server, old.meter),
    await connectMeter(server, added.meter),
  ];
  await sendReading(oldLink, { solar: undefined });
  await replace();
  await link.next('welcome');
  const phone = await connectPhone(server, user, old.meter.id);
  await sendReading(oldLink, { grid: [7, 7, 7], solar: undefined });
  await sendReading(link);
  expect(await phone.next('frame')).toMatchObject({
    meterId: old.meter.id,
    gridW: -1000,
    solarW: 3000,
  });
  expect((await old.get('now')).body.power).toMatchObject({ solarW: 3000 });
});

test('a home that gains solar had none before, and saved nothing', async () => {
  const { old, added, newLog, replace, december } = await twoMeters(
    [1, 6],
    [{ importWh: 100 }, SUNNY],
  );
  expect((await replace()).body.kind).toBe('solar_6ch');
  await added.send(newLog);
  expect(await december()).toMatchObject({ consumedWh: 297_600, solarWh: 0, savings: '0' });
  expect((await december()).unknown ?? []).toEqual([]);
  expect(await old.summary()).toMatchObject({ solarWh: 8000, consumedWh: 10_000 });
});

test('solar history stays right under a meter without solar clamps, whose export is no loss', async () => {
  const { user, old, added, newLog, replace, december } = await twoMeters([6, 3]);
  await user.post('/alert-rules', {
    meterId: old.meter.id,
    kind: 'solar_below_expected',
    enabled: true,
  });
  const before = await december();
  await replace();
  await added.send(newLog);
  expect(await december()).toEqual(before);
  expect(await old.summary()).toMatchObject({
    exportWh: 2000,
    unknown: expect.arrayContaining(['solarWh']),
  });
  expect((await old.summary()).hasSolar).toBe(true);
  expect(Number((await old.summary()).savings)).toBe(0);
  expect((await user.get('/alert-rules')).body).toEqual([]);
});

test('a meter that has a history of its own, is unfinished or is another’s takes no place', async () => {
  const { server, user, old, added, replace } = await twoMeters([6, 6]);
  const refusal = async (withMeterId: string) =>
    (await user.post(`${old.path}/replace`, { withMeterId })).body.code;
  const aged = await server.addMeter({ owner: user, since: server.clock.now() - 31 * DAY_MS });
  expect(await refusal(aged.id)).toBe('has_history');
  expect(await refusal(old.meter.id)).toBe('invalid_input');
  expect(await refusal((await claim(user, await server.addMeter())).body.id)).toBe('conflict');
  expect(await refusal((await server.addMeter({ owner: await server.addUser() })).id)).toBe(
    'not_found',
  );
  await storeLayer(server.context, added.meter.id, 'a', { importWh: rowsFrom(1_900_000, 1, [1]) });
  expect((await replace()).body.code).toBe('has_history');
  expect((await user.get(old.path)).body.serial).toBe(old.meter.serial);
});
