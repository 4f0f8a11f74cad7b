import { describe, expect, test } from 'vitest';
import { sitesAt } from '../energy/testing/site';
import { logOf } from '../ledger/testing/logs';
import { inJune, linesOf, NET_METERED, SLABS, spreadLog } from './testing/cycles';

const addSite = sitesAt('2027-01-06T12:00Z');
type Log = ReturnType<typeof inJune>;

const billsOf = async (tariff: object, log: Log) =>
  (await addSite({ tariff, log })).bills('2026-06-01', '2026-09-01');
const juneBill = async (tariff: object, log: Log) => (await billsOf(tariff, log))[0];

const PER_DAY = { importPrice: '0.20', tiers: [{ aboveKWh: '10', importPrice: '0.30' }] };
const ONE_EACH = { importPrice: '1', exportPrice: '1', fixedCharge: '20' };

test.each([
  ['tiers', SLABS, { import: 350 }, '1700'],
  ['the highest tier on the whole', { ...SLABS, tierRule: 'whole' }, { import: 350 }, '2800'],
  ['the same, exactly at a limit', { ...SLABS, tierRule: 'whole' }, { import: 300 }, '1500'],
  ['tiers by the day', { ...PER_DAY, tierRule: 'per_day' }, { import: 350 }, '75'],
  [
    'a tax on energy, then one on all',
    {
      ...ONE_EACH,
      taxes: [
        { name: 'Duty', percent: '10', on: 'energy' },
        { name: 'VAT', percent: '5', on: 'all' },
      ],
    },
    { import: 100 },
    '136.5',
  ],
  [
    'a tax on the net',
    { ...ONE_EACH, taxes: [{ name: 'IVA', percent: 21, on: 'net' }] },
    { import: 100, export: 40, solar: 40 },
    '96.8',
  ],
  [
    'a tax on all, which earnings do not lower',
    { ...ONE_EACH, taxes: [{ name: 'GST', percent: 10, on: 'all' }] },
    { import: 100, export: 40, solar: 40 },
    '92',
  ],
  [
    'a minimum, which is then the base of the tax',
    { ...ONE_EACH, minimumCharge: '50', taxes: [{ name: 'GST', percent: 10, on: 'all' }] },
    { import: 100, export: 90, solar: 90 },
    '55',
  ],
  ['earnings that exceed the charges', ONE_EACH, { import: 10, export: 50, solar: 50 }, '-20'],
  [
    'all consumption bought and all solar sold',
    { offset: 'gross' },
    { import: 100, export: 150, solar: 200 },
    '29',
  ],
])('%s', async (_, tariff, kWh, total) => {
  expect((await juneBill(tariff, inJune(kWh))).total).toBe(total);
});

describe('net metering', () => {
  const twoCycles = spreadLog(
    '2026-06-01',
    ['2026-07-01', { import: 100, export: 300, solar: 400 }],
    ['2026-08-01', { import: 350, export: 50, solar: 100 }],
  );

  test('savings are the bill without solar minus the bill with it', async () => {
    const log = inJune({ solar: 300, export: 200, import: 250 });
    const bill = await juneBill({ ...SLABS, offset: 'cycle' }, log);
    expect(bill).toMatchObject({ total: '150', withoutSolar: '1700', savings: '1550' });
    expect(linesOf({ lines: bill.linesWithoutSolar! })).toEqual([
      'energy 100 kWh at 3 = 300',
      'energy 200 kWh at 5 = 1000',
      'energy 50 kWh at 8 = 400',
    ]);
  });

  test('a surplus is banked, and offsets the next cycle', async () => {
    expect(await billsOf(NET_METERED, twoCycles)).toMatchObject([
      { total: '0', bankedKWh: '200' },
      { total: '300', bankedKWh: '0', opening: { bankedKWh: '200' } },
      {},
    ]);
  });

  test.each(['07-01', '06-15'])(
    'a year that starts on %s pays the bank out',
    async (yearStarts) => {
      const [june, july] = await billsOf({ ...NET_METERED, yearStarts }, twoCycles);
      expect([june.total, june.bankedKWh, july.total]).toEqual(['-500', '0', '1300']);
      expect(linesOf(june)).toEqual(['bank_payout 200 kWh at 2.5 = -500']);
    },
  );

  test('the bank offsets the cheapest period first', async () => {
    const peak = { days: [1, 2, 3, 4, 5, 6, 7], from: '18:00', to: '24:00', importPrice: '1' };
    const noon = { ...peak, from: '12:00', to: '18:00', importPrice: '0.5' };
    const log = logOf('2026-06-01', '2026-06-02', (start) =>
      start.getUTCHours() >= 12 && start.getUTCHours() < 18
        ? { exportWh: 625, solarWh: 625 }
        : { importWh: 250 },
    );
    const tariff = { offset: 'cycle', surplus: 'banked', windows: [peak, noon] };
    expect(linesOf(await juneBill(tariff, log))).toEqual(['energy 3 kWh at 1 = 3']);
  });

  test('a change of the way of billing closes the cycle, and the bank carries across', async () => {
    const site = await addSite({ tariff: NET_METERED, log: twoCycles });
    await site.saveTariff({
      ...SLABS,
      offset: 'none',
      surplus: 'paid',
      effectiveFrom: '2026-06-16',
    });
    expect(await site.bills('2026-06-01', '2026-07-01')).toMatchObject([
      { from: '2026-06-01', to: '2026-06-16', bankedKWh: '100', notes: ['short_cycle'] },
      { from: '2026-06-16', to: '2026-07-01', bankedKWh: '50', total: '-375' },
    ]);
  });
});

describe('export', () => {
  const CREDITED = { surplus: 'credited', fixedCharge: '12' };
  const log = spreadLog(
    '2026-06-01',
    ['2026-07-01', { import: 100, export: 500, solar: 500 }],
    ['2026-08-01', { import: 100 }],
  );

  test('credit offsets only the energy charge, and the rest is carried', async () => {
    const [june, july] = await billsOf(CREDITED, log);
    expect([june.total, june.credit, july.total, july.credit]).toEqual(['12', '10', '32', '0']);
    expect(linesOf(july)).toEqual([
      'energy 100 kWh at 0.3 = 30',
      'credit_used = -10',
      'fixed = 12',
    ]);
  });

  test('credit lapses at the year’s end', async () => {
    const [june, july] = await billsOf({ ...CREDITED, yearStarts: '07-01' }, log);
    expect([june.credit, june.notes, july.total]).toEqual(['0', ['credit_lapsed'], '42']);
  });

  test('an hour’s import and export are netted', async () => {
    const hour = logOf('2026-06-01T10:00Z', '2026-06-01T11:00Z', (start) =>
      start.getUTCMinutes() < 30 ? { importWh: 200 } : { exportWh: 150, solarWh: 150 },
    );
    expect((await juneBill({ offset: 'hour' }, hour)).total).toBe('0.03');
  });

  test('export tiers are counted anew each day', async () => {
    const twoDays = spreadLog(
      '2026-06-01',
      ['2026-06-02', { export: 14, solar: 14 }],
      ['2026-06-03', { export: 6, solar: 6 }],
    );
    const bill = await juneBill(
      { exportTiers: [{ aboveKWh: '10', exportPrice: '0.03' }] },
      twoDays,
    );
    expect(bill.total).toBe('-1.4');
    expect(linesOf(bill)).toEqual(['sold 16 kWh at 0.08 = -1.28', 'sold 4 kWh at 0.03 = -0.12']);
  });

  test('export at a negative market price costs money', async () => {
    const site = await addSite({
      log: spreadLog('2026-06-01T10:00Z', ['2026-06-01T12:00Z', { export: 10, solar: 10 }]),
    });
    await site.uploadSeries('negative', '2026-06-01T10:00Z', [-0.05, -0.05]);
    await site.saveTariff({ dynamic: { series: 'negative', exportFactor: '1' } });
    expect((await site.bills('2026-06-01', '2026-07-01'))[0]).toMatchObject({
      total: '0.5',
      notes: [],
    });
  });
});

describe('demand', () => {
  const PEAKS_KW: Record<string, number> = {
    '06-01T08:00': 6,
    '06-01T18:00': 5.9,
    '06-02T08:00': 5,
    '06-03T08:00': 4,
    '06-06T18:00': 3,
  };
  const log = logOf('2026-06-01', '2026-06-08', (start) => ({
    importWh: (PEAKS_KW[start.toISOString().slice(5, 16)] ?? 1) * 250,
  }));
  const FREE = { importPrice: '0' };

  test.each([
    [{ peaks: 3 }, '50'],
    [{}, '60'],
    [{ minutes: 60 }, '22.5'],
    [{ from: '17:00', to: '21:00' }, '59'],
    [{ days: [6, 7] }, '30'],
    [{ season: { from: '06-03', to: '01-01' } }, '40'],
    [{ per: 'day' }, '1800'],
  ])('at 10 a kW, with %j', async (more, total) => {
    const tariff = { ...FREE, demand: [{ pricePerKW: '10', ...more }] };
    expect((await juneBill(tariff, log)).total).toBe(total);
  });

  test('a holiday counts as a Sunday', async () => {
    const tariff = { ...FREE, holidays: ['2026-06-02'], demand: [{ pricePerKW: '10', days: [7] }] };
    expect((await juneBill(tariff, log)).total).toBe('50');
  });

  test('each calendar month has its own peak, charged by the share of its days', async () => {
    const steady = logOf('2026-06-16', '2026-07-02', (start) => ({
      importWh: start.getUTCMonth() === 5 ? 500 : 775,
    }));
    const cycle = { months: 1, from: '2026-01-16' };
    const tariff = { ...FREE, cycle, demand: [{ pricePerKW: '10', per: 'month' }] };
    expect(linesOf(await juneBill(tariff, steady)).slice(1)).toEqual([
      'demand 2 kW at 10 = 10',
      'demand 3.1 kW at 10 = 15',
    ]);
  });

  test('energy that was spread over a gap sets no peak', async () => {
    const tariff = { ...FREE, demand: [{ pricePerKW: '10' }] };
    expect((await juneBill(tariff, inJune({ import: 720 }))).total).toBe('0');
  });
});

describe('cycles', () => {
  const tiersAt = (first: string, second: string) => ({
    importPrice: first,
    tiers: [{ aboveKWh: '90', importPrice: second }],
  });

  test('tiers run on across a change of prices, and energy is priced at its own time', async () => {
    const site = await addSite({ tariff: tiersAt('0.20', '0.30'), log: inJune({ import: 300 }) });
    await site.saveTariff({ ...tiersAt('0.40', '0.60'), effectiveFrom: '2026-06-11' });
    const [bill] = await site.bills('2026-06-01', '2026-07-01');
    expect([bill.total, bill.notes]).toEqual(['135', ['prices_changed']]);
    expect(bill.lines.map(({ amount, to }) => `${amount} until ${to}`)).toEqual([
      '6 until 2026-06-11',
      '21 until 2026-06-11',
      '24 until 2026-07-01',
      '84 until 2026-07-01',
    ]);
  });

  test('netted kWh and a cycle’s charges are shared between old and new prices by days', async () => {
    const log = spreadLog(
      '2026-06-01',
      ['2026-06-11', { export: 100, solar: 100 }],
      ['2026-07-01', { import: 400 }],
    );
    const site = await addSite({ tariff: { offset: 'cycle', fixedCharge: '30' }, log });
    await site.saveTariff({ importPrice: '0.60', fixedCharge: '60', effectiveFrom: '2026-06-11' });
    expect(linesOf((await site.bills('2026-06-01', '2026-07-01'))[0])).toEqual([
      'energy 100 kWh at 0.3 = 30',
      'energy 200 kWh at 0.6 = 120',
      'fixed = 10',
      'fixed = 40',
    ]);
  });

  test('the first cycle has its limits and charges cut by days', async () => {
    const log = spreadLog('2026-06-16', ['2026-07-01', { import: 175 }]);
    expect(await juneBill({ ...SLABS, fixedCharge: '120' }, log)).toMatchObject({
      from: '2026-06-16',
      total: '910',
    });
  });

  test.each([
    [{ months: 1, from: '2025-08-31' }, ['2026-01-31', '2026-02-28', '2026-03-31', '2026-04-30']],
    [{ months: 2, from: '2026-12-17' }, ['2026-01-31', '2026-02-17', '2026-04-17']],
  ])('%j', async (cycle, starts) => {
    const log = spreadLog('2026-01-31', ['2026-02-01', { import: 1 }]);
    const bills = await (
      await addSite({ tariff: { cycle }, log })
    ).bills('2026-01-01', '2026-05-01');
    expect(bills.map(({ from }) => from)).toEqual(starts);
  });
});
