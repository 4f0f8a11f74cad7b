import * as z from 'zod';
import { phaseSchema } from '../meter';
import { instantSchema } from './fields';

const figure = z.number().nullable();

/** Null where there is no data, as from firmware that logs no phases. */
export const phaseFiguresSchema = z.object({
  phase: phaseSchema,
  importWh: figure,
  exportWh: figure,
  solarWh: figure,
  minV: figure,
  meanV: figure,
  maxV: figure,
  maxA: figure,
});
export type PhaseFigures = z.infer<typeof phaseFiguresSchema>;

const supplySchema = z.object({
  timezone: z.string(),
  from: z.iso.date(),
  /** Exclusive. */
  to: z.iso.date(),
  nominalVolts: z.number(),
  lowV: z.number(),
  highV: z.number(),
});

/** `GET /meters/:id/phases` takes the query of `/buckets`, and cuts periods as it does. */
export const phaseHistorySchema = supplySchema.extend({
  fuseAmps: figure,
  buckets: z.array(
    z.object({
      start: instantSchema,
      end: instantSchema,
      date: z.iso.date(),
      label: z.string(),
      /** Some of its energy was counted under a wiring fault. */
      suspect: z.boolean(),
      phases: z.array(phaseFiguresSchema),
    }),
  ),
  totals: z.array(
    phaseFiguresSchema.extend({
      /** This phase's part of the load, from 0 to 1, without suspect energy. */
      loadShare: figure,
      /** The local hour, 0 to 23, in which it carries most. */
      busiestHour: figure,
      /** The quarter-hour of `maxA`. */
      maxAAt: instantSchema.nullable(),
    }),
  ),
});
export type PhaseHistory = z.infer<typeof phaseHistorySchema>;

export const MAX_SUPPLY_DAYS = 366;

/**
 * `GET /meters/:id/supply?from=&to=`, by default the last 30 days. `GET /meters/:id/supply/page`
 * gives the same as one HTML page, to send to the utility.
 */
export const supplyReportSchema = supplySchema.extend({
  /** Newest first. Only firmware that sends `offAt` reports them. */
  powerCuts: z.array(z.object({ from: instantSchema, to: instantSchema })),
  powerCutMinutes: z.number(),
  /** The voltage findings of the period, newest first. */
  excursions: z.array(
    z.object({
      kind: z.enum(['no_voltage', 'voltage_low', 'voltage_high']),
      phases: z.array(phaseSchema),
      from: instantSchema,
      to: instantSchema.nullable(),
      volts: figure,
    }),
  ),
  phases: z.array(
    z.object({
      phase: phaseSchema,
      /** 0 when the meter has logged no voltage; then the other figures say nothing. */
      measuredMinutes: z.number(),
      /** Counted in quarter-hours whose mean was outside the limits. */
      lowMinutes: z.number(),
      highMinutes: z.number(),
      minV: figure,
      minAt: instantSchema.nullable(),
      meanV: figure,
      maxV: figure,
      maxAt: instantSchema.nullable(),
    }),
  ),
});
export type SupplyReport = z.infer<typeof supplyReportSchema>;
