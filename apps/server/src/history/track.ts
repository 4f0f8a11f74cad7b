import { QUARTERS_PER_HOUR } from '../calendar/dates';
import {
  COARSE_GRID,
  COARSE_SOLAR,
  HAS_DATA,
  HAS_HOLE,
  IS_GUESSED,
  IS_IMPORTED,
  IS_SPREAD,
  MAX_QUARTER_WH,
  type Quantity,
  type QuarterSeries,
  type Span,
  STARTS_GAP,
  UNKNOWN,
} from '../ledger/quarter-series';
import type { Layer } from './layer-rows';

/** What is known of a quantity in a quarter-hour. */
export const KNOWN = { nothing: 0, guess: 1, part: 2, gapTotal: 3, all: 4 } as const;
/** What a layer did to it. */
const IMPORTED = { no: 0, finely: 1, coarsely: 2 } as const;

export const NEVER = 2 ** 31 - 1;

export const continuesGap = (series: QuarterSeries, quarter: number) =>
  (series.flags(quarter) & (IS_SPREAD | STARTS_GAP)) === IS_SPREAD &&
  (series.flags(quarter - 1) & IS_SPREAD) !== 0;

/** Shares a total out by weight, or evenly without any, in whole Wh that add up. */
function sharesOf(totalWh: number, weights: number[]) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  let [passed, givenWh] = [0, 0];
  return weights.map((weight, index) => {
    passed += totalWeight > 0 ? weight : 1;
    const upToWh = Math.floor((totalWh * passed) / (totalWeight || weights.length));
    const shareWh = (index === weights.length - 1 ? totalWh : upToWh) - givenWh;
    givenWh += shareWh;
    return shareWh;
  });
}

/** One quantity of a stretch of history, while layers fill it. Indexes count from its start. */
export class Track {
  readonly wh: Float64Array;
  readonly known: Uint8Array;
  private readonly imported: Uint8Array;
  /** The revision of the layer that filled a quarter-hour; 0 where the meter's value stands. */
  private readonly source: Int32Array;
  private readonly unknownFlag: number;
  private readonly coarseFlag: number;

  constructor(
    private readonly quantity: Quantity,
    private readonly measured: QuarterSeries,
    /** For each quarter-hour, the revision of the first erasure, or `NEVER`. */
    private readonly firstErasure: Int32Array,
  ) {
    this.unknownFlag = UNKNOWN[quantity];
    this.coarseFlag = quantity === 'solarWh' ? COARSE_SOLAR : COARSE_GRID;
    const { length } = firstErasure;
    this.wh = new Float64Array(length);
    this.known = new Uint8Array(length);
    this.imported = new Uint8Array(length);
    this.source = new Int32Array(length);
    for (let index = 0; index < length; index++) {
      const flags = measured.flags(measured.start + index);
      if (!(flags & HAS_DATA)) continue;
      this.wh[index] = measured[quantity](measured.start + index);
      if (flags & this.unknownFlag) continue;
      if (flags & HAS_HOLE) this.known[index] = KNOWN.part;
      else if (flags & IS_GUESSED) this.known[index] = KNOWN.guess;
      else this.known[index] = flags & IS_SPREAD ? KNOWN.gapTotal : KNOWN.all;
    }
  }

  /** Adds what the registers counted in a span, evenly. */
  count({ start, end }: Span, totalWh: number) {
    const upTo = (quarter: number) => Math.floor((totalWh * (quarter - start)) / (end - start));
    const last = Math.min(end, this.measured.end);
    for (let quarter = Math.max(start, this.measured.start); quarter < last; quarter++) {
      const index = quarter - this.measured.start;
      this.add(index, upTo(quarter + 1) - upTo(quarter));
      this.known[index] = KNOWN.all;
    }
  }

  /**
   * Takes the layers, newest first. `leastWh` is what a quarter-hour is known to hold at least,
   * which a long row gives it before it shares out the rest.
   */
  take(layers: readonly Layer[], leastWh: (index: number) => number = () => 0) {
    if (this.known.includes(KNOWN.gapTotal)) this.shapeGaps(layers);
    this.eachRow(layers, (first, last, rowWh, revision) => {
      const open: number[] = [];
      let remainingWh = rowWh;
      for (let index = first; index < last; index++) {
        if (this.isOpen(index, revision)) {
          open.push(index);
          const keepsPart = this.known[index] === KNOWN.part && !this.isErased(index, revision);
          if (!keepsPart) this.wh[index] = 0;
        }
        remainingWh -= this.wh[index] ?? 0;
      }
      if (open.length > 1) this.fill(open, Math.max(0, remainingWh), leastWh);
      else if (open[0] !== undefined) this.add(open[0], Math.max(0, remainingWh));
      for (const index of open) {
        this.known[index] = KNOWN.all;
        this.source[index] = revision;
        this.imported[index] = importedBy(last - first);
      }
    });
  }

  /** Its flags in one quarter-hour. `ifMeasured` are those that hold where no layer filled it. */
  flagsAt(index: number, lastErasure: number, ifMeasured: number) {
    const [known, source = 0, imported] = [
      this.known[index],
      this.source[index],
      this.imported[index],
    ];
    if (known === KNOWN.nothing || source < lastErasure) return this.unknownFlag;
    return (
      HAS_DATA |
      (source ? 0 : ifMeasured) |
      (known === KNOWN.part ? HAS_HOLE : 0) |
      (imported === IMPORTED.no ? 0 : IS_IMPORTED) |
      (imported === IMPORTED.coarsely ? this.coarseFlag : 0)
    );
  }

  /** Given all flags of the quarter-hour. */
  whAt(index: number, flags: number) {
    return flags & this.unknownFlag ? 0 : Math.min(this.wh[index] ?? 0, MAX_QUARTER_WH);
  }

  private fill(open: number[], totalWh: number, leastWh: (index: number) => number) {
    const lacks = open.map((index) => Math.max(0, leastWh(index) - (this.wh[index] ?? 0)));
    const firstWh = Math.min(totalWh, sumOf(lacks));
    const first = sharesOf(firstWh, lacks);
    const rest = sharesOf(totalWh - firstWh, new Array<number>(open.length).fill(1));
    open.forEach((index, nth) => this.add(index, (first[nth] ?? 0) + (rest[nth] ?? 0)));
  }

  private add(index: number, energyWh: number) {
    this.wh[index] = (this.wh[index] ?? 0) + energyWh;
  }

  /** A row that has no open time to fill tells how the energy of a gap was spread. */
  private shapeGaps(layers: readonly Layer[]) {
    const shape = new Float64Array(this.wh.length);
    this.eachRow(layers, (first, last, rowWh, revision) => {
      const inGap: number[] = [];
      let remainingWh = rowWh;
      for (let index = first; index < last; index++) {
        if (this.isOpen(index, revision)) return;
        if (this.imported[index]) remainingWh -= shape[index] ?? 0;
        else if (this.known[index] === KNOWN.gapTotal) inGap.push(index);
        else remainingWh -= this.wh[index] ?? 0;
      }
      const shares = sharesOf(Math.max(0, remainingWh), new Array<number>(inGap.length).fill(1));
      inGap.forEach((index, nth) => {
        shape[index] = shares[nth] ?? 0;
        this.imported[index] = importedBy(last - first);
      });
    });

    let gap: number[] = [];
    for (let index = 0; index <= this.wh.length; index++) {
      if (gap.length > 0 && !continuesGap(this.measured, this.measured.start + index)) {
        this.reshape(gap, shape);
        gap = [];
      }
      if (this.known[index] === KNOWN.gapTotal) gap.push(index);
    }
  }

  /** The gap keeps its total. Time that no row covers gets what the rows leave of it. */
  private reshape(gap: number[], shape: Float64Array) {
    const covered = gap.filter((index) => this.imported[index]);
    const uncovered = gap.filter((index) => !this.imported[index]);
    if (covered.length === 0) return;
    const totalWh = sumOf(gap.map((index) => this.wh[index] ?? 0));
    const weights = covered.map((index) => shape[index] ?? 0);
    const coveredWh = uncovered.length > 0 ? Math.min(totalWh, sumOf(weights)) : totalWh;
    const shares = [
      ...sharesOf(coveredWh, weights),
      ...sharesOf(totalWh - coveredWh, new Array<number>(uncovered.length).fill(1)),
    ];
    [...covered, ...uncovered].forEach((index, nth) => (this.wh[index] = shares[nth] ?? 0));
  }

  private isErased(index: number, revision: number) {
    return (this.firstErasure[index] ?? NEVER) < revision;
  }

  private isOpen(index: number, revision: number) {
    if (this.source[index]) return false;
    return (this.known[index] ?? 0) < KNOWN.gapTotal || this.isErased(index, revision);
  }

  /** Only the rows that lie wholly inside, since the others' remainders are not known. */
  private eachRow(
    layers: readonly Layer[],
    visit: (first: number, last: number, rowWh: number, revision: number) => void,
  ) {
    for (const { chunks, revision } of layers) {
      for (const { starts, ends, wh } of chunks[this.quantity]) {
        for (let row = 0; row < wh.length; row++) {
          const first = (starts[row] ?? 0) - this.measured.start;
          const last = (ends[row] ?? 0) - this.measured.start;
          if (first >= 0 && last <= this.wh.length) visit(first, last, wh[row] ?? 0, revision);
        }
      }
    }
  }
}

const sumOf = (values: number[]) => values.reduce((sum, value) => sum + value, 0);

const importedBy = (rowQuarters: number) =>
  rowQuarters > QUARTERS_PER_HOUR ? IMPORTED.coarsely : IMPORTED.finely;
