import { NO_RULES } from '@smart-meter/core/tariff/terms';
import { RequestFailure } from '@/lib/failure';
import { isEntry, withCurrency } from './currencyChange';
import { draftOf, newTier, newWindow, type StoredTerms, type TariffDraft } from './draft';
import { refusalsOf } from './refusals';
import { SHAPES_BY_REGION, withShape } from './shapes';
import { tariffFormSchema } from './tariff.schema';

const simple = {
  ...NO_RULES,
  currency: 'EUR',
  importPrice: '0.30',
  exportPrice: '0.08',
  standingChargePerDay: '0',
  windows: [],
};
const night = { days: [1, 2, 3, 4, 5], from: '22:00', to: '06:00' };
const everything: StoredTerms = {
  ...simple,
  standingChargePerDay: '0.45',
  cycle: { months: 2, from: '2026-04-17' },
  tiers: [{ aboveKWh: '6.8', importPrice: '0.4' }],
  tierRule: 'per_day',
  exportTiers: [{ aboveKWh: '10', exportPrice: '0.03' }],
  windows: [
    {
      ...night,
      season: { from: '11-01', to: '04-01' },
      importPrice: '0.16',
      exportPrice: '0.08',
      follows: ['exportPrice'],
      tiers: [{ aboveKWh: '5', importPrice: '0.2' }],
    },
  ],
  holidays: ['2026-12-25'],
  offset: 'hour',
  surplus: 'credited',
  yearStarts: '04-01',
  demand: [
    { pricePerKW: '8.4', minutes: 30, peaks: 3, per: 'day', days: [6], from: '15:00', to: '21:00' },
  ],
  fixedCharge: '120',
  minimumCharge: '10',
  taxes: [{ name: 'Duty', percent: '10', on: 'energy' }],
};

function messagesOf(draft: TariffDraft) {
  const issues = tariffFormSchema.safeParse(draft).error?.issues ?? [];
  return Object.fromEntries(
    [...issues].reverse().map(({ path, message }) => [path.join('.'), message]),
  );
}

test('a stored tariff passes through the form unchanged, and its night keeps its meaning', () => {
  const { follows: _, ...window } = everything.windows[0]!;
  expect(tariffFormSchema.parse(draftOf(everything))).toEqual({
    ...everything,
    windows: [{ ...window, exportPrice: null }],
  });
});

test('a market formula keeps its signs', () => {
  const dynamic = {
    series: 'be',
    importFactor: '1.06',
    importAdder: '0.14',
    exportFactor: '1',
    exportAdder: '-0.01',
  };
  expect(tariffFormSchema.parse(draftOf({ ...simple, dynamic })).dynamic).toEqual(dynamic);
});

test('a new currency asks for every amount again, and the old one brings them back', () => {
  const inRupees = withCurrency(draftOf(everything), 'INR');
  expect(Object.keys(messagesOf(inRupees)).sort()).toEqual([
    'demand.0.pricePerKW',
    'exportPrice',
    'exportTiers.0.price',
    'fixedCharge',
    'importPrice',
    'minimumCharge',
    'standingChargePerDay',
    'tiers.0.price',
    'windows.0.importPrice',
    'windows.0.tiers.0.price',
  ]);
  expect(messagesOf(inRupees).standingChargePerDay).toBe('This was €0.45. Enter it in INR.');
  expect(withCurrency(inRupees, 'EUR')).toEqual(draftOf(everything));
});

const tier = (limit: string) => ({ ...newTier(limit), price: { text: '0.4' } });
const halfPast = {
  ...newWindow({ days: [1], from: '17:30', to: '21:00' }),
  importPrice: { text: '0.4' },
};
const market = { ...draftOf(simple).dynamic, on: true, series: 'be' };

test.each<[Partial<TariffDraft>, string, RegExp]>([
  [{ tiers: [tier('300'), tier('100')] }, 'tiers.1.aboveKWh', /more than 300/],
  [{ tiers: [tier('0')] }, 'tiers.0.aboveKWh', /more than 0/],
  [{ windows: [newWindow(halfPast.times)] }, 'windows.0.importPrice', /window’s price/],
  [
    { windows: [halfPast, halfPast] },
    'windows.1.times',
    /overlaps the 17:30–21:00 window on Monday/,
  ],
  [{ windows: [halfPast], offset: 'hour' }, 'windows.0.times', /on the hour/],
  [{ dynamic: market, offset: 'cycle' }, 'dynamic.series', /cannot be netted/],
  [{ dynamic: { ...market, series: '' } }, 'dynamic.series', /Choose a series/],
  [{ exportTiers: [tier('10')], surplus: 'banked' }, 'refused.export', /has no tiers/],
  [{ taxes: [{ name: ' ', percent: { text: '5' }, on: 'all' }] }, 'taxes.0.name', /its name/],
])('a tariff that cannot be billed is refused at its field (%#)', (answers, field, cause) => {
  expect(messagesOf({ ...draftOf(simple), ...answers })).toEqual({
    [field]: expect.stringMatching(cause),
  });
});

test('the server’s refusals find their fields', () => {
  const message = 'tariff.tiers.0.importPrice: too high; holidays.3: no such day; until: too early';
  expect(
    refusalsOf(new RequestFailure('invalid_input', 400, message), draftOf(everything)),
  ).toEqual([
    { field: 'tiers.0.price', message: 'Too high.' },
    { field: 'refused.windows', message: 'No such day.' },
  ]);
});

test.each(Object.values(SHAPES_BY_REGION).flat())(
  'the shape %s lacks only what the owner types',
  (name) => {
    const { draft } = withShape(draftOf(simple), name, '2026-06-01');
    expect(tariffFormSchema.safeParse(draft).success).toBe(false);

    const filled = JSON.parse(JSON.stringify(draft), (key, value) =>
      key === 'series'
        ? 'be'
        : isEntry(value) && !value.text && key !== 'exportPrice'
          ? { text: '0.5' }
          : value,
    );
    expect(messagesOf(filled)).toEqual({});
  },
);
