import type { PriceHistory } from '../tariffs/price-history';
import { type DayRange, overlapOf } from './calendar/dates';
import type { ZoneCalendar } from './calendar/zone-calendar';
import {
  consumedOf,
  HAS_DATA,
  IS_SPREAD,
  isFull,
  type QuarterSeries,
} from './ledger/quarter-series';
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
        const { start, slots } = calendar.day(day);
        if (start >= series.end) break;
        slots.forEach((slot, index) =>
          rollup.book(day, prices.bandAt(day, slot), series, start + index),
        );
      }
    }
    return rollup;
  }

  /** Adds the days of `range` that lie in this month. The bands must be those it was made with. */
  addTo(tally: Tally, range: DayRange, history: PriceHistory) {
    const { view } = this;
    for (const span of history.spansOf(overlapOf(range, this.days))) {
      for (let day = span.from; day < span.to; day++) {
        const position = this.positionOf(day);
        tally.consumedWh += view.getUint32(position + DAY.consumedWh, true);
        tally.quartersWithData += view.getUint8(position + DAY.withData);
        tally.fullQuarters += view.getUint8(position + DAY.full);
        tally.spreadQuarters += view.getUint8(position + DAY.spread);
      }
      span.prices.rates.forEach((rate, band) => {
        const offset = DAY.bands + band * BAND.bytes;
        tally.addEnergy(
          this.sumWh(span, offset + BAND.importWh),
          this.sumWh(span, offset + BAND.exportWh),
          this.sumWh(span, offset + BAND.solarWh),
          rate,
        );
      });
    }
  }

  solarWhOn(day: number) {
    let solarWh = 0;
    for (let offset = DAY.bands; offset < this.dayBytes; offset += BAND.bytes) {
      solarWh += this.view.getUint32(this.positionOf(day) + offset + BAND.solarWh, true);
    }
    return solarWh;
  }

  private book(day: number, band: number, series: QuarterSeries, quarter: number) {
    const flags = series.flags(quarter);
    if (!(flags & HAS_DATA)) return;
    const importWh = series.importWh(quarter);
    const exportWh = series.exportWh(quarter);
    const solarWh = series.solarWh(quarter);
    const position = this.positionOf(day);
    const bandPosition = position + DAY.bands + band * BAND.bytes;
    this.addWh(position + DAY.consumedWh, consumedOf(importWh, exportWh, solarWh));
    this.addWh(bandPosition + BAND.importWh, importWh);
    this.addWh(bandPosition + BAND.exportWh, exportWh);
    this.addWh(bandPosition + BAND.solarWh, solarWh);
    this.count(position + DAY.withData);
    if (isFull(flags)) this.count(position + DAY.full);
    if (flags & IS_SPREAD) this.count(position + DAY.spread);
  }

  private positionOf(day: number) {
    return (day - this.days.from) * this.dayBytes;
  }

  private addWh(position: number, energyWh: number) {
    this.view.setUint32(position, this.view.getUint32(position, true) + energyWh, true);
  }

  private count(position: number) {
    this.view.setUint8(position, this.view.getUint8(position) + 1);
  }

  private sumWh({ from, to }: DayRange, offset: number) {
    let sumWh = 0;
    for (let day = from; day < to; day++) {
      sumWh += this.view.getUint32(this.positionOf(day) + offset, true);
    }
    return sumWh;
  }
}
