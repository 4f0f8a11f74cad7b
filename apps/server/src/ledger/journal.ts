import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../calendar/dates';
import type { Energy } from './entries';
import { type Quantity, QuarterSeries, type QuarterValues } from './quarter-series';
import { book, type Booking, hole } from './spread';

/** Energy that the registers show and the quarter-hours do not hold. */
export interface SetAside extends Energy {
  fromMs: number;
  toMs: number;
  /** A `jump` was doubted. The others are the rise of a register while it could not be read. */
  cause: 'jump' | Quantity;
  isCounted: 0 | 1;
}

/** What to write in place of all that is stored from `fromMs` on. */
export class Journal {
  /** The earliest time to which this one, and not the one it is a copy of, was taken back. */
  rewoundToMs = Infinity;

  constructor(
    public fromMs: number,
    /** What the first quarter-hour holds up to `fromMs`. */
    private carry: QuarterValues,
    readonly bookings: Booking[] = [],
    readonly setAside: SetAside[] = [],
  ) {}

  copy() {
    return new Journal(this.fromMs, this.carry, [...this.bookings], [...this.setAside]);
  }

  /** Takes back everything after an earlier entry. */
  rewind(toMs: number, carry: QuarterValues) {
    this.rewoundToMs = Math.min(this.rewoundToMs, toMs);
    for (const list of [this.bookings, this.setAside]) {
      while ((list.at(-1)?.toMs ?? toMs) > toMs) list.pop();
    }
    if (toMs >= this.fromMs) return;
    [this.fromMs, this.carry] = [toMs, carry];
    this.bookings.length = 0;
  }

  /** The quarter-hours through that of the newest entry. */
  quartersUntil(headMs: number) {
    const series = new QuarterSeries(quarterAt(this.fromMs), quarterAt(headMs) + 1);
    series.add(series.start, ...this.carry);
    for (const booking of this.bookings) book(series, booking);
    book(series, hole(headMs, series.end * QUARTER_HOUR_MS));
    return series;
  }
}
