import { describe, expect, test } from 'vitest';
import { entryAt, type Flows, logOf, STEADY_KW, withGap } from '../ledger/testing/logs';
import { sitesAt } from '../energy/testing/site';

const NOW = '2026-07-10T23:59Z';
const LAST_ENTRY = '2026-07-10T23:45Z';
const addSite = sitesAt(NOW);

/** A load of 200 W, and from 10:00 to 14:00 solar of 2 kW that covers it. */
const home = (start: Date): Flows =>
  start.getUTCHours() >= 10 && start.getUTCHours() < 14
    ? { solarWh: 500, exportWh: 450 }
    : { importWh: 50 };

/** One entry a month, so that years of history are quick to send. */
function monthlyLog(
  from: string,
  months: number,
  solarWhOf: (month: number, year: number) => number,
) {
  const date = new Date(from);
  const log = [entryAt(from)];
  while (log.length <= months) {
    const solarWh = log.at(-1)!.solarWh + solarWhOf(date.getUTCMonth() + 1, date.getUTCFullYear());
    log.push(entryAt(date.setUTCMonth(date.getUTCMonth() + 1), { solarWh }));
  }
  return log;
}

test('a meter added today has nothing made up', async () => {
  expect(await (await addSite({ since: NOW })).insights()).toMatchObject({
    today: '2026-07-10',
    firstDate: null,
    lifetime: { coverage: 'none', solarWh: 0, savings: null },
    monthComparison: { span: null, lastMonthTotal: { coverage: 'none' } },
    cumulative: null,
    typicalDay: null,
    solarByMonth: null,
    bestDay: null,
    alwaysOn: null,
    payback: null,
    co2AvoidedGrams: null,
  });
});

test('a meter without solar gets only the parts that apply', async () => {
  const site = await addSite({
    channels: 1,
    log: logOf('2026-06-01', LAST_ENTRY, STEADY_KW),
    tariff: {},
  });
  await site.patch({ systemCost: '1000', co2GramsPerKWh: 400 });
  expect(await site.insights()).toMatchObject({
    lifetime: { savings: null, solarShare: null },
    monthComparison: { span: { importChange: 0, exportChange: null } },
    alwaysOn: { loadW: 1000 },
    cumulative: null,
    solarByMonth: null,
    bestDay: null,
    payback: null,
    co2AvoidedGrams: null,
  });
});

test('today, this month, this year and the cumulative chart count the same energy', async () => {
  const site = await addSite({ log: logOf('2026-06-29T06:00Z', LAST_ENTRY, home), tariff: {} });
  await site.patch({ co2GramsPerKWh: 380 });
  const insights = await site.insights();
  expect(insights).toMatchObject({
    dayToDate: { solarWh: 8000, savings: '0.816', coverage: 'measured' },
    monthToDate: { solarWh: 80_000, savings: '8.16', coverage: 'measured' },
    yearToDate: { solarWh: 96_000, coverage: 'partial' },
    lifetime: { from: '2026-06-29', savings: '9.792', coverage: 'measured' },
    co2AvoidedGrams: 36_480,
  });
  expect(insights.cumulative!.points).toHaveLength(12);
  expect(insights.cumulative!.points.at(-1)).toEqual({
    date: '2026-07-10',
    coverage: 'measured',
    solarWh: 96_000,
    savings: '9.792',
    solarUsedSavings: '2.88',
    earnings: '6.912',
  });
});

test.each([
  ['2025-07-01', 12, 'month', 13],
  ['2014-07-01', 144, 'quarter', 49],
])('a history from %s does not flood the cumulative chart', async (from, months, step, length) => {
  const { cumulative } = await (
    await addSite({ log: monthlyLog(from, months, () => 1000) })
  ).insights();
  expect([cumulative!.step, cumulative!.points.length]).toEqual([step, length]);
  expect(cumulative!.points.at(-1)!.solarWh).toBe(months * 1000);
});

describe('this month against last', () => {
  const tenKWhADay = (start: Date) => ({ importWh: start.getUTCHours() < 10 ? 250 : 0 });

  test('ten days are not compared with thirty', async () => {
    const site = await addSite({ log: logOf('2026-06-01', LAST_ENTRY, tenKWhADay) });
    expect((await site.insights()).monthComparison).toMatchObject({
      span: {
        firstDay: 1,
        lastDay: 10,
        coverage: 'measured',
        thisMonth: { importWh: 100_000 },
        lastMonth: { importWh: 100_000 },
        importChange: 0,
      },
      lastMonthTotal: { importWh: 300_000, coverage: 'measured' },
    });
  });

  test('days before the meter was added do not count as days of no use', async () => {
    const site = await addSite({ log: logOf('2026-06-07', LAST_ENTRY, tenKWhADay) });
    expect((await site.insights()).monthComparison).toMatchObject({
      span: { firstDay: 7, lastDay: 10, thisMonth: { importWh: 40_000 }, importChange: 0 },
      lastMonthTotal: { coverage: 'partial' },
    });
  });

  test('a hole in one month is left out of both', async () => {
    const log = withGap(
      logOf('2026-06-01', LAST_ENTRY, tenKWhADay),
      '2026-06-03',
      '2026-06-05',
    ).map((entry) => ({ ...entry, epoch: entry.ts > Date.parse('2026-06-04') ? 2 : 1 }));
    expect((await (await addSite({ log })).insights()).monthComparison.span).toMatchObject({
      coverage: 'partial',
      thisMonth: { importWh: 80_000 },
      importChange: 0,
    });
  });
});

describe('a month with a change of the clocks', () => {
  const addAutumnSite = sitesAt('2026-10-31T22:50Z');

  test('its extra hour and its 31st day do not show as a rise', async () => {
    const log = logOf('2026-08-31T22:00Z', '2026-10-31T22:45Z', STEADY_KW);
    const site = await addAutumnSite({ timezone: 'Europe/Berlin', log });
    expect((await site.insights()).monthComparison.span).toMatchObject({
      lastDay: 30,
      thisMonth: { importWh: 720_000 },
      importChange: 0,
    });
  });
});

describe('recent days', () => {
  test('a typical day is in local hours, and an outage does not flatten it', async () => {
    const log = withGap(logOf('2026-06-01', LAST_ENTRY, home), '2026-07-01', '2026-07-04');
    const { typicalDay } = await (await addSite({ timezone: 'Europe/London', log })).insights();
    expect(typicalDay!.days).toBe(28);
    expect(typicalDay!.hours).toEqual(
      Array.from({ length: 24 }, (_, hour) => ({
        solarW: hour >= 11 && hour < 15 ? 2000 : 0,
        loadW: 200,
      })),
    );
  });

  test('one day with the fuses off does not lower the always-on load', async () => {
    const log = logOf('2026-07-01', LAST_ENTRY, (start) =>
      start.getUTCDate() === 4 ? {} : home(start),
    );
    const night = {
      days: [1, 2, 3, 4, 5, 6, 7],
      from: '00:00',
      to: '06:00',
      importPrice: '0.10',
      exportPrice: '0',
    };
    const site = await addSite({ log, tariff: { windows: [night] } });
    expect((await site.insights()).alwaysOn).toEqual({
      loadW: 200,
      days: 9,
      yearlyWh: 1_752_000,
      yearlyCost: '438',
    });
  });

  test('solar that the meter does not see does not hide the always-on load', async () => {
    const log = logOf('2026-07-01', LAST_ENTRY, (start) =>
      start.getUTCHours() === 9 ? { importWh: 1 } : home(start),
    );
    expect((await (await addSite({ channels: 3, log })).insights()).alwaysOn!.loadW).toBe(200);
  });

  test('two days are too few to name an always-on load', async () => {
    const site = await addSite({ log: logOf('2026-07-08', LAST_ENTRY, home) });
    expect((await site.insights()).alwaysOn).toBeNull();
  });
});

test('each month stands beside the same month a year before', async () => {
  const log = monthlyLog('2025-03-01', 16, (month, year) => month * 1000 + (year - 2025));
  const { solarByMonth } = await (await addSite({ log })).insights();
  expect(solarByMonth![0]).toMatchObject({
    date: '2025-08-01',
    solarWh: 8000,
    yearBefore: { coverage: 'none' },
  });
  expect(solarByMonth![10]).toEqual({
    date: '2026-06-01',
    solarWh: 6001,
    coverage: 'estimated',
    yearBefore: { solarWh: 6000, coverage: 'estimated' },
  });
});

test('the best day is found in a rolled-up month with price bands', async () => {
  const log = logOf('2026-05-20', LAST_ENTRY, (start) => ({
    solarWh: start.toISOString().startsWith('2026-06-17') ? 20 : 10,
  }));
  const windows = [{ days: [3], from: '10:00', to: '12:00', importPrice: '1', exportPrice: '1' }];
  const { bestDay } = await (await addSite({ log, tariff: { windows } })).insights();
  expect(bestDay).toEqual({ date: '2026-06-17', solarWh: 1920, coverage: 'measured' });
});

describe('payback', () => {
  /** 300 a month from April to September, and nothing in winter. */
  const summersOnly = (month: number) => (month >= 4 && month <= 9 ? 1_000_000 : 0);
  async function paybackOf(amounts: object, log = monthlyLog('2025-07-01', 12, summersOnly)) {
    const site = await addSite({ log, tariff: {} });
    await site.patch(amounts);
    return (await site.insights()).payback;
  }

  test('the projection does not count on summer sun in winter', async () => {
    // The rest of this summer brings 803.23, which leaves 96.77 for ten days of April.
    expect(await paybackOf({ systemCost: '3000', savedBefore: '300' })).toEqual({
      systemCost: '3000',
      savedBefore: '300',
      recovered: '2100',
      remaining: '900',
      progress: 0.7,
      status: 'projected',
      projectedDate: '2027-04-10',
      monthsMissing: 0,
      yearlySavings: '1800',
    });
  });

  test('one summer is not projected over whole years', async () => {
    expect(
      await paybackOf({ systemCost: '3000' }, monthlyLog('2026-04-01', 3, summersOnly)),
    ).toMatchObject({
      status: 'needs_history',
      projectedDate: null,
      monthsMissing: 9,
      progress: 0.3,
    });
  });

  test.each([
    ['1500', 'paid_back', 1],
    ['0', 'paid_back', 1],
    ['900000', 'out_of_reach', 0.002],
  ])('a system cost of %s is %s', async (systemCost, status, progress) => {
    expect(await paybackOf({ systemCost })).toMatchObject({
      status,
      progress,
      projectedDate: null,
    });
  });
});
