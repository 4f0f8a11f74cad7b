import * as z from 'zod';
import { withoutFloatNoise } from '../api/fields';

export const MAX_PRICE_DECIMALS = 8;

const EXPECTED = `expected a price of 0 or more, such as 0.2849, with at most ${MAX_PRICE_DECIMALS} decimals`;

/** An exact decimal string, kept as it was written. JSON numbers are accepted too. */
export const priceSchema = z
  .union([z.string().trim(), z.number().transform(withoutFloatNoise)], EXPECTED)
  .pipe(z.string().regex(new RegExp(`^\\d{1,9}(\\.\\d{1,${MAX_PRICE_DECIMALS}})?$`), EXPECTED));
