import * as z from 'zod';
import { decimalSchema, kWhSchema } from '../tariff/price';
import { coverageSchema, localDateSchema, moneySchema } from './energy';
import { amountSchema, idSchema } from './fields';

export const MAX_BILLS = 600;
export const MAX_PAPER_BILLS = 600;

/** Which prices a line is at. `from` and `to` are given where the prices changed inside the cycle. */
const pricedAt = {
  amount: z.string(),
  from: z.iso.date().optional(),
  to: z.iso.date().optional(),
};

const energyLine = {
  ...pricedAt,
  kWh: z.string(),
  /** Per kWh. For a price series, the mean. */
  price: z.string(),
  /** The first window with these prices, and how many `others` share them. Not at the base prices. */
  window: z
    .object({ index: z.int(), from: z.string(), to: z.string(), others: z.int().optional() })
    .optional(),
  /** From 1, where there are tiers. */
  tier: z.int().optional(),
  series: z.literal(true).optional(),
};

/** A charge is positive, and what comes off the bill negative. */
export const billLineSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('energy'), ...energyLine }),
  z.object({
    kind: z.literal('export'),
    /**
     * `credit_used`: from earlier bills. `credit_carried`: earnings that this bill cannot use.
     * `bank_payout`: at the year's end, after the taxes.
     */
    basis: z.enum(['sold', 'credit_used', 'credit_carried', 'bank_payout']),
    ...z.object(energyLine).partial().shape,
    amount: z.string(),
  }),
  z.object({
    kind: z.literal('demand'),
    ...pricedAt,
    kW: z.string(),
    price: z.string(),
    per: z.enum(['cycle', 'month', 'day']),
    days: z.int(),
    /** The day of the highest peak. */
    peakDate: z.iso.date(),
  }),
  z.object({ kind: z.literal('fixed'), ...pricedAt }),
  z.object({ kind: z.literal('standing'), ...pricedAt, days: z.int(), price: z.string() }),
  /** What raises the bill to its minimum. */
  z.object({ kind: z.literal('minimum'), ...pricedAt, minimum: z.string() }),
  z.object({ kind: z.literal('tax'), ...pricedAt, name: z.string(), percent: z.string() }),
]);
export type BillLine = z.infer<typeof billLineSchema>;

export const billNoteSchema = z.enum([
  /** Cut by the start of history or a change of plan, with its limits and charges. */
  'short_cycle',
  'prices_changed',
  /** These two enter both bills with the same grid flows, so they save nothing. */
  'suspect',
  'unknown_solar',
  /** An imported file lacked the import or the export. */
  'unknown_grid',
  'imported',
  /** The series lacks prices, so the tariff's own stand in. */
  'missing_series_prices',
  /** Daily or monthly totals under prices that depend on the time. */
  'estimated_times',
  /** Nobody has said what the prices were then. */
  'estimated_prices',
  'credit_lapsed',
  /** The bank or credit is the one entered from a paper bill. */
  'carry_entered',
]);
export type BillNote = z.infer<typeof billNoteSchema>;

/** Eight final totals in ten lie from `low` to `high`. */
export const forecastSchema = z.object({ low: z.string(), likely: z.string(), high: z.string() });
export type Forecast = z.infer<typeof forecastSchema>;

const runningSchema = z.object({
  /** Today included. */
  daysLeft: z.int(),
  /** Of the prices with tiers that hold for the longest part of today. Null without tiers. */
  tier: z
    .object({
      number: z.int(),
      price: z.string(),
      /** Null in the last tier. */
      next: z.object({ inKWh: z.string(), price: z.string() }).nullable(),
    })
    .nullable(),
  /** The highest that counts for a demand charge. */
  peak: z.object({ kW: z.string(), date: z.iso.date() }).nullable(),
});

export const billSchema = z.object({
  from: z.iso.date(),
  /** Exclusive. */
  to: z.iso.date(),
  currency: z.string(),
  coverage: coverageSchema,
  /** As measured, before any netting. */
  importKWh: z.string(),
  exportKWh: z.string(),
  /** They sum to `total`. A running cycle has its fixed charge whole, and its standing charge so far. */
  lines: z.array(billLineSchema),
  total: z.string(),
  /** These three are null where no solar was measured. */
  withoutSolar: moneySchema,
  linesWithoutSolar: z.array(billLineSchema).nullable(),
  savings: moneySchema,
  /** What was carried in, and what is carried out. */
  opening: z.object({ bankedKWh: z.string(), credit: z.string() }),
  bankedKWh: z.string(),
  credit: z.string(),
  notes: z.array(billNoteSchema),
  /** Both are null but for the running cycle. The forecast also needs one whole recent day. */
  running: runningSchema.nullable(),
  forecast: forecastSchema.nullable(),
});
export type Bill = z.infer<typeof billSchema>;

/**
 * `GET /meters/:id/bills`: the cycles that overlap the dates, oldest first; none without a tariff
 * or history. By default, those of the last twelve months.
 */
export const billsQuerySchema = z.strictObject({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
});
export type BillsQuery = z.infer<typeof billsQuerySchema>;

/**
 * `PUT /meters/:id/paper-bills`, in place of an earlier entry for the same bill. One that ends
 * before the history starts gives the first bill its opening bank or credit.
 */
export const paperBillInputSchema = z
  .strictObject({
    from: localDateSchema,
    /** Exclusive: the day after the last that it covers. */
    to: localDateSchema,
    importKWh: kWhSchema.nullish(),
    exportKWh: kWhSchema.nullish(),
    total: decimalSchema(/^-?\d{1,12}(\.\d{1,6})?$/, 'expected an amount such as 99.50').nullish(),
    /** What is left after this bill. It holds from here on. */
    bankedKWh: kWhSchema.nullish(),
    credit: amountSchema.nullish(),
  })
  .refine(({ from, to }) => from < to, { path: ['to'], error: 'must be after from' })
  .refine(({ from, to }) => Date.parse(to) - Date.parse(from) <= 400 * 86_400_000, {
    path: ['to'],
    error: 'must be within 400 days of from',
  })
  .refine(({ total, bankedKWh, credit }) => (total ?? bankedKWh ?? credit ?? null) !== null, {
    path: ['total'],
    error: 'expected a total, a bank or a credit',
  });
export type PaperBillInput = z.output<typeof paperBillInputSchema>;

const comparisonSchema = z.object({
  /** The bill that it is held against. */
  billFrom: z.iso.date(),
  billTo: z.iso.date(),
  billTotal: z.string(),
  /** What the meter has for the paper's own dates. */
  coverage: coverageSchema,
  importKWh: z.string(),
  exportKWh: z.string(),
  /** Paper − bill, and the three parts that sum to it. */
  difference: z.string(),
  dates: z.string(),
  energy: z.string(),
  prices: z.string(),
  /** The largest part; `none` within 1 %. Without the paper's kWh, energy and prices are one. */
  cause: z.enum(['none', 'dates', 'energy', 'prices', 'energy_or_prices']),
});
export type PaperComparison = z.infer<typeof comparisonSchema>;

/** The reply to `PUT`. `GET /meters/:id/paper-bills` takes the query of `/bills`, and lists them. */
export const paperBillSchema = z.object({
  from: z.iso.date(),
  to: z.iso.date(),
  importKWh: z.string().nullable(),
  exportKWh: z.string().nullable(),
  total: z.string().nullable(),
  bankedKWh: z.string().nullable(),
  credit: z.string().nullable(),
  /** Null without a total, or without history at that time. */
  comparison: comparisonSchema.nullable(),
});
export type PaperBill = z.infer<typeof paperBillSchema>;

/** `DELETE /meters/:id/paper-bills/:from` */
export const paperBillParamsSchema = z.object({ id: idSchema, from: localDateSchema });
