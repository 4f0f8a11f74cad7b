/** Some of the quarter-hour has data. */
export const HAS_DATA = 1;
/** Some of it has none. */
export const HAS_HOLE = 2;
/** Some of its energy is a share of a difference that spans several quarter-hours. */
export const IS_SPREAD = 4;

export const isFull = (flags: number) => (flags & (HAS_DATA | HAS_HOLE)) === HAS_DATA;
export const isMeasured = (flags: number) => flags === HAS_DATA;

export const consumedOf = (importWh: number, exportWh: number, solarWh: number) =>
  Math.max(0, importWh + solarWh - exportWh);

export type QuarterValues = [importWh: number, exportWh: number, solarWh: number, flags: number];

/**
 * The stored format: import, export and solar Wh as 24-bit little-endian numbers, then the flags.
 * A quarter-hour at the highest believable power takes 21 bits.
 */
const QUARTER_BYTES = 10;
const MAX_WH = 0xffffff;
const OFFSET = { importWh: 0, exportWh: 3, solarWh: 6, flags: 9 };

/** The UTC quarter-hours from `start` up to `end`. Those outside it read as having no data. */
export class QuarterSeries {
  private readonly view: DataView;

  constructor(
    readonly start: number,
    readonly end: number,
    readonly bytes: Buffer = Buffer.alloc(Math.max(0, end - start) * QUARTER_BYTES),
  ) {
    this.view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  }

  importWh(quarter: number) {
    return this.readWh(quarter, OFFSET.importWh);
  }

  exportWh(quarter: number) {
    return this.readWh(quarter, OFFSET.exportWh);
  }

  solarWh(quarter: number) {
    return this.readWh(quarter, OFFSET.solarWh);
  }

  consumedWh(quarter: number) {
    return consumedOf(this.importWh(quarter), this.exportWh(quarter), this.solarWh(quarter));
  }

  flags(quarter: number) {
    return this.has(quarter) ? this.view.getUint8(this.positionOf(quarter) + OFFSET.flags) : 0;
  }

  values(quarter: number): QuarterValues {
    const flags = this.flags(quarter);
    return [this.importWh(quarter), this.exportWh(quarter), this.solarWh(quarter), flags];
  }

  add(quarter: number, importWh: number, exportWh: number, solarWh: number, flags: number) {
    const position = this.positionOf(quarter);
    this.addWh(position + OFFSET.importWh, importWh);
    this.addWh(position + OFFSET.exportWh, exportWh);
    this.addWh(position + OFFSET.solarWh, solarWh);
    this.view.setUint8(position + OFFSET.flags, this.flags(quarter) | flags);
  }

  /** Takes over the quarter-hours that both series have. */
  overwriteWith(other: QuarterSeries) {
    const start = Math.max(this.start, other.start);
    const end = Math.min(this.end, other.end);
    if (start >= end) return;
    other.bytes.copy(
      this.bytes,
      this.positionOf(start),
      other.positionOf(start),
      other.positionOf(end),
    );
  }

  private has(quarter: number) {
    return quarter >= this.start && quarter < this.end;
  }

  private positionOf(quarter: number) {
    return (quarter - this.start) * QUARTER_BYTES;
  }

  private addWh(position: number, energyWh: number) {
    const word = this.view.getInt32(position, true);
    const sumWh = (word & MAX_WH) + energyWh;
    if (sumWh < 0 || sumWh > MAX_WH) throw new RangeError(`${sumWh} Wh do not fit a quarter-hour`);
    this.view.setInt32(position, (word & ~MAX_WH) | sumWh, true);
  }

  private readWh(quarter: number, offset: number) {
    if (!this.has(quarter)) return 0;
    return this.view.getInt32(this.positionOf(quarter) + offset, true) & MAX_WH;
  }
}
