import * as z from 'zod';
import { instantSchema } from './fields';

const yieldSchema = z.object({
  solarWh: z.int(),
  /** Null until `solarKWp` is set. */
  kWhPerKWp: z.number().nullable(),
  /** How many days of the period have data. */
  days: z.int(),
});

/** `GET /meters/:id/solar`, on solar meters. */
export const solarPerformanceSchema = z.object({
  timezone: z.string(),
  date: z.iso.date(),
  solarKWp: z.number().nullable(),
  today: yieldSchema,
  last30Days: yieldSchema,
  last365Days: yieldSchema,
  /** Today's quarter-hours. */
  curve: z.array(
    z.object({
      start: instantSchema,
      label: z.string(),
      /** Null where nothing is logged yet. */
      solarW: z.number().nullable(),
      /** The site's own clear day. Null until it has a week of history. */
      clearW: z.number().nullable(),
    }),
  ),
  clearDayWh: z.int().nullable(),
  verdict: z.object({
    /** `unknown`: too little history, or a wiring fault hides the answer. */
    status: z.enum(['normal', 'low', 'stopped', 'unknown']),
    /** The best recent days against the site's norm, where 1 is no change. */
    ratio: z.number().nullable(),
    since: instantSchema.nullable(),
    /** The open finding, which says what the loss costs. */
    findingId: z.string().nullable(),
    /** Whole days still needed for a first verdict. */
    daysNeeded: z.int(),
  }),
});
export type SolarPerformance = z.infer<typeof solarPerformanceSchema>;
