import { expect, test } from 'vitest';
import { type Site, sitesAt } from '../energy/testing/site';
import { SLABS, spreadLog } from './testing/cycles';

/** Friday, 22:30 in Berlin. */
const addSite = sitesAt('2026-10-23T20:30Z');
const timezone = 'Europe/Berlin';
const pricesOf = async (site: Site, date?: string) => (await site.get('prices', { date })).body;
const spansOf = ({ spans }: any) =>
  spans.map(({ from, to, importPrice, level }: any) => `${from}-${to} ${importPrice} ${level}`);

test('the price now, and its next change, also days ahead and past a holiday', async () => {
  const peak = { days: [1, 2, 3, 4, 5], from: '17:00', to: '21:00', importPrice: '0.42' };
  const site = await addSite({ timezone, tariff: { windows: [peak], holidays: ['2026-10-26'] } });
  const prices = await pricesOf(site);
  expect(spansOf(prices)).toEqual([
    '00:00-17:00 0.3 normal',
    '17:00-21:00 0.42 high',
    '21:00-24:00 0.3 normal',
  ]);
  expect(prices).toMatchObject({
    now: { importPrice: '0.3', source: 'base' },
    next: {
      date: '2026-10-27',
      from: '17:00',
      start: '2026-10-27T16:00:00.000Z',
      importPrice: '0.42',
    },
  });
  expect(await pricesOf(site, '2026-10-25')).toMatchObject({
    now: null,
    spans: [{ start: '2026-10-24T22:00:00.000Z', end: '2026-10-25T23:00:00.000Z' }],
  });
});

test('with tiers it is the price of the next kWh, to buy and to sell', async () => {
  const log = spreadLog(
    '2026-10-01',
    ['2026-10-23T06:00Z', { import: 100 }],
    ['2026-10-23T18:00Z', { export: 12, solar: 12 }],
  );
  const exportTiers = [{ aboveKWh: '10', exportPrice: '1' }];
  expect(await pricesOf(await addSite({ tariff: { ...SLABS, exportTiers }, log }))).toMatchObject({
    tier: 2,
    now: { importPrice: '5', exportPrice: '1' },
    next: { date: '2026-10-24', exportPrice: '2.5' },
  });
});

test('a series gives a price an hour, and says where it has none', async () => {
  const site = await addSite({ timezone });
  await site.uploadSeries('market', '2026-10-23T19:00Z', [0.2, 0.1, -0.05]);
  await site.saveTariff({ dynamic: { series: 'market', importAdder: '0.02', exportFactor: '1' } });
  const prices = await pricesOf(site);
  expect(spansOf(prices).slice(1)).toEqual([
    '21:00-22:00 0.22 high',
    '22:00-23:00 0.12 normal',
    '23:00-24:00 -0.03 low',
  ]);
  expect(prices).toMatchObject({ missingSeriesPrices: true, next: { exportPrice: '-0.05' } });
});
