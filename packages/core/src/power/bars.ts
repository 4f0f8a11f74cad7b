import type { Phase } from '../meter';
import type { Figures, MeterFigures } from './figures';

const SMALLEST_SCALE_W = 500;
/** About a point on a phone: a finer change could not be seen. */
const STEP_PERCENT = 2;

/**
 * A bar's signed length, in percent. All bars share one scale, which only doubles or halves,
 * so a steady phase keeps its length while another one wavers.
 */
export function barPercent({ phases }: MeterFigures, phase: Phase, quantity: keyof Figures) {
  let scaleW = SMALLEST_SCALE_W;
  for (const { solarW, gridW, loadW } of phases) {
    while (scaleW < Math.max(Math.abs(solarW), Math.abs(gridW), loadW ?? 0)) scaleW *= 2;
  }
  const watts = phases.find((row) => row.phase === phase)?.[quantity] ?? 0;
  return (
    Math.sign(watts) * STEP_PERCENT * Math.ceil((100 * Math.abs(watts)) / scaleW / STEP_PERCENT)
  );
}
