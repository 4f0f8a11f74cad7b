import type { DayPrices } from '../money/day-prices';
import type { PriceHistory } from '../money/price-history';
import { type DayRange, overlapOf } from '../calendar/dates';
import type { LocalDay, ZoneCalendar } from '../calendar/zone-calendar';
import {
  consumedOf,
  HAS_DATA,
  IS_SPREAD,
  isFull,
  type QuarterSeries,
} from '../ledger/quarter-series';
import type { Tally } from './tally';

/**
 * The stored format, for each day: consumed Wh, three counts of quarter-hours in a byte each and a
 * spare byte, then import, export and solar Wh for each price band. Wh are 32-bit little-endian.
 */
const DAY = { consumedWh: 0, withData: 4, full: 5, spread: 6, bands: 8 };
const BAND = { importWh: 0, exportWh: 4, solarWh: 8, bytes: 12 };

/** Whole Wh for each local day of a month and each price band. It holds no money. */
export class MonthRollup {
  private readonly view: DataView;
  private readonly dayBytes: number;

  constructor(
    readonly days: DayRange,
    readonly bytes: Buffer,
  ) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    this.dayBytes = bytes.length / (days.to - days.from);
  }

  static of(days: DayRange, series: QuarterSeries, calendar: ZoneCalendar, history: PriceHistory) {
    const spans = history.spansOf(days);
    const bandCount = Math.max(...spans.map(({ prices }) => prices.rates.length));
    const bytes = Buffer.alloc((days.to - days.from) * (DAY.bands + bandCount * BAND.bytes));
    const rollup = new MonthRollup(days, bytes);
    for (const { from, to, prices } of spans) {
      for (let day = from; day < to; day++) {
        const local = calendar.day(day);
        if (local.start >= series.end) break;
        rollup.book(day, local, prices, series);
      }
    }
    return rollup;
  }

  /** Adds the days of `range` that lie in this month. The bands must be those it was made with. */
  addTo(tally: Tally, range: DayRange, history: PriceHistory) {
    for (const { from, to, prices } of history.spansOf(overlapOf(range, this.days))) {
      this.addAlike(tally, this.positionOf(from), this.positionOf(to), prices);
    }
  }

  solarWhOn(day: number) {
    let solarWh = 0;
    for (let offset = DAY.bands; offset < this.dayBytes; offset += BAND.bytes) {
      solarWh += this.view.getUint32(this.positionOf(day) + offset + BAND.solarWh, true);
    }
    return solarWh;
  }

  /** Adds the days between two positions, which all have the same prices. */
  private addAlike(tally: Tally, start: number, end: number, { rates }: DayPrices) {
    const { view, dayBytes } = this;
    for (let position = start; position < end; position += dayBytes) {
      tally.consumedWh += view.getUint32(position + DAY.consumedWh, true);
      tally.quartersWithData += view.getUint8(position + DAY.withData);
      tally.fullQuarters += view.getUint8(position + DAY.full);
      tally.spreadQuarters += view.getUint8(position + DAY.spread);
    }
    for (let band = 0; band < rates.length; band++) {
      let importWh = 0;
      let exportWh = 0;
      let solarWh = 0;
      const first = start + DAY.bands + band * BAND.bytes;
      for (let position = first; position < end; position += dayBytes) {
        importWh += view.getUint32(position + BAND.importWh, true);
        exportWh += view.getUint32(position + BAND.exportWh, true);
        solarWh += view.getUint32(position + BAND.solarWh, true);
      }
      tally.addEnergy(importWh, exportWh, solarWh, rates[band]);
    }
  }

  private book(day: number, { start, slots }: LocalDay, prices: DayPrices, series: QuarterSeries) {
    const position = this.positionOf(day);
    const bands = prices.bandsOn(day);
    let [consumedWh, withData, full, spread] = [0, 0, 0, 0];
    for (let index = 0; index < slots.length; index++) {
      const quarter = start + index;
      const flags = series.flags(quarter);
      if (!(flags & HAS_DATA)) continue;
      const importWh = series.importWh(quarter);
      const exportWh = series.exportWh(quarter);
      const solarWh = series.solarWh(quarter);
      const bandPosition = position + DAY.bands + (bands[slots[index] ?? 0] ?? 0) * BAND.bytes;
      this.addWh(bandPosition + BAND.importWh, importWh);
      this.addWh(bandPosition + BAND.exportWh, exportWh);
      this.addWh(bandPosition + BAND.solarWh, solarWh);
      consumedWh += consumedOf(importWh, exportWh, solarWh);
      withData++;
      if (isFull(flags)) full++;
      if (flags & IS_SPREAD) spread++;
    }
    this.addWh(position + DAY.consumedWh, consumedWh);
    this.view.setUint8(position + DAY.withData, withData);
    this.view.setUint8(position + DAY.full, full);
    this.view.setUint8(position + DAY.spread, spread);
  }

  private positionOf(day: number) {
    return (day - this.days.from) * this.dayBytes;
  }

  private addWh(position: number, energyWh: number) {
    this.view.setUint32(position, this.view.getUint32(position, true) + energyWh, true);
  }
}
