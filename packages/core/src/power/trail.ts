import { RECENT_SPAN_MS, RECENT_STEP_MS, RECENT_STEPS, type RecentPower } from '../api/recent';
import { PHASES } from '../meter';
import type { PhasePower } from './figures';

interface PowerSample {
  atMs: number;
  phases: readonly PhasePower[];
}

/** The mean of the frames in one step of the recent chart. `atMs` is where the step begins. */
export interface TrailStep extends PowerSample {
  frames: number;
}

/** The last 15 minutes on the server's clock, oldest first. A step without frames is absent. */
export type Trail = readonly TrailStep[];

export const stepStartOf = (atMs: number) => atMs - (atMs % RECENT_STEP_MS);

function averageIn(step: TrailStep, phases: readonly PhasePower[]): TrailStep {
  const frames = step.frames + 1;
  const blend = (meanW: number | undefined, watts: number) =>
    meanW === undefined ? watts : meanW + (watts - meanW) / frames;
  return {
    atMs: step.atMs,
    frames,
    phases: phases.map(({ phase, gridW, solarW, volts }, index) => ({
      phase,
      volts,
      gridW: blend(step.phases[index]?.gridW, gridW),
      solarW: solarW === undefined ? undefined : blend(step.phases[index]?.solarW, solarW),
    })),
  };
}

export function extendTrail(trail: Trail, { atMs, phases }: PowerSample): Trail {
  const startMs = stepStartOf(atMs);
  const last = trail.at(-1);
  if (last?.atMs === startMs) return [...trail.slice(0, -1), averageIn(last, phases)];
  const kept = trail.filter((step) => step.atMs < startMs && step.atMs > startMs - RECENT_SPAN_MS);
  return [...kept, { atMs: startMs, phases, frames: 1 }];
}

const APPLIANCE_W = 150;

/** Whether `next`, which extends `drawn`, has a new step, or something was switched in its last. */
export function looksDifferent(drawn: Trail, next: Trail) {
  const [before, after] = [drawn.at(-1), next.at(-1)];
  if (!before || before.atMs !== after?.atMs) return true;
  return after.phases.some(({ gridW, solarW = 0 }, index) => {
    const was = before.phases[index];
    return (
      Math.abs(gridW - (was?.gridW ?? 0)) + Math.abs(solarW - (was?.solarW ?? 0)) > APPLIANCE_W
    );
  });
}

/** Fills the steps that the phone missed from the server's memory. */
export function backfillTrail(trail: Trail, { start, stepMs, grid, solar }: RecentPower): Trail {
  const startMs = Date.parse(start);
  const steps = new Map<number, TrailStep>();
  grid[0]?.forEach((watts, step) => {
    if (watts === null) return;
    const atMs = startMs + step * stepMs;
    const phases = PHASES.slice(0, grid.length).map((phase, index) => ({
      phase,
      gridW: grid[index]?.[step] ?? 0,
      solarW: solar[index]?.[step] ?? undefined,
    }));
    steps.set(atMs, { atMs, phases, frames: 1 });
  });
  // The phone's own steps win, because only they have volts.
  for (const step of trail) if (step.atMs >= startMs) steps.set(step.atMs, step);
  return [...steps.values()].sort((a, b) => a.atMs - b.atMs);
}

/** One slot per step of the 15 minutes that end at `nowMs`; null where nothing arrived. */
export function trailWindow(trail: Trail, nowMs: number) {
  const startMs = stepStartOf(nowMs) - (RECENT_STEPS - 1) * RECENT_STEP_MS;
  const slots = Array<TrailStep | null>(RECENT_STEPS).fill(null);
  for (const step of trail) {
    const index = Math.round((step.atMs - startMs) / RECENT_STEP_MS);
    if (index >= 0 && index < RECENT_STEPS) slots[index] = step;
  }
  return { startMs, slots };
}
