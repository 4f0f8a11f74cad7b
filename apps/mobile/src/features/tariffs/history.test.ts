import type { Tariff } from '@smart-meter/core/api/tariffs';
import { chargesOutsideCost } from './history';

const plain = { fixedCharge: null, demand: [], taxes: [] };
const history = [
  { ...plain, effectiveFrom: '2026-03-01', effectiveTo: '2026-06-01', fixedCharge: '12' },
  { ...plain, effectiveFrom: '2026-06-01', effectiveTo: null, taxes: [{ percent: '5' }] },
] as unknown as Tariff[];

test.each([
  ['2026-01-01', '2026-02-01', ['fixed']],
  ['2026-05-01', '2026-06-01', ['fixed']],
  ['2026-06-01', '2026-07-01', ['taxes']],
  ['2026-01-01', '2027-01-01', ['fixed', 'taxes']],
])('from %s to %s, cost leaves out %j', (from, to, charges) => {
  expect(chargesOutsideCost(history, { from, to })).toEqual(charges);
});
