import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatKWh, formatMoney, formatPrice, formatShare } from './format';

test.each([
  ['284.9', 'EUR', 'en-US', '€284.90'],
  ['94.2', 'JPY', 'en-US', '¥94'],
  ['0.006', 'KWD', 'en-US', 'KWD\u00a00.006'],
  ['1234.5', 'EUR', 'de-DE', '1.234,50\u00a0€'],
  ['350000', 'INR', 'en-IN', '₹3,50,000.00'],
])('%s %s keeps the digits of its currency in %s', (amount, currency, locale, shown) => {
  expect(formatMoney(amount, currency, locale)).toBe(shown);
});

test('half a cent is not lost to binary fractions or to rounding twice', () => {
  expect(formatMoney('1.005', 'EUR', 'en')).toBe('€1.01');
  expect(formatMoney('1.00499999999999999999', 'EUR', 'en')).toBe('€1.00');
});

test('a tiny credit never reads as minus zero', () => {
  expect(formatMoney('-0.001', 'EUR', 'en')).toBe('€0.00');
});

test('shown cents never differ from whole-number arithmetic', () => {
  fc.assert(
    fc.property(fc.bigInt(0n, 10n ** 19n), (nanos) => {
      const amount = `${nanos / 10n ** 9n}.${String(nanos % 10n ** 9n).padStart(9, '0')}`;
      const cents = BigInt(formatMoney(amount, 'EUR', 'en').replace(/\D/g, ''));
      expect(cents).toBe((nanos + 5_000_000n) / 10_000_000n);
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('a price is not rounded like an amount', () => {
  expect(formatPrice('0.2849', 'EUR', 'en')).toBe('€0.2849');
  expect(formatPrice('0.3', 'EUR', 'en')).toBe('€0.30');
  expect(formatPrice('31.4', 'JPY', 'en')).toBe('¥31.4');
});

test.each([
  [0, '0'],
  [3, '0.003'],
  [1005, '1.01'],
  [24_500, '24.5'],
  [100_000, '100'],
  [62_437_518, '62,437.5'],
])('%d Wh reads as %s kWh', (energyWh, shown) => {
  expect(formatKWh(energyWh, 'en')).toBe(shown);
});

test('a share is a percentage, not a fraction', () => {
  expect(formatShare(0.4, 'en')).toBe('40%');
});
