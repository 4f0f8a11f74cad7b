import { MINUTE_MS } from '../clock';
import type { ChannelValues } from '../frame';
import { NOISE_W } from '../power/figures';
import { HELD_WITHIN_W } from './clamp-rules';
import type { JudgedSite } from './judged-site';
import type { Verdict } from './observations';

/** A change of one phase's solar that stands out from a load's flicker. */
const STEP_W = 200;
/** Over a longer time, the load has changed too. */
const LONGEST_STEP_MS = 2 * MINUTE_MS;
/** So many steps in a row must agree, with the solar going both up and down. */
const STEPS_NEEDED = 3;

/** How a phase's grid power answers the solar. */
const AGAINST = 1;
const WITH = 2;
const HALF_WITH = 3;
const VERDICT_BY_VOTE = {
  [AGAINST]: 'passed',
  [WITH]: 'clamp_reversed',
  [HALF_WITH]: 'clamp_wrong_phase',
} as const;
/** Of the site: the grid clamps answer at all, stand still above zero, or are held near it. */
const ANSWERS = 4;
const STILL = 5;
const HELD = 6;

// Offsets into `values`: the reading that a step is measured from, then four tallies.
const GRID = 0;
const SOLAR = 3;
const VARS = 6;
const AT = 9;
const TALLIES = 10;
const SITE = 3;
const NO_VALUES = Array.from({ length: TALLIES + 4 * 3 }, () => NaN);

export interface CloudListener {
  concluded(topic: 'grid' | 'position' | 'battery', phase: number, verdict: Verdict): void;
}

/**
 * As clouds pass, a sound grid clamp moves against the solar, watt for watt. A reversed one moves
 * with it, two swapped ones with it by half, and one on the load side not at all.
 */
export class CloudRule {
  private readonly values = NO_VALUES.slice();

  take(
    at: number,
    reading: ChannelValues,
    site: JudgedSite,
    phases: readonly number[],
    listener: CloudListener,
  ) {
    const { values } = this;
    let largestW = 0;
    let isSound = true;
    for (const phase of phases) {
      largestW = Math.max(largestW, Math.abs(this.solarStep(reading, phase)));
      isSound &&= (reading.solar?.[phase] ?? 0) >= -NOISE_W;
    }
    const isFresh = at - (values[AT] ?? NaN) <= LONGEST_STEP_MS;
    if (isFresh && isSound && largestW < STEP_W) return;
    if (isFresh && isSound) this.judgeStep(reading, site, phases, listener);
    values[AT] = isSound ? at : NaN;
    for (const phase of phases) {
      values[GRID + phase] = reading.grid[phase] ?? 0;
      values[SOLAR + phase] = reading.solar?.[phase] ?? 0;
      values[VARS + phase] = reading.vars?.[phase] ?? NaN;
    }
  }

  private judgeStep(
    reading: ChannelValues,
    site: JudgedSite,
    phases: readonly number[],
    listener: CloudListener,
  ) {
    const sumOf = (watts: (phase: number) => number | undefined) =>
      phases.reduce((sum, phase) => sum + (watts(phase) ?? 0), 0);
    const solarStepW = sumOf((phase) => this.solarStep(reading, phase));
    const beforeW = sumOf((phase) => this.values[GRID + phase]);
    const afterW = sumOf((phase) => reading.grid[phase]);
    const direction = Math.sign(solarStepW);
    const stepping = phases.filter(
      (phase) => Math.abs(this.solarStep(reading, phase)) > STEP_W / 2,
    );
    const ratioOf = (phase: number) =>
      ((reading.grid[phase] ?? 0) - (this.values[GRID + phase] ?? 0)) /
      this.solarStep(reading, phase);

    // A battery, a diverter or an export limit holds the sum, while single phases do anything.
    const isFlat = Math.abs(afterW - beforeW) < Math.abs(solarStepW) / 4;
    const isRegulated = isFlat && Math.min(beforeW, afterW) <= HELD_WITHIN_W;
    const nearZero = [beforeW, afterW].filter((watts) => Math.abs(watts) <= HELD_WITHIN_W).length;
    // One that was at work for only a part of the step can give any ratio.
    const tolerance = nearZero > 0 ? 0.08 : 0.25;
    const isWith = (phase: number) => Math.abs(ratioOf(phase) - 1) <= tolerance;
    const mayBeReversed = !site.unmeteredSolar && (!site.battery || stepping.every(isWith));

    // A charger on two phases moves their watts alike, so only the reactive power can tell.
    const varsRatioOf = (phase: number) =>
      ((reading.vars?.[phase] ?? NaN) - (this.values[VARS + phase] ?? NaN)) /
      this.solarStep(reading, phase);
    const isHalfWith = (phase: number) =>
      Math.abs(ratioOf(phase) - 0.5) <= 0.08 && Math.abs(varsRatioOf(phase)) >= 0.7;
    const mayBeSwapped =
      !site.unmeteredSolar && !site.battery && stepping.filter(isHalfWith).length > 1;
    function voteOf(phase: number) {
      // Two swapped clamps keep the sum flat too.
      if (mayBeSwapped && isHalfWith(phase)) return HALF_WITH;
      if (isRegulated) return 0;
      if (Math.abs(ratioOf(phase) + 1) <= 0.25) return AGAINST;
      return mayBeReversed && isWith(phase) ? WITH : 0;
    }

    let answers = false;
    for (const phase of stepping) {
      const vote = voteOf(phase);
      answers ||= vote !== 0;
      if (this.tally(phase, vote, direction) && vote) {
        listener.concluded('grid', phase, VERDICT_BY_VOTE[vote]);
      }
    }

    const isStill =
      !isRegulated &&
      !site.battery &&
      stepping.every((phase) => Math.abs(ratioOf(phase)) <= 0.15 && (reading.grid[phase] ?? 0) > 0);
    const vote = answers ? ANSWERS : isStill ? STILL : nearZero === 2 ? HELD : 0;
    if (!this.tally(SITE, vote, direction)) return;
    if (vote === HELD) listener.concluded('battery', 0, 'like_battery');
    else listener.concluded('position', 0, vote === STILL ? 'clamps_on_load_side' : 'passed');
  }

  /** Whether this vote, with those before it, is enough. A vote of 0 starts the count again. */
  private tally(index: number, vote: number, direction: number) {
    const { values } = this;
    const offset = TALLIES + 3 * index;
    if (values[offset] !== vote) values.fill(0, offset, offset + 3);
    values[offset] = vote;
    const [ups = 0, downs = 0] = values.slice(offset + 1, offset + 3);
    values[offset + (direction > 0 ? 1 : 2)] = (direction > 0 ? ups : downs) + 1;
    return vote !== 0 && (direction > 0 ? downs : ups) > 0 && ups + downs + 1 >= STEPS_NEEDED;
  }

  private solarStep(reading: ChannelValues, phase: number) {
    return (reading.solar?.[phase] ?? 0) - (this.values[SOLAR + phase] ?? 0);
  }
}
