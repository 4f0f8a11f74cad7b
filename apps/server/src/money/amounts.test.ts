import Big from 'big.js';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount, minus, perWh, plus, times } from './amounts';

test('no digit is lost where an amount outgrows a number', () => {
  const price = fc
    .tuple(fc.bigInt(0n, 10n ** 17n - 1n), fc.integer({ min: 0, max: 16 }))
    .map(([digits, cut]) => new Big(String(digits / 10n ** BigInt(cut))).div(1e8).toFixed());
  const purchases = fc.array(fc.tuple(price, fc.nat(2e9), fc.boolean()), { maxLength: 6 });
  fc.assert(
    fc.property(purchases, (items) => {
      let sum = times(0, 0);
      let exact = new Big(0);
      for (const [pricePerKWh, energyWh, isRefund] of items) {
        sum = (isRefund ? minus : plus)(sum, times(perWh(pricePerKWh), energyWh));
        exact = exact.plus(new Big(pricePerKWh).times(energyWh).div(isRefund ? -1000 : 1000));
      }
      expect(formatAmount(sum)).toBe(exact.toFixed());
    }),
    { seed: 7, numRuns: 2000 },
  );
  expect(plus(Number.MAX_SAFE_INTEGER, 2)).toBe(2n ** 53n + 1n);
  expect(times(3_002_399_751_580_331, 3)).toBe(2n ** 53n + 1n);
});
