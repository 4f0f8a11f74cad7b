import { QUARTERS_PER_HOUR } from '../calendar/dates';
import type { DaySchedule, Schedule } from './schedule';

/** A series' price of one Wh in a UTC quarter-hour, or NaN. */
export type SeriesRates = (quarter: number) => number;
export const NO_SERIES: SeriesRates = () => NaN;

/** One quarter-hour, as a bill sees it. */
export interface Flows {
  importWh: number;
  exportWh: number;
  solarWh: number;
  /** What would be bought without solar. NaN where that is not known: both bills then get the same. */
  loadWh: number;
  /** False for energy that was spread, which has lost its shape. */
  setsPeak: boolean;
}

/** Counts one local day's quarter-hours, in their order, into a row of usage. */
export class DayMeter {
  lacksSeriesPrices = false;
  private readonly withSolar: HalfMeter;
  private readonly withoutSolar: HalfMeter;

  constructor(
    private readonly schedule: Schedule,
    day: number,
    private readonly seriesRates: SeriesRates,
    readonly row: Float64Array = new Float64Array(2 * schedule.halfWidth),
    at = 0,
  ) {
    const today = schedule.on(day);
    this.withSolar = new HalfMeter(schedule, today, row, at);
    this.withoutSolar = new HalfMeter(schedule, today, row, at + schedule.halfWidth);
  }

  /** `slot` is the time on the wall clock. */
  add(quarter: number, slot: number, { importWh, exportWh, solarWh, loadWh, setsPeak }: Flows) {
    const { series, metering } = this.schedule.counting;
    const rate = series ? seriesRateAt(this.schedule, this.seriesRates, quarter, slot) : NaN;
    if (series && Number.isNaN(rate)) this.lacksSeriesPrices = true;

    const isKnown = !Number.isNaN(loadWh);
    const isGross = isKnown && metering === 'gross';
    const boughtWh = isGross ? importWh + solarWh - exportWh : importWh;
    this.withSolar.add(quarter, slot, boughtWh, isGross ? solarWh : exportWh, rate, setsPeak);
    if (isKnown) this.withoutSolar.add(quarter, slot, loadWh, 0, rate, setsPeak);
    else this.withoutSolar.add(quarter, slot, importWh, exportWh, rate, setsPeak);
  }
}

/** An hour that is netted as one has one price: the mean of its quarter-hours'. */
export function seriesRateAt(
  schedule: Schedule,
  rates: SeriesRates,
  quarter: number,
  slot: number,
) {
  if (schedule.counting.metering !== 'hour') return rates(quarter);
  const first = quarter - (slot % QUARTERS_PER_HOUR);
  return Math.round((rates(first) + rates(first + 1) + rates(first + 2) + rates(first + 3)) / 4);
}

class HalfMeter {
  private hour = NaN;
  private hourNetWh = 0;
  private soldTodayWh = 0;
  /** For each demand charge: the first quarter-hour of the block in progress, and its Wh. */
  private readonly blocks: { start: number; energyWh: number; quarters: number }[];

  constructor(
    private readonly schedule: Schedule,
    private readonly today: DaySchedule,
    private readonly row: Float64Array,
    private readonly at: number,
  ) {
    this.blocks = schedule.counting.demand.map(({ minutes }) => ({
      start: NaN,
      energyWh: 0,
      quarters: minutes / 15,
    }));
  }

  add(quarter: number, slot: number, inWh: number, outWh: number, rate: number, setsPeak: boolean) {
    if (setsPeak && this.blocks.length > 0) this.notePeaks(quarter, slot, inWh);
    if (this.schedule.counting.metering !== 'hour') return this.count(slot, inWh, outWh, rate);

    // A quarter-hour counts the change that it makes to its hour's net, which may be negative.
    const hour = quarter - (slot % QUARTERS_PER_HOUR);
    const beforeWh = hour === this.hour ? this.hourNetWh : 0;
    const afterWh = beforeWh + inWh - outWh;
    this.hour = hour;
    this.hourNetWh = afterWh;
    const boughtWh = Math.max(0, afterWh) - Math.max(0, beforeWh);
    this.count(slot, boughtWh, boughtWh - (afterWh - beforeWh), rate);
  }

  private count(slot: number, boughtWh: number, soldWh: number, rate: number) {
    const { seriesRegister, seriesValues, counting } = this.schedule;
    const band = this.today.bands[slot] ?? 0;
    const hasRate = !Number.isNaN(rate);
    this.increase(2 * (hasRate ? seriesRegister : band), boughtWh);
    if (hasRate) this.increase(seriesValues, rate * boughtWh);
    if (soldWh === 0) return;

    const sellsAtSeries = hasRate && counting.series?.sells;
    if (sellsAtSeries) this.increase(seriesValues + 1, rate * soldWh);
    const register = sellsAtSeries ? seriesRegister : band;
    this.increase(2 * register + 1, soldWh);
    if (counting.exportLimitsWh.length > 0) this.moveUpExportTiers(register, soldWh);
  }

  private moveUpExportTiers(register: number, soldWh: number) {
    const { firstExportTier, counting } = this.schedule;
    const beforeWh = this.soldTodayWh;
    const afterWh = (this.soldTodayWh += soldWh);
    counting.exportLimitsWh.forEach((limitWh, index) => {
      const aboveWh = Math.max(0, afterWh - limitWh) - Math.max(0, beforeWh - limitWh);
      const below = index === 0 ? register : firstExportTier + index - 1;
      this.increase(2 * below + 1, -aboveWh);
      this.increase(2 * (firstExportTier + index) + 1, aboveWh);
    });
  }

  private notePeaks(quarter: number, slot: number, energyWh: number) {
    const { row, blocks } = this;
    for (let index = 0; index < blocks.length; index++) {
      const block = blocks[index];
      if (!block || !this.today.demand[index]?.[slot]) continue;
      const start = quarter - (slot % block.quarters);
      block.energyWh = (start === block.start ? block.energyWh : 0) + Math.max(0, energyWh);
      block.start = start;
      const position = this.at + this.schedule.peaks + index;
      const meanW = (block.energyWh * QUARTERS_PER_HOUR) / block.quarters;
      if (meanW > (row[position] ?? 0)) row[position] = meanW;
    }
  }

  private increase(position: number, by: number) {
    this.row[this.at + position] = (this.row[this.at + position] ?? 0) + by;
  }
}
