import { dayPatterns, daysText } from './week';

const prices = { importPrice: '0.1', exportPrice: '0' };

test('a night window is drawn at both ends of its own days only', () => {
  const night = { days: [5], from: '22:00', to: '06:00', ...prices };
  expect(dayPatterns([night])).toEqual([
    { days: [1, 2, 3, 4, 6, 7], stretches: [{ slots: 96 }] },
    {
      days: [5],
      stretches: [{ slots: 24, window: night }, { slots: 64 }, { slots: 8, window: night }],
    },
  ]);
});

test.each([
  [[5, 4, 3, 2, 1], 'Mon–Fri'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
  [[6, 7], 'Sat, Sun'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every day'],
])('days %j read as %s', (days, text) => {
  expect(daysText(days)).toBe(text);
});
