import type { Bucket } from '@smart-meter/core/api/energy';
import type { Meter } from '@smart-meter/core/api/meters';
import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { Phase } from '@smart-meter/core/meter';
import { isImpossibleLoad } from '@smart-meter/core/power/figures';
import type { TrailStep } from '@smart-meter/core/power/trail';
import { paintOf, type Quantity } from '@/features/live/powerColors';
import type { Curve } from '@/shared/components/charts/curvePaths';
import { phaseTitle, quantitiesOf, quantityName } from '../../quantities';

/** A curve of watts. */
export interface PowerLine extends Curve {
  label: string;
  quantity: Quantity;
}

type Slots = readonly (TrailStep | null)[];

function wattsIn(step: TrailStep | null, quantity: Quantity, phase?: Phase) {
  if (!step) return null;
  let watts = 0;
  for (const row of step.phases) {
    if (phase && row.phase !== phase) continue;
    if (quantity !== 'solarW') watts += row.gridW;
    if (quantity !== 'gridW') watts += row.solarW ?? 0;
  }
  if (quantity !== 'loadW') return watts;
  return isImpossibleLoad(watts) ? null : Math.max(0, watts);
}

/** Without solar channels the load would only hide the grid's line. */
function linesOf(meter: Meter, valuesOf: (quantity: Quantity) => Curve['values']): PowerLine[] {
  const all = quantitiesOf(meter);
  return (all.includes('solarW') ? all : all.slice(0, 1)).map((quantity) => ({
    quantity,
    label: quantityName(meter, quantity),
    color: paintOf(quantity, 1, true).mark,
    negativeColor: quantity === 'gridW' ? paintOf(quantity, -1, true).mark : undefined,
    fill: quantity === 'solarW' || quantity === 'gridW' ? 'soft' : undefined,
    values: valuesOf(quantity),
  }));
}

/** Solar, grid and load of the whole meter, or of one phase. */
export const totalLines = (meter: Meter, slots: Slots, phase?: Phase) =>
  linesOf(meter, (quantity) => slots.map((step) => wattsIn(step, quantity, phase)));

export const phaseLines = (meter: Meter, slots: Slots, quantity: Quantity): PowerLine[] =>
  meter.phasesInUse.map((phase) => ({
    quantity,
    label: phaseTitle(meter, phase),
    color: `phase${phase}`,
    values: slots.map((step) => wattsIn(step, quantity, phase)),
  }));

const WH_OF: Record<Quantity, (bucket: Bucket) => number> = {
  solarW: (bucket) => bucket.solarWh,
  gridW: (bucket) => bucket.importWh - bucket.exportWh,
  loadW: (bucket) => bucket.consumedWh,
  loadAndBatteryW: (bucket) => bucket.solarWh + bucket.importWh - bucket.exportWh,
};

/** Mean watts of each quarter-hour. A partly covered one would read too low, so it is a gap. */
export const quarterHourLines = (meter: Meter, buckets: readonly Bucket[]) =>
  linesOf(meter, (quantity) =>
    buckets.map((bucket) =>
      (bucket.coverage === 'measured' || bucket.coverage === 'estimated') && !bucket.unknown
        ? (WH_OF[quantity](bucket) * HOUR_MS) / QUARTER_HOUR_MS
        : null,
    ),
  );
