import * as z from 'zod';
import { instantSchema } from './fields';

export const MAX_BUCKETS = 1000;

/** A date in the meter's zone. */
export const localDateSchema = z.iso
  .date({ error: 'expected a date, such as 2026-10-25', abort: true })
  .refine((date) => date >= '1970' && date < '2200', 'expected a year from 1970 to 2199');

/** Exact and unrounded. Null without a tariff. */
export const moneySchema = z.string().nullable();

export const granularitySchema = z.enum(['quarter_hour', 'hour', 'day', 'month']);
export type Granularity = z.infer<typeof granularitySchema>;

/**
 * `none`: no data. `partial`: some of the period has none. `estimated`: covered, in part by
 * spreading a difference over a gap. `measured`: every quarter-hour was logged.
 */
export const coverageSchema = z.enum(['none', 'partial', 'estimated', 'measured']);
export type Coverage = z.infer<typeof coverageSchema>;

export const energySchema = z.object({
  consumedWh: z.int(),
  solarWh: z.int(),
  importWh: z.int(),
  exportWh: z.int(),
});
export type Energy = z.infer<typeof energySchema>;

export const totalsSchema = energySchema.extend({
  cost: moneySchema,
  earnings: moneySchema,
  /** Also null on meters without solar. */
  savings: moneySchema,
});
export type Totals = z.infer<typeof totalsSchema>;

/** What qualifies a period's figures. Each is left out unless it applies to some of the period. */
export const marksSchema = z.object({
  /** The wiring was wrong. That energy saves nothing. */
  suspect: z.literal(true).optional(),
  imported: z.literal(true).optional(),
  /** From daily or monthly totals, which say nothing about the hours. */
  coarse: z.literal(true).optional(),
  /** Fields that an imported file lacked for all of the period. They hold 0. */
  unknown: z.array(z.enum(['consumedWh', 'solarWh', 'importWh', 'exportWh'])).optional(),
  /** The same for only a part of it, so that these fields are too low. */
  partlyUnknown: z.array(z.enum(['consumedWh', 'solarWh', 'importWh', 'exportWh'])).optional(),
  /** The prices of that time, or the hours of its energy, are not known. */
  moneyEstimated: z.literal(true).optional(),
});
export type Marks = z.infer<typeof marksSchema>;

/** Why a bucket's money is not simply its energy times a price. */
export const MONEY_REASONS = [
  'tier_crossed',
  /** The bill without solar crossed one. */
  'tier_avoided',
  /** Export cancelled import of the same cycle or hour, or import cancelled export. */
  'netted',
  'banked',
  'bank_used',
  'bank_paid_out',
  'credited',
  'credit_used',
  'new_peak',
  /** The bill without solar had one. */
  'peak_avoided',
  /** The bill is at its minimum, so using less saves nothing. */
  'minimum',
] as const;
export type MoneyReason = (typeof MONEY_REASONS)[number];

/** What a client needs to show and pick periods without knowing any time zone. */
export const meterCalendarSchema = z.object({
  timezone: z.string(),
  currency: z.string().nullable(),
  today: z.iso.date(),
  /** The first day of history; null until the first log entry. */
  firstDate: z.iso.date().nullable(),
  /** Also true where only an import or an earlier meter has solar. */
  hasSolar: z.boolean(),
});
export type MeterCalendar = z.infer<typeof meterCalendarSchema>;

const periodSchema = z.object({
  from: z.iso.date(),
  /** Exclusive. */
  to: z.iso.date(),
  /** Judged on the time that has passed, so a running period is not partial for its future. */
  coverage: coverageSchema,
  /** For the period's days from `firstDate` to today. Outside cost and savings. */
  standingCharge: moneySchema,
  ...marksSchema.shape,
});

const rangeQuery = { from: localDateSchema.optional(), to: localDateSchema.optional() };

/**
 * `GET /meters/:id/buckets`. Without `from`, the range is today (`quarter_hour`, `hour`), this
 * month (`day`) or this year (`month`); without `to`, it ends with that day, month or year.
 */
export const bucketsQuerySchema = z.strictObject({ granularity: granularitySchema, ...rangeQuery });
export type BucketsQuery = z.infer<typeof bucketsQuerySchema>;

export const bucketSchema = z.object({
  start: instantSchema,
  end: instantSchema,
  /** The local date on which it starts. */
  date: z.iso.date(),
  /**
   * `14:15`, `14`, the day (`25`) or the month (`10`). A time that comes twice, when the clocks go
   * back, ends in A and then B: `02A`, `02B`.
   */
  label: z.string(),
  /** Of the whole bucket, so the one in progress is `partial` and those to come are `none`. */
  coverage: coverageSchema,
  ...totalsSchema.shape,
  ...marksSchema.shape,
  reasons: z.array(z.enum(MONEY_REASONS)).optional(),
});
export type Bucket = z.infer<typeof bucketSchema>;

export const bucketsSchema = z.object({
  ...meterCalendarSchema.shape,
  ...periodSchema.shape,
  buckets: z.array(bucketSchema),
  totals: totalsSchema,
});
export type Buckets = z.infer<typeof bucketsSchema>;

/** Fields that need solar are null on meters without it. */
export const periodSummarySchema = z.object({
  ...periodSchema.shape,
  ...totalsSchema.shape,
  /** Solar − export, and never below 0. */
  solarToHomeWh: z.int().nullable(),
  /** The part of `savings` that is not `earnings`. */
  solarUsedSavings: moneySchema,
  /** Cost − earnings; negative when the export earned more. */
  netCost: moneySchema,
  /** Net cost + savings. */
  costWithoutSolar: moneySchema,
  /** From 0 to 1; null when there was no solar energy. */
  selfConsumption: z.number().nullable(),
  /** From 0 to 1; null when nothing was consumed. */
  solarShare: z.number().nullable(),
});
export type PeriodSummary = z.infer<typeof periodSummarySchema>;

/** `GET /meters/:id/summary`. `from` defaults to today, and `to` to tomorrow. */
export const summaryQuerySchema = z.strictObject(rangeQuery);
export type SummaryQuery = z.infer<typeof summaryQuerySchema>;

export const summarySchema = periodSummarySchema.extend(meterCalendarSchema.shape);
export type Summary = z.infer<typeof summarySchema>;

/** `GET /meters/:id/export` answers with CSV. The range defaults, and is cut, to the history. */
export const exportQuerySchema = bucketsQuerySchema;
export type ExportQuery = z.infer<typeof exportQuerySchema>;

/** Made of the serial, since a user's text has no place in a header or a path. Both days are included. */
export const exportFileName = (
  serial: string,
  days: [first: string, last: string] | [],
  granularity: Granularity,
) => `${[serial, ...days, granularity].join('_')}.csv`;
