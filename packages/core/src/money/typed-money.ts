import Big from 'big.js';
import { minorDigitsOf } from './currencies';
import { readingsOf, readTypedNumber, type TypedNumber } from './typed-number';

/**
 * Bills in these currencies quote cents, pence, öre or fils. From this price per kWh upward, far
 * above any real tariff, the user has probably copied such a figure.
 */
const DOUBTFUL_PRICES: [pricePerKWh: number, currencies: string][] = [
  [1, 'BHD JOD KWD OMR TND'],
  [2, 'AUD AZN BAM BGN BND CAD CHF EUR FJD GBP NZD SGD USD'],
  [5, 'AED BRL CNY GEL ILS MYR PEN PLN QAR RON SAR'],
  [12, 'DKK HKD MAD NAD NOK SEK ZAR'],
  [100, 'EGP INR MXN THB TRY UAH'],
];

/** A day's standing charge is worth a few kWh. */
const KWH_PER_STANDING_CHARGE = 4;

function readRate(text: string, currency: string, locale: string, kWh: number): TypedNumber {
  const typed = readTypedNumber(text, locale);
  const doubtful = DOUBTFUL_PRICES.find(([, codes]) => codes.includes(currency))?.[0];
  if (typed.kind !== 'number' || !doubtful || Number(typed.value) < doubtful * kWh) return typed;

  const readings = readingsOf(text);
  const asDecimal = typeof readings === 'string' ? undefined : readings.decimal;
  const likelier =
    asDecimal !== undefined && asDecimal !== typed.value
      ? asDecimal
      : new Big(typed.value).div(10 ** minorDigitsOf(currency)).toFixed();
  return { kind: 'ambiguous', choices: [likelier, typed.value] };
}

/** A price per kWh. 28,49 in EUR is asked about, since 0.2849 is far likelier. */
export const readTypedPrice = (text: string, currency: string, locale: string) =>
  readRate(text, currency, locale, 1);

export const readTypedDailyCharge = (text: string, currency: string, locale: string) =>
  readRate(text, currency, locale, KWH_PER_STANDING_CHARGE);

/** A sum of money. 12.500 in English is asked about, since euros have no third decimal. */
export function readTypedAmount(text: string, currency: string, locale: string): TypedNumber {
  const typed = readTypedNumber(text, locale);
  const readings = readingsOf(text);
  const grouped = typeof readings === 'string' ? undefined : readings.grouped;
  const isDoubtful =
    typed.kind === 'number' &&
    grouped !== undefined &&
    grouped !== typed.value &&
    minorDigitsOf(currency) < 3;
  return isDoubtful ? { kind: 'ambiguous', choices: [grouped, typed.value] } : typed;
}
