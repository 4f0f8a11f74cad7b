import * as z from 'zod';
import { withoutFloatNoise } from '../api/fields';

export const MAX_PRICE_DECIMALS = 8;

/** An exact decimal string, kept as it was written. JSON numbers are accepted too. */
export const decimalSchema = (pattern: RegExp, expected: string) =>
  z
    .union([z.string().trim(), z.number().transform(withoutFloatNoise)], expected)
    .pipe(z.string().regex(pattern, { error: expected, abort: true }));

const DIGITS = `\\d{1,9}(\\.\\d{1,${MAX_PRICE_DECIMALS}})?`;
const DECIMALS = `with at most ${MAX_PRICE_DECIMALS} decimals`;

export const priceSchema = decimalSchema(
  new RegExp(`^${DIGITS}$`),
  `expected a price of 0 or more, such as 0.2849, ${DECIMALS}`,
);

export const signedSchema = decimalSchema(
  new RegExp(`^-?${DIGITS}$`),
  `expected a number, such as 1.06 or -0.01, ${DECIMALS}`,
);

/** To the Wh. */
export const kWhSchema = decimalSchema(
  /^\d{1,9}(\.\d{1,3})?$/,
  'expected kWh, such as 350 or 6.8, with at most 3 decimals',
);
