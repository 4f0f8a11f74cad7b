import { positionOf, slotNearest, axisOf, axisValues, thinTicks } from './axis';

test.each([
  [0, 0, [0, 0.25, 0.5, 0.75, 1]],
  [0, 0.27, [0, 0.1, 0.2, 0.3]],
  [120, 9541, [0, 2500, 5000, 7500, 10000]],
  [-1300, 2400, [-2000, -1000, 0, 1000, 2000, 3000]],
  [-5400, 5600, [-6000, -3000, 0, 3000, 6000]],
  [-4, -1, [-4, -3, -2, -1, 0]],
])('the axis for %d to %d cuts off neither the data nor zero', (min, max, values) => {
  expect(axisValues(axisOf(min, max))).toEqual(values);
});

test('labels on a narrow chart do not run into each other', () => {
  const ticks = [0, 1, 2, 3, 4, 5, 6].map((slot) => ({ slot, label: String(slot) }));
  expect(thinTicks(ticks, 2.4).map(({ slot }) => slot)).toEqual([0, 3, 6]);
  expect(thinTicks(ticks, 0.5)).toEqual(ticks);
});

test('an axis for volts leaves out zero', () => {
  expect(axisOf(221, 239, false)).toEqual({ floor: 220, ceiling: 240, step: 5 });
});

test('on a time axis a short last step is narrow, and a touch finds the nearest point', () => {
  const axis = { slots: 3, positions: [0, 0.9, 1] };
  expect([0.5, 2].map((slot) => positionOf(slot, axis))).toEqual([0.45, 1]);
  expect([0.44, 0.46, 0.96, 1.2].map((at) => slotNearest(at, axis))).toEqual([0, 1, 2, 2]);
});
