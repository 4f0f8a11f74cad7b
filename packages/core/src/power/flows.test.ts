import { describe, expect, it } from 'vitest';
import { figuresOf } from './figures';
import { flowsOf, paceOf, situationOf, solarSharePercent } from './flows';
import { reading } from './testing/readings';

const moment = (solarW: number, gridW: number) => figuresOf(reading([gridW], [solarW]));

describe('flows', () => {
  it.each([
    [3000, -1000, 'solarSurplus', [2000, 1000, 0], 100],
    [1000, 3000, 'solarAndGrid', [1000, 0, 3000], 25],
    [5000, 10, 'solarAndGrid', [5000, 0, 10], 99],
    [1000, 2, 'solarOnly', [1000, 0, 0], 100],
    [1000, -1020, 'solarAllExported', [0, 1000, 0], null],
    [0, 300, 'gridOnly', [0, 0, 300], 0],
    [0, -30, 'idle', [0, 0, 0], null],
    [1000, -1300, 'unexplainedExport', [0, 1000, -300], null],
    [0, -700, 'unexplainedExport', [0, 0, -700], null],
    [-2400, -1000, 'solarBackwards', [0, 0, -1000], null],
  ])('reads solar %i W and grid %i W as %s', (solarW, gridW, situation, flows, share) => {
    const figures = moment(solarW, gridW);
    expect(situationOf(figures)).toBe(situation);
    expect(Object.values(flowsOf(figures))).toEqual(flows);
    expect(solarSharePercent(figures)).toBe(share);
  });

  it('does not describe totals that one reversed solar clamp has spoilt', () => {
    const figures = figuresOf(reading([-130, -40, -90], [220, 220, -220]));
    expect(situationOf(figures)).toBe('solarBackwards');
  });
});

describe('paceOf', () => {
  it('grows with the flow in either direction', () => {
    expect([0, 10, -500, 2000, 5000, 999_990].map((w) => paceOf(w))).toEqual([0, 1, 2, 3, 4, 5]);
  });

  it('does not flap while a flow hovers around a boundary', () => {
    expect(paceOf(1020, 2)).toBe(2);
    expect(paceOf(980, 3)).toBe(3);
    expect(paceOf(1300, 2)).toBe(3);
  });

  it('never moves dots along a flow that reads 0.00', () => expect(paceOf(0, 1)).toBe(0));
});
