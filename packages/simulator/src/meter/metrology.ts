import { SECOND_MS } from '@smart-meter/core/clock';
import type { Reading } from '@smart-meter/core/link/meter-link';
import {
  defaultMeterConfig,
  defaultPhaseOf,
  PHASES,
  type Channels,
  type MeterConfig,
} from '@smart-meter/core/meter';
import {
  changed,
  EQUIPMENT,
  solarTimes,
  withPowerCuts,
  type Change,
  type Equipment,
} from '../sources/equipment';
import { DEFAULT_SOLAR_PEAK_W, household } from '../sources/household';
import { driftAt } from '../sources/noise';
import type { PowerSource } from '../sources/power-source';
import type { Place } from '../sources/sun';
import { Clamps } from './clamps';
import type { Fault } from './faults';
import type { LinkIdentity } from './identity';
import { FLICKER_VOLTS } from './phase-registers';
import { blankFlash, RegisterLog, type Flash } from './register-log';

export interface MetrologyOptions {
  identity: Omit<LinkIdentity, 'ingestKey'>;
  /** By default a household at `place`, seeded by the serial. */
  source?: PowerSource;
  place?: Place;
  faults?: readonly Fault[];
  /** The history before this instant is counted without the faults. */
  faultsFrom?: number;
  equipment?: readonly Equipment[];
  nominalVolts?: number;
  /** Speaks the link of 0.2.0: no `hello`, `phases`, `offAt` or `vars`, and no newer config. */
  oldFirmware?: boolean;
  /** In force until the server sends its own. */
  config?: MeterConfig;
  /** Fills the log as if the meter had been measuring since this instant. */
  historyFrom?: number;
  /** Goes on from a saved flash, as if the meter had kept measuring since it was saved. */
  flash?: Flash;
}

interface Setting {
  source: PowerSource;
  faults: readonly Fault[];
  config: MeterConfig;
  /** What someone has switched on by hand. */
  appliances: readonly Change[];
}

function homeFor({ identity, place, faults = [] }: MetrologyOptions) {
  const hasPanels = identity.channels === 6 || faults.includes('unmetered-solar');
  const solarPeakW = hasPanels ? DEFAULT_SOLAR_PEAK_W : 0;
  return household({ seed: identity.serial, solarPeakW, ...place });
}

const rounded = (value: number, digits: number) => Number(value.toFixed(digits)) || 0;

/** The measuring half of a meter: from a site's power to readings and log entries. */
export class Metrology {
  readonly log: RegisterLog;
  setting: Setting;
  private readonly channels: Channels;
  private site: { source: PowerSource; clamps: Clamps };
  private hasHistoryToCount: boolean;

  constructor(
    private readonly options: MetrologyOptions,
    now: number,
  ) {
    this.channels = options.identity.channels;
    this.setting = {
      source: options.source ?? homeFor(options),
      faults: options.faults ?? [],
      config: options.config ?? defaultMeterConfig(this.channels),
      appliances: [],
    };
    this.site = this.buildSite();
    this.log = new RegisterLog(
      options.flash ?? blankFlash(options.historyFrom ?? now),
      options.oldFirmware ? 0 : Math.min(this.channels, PHASES.length),
    );
    this.hasHistoryToCount = (options.flash ?? options.historyFrom) !== undefined;
  }

  powerOn(now: number) {
    const { faultsFrom = 0 } = this.options;
    if (!this.hasHistoryToCount) this.log.bootAt(now);
    else if (faultsFrom > this.log.flash.countedUpTo) {
      const { faults } = this.setting;
      this.change({ faults: [] });
      this.countUpTo(Math.min(faultsFrom, now));
      this.change({ faults });
    }
    this.hasHistoryToCount = false;
    this.countUpTo(now);
  }

  /** Returns whether that added to the log. */
  countUpTo(ts: number) {
    const { lastSeq } = this.log;
    this.log.countUpTo(ts, this.site.source, this.site.clamps, this.setting.config.netting);
    return this.log.lastSeq > lastSeq;
  }

  change(changes: Partial<Setting>) {
    this.setting = { ...this.setting, ...changes };
    this.site = this.buildSite();
  }

  /** A field that the server leaves out stays as it is. Returns whether anything changed. */
  configure({ invert, netting, ...newer }: MeterConfig) {
    const effect = (config: MeterConfig) =>
      [
        config.invert,
        config.netting,
        config.phaseOf ?? defaultPhaseOf(this.channels),
        config.gridClamps ?? 'grid',
      ].join();
    const before = this.setting.config;
    const config = { ...before, invert, netting, ...(!this.options.oldFirmware && newer) };
    this.change({ config });
    return effect(config) !== effect(before);
  }

  /** The power at the instant last counted, or nothing while the site has no supply. */
  reading(): Reading | undefined {
    const ts = this.log.flash.countedUpTo;
    const { source, clamps } = this.site;
    const { power } = source.spanAt(ts);
    if (!power) return undefined;
    const { grid, solar, gridVar, solarVar, volts, amps } = clamps.measure(
      source.instantAt?.(ts) ?? power,
      ts,
    );
    const flicker = (phase: number) =>
      FLICKER_VOLTS * (2 * driftAt(1, phase, ts / (20 * SECOND_MS)) - 1);
    return {
      type: 'reading',
      ts,
      grid,
      ...(solar.length > 0 && { solar }),
      volts: volts.map((each, phase) => each && rounded(each + flicker(phase), 1)),
      amps: amps.map((each) => rounded(each, 2)),
      pf: grid.map((watts, phase) =>
        rounded(Math.abs(watts) / Math.hypot(watts, gridVar[phase] ?? 0), 2),
      ),
      ...(!this.options.oldFirmware && {
        vars: [...gridVar, ...solarVar].map((each) => rounded(each, 0)),
      }),
      ...this.log.registers,
    };
  }

  private buildSite() {
    const { source, faults, config, appliances } = this.setting;
    const { equipment = [], nominalVolts } = this.options;
    const supplied = faults.includes('power-cuts') ? withPowerCuts(source) : source;
    return {
      source: changed(supplied, [
        ...(faults.includes('dead-inverter') ? [solarTimes(0)] : []),
        ...(faults.includes('lost-string') ? [solarTimes(2 / 3)] : []),
        ...appliances,
        ...equipment.map((name) => EQUIPMENT[name]),
      ]),
      clamps: new Clamps(this.channels, faults, config, nominalVolts),
    };
  }
}
