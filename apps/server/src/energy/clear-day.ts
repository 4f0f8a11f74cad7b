import { percentile } from '@smart-meter/core/health/solar-loss';
import type { WholeDay } from '@smart-meter/core/health/day-rules';
import { ClearSky } from '@smart-meter/core/health/clear-sky';
import { QUARTERS_PER_DAY, QUARTERS_PER_HOUR } from '../calendar/dates';
import type { QuarterSeries } from '../ledger/quarter-series';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';

export const CLEAR_DAY_FROM_DAYS = 30;
const FEWEST_DAYS = 7;

/**
 * What this site makes under a cloudless sky on `day`, in watts by UTC quarter-hour of the day:
 * for each, nearly the best of the given days. That keeps its own roof, shade and clipping.
 */
export function clearDayOf(
  series: QuarterSeries,
  days: readonly WholeDay[],
  day: number,
  latitude: number | null,
) {
  const sound = days.filter(({ isSuspect, solarWh }) => !isSuspect && solarWh > 0);
  if (sound.length < FEWEST_DAYS) return undefined;
  const noonOn = (each: number) =>
    latitude === null ? 1 : Math.max(0.05, new ClearSky(each, latitude).at(0));
  const seen = Array.from({ length: QUARTERS_PER_DAY }, (): number[] => []);
  let highestW = 0;
  for (const earlier of sound) {
    const season = noonOn(day) / noonOn(earlier.day);
    for (
      let quarter = earlier.startMs / QUARTER_HOUR_MS;
      quarter < earlier.endMs / QUARTER_HOUR_MS;
      quarter++
    ) {
      const watts = series.solarWh(quarter) * QUARTERS_PER_HOUR;
      highestW = Math.max(highestW, watts);
      seen[quarter % QUARTERS_PER_DAY]?.push(watts * season);
    }
  }
  const limitW = sound.some(({ solar }) => solar?.isClipped) ? highestW : Infinity;
  const best = seen.map((watts) => Math.min(limitW, percentile(watts, 0.93)));
  const around = (slot: number) => best.at(slot % QUARTERS_PER_DAY) ?? 0;
  return best.map(
    (watts, slot) => watts && Math.round((around(slot - 1) + 2 * watts + around(slot + 1)) / 4),
  );
}
