import type { PhasePower } from './figures';
import { roundForDisplay } from './kilowatts';

export const SMALLEST_BAR_SCALE_W = 500;
/** Well under half, or a power that hovers at a scale's end would make every bar jump. */
const HALVES_BELOW_SHARE = 0.3;
/** About a point on a phone: a finer change could not be seen. */
const STEP_PERCENT = 2;

/**
 * The watts of a full bar. All bars share this scale, which only doubles or halves, so a steady
 * phase keeps its length while another one wavers.
 */
export function barScaleOf(phases: readonly PhasePower[], previousW = SMALLEST_BAR_SCALE_W) {
  let peakW = 0;
  for (const { solarW = 0, gridW } of phases) {
    peakW = Math.max(peakW, Math.abs(solarW), Math.abs(gridW), solarW + gridW);
  }
  let scaleW = previousW;
  while (scaleW > SMALLEST_BAR_SCALE_W && peakW < HALVES_BELOW_SHARE * scaleW) scaleW /= 2;
  while (scaleW < roundForDisplay(peakW)) scaleW *= 2;
  return scaleW;
}

/** A bar's length, in percent of a full one. */
export const barPercent = (watts: number, scaleW: number) =>
  Math.min(100, STEP_PERCENT * Math.ceil((100 * Math.abs(watts)) / scaleW / STEP_PERCENT));
