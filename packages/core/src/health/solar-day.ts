import { ClearSky } from './clear-sky';

/** What one wholly measured day says of the panels. Scores are watts under full sunshine. */
export interface SolarDay {
  day: number;
  solarWh: number;
  /** From the highest quarter-hour, which clouds lower far less than the day's energy. */
  peak: number;
  /** From the power that was exceeded for most of the daylight, which is below any clipping. */
  shoulder: number;
  /** The inverter was at its limit for hours. */
  isClipped: boolean;
  /** The curve has the shape that only a cloudless sky gives. */
  isClear: boolean;
  /** On meters that log their phases. */
  phaseWh?: readonly number[];
}

/** With the noon sun lower than about 9°, shadows decide what panels make. */
const WEAKEST_NOON = 0.2;
const SHOULDER_SHARE = 0.5;
const CLIPPED_QUARTERS = 10;

export const hasSunToJudgeBy = (day: number, latitude: number) =>
  new ClearSky(day, latitude).at(0) >= WEAKEST_NOON;

/** `watts` has the mean solar power of each of the day's quarter-hours. */
export function describeSolarDay(
  day: number,
  watts: readonly number[],
  latitude: number,
): SolarDay {
  const sky = new ClearSky(day, latitude);
  const ranked = Float64Array.from(watts).sort().reverse();
  const peakW = ranked[0] ?? 0;
  // The n-th highest quarter-hour of a clear day lies n eighths of an hour from noon.
  const scoreAt = (share: number) => {
    const rank = Math.round(share * sky.daylightHours * 4);
    return (ranked[rank] ?? 0) / sky.at((rank + 0.5) / 8);
  };
  let travelW = 0;
  let sumW = 0;
  watts.forEach((each, index) => {
    travelW += Math.abs(each - (watts[index - 1] ?? 0));
    sumW += each;
  });
  const peak = peakW / sky.at(0);
  const isSmooth = travelW <= 2.1 * peakW;
  return {
    day,
    solarWh: sumW / 4,
    peak,
    shoulder: scoreAt(SHOULDER_SHARE),
    isClipped: peakW > 0 && (ranked[CLIPPED_QUARTERS] ?? 0) >= 0.99 * peakW,
    isClear: peakW > 0 && isSmooth && scoreAt(0.25) >= 0.93 * peak && scoreAt(0.5) >= 0.85 * peak,
  };
}
