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

it('measures the furthest phase from the mean and names the heaviest', () => {
  expect(imbalance([500, 2000, 500])).toEqual({ percent: 100, heaviest: 'Y', even: false });
  expect(imbalance([1000, 900, 1100])).toEqual({ percent: 10, heaviest: 'B', even: true });
});

it('judges the load, not the grid that solar offsets', () => {
  expect(imbalance([-2000, 1000, 1000], [3000, 0, 0])).toMatchObject({ percent: 0 });
});
