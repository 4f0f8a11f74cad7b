import Big from 'big.js';
import { minorDigitsOf } from './currencies';

// Building a formatter crosses into native code on Hermes, and costs far more than using one.
const formatters = new Map<string, Intl.NumberFormat>();

function formatter(locale: string, options: Intl.NumberFormatOptions) {
  const key = locale + JSON.stringify(options);
  const known = formatters.get(key) ?? new Intl.NumberFormat(locale, options);
  formatters.set(key, known);
  return known;
}

/**
 * Rounds half up in exact decimals, so Intl only lays the digits out: left to itself it rounds the
 * nearest double, and half to even on iOS. Adding 0 turns −0 into 0.
 */
const rounded = (value: Big.BigSource, digits: number) =>
  new Big(value).round(digits, Big.roundHalfUp).toNumber() + 0;

const decimalPlacesOf = (value: Big.BigSource) =>
  new Big(value).toFixed().split('.')[1]?.length ?? 0;

function inCurrency(amount: Big.BigSource, currency: string, locale: string, digits: number) {
  return formatter(locale, {
    style: 'currency',
    currency,
    minimumFractionDigits: digits,
    maximumFractionDigits: digits,
  }).format(rounded(amount, digits));
}

/** An exact amount, rounded once to the currency's own digits. */
export const formatMoney = (amount: Big.BigSource, currency: string, locale: string) =>
  inCurrency(amount, currency, locale, minorDigitsOf(currency));

/** A price keeps every digit that it has: 0.2849 is not 0.28. */
export const formatPrice = (price: Big.BigSource, currency: string, locale: string) =>
  inCurrency(price, currency, locale, Math.max(minorDigitsOf(currency), decimalPlacesOf(price)));

/** With grouping, and without trailing zeros. */
export const formatDecimal = (
  value: Big.BigSource,
  locale: string,
  maxDigits = decimalPlacesOf(value),
) => formatter(locale, { maximumFractionDigits: maxDigits }).format(rounded(value, maxDigits));

/** The number of kWh without its unit. A few Wh never read as 0. */
export function formatKWh(energyWh: number, locale: string) {
  const sizeWh = Math.abs(energyWh);
  const digits = sizeWh < 10 ? 3 : sizeWh < 100_000 ? 2 : 1;
  return formatDecimal(new Big(energyWh).div(1000), locale, digits);
}

/** A fraction as a whole percentage: 0.4 is 40%. */
export const formatShare = (fraction: number, locale: string) =>
  formatter(locale, { style: 'percent' }).format(rounded(fraction, 2));
