import * as z from 'zod';
import { localDateSchema } from '../api/energy';
import { lineSchema } from '../api/fields';
import { decimalSchema, kWhSchema, priceSchema, signedSchema } from './price';
import { monthDaySchema, seasonSchema } from './seasons';
import {
  findWindowProblems,
  MAX_WINDOWS,
  weekdaysSchema,
  windowEndSchema,
  type WindowProblem,
  windowTimeSchema,
} from './windows';

// The parts of a tariff beyond its two prices, each as it is typed and as it is kept.

export const MAX_TIERS = 12;
export const MAX_HOLIDAYS = 500;
export const MAX_DEMAND_CHARGES = 24;
export const MAX_TAXES = 8;

/** Counts before it looks inside, so that a huge list is refused quickly. */
const listOf = <Item extends z.ZodType>(item: Item, max: number, what: string) =>
  z.array(z.unknown()).max(max, `expected at most ${max} ${what}`).pipe(z.array(item));

const whenSound = { when: ({ issues }: { issues: unknown[] }) => issues.length === 0 };

function risingTiersOf<Tier extends z.ZodType<{ aboveKWh: string }>>(tier: Tier) {
  return listOf(tier, MAX_TIERS, 'tiers').superRefine((tiers, context) => {
    tiers.forEach(({ aboveKWh }, index) => {
      const below = tiers[index - 1]?.aboveKWh ?? '0';
      if (Number(aboveKWh) > Number(below)) return;
      const message = `must be more than ${below} kWh`;
      context.addIssue({ code: 'custom', path: [index, 'aboveKWh'], message });
    });
  }, whenSound);
}

/** The tiers after the first, whose price is the `importPrice` beside them. */
export const tiersSchema = risingTiersOf(
  z.strictObject({ aboveKWh: kWhSchema, importPrice: priceSchema }),
);
export type Tier = z.output<typeof tiersSchema>[number];

export const exportTiersSchema = risingTiersOf(
  z.strictObject({ aboveKWh: kWhSchema, exportPrice: priceSchema }),
);

export const windowPriceNameSchema = z.enum(['importPrice', 'exportPrice']);

export const windowInputSchema = z.strictObject({
  days: weekdaysSchema,
  from: windowTimeSchema,
  to: windowEndSchema,
  overnight: z.boolean().optional(),
  season: seasonSchema.nullish(),
  /** Left out or null, a price follows the tariff's own. */
  importPrice: priceSchema.nullish(),
  exportPrice: priceSchema.nullish(),
  /** As replies give it, so that a window that was read can be sent back. */
  follows: z.array(windowPriceNameSchema).max(2).optional(),
  tiers: tiersSchema.nullish(),
});

function describe(problem: WindowProblem) {
  if (problem.kind === 'overlap') {
    return `overlaps windows.${problem.other} on day ${problem.day} at ${problem.time}`;
  }
  return problem.kind === 'empty' ? 'ends when it starts' : 'has no days';
}

export const windowsSchema = listOf(windowInputSchema, MAX_WINDOWS, 'windows').superRefine(
  (windows, context) => {
    for (const problem of findWindowProblems(windows)) {
      context.addIssue({ code: 'custom', path: [problem.index], message: describe(problem) });
    }
  },
  whenSound,
);

export const cycleSchema = z.strictObject({
  months: z.int('expected 1 to 12 months').min(1).max(12),
  /** The first day of any one bill. */
  from: localDateSchema,
});

export const demandSchema = z.strictObject({
  pricePerKW: priceSchema,
  minutes: z.literal([15, 30, 60], 'expected 15, 30 or 60').default(15),
  /** The charge is on the mean of so many of the highest daily peaks. */
  peaks: z.int('expected 1 to 31 peaks').min(1).max(31).default(1),
  per: z.enum(['cycle', 'month', 'day']).default('cycle'),
  days: weekdaysSchema.min(1, 'has no days').optional(),
  from: windowTimeSchema.optional(),
  to: windowEndSchema.optional(),
  overnight: z.boolean().optional(),
  season: seasonSchema.nullish(),
});

export const taxSchema = z.strictObject({
  name: lineSchema(40),
  percent: decimalSchema(/^\d{1,3}(\.\d{1,8})?$/, 'expected a percentage, such as 21 or 5.11'),
  on: z.enum(['energy', 'all', 'net']),
});

export const seriesNameSchema = z
  .string()
  .regex(/^[\w-]{1,64}$/, 'expected a name of letters, digits and dashes, such as be-day-ahead');

/** A price is the series' price × factor + adder. Without either for export, its own price holds. */
export const dynamicSchema = z.strictObject({
  series: seriesNameSchema,
  importFactor: signedSchema.default('1'),
  importAdder: signedSchema.default('0'),
  exportFactor: signedSchema.optional(),
  exportAdder: signedSchema.optional(),
});

export const rulesSchema = z.object({
  /** Null for calendar months. */
  cycle: cycleSchema.nullable(),
  tiers: tiersSchema,
  tierRule: z.enum(['per_cycle', 'per_day', 'whole']),
  /** Counted anew each local day. */
  exportTiers: exportTiersSchema,
  /** These count as Sundays, for windows and demand. */
  holidays: listOf(localDateSchema, MAX_HOLIDAYS, 'holidays'),
  offset: z.enum(['none', 'hour', 'cycle', 'gross']),
  surplus: z.enum(['paid', 'banked', 'credited']),
  /** When a bank or credit is settled; null for never. */
  yearStarts: monthDaySchema.nullable(),
  demand: listOf(demandSchema, MAX_DEMAND_CHARGES, 'demand charges'),
  /** These two are for each cycle. */
  fixedCharge: priceSchema.nullable(),
  minimumCharge: priceSchema.nullable(),
  /** Without any, prices include tax. */
  taxes: listOf(taxSchema, MAX_TAXES, 'taxes'),
  dynamic: dynamicSchema.nullable(),
});
export type TariffRules = z.output<typeof rulesSchema>;
export type DemandCharge = TariffRules['demand'][number];
export type Tax = TariffRules['taxes'][number];

/** The rules of a tariff that has only its two prices. */
export const NO_RULES: TariffRules = {
  cycle: null,
  tiers: [],
  tierRule: 'per_cycle',
  exportTiers: [],
  holidays: [],
  offset: 'none',
  surplus: 'paid',
  yearStarts: null,
  demand: [],
  fixedCharge: null,
  minimumCharge: null,
  taxes: [],
  dynamic: null,
};

/** A rule that a change leaves out stays in force, and null clears it. */
export function rulesAfter(
  change: { [Name in keyof TariffRules]?: TariffRules[Name] | null },
  inForce = NO_RULES,
) {
  const names = Object.keys(NO_RULES) as (keyof TariffRules)[];
  const valueOf = (name: keyof TariffRules) =>
    change[name] === undefined ? inForce[name] : (change[name] ?? NO_RULES[name]);
  return Object.fromEntries(names.map((name) => [name, valueOf(name)])) as TariffRules;
}

export interface WindowTerms extends Omit<z.output<typeof windowInputSchema>, 'days'> {
  days: number[];
}

/** All that decides a bill. */
export interface TariffTerms extends TariffRules {
  importPrice: string;
  exportPrice: string;
  standingChargePerDay: string;
  windows: WindowTerms[];
}
