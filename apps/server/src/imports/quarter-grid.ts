import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { inTurns } from '@smart-meter/tables/instants';

import { MAX_ROW_QUARTERS } from '../history/layers';

const ORIGIN = Date.UTC(1999, 11, 30) / QUARTER_HOUR_MS;

const STARTS = 1;
/** The quarter-hour belongs to the interval of the one before it. */
const CONTINUES = 2;

/** One quantity's energy, added in any order and from any intervals, on the grid of quarter-hours. */
export class QuarterGrid {
  private readonly energyWh: Float64Array;
  private readonly marks: Uint8Array;
  private first = Infinity;
  private end = 0;

  /** Its memory is taken from the system only where it is written. */
  constructor(untilMs: number) {
    const length = Math.ceil(untilMs / QUARTER_HOUR_MS) - ORIGIN + 1;
    this.energyWh = new Float64Array(length);
    this.marks = new Uint8Array(length);
  }

  add(startMs: number, endMs: number, energyWh: number) {
    const [from, to] = [startMs / QUARTER_HOUR_MS - ORIGIN, endMs / QUARTER_HOUR_MS - ORIGIN];
    const isAligned = Number.isInteger(from) && Number.isInteger(to);
    if (isAligned || endMs - startMs > HOUR_MS) {
      return this.addWhole(Math.round(from), Math.round(to), energyWh);
    }
    for (let place = Math.floor(from); place < to; place++) {
      const share = (Math.min(to, place + 1) - Math.max(from, place)) / (to - from);
      this.addWhole(place, place + 1, energyWh * share);
    }
  }

  /** For whole quarter-hours that have nothing yet. */
  fillWithZeros(startMs: number, endMs: number) {
    const from = startMs / QUARTER_HOUR_MS - ORIGIN;
    const to = Math.floor(endMs / QUARTER_HOUR_MS) - ORIGIN;
    this.marks.fill(STARTS, from, to);
    this.first = Math.min(this.first, from);
    this.end = Math.max(this.end, to);
  }

  covers(ms: number) {
    return Boolean(this.marks[Math.floor(ms / QUARTER_HOUR_MS) - ORIGIN]);
  }

  /** The energy of exactly this interval; undefined if the grid does not begin and end one there. */
  energyOf(startMs: number, endMs: number) {
    const [from, to] = [startMs / QUARTER_HOUR_MS - ORIGIN, endMs / QUARTER_HOUR_MS - ORIGIN];
    const isWhole = this.marks[from] === STARTS && this.marks[to] !== CONTINUES;
    if (!isWhole || this.marks.subarray(from, to).includes(0)) return undefined;
    return this.energyWh.subarray(from, to).reduce((sum, energyWh) => sum + energyWh, 0);
  }

  /** In time order. Intervals that were added over each other have become one. */
  each(visit: (startMs: number, endMs: number, energyWh: number) => void) {
    let [start, sumWh] = [0, 0];
    return inTurns(Math.max(0, this.end - this.first), (step) => {
      const place = this.first + step;
      if (!this.marks[place]) return;
      if (this.marks[place] === STARTS) [start, sumWh] = [place, 0];
      sumWh += this.energyWh[place] ?? 0;
      if (this.marks[place + 1] === CONTINUES) return;
      visit((start + ORIGIN) * QUARTER_HOUR_MS, (place + 1 + ORIGIN) * QUARTER_HOUR_MS, sumWh);
    });
  }

  /** In whole Wh, rounded along the running total so that the sum stays the file's. */
  async toIntervals() {
    const room = Math.max(0, this.end - this.first);
    const [starts, ends, wh] = [new Int32Array(room), new Int32Array(room), new Uint32Array(room)];
    let [count, totalWh] = [0, 0];
    await this.each((startMs, endMs, energyWh) => {
      const [first, last] = [startMs / QUARTER_HOUR_MS, endMs / QUARTER_HOUR_MS];
      for (let start = first; start < last; start += MAX_ROW_QUARTERS) {
        const end = Math.min(last, start + MAX_ROW_QUARTERS);
        const shareWh = (energyWh * (end - start)) / (last - first);
        starts[count] = start;
        ends[count] = end;
        wh[count++] = Math.round(totalWh + shareWh) - Math.round(totalWh);
        totalWh += shareWh;
      }
    });
    return {
      starts: starts.subarray(0, count),
      ends: ends.subarray(0, count),
      wh: wh.subarray(0, count),
    };
  }

  private addWhole(from: number, to: number, energyWh: number) {
    this.energyWh[from] = (this.energyWh[from] ?? 0) + energyWh;
    this.marks[from] ||= STARTS;
    if (to > from + 1) this.marks.fill(CONTINUES, from + 1, to);
    this.first = Math.min(this.first, from);
    this.end = Math.max(this.end, to);
  }
}
