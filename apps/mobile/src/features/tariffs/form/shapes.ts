import { i18n } from '@/lib/i18n';
import { WEEKDAYS, WORKDAYS, type Times } from '../times';
import { draftOf, newDemand, newTax, newTier, newWindow, type TariffDraft } from './draft';
import type { Question } from './questions';

interface Shape {
  /** The questions that have prices to fill in, or dates to check. */
  opens: Question[];
  answers: (empty: TariffDraft, monthStart: string) => Partial<TariffDraft>;
}

const daily = (from: string, to: string, season?: Times['season']) =>
  newWindow({ days: [...WEEKDAYS], from, to, ...(season && { season }) });
const onWorkdays = (from: string, to: string, season?: Times['season']) =>
  newWindow({ ...daily(from, to, season).times, days: WORKDAYS });

const tiersAbove = (...limits: string[]) => limits.map((limit) => newTier(limit));
const bankSettledOn = (yearStarts: string) =>
  ({ offset: 'cycle', surplus: 'banked', yearStarts }) as const;
const duty = () => [newTax(i18n.t('tariffs:shapes.duty'), 'energy')];

/** How plans are commonly built. Limits and hours are only a start, and no shape has a price. */
const SHAPES = {
  slabs: {
    opens: ['tiers', 'export', 'fixed', 'taxes'],
    answers: () => ({
      tiers: tiersAbove('100', '300', '500'),
      taxes: duty(),
      ...bankSettledOn('04-01'),
    }),
  },
  twoMonthSlabs: {
    opens: ['tiers', 'export', 'fixed', 'taxes', 'cycle'],
    answers: (_, monthStart) => ({
      cycle: { months: 2, from: monthStart },
      tiers: tiersAbove('100', '200', '300', '400'),
      taxes: duty(),
      ...bankSettledOn('04-01'),
    }),
  },
  cappedExport: {
    opens: ['export', 'fixed', 'cycle'],
    answers: (_, monthStart) => ({
      cycle: { months: 3, from: monthStart },
      exportTiers: tiersAbove('10'),
    }),
  },
  seasonalPeak: {
    opens: ['windows', 'fixed'],
    answers: () => ({
      windows: [
        daily('15:00', '21:00', { from: '11-01', to: '04-01' }),
        daily('15:00', '21:00', { from: '06-01', to: '09-01' }),
      ],
    }),
  },
  demand: {
    opens: ['demand', 'fixed'],
    answers: () => ({
      demand: [newDemand({ minutes: 30, per: 'day', times: daily('15:00', '21:00').times })],
    }),
  },
  baseline: {
    opens: ['tiers', 'export', 'fixed'],
    answers: () => ({ tiers: [newTier()], tierRule: 'per_day', ...bankSettledOn('01-01') }),
  },
  netBilling: {
    opens: ['windows', 'export', 'fixed'],
    answers: () => ({
      windows: [onWorkdays('16:00', '21:00')],
      surplus: 'credited',
      yearStarts: '01-01',
    }),
  },
  night: {
    opens: ['windows', 'fixed'],
    answers: () => ({ windows: [daily('23:00', '07:00')] }),
  },
  threePeriods: {
    opens: ['windows', 'export', 'fixed', 'taxes'],
    answers: () => ({
      windows: [
        onWorkdays('08:00', '10:00'),
        onWorkdays('10:00', '14:00'),
        onWorkdays('14:00', '18:00'),
        onWorkdays('18:00', '22:00'),
        onWorkdays('22:00', '24:00'),
      ],
      offset: 'hour',
      surplus: 'credited',
      taxes: [newTax(i18n.t('tariffs:shapes.vat'), 'net')],
    }),
  },
  market: {
    opens: ['market', 'fixed'],
    answers: ({ dynamic }) => ({ dynamic: { ...dynamic, on: true, sells: true } }),
  },
} satisfies Record<string, Shape>;
export type ShapeName = keyof typeof SHAPES;

export const SHAPES_BY_REGION = {
  india: ['slabs', 'twoMonthSlabs'],
  australia: ['cappedExport', 'seasonalPeak', 'demand'],
  us: ['baseline', 'netBilling'],
  europe: ['night', 'threePeriods', 'market'],
} satisfies Record<string, ShapeName[]>;
export type Region = keyof typeof SHAPES_BY_REGION;

const REGIONS: Partial<Record<string, Region>> = { INR: 'india', AUD: 'australia', USD: 'us' };
export const likelyRegion = (currency: string) => REGIONS[currency] ?? 'europe';

/** The shape takes the place of every answer; the currency and the two prices stay. */
export function withShape(draft: TariffDraft, name: ShapeName, monthStart: string) {
  const { currency, importPrice, exportPrice } = draft;
  const empty = { ...draftOf({ currency }), importPrice, exportPrice };
  const { answers, opens }: Shape = SHAPES[name];
  return { draft: { ...empty, ...answers(empty, monthStart) }, opens };
}
