import type { DayPrices } from '@smart-meter/core/api/prices';
import { describe, expect, test } from 'vitest';
import { FLAT_TARIFF, Site, sitesAt } from '../energy/testing/site';
import { logOf, STEADY_KW } from '../ledger/testing/logs';
import { loadSeries } from '../prices/load-series';

const addSite = sitesAt('2027-01-06T12:00Z');
const twoMonths = logOf('2026-05-31', '2026-07-02', STEADY_KW);

const upload = ({ user }: Site, name: string, file: string, query = 'currency=EUR') =>
  user.upload(`/price-series/${name}?${query}`, file, 'text/csv', 'PUT');
const hourlyCosts = async (site: Site) =>
  (await site.buckets('hour', '2026-06-01')).buckets.slice(0, 3).map(({ cost }) => cost);

describe('a file of prices', () => {
  const rows = (line: (hour: number, perKWh: number) => string) =>
    [0.0912, -0.005].map((price, hour) => line(hour, price)).join('\r\n');
  const at = (hour: number) => `2026-06-01T0${hour}:00Z`;

  test.each([
    ['per kWh', `start,price\n${rows((hour, price) => `${at(hour)},${price}`)}`],
    ['per MWh', `start,Price (EUR/MWh),Volume\n${at(0)},91.2,5000\n${at(1)},-5,7000`],
    ['under a name that means MWh', `start,TOTALDEMAND,RRP\n${at(0)},7000,91.2\n${at(1)},6000,-5`],
    ['in cents', `Start;Preis ct/kWh\n${at(0)};9,12\n${at(1)};-0,5`],
    ['with its unit in a column', `start,value,unit\n${at(0)},91.2,EUR/MWh\n${at(1)},-5,EUR/MWh`],
    [
      'in local time, newest first',
      'start,price\n2026-06-01 03:00,-0.005\n2026-06-01 02:00,0.0912',
    ],
    [
      'by the five minutes',
      `start,price\n${Array.from({ length: 24 }, (_, step) => {
        const price = step < 12 ? 0.0912 + ((step % 3) - 1) / 100 : -0.005;
        return `${new Date(Date.parse(at(0)) + step * 300_000).toISOString()},${price.toFixed(4)}`;
      }).join('\n')}`,
    ],
  ])('%s', async (_, file) => {
    const site = await addSite({ log: logOf('2026-06-01', '2026-06-02', STEADY_KW) });
    const { body } = await upload(site, 'any', file, 'currency=eur&timezone=Europe/Brussels');
    expect(body).toMatchObject({
      start: '2026-06-01T00:00:00.000Z',
      end: '2026-06-01T02:00:00.000Z',
    });
    await site.saveTariff({ dynamic: { series: 'any' } });
    expect(await hourlyCosts(site)).toEqual(['0.0912', '-0.005', '0.3']);
    await site.saveTariff({ effectiveFrom: 'start' });
    expect((await site.user.delete('/price-series/any')).status).toBe(204);
  });

  test.each([
    [`start,BE,NL\n${at(0)},0.1,0.2\n${at(1)},0.1,0.2`, /"BE", "NL" could be the price/],
    [`start,BE Price (EUR)\n${at(0)},91.2\n${at(1)},-5`, /line 2: .*per kWh or per MWh/],
    [`start,Price GBP/MWh\n${at(0)},10\n${at(1)},20`, /in GBP, not EUR/],
    ['start,price\n2026-06-01 00:00,0.1\n2026-06-01 01:00,0.2', /line 2: .*no offset/],
    [`start,price\n${at(0)},0.1\n${at(1)},cheap`, /line 3: "cheap" is not a number/],
    [`start,price\n${at(0)},0.1\n${at(0)},0.2\n${at(1)},0.2`, /lines 2 and 3/],
  ])('%# is refused with the cause, and nothing is kept', async (file, message) => {
    const site = await addSite();
    const { status, body } = await upload(site, 'refused', file);
    expect([status, body.message]).toEqual([400, expect.stringMatching(message)]);
    expect(JSON.stringify((await site.user.get('/price-series')).body)).not.toContain('refused');
  });
});

test.each([
  [
    'an exchange’s own clock, across its change',
    [
      'MTU (CET/CEST),Day-ahead Price (EUR/MWh)',
      '25/10/2026 01:00:00 - 25/10/2026 02:00:00 (CEST),10',
      '25/10/2026 02:00:00 (CEST) - 25/10/2026 02:00:00 (CET),20',
      '25/10/2026 02:00:00 (CET) - 25/10/2026 03:00:00,-30',
      '25/10/2026 03:00:00 - 25/10/2026 04:00:00,n/e',
    ],
    ['23:00 00:00 0.01', '00:00 01:00 0.02', '01:00 02:00 -0.03'],
  ],
  [
    'mostly gaps',
    ['start,price', '2026-10-25T02:00Z,0.1', '2026-10-25T12:00Z,0.2'],
    ['02:00 03:00 0.1', '12:00 13:00 0.2'],
  ],
])('a file with %s prices the right hours', async (_, lines, expected) => {
  const site = await addSite({ timezone: 'Europe/Helsinki' });
  await upload(site, site.meter.id, lines.join('\n'), 'currency=EUR&timezone=Europe/Helsinki');
  await site.saveTariff({ dynamic: { series: site.meter.id } });
  const { spans } = (await site.get('prices', { date: '2026-10-25' })).body as DayPrices;
  expect(
    spans
      .filter(({ source }) => source === 'series')
      .map(
        ({ start, end, importPrice }) =>
          `${start.slice(11, 16)} ${end.slice(11, 16)} ${importPrice}`,
      ),
  ).toEqual(expected);
});

test('a price that is loaded or corrected later reprices a closed month, and gaps are said', async () => {
  const site = await addSite({ log: twoMonths });
  await site.uploadSeries('late', '2026-06-01', [0.1, 0.1]);
  await site.saveTariff({ dynamic: { series: 'late', importFactor: '2', importAdder: '0.05' } });
  const june = async () => (await site.bills('2026-06-01', '2026-07-01'))[0];
  expect(await june()).toMatchObject({ total: '215.9', notes: ['missing_series_prices'] });
  expect((await site.buckets('day', '2026-06-01')).moneyEstimated).toBe(true);

  await site.uploadSeries('late', '2026-06-01T01:00Z', Array(719).fill(0.2));
  expect(await june()).toMatchObject({ total: '323.8', notes: [] });
  expect((await site.user.delete('/price-series/late')).status).toBe(409);
  expect(
    (
      await upload(
        site,
        'late',
        'start,price\n2026-06-01T00:00Z,1\n2026-06-01T01:00Z,1',
        'currency=USD',
      )
    ).status,
  ).toBe(409);
});

test('the operator’s series serves every account, and an owner’s only that owner', async () => {
  const mine = await addSite({ log: twoMonths });
  const theirs = await Site.add(mine.server, await mine.server.addUser(), { log: twoMonths });
  const file = Buffer.from('start,price\n2026-06-01T00:00Z,0.1\n2026-06-01T01:00Z,0.1');
  await loadSeries(mine.server.context, { ownerId: null, name: 'shared', currency: 'EUR' }, file);
  await mine.uploadSeries('shared', '2026-06-01', [0.2, 0.2]);
  await mine.uploadSeries('private', '2026-06-01', [0.2, 0.2]);

  for (const site of [mine, theirs]) await site.saveTariff({ dynamic: { series: 'shared' } });
  expect([(await hourlyCosts(mine))[0], (await hourlyCosts(theirs))[0]]).toEqual(['0.2', '0.1']);
  expect((await theirs.user.get('/price-series')).body).toMatchObject([
    { name: 'shared', isOwn: false },
  ]);
  expect((await theirs.user.delete('/price-series/shared')).status).toBe(404);

  const save = (tariff: object) =>
    theirs.user.put(`${theirs.path}/tariff`, { ...FLAT_TARIFF, ...tariff });
  expect((await save({ dynamic: { series: 'private' } })).body.message).toMatch(
    /^dynamic.series: no price/,
  );
  const inPounds = { currency: 'GBP', effectiveFrom: 'start', dynamic: { series: 'shared' } };
  expect((await save(inPounds)).body.message).toMatch(/^dynamic.series: .* in EUR, not GBP/);
});

test('a meter’s next owner gets a copy of its series, which the last can no longer change', async () => {
  const site = await addSite({ log: twoMonths });
  await site.uploadSeries('handed', '2026-06-01', [0.2, 0.2]);
  await site.saveTariff({ dynamic: { series: 'handed', importAdder: '0.01' } });
  const bought = new Site(site.server, await site.server.addUser(), site.meter);
  await bought.uploadSeries('handed', '2026-06-01', [0.7, 0.7]);
  const { code } = await site.write('post', 'transfer', {});
  await bought.user.post('/transfer/redeem', { code });

  await site.uploadSeries('handed', '2026-06-01', [0.9, 0.9]);
  expect((await site.user.delete('/price-series/handed')).status).toBe(204);
  const { dynamic } = (await bought.get('tariff')).body;
  await bought.saveTariff({ dynamic, effectiveFrom: 'start' });
  expect(await hourlyCosts(bought)).toEqual(['0.21', '0.21', '0.3']);
});
