import Big from 'big.js';
import * as z from 'zod';

export const instantSchema = z.iso.datetime();

/** An id in a path or a body. Any that is well-formed but unknown gives 404, not 400. */
export const idSchema = z.string().regex(/^[\w-]{1,64}$/, 'expected an id');
export const idParamsSchema = z.object({ id: idSchema });

export const IDEMPOTENCY_HEADER = 'idempotency-key';
/** Bare, or in the quotes that the IETF's draft puts around it. */
export const idempotencyKeySchema = z
  .string()
  .overwrite((key) => key.replace(/^"(.*)"$/, '$1'))
  .regex(/^[\w-]{16,128}$/, 'Idempotency-Key: expected 16 to 128 random letters, digits, - or _');

/** Something that leaves ink: not a space, a joiner, a filler or an accent on its own. */
const VISIBLE = /[^\s\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** One line of a user's text, counted in characters, so that an emoji is not two. */
export const lineSchema = (maxCharacters: number) =>
  z
    .string()
    .trim()
    .min(1, { error: 'must not be empty', abort: true })
    .regex(VISIBLE, 'must not be empty')
    .refine((text) => [...text].length <= maxCharacters, `at most ${maxCharacters} characters`)
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not hold control characters');

/** A script that adds tax sends 0.28559999999999997 and means 0.2856. */
export const withoutFloatNoise = (amount: number) => new Big(amount.toPrecision(15)).toFixed();

/** An amount of money as an exact decimal string. JSON numbers are accepted too. */
export const amountSchema = z
  .union([z.string().trim(), z.number().transform(withoutFloatNoise)])
  .pipe(z.string().regex(/^\d{1,12}(\.\d{1,6})?$/, 'expected an amount such as 12500 or 99.50'));
