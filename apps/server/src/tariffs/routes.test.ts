import { formatMoney } from '@smart-meter/core/money/format';
import { describe, expect, test } from 'vitest';
import { entryAt, type Flows, logOf, STEADY_KW } from '../ledger/testing/logs';
import { FLAT_TARIFF, type Site, sitesAt } from '../energy/testing/site';

const addSite = sitesAt('2027-01-06T12:00Z');

const EVENING = {
  days: [1, 2, 3, 4, 5],
  from: '17:00',
  to: '21:00',
  importPrice: '0.42',
  exportPrice: '0.08',
};
const oneHour = (flows: Flows) => [
  entryAt('2026-06-01T10:00Z'),
  entryAt('2026-06-01T11:00Z', flows),
];
/** 100 kWh yesterday, and 100 kWh today. */
const twoDays = [
  entryAt('2027-01-05T00:00Z'),
  entryAt('2027-01-06T00:00Z', { importWh: 100_000 }),
  entryAt('2027-01-06T12:00Z', { importWh: 200_000 }),
];

const lifetimeOf = async (site: Site) => (await site.insights()).lifetime;
const costOf = async (site: Site) => (await lifetimeOf(site)).cost;
const put = (site: Site, tariff: object) =>
  site.user.put(`${site.path}/tariff`, { ...FLAT_TARIFF, ...tariff });
const historyOf = async (site: Site) =>
  (await site.get('tariffs')).body.map(
    (tariff: any) => `${tariff.effectiveFrom} ${tariff.importPrice} ${tariff.status}`,
  );

describe('formulas', () => {
  test.each([
    [1_000_000, 'EUR', '0.2849', '284.9', '€284.90'],
    [100_000, 'EUR', 0.3, '30', '€30.00'],
    [1000, 'EUR', 0.1 + 0.2, '0.3', '€0.30'],
    [3000, 'JPY', '31.4', '94.2', '¥94'],
    [3000, 'KWD', '0.002', '0.006', 'KWD\u00a00.006'],
    [1, 'EUR', 1e-8, '0.00000000001', '€0.00'],
  ])('%d Wh at %s %s cost exactly %s', async (importWh, currency, importPrice, exact, shown) => {
    const site = await addSite({ log: oneHour({ importWh }), tariff: { currency, importPrice } });
    const cost = await costOf(site);
    expect([cost, formatMoney(cost!, currency, 'en-US')]).toEqual([exact, shown]);
  });

  test('savings are the solar used at the import price, plus the export earned', async () => {
    const log = oneHour({ solarWh: 10_000, exportWh: 6000, importWh: 6000 });
    expect(await lifetimeOf(await addSite({ log, tariff: {} }))).toMatchObject({
      selfConsumption: 0.4,
      solarShare: 0.4,
      solarToHomeWh: 4000,
      solarUsedSavings: '1.2',
      earnings: '0.48',
      savings: '1.68',
      cost: '1.8',
      netCost: '1.32',
      costWithoutSolar: '3',
    });
  });

  test('only imported energy costs money', async () => {
    const site = await addSite({
      log: oneHour({ importWh: 100_000, solarWh: 200_000 }),
      tariff: {},
    });
    expect(await lifetimeOf(site)).toMatchObject({ consumedWh: 300_000, cost: '30' });
  });

  test('shares stay within 0 and 1 when more is exported than the solar clamps saw', async () => {
    const site = await addSite({ log: oneHour({ solarWh: 400, exportWh: 800, importWh: 2000 }) });
    expect(await lifetimeOf(site)).toMatchObject({
      selfConsumption: 0,
      solarShare: 0,
      solarToHomeWh: 0,
    });
  });

  test('without a tariff money is null, never 0', async () => {
    const site = await addSite({ log: oneHour({ importWh: 1000 }) });
    const none = { cost: null, earnings: null, savings: null };
    expect(await lifetimeOf(site)).toMatchObject({
      ...none,
      standingCharge: null,
      selfConsumption: null,
    });
    expect(await site.buckets('day', '2026-06-01')).toMatchObject({ currency: null, totals: none });
    expect([(await site.get('tariff')).status, await historyOf(site)]).toEqual([404, []]);
  });

  test('without solar channels, export earns money but there are no savings or shares', async () => {
    const site = await addSite({ channels: 3, log: oneHour({ exportWh: 1000 }), tariff: {} });
    expect(await lifetimeOf(site)).toMatchObject({
      earnings: '0.08',
      netCost: '-0.08',
      savings: null,
      costWithoutSolar: null,
      selfConsumption: null,
      solarShare: null,
    });
  });

  test('a window that wraps follows the weekday of each quarter-hour', async () => {
    const site = await addSite({
      timezone: 'Europe/Berlin',
      log: logOf('2026-06-04T00:00Z', '2026-06-08T00:00Z', STEADY_KW),
      tariff: {
        importPrice: '0',
        windows: [{ ...EVENING, days: [5], from: '22:00', to: '06:00', importPrice: '1' }],
      },
    });
    const { buckets } = await site.buckets('hour', '2026-06-05', '2026-06-07');
    const dear = buckets
      .filter(({ cost }) => cost === '1')
      .map(({ date, label }) => `${date} ${label}`);
    expect(dear).toEqual(
      ['00', '01', '02', '03', '04', '05', '22', '23'].map((hour) => `2026-06-05 ${hour}`),
    );
  });

  test('the standing charge stays outside cost, and is not charged before the history or after today', async () => {
    const site = await addSite({ log: twoDays, tariff: { standingChargePerDay: '0.45' } });
    expect(await site.summary('2027-01-01', '2027-02-01')).toMatchObject({
      cost: '60',
      standingCharge: '0.9',
    });
  });
});

describe('dates', () => {
  test.each([undefined, 'start', '2026-01-01'])(
    'a new price from today does not reprice the past of a tariff from %s',
    async (effectiveFrom) => {
      const site = await addSite({ log: twoDays, tariff: { effectiveFrom } });
      expect(await costOf(site)).toBe('60');
      expect(await site.saveTariff({ importPrice: '0.40' })).toMatchObject({
        effectiveFrom: '2027-01-06',
      });
      expect(await costOf(site)).toBe('70');
    },
  );

  test('naming today’s date reprices no more than leaving it out', async () => {
    const site = await addSite({ log: twoDays, tariff: {} });
    await site.saveTariff({ importPrice: '0.40', effectiveFrom: '2027-01-06' });
    expect(await costOf(site)).toBe('70');
  });

  test('a system cost does not reach another currency by way of an empty price history', async () => {
    const site = await addSite({ tariff: { effectiveFrom: 'start' } });
    await site.patch({ systemCost: '12500' });
    await site.user.delete(`${site.path}/tariffs/start`);
    await site.saveTariff({ currency: 'JPY' });
    expect((await site.insights()).payback).toBeNull();
  });

  test('a slip corrected on the day the meter was added leaves no trace', async () => {
    const site = await addSite({ since: '2027-01-06T09:00Z', tariff: { importPrice: '3' } });
    await site.saveTariff({});
    expect(await historyOf(site)).toEqual(['2027-01-06 0.30 current']);
  });

  test('a future tariff changes nothing yet', async () => {
    const site = await addSite({ log: twoDays, tariff: {} });
    await site.saveTariff({ importPrice: '0.50', effectiveFrom: '2027-04-01' });
    expect(await costOf(site)).toBe('60');
    expect((await site.get('tariff')).body).toMatchObject({
      importPrice: '0.30',
      effectiveTo: '2027-04-01',
    });
  });

  test('"start" reprices everything, and leaves no other entry or window behind', async () => {
    const site = await addSite({ log: twoDays, tariff: { windows: [EVENING] } });
    await site.saveTariff({ importPrice: '0.50', effectiveFrom: '2027-04-01' });
    await site.saveTariff({ importPrice: '0.10', effectiveFrom: 'start' });
    expect([await costOf(site), await historyOf(site)]).toEqual(['20', ['start 0.10 current']]);
  });

  test('the simple form keeps the windows and standing charge in force, until they are cleared', async () => {
    const more = { windows: [EVENING], standingChargePerDay: '0.45' };
    const site = await addSite({ tariff: { ...more, effectiveFrom: 'start' } });
    expect(await site.saveTariff({ importPrice: '0.35' })).toMatchObject(more);
    const cleared = { windows: [], standingChargePerDay: '0' };
    expect(await site.saveTariff(cleared)).toMatchObject(cleared);
  });

  test('an entry can be corrected, moved or removed without touching the others', async () => {
    const site = await addSite({ log: twoDays, tariff: { effectiveFrom: 'start' } });
    await site.saveTariff({ importPrice: '0.40', effectiveFrom: '2027-01-05' });
    await site.saveTariff({ importPrice: '0.20', effectiveFrom: 'start', replaces: 'start' });
    await site.saveTariff({
      importPrice: '0.40',
      effectiveFrom: '2027-01-06',
      replaces: '2027-01-05',
    });
    expect(await historyOf(site)).toEqual(['start 0.20 past', '2027-01-06 0.40 current']);
    expect(await costOf(site)).toBe('60');

    expect((await put(site, { replaces: '2020-01-01' })).status).toBe(404);
    expect((await site.user.delete(`${site.path}/tariffs/2020-01-01`)).status).toBe(404);
    expect((await site.user.delete(`${site.path}/tariffs/start`)).status).toBe(204);
    expect(await costOf(site)).toBe('80');
  });

  test('two currencies never share a history, and old amounts are not relabelled', async () => {
    const site = await addSite({ tariff: {} });
    await site.patch({ systemCost: '9000', savedBefore: '100' });
    expect((await put(site, { currency: 'GBP' })).body).toMatchObject({ code: 'conflict' });
    await site.saveTariff({ currency: 'eur', effectiveFrom: 'start' });
    expect((await site.user.get(site.path)).body.systemCost).toBe('9000');

    await site.saveTariff({ currency: 'GBP', effectiveFrom: 'start' });
    expect((await site.user.get(site.path)).body).toMatchObject({
      systemCost: null,
      savedBefore: null,
    });
  });
});

test('a preview prices this month three ways, and saves nothing', async () => {
  const site = await addSite({ log: twoDays, tariff: { effectiveFrom: 'start' } });
  const change = { ...FLAT_TARIFF, importPrice: '0.40', standingChargePerDay: '1' };
  expect((await site.user.post(`${site.path}/tariff/preview`, change)).body).toMatchObject({
    from: '2027-01-01',
    importWh: 200_000,
    present: { total: '60' },
    proposed: { cost: '70', standingCharge: '1', total: '71' },
    atNewPrices: { cost: '80', standingCharge: '2', total: '82' },
  });
  expect(await historyOf(site)).toEqual(['start 0.30 current']);
});

test.each([
  [{ importPrice: '-1' }, /^importPrice: expected a price/],
  [{ importPrice: -1 }, /^importPrice: expected a price/],
  [{ exportPrice: '' }, /^exportPrice: expected a price/],
  [{ exportPrice: undefined }, /^exportPrice: expected a price/],
  [{ importPrice: '1,234.5,6' }, /^importPrice: expected a price/],
  [{ importPrice: 1e300 }, /^importPrice: expected a price/],
  [{ currency: 'EURO' }, /^currency: .*ISO 4217/],
  [{ effectiveFrom: '2026-02-30' }, /^effectiveFrom: expected a date/],
  [{ windows: [{ ...EVENING, from: '17:10' }] }, /^windows.0.from: expected a quarter-hour/],
  [{ windows: [{ ...EVENING, days: [0] }] }, /^windows.0.days.0: expected 1/],
  [
    { windows: [EVENING, { ...EVENING, from: '20:45', to: '02:00' }] },
    /^windows.1: overlaps windows.0/,
  ],
  [{ windows: Array(49).fill(EVENING) }, /^windows: expected at most 48/],
  [{ windows: 'none' }, /^windows: /],
  [{ vat: 19 }, /vat/],
])('bad input %# is refused at its field', async (tariff, message) => {
  const { status, body } = await put(await addSite(), tariff);
  expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
});
