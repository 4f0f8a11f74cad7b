import { dayPatterns } from './dayPatterns';
import { choicesOf, datesOf } from './holidays';
import { daysText, seasonText, timesText } from './times';

const friday = { days: [5], from: '22:00', to: '06:00' };
const shapeOf = (window: object) =>
  dayPatterns([window as never]).map(({ days, stretches }) => [
    days,
    stretches.map(({ slots }) => slots),
  ]);

test('a night is drawn into the next morning, unless it was stored for its own days', () => {
  expect(shapeOf({ ...friday, overnight: true })).toEqual([
    [[5], [88, 8]],
    [[6], [24, 72]],
  ]);
  expect(shapeOf(friday)).toEqual([[[5], [24, 64, 8]]]);
  expect(timesText({ ...friday, overnight: true })).toBe('Fri nights · 22:00–06:00');
});

test('each season is drawn with its own windows', () => {
  const [summer, winter] = [
    { from: '06-01', to: '09-01' },
    { from: '11-01', to: '03-01' },
  ];
  const patterns = dayPatterns([
    { ...friday, season: winter },
    { ...friday, season: summer },
  ]);
  expect(patterns.map(({ seasons }) => seasons)).toEqual([[summer], [winter]]);
  expect(seasonText(winter)).toBe('1 Nov – 28 Feb');
});

test.each([
  [[5, 4, 3, 2, 1], 'Mon–Fri'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('days %j read as %s', (days, text) => {
  expect(daysText(days)).toBe(text);
});

test('of more holidays than a tariff holds, those nearest to today are kept', () => {
  const calendar = Array.from({ length: 700 }, (_, year) => ({
    name: 'New Year',
    date: `${1700 + year}-01-01`,
  }));
  const dates = datesOf(choicesOf(calendar), '2026-06-18');
  expect([dates.length, dates[0], dates.at(-1)]).toEqual([500, '1777-01-01', '2276-01-01']);
});
