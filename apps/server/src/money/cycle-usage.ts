import { type Cycle, lengthOf } from './cycle';
import type { Counting } from './schedule';

export type Half = 'withSolar' | 'withoutSolar';

/** Demand charges that look at the same blocks share their peaks, whatever their prices. */
export const peakKeyOf = (times: Counting['demand'][number]) => JSON.stringify(times);

/** One half of a cycle's daily rows, summed. */
export class CycleUsage {
  /** For each of the cycle's spans, laid out as a half of its rows is. */
  readonly sums: number[][];
  /** The peak W of each day of the cycle, by `peakKeyOf`. */
  readonly peaks = new Map<string, Float64Array>();
  private readonly peaksBySpan: Float64Array[][];

  constructor(
    private readonly cycle: Cycle,
    private readonly half: Half,
  ) {
    this.sums = cycle.spans.map(({ plan }) => new Array<number>(plan.schedule.peaks).fill(0));
    this.peaksBySpan = cycle.spans.map(({ plan }) =>
      plan.schedule.counting.demand.map((times) => {
        const key = peakKeyOf(times);
        const daily = this.peaks.get(key) ?? new Float64Array(lengthOf(cycle));
        this.peaks.set(key, daily);
        return daily;
      }),
    );
  }

  /** A `sign` of −1 takes a day out again, so that it can be added anew as it grows. */
  addDay(day: number, row: ArrayLike<number>, at: number, sign = 1) {
    const { spans, from } = this.cycle;
    let index = 0;
    while ((spans[index]?.to ?? Infinity) <= day) index++;
    const span = spans[index];
    const sums = this.sums[index];
    const peaks = this.peaksBySpan[index];
    if (!span || !sums || !peaks) return;
    const start = this.half === 'withSolar' ? at : at + span.plan.schedule.halfWidth;
    for (let column = 0; column < sums.length; column++) {
      sums[column] = (sums[column] ?? 0) + sign * (row[start + column] ?? 0);
    }
    if (peaks.length === 0) return;
    peaks.forEach((daily, charge) => {
      daily[day - from] = sign > 0 ? (row[start + sums.length + charge] ?? 0) : 0;
    });
  }

  copy() {
    const copy = new CycleUsage(this.cycle, this.half);
    this.sums.forEach((sums, index) => (copy.sums[index] = sums.slice()));
    for (const [key, daily] of this.peaks) copy.peaks.get(key)?.set(daily);
    return copy;
  }
}
