import type { Coverage, Energy } from '@smart-meter/core/api/energy';
import {
  HAS_DATA,
  IS_SPREAD,
  IS_SUSPECT,
  isFull,
  type QuarterSeries,
  UNKNOWN_EXPORT,
  UNKNOWN_IMPORT,
  UNKNOWN_SOLAR,
} from '../ledger/quarter-series';

export const ANY_UNKNOWN = UNKNOWN_IMPORT | UNKNOWN_EXPORT | UNKNOWN_SOLAR;
/** Such a quarter-hour does not tell what solar did. */
export const IS_DOUBTED = ANY_UNKNOWN | IS_SUSPECT;

// Marks beyond the flags of a quarter-hour.
export const UNKNOWN_LOAD = 1 << 16;
export const LACKS_SERIES_PRICES = 1 << 17;
/** Coarse energy under prices that depend on the time. */
export const TIMES_ESTIMATED = 1 << 18;

export const TALLY_COLUMNS = 14;

/** A sum of quarter-hours. */
export class Tally {
  consumedWh = 0;
  solarWh = 0;
  importWh = 0;
  exportWh = 0;
  quartersWithData = 0;
  fullQuarters = 0;
  spreadQuarters = 0;
  /** The part of the above that is doubted. */
  doubtedConsumedWh = 0;
  doubtedSolarWh = 0;
  doubtedExportWh = 0;
  doubtedFullQuarters = 0;
  suspectSolarWh = 0;
  /** The flags that any of its quarter-hours has, and those that any lacks. */
  marks = 0;
  lackedMarks = 0;

  get energy(): Energy {
    const { consumedWh, solarWh, importWh, exportWh } = this;
    return { consumedWh, solarWh, importWh, exportWh };
  }

  hasAny(marks: number) {
    return (this.marks & marks) !== 0;
  }

  /** Whether all of its quarter-hours have one mark. */
  hasOnly(mark: number) {
    return (this.marks & ~this.lackedMarks & mark) !== 0;
  }

  addQuarter(series: QuarterSeries, quarter: number) {
    const flags = series.flags(quarter);
    if (!(flags & HAS_DATA)) return this;
    const [importWh, exportWh] = [series.importWh(quarter), series.exportWh(quarter)];
    const solarWh = series.solarWh(quarter);
    return this.addFlows({ importWh, exportWh, solarWh }, series.consumedWh(quarter), flags);
  }

  addFlows(flows: Omit<Energy, 'consumedWh'>, knownConsumedWh: number, flags: number) {
    const marks = flags & ANY_UNKNOWN ? flags | UNKNOWN_LOAD : flags;
    const consumedWh = flags & ANY_UNKNOWN ? 0 : knownConsumedWh;
    const full = isFull(flags) ? 1 : 0;
    this.consumedWh += consumedWh;
    this.solarWh += flows.solarWh;
    this.importWh += flows.importWh;
    this.exportWh += flows.exportWh;
    this.quartersWithData++;
    this.fullQuarters += full;
    if (flags & IS_SPREAD) this.spreadQuarters++;
    this.marks |= marks;
    this.lackedMarks |= ~marks;
    if (!(flags & IS_DOUBTED)) return this;
    this.doubtedConsumedWh += consumedWh;
    this.doubtedSolarWh += flows.solarWh;
    this.doubtedExportWh += flows.exportWh;
    this.doubtedFullQuarters += full;
    if (flags & IS_SUSPECT) this.suspectSolarWh += flows.solarWh;
    return this;
  }

  add(other: Tally) {
    return this.addRow(other.toRow(), 0);
  }

  /** As a roll-up stores it. */
  toRow() {
    return [
      this.consumedWh,
      this.solarWh,
      this.importWh,
      this.exportWh,
      this.quartersWithData,
      this.fullQuarters,
      this.spreadQuarters,
      this.doubtedConsumedWh,
      this.doubtedSolarWh,
      this.doubtedExportWh,
      this.doubtedFullQuarters,
      this.suspectSolarWh,
      this.marks,
      this.lackedMarks,
    ];
  }

  addRow(row: ArrayLike<number>, at: number) {
    this.consumedWh += row[at++] ?? 0;
    this.solarWh += row[at++] ?? 0;
    this.importWh += row[at++] ?? 0;
    this.exportWh += row[at++] ?? 0;
    this.quartersWithData += row[at++] ?? 0;
    this.fullQuarters += row[at++] ?? 0;
    this.spreadQuarters += row[at++] ?? 0;
    this.doubtedConsumedWh += row[at++] ?? 0;
    this.doubtedSolarWh += row[at++] ?? 0;
    this.doubtedExportWh += row[at++] ?? 0;
    this.doubtedFullQuarters += row[at++] ?? 0;
    this.suspectSolarWh += row[at++] ?? 0;
    this.marks |= row[at++] ?? 0;
    this.lackedMarks |= row[at] ?? 0;
    return this;
  }

  coverage(expectedQuarters: number): Coverage {
    if (this.quartersWithData === 0) return 'none';
    if (this.fullQuarters < expectedQuarters) return 'partial';
    return this.spreadQuarters > 0 ? 'estimated' : 'measured';
  }
}
