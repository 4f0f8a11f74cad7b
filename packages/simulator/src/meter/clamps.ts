import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { PHASES, type Channels, type MeterConfig, type Phase } from '@smart-meter/core/meter';
import { driftAt } from '../sources/noise';
import { perPhase, type SitePower } from '../sources/power-source';
import { PHASE_PAIRS, type Fault } from './faults';

/** Per phase, as the meter sees it. `solar` is empty on meters without solar channels. */
export interface Measurement {
  grid: number[];
  solar: number[];
  gridVar: number[];
  solarVar: number[];
  volts: number[];
  amps: number[];
}

/** Import pulls the voltage down along the supply cable, and export pushes it up. */
const SAG_PER_WATT = 0.000004;
/** A healthy supply stays this near to nominal. */
const MAX_DEVIATION = 0.09;
/** 0, 168 and 271 V in place of 230. */
const FAULTY_VOLTAGES = { no: 0, low: 168 / 230, high: 271 / 230 };
/** Motors and power supplies draw about this much reactive power on each phase. */
const REACTIVE_VAR = 70;

interface Clamp {
  /** The phase whose wire it is around, and the phase whose voltage the meter pairs it with. */
  wire: number;
  phase: number;
  /** -1 when it faces the wrong way, and 0 when it is unplugged. */
  gain: number;
}

function wireOf(clamp: 'grid' | 'solar', phase: Phase, faults: readonly Fault[]) {
  const swaps = PHASE_PAIRS.filter((pair) => faults.includes(`swapped-${clamp}-${pair}`));
  const wire = swaps.reduce<string>(
    (at, pair) => (pair.includes(at) ? pair.replace(at, '') : at),
    phase,
  );
  return PHASES.indexOf(wire as Phase);
}

/** The clamps as the installer left them, and as the config corrects them. */
export class Clamps {
  private readonly phases: readonly Phase[];
  private readonly grid: Clamp[];
  private readonly solar: Clamp[];
  private readonly faultyVoltages: (number | undefined)[];
  private readonly areOnLoad: boolean;

  constructor(
    channels: Channels,
    faults: readonly Fault[],
    private readonly config: MeterConfig,
    private readonly nominalVolts = 230,
  ) {
    this.phases = PHASES.slice(0, channels);
    const solarGain = faults.includes('unmetered-solar')
      ? 0
      : faults.includes('half-metered-solar')
        ? 0.5
        : 1;
    const clampsOf = (clamp: 'grid' | 'solar', firstChannel: number, gain: number) =>
      this.phases.map((phase, index): Clamp => {
        const channel = firstChannel + index;
        const isReversed = faults.includes(`reversed-${clamp}-${phase}`);
        const sign = isReversed === (config.invert[channel] ?? false) ? 1 : -1;
        return {
          wire: wireOf(clamp, phase, faults),
          phase: PHASES.indexOf(config.phaseOf?.[channel] ?? phase),
          gain: faults.includes(`unplugged-${clamp}-${phase}`) ? 0 : sign * gain,
        };
      });
    this.grid = clampsOf('grid', 0, 1);
    this.solar = channels === 6 ? clampsOf('solar', 3, solarGain) : [];
    this.areOnLoad = faults.includes('load-side-clamps');
    this.faultyVoltages = this.phases.map((phase) => {
      const levels = ['no', 'low', 'high'] as const;
      const level = levels.find((each) => faults.includes(`${each}-voltage-${phase}`));
      return level && FAULTY_VOLTAGES[level];
    });
  }

  measure(power: SitePower, ts: number): Measurement {
    const count = this.phases.length;
    const gridW = perPhase(power.gridW, count);
    const solarW = perPhase(power.solarW ?? 0, count);
    const reactive = perPhase(power.loadVar ?? 0, count).map((each) => each + REACTIVE_VAR);
    const clampedW = this.areOnLoad ? gridW.map((each, at) => each + (solarW[at] ?? 0)) : gridW;
    const grid = through(this.grid, clampedW, reactive);
    const solar = through(this.solar, solarW, []);
    if (this.config.gridClamps === 'load') {
      grid.watts = grid.watts.map((watts, phase) => watts - (solar.watts[phase] ?? 0));
    }
    const volts = gridW.map(
      (watts, phase) => power.volts?.[phase] ?? this.supply(phase, watts, ts),
    );
    // Without voltage there is no power, though a clamp may still sense a current.
    const sensed = (values: number[]) => values.map((value, phase) => (volts[phase] ? value : 0));
    return {
      grid: sensed(grid.watts),
      solar: sensed(solar.watts),
      gridVar: sensed(grid.vars),
      solarVar: sensed(solar.vars),
      volts,
      amps: grid.watts.map(
        (watts, phase) =>
          Math.hypot(watts, grid.vars[phase] ?? 0) / (volts[phase] || this.nominalVolts),
      ),
    };
  }

  /** It wanders by the quarter-hour, so that the log does not depend on when the meter looks. */
  private supply(phase: number, gridW: number, ts: number) {
    const drift = 0.03 * driftAt(0, phase, Math.floor(ts / QUARTER_HOUR_MS) / 8) - 0.005;
    const deviation = Math.min(
      MAX_DEVIATION,
      Math.max(-MAX_DEVIATION, drift - gridW * SAG_PER_WATT),
    );
    return this.nominalVolts * (this.faultyVoltages[phase] ?? 1 + deviation);
  }
}

/** A current that is paired with another phase's voltage seems to lag or lead by 120°. */
function through(clamps: Clamp[], watts: readonly number[], vars: readonly number[]) {
  const seen = { watts: clamps.map(() => 0), vars: clamps.map(() => 0) };
  for (const { wire, phase, gain } of clamps) {
    const [active, reactive] = [gain * (watts[wire] ?? 0), gain * (vars[wire] ?? 0)];
    const lag = ((wire - phase) * 2 * Math.PI) / 3;
    const turnedW = lag ? Math.round(active * Math.cos(lag) - reactive * Math.sin(lag)) : active;
    const turnedVar = lag ? active * Math.sin(lag) + reactive * Math.cos(lag) : reactive;
    seen.watts[phase] = (seen.watts[phase] ?? 0) + turnedW;
    seen.vars[phase] = (seen.vars[phase] ?? 0) + turnedVar;
  }
  return seen;
}
