import type { Meter } from '@smart-meter/core/api/meters';
import { RECENT_STEP_MS } from '@smart-meter/core/api/recent';
import { checkWiring, FAULT_PERSISTS_MS, type WiringFault } from '@smart-meter/core/power/wiring';
import { useLive } from '@/features/live/hooks/useLive';
import { useTrail } from '@/features/live/hooks/useTrail';

const STEPS = FAULT_PERSISTS_MS / RECENT_STEP_MS + 1;

/** The faults that persist right now; null while the meter is offline or has only just begun. */
export function useWiringFaults(meter: Meter) {
  useTrail(meter.id);
  // As text, an unchanged verdict is an unchanged value, and re-renders nothing.
  const verdict = useLive(meter.id, ({ trail, isLive, rewiredAtMs }) => {
    const samples = isLive && trail?.slice(-STEPS).filter((step) => step.atMs > rewiredAtMs);
    return JSON.stringify(samples ? checkWiring(samples, meter) : null);
  });
  return JSON.parse(verdict) as WiringFault[] | null;
}
