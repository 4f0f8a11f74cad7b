import { MINUTE_MS } from '@smart-meter/core/clock';
import { FileError, quoted } from './file-error';
import type { Precision, TimeCell } from './time-cell';

export type DateOrder = 'day_first' | 'month_first';

const EARLIEST_MS = Date.UTC(2000, 0, 1);

/** A column's clock readings, kept in both date orders until the whole file has been seen. */
export class TimeColumn {
  /** The finest that any row has. */
  precision: Precision = 'month';
  /** A row such as `03/06/2019`, whose two readings differ. */
  private twoWay: (TimeCell & { cell: string; line: number }) | undefined;
  private readonly walls: Record<DateOrder, Float64Array>;
  private readonly offsetMinutes: Float32Array;
  private length = 0;
  private readonly ruledOut: Partial<Record<DateOrder, FileError>> = {};

  constructor(
    readonly header: string,
    maxRows: number,
  ) {
    this.walls = { day_first: new Float64Array(maxRows), month_first: new Float64Array(maxRows) };
    this.offsetMinutes = new Float32Array(maxRows);
  }

  add(time: TimeCell, cell: string, line: number) {
    const { dayFirstMs, monthFirstMs, precision } = time;
    if ((dayFirstMs || monthFirstMs) < EARLIEST_MS) {
      throw FileError.at(line, `${quoted(cell)} is before 2000`);
    }
    this.walls.day_first[this.length] = dayFirstMs;
    this.walls.month_first[this.length] = monthFirstMs;
    this.offsetMinutes[this.length++] = time.offsetMs / MINUTE_MS;
    if (precision === 'time' || this.precision === 'month') this.precision = precision;
    if (dayFirstMs === monthFirstMs) return;

    if (dayFirstMs && monthFirstMs) this.twoWay ??= { ...time, cell, line };
    else {
      this.ruledOut[dayFirstMs ? 'month_first' : 'day_first'] ??= FileError.at(
        line,
        `${quoted(cell)} has its day and month the other way round than other rows`,
      );
    }
  }

  /** Undefined while both orders are possible, and give other dates. */
  get order(): DateOrder | undefined {
    if (this.ruledOut.month_first) return 'day_first';
    if (this.ruledOut.day_first) return 'month_first';
    return this.twoWay ? undefined : 'day_first';
  }

  /** The row to show when the order has to be asked for. */
  get doubt() {
    return this.order ? undefined : this.twoWay;
  }

  /** Each row's reading of the clock, as if it were UTC. */
  wallsMs(chosen?: DateOrder) {
    const order = this.order ?? chosen;
    if (!order) {
      const message = 'could begin with the day or the month. Put the year first';
      throw FileError.at(this.twoWay?.line, `${quoted(this.twoWay?.cell ?? '')} ${message}`);
    }
    if (this.ruledOut[order]) throw this.ruledOut[order];
    return this.walls[order].subarray(0, this.length);
  }

  /** From UTC, in milliseconds; NaN where the row does not say. */
  offsetAt(row: number) {
    return (this.offsetMinutes[row] ?? NaN) * MINUTE_MS;
  }
}
