import type { Bill } from '@smart-meter/core/api/bills';
import { DAY_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { hasMeasuredData, measuredLog } from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, onTestFinished, test } from 'vitest';
import { Site, sitesAt } from '../energy/testing/site';
import { logOf, STEADY_KW } from '../ledger/testing/logs';
import { startSharedTestServer } from '../testing/test-server';
import { linesOf, NET_METERED, SLABS } from './testing/cycles';

describe('the running cycle', () => {
  const NOW = '2026-06-11T12:00Z';
  const addSite = sitesAt(NOW);
  const runningBill = async (tariff: object, log = logOf('2026-06-01', NOW, STEADY_KW)) =>
    (await (await addSite({ tariff, log })).bills()).at(-1)!;

  test('has its fixed charge whole, its standing charge so far, and the way to the next tier', async () => {
    const demand = [{ pricePerKW: '10' }];
    const bill = await runningBill({
      ...SLABS,
      demand,
      fixedCharge: '120',
      standingChargePerDay: '1',
    });
    expect(linesOf(bill).slice(-2)).toEqual(['fixed = 120', 'standing at 1 = 11']);
    expect(bill.running).toEqual({
      daysLeft: 20,
      tier: { number: 2, price: '5', next: { inKWh: '48', price: '8' } },
      peak: { kW: '1', date: '2026-06-01' },
    });
    // 720 kWh: 300 + 1,000 + 3,360, with 10 + 120 + 30.
    expect(bill.forecast).toEqual({ low: '4820', likely: '4820', high: '4820' });
  });

  test('counts the bank as kWh to go before the next tier', async () => {
    const bill = await runningBill(
      NET_METERED,
      logOf('2026-06-01', NOW, { exportWh: 250, solarWh: 250 }),
    );
    expect([bill.bankedKWh, bill.running!.tier!.next!.inKWh]).toEqual(['252', '352']);
  });

  test('forecasts weekends from weekends, and at the prices of the days to come', async () => {
    const log = logOf('2026-05-04', NOW, (start) => ({
      importWh: start.getUTCDay() % 6 ? 250 : 125,
    }));
    const season = { from: '06-21', to: '09-01' };
    const summer = {
      days: [1, 2, 3, 4, 5, 6, 7],
      from: '00:00',
      to: '24:00',
      season,
      importPrice: '2',
    };
    // Up to the 20th, 15 working days and 5 others; after it, 7 and 3.
    const { forecast } = await runningBill({ importPrice: '1', windows: [summer] }, log);
    expect(forecast!.likely).toBe(String(15 * 24 + 5 * 12 + 2 * (7 * 24 + 3 * 12)));
  });

  test('also forecasts the days that an offline meter has yet to send', async () => {
    const bill = await runningBill(
      { importPrice: '1' },
      logOf('2026-06-01', '2026-06-06', STEADY_KW),
    );
    expect([bill.total, bill.coverage, bill.forecast!.likely]).toEqual(['120', 'partial', '720']);
  });

  test('has no forecast before a whole day is known, and closed cycles have none', async () => {
    const site = await addSite({
      tariff: {},
      log: logOf('2026-05-31T12:00Z', '2026-06-01T12:00Z', STEADY_KW),
    });
    expect(await site.bills()).toMatchObject([
      { forecast: null, running: null },
      { forecast: null, running: { daysLeft: 20 } },
    ]);
  });
});

const TARIFFS = [
  {},
  {
    importPrice: '0.2',
    tiers: [{ aboveKWh: '150', importPrice: '0.35' }],
    offset: 'cycle',
    fixedCharge: '10',
  },
  {
    windows: [{ days: [1, 2, 3, 4, 5], from: '15:00', to: '21:00', importPrice: '0.55' }],
    demand: [{ pricePerKW: '8', minutes: 30 }],
    standingChargePerDay: '0.9',
  },
];
const YEARS = {
  'sydney-home-30min.csv': 'Australia/Sydney',
  'aargau-business-15min.csv': 'Europe/Zurich',
  'dutch-home-60min.csv': 'Europe/Amsterdam',
};

/** The bill of each month but the first, with its forecast after 15 days. */
async function replay(file: string, timezone: string) {
  const log = await measuredLog(file);
  const clock = new ManualClock(log[0].ts);
  const server = await startSharedTestServer({ clock, env: { API_CALLS_PER_MINUTE: '1000000' } });
  onTestFinished(() => server.close());
  const site = await Site.add(server, await server.addUser(), { timezone });

  let sentUntil = 0;
  async function liveUntil(ms: number) {
    await clock.jump(ms - clock.now());
    await site.send(log.filter(({ ts }) => ts > sentUntil && ts <= ms));
    sentUntil = ms;
  }
  async function billsUnder(tariff: object, from?: string) {
    await site.saveTariff({ ...tariff, effectiveFrom: 'start' });
    return site.bills(from);
  }

  const running: Bill[][] = TARIFFS.map(() => []);
  const first = new Date(log[0].ts + DAY_MS);
  const startOf = (month: number) => Date.UTC(first.getUTCFullYear(), first.getUTCMonth() + month);
  for (let month = 1; startOf(month + 1) <= log.at(-1)!.ts + DAY_MS; month++) {
    await liveUntil(startOf(month) + 15 * DAY_MS);
    for (const [index, tariff] of TARIFFS.entries()) {
      running[index].push((await billsUnder(tariff)).at(-1)!);
    }
  }
  await liveUntil(log.at(-1)!.ts + DAY_MS);

  const outcomes = [];
  for (const [index, tariff] of TARIFFS.entries()) {
    const closed = await billsUnder(tariff, running[index][0].from);
    for (const [month, { forecast }] of running[index].entries()) {
      const { total, withoutSolar } = closed[month];
      const error = Math.abs(+forecast!.likely - +total) / +withoutSolar!;
      outcomes.push({ file, error, holds: +forecast!.low <= +total && +total <= +forecast!.high });
    }
  }
  return outcomes;
}

test.skipIf(!hasMeasuredData)(
  'replayed on real years, the range at mid-cycle holds about eight totals in ten',
  async ({ annotate }) => {
    const all: Awaited<ReturnType<typeof replay>> = [];
    for (const [file, timezone] of Object.entries(YEARS))
      all.push(...(await replay(file, timezone)));

    const [whole] = await Promise.all(
      ['', ...Object.keys(YEARS)].map(async (file) => {
        const some = all.filter((outcome) => outcome.file.includes(file));
        const held = some.filter(({ holds }) => holds).length / some.length;
        const error = some.reduce((sum, outcome) => sum + outcome.error, 0) / some.length;
        const percent = (share: number) => `${(100 * share).toFixed(1)} %`;
        await annotate(
          `${file || 'all'}: ${some.length} cycles, ${percent(held)} held, mean error ${percent(error)} of the bill without solar`,
        );
        return { held, error };
      }),
    );
    expect(whole.held).toBeGreaterThan(0.75);
    expect(whole.held).toBeLessThan(0.88);
    expect(whole.error).toBeLessThan(0.08);
  },
);
