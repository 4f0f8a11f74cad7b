import { expect, it } from 'vitest';
import { PHASES } from '../meter';
import { barPercent } from './bars';
import { figuresOf } from './figures';
import { reading } from './testing/readings';

const bars = (grid: number[]) =>
  PHASES.map((phase) => barPercent(figuresOf(reading(grid)), phase, 'gridW'));

it('grows either way from zero on one scale', () => {
  expect(bars([1500, 500, -1200])).toEqual([76, 26, -60]);
});

it('neither blows up a few watts nor hides them beside a large phase', () => {
  expect(bars([10, 0, 0])).toEqual([2, 0, 0]);
  expect(bars([10, 0, 333_330])).toEqual([2, 0, 66]);
});
