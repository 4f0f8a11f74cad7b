import type { Reading } from '@smart-meter/core/link/meter-link';
import { defaultMeterConfig, type Channels, type MeterConfig } from '@smart-meter/core/meter';
import { DEFAULT_SOLAR_PEAK_W, household } from '../sources/household';
import type { PowerSource } from '../sources/power-source';
import type { Place } from '../sources/sun';
import { Clamps, type WiringFault } from './clamps';
import type { LinkIdentity } from './identity';
import { blankFlash, RegisterLog, type Flash } from './register-log';

export interface MetrologyOptions {
  identity: Omit<LinkIdentity, 'ingestKey'>;
  /** By default a household at `place`, seeded by the serial. */
  source?: PowerSource;
  place?: Place;
  faults?: readonly WiringFault[];
  /** In force until the server sends its own. */
  config?: MeterConfig;
  /** Fills the log as if the meter had been measuring since this instant. */
  historyFrom?: number;
  /** Goes on from a saved flash, as if the meter had kept measuring since it was saved. */
  flash?: Flash;
}

function homeFor({ identity, place, faults = [] }: MetrologyOptions) {
  const hasPanels = identity.channels === 6 || faults.includes('unmetered-solar');
  const solarPeakW = hasPanels ? DEFAULT_SOLAR_PEAK_W : 0;
  return household({ seed: identity.serial, solarPeakW, ...place });
}

/** The measuring half of a meter: from a site's power to readings and log entries. */
export class Metrology {
  readonly log: RegisterLog;
  source: PowerSource;
  config: MeterConfig;
  private readonly channels: Channels;
  private faults: readonly WiringFault[];
  private clamps: Clamps;
  private hasHistoryToCount: boolean;

  constructor(options: MetrologyOptions, now: number) {
    this.channels = options.identity.channels;
    this.source = options.source ?? homeFor(options);
    this.config = options.config ?? defaultMeterConfig(this.channels);
    this.faults = options.faults ?? [];
    this.clamps = new Clamps(this.channels, this.faults, this.config.invert);
    this.log = new RegisterLog(options.flash ?? blankFlash(options.historyFrom ?? now));
    this.hasHistoryToCount = (options.flash ?? options.historyFrom) !== undefined;
  }

  powerOn(now: number) {
    if (!this.hasHistoryToCount) this.log.bootAt(now);
    this.hasHistoryToCount = false;
    this.countUpTo(now);
  }

  /** Returns whether that added to the log. */
  countUpTo(ts: number) {
    const { lastSeq } = this.log;
    this.log.countUpTo(ts, this.source, this.clamps, this.config.netting);
    return this.log.lastSeq > lastSeq;
  }

  rewire({ faults = this.faults, config = this.config }) {
    this.faults = faults;
    this.config = config;
    this.clamps = new Clamps(this.channels, faults, config.invert);
  }

  /** The power at the instant last counted, or nothing while the site has no supply. */
  reading(): Reading | undefined {
    const ts = this.log.flash.countedUpTo;
    const power = this.source.instantAt?.(ts) ?? this.source.spanAt(ts).power;
    if (!power) return undefined;
    const { grid, solar } = this.clamps.measure(power);
    return {
      type: 'reading',
      ts,
      grid,
      ...(solar.length > 0 && { solar }),
      ...this.clamps.electrical(power, ts),
      ...this.log.registers,
    };
  }
}
