import { MAX_PRICE_DECIMALS } from '@smart-meter/core/tariff/price';

/**
 * Money as a whole number of tiny units, in which any price of one Wh is exact. A decimal library
 * would be as exact, but takes longer to price a month than the whole request may.
 */
export type Amount = bigint;

const DECIMALS = MAX_PRICE_DECIMALS + 3;

export function parseAmount(decimal: string): Amount {
  const [whole = '', fraction = ''] = decimal.split('.');
  return BigInt(whole + fraction.padEnd(DECIMALS, '0'));
}

export const perWh = (pricePerKWh: string): Amount => parseAmount(pricePerKWh) / 1000n;

/** Without an exponent or trailing zeros. */
export function formatAmount(amount: Amount): string {
  if (amount === 0n) return '0';
  if (amount < 0n) return `-${formatAmount(-amount)}`;
  const digits = String(amount).padStart(DECIMALS + 1, '0');
  const point = digits.length - DECIMALS;
  let end = digits.length;
  while (end > point && digits[end - 1] === '0') end--;
  return end > point
    ? `${digits.slice(0, point)}.${digits.slice(point, end)}`
    : digits.slice(0, point);
}
