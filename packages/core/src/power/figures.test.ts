import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { figuresOf, gridDirection } from './figures';
import { formatKw } from './kilowatts';
import { reading } from './testing/readings';

const shown = (grid: number[], solar?: number[]) => figuresOf(reading(grid, solar));
const sum = (values: (number | null)[]) => values.reduce<number>((a, b) => a + b!, 0);

describe('formatKw', () => {
  it.each([
    [0, '0.00'],
    [-0, '0.00'],
    [-4.9, '0.00'],
    [-5, '−0.01'],
    [1005, '1.01'],
    [-1005, '−1.01'],
    [999_990, '999.99'],
    [null, '—'],
  ])('shows %s W as %s', (watts, text) => expect(formatKw(watts)).toBe(text));

  it('signs an import but never a zero', () => {
    expect(formatKw(800, { signed: true })).toBe('+0.80');
    expect(formatKw(4, { signed: true })).toBe('0.00');
  });

  it('uses the decimal mark of the locale', () => {
    expect(formatKw(2400, { decimalMark: ',' })).toBe('2,40');
  });
});

describe('figuresOf', () => {
  it('shows solar 3000 W and grid −1000 W as a load of 2.00 kW and an export', () => {
    const { loadW, gridW } = shown([-400, -350, -250], [1000, 1000, 1000]);
    expect([formatKw(loadW), formatKw(gridW), gridDirection(gridW)]).toEqual([
      '2.00',
      '−1.00',
      'export',
    ]);
  });

  it('does not count a sleeping inverter as negative solar', () => {
    expect(shown([100, 100, 100], [-5, -5, -5])).toMatchObject({ solarW: 0, loadW: 300 });
  });

  it('shows no load where it would be below −50 W', () => {
    expect(shown([-1300, 0, 0], [1000, 0, 0]).loadW).toBeNull();
    expect(shown([-51]).loadW).toBeNull();
  });

  it('shows a load between −50 W and 0 as zero', () => {
    expect(shown([-50]).loadW).toBe(0);
    expect(shown([-1030, 0, 0], [1000, 0, 0]).loadW).toBe(0);
  });

  it('does not hide an exporting phase behind a net import', () => {
    const { gridW, phases } = shown([1500, 500, -1200]);
    expect(formatKw(gridW, { signed: true })).toBe('+0.80');
    expect(phases.map((row) => gridDirection(row.gridW))).toEqual(['import', 'import', 'export']);
  });

  it('does not let three phases of 334 W show as 0.99 under a total of 1.00', () => {
    expect(shown([334, 334, 334]).phases.map((row) => row.gridW)).toEqual([340, 330, 330]);
  });

  it('keeps the column adding up when a slightly negative phase shows as zero', () => {
    expect(shown([530, -30, 0]).phases.map((row) => row.loadW)).toEqual([500, 0, 0]);
  });

  it('always adds up, and stays within a step of the measured watts', () => {
    const watts = fc.oneof(
      fc.integer({ min: -600, max: 600 }),
      fc.integer({ min: -3e6, max: 3e6 }),
    );
    const channels = fc.array(
      watts.map((tenths) => tenths / 10),
      { minLength: 3, maxLength: 3 },
    );
    fc.assert(
      fc.property(channels, channels, (grid, solar) => {
        const exact = reading(grid, solar);
        const { phases, ...total } = figuresOf(exact);
        for (const column of ['solarW', 'gridW'] as const) {
          expect(sum(phases.map((row) => row[column]))).toBe(total[column]);
          phases.forEach((row, index) =>
            expect(Math.abs(row[column] - exact[index]![column]!)).toBeLessThanOrEqual(10),
          );
        }
        if (total.loadW === null) return;
        expect(total.loadW).toBe(Math.max(0, total.solarW + total.gridW));
        const loads = phases.map((row) => row.loadW);
        if (loads.includes(null)) return;
        expect(sum(loads)).toBe(total.loadW);
        expect(Math.min(...(loads as number[]))).toBeGreaterThanOrEqual(0);
      }),
      { seed: 3, numRuns: 1000 },
    );
  });
});
