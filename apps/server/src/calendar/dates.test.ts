import { DAY_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { dayOf, firstDayOf, isoDateOf, monthOf } from './dates';

test('no day that the API can name gets another date or month than `Date` gives it', () => {
  const wrong: string[] = [];
  for (let day = dayOf('1969-01-01'); day < dayOf('2202-01-01'); day++) {
    const date = new Date(day * DAY_MS).toISOString().slice(0, 10);
    const isRight =
      isoDateOf(day) === date && firstDayOf(monthOf(day)) === dayOf(`${date.slice(0, 8)}01`);
    if (!isRight) wrong.push(date);
  }
  expect(wrong).toEqual([]);
});
