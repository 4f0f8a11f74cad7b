import { ClearSky } from './clear-sky';

/** What one day's curve says of the panels. */
export interface SolarDay {
  day: number;
  solarWh: number;
  /** The clear sky's noon, as a share of full sunshine. */
  noon: number;
  /**
   * Watts under full sunshine: the smallest cloudless curve that covers the day. Clouds lower it far
   * less than the day's energy, and where an inverter clips, the shoulders set it.
   */
  score: number;
  /** The inverter was at its limit for hours. */
  isClipped: boolean;
  /** The curve is as smooth and as full as under a cloudless sky. */
  isClear: boolean;
  /** The highest quarter-hour of export. */
  topExportW: number;
  /** The grid stood at that for the sunny hours, so an export limit may have set the whole curve. */
  isHeld: boolean;
  /** On meters that log their phases. */
  phaseWh?: readonly number[];
}

/** With the noon sun lower than about 9°, shadows decide what panels make. */
const WEAKEST_NOON = 0.2;
/** The brightest share of the daylight is scored. Horizons and diffuse light shape the rest. */
const SCORED_SHARE = 0.45;
const CLIPPED_QUARTERS = 10;
const HELD_WITHIN_W = 40;

/** From the mean solar power and net export of each quarter-hour. Nothing if the sun is too low. */
export function describeSolarDay(
  day: number,
  solarW: readonly number[],
  exportW: readonly number[],
  latitude: number,
): SolarDay | undefined {
  const sky = new ClearSky(day, latitude);
  const noon = sky.at(0);
  if (noon < WEAKEST_NOON) return undefined;
  const ranked = new Float64Array(solarW).sort().reverse();
  const peakW = ranked[0] ?? 0;
  const scored = Math.round(SCORED_SHARE * Math.min(sky.daylightHours, 16) * 4);
  let [score, lowestScore] = [0, Infinity];
  for (let rank = 0; rank < scored; rank++) {
    // The n-th highest quarter-hour of a clear day lies n eighths of an hour from noon.
    const each = (ranked[rank] ?? 0) / sky.at(rank / 8);
    score = Math.max(score, each);
    lowestScore = Math.min(lowestScore, each);
  }
  const topExportW = exportW.reduce((top, watts) => (watts > top ? watts : top), 0);
  let [travelW, sumW, held, lastW] = [0, 0, 0, 0];
  for (let index = 0; index < solarW.length; index++) {
    const watts = solarW[index] ?? 0;
    travelW += Math.abs(watts - lastW);
    sumW += watts;
    if (watts > 0 && topExportW - (exportW[index] ?? NaN) <= HELD_WITHIN_W) held++;
    lastW = watts;
  }
  return {
    day,
    solarWh: sumW / 4,
    noon,
    score,
    isClipped: (ranked[CLIPPED_QUARTERS] ?? 0) >= 0.99 * peakW,
    isClear: travelW <= 2.1 * peakW && lowestScore >= 0.85 * score,
    topExportW,
    isHeld: held >= scored,
  };
}
