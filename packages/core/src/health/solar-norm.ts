import type { SolarDay } from './solar-day';

export const NORM_DAYS = 30;
export const FEWEST_NORM_DAYS = 14;

/** What a site's good days score, at any time of year. */
export interface Norm {
  /** The score of a good day with this noon. */
  score: number;
  noon: number;
  /** Above 0 for a steep roof, which does better under a low sun than `ClearSky` expects. */
  steepness: number;
}

export const between = <Day extends { day: number }>(
  days: readonly Day[],
  from: number,
  to: number,
) => days.filter(({ day }) => day >= from && day < to);

export function percentile(values: readonly number[], share: number) {
  return new Float64Array(values).sort()[Math.round(share * (values.length - 1))] ?? 0;
}

/** Nearly the best: bright cloud edges lift a few days above a cloudless one. */
export const goodOf = (values: readonly number[]) => percentile(values, 0.93);

/** A day against the norm, where 1 is a good day. */
export const levelOf = ({ score, noon }: SolarDay, norm: Norm) =>
  (score * (noon / norm.noon) ** norm.steepness) / norm.score;

export const levelsOf = (days: readonly SolarDay[], norm: Norm) =>
  days.map((day) => levelOf(day, norm));

const USUAL_STEEPNESS = 0.2;

export function normOf(days: readonly SolarDay[], steepness = USUAL_STEEPNESS): Norm | undefined {
  if (days.length < FEWEST_NORM_DAYS) return undefined;
  const noon = days.reduce((sum, day) => sum + day.noon, 0) / days.length;
  return { score: goodOf(levelsOf(days, { score: 1, noon, steepness })), noon, steepness };
}

const BLOCK_DAYS = 15;
/** The history must span about a season to outweigh `USUAL_STEEPNESS`. */
const USUAL_WEIGHT = 0.3;

/**
 * A ridge regression of each half-month's best score on its noon, both as logarithms. The panels
 * may differ from one stretch of days to the next.
 */
export function steepnessOf(...stretches: (readonly SolarDay[])[]) {
  let [covariation, variation] = [USUAL_WEIGHT * USUAL_STEEPNESS, USUAL_WEIGHT];
  for (const days of stretches) {
    const points = [];
    for (let end = days.length; end >= BLOCK_DAYS; end -= BLOCK_DAYS) {
      const best = days
        .slice(end - BLOCK_DAYS, end)
        .reduce((one, other) => (other.score > one.score ? other : one));
      points.push({ x: -Math.log(best.noon), y: Math.log(best.score) });
    }
    const meanX = points.reduce((sum, { x }) => sum + x, 0) / points.length;
    for (const { x, y } of points) {
      covariation += (x - meanX) * y;
      variation += (x - meanX) ** 2;
    }
  }
  return covariation / variation;
}
