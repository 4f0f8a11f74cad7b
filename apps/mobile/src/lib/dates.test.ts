import { dateText, shiftDate, spanOf, toApiRange, weekdayText } from './dates';

test.each([
  ['2026-03-31', 'month', -1, '2026-02-01'],
  ['2026-01-31', 'month', 1, '2026-02-01'],
  ['2024-02-29', 'year', 1, '2025-01-01'],
  ['2024-03-01', 'day', -1, '2024-02-29'],
  ['2025-10-26', 'day', 1, '2025-10-27'],
  ['2025-12-31', 'day', 1, '2026-01-01'],
] as const)('stepping from %s by %s (%d) skips no period', (date, unit, count, shifted) => {
  expect(shiftDate(date, unit, count)).toBe(shifted);
});

test('the last day of a billing period is not left out', () => {
  expect(toApiRange({ first: '2026-05-15', last: '2026-06-14' })).toEqual({
    from: '2026-05-15',
    to: '2026-06-15',
  });
});

test('a running period does not reach into the future', () => {
  expect(spanOf('year', '2026-02-03', '2026-06-18')).toEqual({
    first: '2026-01-01',
    last: '2026-06-18',
  });
  expect(spanOf('month', '2024-02-03', '2026-06-18')).toEqual({
    first: '2024-02-01',
    last: '2024-02-29',
  });
});

test('dates and weekdays are not shown a day off', () => {
  expect(dateText('2026-01-01')).toBe('1 Jan 2026');
  expect([1, 7].map((day) => weekdayText(day))).toEqual(['Mon', 'Sun']);
});
