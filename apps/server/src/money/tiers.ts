import { type Cycle, lengthOf } from './cycle';
import type { Plan, TierRate } from './plan';

/**
 * A tier's limit in this cycle, in Wh × `cycle.fullDays`, in which a limit that is cut by days is
 * still a whole number.
 */
export function limitOf(cycle: Cycle, plan: Plan, { aboveWh }: TierRate) {
  return aboveWh * lengthOf(cycle) * (plan.terms.tierRule === 'per_day' ? cycle.fullDays : 1);
}

/** The highest tier, from 0, whose limit so many Wh pass. */
export function tierReached(cycle: Cycle, plan: Plan, tiers: TierRate[], boughtWh: number) {
  const passed = (tier: TierRate) => boughtWh * cycle.fullDays > limitOf(cycle, plan, tier);
  return Math.max(0, tiers.findLastIndex(passed));
}
