import { expect, it } from 'vitest';
import { reading } from './testing/readings';
import { backfillTrail, extendTrail, trailWindow, type Trail } from './trail';

const START = Date.parse('2027-01-06T12:00:00Z');
const after = (frames: [second: number, gridW: number][], trail: Trail = []) =>
  frames.reduce(
    (sofar, [second, gridW]) =>
      extendTrail(sofar, { atMs: START + second * 1000, phases: reading([gridW]) }),
    trail,
  );
const lastSlots = (trail: Trail, second: number, count: number) =>
  trailWindow(trail, START + second * 1000)
    .slots.slice(-count)
    .map((step) => step?.phases[0]?.gridW ?? null);

it('averages the frames of a step, as the server does', () => {
  const trail = after([
    [0, 100],
    [1, 200],
    [4, 600],
    [5, 50],
  ]);
  expect(lastSlots(trail, 5, 2)).toEqual([300, 50]);
});

it('keeps a silence as a gap, also at the end', () => {
  expect(
    lastSlots(
      after([
        [0, 100],
        [15, 200],
      ]),
      25,
      6,
    ),
  ).toEqual([100, null, null, 200, null, null]);
});

it('does not grow beyond 15 minutes', () => {
  expect(after(Array.from({ length: 3600 }, (_, second) => [second, 1]))).toHaveLength(180);
});

it('stays in order when the server clock steps back', () => {
  expect(
    after([
      [0, 1],
      [60, 2],
      [30, 3],
    ]).map((step) => step.phases[0]?.gridW),
  ).toEqual([1, 3]);
});

it('loses no live frame to a server reply that is older', () => {
  const trail = backfillTrail(
    after([
      [15, 900],
      [20, 950],
    ]),
    {
      start: new Date(START).toISOString(),
      now: new Date(START + 15_000).toISOString(),
      stepMs: 5000,
      grid: [[100, null, 300, 400]],
      solar: [],
    },
  );
  expect(lastSlots(trail, 20, 5)).toEqual([100, null, 300, 900, 950]);
});
