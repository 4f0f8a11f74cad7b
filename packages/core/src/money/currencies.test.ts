import { expect, test } from 'vitest';
import { currencySchema, minorDigitsOf } from './currencies';

test('a code in lower case or with spaces is not refused', () => {
  expect(currencySchema.parse(' eur ')).toBe('EUR');
});

test.each(['EURO', 'ABC', '', 'XXX', 'XAU', 'XTS'])('"%s" is not taken for a currency', (code) => {
  expect(currencySchema.safeParse(code).error?.issues[0]?.message).toMatch(/ISO 4217/);
});

test.each(['XOF', 'XAF', 'XPF', 'XCD', 'XCG'])('%s is not dropped with the metals', (code) => {
  expect(currencySchema.parse(code)).toBe(code);
});

test('not every currency has two digits', () => {
  expect(['EUR', 'JPY', 'KWD'].map(minorDigitsOf)).toEqual([2, 0, 3]);
});
