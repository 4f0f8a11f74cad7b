import { MAX_PRICE_DECIMALS } from '@smart-meter/core/tariff/price';

/**
 * Money as a whole number of tiny units, in which any price of one Wh is exact. It is a number
 * while that holds it exactly, up to about 90,000 of a currency, and a bigint beyond. A decimal
 * library would be as exact, but takes longer to price a month than the whole request may.
 */
export type Amount = number | bigint;

export const AMOUNT_DECIMALS = MAX_PRICE_DECIMALS + 3;

/** Back to a number where it fits, so that equal amounts are identical. */
const narrowed = (amount: bigint): Amount =>
  Number.isSafeInteger(Number(amount)) ? Number(amount) : amount;

export function plus(one: Amount, other: Amount): Amount {
  const sum = typeof one === 'number' && typeof other === 'number' ? one + other : Infinity;
  return Math.abs(sum) <= Number.MAX_SAFE_INTEGER ? sum : narrowed(BigInt(one) + BigInt(other));
}

export function times(amount: Amount, count: number): Amount {
  const product = typeof amount === 'number' ? amount * count : Infinity;
  return Math.abs(product) <= Number.MAX_SAFE_INTEGER
    ? product
    : narrowed(BigInt(amount) * BigInt(count));
}

export const minus = (one: Amount, other: Amount) => plus(one, -other);

export const larger = (one: Amount, other: Amount) => (one < other ? other : one);
export const smaller = (one: Amount, other: Amount) => (one < other ? one : other);

function parseScaled(decimal: string, decimals: number): Amount {
  const [whole = '', fraction = ''] = decimal.split('.');
  const digits = whole + fraction.padEnd(decimals, '0');
  return Number.isSafeInteger(Number(digits)) ? Number(digits) : BigInt(digits);
}

export const parseAmount = (decimal: string) => parseScaled(decimal, AMOUNT_DECIMALS);
export const perWh = (pricePerKWh: string) => parseScaled(pricePerKWh, MAX_PRICE_DECIMALS);

/** Without an exponent or trailing zeros. */
export function formatAmount(amount: Amount): string {
  if (amount < 0) return `-${formatAmount(-amount)}`;
  const digits = String(amount).padStart(AMOUNT_DECIMALS + 1, '0');
  const point = digits.length - AMOUNT_DECIMALS;
  let end = digits.length;
  while (end > point && digits[end - 1] === '0') end--;
  return end > point
    ? `${digits.slice(0, point)}.${digits.slice(point, end)}`
    : digits.slice(0, point);
}

/** `amount` × `part` ÷ `whole`, to the nearest unit. This is the only place where money is rounded. */
export function shareOf(amount: Amount, part: Amount, whole: Amount): Amount {
  if (part === whole || amount === 0) return amount;
  const doubled = (2n * BigInt(amount) * BigInt(part)) / BigInt(whole);
  return narrowed((doubled + (doubled < 0n ? -1n : 1n)) / 2n);
}

/** A factor or percentage is kept in the units of a rate, in which this is 1. */
export const ONE = perWh('1');

export const parseWh = (kWh: string) => Number(parseScaled(kWh, 3));

/** Thousandths as a decimal: Wh as kWh, or W as kW. */
export const formatKilo = (thousandths: number) => String(Math.round(thousandths) / 1000);

/** The price of one Wh, as a price per kWh. */
export const formatRate = (rate: Amount) => formatAmount(times(rate, 1000));
