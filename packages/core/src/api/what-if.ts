import * as z from 'zod';
import { billSchema } from './bills';
import { localDateSchema } from './energy';
import { amountSchema } from './fields';
import { tariffInputSchema } from './tariffs';

export const MAX_BATTERIES = 8;
export const MAX_WHAT_IF_DAYS = 3 * 366;

/** A decimal string is accepted too, as it is for money. */
const quantity = (expected: string, isInRange: (value: number) => boolean) =>
  z
    .union(
      [
        z.number(),
        z
          .string()
          .regex(/^\d+(\.\d+)?$/)
          .transform(Number),
      ],
      expected,
    )
    .refine(isInRange, expected);

export const batterySchema = z.strictObject({
  capacityKWh: quantity('expected up to 100,000 kWh', (kWh) => kWh >= 0 && kWh <= 100_000),
  powerKW: quantity('expected up to 10,000 kW', (kW) => kW >= 0 && kW <= 10_000),
  /** The share of what it takes in that it stores. */
  roundTrip: quantity('expected above 0 and up to 1, such as 0.9', (part) => part > 0 && part <= 1),
  /** What it costs, for its payback. */
  cost: amountSchema.optional(),
});
export type Battery = z.output<typeof batterySchema>;

/**
 * `POST /meters/:id/what-if`, over the real bills that overlap the dates. By default those are the
 * closed ones of the last twelve months, or the running one while there is no other.
 */
export const whatIfInputSchema = z.strictObject({
  from: localDateSchema.optional(),
  to: localDateSchema.optional(),
  /** A whole plan, for all of the time: nothing is taken over from the real one. */
  tariff: tariffInputSchema.optional(),
  battery: batterySchema.optional(),
  /** Each is tried on its own, in place of `battery`. */
  batteries: z.array(batterySchema).max(MAX_BATTERIES).optional(),
  /** 1.5 is half as many panels again. */
  solarFactor: quantity('expected 0 to 20', (factor) => factor >= 0 && factor <= 20).optional(),
});
export type WhatIfInput = z.output<typeof whatIfInputSchema>;

const outcomeSchema = z.object({
  total: z.string(),
  /** Negative where it costs more. */
  saves: z.string(),
  /** Null with less than a year to go on, since the seasons differ too much. */
  savesPerYear: z.string().nullable(),
  importKWh: z.string(),
  exportKWh: z.string(),
});

export const whatIfSchema = z.object({
  currency: z.string(),
  from: z.iso.date(),
  to: z.iso.date(),
  /** How many days of data the change could be tried on, and whether that is a year. */
  days: z.int(),
  isWholeYear: z.boolean(),
  /** The sum of the real bills. */
  actual: z.string(),
  /** With `tariff`, `battery` and `solarFactor`, against `actual`. */
  ...outcomeSchema.shape,
  bills: z.array(billSchema),
  /** In the order given, each against the same change without a battery. */
  batteries: z.array(
    outcomeSchema.extend({
      capacityKWh: z.number(),
      /** Null without a cost, a whole year, or a saving. */
      paybackYears: z.number().nullable(),
    }),
  ),
});
export type WhatIf = z.infer<typeof whatIfSchema>;
