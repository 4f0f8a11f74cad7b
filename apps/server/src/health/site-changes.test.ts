import { HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, test } from 'vitest';
import { connectMeter, entry, stream } from '../sockets/testing/links';
import { eventually } from '../sockets/testing/test-socket';
import { setUp } from '../testing/claiming';
import { iso, JUNE, startSickSite } from './testing/sick-site';

async function siteWithReversedSolar() {
  const source = fixedPower({ gridW: -2000, solarW: 3000 });
  const site = await startSickSite({ source, faults: ['reversed-solar-B'], historyDays: 1 });
  await site.stream(30);
  await site.expectFindings([{ kind: 'clamp_reversed', to: null }]);
  return site;
}

test('a new owner gets the open findings, and none of them dismissed', async () => {
  const site = await siteWithReversedSolar();
  const [{ id }] = await site.findings();
  await site.api.patch(`${site.path}/findings/${id}`, { dismissed: true });
  const buyer = await site.server.addUser();
  const { code } = (await site.api.post(`${site.path}/transfer`)).body;
  expect((await buyer.post('/transfer/redeem', { code })).body.attention).toEqual([
    'clamp_reversed',
  ]);
  expect((await buyer.get(`${site.path}/findings`)).body).toMatchObject([{ id, dismissed: false }]);
});

test('a meter that is deleted and added again is unchecked, and keeps its past findings', async () => {
  const site = await siteWithReversedSolar();
  const deletedAt = site.clock.now();
  await site.api.delete(site.path);
  await site.clock.jump(MINUTE_MS);
  await setUp(site.server, site.user, site.meter);
  expect(await site.get()).toMatchObject({ attention: [], health: { state: 'unchecked' } });
  await site.expectChecks({ voltage: 'needs_readings', solar_clamps: 'needs_sunshine' });
  expect(await site.findings()).toMatchObject([{ to: iso(deletedAt), suspect: true }]);
});

test('a replacement ends the old meter’s findings, and brings its own checks and findings', async () => {
  const site = await siteWithReversedSolar();
  await site.clock.jump(MINUTE_MS);
  const since = site.clock.now();
  const added = await site.server.addMeter({ owner: site.user, since });
  const link = await connectMeter(site.server, added);
  await stream(link, site.clock, 30, { solar: [1000, -1000, 1000], volts: [230, 230, 230] });
  await eventually(async () =>
    expect((await site.api.get(`/meters/${added.id}`)).body.attention).toEqual(['clamp_reversed']),
  );
  await site.api.post(`${site.path}/replace`, { withMeterId: added.id });
  await link.next('welcome');
  // It was last switched off in the workshop.
  link.send({ type: 'log', entries: [entry(1, since, { offAt: since - 5 * HOUR_MS })] });
  await link.next('ack');
  await site.expectFindings([
    { kind: 'clamp_reversed', phases: ['Y'], from: iso(since), to: null },
    { kind: 'clamp_reversed', phases: ['B'], to: iso(since) },
  ]);
  await site.expectChecks({ voltage: 'passed' });
});

test('an erased period hides its findings and phases until that is undone', async () => {
  const site = await startSickSite({ source: fixedPower({ gridW: 900 }), historyDays: 1 });
  site.metrology.countUpTo(JUNE - 10 * HOUR_MS);
  site.metrology.powerOn(JUNE - 6 * HOUR_MS);
  await site.sendLog();
  const erase = async (from: string) =>
    (await site.api.post(`${site.path}/erasures`, { from, to: '2027-06-14T20:00' })).body;
  await erase('2027-06-14T16:15');
  expect(await site.findings()).toHaveLength(1);

  const { id } = await erase('2027-06-14');
  const hourTen = async () =>
    (await site.get('/phases?granularity=hour&from=2027-06-14')).buckets[10].phases[0].importWh;
  expect([await site.findings(), (await site.get('/supply')).powerCuts]).toEqual([[], []]);
  expect(await hourTen()).toBeNull();
  await site.api.delete(`${site.path}/erasures/${id}`);
  expect([(await site.findings()).length, await hourTen()]).toEqual([1, 300]);
});

test('a guided test opens a finding, and a later one ends it and passes the check', async () => {
  const site = await startSickSite({ channels: 1 });
  const record = (outcome: string) =>
    site.api.post(`${site.path}/commissioning`, {
      clamps: [{ clamp: 'grid', phase: 'R', outcome }],
      readings: [],
    });
  await record('unplugged');
  expect((await site.get()).attention).toEqual(['clamp_unplugged']);
  await record('passed');
  expect(await site.get()).toMatchObject({ attention: [], health: { state: 'partly_checked' } });
});

test('an installer sees what a finding loses, but never what it costs', async () => {
  const site = await startSickSite({ historyDays: 14 });
  const tariff = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };
  await site.api.put(`${site.path}/tariff`, tariff);
  await site.sendLog(JUNE - 74 * HOUR_MS);
  site.change({ faults: ['dead-inverter'] });
  await site.sendLog();
  const [finding] = await site.findings();
  expect(Number(finding.costPerDay)).toBeGreaterThan(1);

  const installer = await site.server.addUser();
  await site.server.addMember(site.meter, installer, 'installer');
  const seen = [
    (await installer.get(`${site.path}/findings`)).body[0],
    (await installer.get(`${site.path}/health`)).body.findings[0],
    (await installer.patch(`${site.path}/findings/${finding.id}`, { dismissed: false })).body,
  ];
  expect(seen).toEqual(Array(3).fill({ ...finding, costPerDay: null, currency: null }));
});
