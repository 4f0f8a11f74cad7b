import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimal } from './format';
import { readTypedNumber, toTypedText } from './typed-number';

const LOCALES = [
  'en-US',
  'en-IN',
  'de-DE',
  'de-CH',
  'fr-FR',
  'es-ES',
  'sv-SE',
  'ar-EG',
  'fa',
  'bn',
];
const seeded = { seed: 5, numRuns: 1000 };

test.each(['0,31', ' 0.31 ', '.31', ',31', '0.310', '€0.31', '0,31 €', '０．３１', '٠٫٣١'])(
  '"%s" is 0.31 in every locale',
  (text) => {
    for (const locale of LOCALES) {
      expect(readTypedNumber(text, locale)).toEqual({ kind: 'number', value: '0.31' });
    }
  },
);

test.each([
  ['12.500', 'de-DE', '12500'],
  ['12,500', 'de-DE', '12.5'],
  ['12,500', 'en-US', '12500'],
  ['3,50,000', 'en-IN', '350000'],
  ['12 500,5', 'fr-FR', '12500.5'],
  ["12'500.50", 'de-CH', '12500.5'],
  ['1.234,56', 'en-US', '1234.56'],
  ['1.234.567', 'en-US', '1234567'],
  ['12.', 'en-US', '12'],
])('"%s" in %s is %s', (text, locale, value) => {
  expect(readTypedNumber(text, locale)).toEqual({ kind: 'number', value });
});

test('a mark that the locale does not use is asked about, not guessed', () => {
  expect(readTypedNumber('12.500', 'fr-FR')).toEqual({
    kind: 'ambiguous',
    choices: ['12500', '12.5'],
  });
});

test.each([
  ['', 'empty'],
  ['  ', 'empty'],
  ['-1', 'negative'],
  ['−0,5', 'negative'],
  ['1,234.5,6', 'malformed'],
  ['1,23,4', 'malformed'],
  ['0.3.1', 'malformed'],
  ['0 31', 'malformed'],
  ['1e3', 'malformed'],
  ['28p', 'malformed'],
  ['28¢', 'malformed'],
  ['.', 'malformed'],
  ['9'.repeat(33), 'malformed'],
])('"%s" is refused as %s', (text, problem) => {
  expect(readTypedNumber(text, 'en-US')).toEqual({ kind: 'invalid', problem });
});

test('a number shown or filled in by the app never reads back as another', () => {
  const decimals = fc
    .tuple(fc.nat(999_999_999), fc.stringMatching(/^(\.\d{0,4}[1-9])?$/))
    .map(([whole, fraction]) => whole + fraction);
  fc.assert(
    fc.property(decimals, fc.constantFrom(...LOCALES), (value, locale) => {
      for (const text of [formatDecimal(value, locale), toTypedText(value, locale)]) {
        expect(readTypedNumber(text, locale)).toEqual({ kind: 'number', value });
      }
    }),
    seeded,
  );
});

test('no text crashes the reader or yields anything but a plain decimal', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d.,' €-]{0,12}$/));
  fc.assert(
    fc.property(texts, fc.constantFrom(...LOCALES), (text, locale) => {
      const typed = readTypedNumber(text, locale);
      if (typed.kind === 'number') expect(typed.value).toMatch(/^(0|[1-9]\d*)(\.\d*[1-9])?$/);
    }),
    seeded,
  );
});
