import type { PhaseFrame } from '../frame';
import type { Phase } from '../meter';
import { fitOfStep, gridPowerOf, stepSizeVA, type ClampFit, type ClampPower } from './clamp-fit';

// One round of the guided test: a heater goes on and off again, and both steps must tell the same.
// A single step could be the oven's thermostat, which would make a good clamp look reversed.

/** A travel kettle or a toaster passes this. A fridge does not. */
export const SMALLEST_STEP_VA = 600;
const STEADY_READINGS = 3;
const STEADY_WITHIN_VA = 150;
/** A step is the sun's when the solar power moved by this share of it. */
const SUN_SHARE = 0.2;
/** How far the two steps of one heater may differ in size. */
const SAME_HEATER_WITHIN = 0.3;
const NO_CURRENT_BELOW_VA = 8;

type Reading = readonly PhaseFrame[];

export interface Step {
  phase: Phase;
  fit: ClampFit;
  sizeVA: number;
}

export type Doubt =
  /** The power never held still. */
  | 'unsteady'
  /** Every clamp reads some current, and none saw a step. */
  | 'unseen'
  /** More than one clamp saw it. */
  | 'several'
  /** Not a heater, or something else switched at the same time. */
  | 'unclear'
  /** The meter sends no amps. */
  | 'not_reported';

export type Verdict =
  | ({ kind: 'seen' } & Step)
  | { kind: 'unplugged'; phases: Phase[] }
  | { kind: 'doubt'; doubt: Doubt };

export type Round =
  | { stage: 'settling'; recent: Reading[] }
  | { stage: 'switch_on'; recent: Reading[]; level: Reading }
  | { stage: 'switch_off'; recent: Reading[]; level: Reading; on: Step }
  | { stage: 'done'; verdict: Verdict };

export const NEW_ROUND: Round = { stage: 'settling', recent: [] };

const doubtful = (doubt: Doubt): Round => ({ stage: 'done', verdict: { kind: 'doubt', doubt } });

/** A single-phase meter has no other voltage to mix up, so watts are enough. */
const powerOf = (row: PhaseFrame): ClampPower =>
  gridPowerOf(row) ?? { watts: row.gridW, vars: 0, isSigned: false };

function changesBetween(before: Reading, after: Reading) {
  return after.map((row, index) => {
    const earlier = before[index] ?? row;
    const [from, to] = [powerOf(earlier), powerOf(row)];
    const sunW = Math.abs((row.solarW ?? 0) - (earlier.solarW ?? 0));
    return { phase: row.phase, from, to, sizeVA: stepSizeVA(from, to), sunW };
  });
}

const isSteady = (recent: Reading[]) =>
  recent.length === STEADY_READINGS &&
  recent.every((reading) =>
    changesBetween(recent[0] ?? reading, reading).every(({ sizeVA }) => sizeVA <= STEADY_WITHIN_VA),
  );

function stepsBetween(before: Reading, after: Reading) {
  const changes = changesBetween(before, after);
  // Of any phase: a solar clamp may be on the wrong one too.
  const sunW = Math.max(...changes.map((change) => change.sunW));
  return changes.filter(({ sizeVA }) => sizeVA >= SMALLEST_STEP_VA && sunW < sizeVA * SUN_SHARE);
}

/** Takes the meter's next reading. */
export function advanceRound(round: Round, reading: Reading): Round {
  if (round.stage === 'done') return round;
  if (reading.length > 1 && !reading.every(gridPowerOf)) return doubtful('not_reported');
  const recent = [...round.recent, reading].slice(-STEADY_READINGS);
  if (!isSteady(recent)) return { ...round, recent };
  if (round.stage === 'settling') return { stage: 'switch_on', recent, level: reading };

  const steps = stepsBetween(round.level, reading);
  // Small loads and slow clouds move the level along.
  const next = { ...round, recent, level: reading };
  if (round.stage === 'switch_on') {
    const [step, another] = steps;
    if (!step) return next;
    if (another) return doubtful('several');
    const fit = fitOfStep(step.from, step.to);
    if (!fit) return doubtful('unclear');
    return { ...next, stage: 'switch_off', on: { phase: step.phase, fit, sizeVA: step.sizeVA } };
  }

  const { on } = round;
  const off = steps.find(({ phase }) => phase === on.phase);
  if (!off) return next;
  const fit = fitOfStep(off.to, off.from);
  const agrees =
    fit?.isReversed === on.fit.isReversed &&
    fit.conductor === on.fit.conductor &&
    Math.abs(off.sizeVA / on.sizeVA - 1) <= SAME_HEATER_WITHIN;
  return agrees ? { stage: 'done', verdict: { kind: 'seen', ...on } } : doubtful('unclear');
}

/** Ends a round in which the heater was switched and no step showed. `untested` is in test order. */
export function endUnseen(round: Round, untested: readonly Phase[]): Round {
  if (round.stage === 'done') return round;
  if (round.stage === 'settling' || !isSteady(round.recent)) return doubtful('unsteady');
  if (round.stage === 'switch_off') return doubtful('unclear');

  const silent = round.level.flatMap((row) => {
    const { watts, vars } = powerOf(row);
    const readsNothing = Math.hypot(watts, vars) < NO_CURRENT_BELOW_VA;
    return readsNothing && untested.includes(row.phase) ? row.phase : [];
  });
  if (silent.length === 0) return doubtful('unseen');
  // In an empty building every phase reads nothing; the heater was on the one that was asked for.
  const asked = silent.filter((phase) => phase === untested[0]);
  return {
    stage: 'done',
    verdict: { kind: 'unplugged', phases: asked.length > 0 ? asked : silent },
  };
}
