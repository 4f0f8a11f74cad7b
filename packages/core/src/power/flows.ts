import type { Figures, MeterFigures } from './figures';

/** Watts along each channel of the flow card. */
export interface Flows {
  solarToHome: number;
  solarToGrid: number;
  /** Negative when more leaves the site than the measured solar explains. */
  gridToHome: number;
}

export function flowsOf({ solarW, gridW, loadW }: Figures): Flows {
  const madeW = Math.max(0, solarW);
  const exportW = Math.max(0, -gridW);
  const solarToGrid = Math.min(madeW, exportW);
  return {
    solarToHome: madeW - solarToGrid,
    solarToGrid,
    gridToHome: loadW === null ? gridW + solarToGrid : Math.max(0, gridW),
  };
}

export type Situation =
  | 'idle'
  | 'gridOnly'
  | 'solarAndGrid'
  | 'solarOnly'
  | 'solarSurplus'
  | 'solarAllExported'
  | 'solarBackwards'
  | 'unexplainedExport';

/** Picks the one sentence that describes a moment. */
export function situationOf(figures: MeterFigures): Situation {
  // One reversed clamp of three leaves the totals plausible, and wrong.
  const hasReversedPhase = figures.phases.some((row) => row.solarW < 0 && row.loadW === null);
  if (figures.solarW < 0 || hasReversedPhase) return 'solarBackwards';
  if (figures.loadW === null) return 'unexplainedExport';
  const { solarToHome, solarToGrid, gridToHome } = flowsOf(figures);
  if (solarToGrid > 0) return solarToHome > 0 ? 'solarSurplus' : 'solarAllExported';
  if (solarToHome > 0) return gridToHome > 0 ? 'solarAndGrid' : 'solarOnly';
  return gridToHome > 0 ? 'gridOnly' : 'idle';
}

/** The share of the load that solar covers, in whole percent; null where there is no load. */
export function solarSharePercent(figures: Figures): number | null {
  const { solarToHome, gridToHome } = flowsOf(figures);
  if (!figures.loadW || figures.solarW < 0) return null;
  // Only a home that takes nothing from the grid reads 100 %.
  const percent = Math.round((100 * solarToHome) / figures.loadW);
  return Math.min(percent, gridToHome > 0 ? 99 : 100);
}

const PACE_FROM_W = [10, 300, 1000, 3000, 10_000];
const PACE_HOLD = 1.15;

/**
 * How fast a flow's dots travel, from 0 (still) to 5. A flow that hovers around a boundary keeps
 * its `previous` pace, because each change restarts the dots.
 */
export function paceOf(watts: number, previous = 0): number {
  const paceAt = (w: number) => PACE_FROM_W.filter((fromW) => w >= fromW).length;
  const size = Math.abs(watts);
  const holds = previous > 0 && paceAt(size / PACE_HOLD) <= previous;
  return holds && previous <= paceAt(size * PACE_HOLD) ? previous : paceAt(size);
}
