import * as z from 'zod';

// A rate of OpenEI's Utility Rate Database, as version 3 and later of its API give it.

const figure = z
  .union(
    [
      z.number(),
      z
        .string()
        .regex(/^-?\d*\.?\d+$/)
        .transform(Number),
    ],
    'expected a number',
  )
  .nullish();
const text = z.string().nullish();

const tierSchema = z.object({ max: figure, rate: figure, adj: figure, sell: figure, unit: text });
export type UrdbTier = z.infer<typeof tierSchema>;

/** A list of tiers for each period. */
const structure = z.array(z.array(tierSchema).min(1).max(50)).max(300).nullish();
const period = z.union(
  [
    z.int().min(0),
    z
      .string()
      .regex(/^\d{1,3}$/)
      .transform(Number),
  ],
  'expected the number of a period',
);
/** The period of each hour of each month. */
const schedule = z
  .array(z.array(period).length(24, 'expected 24 hours'))
  .length(12, 'expected 12 months')
  .nullish();

export const urdbRateSchema = z.looseObject({
  name: text,
  utility: text,
  country: text,
  enddate: figure,
  dgrules: text,
  energyratestructure: structure,
  energyweekdayschedule: schedule,
  energyweekendschedule: schedule,
  demandratestructure: structure,
  demandweekdayschedule: schedule,
  demandweekendschedule: schedule,
  demandrateunit: text,
  flatdemandstructure: structure,
  flatdemandmonths: z.array(period).length(12, 'expected 12 months').nullish(),
  flatdemandunit: text,
  demandwindow: figure,
  fixedchargefirstmeter: figure,
  fixedchargeunits: text,
  fixedmonthlycharge: figure,
  mincharge: figure,
  minchargeunits: text,
  minmonthlycharge: figure,
});
export type UrdbRate = z.infer<typeof urdbRateSchema>;

/** Sentences about what could not be carried over, each once. */
export type Notes = Set<string>;

/** A typed price cannot be negative. */
export function priceOf(amount: number, notes: Notes) {
  if (amount < 0) notes.add('A negative price was taken as 0.');
  return Math.max(0, amount)
    .toFixed(8)
    .replace(/\.?0+$/, '');
}

export const tierPriceOf = ({ rate, adj }: UrdbTier, notes: Notes) =>
  priceOf((rate ?? 0) + (adj ?? 0), notes);
