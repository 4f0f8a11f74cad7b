import * as z from 'zod';
import { currencySchema } from '../money/currencies';
import { priceSchema } from '../tariff/price';
import { findTariffProblems, TARIFF_PROBLEMS } from '../tariff/problems';
import {
  rulesAfter,
  rulesSchema,
  type TariffRules,
  windowPriceNameSchema,
  windowsSchema,
  type WindowTerms,
} from '../tariff/terms';
import { billSchema as wholeBillSchema } from './bills';
import { coverageSchema, localDateSchema, moneySchema } from './energy';
import { idSchema, instantSchema } from './fields';

export const MAX_TARIFFS = 1000;

const effectiveFromSchema = z.union(
  [z.literal('start'), localDateSchema],
  'expected a date, such as 2026-07-01, or "start"',
);

const rules = rulesSchema.shape;

const changeSchema = z.strictObject({
  /** A change of currency needs `effectiveFrom: "start"` and no `replaces`; otherwise it is 409. */
  currency: currencySchema,
  importPrice: priceSchema,
  exportPrice: priceSchema,
  /**
   * A date, today by default: from then until the next entry, in place of an entry of the same date.
   * The oldest entry also prices all before it. `start`: in place of the whole price history.
   */
  effectiveFrom: effectiveFromSchema.optional(),
  /** For the prices of a past period: from this date on, the price history stays as it is. */
  until: localDateSchema.optional(),
  /** Corrects the entry with this `effectiveFrom`. It may move, also onto another, which then goes. */
  replaces: effectiveFromSchema.optional(),

  // The rest stay in force when left out, unless the whole history is replaced. Null clears one.
  standingChargePerDay: priceSchema.nullish(),
  windows: windowsSchema.nullish(),
  cycle: rules.cycle.optional(),
  tiers: rules.tiers.nullish(),
  tierRule: rules.tierRule.nullish(),
  exportTiers: rules.exportTiers.nullish(),
  holidays: rules.holidays.nullish(),
  offset: rules.offset.nullish(),
  surplus: rules.surplus.nullish(),
  yearStarts: rules.yearStarts.optional(),
  demand: rules.demand.nullish(),
  fixedCharge: rules.fixedCharge.optional(),
  minimumCharge: rules.minimumCharge.optional(),
  taxes: rules.taxes.nullish(),
  dynamic: rules.dynamic.optional(),
});
export type TariffChange = z.output<typeof changeSchema>;

/**
 * The body of `PUT /meters/:id/tariff` and `POST /meters/:id/tariff/preview`. An issue about a
 * combination has its kind in `params`. The server checks again with the fields left in force.
 */
export const tariffInputSchema = changeSchema.superRefine(
  (change, context) => {
    const terms = { ...change, ...rulesAfter(change), windows: change.windows ?? [] };
    for (const { kind, path } of findTariffProblems(terms)) {
      context.addIssue({ code: 'custom', path, message: TARIFF_PROBLEMS[kind], params: { kind } });
    }
  },
  { when: ({ issues }) => issues.length === 0 },
);
export type TariffInput = Omit<TariffChange, 'windows'> & { windows?: WindowTerms[] | null };

// Replies have schemas of their own, since those of the input transform what they are given.
const season = z.object({ from: z.string(), to: z.string() });
const tiers = z.array(z.object({ aboveKWh: z.string(), importPrice: z.string() }));

export const tariffWindowSchema = z.object({
  days: z.array(z.int()),
  from: z.string(),
  to: z.string(),
  overnight: z.boolean().optional(),
  season: season.optional(),
  /** Always in full. `follows` names those that are the tariff's own, and change with it. */
  importPrice: z.string(),
  exportPrice: z.string(),
  follows: z.array(windowPriceNameSchema).optional(),
  tiers: tiers.optional(),
});
export type TariffWindow = z.infer<typeof tariffWindowSchema>;

const rulesReplySchema = z.object({
  cycle: z.object({ months: z.int(), from: z.iso.date() }).nullable(),
  tiers,
  tierRule: rules.tierRule,
  exportTiers: z.array(z.object({ aboveKWh: z.string(), exportPrice: z.string() })),
  holidays: z.array(z.string()),
  offset: rules.offset,
  surplus: rules.surplus,
  yearStarts: z.string().nullable(),
  demand: z.array(
    z.object({
      pricePerKW: z.string(),
      minutes: z.literal([15, 30, 60]),
      peaks: z.int(),
      per: z.enum(['cycle', 'month', 'day']),
      days: z.array(z.literal([1, 2, 3, 4, 5, 6, 7])).optional(),
      from: z.string().optional(),
      to: z.string().optional(),
      overnight: z.boolean().optional(),
      season: season.nullish(),
    }),
  ),
  fixedCharge: z.string().nullable(),
  minimumCharge: z.string().nullable(),
  taxes: z.array(
    z.object({ name: z.string(), percent: z.string(), on: z.enum(['energy', 'all', 'net']) }),
  ),
  dynamic: z
    .object({
      series: z.string(),
      importFactor: z.string(),
      importAdder: z.string(),
      exportFactor: z.string().optional(),
      exportAdder: z.string().optional(),
    })
    .nullable(),
}) satisfies z.ZodType<TariffRules>;

/** A whole tariff without its dates. It is also a valid body for `PUT`. */
export const tariffTermsSchema = z.object({
  currency: z.string(),
  importPrice: z.string(),
  exportPrice: z.string(),
  standingChargePerDay: z.string(),
  windows: z.array(tariffWindowSchema),
  ...rulesReplySchema.shape,
});

/**
 * `GET /meters/:id/tariff` gives the one in force today, or 404; `GET /meters/:id/tariffs` gives
 * all, oldest first; `PUT` gives the one that it saved. A meter that was deleted and added again
 * has only `past` ones, until a tariff is saved.
 */
export const tariffSchema = z.object({
  meterId: z.string(),
  ...tariffTermsSchema.shape,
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
  /** What the days add to their bills: cost − earnings, with all other charges and taxes. */
  total: z.string(),
});
export type Bill = z.infer<typeof billSchema>;

/** This month so far. Nothing is saved. */
const monthPreviewSchema = z.object({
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

const periodMoneySchema = z.object({ total: z.string(), savings: moneySchema });

export const tariffPreviewSchema = monthPreviewSchema.extend({
  /** The price history as the change would leave it, oldest first. */
  history: z.array(
    tariffSchema
      .pick({
        effectiveFrom: true,
        effectiveTo: true,
        status: true,
        importPrice: true,
        exportPrice: true,
      })
      .extend({ isNew: z.boolean() }),
  ),
  /** The dates of the entries that it removes or overwrites, besides the one that it corrects. */
  replaced: z.array(z.string()),
  /** The periods up to today whose prices or money change, with what they add to the bills. */
  changes: z.array(
    z.object({
      from: z.iso.date(),
      to: z.iso.date(),
      /** Null without a tariff so far. In the currency of `present`. */
      before: periodMoneySchema.nullable(),
      after: periodMoneySchema,
    }),
  ),
  /** The last whole cycle of the new tariff, at its prices. Null until the history has one. */
  lastBill: z
    .object({
      atNewPrices: wholeBillSchema,
      /** What the same days add to the bills now. */
      present: periodMoneySchema.nullable(),
    })
    .nullable(),
});
export type TariffPreview = z.infer<typeof tariffPreviewSchema>;

/** The reply to `POST /tariffs/from-urdb`, whose body is a rate or the database's reply with one. */
export const urdbImportSchema = z.object({
  /** The utility and the rate. */
  name: z.string().nullable(),
  tariff: tariffTermsSchema,
  /** Whatever could not be carried over, in sentences. */
  notes: z.array(z.string()),
});
export type UrdbImport = z.infer<typeof urdbImportSchema>;
