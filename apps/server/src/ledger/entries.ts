import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { Quantity } from './quarter-series';

/** A log entry as the ledger needs it. A register that could not be read is null. */
export interface Entry extends Record<Quantity, number | null> {
  ts: number;
  epoch: number;
  /** On a boot entry: when the supply went. */
  offAt?: number;
}

export type Energy = Record<Quantity, number>;

export const NO_ENERGY: Energy = { importWh: 0, exportWh: 0, solarWh: 0 };

export const energyBy = (whOf: (quantity: Quantity) => number): Energy => ({
  importWh: whOf('importWh'),
  exportWh: whOf('exportWh'),
  solarWh: whOf('solarWh'),
});

/** 0 if either end could not be read. */
export const riseOf = (from: number | null, to: number | null) =>
  from === null || to === null ? 0 : to - from;

/** The way from one entry to a later one. */
export class Step {
  readonly rise: Energy;
  readonly ms: number;
  /** The registers went on counting: none fell, and none restarted. */
  readonly isForward: boolean;
  /** That of the register which rose most. */
  readonly powerW: number;

  constructor(
    readonly from: Entry,
    readonly to: Entry,
  ) {
    const importWh = riseOf(from.importWh, to.importWh);
    const exportWh = riseOf(from.exportWh, to.exportWh);
    const solarWh = riseOf(from.solarWh, to.solarWh);
    this.rise = { importWh, exportWh, solarWh };
    this.ms = to.ts - from.ts;
    this.isForward = from.epoch === to.epoch && Math.min(importWh, exportWh, solarWh) >= 0;
    this.powerW = this.powerWOf(Math.max(importWh, exportWh, solarWh));
  }

  /** Over a quarter-hour at least, since a site's peak is that of its quarter-hours. */
  powerWOf(energyWh: number) {
    return Math.round((energyWh * HOUR_MS) / Math.max(this.ms, QUARTER_HOUR_MS));
  }
}
