import { channelOf, PHASES, type Phase } from '../meter';
import type { ClampFit } from './clamp-fit';

export type ClampRole = 'grid' | 'solar';

export interface ClampSettings {
  invert: readonly boolean[];
  phaseOf: readonly Phase[];
}

/** One entry of `clamps` in `PATCH /meters/:id`. */
export interface ClampChange {
  channel: number;
  invert?: boolean;
  phaseOf?: Phase;
}

export function flipOf(settings: ClampSettings, role: ClampRole, phase: Phase): ClampChange {
  const channel = channelOf(settings.phaseOf, role, phase);
  return { channel, invert: !settings.invert[channel] };
}

/** Trades phases with the clamp that has `to`, so that each phase keeps exactly one clamp. */
export const moveOf = (settings: ClampSettings, role: ClampRole, from: Phase, to: Phase) => [
  { channel: channelOf(settings.phaseOf, role, from), phaseOf: to },
  { channel: channelOf(settings.phaseOf, role, to), phaseOf: from },
];

/**
 * The phase that a misplaced clamp is on. A supply may rotate the other way, and then the first
 * answer is wrong: `ruledOut` has the phases under which this clamp has failed already, and those
 * whose own clamp has passed.
 */
export function phaseOfFit(phase: Phase, { conductor }: ClampFit, ruledOut: readonly Phase[] = []) {
  if (conductor === 'own') return phase;
  const shifts = conductor === 'previous' ? [2, 1] : [1, 2];
  const others = shifts.flatMap((shift) => PHASES[(PHASES.indexOf(phase) + shift) % 3] ?? []);
  return others.find((other) => !ruledOut.includes(other));
}

export function cureOf(
  settings: ClampSettings,
  role: ClampRole,
  { phase, to, isReversed }: { phase: Phase; to: Phase; isReversed: boolean },
): ClampChange[] {
  return [
    ...(isReversed ? [flipOf(settings, role, phase)] : []),
    ...(to === phase ? [] : moveOf(settings, role, phase, to)),
  ];
}
