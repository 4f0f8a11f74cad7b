import * as z from 'zod';
import {
  coverageSchema,
  energySchema,
  marksSchema,
  meterCalendarSchema,
  moneySchema,
  periodSummarySchema,
} from './energy';

/** The typical day and the always-on load look at this many days before today. */
export const RECENT_DAYS = 30;

/** Running totals, one point a day while the history is short, then a month, then a quarter. */
const cumulativeSchema = z.object({
  step: z.enum(['day', 'month', 'quarter']),
  points: z.array(
    z.object({
      /** The last day that the point includes. */
      date: z.iso.date(),
      /** Of the step that ends here. */
      coverage: coverageSchema,
      solarWh: z.int(),
      savings: moneySchema,
      solarUsedSavings: moneySchema,
      earnings: moneySchema,
    }),
  ),
});
export type Cumulative = z.infer<typeof cumulativeSchema>;

const typicalDaySchema = z.object({
  /** How many days had measurements. */
  days: z.int(),
  /** Mean power in each of the 24 local hours; null for an hour that was never measured. */
  hours: z.array(z.object({ solarW: z.int(), loadW: z.int() }).nullable()),
});
export type TypicalDay = z.infer<typeof typicalDaySchema>;

const monthComparisonSchema = z.object({
  /** The quarter-hours that both months cover, matched by day and time. Null if there are none. */
  span: z
    .object({
      /** Days of the month, both inclusive. */
      firstDay: z.int(),
      lastDay: z.int(),
      /** `partial` when gaps were left out of both months. */
      coverage: coverageSchema,
      thisMonth: energySchema,
      lastMonth: energySchema,
      /** −0.1 is 10 % less than last month. Null when last month's figure is 0. */
      importChange: z.number().nullable(),
      exportChange: z.number().nullable(),
    })
    .nullable(),
  lastMonthTotal: energySchema.extend({ coverage: coverageSchema }),
});
export type MonthComparison = z.infer<typeof monthComparisonSchema>;

const solarTotalSchema = marksSchema.extend({ solarWh: z.int(), coverage: coverageSchema });

const solarMonthSchema = solarTotalSchema.extend({
  /** The month's first day. */
  date: z.iso.date(),
  yearBefore: solarTotalSchema,
});
export type SolarMonth = z.infer<typeof solarMonthSchema>;

const alwaysOnSchema = z.object({
  loadW: z.int(),
  /** How many fully measured days it rests on. */
  days: z.int(),
  yearlyWh: z.int(),
  /** If all of it came from the grid, at today's tariff. */
  yearlyCost: moneySchema,
});
export type AlwaysOn = z.infer<typeof alwaysOnSchema>;

const paybackSchema = z.object({
  systemCost: z.string(),
  savedBefore: z.string(),
  /** Saved before + lifetime savings. */
  recovered: z.string(),
  remaining: z.string(),
  /** From 0 to 1. */
  progress: z.number(),
  /** `out_of_reach`: not within 50 years at the present savings. */
  status: z.enum(['paid_back', 'projected', 'needs_history', 'out_of_reach']),
  /** Only when `projected`. */
  projectedDate: z.iso.date().nullable(),
  /** How many of the twelve calendar months still lack the history that a projection needs. */
  monthsMissing: z.int(),
  /** The savings of the twelve months that the projection repeats. */
  yearlySavings: moneySchema,
});
export type Payback = z.infer<typeof paybackSchema>;

/** `GET /meters/:id/insights`. A part is null when it needs solar, or data, that the meter lacks. */
export const insightsSchema = z.object({
  ...meterCalendarSchema.shape,
  lifetime: periodSummarySchema,
  dayToDate: periodSummarySchema,
  monthToDate: periodSummarySchema,
  yearToDate: periodSummarySchema,
  cumulative: cumulativeSchema.nullable(),
  typicalDay: typicalDaySchema.nullable(),
  monthComparison: monthComparisonSchema,
  /** The last twelve months, ending with this one. */
  solarByMonth: z.array(solarMonthSchema).nullable(),
  bestDay: solarTotalSchema.extend({ date: z.iso.date() }).nullable(),
  alwaysOn: alwaysOnSchema.nullable(),
  /** Also null until the meter has a `systemCost` and a tariff. */
  payback: paybackSchema.nullable(),
  /** Also null until the meter has a `co2GramsPerKWh`. */
  co2AvoidedGrams: z.int().nullable(),
});
export type Insights = z.infer<typeof insightsSchema>;
