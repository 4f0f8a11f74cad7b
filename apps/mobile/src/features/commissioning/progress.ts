import { isProven, type ClampOutcome, type ClampResult } from '@smart-meter/core/api/commissioning';
import type { Meter } from '@smart-meter/core/api/meters';
import { isRight, type ClampFit } from '@smart-meter/core/commissioning/clamp-fit';
import {
  cureOf,
  phaseOfFit,
  type ClampChange,
  type ClampRole,
} from '@smart-meter/core/commissioning/cure';
import { channelOf, type Phase } from '@smart-meter/core/meter';

/** What one visit has found out so far. */
export interface Progress {
  results: ClampResult[];
  /** The clamps that were cured, each with the phase under which it had failed. */
  cured: { channel: number; failedAs: Phase }[];
}

export const NO_PROGRESS: Progress = { results: [], cured: [] };

/** A clamp, by the phase under which the meter reports it. */
export interface Clamp {
  clamp: ClampRole;
  phase: Phase;
}

export interface Cure extends Clamp {
  /** The phase that the clamp is really on. */
  to: Phase;
  changes: ClampChange[];
}

const isSame = (one: Clamp, other: Clamp) => one.clamp === other.clamp && one.phase === other.phase;

export const resultOf = ({ results }: Progress, clamp: Clamp): ClampResult =>
  results.find((result) => isSame(result, clamp)) ?? { ...clamp, outcome: 'not_tested' };

export const resultsOf = (progress: Progress, meter: Meter, clamp: ClampRole) =>
  meter.phasesInUse.map((phase) => resultOf(progress, { clamp, phase }));

export const withResults = (progress: Progress, results: ClampResult[]): Progress => ({
  ...progress,
  results: [
    ...progress.results.filter((old) => !results.some((result) => isSame(old, result))),
    ...results,
  ],
});

const curesOf = ({ cured }: Progress, meter: Meter, { clamp, phase }: Clamp) =>
  cured.filter(({ channel }) => channel === channelOf(meter.phaseOf, clamp, phase));

export function outcomeOf(
  progress: Progress,
  meter: Meter,
  clamp: Clamp,
  fit: ClampFit,
): ClampOutcome {
  if (isRight(fit)) return curesOf(progress, meter, clamp).length > 0 ? 'corrected' : 'passed';
  return fit.conductor === 'own' ? 'reversed' : 'wrong_phase';
}

/** Nothing where no setting can help, so that the clamp has to be moved. */
export function cureFor(
  progress: Progress,
  meter: Meter,
  clamp: Clamp,
  fit: ClampFit,
): Cure | undefined {
  const proven = progress.results.filter(
    (result) => result.clamp === clamp.clamp && isProven(result.outcome),
  );
  const to = phaseOfFit(clamp.phase, fit, [
    ...curesOf(progress, meter, clamp).map(({ failedAs }) => failedAs),
    ...proven.map(({ phase }) => phase),
  ]);
  const canMove = meter.kind !== 'single_phase' && meter.features?.includes('phaseOf');
  if (!to || isRight(fit) || (to !== clamp.phase && !canMove)) return undefined;
  const changes = cureOf(meter, clamp.clamp, {
    phase: clamp.phase,
    to,
    isReversed: fit.isReversed,
  });
  return { ...clamp, to, changes };
}

/** A cure proves nothing, so the clamps that it touches are untested again. */
export function withCure(progress: Progress, meter: Meter, { clamp, phase, to }: Cure): Progress {
  const touched = [...new Set([phase, to])].map((each) => ({ clamp, phase: each }));
  return {
    results: progress.results.filter((result) => !touched.some((each) => isSame(each, result))),
    cured: [
      ...progress.cured,
      ...touched.map((each) => ({
        channel: channelOf(meter.phaseOf, clamp, each.phase),
        failedAs: each.phase,
      })),
    ],
  };
}
