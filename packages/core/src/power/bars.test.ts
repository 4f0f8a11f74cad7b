import { expect, it } from 'vitest';
import { barPercent, barScaleOf } from './bars';
import { reading } from './testing/readings';

const bars = (grid: number[]) => grid.map((watts) => barPercent(watts, barScaleOf(reading(grid))));

it('draws import and export on one scale', () => {
  expect(bars([1500, 500, -1200])).toEqual([76, 26, 60]);
});

it('neither blows up a few watts nor hides them beside a large phase', () => {
  expect(bars([10, 0, 0])).toEqual([2, 0, 0]);
  expect(bars([10, 0, 333_330])).toEqual([2, 0, 66]);
});

it('holds its scale while a phase hovers at the end of one, and lets go when it falls', () => {
  let scaleW: number | undefined;
  const scalesW = [990, 1010, 990, 1010, 700, 500, 0].map(
    (watts) => (scaleW = barScaleOf(reading([watts, 0, 0]), scaleW)),
  );
  expect(scalesW).toEqual([1000, 2000, 2000, 2000, 2000, 1000, 500]);
});
