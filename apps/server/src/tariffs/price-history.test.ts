import { HOUR_MS } from '@smart-meter/core/clock';
import { describe, expect, test } from 'vitest';
import { FLAT_TARIFF, type Site, sitesAt } from '../energy/testing/site';
import { logOf, STEADY_KW } from '../ledger/testing/logs';
import { claim } from '../testing/claiming';

const addSite = sitesAt('2027-01-06T12:00Z');
/** 24 kWh a day, and 12 today. */
const log = logOf('2026-12-30', '2027-01-06T12:00Z', STEADY_KW);
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

const put = (site: Site, tariff: object) =>
  site.user.put(`${site.path}/tariff`, { ...FLAT_TARIFF, ...tariff });
const dailyPrices = async (site: Site) =>
  (await site.buckets('day', '2026-12-30', '2027-01-07')).buckets
    .map(({ cost, importWh }) => (Number(cost) / (importWh / 1000)).toFixed(2))
    .join(' ');
const historyOf = async (site: Site) =>
  (await site.get('tariffs')).body.map(
    (tariff: any) => `${tariff.effectiveFrom} ${tariff.importPrice} ${tariff.status}`,
  );

describe('a price from an earlier date', () => {
  const BACK_DATED = { importPrice: '1.20', effectiveFrom: '2027-01-01' };
  const RIGHT = '0.85 0.85 1.20 1.20 1.20 1.20 1.20 1.20';

  test.each([undefined, '2027-01-06', 'start'])(
    'holds from then through today, after a first tariff from %s',
    async (effectiveFrom) => {
      const site = await addSite({ log, tariff: { importPrice: '0.85', effectiveFrom } });
      await site.saveTariff(BACK_DATED);
      expect(await dailyPrices(site)).toBe(RIGHT);
      expect(await historyOf(site)).toEqual(['start 0.85 past', '2027-01-01 1.20 current']);
    },
  );

  test('does the same when an entry is moved there', async () => {
    const site = await addSite({ log, tariff: { importPrice: '0.85' } });
    await site.saveTariff({ importPrice: '1.20', effectiveFrom: '2027-02-01' });
    await site.saveTariff({ ...BACK_DATED, replaces: '2027-02-01' });
    expect(await dailyPrices(site)).toBe(RIGHT);
  });

  test('is previewed with the resulting history, and with what each period changes by', async () => {
    const site = await addSite({ log, tariff: { importPrice: '0.85' } });
    expect(
      await site.write('post', 'tariff/preview', { ...FLAT_TARIFF, ...BACK_DATED }),
    ).toMatchObject({
      history: [
        { effectiveFrom: 'start', effectiveTo: '2027-01-01', importPrice: '0.85', isNew: false },
        { effectiveFrom: '2027-01-01', status: 'current', isNew: true },
      ],
      replaced: [],
      changes: [
        {
          from: '2027-01-01',
          to: '2027-01-07',
          before: { total: '112.2' },
          after: { total: '158.4' },
        },
      ],
      lastBill: null,
    });
  });

  test('can be for a past period only', async () => {
    const site = await addSite({ log, tariff: { importPrice: '0.85' } });
    await site.saveTariff({ ...BACK_DATED, until: '2027-01-03' });
    expect(await dailyPrices(site)).toBe('0.85 0.85 1.20 1.20 0.85 0.85 0.85 0.85');
    expect((await put(site, { ...BACK_DATED, until: '2027-01-01' })).body.message).toMatch(
      /^until: must be after/,
    );
  });
});

test('an entry that is moved onto another replaces it, as its preview says', async () => {
  const site = await addSite({ log, tariff: { effectiveFrom: 'start' } });
  await site.saveTariff({ importPrice: '0.40', effectiveFrom: '2027-01-02' });
  await site.saveTariff({ importPrice: '0.50', effectiveFrom: '2027-01-04' });
  const move = {
    ...FLAT_TARIFF,
    importPrice: '0.50',
    replaces: '2027-01-04',
    effectiveFrom: '2027-01-02',
  };
  expect((await site.write('post', 'tariff/preview', move)).replaced).toEqual(['2027-01-02']);
  await site.saveTariff(move);
  expect(await historyOf(site)).toEqual(['start 0.30 past', '2027-01-02 0.50 current']);
});

test('a preview has the last whole bill at the new prices, and leaves the stored roll-ups alone', async () => {
  const site = await addSite({ log: logOf('2026-12-01', '2027-01-02', STEADY_KW), tariff: {} });
  const rollups = () =>
    site.server.db
      .selectFrom('energyMonths')
      .select('basis')
      .where('meterId', '=', site.meter.id)
      .execute();
  const stored = await rollups();
  const windows = [{ days: EVERY_DAY, from: '00:00', to: '12:00', importPrice: '0.10' }];
  const { lastBill } = await site.write('post', 'tariff/preview', { ...FLAT_TARIFF, windows });
  expect(lastBill).toMatchObject({
    atNewPrices: { from: '2026-12-01', total: '148.8' },
    present: { total: '223.2' },
  });
  expect([stored.length, await rollups()]).toEqual([1, stored]);
});

describe('windows', () => {
  const DAYTIME = { days: EVERY_DAY, from: '08:00', to: '18:00', importPrice: '0.42' };

  test('follow the base price, unless they were given their own', async () => {
    const exporting = logOf('2027-01-06T10:00Z', '2027-01-06T11:00Z', {
      exportWh: 250,
      solarWh: 250,
    });
    const site = await addSite({ log: exporting, tariff: { windows: [DAYTIME] } });
    const { windows } = await site.saveTariff({ exportPrice: '0.05' });
    expect(windows).toEqual([{ ...DAYTIME, exportPrice: '0.05', follows: ['exportPrice'] }]);
    expect((await site.summary()).earnings).toBe('0.05');

    await site.saveTariff({ exportPrice: '0.06', windows });
    expect((await site.summary()).earnings).toBe('0.06');
    await site.saveTariff({
      exportPrice: '0.06',
      windows: [{ ...windows[0], exportPrice: '0.2' }],
    });
    await site.saveTariff({ exportPrice: '0.01' });
    expect((await site.summary()).earnings).toBe('0.2');
  });

  test('of a night reach into the next morning, and may end at 23:59', async () => {
    const night = {
      days: [1, 2, 3, 4, 5],
      from: '22:00',
      to: '06:00',
      overnight: true,
      importPrice: '0.1',
    };
    const evening = { days: [7], from: '20:00', to: '23:59', importPrice: '0.5' };
    const site = await addSite({ log, tariff: { windows: [night, evening] } });
    const { buckets } = await site.buckets('hour', '2027-01-02', '2027-01-05');
    // Saturday 02:00 and 22:00, Sunday 23:00, and Monday 02:00.
    expect([2, 22, 47, 50].map((hour) => buckets[hour].cost)).toEqual(['0.1', '0.3', '0.5', '0.3']);
  });

  test('may share their hours if their seasons differ', async () => {
    const inSeason = (from: string, to: string) => ({ ...DAYTIME, season: { from, to } });
    const site = await addSite({
      tariff: { windows: [inSeason('11-01', '04-01'), inSeason('04-01', '11-01')] },
    });
    const { body } = await put(site, {
      windows: [inSeason('11-01', '04-02'), inSeason('04-01', '11-01')],
    });
    expect(body.message).toMatch(/^windows.1: overlaps windows.0/);
  });
});

describe('further terms', () => {
  const TERMS = {
    tiers: [{ aboveKWh: '100', importPrice: '5' }],
    offset: 'cycle',
    fixedCharge: '120',
  };
  const NONE = { tiers: [], offset: 'none', fixedCharge: null };

  test('stay in force until they are cleared, or the history is replaced', async () => {
    const site = await addSite({ tariff: TERMS });
    expect(await site.saveTariff({ importPrice: '3' })).toMatchObject(TERMS);
    expect(await site.saveTariff({ ...NONE, offset: null })).toMatchObject(NONE);
    await site.saveTariff(TERMS);
    expect(await site.saveTariff({ effectiveFrom: 'start' })).toMatchObject(NONE);
  });

  test('are checked together with those left in force', async () => {
    const site = await addSite({ tariff: TERMS });
    const { status, body } = await put(site, { exportTiers: [{ aboveKWh: 10, exportPrice: 0 }] });
    expect([status, body.message]).toEqual([
      400,
      expect.stringMatching(/^exportTiers: .*netted over the cycle/),
    ]);
  });

  const dynamic = { series: 'any' };
  const exportTiers = [{ aboveKWh: '10', exportPrice: '0' }];
  const window = { days: [1], from: '07:30', to: '09:00' };
  test.each([
    [{ dynamic, offset: 'cycle' }, /^dynamic: .*netted over the cycle/],
    [{ dynamic, surplus: 'banked' }, /^dynamic: .*bank/],
    [{ dynamic, tiers: TERMS.tiers }, /^dynamic: .*tiers/],
    [{ dynamic }, /^dynamic.series: no price series is named any/],
    [
      { exportTiers, windows: [{ ...window, exportPrice: '0.2' }] },
      /^exportTiers: need one export price/,
    ],
    [{ exportTiers, surplus: 'banked' }, /^exportTiers: .*banked/],
    [{ offset: 'hour', windows: [window] }, /^windows.0.from: must be a whole hour/],
    [
      { demand: [{ pricePerKW: 1, minutes: 60, ...window }] },
      /^demand.0.from: must lie on the edge/,
    ],
    [{ demand: [{ pricePerKW: 1, from: '07:00' }] }, /^demand.0.to: needs both/],
    [{ tiers: [...TERMS.tiers, ...TERMS.tiers] }, /^tiers.1.aboveKWh: must be more than 100/],
    [{ yearStarts: '02-30' }, /^yearStarts: expected a month and day/],
    [{ cycle: { months: 13, from: '2026-01-01' } }, /^cycle.months: expected 1 to 12/],
    [
      { taxes: [{ name: 'VAT', percent: '-1', on: 'all' }] },
      /^taxes.0.percent: expected a percentage/,
    ],
    [{ holidays: Array(501).fill('2026-12-25') }, /^holidays: expected at most 500/],
  ])('%# are refused at their field, with the cause', async (terms, message) => {
    const { status, body } = await put(await addSite(), terms);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
  });
});

test('a meter that is added again is asked for its tariff, and its past keeps its prices', async () => {
  const windows = [{ days: [7], from: '00:00', to: '24:00', importPrice: '0.10' }];
  const site = await addSite({ timezone: 'Atlantic/Reykjavik', log, tariff: { windows } });
  await site.saveTariff({ importPrice: '0.90', effectiveFrom: '2027-03-01' });
  await site.patch({ systemCost: '12500' });
  await site.user.delete(site.path);
  await site.server.clock.jump(HOUR_MS);
  expect((await claim(site.user, site.meter)).body).toMatchObject({
    id: site.meter.id,
    timezone: 'Atlantic/Reykjavik',
    systemCost: '12500',
  });
  expect([(await site.get('tariff')).status, (await site.get('prices')).status]).toEqual([
    404, 404,
  ]);
  expect(await historyOf(site)).toEqual(['2027-01-06 0.30 past']);

  expect(await site.saveTariff({ importPrice: '0.50' })).toMatchObject({
    windows: [],
    status: 'current',
  });
  expect(await dailyPrices(site)).toBe('0.30 0.30 0.30 0.30 0.10 0.30 0.30 0.50');
});

test('a preview names the earlier days of a netted cycle, which share the new price', async () => {
  const site = await addSite({
    tariff: { offset: 'cycle', effectiveFrom: 'start' },
    log: logOf('2026-11-01', '2026-11-02', STEADY_KW),
  });
  const change = { ...FLAT_TARIFF, importPrice: '0.5', effectiveFrom: '2026-11-16' };
  expect((await site.write('post', 'tariff/preview', change)).changes).toMatchObject([
    { from: '2026-11-01', to: '2026-11-16', before: { total: '7.2' }, after: { total: '9.6' } },
    { from: '2026-11-16' },
  ]);
});

test('gross metering is refused for a meter that measures no solar', async () => {
  const site = await addSite({ channels: 3 });
  const { body } = await site.user.put(`${site.path}/tariff`, { ...FLAT_TARIFF, offset: 'gross' });
  expect(body.message).toMatch(/^offset: .*does not measure/);
});
