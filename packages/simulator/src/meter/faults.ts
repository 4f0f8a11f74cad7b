import { PHASES } from '@smart-meter/core/meter';

const CLAMPS = ['grid', 'solar'] as const;
export const PHASE_PAIRS = ['RY', 'YB', 'RB'] as const;

export const FAULTS = [
  ...CLAMPS.flatMap((clamp) => [
    ...PHASES.map((phase) => `reversed-${clamp}-${phase}` as const),
    ...PHASES.map((phase) => `unplugged-${clamp}-${phase}` as const),
    ...PHASE_PAIRS.map((pair) => `swapped-${clamp}-${pair}` as const),
  ]),
  'load-side-clamps',
  'unmetered-solar',
  'half-metered-solar',
  ...(['no', 'low', 'high'] as const).flatMap((level) =>
    PHASES.map((phase) => `${level}-voltage-${phase}` as const),
  ),
  'power-cuts',
  'dead-inverter',
  'lost-string',
  'weak-signal',
] as const;
export type Fault = (typeof FAULTS)[number];
