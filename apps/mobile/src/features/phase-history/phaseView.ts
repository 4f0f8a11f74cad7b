import type { PhaseFigures, PhaseHistory } from '@smart-meter/core/api/phases';
import type { Phase } from '@smart-meter/core/meter';
import { bucketTicks, bucketTitle } from '@/shared/components/charts/bucketLabels';
import type { DateUnit } from '@/lib/dates';

/** One phase of a period, in the shape that its charts take. */
export function phaseViewOf(history: PhaseHistory, phase: Phase, unit: DateUnit) {
  const { buckets, totals } = history;
  const rows = buckets.map(({ phases }) => phases.find((row) => row.phase === phase));
  return {
    history,
    phase,
    total: totals.find((row) => row.phase === phase),
    ticks: bucketTicks(buckets, unit),
    titleOf: (slot: number) => (buckets[slot] ? bucketTitle(buckets[slot], unit) : ''),
    column: (figure: Exclude<keyof PhaseFigures, 'phase'>) =>
      rows.map((row) => row?.[figure] ?? null),
  };
}

export type PhaseView = ReturnType<typeof phaseViewOf>;
