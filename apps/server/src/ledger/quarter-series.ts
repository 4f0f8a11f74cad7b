/** Some of the quarter-hour has data. */
export const HAS_DATA = 1;
/** Some of it has none. */
export const HAS_HOLE = 2;
/** Some of its energy is a share of a difference that spans several quarter-hours. */
export const IS_SPREAD = 4;
/** The first quarter-hour of such a difference. */
export const STARTS_GAP = 8;
/** Beside `HAS_DATA`: this quantity is not known, and reads as 0. */
export const UNKNOWN_IMPORT = 16;
export const UNKNOWN_EXPORT = 32;
export const UNKNOWN_SOLAR = 64;
/** Beside `IS_SPREAD`: the step was doubted, and the site's last power stands in for it. */
export const IS_GUESSED = 128;

// These are never stored. Imports and corrections add them as the series is read.
export const IS_IMPORTED = 256;
/** From a row longer than an hour: the row's total is known, but not its hours. */
export const COARSE_GRID = 512;
export const COARSE_SOLAR = 1024;
export const IS_COARSE = COARSE_GRID | COARSE_SOLAR;
/** Measured while the clamps were in doubt. */
export const IS_SUSPECT = 2048;

export const QUANTITIES = ['importWh', 'exportWh', 'solarWh'] as const;
export type Quantity = (typeof QUANTITIES)[number];
export const UNKNOWN: Record<Quantity, number> = {
  importWh: UNKNOWN_IMPORT,
  exportWh: UNKNOWN_EXPORT,
  solarWh: UNKNOWN_SOLAR,
};

/** UTC quarter-hours from `start` up to, but without, `end`. */
export interface Span {
  start: number;
  end: number;
}

export const overlaps = (one: Span, other: Span) => one.start < other.end && other.start < one.end;

export const isFull = (flags: number) => (flags & (HAS_DATA | HAS_HOLE)) === HAS_DATA;
export const isMeasured = (flags: number) => flags === HAS_DATA;

export const consumedOf = (importWh: number, exportWh: number, solarWh: number) =>
  Math.max(0, importWh + solarWh - exportWh);

export type QuarterValues = [
  importWh: number,
  exportWh: number,
  solarWh: number,
  flags: number,
  deficitWh?: number,
];

/**
 * The stored format: import, export and solar Wh as 24-bit little-endian numbers, then a byte of
 * flags. A quarter-hour at the highest believable power takes 21 bits.
 */
export const QUARTER_BYTES = 10;
export const MAX_QUARTER_WH = 0xffffff;
const STORED_FLAGS = 0xff;
const OFFSET = { importWh: 0, exportWh: 3, solarWh: 6, flags: 9 };

/** The UTC quarter-hours from `start` up to `end`. Those outside it read as having no data. */
export class QuarterSeries {
  private readonly view: DataView;
  /** The flags that are not stored. A series that was only measured has none. */
  private marks: Uint16Array | undefined;
  /** By how much export passed import and solar in parts of a quarter-hour. Few have any. */
  deficits: Map<number, number> | undefined;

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
    const exportWh = this.exportWh(quarter) - this.deficitWh(quarter);
    return consumedOf(this.importWh(quarter), exportWh, this.solarWh(quarter));
  }

  deficitWh(quarter: number) {
    return this.deficits?.get(quarter) ?? 0;
  }

  flags(quarter: number) {
    if (!this.has(quarter)) return 0;
    const stored = this.view.getUint8(this.positionOf(quarter) + OFFSET.flags);
    return stored | (this.marks?.[quarter - this.start] ?? 0);
  }

  values(quarter: number): QuarterValues {
    const flags = this.flags(quarter);
    return [
      this.importWh(quarter),
      this.exportWh(quarter),
      this.solarWh(quarter),
      flags,
      this.deficitWh(quarter),
    ];
  }

  add(
    quarter: number,
    importWh: number,
    exportWh: number,
    solarWh: number,
    flags: number,
    deficitWh = 0,
  ) {
    const position = this.positionOf(quarter);
    if (deficitWh > 0) this.addDeficit(quarter, deficitWh);
    this.addWh(position + OFFSET.importWh, importWh);
    this.addWh(position + OFFSET.exportWh, exportWh);
    this.addWh(position + OFFSET.solarWh, solarWh);
    const merged = this.flags(quarter) | flags;
    this.view.setUint8(position + OFFSET.flags, merged & STORED_FLAGS);
    if (merged <= STORED_FLAGS) return;
    this.marks ??= new Uint16Array(this.end - this.start);
    this.marks[quarter - this.start] = merged & ~STORED_FLAGS;
  }

  addDeficit(quarter: number, deficitWh: number) {
    if (!this.has(quarter)) return;
    (this.deficits ??= new Map()).set(quarter, this.deficitWh(quarter) + deficitWh);
  }

  /** Takes over what is stored of the quarter-hours that both series have. */
  overwriteWith(other: QuarterSeries) {
    const start = Math.max(this.start, other.start);
    const end = Math.min(this.end, other.end);
    if (start >= end) return;
    this.deficits?.forEach((_, quarter, all) => other.has(quarter) && all.delete(quarter));
    other.deficits?.forEach((deficitWh, quarter) => this.addDeficit(quarter, deficitWh));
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
    const sumWh = (word & MAX_QUARTER_WH) + energyWh;
    if (sumWh < 0 || sumWh > MAX_QUARTER_WH)
      throw new RangeError(`${sumWh} Wh do not fit a quarter-hour`);
    this.view.setInt32(position, (word & ~MAX_QUARTER_WH) | sumWh, true);
  }

  private readWh(quarter: number, offset: number) {
    if (!this.has(quarter)) return 0;
    return this.view.getInt32(this.positionOf(quarter) + offset, true) & MAX_QUARTER_WH;
  }
}
