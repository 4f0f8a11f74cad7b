import { describe, expect, test } from 'vitest';
import { NET_METERED, SLABS, spreadLog } from '../bills/testing/cycles';
import { markSuspect } from '../history/edits';
import { logOf, msOf, STEADY_KW } from '../ledger/testing/logs';
import { sitesAt } from './testing/site';

const NOW = '2027-01-06T12:00Z';
const addSite = sitesAt(NOW);
/** 24 kWh of import and 48 of solar a day, of which 12 are exported. That saves 11.76. */
const SUNNY = { importWh: 250, solarWh: 500, exportWh: 125 };

describe('energy under a wiring fault', () => {
  async function suspectSite(from: string) {
    const site = await addSite({ tariff: {}, log: logOf('2027-01-01', '2027-01-06', SUNNY) });
    await site.patch({ systemCost: '1000', co2GramsPerKWh: 1000 });
    await site.server.db
      .transaction()
      .execute((tx) => markSuspect(tx, site.meter.id, 'fault', msOf(from), null));
    return site;
  }

  test('is marked, costs what was measured, and saves nothing', async () => {
    const site = await suspectSite('2027-01-03');
    const [sound, suspect] = (await site.buckets('day', '2027-01-02', '2027-01-04')).buckets;
    expect([sound.suspect, sound.savings]).toEqual([undefined, '11.76']);
    expect(suspect).toMatchObject({ suspect: true, solarWh: 48_000, cost: '7.2', savings: '0' });
    expect(await site.bills()).toMatchObject([{ savings: '23.52', notes: ['suspect'] }]);
    expect((await site.get('export', { granularity: 'day' })).body).toMatch(
      /,Marks\r\n.*,\r\n.*,\r\n.*,suspect\r\n/,
    );
  });

  test('is not forecast to go on, once there are sound days', async () => {
    const log = logOf('2027-01-01', '2027-01-06', (start) =>
      start.getUTCDate() < 4 ? { importWh: 500 } : STEADY_KW,
    );
    const site = await addSite({ tariff: {}, log });
    await site.server.db
      .transaction()
      .execute((tx) =>
        markSuspect(tx, site.meter.id, 'fault', msOf('2027-01-01'), msOf('2027-01-04')),
      );
    // Three days of 48 kWh, and 28 of 24.
    expect((await site.bills())[0].forecast).toMatchObject({ low: '244.8', high: '244.8' });
  });

  test('adds nothing to payback, always-on load or any other insight', async () => {
    expect(await (await suspectSite('2027-01-01')).insights()).toMatchObject({
      lifetime: { suspect: true, savings: '0', selfConsumption: null },
      payback: { recovered: '0' },
      alwaysOn: null,
      typicalDay: null,
      bestDay: null,
      co2AvoidedGrams: 0,
    });
  });
});

test('a site with a battery has no always-on load', async () => {
  const site = await addSite({ log: logOf('2027-01-01', '2027-01-06', STEADY_KW) });
  expect((await site.insights()).alwaysOn).not.toBeNull();
  await site.patch({ battery: true });
  expect((await site.insights()).alwaysOn).toBeNull();
});

test('always-on load costs what the next kWh do, with tax', async () => {
  const tariff = { ...SLABS, taxes: [{ name: 'Duty', percent: '10', on: 'energy' }] };
  const site = await addSite({ tariff, log: logOf('2026-12-01', '2027-01-06', STEADY_KW) });
  expect((await site.insights()).alwaysOn).toMatchObject({
    yearlyWh: 8_760_000,
    yearlyCost: '77088',
  });
});

describe('imported years', () => {
  const siteSinceNewYear = (tariff: object) =>
    addSite({ since: '2027-01-01', tariff, log: logOf('2027-01-01', '2027-01-02', SUNNY) });
  const dailyFile = (header: string, figures: string) =>
    [`Date,${header}`, ...['2026-06-29', '2026-06-30'].map((date) => `${date},${figures}`)].join(
      '\n',
    );
  const GRID = dailyFile('Import (kWh),Export (kWh)', '10,5');
  const WHOLE = dailyFile('Import (kWh),Export (kWh),Solar (kWh)', '10,5,15');

  test('without solar give bills, but no savings or consumption', async () => {
    const site = await siteSinceNewYear({});
    await site.importFile(GRID);
    const unknown = ['consumedWh', 'solarWh'];
    expect((await site.buckets('month', '2026-06-01')).buckets[0]).toMatchObject({
      imported: true,
      coarse: true,
      unknown,
      consumedWh: 0,
      cost: '6',
      savings: '0',
    });
    const summary = await site.get('summary', { from: '2026-06-01', to: '2026-07-01' });
    expect(summary.body).toMatchObject({ earnings: '0.8', solarUsedSavings: '0' });
    const { cumulative, lifetime } = await site.insights();
    expect(cumulative!.points[0]!.solarUsedSavings).toBe('0');
    expect(cumulative!.points.at(-1)!.solarUsedSavings).toBe(lifetime.solarUsedSavings);
    const [june] = await site.bills('2026-06-01', '2026-07-01');
    expect(june).toMatchObject({
      total: '5.2',
      savings: null,
      notes: expect.arrayContaining(['unknown_solar']),
    });
    expect((await site.insights()).lifetime).toMatchObject({
      partlyUnknown: unknown,
      selfConsumption: 0.75,
    });
    const csv = (await site.get('export', { granularity: 'day', to: '2026-06-30' })).body;
    expect(csv).toContain(
      ',,,10.000,5.000,3,0.4,,0,imported coarse unknown:consumedWh unknown:solarWh moneyEstimated',
    );
  });

  test('have estimated money until their prices are given, and under windows while they are by day', async () => {
    const site = await siteSinceNewYear({});
    await site.importFile(WHOLE);
    const notes = async () => (await site.bills('2026-06-01', '2026-07-01'))[0].notes.join();
    expect(await notes()).toContain('estimated_prices');
    expect((await site.summary('2027-01-01')).moneyEstimated).toBeUndefined();

    const thenPrices = { effectiveFrom: '2026-06-29', until: '2027-01-01' };
    await site.saveTariff({ ...thenPrices, importPrice: '0.2' });
    expect(await notes()).not.toContain('estimated');
    await site.saveTariff({
      ...thenPrices,
      windows: [{ days: [1], from: '17:00', to: '21:00', importPrice: '1' }],
    });
    expect(await notes()).toContain('estimated_times');
  });

  test('by the hour set a peak, and by the day none', async () => {
    const site = await siteSinceNewYear({ demand: [{ pricePerKW: '10', minutes: 60 }] });
    const peakLine = async () =>
      (await site.bills('2026-06-01', '2026-07-01'))[0].lines.find(({ kind }) => kind === 'demand');
    await site.importFile(GRID);
    expect(await peakLine()).toBeUndefined();
    await site.importFile('Start,Import (kWh)\n2026-06-20T10:00Z,3\n2026-06-20T11:00Z,1');
    expect(await peakLine()).toMatchObject({ kW: '3', peakDate: '2026-06-20' });
  });

  test('are exported, with their marks, in a file that can be imported again', async () => {
    const [site, other] = [await siteSinceNewYear({}), await addSite({ since: NOW })];
    await site.importFile(WHOLE);
    await other.importFile((await site.get('export', { granularity: 'day' })).body);
    const { importWh, exportWh, solarWh } = (await site.insights()).lifetime;
    expect((await other.insights()).lifetime).toMatchObject({ importWh, exportWh, solarWh });
  });

  test('count towards payback once', async () => {
    const site = await siteSinceNewYear({});
    await site.importFile(WHOLE);
    const recovered = async (patch: object) =>
      (await site.patch(patch)) && (await site.insights()).payback!.recovered;
    expect(await recovered({ systemCost: '1000' })).toBe('18.56');
    expect(await recovered({ savedBefore: '100' })).toBe('111.76');
    expect(await recovered({ savedBeforeUntil: '2026-06-29' })).toBe('118.56');
  });
});

test('a day whose money surprises says why', async () => {
  const log = spreadLog(
    '2026-06-01',
    ['2026-06-02', { import: 60 }],
    ['2026-06-03', { import: 60 }],
    ['2026-06-04', { export: 10, solar: 10 }],
    ['2026-06-05', { export: 200, solar: 200 }],
    ['2026-06-06', { import: 10 }],
  );
  const site = await addSite({ tariff: { ...NET_METERED, yearStarts: '07-01' }, log });
  const { buckets } = await site.buckets('day', '2026-06-01');
  expect(
    buckets
      .filter(({ reasons }) => reasons)
      .map(({ label, reasons, cost, earnings }) => [label, reasons, cost, earnings]),
  ).toEqual([
    ['02', ['tier_crossed'], '220', '0'],
    ['03', ['netted'], '-50', '0'],
    ['04', ['tier_crossed', 'banked'], '-350', '0'],
    ['05', ['bank_used'], '0', '0'],
    ['30', ['bank_paid_out'], '0', '200'],
  ]);
});
