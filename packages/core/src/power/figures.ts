import type { Phase } from '../meter';
import { roundForDisplay, roundToTotal } from './kilowatts';

/** Clamps disagree by a few watts, so a power within this distance of zero proves nothing. */
export const NOISE_W = 50;

export interface PhasePower {
  phase: Phase;
  solarW?: number;
  gridW: number;
  volts?: number;
}

/** Watts as they are shown. A load of null is one that cannot be true. */
export interface Figures {
  solarW: number;
  gridW: number;
  loadW: number | null;
}

export interface MeterFigures extends Figures {
  phases: (Figures & { phase: Phase })[];
}

export type GridDirection = 'import' | 'export' | 'idle';

export const gridDirection = (shownGridW: number): GridDirection =>
  shownGridW > 0 ? 'import' : shownGridW < 0 ? 'export' : 'idle';

export const isImpossibleLoad = (loadW: number) => loadW < -NOISE_W;

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

function roundColumn(partsW: number[]) {
  const totalW = roundForDisplay(sum(partsW));
  return { exactW: sum(partsW), totalW, partsW: roundToTotal(partsW, totalW) };
}

const shownLoad = (exactW: number, roundedW: number) =>
  isImpossibleLoad(exactW) ? null : Math.max(0, roundedW);

/** A phase lifted to zero leaves the column too large; the biggest loads absorb the difference. */
function absorbLiftedLoads(phases: Figures[], totalW: number) {
  let excessW = sum(phases.map((row) => row.loadW ?? 0)) - totalW;
  for (const row of [...phases].sort((a, b) => (b.loadW ?? 0) - (a.loadW ?? 0))) {
    const takenW = Math.min(excessW, row.loadW ?? 0);
    row.loadW = (row.loadW ?? 0) - takenW;
    excessW -= takenW;
  }
}

/** Rounds a reading so that phases add up to the totals, and solar plus grid to the load. */
export function figuresOf(reading: readonly PhasePower[]): MeterFigures {
  const solar = roundColumn(reading.map((row) => row.solarW ?? 0));
  const grid = roundColumn(reading.map((row) => row.gridW));
  const loadW = shownLoad(solar.exactW + grid.exactW, solar.totalW + grid.totalW);
  const phases = reading.map((row, index) => {
    const solarW = solar.partsW[index] ?? 0;
    const gridW = grid.partsW[index] ?? 0;
    const exactLoadW = (row.solarW ?? 0) + row.gridW;
    return { phase: row.phase, solarW, gridW, loadW: shownLoad(exactLoadW, solarW + gridW) };
  });
  if (loadW !== null && phases.every((row) => row.loadW !== null)) absorbLiftedLoads(phases, loadW);
  return { solarW: solar.totalW, gridW: grid.totalW, loadW, phases };
}
