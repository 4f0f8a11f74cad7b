import { MAX_PRICE_DECIMALS } from '@smart-meter/core/tariff/price';

/**
 * Money as a whole number of tiny units, in which any price of one Wh is exact. It is a number
 * while that holds it exactly, up to about 90,000 of a currency, and a bigint beyond. A decimal
 * library would be as exact, but takes longer to price a month than the whole request may.
 */
export type Amount = number | bigint;

export const AMOUNT_DECIMALS = MAX_PRICE_DECIMALS + 3;

export function plus(one: Amount, other: Amount): Amount {
  const sum = typeof one === 'number' && typeof other === 'number' ? one + other : Infinity;
  return Math.abs(sum) <= Number.MAX_SAFE_INTEGER ? sum : BigInt(one) + BigInt(other);
}

export function times(amount: Amount, count: number): Amount {
  const product = typeof amount === 'number' ? amount * count : Infinity;
  return Math.abs(product) <= Number.MAX_SAFE_INTEGER ? product : BigInt(amount) * BigInt(count);
}

export const minus = (one: Amount, other: Amount) => plus(one, times(other, -1));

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
