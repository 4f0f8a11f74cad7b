import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { ClearSky } from '@smart-meter/core/health/clear-sky';
import type { WholeDay } from '@smart-meter/core/health/day-rules';
import { percentile } from '@smart-meter/core/health/solar-norm';
import { QUARTERS_PER_DAY, QUARTERS_PER_HOUR } from '../calendar/dates';
import type { QuarterSeries } from '../ledger/quarter-series';

export const CLEAR_DAY_FROM_DAYS = 30;
const FEWEST_DAYS = 7;
const SLOTS = Array.from({ length: QUARTERS_PER_DAY }, (_, slot) => slot);
const HALF_DAY = QUARTERS_PER_DAY / 2;

/**
 * What this site makes under a cloudless sky on `day`, in watts by UTC quarter-hour of the day:
 * for each, nearly the best of the given days, once those are stretched to this day's sun. That
 * keeps its own roof, shade and clipping.
 */
export function clearDayOf(
  series: QuarterSeries,
  days: readonly WholeDay[],
  day: number,
  latitude: number | null,
) {
  const sound = days.filter(({ isSuspect, hasCurve }) => hasCurve && !isSuspect);
  if (sound.length < FEWEST_DAYS) return undefined;
  const earlier = sound.map((each) => ({
    curve: curveOf(series, each),
    ...sunOn(each.day, latitude),
  }));
  const curves = earlier.map(({ curve }) => curve);
  const noon = middleOf(curves);
  const sun = sunOn(day, latitude);
  const limitW = sound.some(({ solar }) => solar?.isClipped)
    ? Math.max(...curves.flat())
    : Infinity;
  const best = SLOTS.map((slot) => {
    const fromNoon = ((slot - noon + 3 * HALF_DAY) % QUARTERS_PER_DAY) - HALF_DAY;
    const seen = earlier.map(
      ({ curve, height, width }) =>
        (wattsAt(
          curve,
          noon + Math.max(-HALF_DAY, Math.min(HALF_DAY, (fromNoon * width) / sun.width)),
        ) *
          sun.height) /
        height,
    );
    return Math.min(limitW, percentile(seen, 0.9));
  });
  return best.map(
    (watts, slot) =>
      watts && Math.round((wattsAt(best, slot - 0.5) + wattsAt(best, slot + 0.5)) / 2),
  );
}

function curveOf(series: QuarterSeries, { startMs, endMs }: WholeDay) {
  const curve = SLOTS.map(() => 0);
  for (let quarter = startMs / QUARTER_HOUR_MS; quarter < endMs / QUARTER_HOUR_MS; quarter++) {
    curve[quarter % QUARTERS_PER_DAY] = series.solarWh(quarter) * QUARTERS_PER_HOUR;
  }
  return curve;
}

/** The size of a cloudless curve. The floors keep a polar night from dividing by zero. */
function sunOn(day: number, latitude: number | null) {
  if (latitude === null) return { height: 1, width: 1 };
  const sky = new ClearSky(day, latitude);
  const height = Math.max(0.05, sky.at(0));
  const area = SLOTS.reduce((sum, slot) => sum + sky.at(slot / QUARTERS_PER_HOUR), 0);
  return { height, width: Math.max(1, area / height) };
}

/** The slot that the energy is centred on. A mean of angles, since a UTC day can cut the daylight. */
function middleOf(curves: readonly number[][]) {
  const sumOf = (part: (angle: number) => number) =>
    curves.flat().reduce((sum, watts, slot) => sum + watts * part((Math.PI * slot) / HALF_DAY), 0);
  return (Math.atan2(sumOf(Math.sin), sumOf(Math.cos)) * HALF_DAY) / Math.PI;
}

/** Between slots, and around the clock. */
function wattsAt(curve: readonly number[], position: number) {
  const slot = Math.floor(position);
  const [before, after] = [
    curve.at(slot % QUARTERS_PER_DAY) ?? 0,
    curve.at((slot + 1) % QUARTERS_PER_DAY) ?? 0,
  ];
  return before + (after - before) * (position - slot);
}
