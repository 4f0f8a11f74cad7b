import * as z from 'zod';
import { currencySchema } from '../money/currencies';
import { priceSchema } from '../tariff/price';
import {
  findWindowProblems,
  MAX_WINDOWS,
  type WindowProblem,
  windowTimeSchema,
} from '../tariff/windows';
import { coverageSchema, localDateSchema } from './energy';
import { idSchema, instantSchema } from './fields';

export const MAX_TARIFFS = 1000;

const effectiveFromSchema = z.union(
  [z.literal('start'), localDateSchema],
  'expected a date, such as 2026-07-01, or "start"',
);

const windowInputSchema = z.strictObject({
  days: z.array(z.literal([1, 2, 3, 4, 5, 6, 7], 'expected 1 (Monday) to 7 (Sunday)')).max(7),
  from: windowTimeSchema,
  to: windowTimeSchema,
  importPrice: priceSchema,
  exportPrice: priceSchema,
});

function describe(problem: WindowProblem) {
  if (problem.kind === 'overlap') {
    return `overlaps windows.${problem.other} on day ${problem.day} at ${problem.time}`;
  }
  return problem.kind === 'empty' ? 'ends when it starts' : 'has no days';
}

const windowsInputSchema = z
  .array(z.unknown())
  .max(MAX_WINDOWS, `expected at most ${MAX_WINDOWS} windows`)
  .pipe(z.array(windowInputSchema))
  .superRefine(
    (windows, context) => {
      for (const problem of findWindowProblems(windows)) {
        context.addIssue({ code: 'custom', path: [problem.index], message: describe(problem) });
      }
    },
    { when: ({ issues }) => issues.length === 0 },
  );

/** The body of `PUT /meters/:id/tariff` and `POST /meters/:id/tariff/preview`. */
export const tariffInputSchema = z.strictObject({
  /** A change of currency needs `effectiveFrom: "start"` and no `replaces`; otherwise it is 409. */
  currency: currencySchema,
  importPrice: priceSchema,
  exportPrice: priceSchema,
  /**
   * A date, today by default: from then until the next entry, in place of an entry of the same date.
   * From today, the past always keeps its prices. `start`: in place of the whole price history.
   */
  effectiveFrom: effectiveFromSchema.optional(),
  /** Corrects the entry with this `effectiveFrom`, which may move, and leaves all others alone. */
  replaces: effectiveFromSchema.optional(),
  /** These two stay as they are in force when left out, unless the whole history is replaced. */
  standingChargePerDay: priceSchema.optional(),
  windows: windowsInputSchema.optional(),
});
export type TariffChange = z.output<typeof tariffInputSchema>;

export const tariffWindowSchema = z.object({
  days: z.array(z.int()),
  from: z.string(),
  to: z.string(),
  importPrice: z.string(),
  exportPrice: z.string(),
});
export type TariffWindow = z.infer<typeof tariffWindowSchema>;

export type TariffInput = Omit<TariffChange, 'windows'> & { windows?: TariffWindow[] };

/**
 * `GET /meters/:id/tariff` gives the one in force today, or 404; `GET /meters/:id/tariffs` gives
 * all, oldest first; `PUT` gives the one that it saved.
 */
export const tariffSchema = z.object({
  meterId: z.string(),
  currency: z.string(),
  importPrice: z.string(),
  exportPrice: z.string(),
  standingChargePerDay: z.string(),
  windows: z.array(tariffWindowSchema),
  /** A date or `start`. The oldest entry also covers everything before its date. */
  effectiveFrom: z.string(),
  /** The next entry's date, which is exclusive. */
  effectiveTo: z.iso.date().nullable(),
  status: z.enum(['past', 'current', 'future']),
  /** Set by a transfer, until the new owner saves a tariff or calls `POST …/tariff/confirm`. */
  needsConfirmation: z.boolean(),
  updatedAt: instantSchema,
});
export type Tariff = z.infer<typeof tariffSchema>;

/** `DELETE /meters/:id/tariffs/:effectiveFrom` */
export const tariffParamsSchema = z.object({ id: idSchema, effectiveFrom: effectiveFromSchema });

const billSchema = z.object({
  currency: z.string(),
  cost: z.string(),
  earnings: z.string(),
  standingCharge: z.string(),
  /** Cost + standing charge − earnings. */
  total: z.string(),
});
export type Bill = z.infer<typeof billSchema>;

/** This month so far. Nothing is saved. */
export const tariffPreviewSchema = z.object({
  from: z.iso.date(),
  today: z.iso.date(),
  coverage: coverageSchema,
  importWh: z.int(),
  exportWh: z.int(),
  /** With the price history as it is; null without one. */
  present: billSchema.nullable(),
  /** With the price history as this change would leave it. */
  proposed: billSchema,
  /** As if the new prices had held all month, whatever their date. */
  atNewPrices: billSchema,
});
export type TariffPreview = z.infer<typeof tariffPreviewSchema>;
