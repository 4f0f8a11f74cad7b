import { HOUR_MS } from '@smart-meter/core/clock';
import type { PhaseEntry } from '@smart-meter/core/link/meter-link';
import type { Measurement } from './clamps';

/** One phase in flash. Energy is in watt-milliseconds. */
export interface PhaseCounts {
  import: number;
  export: number;
  solar: number;
  /** Since the last entry. Whole tenths of a volt keep the sum exact. */
  extremes?: { minDv: number; maxDv: number; dvMs: number; ms: number; maxA: number };
}

/** The voltage of a live phase flickers this far to either side. */
export const FLICKER_VOLTS = 1;

/** The margin keeps a sum of decimal watts that falls a hair short of a whole Wh from losing it. */
export const wholeWh = (wattMs: number) => Math.floor(wattMs / HOUR_MS + 1e-6);

export function countPhases(phases: PhaseCounts[], seen: Measurement, durationMs: number) {
  seen.grid.forEach((watts, index) => {
    const phase = (phases[index] ??= { import: 0, export: 0, solar: 0 });
    phase[watts > 0 ? 'import' : 'export'] += Math.abs(watts) * durationMs;
    phase.solar += Math.max(0, seen.solar[index] ?? 0) * durationMs;
    const dv = Math.round((seen.volts[index] ?? 0) * 10);
    const flickerDv = dv && FLICKER_VOLTS * 10;
    const extremes = (phase.extremes ??= { minDv: dv, maxDv: dv, dvMs: 0, ms: 0, maxA: 0 });
    extremes.minDv = Math.min(extremes.minDv, dv - flickerDv);
    extremes.maxDv = Math.max(extremes.maxDv, dv + flickerDv);
    extremes.dvMs += dv * durationMs;
    extremes.ms += durationMs;
    extremes.maxA = Math.max(extremes.maxA, seen.amps[index] ?? 0);
  });
}

/** Reads a phase for a log entry, and starts its extremes afresh. */
export function takePhaseEntry(phase: PhaseCounts): PhaseEntry {
  const { extremes } = phase;
  phase.extremes = undefined;
  const [importWh, exportWh] = [wholeWh(phase.import), wholeWh(phase.export)];
  const solarWh = wholeWh(phase.solar);
  if (!extremes) return { importWh, exportWh, solarWh };
  return {
    importWh,
    exportWh,
    solarWh,
    minV: extremes.minDv / 10,
    meanV: Math.round(extremes.dvMs / extremes.ms) / 10,
    maxV: extremes.maxDv / 10,
    maxA: Math.round(extremes.maxA * 10) / 10,
  };
}
