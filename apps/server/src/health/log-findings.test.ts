import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { household } from '@smart-meter/simulator/sources/household';
import { changed } from '@smart-meter/simulator/sources/equipment';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, test } from 'vitest';
import { entry } from '../sockets/testing/links';
import { iso, JUNE, startSickSite } from './testing/sick-site';

const TARIFF = { currency: 'EUR', importPrice: '0.30', exportPrice: '0.08' };
/** Midnight in Berlin, so many days before the test's today. */
const daysAgo = (days: number) => JUNE - 2 * HOUR_MS - days * DAY_MS;
const supplyAt = (volts: number[]) => fixedPower({ gridW: 900, volts });

test('a back-filled day brings each voltage fault with its own start and end', async () => {
  const site = await startSickSite({ source: supplyAt([230, 230, 230]), historyDays: 1 });
  const start = JUNE - DAY_MS;
  for (const [hour, volts] of [
    [2, [230, 254, 230]],
    [3, [230, 253, 207]],
    [5, [206, 230, 206]],
    [6, [230, 0, 230]],
    [7, [230, 230, 230]],
  ] as const) {
    site.metrology.countUpTo(start + hour * HOUR_MS);
    site.change({ source: supplyAt([...volts]) });
  }
  await site.sendLog();
  const span = (from: number) => ({
    from: iso(start + from * HOUR_MS),
    to: iso(start + (from + 1) * HOUR_MS),
  });
  expect(await site.findings()).toMatchObject([
    { kind: 'no_voltage', phases: ['Y'], ...span(6) },
    { kind: 'voltage_low', phases: ['R', 'B'], volts: 206, ...span(5) },
    { kind: 'voltage_high', phases: ['Y'], volts: 254, remedy: 'supply_report', ...span(2) },
  ]);

  const report = await site.get('/supply');
  expect(report).toMatchObject({ nominalVolts: 230, lowV: 207, highV: 253, powerCuts: [] });
  expect(report.phases[1]).toMatchObject({
    measuredMinutes: 1440,
    lowMinutes: 60,
    highMinutes: 60,
    minV: 0,
    maxV: 255,
  });
  await site.api.patch(site.path, { name: '<b>Barn</b>', phaseNames: ['L1', 'L2', 'L3'] });
  const page = await site.get('/supply/page');
  expect(page).toContain('The voltage was outside its limits for 2 h 0 min on the worst phase.');
  expect(page).toContain('Phase L2');
  expect(page).not.toContain('<b>');
});

test('readings and the log make one finding of one excursion', async () => {
  const site = await startSickSite({
    source: supplyAt([230, 230, 271]),
    now: JUNE + 10 * MINUTE_MS,
    historyDays: 1 / 144,
  });
  await site.stream(310);
  await site.sendLog();
  await site.expectFindings([{ kind: 'voltage_high', from: iso(JUNE), to: null }]);
  await site.clock.advance(10_000);
  site.change({ source: supplyAt([230, 230, 230]) });
  const recoveredAt = site.clock.now();
  await site.stream(30);
  await site.expectFindings([{ to: iso(recoveredAt) }]);
});

test('a power cut is a finding and a measured zero', async () => {
  const site = await startSickSite({ source: fixedPower({ gridW: 900 }), historyDays: 1 });
  const [offAt, bootAt] = [JUNE - 10 * HOUR_MS, JUNE - 6 * HOUR_MS];
  site.metrology.countUpTo(offAt);
  site.metrology.powerOn(bootAt);
  await site.sendLog();
  expect(await site.findings()).toMatchObject([
    { kind: 'power_cut', from: iso(offAt), to: iso(bootAt) },
  ]);
  expect((await site.get()).attention).toEqual([]);
  const { buckets } = await site.get('/buckets?granularity=hour&from=2027-06-14');
  expect(buckets[17]).toMatchObject({ importWh: 0, coverage: 'measured' });
  expect(await site.get('/supply')).toMatchObject({ powerCutMinutes: 240 });
});

test('an offAt before the history, or before the last entry, is no power cut', async () => {
  const site = await startSickSite({ historyDays: 1 });
  for (const each of [
    entry(1, JUNE - 9 * HOUR_MS, { offAt: JUNE - 30 * DAY_MS }),
    entry(2, JUNE - 8 * HOUR_MS, { offAt: JUNE - 12 * HOUR_MS }),
  ]) {
    site.link.send({ type: 'log', entries: [each] });
    await site.link.next('ack');
  }
  expect(await site.findings()).toEqual([]);
});

test('72 kWh of export from 48 of solar, day after day, asks about other solar and saves nothing', async () => {
  const site = await startSickSite({
    source: fixedPower({ gridW: -3000, solarW: 2000 }),
    historyDays: 3 + 1 / 12,
  });
  await site.api.put(`${site.path}/tariff`, TARIFF);
  await site.sendLog();
  expect(await site.findings()).toMatchObject([
    {
      kind: 'export_exceeds_solar',
      from: iso(daysAgo(3)),
      to: null,
      question: 'unmetered_solar',
      exportWh: 72_000,
      solarWh: 48_000,
    },
  ]);
  const { buckets, totals } = await site.get('/buckets?granularity=day');
  expect([buckets[12].suspect, totals.savings]).toEqual([true, '0']);
  await site.api.patch(site.path, { unmeteredSolar: true });
  expect((await site.get()).attention).toEqual([]);
});

test('an inverter that is dead for two whole days is found, priced, and ends with the first sun', async () => {
  const site = await startSickSite({ historyDays: 20 });
  await site.api.put(`${site.path}/tariff`, TARIFF);
  await site.sendLog(daysAgo(10) - 9 * HOUR_MS);
  site.change({ faults: ['dead-inverter'] });
  await site.sendLog(daysAgo(8) - HOUR_MS);
  expect(await site.findings()).toEqual([]);
  await site.sendLog();
  const [finding] = await site.findings();
  expect(finding).toMatchObject({
    kind: 'solar_stopped',
    from: iso(daysAgo(10)),
    to: null,
    currency: 'EUR',
  });
  const pricePerKWh = (1000 * Number(finding.costPerDay)) / finding.lostWhPerDay!;
  expect(finding.lostWhPerDay).toBeGreaterThan(15_000);
  expect(pricePerKWh > 0.08 && pricePerKWh < 0.3).toBe(true);
  expect((await site.get('/solar')).verdict).toMatchObject({
    status: 'stopped',
    findingId: finding.id,
  });

  site.change({ faults: [] });
  await site.clock.jump(8 * HOUR_MS);
  await site.sendLog();
  expect(await site.findings()).toMatchObject([{ status: 'ended' }]);
});

test('a lost third is found, announced, stays open while it lasts, and ends with the repair', async () => {
  const site = await startSickSite({
    historyDays: 170,
    now: Date.parse('2027-09-15T10:00:00Z'),
    oldFirmware: true,
  });
  const day = (count: number) => site.clock.now() - 12 * HOUR_MS - (170 - count) * DAY_MS;
  await site.api.patch(site.path, { solarKWp: 7.2, latitude: 48 });
  await site.sendLog(day(60));
  await site.expectChecks({
    solar_yield: 'passed',
    solar_producing: 'passed',
    energy_balance: 'passed',
  });
  site.change({ faults: ['lost-string'] });
  await site.sendLog(day(90));
  const [finding] = await site.findings();
  expect(finding).toMatchObject({ kind: 'solar_low', to: null, costPerDay: null });
  expect(finding.lostShare).toBeCloseTo(1 / 3, 1);
  expect(Math.abs(Date.parse(finding.from) - day(60))).toBeLessThan(5 * DAY_MS);

  await site.sendLog(day(155));
  expect(await site.findings()).toMatchObject([{ id: finding.id, to: null }]);
  site.change({ faults: [] });
  await site.sendLog();
  expect(await site.findings()).toMatchObject([{ id: finding.id, status: 'ended' }]);

  const solar = await site.get('/solar');
  expect(solar.last30Days.kWhPerKWp).toBeCloseTo(solar.last30Days.solarWh / 7200, 1);
  expect(solar.curve[47].solarW).toBeGreaterThan(0);
  expect(solar.curve[49]).toMatchObject({ label: '12:15', solarW: null });
  expect(solar.curve[52].clearW / 7200).toBeCloseTo(0.75, 0);
});

test('a phase that falls behind the others is found in three days', async () => {
  const home = household({ seed: 'SICK-SITE', solarPeakW: 7200 });
  const site = await startSickSite({ source: home, historyDays: 16 });
  await site.sendLog(daysAgo(3));
  site.change({ source: changed(home, [({ solarW }) => void (solarW[1] = 0)]) });
  await site.sendLog();
  expect(await site.findings()).toMatchObject([
    { kind: 'solar_low', phases: ['Y'], from: iso(daysAgo(3)), lostShare: 0.33 },
  ]);
});
