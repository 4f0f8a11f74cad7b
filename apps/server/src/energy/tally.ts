import type { Coverage, Energy } from '@smart-meter/core/api/energy';
import type { Amount } from '../tariffs/amounts';
import type { Rate } from '../tariffs/day-prices';
import { HAS_DATA, IS_SPREAD, isFull, type QuarterSeries } from './ledger/quarter-series';

/** A sum of quarter-hours. */
export class Tally {
  consumedWh = 0;
  solarWh = 0;
  importWh = 0;
  exportWh = 0;
  quartersWithData = 0;
  fullQuarters = 0;
  spreadQuarters = 0;
  cost: Amount = 0n;
  earnings: Amount = 0n;
  solarUsedSavings: Amount = 0n;

  get savings(): Amount {
    return this.solarUsedSavings + this.earnings;
  }

  get energy(): Energy {
    const { consumedWh, solarWh, importWh, exportWh } = this;
    return { consumedWh, solarWh, importWh, exportWh };
  }

  /** The money formulas are linear, so all energy of one rate may be added at once. */
  addEnergy(importWh: number, exportWh: number, solarWh: number, rate?: Rate) {
    this.importWh += importWh;
    this.exportWh += exportWh;
    this.solarWh += solarWh;
    if (!rate) return;
    this.cost += BigInt(importWh) * rate.importRate;
    this.earnings += BigInt(exportWh) * rate.exportRate;
    this.solarUsedSavings += BigInt(solarWh - exportWh) * rate.importRate;
  }

  addQuarter(series: QuarterSeries, quarter: number, rate?: Rate) {
    const flags = series.flags(quarter);
    if (!(flags & HAS_DATA)) return this;
    this.addEnergy(
      series.importWh(quarter),
      series.exportWh(quarter),
      series.solarWh(quarter),
      rate,
    );
    this.consumedWh += series.consumedWh(quarter);
    this.quartersWithData++;
    if (isFull(flags)) this.fullQuarters++;
    if (flags & IS_SPREAD) this.spreadQuarters++;
    return this;
  }

  add(other: Tally) {
    this.addEnergy(other.importWh, other.exportWh, other.solarWh);
    this.consumedWh += other.consumedWh;
    this.quartersWithData += other.quartersWithData;
    this.fullQuarters += other.fullQuarters;
    this.spreadQuarters += other.spreadQuarters;
    this.cost += other.cost;
    this.earnings += other.earnings;
    this.solarUsedSavings += other.solarUsedSavings;
    return this;
  }

  coverage(expectedQuarters: number): Coverage {
    if (this.quartersWithData === 0) return 'none';
    if (this.fullQuarters < expectedQuarters) return 'partial';
    return this.spreadQuarters > 0 ? 'estimated' : 'measured';
  }
}
