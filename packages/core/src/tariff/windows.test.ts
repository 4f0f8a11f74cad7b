import { expect, test } from 'vitest';
import { bandsOfWeek, findWindowProblems, slotOf } from './windows';

const window = (from: string, to: string, days = [1]) => ({ days, from, to });

test('windows that only touch, or lie on other days, do not overlap', () => {
  const windows = [
    window('06:00', '22:00'),
    window('22:00', '06:00'),
    window('06:00', '07:00', [2]),
  ];
  expect(findWindowProblems(windows)).toEqual([]);
});

test('an overlap after midnight is found, and named with its day and time', () => {
  const windows = [window('22:00', '06:00', [5, 6]), window('05:45', '08:00', [6])];
  expect(findWindowProblems(windows)).toEqual([
    { index: 1, kind: 'overlap', other: 0, day: 6, time: '05:45' },
  ]);
});

test('a window without days or without length is not silently ignored', () => {
  expect(findWindowProblems([window('01:00', '02:00', []), window('07:00', '07:00')])).toEqual([
    { index: 0, kind: 'no_days' },
    { index: 1, kind: 'empty' },
  ]);
});

test.each(['00:00', '24:00'])('00:00 to %s is the whole day', (to) => {
  const sunday = [window('00:00', to, [7])];
  expect(findWindowProblems(sunday)).toEqual([]);
  expect([...bandsOfWeek(sunday)].join('')).toBe('0'.repeat(6 * 96) + '1'.repeat(96));
});

test('the end of a window is exclusive', () => {
  const bands = bandsOfWeek([window('17:00', '21:00')]);
  expect(['16:45', '17:00', '20:45', '21:00'].map((time) => bands[slotOf(time)])).toEqual([
    0, 1, 1, 0,
  ]);
});
