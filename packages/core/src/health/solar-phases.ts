import type { SolarDay } from './solar-day';
import { between, percentile } from './solar-norm';

/** Phases are compared over fewer days than the site, since theirs cost more to read. */
export const PHASE_LOOK_BACK = 14;
const LAGGING_DAYS = 3;
const FEWEST_USUAL_DAYS = 7;
const LAGGING = 0.75;
const RECOVERED = 0.9;
const TELLING_WH = 300;

export interface PhaseLoss {
  firstDay: number;
  lostShare: number;
  phase: number;
  /** The phase's energy against the strongest other's, before the loss. */
  usualRatio: number;
}

const strongestOtherWh = ({ phaseWh = [] }: SolarDay, phase: number) =>
  Math.max(0, ...phaseWh.filter((_, index) => index !== phase));

const ratiosOf = (days: readonly SolarDay[], phase: number) =>
  days.flatMap((day) => {
    const otherWh = strongestOtherWh(day, phase);
    return otherWh >= TELLING_WH ? (day.phaseWh?.[phase] ?? 0) / otherWh : [];
  });

/** All phases have the same weather, so one that falls behind needs no long wait. */
export function findLaggingPhase(days: readonly SolarDay[], today: number): PhaseLoss | undefined {
  const firstDay = today + 1 - LAGGING_DAYS;
  const spell = between(days, firstDay, today + 1);
  const last = spell.at(-1);
  for (const phase of [0, 1, 2]) {
    const ratios = ratiosOf(spell, phase);
    if (!last || ratios.length < LAGGING_DAYS) continue;
    const usual = ratiosOf(between(days, today - PHASE_LOOK_BACK, firstDay), phase);
    const usualRatio = percentile(usual, 0.5);
    // Roofs that face different ways do not keep in step.
    const keptInStep = usualRatio > 0.1 && percentile(usual, 0.1) > 0.85 * usualRatio;
    const best = Math.max(...ratios);
    if (usual.length < FEWEST_USUAL_DAYS || !keptInStep || best >= LAGGING * usualRatio) continue;
    const lostWh = (usualRatio - best) * strongestOtherWh(last, phase);
    return { firstDay, phase, usualRatio, lostShare: lostWh / (lostWh + last.solarWh) };
  }
  return undefined;
}

/** The first of two days on which the phase has kept up again. */
export function findPhaseRepair(loss: PhaseLoss, days: readonly SolarDay[], today: number) {
  const last = between(days, Math.max(loss.firstDay, today - PHASE_LOOK_BACK), today + 1).slice(-2);
  const ratios = ratiosOf(last, loss.phase);
  const hasRecovered = ratios.length === 2 && Math.min(...ratios) >= RECOVERED * loss.usualRatio;
  return hasRecovered ? last[0]?.day : undefined;
}
