import type { BillLine } from '@smart-meter/core/api/bills';
import { cycleText } from './cycles';
import { rangeText } from './forecast';
import { nameOf, sectionsOf } from './lines';

const tier = (number: number, amount: string): BillLine => ({
  kind: 'energy',
  tier: number,
  kWh: '1',
  price: '1',
  amount,
});
const demand = (amount: string) => ({ kind: 'demand', amount }) as BillLine;

test('two bills are laid side by side, charge by charge', () => {
  const payout: BillLine = { kind: 'export', basis: 'bank_payout', amount: '-5' };
  const own = [tier(1, '150'), demand('1'), demand('2'), payout];
  const withoutSolar = [tier(1, '300'), tier(2, '1000'), tier(10, '9'), demand('3'), demand('4')];
  const laidOut = sectionsOf([own, withoutSolar]).flatMap(({ section, rows }) =>
    rows.map(({ line, cells }) => [section, nameOf(line), ...cells.map((cell) => cell?.amount)]),
  );
  expect(laidOut).toEqual([
    ['energy', 'Tier 1', '150', '300'],
    ['energy', 'Tier 2', undefined, '1000'],
    ['energy', 'Tier 10', undefined, '9'],
    ['charges', 'Demand', '1', '3'],
    ['charges', 'Demand', '2', '4'],
    ['yearEnd', 'kWh bank paid out', '-5', undefined],
  ]);
});

test.each([
  ['2026-06-01', '2026-07-01', 'June 2026'],
  ['2026-04-17', '2026-06-17', '17 Apr – 16 Jun 2026'],
  ['2025-12-17', '2026-01-17', '17 Dec 2025 – 16 Jan 2026'],
])('the cycle from %s to %s reads %s', (from, to, text) => {
  expect(cycleText({ from, to })).toBe(text);
});

test.each([
  ['70', '90', 'Probably between €70.00 and €90.00'],
  ['-5', '10', 'Probably between €5.00 credit and €10.00'],
  ['-40', '-25', 'Probably between €25.00 and €40.00 credit'],
  ['12', '12', 'unlikely to change'],
])('a forecast from %s to %s says "%s"', (low, high, text) => {
  expect(rangeText({ low, likely: low, high }, 'EUR').replaceAll('\u00a0', ' ')).toContain(text);
});
