import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { expect, test } from 'vitest';
import { ApiError } from './api-error';
import { RateLimit } from './rate-limit';

/** Fifty slow attempts at once against an allowance of three; gives how each one ended. */
function burst(error?: Error) {
  const limit = new RateLimit(new ManualClock(), 3, MINUTE_MS);
  async function run() {
    await nextTurn();
    if (error) throw error;
    return 'passed';
  }
  const attempt = () => limit.attempt('key', 'Too many', run).catch(({ code }) => code);
  return Promise.all(Array.from({ length: 50 }, attempt));
}

test('a burst of right codes or passwords is not taken for guessing', async () => {
  expect(await burst()).toEqual(Array(50).fill('passed'));
});

test('parallel guesses do not slip past the limit', async () => {
  expect(await burst(new ApiError('invalid_code', 'Wrong'))).toEqual([
    ...Array(3).fill('invalid_code'),
    ...Array(47).fill('rate_limited'),
  ]);
});

test('an outage of the database does not use up a user’s tries', async () => {
  const outage = Object.assign(new Error('down'), { code: 'ECONNREFUSED' });
  expect(await burst(outage)).toEqual(Array(50).fill('ECONNREFUSED'));
});
