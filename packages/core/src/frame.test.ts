import fc from 'fast-check';
import { expect, test } from 'vitest';
import { liveFrameSchema, toFrame } from './frame';

const frameOf = (grid: number[], solar?: number[]) => toFrame('m', 0, { grid, solar });

test('export is not added to the load', () => {
  expect(frameOf([-400, -350, -250], [1000, 1000, 1000])).toMatchObject({
    solarW: 3000,
    gridW: -1000,
    loadW: 2000,
    phases: [{ phase: 'R', solarW: 1000, gridW: -400, loadW: 600 }, { phase: 'Y' }, { phase: 'B' }],
  });
});

test('an inverter on standby does not show as negative solar', () => {
  expect(frameOf([100, 100, 100], [-5, -5, -5])).toMatchObject({ solarW: 0, loadW: 300 });
  expect(frameOf([0, 0, 0], [-50, -50, -0]).solarW).toBe(0);
});

test('a reversed solar clamp or an impossible load is not hidden', () => {
  expect(frameOf([0, 0, 0], [800, 800, -800]).solarW).toBe(800);
  expect(frameOf([0, 0, 0], [0, 0, -50.5]).solarW).toBe(-50.5);
  expect(frameOf([-1300, 0, 0], [1000, 0, 0]).loadW).toBe(-300);
});

test('a single-phase meter gets no solar column and no extra rows', () => {
  const { solarW, phases } = JSON.parse(JSON.stringify(frameOf([420])));
  expect(solarW).toBe(0);
  expect(phases).toStrictEqual([{ phase: 'R', gridW: 420, loadW: 420 }]);
});

test('phases never stray from the totals', () => {
  const watts = fc.double({ min: -1e6, max: 1e6, noNaN: true });
  const three = fc.array(watts, { minLength: 3, maxLength: 3 });
  fc.assert(
    fc.property(three, fc.option(three, { nil: undefined }), (grid, solar) => {
      const frame = liveFrameSchema.parse(frameOf(grid, solar));
      expect(frame.loadW).toBe(frame.gridW + frame.solarW);
      for (const field of ['solarW', 'gridW', 'loadW'] as const) {
        const sum = frame.phases.reduce((total, phase) => total + (phase[field] ?? 0), 0);
        expect(sum).toBeCloseTo(frame[field], 3);
      }
    }),
    { seed: 1 },
  );
});
