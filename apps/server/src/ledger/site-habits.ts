import { DAY_MS } from '@smart-meter/core/clock';
import { type Energy, energyBy, NO_ENERGY, type Step } from './entries';
import { isValidStep } from './fewest-faults';

/** More than a house's supply can carry. No step below it is ever doubted. */
const ALWAYS_BELIEVED_W = 100_000;
/** For a site that has shown nothing yet. */
const BELIEVED_AT_FIRST_W = 2_000_000;
const ALWAYS_USUAL_W = 4000;
const STEPS_TO_KNOW_A_SITE = 3;
const PEAK_HALF_LIFE_MS = 90 * DAY_MS;
const MEAN_OVER_MS = 2 * DAY_MS;

/** What a site has been seen to do. Powers are those of its busiest register. */
export interface Habits {
  /** Steps with energy, up to `STEPS_TO_KNOW_A_SITE`. */
  steps: number;
  peakW: number;
  meanW: number;
  /** The time that the mean covers. */
  meanMs: number;
  /** Each register's power in the last step. */
  lastW: Energy;
}

export const NO_HABITS: Habits = { steps: 0, peakW: 0, meanW: 0, meanMs: 0, lastW: NO_ENERGY };

export const isKnown = ({ steps }: Habits) => steps >= STEPS_TO_KNOW_A_SITE;

/** A step above this is remembered, in case the registers take it back. */
export const usualLimitW = ({ peakW }: Habits) => Math.max(ALWAYS_USUAL_W, 2 * peakW);

/** A step above this is set aside. */
export const believedLimitW = (habits: Habits) =>
  Math.max(isKnown(habits) ? ALWAYS_BELIEVED_W : BELIEVED_AT_FIRST_W, 3 * habits.peakW);

export function habitsAfter(habits: Habits, step: Step): Habits {
  const { powerW, ms } = step;
  const meanMs = Math.min(habits.meanMs + ms, MEAN_OVER_MS);
  return {
    steps: Math.min(habits.steps + Number(powerW > 0), STEPS_TO_KNOW_A_SITE),
    peakW: Math.max(powerW, habits.peakW * 0.5 ** (ms / PEAK_HALF_LIFE_MS)),
    meanW: habits.meanW + (powerW - habits.meanW) * Math.min(1, ms / Math.max(1, meanMs)),
    meanMs,
    lastW: energyBy((quantity) => step.powerWOf(step.rise[quantity])),
  };
}

/**
 * A fault is over at once, while a load lasts: so the step after vouches for this one. A new site
 * is judged by all the steps that have followed.
 */
export function withLaterSteps(habits: Habits, later: readonly Step[]): Habits {
  const witnesses = isKnown(habits) ? later.slice(0, 1) : later;
  let { steps, peakW } = habits;
  for (const { from, to, powerW } of witnesses) {
    if (!isValidStep(from, to) || powerW === 0) continue;
    steps++;
    peakW = Math.max(peakW, powerW);
  }
  return isKnown(habits) && peakW === habits.peakW ? habits : { ...habits, steps, peakW };
}
