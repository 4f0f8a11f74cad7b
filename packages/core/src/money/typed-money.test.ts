import { expect, test } from 'vitest';
import { readTypedAmount, readTypedDailyCharge, readTypedPrice } from './typed-money';

const number = (value: string) => ({ kind: 'number', value });
const asks = (...choices: string[]) => ({ kind: 'ambiguous', choices });

test('a price copied in cents is asked about instead of costing a hundred times too much', () => {
  expect(readTypedPrice('28,49', 'EUR', 'de-DE')).toEqual(asks('0.2849', '28.49'));
  expect(readTypedPrice('28,49', 'EUR', 'en-US')).toEqual(asks('0.2849', '28.49'));
  expect(readTypedPrice('2', 'KWD', 'en-US')).toEqual(asks('0.002', '2'));
  expect(readTypedDailyCharge('53.8', 'GBP', 'en-GB')).toEqual(asks('0.538', '53.8'));
});

test('a price with three decimals is not taken for thousands', () => {
  expect(readTypedPrice('1,125', 'PLN', 'en-US')).toEqual(asks('1.125', '1125'));
});

test.each([
  ['0.2849', 'EUR', '0.2849'],
  ['31.4', 'JPY', '31.4'],
  ['8.5', 'INR', '8.5'],
  ['2.45', 'SEK', '2.45'],
  ['1,444', 'IDR', '1444'],
])('the everyday price %s %s raises no question', (text, currency, value) => {
  expect(readTypedPrice(text, currency, 'en-US')).toEqual(number(value));
});

test('a system cost follows the locale', () => {
  expect(readTypedAmount('12.500', 'EUR', 'de-DE')).toEqual(number('12500'));
  expect(readTypedAmount('3,50,000', 'INR', 'en-IN')).toEqual(number('350000'));
});

test('a system cost does not silently shrink a thousandfold', () => {
  expect(readTypedAmount('12.500', 'EUR', 'en-US')).toEqual(asks('12500', '12.5'));
  expect(readTypedAmount('12.500', 'KWD', 'en-US')).toEqual(number('12.5'));
});
