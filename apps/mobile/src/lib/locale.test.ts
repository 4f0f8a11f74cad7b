import { readTypedNumber } from '@smart-meter/core/money/typed-number';

function onPhone(locale: object, calendar: object = {}) {
  jest.resetModules();
  const { getLocales, getCalendars } = jest.requireMock('expo-localization');
  getLocales.mockReturnValue([{ languageTag: 'en-US', languageCode: 'en', ...locale }]);
  getCalendars.mockReturnValue([calendar]);
  return jest.requireActual<typeof import('./locale')>('./locale');
}

test.each([
  ['a region', { regionCode: 'SE', decimalSeparator: ',' }, '5,450'],
  ['a number format', { regionCode: 'US', decimalSeparator: ',' }, '5,450'],
  [
    'a point',
    { languageTag: 'de-DE', languageCode: 'de', regionCode: 'CH', decimalSeparator: '.' },
    '5.450',
  ],
])('the keypad’s decimal mark is not read as thousands with %s of its own', (_, phone, typed) => {
  const locale = onPhone(phone).phoneLocale();
  expect(readTypedNumber(typed, locale)).toEqual({ kind: 'number', value: '5.45' });
});

test('a language tag that agrees with the phone is kept', () => {
  expect(onPhone({ regionCode: 'GB', decimalSeparator: '.' }).phoneLocale()).toBe('en-US');
});

test('a phone set to 24 hours shows no PM, whatever its locale', () => {
  const evening = new Date(2026, 0, 6, 20, 5).getTime();
  expect(onPhone({}, { uses24hourClock: true }).formatMoment(evening)).toMatch(/20:05$/);
  expect(onPhone({}, { uses24hourClock: false }).formatMoment(evening)).toMatch(/8:05\sPM$/);
});

test.each(['fa-IR', 'ar-SA-u-ca-islamic', 'th-TH'])(
  'months stay Gregorian in %s on an engine that drops the calendar option',
  (languageTag) => {
    const Real = Intl.DateTimeFormat;
    const hermes = jest
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation((locale, { calendar, ...options } = {}) => new Real(locale, options));
    onPhone({ languageTag });
    expect(jest.requireActual('./dates').dateText('2026-10-01', 'month')).toBe('October 2026');
    hermes.mockRestore();
  },
);

test('a Gregorian locale keeps its own month names', () => {
  onPhone({ languageTag: 'de-DE' });
  expect(jest.requireActual('./dates').dateText('2026-10-01', 'month')).toBe('Oktober 2026');
});
