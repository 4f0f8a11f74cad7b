import type { Phase } from '../meter';
import type { MeterFigures } from './figures';

/** Below this, one fridge makes any home look lopsided. */
export const IMBALANCE_FROM_W = 1500;
/** Of the mean load of a phase. */
const EVEN_UP_TO_SHARE = 0.3;

export interface Imbalance {
  heaviest: Phase;
  lightest: Phase;
  gapW: number;
  even: boolean;
}

export function imbalanceOf({ loadW, phases }: MeterFigures): Imbalance | null {
  if (phases.length < 3 || loadW === null || loadW < IMBALANCE_FROM_W) return null;
  const [low, , high] = [...phases].sort((a, b) => (a.loadW ?? -1) - (b.loadW ?? -1));
  if (!low || !high || low.loadW === null || high.loadW === null) return null;
  const gapW = high.loadW - low.loadW;
  const even = gapW <= (EVEN_UP_TO_SHARE * loadW) / phases.length;
  return { heaviest: high.phase, lightest: low.phase, gapW, even };
}
