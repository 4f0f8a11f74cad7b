import { expect, it } from 'vitest';
import { figuresOf } from './figures';
import { imbalanceOf } from './imbalance';
import { reading } from './testing/readings';

const imbalance = (grid: number[], solar?: number[]) =>
  imbalanceOf(figuresOf(reading(grid, solar)));

it('does not call a fridge on one phase an imbalance', () => {
  expect(imbalance([45, 10, 322])).toBeNull();
});

it('says nothing on a single phase, or where a load cannot be true', () => {
  expect(imbalance([5000])).toBeNull();
  expect(imbalance([4000, 500, -1200])).toBeNull();
});

it('names the heaviest and the lightest phase, and the gap between them', () => {
  expect(imbalance([500, 2000, 600])).toEqual({
    heaviest: 'Y',
    lightest: 'R',
    gapW: 1500,
    even: false,
  });
  expect(imbalance([1000, 900, 1100])).toMatchObject({ gapW: 200, even: true });
});

it('judges the load, not the grid that solar offsets', () => {
  expect(imbalance([-2000, 1000, 1000], [3000, 0, 0])).toMatchObject({ gapW: 0 });
});
