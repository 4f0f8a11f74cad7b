import { SECOND_MS } from '@smart-meter/core/clock';
import { PHASES, type Channels, type Phase } from '@smart-meter/core/meter';
import { driftAt } from '../sources/noise';
import { perPhase, type SitePower } from '../sources/power-source';

export type WiringFault =
  `reversed-${'grid' | 'solar'}-${Phase}` | `no-voltage-${Phase}` | 'unmetered-solar';

export const WIRING_FAULTS: readonly WiringFault[] = [
  ...PHASES.flatMap(
    (phase) =>
      [`reversed-grid-${phase}`, `reversed-solar-${phase}`, `no-voltage-${phase}`] as const,
  ),
  'unmetered-solar',
];

/** Watts per phase as the meter sees them. `solar` is empty on meters without solar channels. */
export interface Measurement {
  grid: number[];
  solar: number[];
}

const NOMINAL_VOLTS = 230;
/** Import pulls the voltage down along the supply cable, and export pushes it up. */
const VOLTS_PER_WATT = 0.0009;
/** Motors and power supplies draw about this much reactive power on each phase. */
const REACTIVE_VAR = 70;

const rounded = (value: number, digits: number) => Number(value.toFixed(digits));

/** The clamps as the installer left them, and as the owner's `invert` flags correct them. */
export class Clamps {
  private readonly phases: readonly Phase[];
  private readonly gridGains: number[];
  private readonly solarGains: number[];

  constructor(
    channels: Channels,
    private readonly faults: readonly WiringFault[],
    invert: readonly boolean[],
  ) {
    this.phases = PHASES.slice(0, channels);
    const gains = (clamp: 'grid' | 'solar', firstChannel: number) =>
      this.phases.map((phase, index) => {
        if (!this.hasVoltage(phase)) return 0;
        if (clamp === 'solar' && faults.includes('unmetered-solar')) return 0;
        const isReversed = faults.includes(`reversed-${clamp}-${phase}`);
        return isReversed === (invert[firstChannel + index] ?? false) ? 1 : -1;
      });
    this.gridGains = gains('grid', 0);
    this.solarGains = channels === 6 ? gains('solar', 3) : [];
  }

  measure({ gridW, solarW = 0 }: SitePower): Measurement {
    const through = (gains: number[], watts: readonly number[]) =>
      gains.map((gain, phase) => gain * (watts[phase] ?? 0) || 0);
    return {
      grid: through(this.gridGains, perPhase(gridW, this.phases.length)),
      solar: through(this.solarGains, perPhase(solarW, this.phases.length)),
    };
  }

  /** Volts, amps and power factor of each grid phase. */
  electrical({ gridW }: SitePower, ts: number) {
    const watts = perPhase(gridW, this.phases.length);
    const byPhase = this.phases.map((phase, index) => {
      const activeW = watts[index] ?? 0;
      const apparentVA = Math.hypot(activeW, REACTIVE_VAR);
      const supply = NOMINAL_VOLTS + 5 * driftAt(0, index, ts / (40 * SECOND_MS));
      const volts = Math.min(253, Math.max(207, supply - activeW * VOLTS_PER_WATT));
      const sensed = Number(this.hasVoltage(phase));
      return {
        volts: rounded(volts * sensed, 1),
        amps: rounded(apparentVA / volts, 2),
        pf: rounded((Math.abs(activeW) / apparentVA) * sensed, 2),
      };
    });
    return {
      volts: byPhase.map(({ volts }) => volts),
      amps: byPhase.map(({ amps }) => amps),
      pf: byPhase.map(({ pf }) => pf),
    };
  }

  private hasVoltage(phase: Phase) {
    return !this.faults.includes(`no-voltage-${phase}`);
  }
}
