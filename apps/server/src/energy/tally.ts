import type { Coverage, Energy } from '@smart-meter/core/api/energy';
import { type Amount, plus, times } from '../money/amounts';
import type { Rate } from '../money/day-prices';
import { HAS_DATA, IS_SPREAD, isFull, type QuarterSeries } from '../ledger/quarter-series';

/** A sum of quarter-hours. */
export class Tally {
  consumedWh = 0;
  solarWh = 0;
  importWh = 0;
  exportWh = 0;
  quartersWithData = 0;
  fullQuarters = 0;
  spreadQuarters = 0;
  cost: Amount = 0;
  earnings: Amount = 0;
  solarUsedSavings: Amount = 0;

  get savings(): Amount {
    return plus(this.solarUsedSavings, this.earnings);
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
    this.addMoney(
      times(rate.importRate, importWh),
      times(rate.exportRate, exportWh),
      times(rate.importRate, solarWh - exportWh),
    );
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
    this.addMoney(other.cost, other.earnings, other.solarUsedSavings);
    return this;
  }

  coverage(expectedQuarters: number): Coverage {
    if (this.quartersWithData === 0) return 'none';
    if (this.fullQuarters < expectedQuarters) return 'partial';
    return this.spreadQuarters > 0 ? 'estimated' : 'measured';
  }

  private addMoney(cost: Amount, earnings: Amount, solarUsedSavings: Amount) {
    this.cost = plus(this.cost, cost);
    this.earnings = plus(this.earnings, earnings);
    this.solarUsedSavings = plus(this.solarUsedSavings, solarUsedSavings);
  }
}
