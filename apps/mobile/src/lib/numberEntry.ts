import { amountSchema } from '@smart-meter/core/api/fields';
import { co2FactorSchema } from '@smart-meter/core/api/meters';
import { fuseAmpsSchema, nominalVoltsSchema, solarKWpSchema } from '@smart-meter/core/api/site';
import {
  readTypedAmount,
  readTypedDailyCharge,
  readTypedPrice,
} from '@smart-meter/core/money/typed-money';
import {
  readTypedNumber,
  toTypedText,
  type TypedNumber,
} from '@smart-meter/core/money/typed-number';
import { kWhSchema, priceSchema } from '@smart-meter/core/tariff/price';
import * as z from 'zod';
import { numberText, priceText } from './figures';
import { i18n } from './i18n';
import { phoneLocale } from './locale';

/** A number field's state. `settled` is a stored value or an answer, and is not asked about again. */
export const numberEntrySchema = z.object({
  text: z.string(),
  settled: z.object({ value: z.string(), currency: z.string() }).optional(),
});
export type NumberEntry = z.infer<typeof numberEntrySchema>;

export const entryOf = (value: string | null | undefined, currency = ''): NumberEntry =>
  value ? { text: toTypedText(value, phoneLocale()), settled: { value, currency } } : { text: '' };

const plainNumber = (limits: z.ZodType) => ({
  read: (text: string, _currency: string, locale: string) => readTypedNumber(text, locale),
  limits,
  show: (value: string) => numberText(value),
});
const asNumber = z.string().transform(Number);
const upTo = (max: number) => priceSchema.refine((value) => Number(value) <= max);

const NUMBER_KINDS = {
  price: { read: readTypedPrice, limits: priceSchema, show: priceText },
  dailyCharge: { read: readTypedDailyCharge, limits: priceSchema, show: priceText },
  amount: { read: readTypedAmount, limits: amountSchema, show: priceText },
  demandPrice: { ...plainNumber(priceSchema), show: priceText },
  kWh: plainNumber(kWhSchema),
  kW: plainNumber(priceSchema),
  kWp: plainNumber(asNumber.pipe(solarKWpSchema)),
  volts: plainNumber(asNumber.pipe(nominalVoltsSchema)),
  amps: plainNumber(asNumber.pipe(fuseAmpsSchema)),
  degrees: plainNumber(upTo(90)),
  percent: plainNumber(upTo(100)),
  factor: plainNumber(upTo(100)),
  co2Factor: {
    read: (text: string, _currency: string, locale: string): TypedNumber => {
      const typed = readTypedNumber(text, locale);
      // Factors are often published in kg, and no grid is as clean as 2 g.
      const inKg = typed.kind === 'number' && Number(typed.value) > 0 && Number(typed.value) < 2;
      if (!inKg) return typed;
      return { kind: 'ambiguous', choices: [String(Number(`${typed.value}e3`)), typed.value] };
    },
    limits: asNumber.pipe(co2FactorSchema),
    show: (value: string) => numberText(value),
  },
};
export type NumberKind = keyof typeof NUMBER_KINDS;

export function readEntry(
  { text, settled }: NumberEntry,
  kind: NumberKind,
  currency: string,
): TypedNumber {
  return settled?.currency === currency
    ? { kind: 'number', value: settled.value }
    : NUMBER_KINDS[kind].read(text, currency, phoneLocale());
}

/** Null while the field holds no clear number. */
export function decimalOf(entry: NumberEntry, kind: NumberKind, currency: string) {
  const typed = readEntry(entry, kind, currency);
  return typed.kind === 'number' ? typed.value : null;
}

export const shownOf = (value: string, kind: NumberKind, currency: string) =>
  NUMBER_KINDS[kind].show(value, currency);

/** The number as the app understood it, with its unit. */
export const echoOf = (value: string, kind: NumberKind, currency: string) =>
  i18n.t(`number.echo.${kind}`, { value: shownOf(value, kind, currency) });

function problemOf(typed: TypedNumber, kind: NumberKind, currency: string) {
  if (typed.kind === 'invalid') {
    const example = toTypedText(i18n.t(`number.examples.${kind}`), phoneLocale());
    return i18n.t(`number.${typed.problem}`, { example });
  }
  if (typed.kind === 'ambiguous') {
    return i18n.t('number.ambiguous', { value: echoOf(typed.choices[0], kind, currency) });
  }
  const fits = NUMBER_KINDS[kind].limits.safeParse(typed.value).success;
  return fits ? null : i18n.t(`number.limits.${kind}`);
}

/** A field's decimal, or what is wrong with it in the user's words. */
export function checkEntry(entry: NumberEntry, kind: NumberKind, currency: string) {
  const typed = readEntry(entry, kind, currency);
  return {
    value: typed.kind === 'number' ? typed.value : '',
    problem: problemOf(typed, kind, currency),
  };
}

export const isBlank = ({ text }: NumberEntry) => text.trim() === '';

/** For a form's transform: gives each field's decimal, or reports its problem at that field. */
export function entryReader<Name extends string>(
  entries: Record<Name, NumberEntry>,
  currency: string,
  context: z.RefinementCtx,
) {
  const required = (name: Name, kind: NumberKind) => {
    const { value, problem } = checkEntry(entries[name], kind, currency);
    if (problem) context.addIssue({ code: 'custom', path: [name], message: problem });
    return value;
  };
  const optional = (name: Name, kind: NumberKind) =>
    isBlank(entries[name]) ? null : required(name, kind);
  return { required, optional };
}
