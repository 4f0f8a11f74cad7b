import type { Phase } from '../meter';
import type { MeterFigures } from './figures';

/** Below this, one fridge makes any home look lopsided. */
export const IMBALANCE_FROM_W = 1500;
const EVEN_UP_TO_PERCENT = 20;

export interface Imbalance {
  /** The largest distance of a phase's load from the mean, as a share of the mean: 0 to 200. */
  percent: number;
  heaviest: Phase;
  even: boolean;
}

export function imbalanceOf({ loadW, phases }: MeterFigures): Imbalance | null {
  if (phases.length < 3 || loadW === null || loadW < IMBALANCE_FROM_W) return null;
  const meanW = loadW / phases.length;
  let heaviest = { phase: 'R' as Phase, loadW: 0 };
  let furthestW = 0;
  for (const row of phases) {
    if (row.loadW === null) return null;
    if (row.loadW > heaviest.loadW) heaviest = { phase: row.phase, loadW: row.loadW };
    furthestW = Math.max(furthestW, Math.abs(row.loadW - meanW));
  }
  const percent = Math.round((100 * furthestW) / meanW);
  return { percent, heaviest: heaviest.phase, even: percent <= EVEN_UP_TO_PERCENT };
}
