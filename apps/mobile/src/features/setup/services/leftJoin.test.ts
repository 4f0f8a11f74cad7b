import type { Meter } from '@smart-meter/core/api/meters';
import { MINUTE_MS } from '@smart-meter/core/clock';
import { outcomeOf } from './leftJoin';

const on = (setupSession: string) => ({ state: 'live', setupSession }) as Meter;
const join = { meter: on('old'), sentAtMs: 0 };

it('takes only a new setup session as success, since a meter falls back to its old network', () => {
  expect(outcomeOf(join, on('old'), MINUTE_MS)).toBe('trying');
  expect(outcomeOf(join, on('old'), 6 * MINUTE_MS)).toBe('failed');
  expect(outcomeOf(join, on('new'), 6 * MINUTE_MS)).toBe('joined');
  expect(outcomeOf(join, null, MINUTE_MS)).toBe('failed');
});
