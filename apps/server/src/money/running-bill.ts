import { bank } from './charges/bank';
import { credit } from './charges/credit';
import { demand } from './charges/demand';
import { energy } from './charges/energy';
import { exported } from './charges/export';
import { fixed } from './charges/fixed';
import { minimum } from './charges/minimum';
import { offset } from './charges/offset';
import { standing } from './charges/standing';
import { taxes } from './charges/taxes';
import { yearEnd } from './charges/year-end';
import type { Cycle } from './cycle';
import { CycleUsage, type Half } from './cycle-usage';
import { type Carry, Statement } from './statement';

/** A bill, in its order. A new kind of charge is a file in `charges`, and a place in this list. */
const CHARGES = [
  offset,
  bank,
  energy,
  exported,
  credit,
  demand,
  fixed,
  standing,
  minimum,
  taxes,
  yearEnd,
];

/** Savings are the difference between the two. */
export type Both<Value> = Record<Half, Value>;

/** A cycle's bills with and without solar. Days are added, and it can be read after any of them. */
export class RunningBill {
  constructor(
    readonly cycle: Cycle,
    readonly opening: Both<Carry>,
    private readonly steps = CHARGES.map((charge) => charge(cycle)).filter(
      (step) => step !== undefined,
    ),
    readonly usage: Both<CycleUsage> = {
      withSolar: new CycleUsage(cycle, 'withSolar'),
      withoutSolar: new CycleUsage(cycle, 'withoutSolar'),
    },
  ) {}

  /** `row` has the day's usage from position `at`, as its `DayMeter` counted it. */
  addDay(day: number, row: ArrayLike<number>, at = 0, sign = 1) {
    this.usage.withSolar.addDay(day, row, at, sign);
    this.usage.withoutSolar.addDay(day, row, at, sign);
  }

  /** The bills on the eve of `until`, at the whole cycle's limits. */
  read(until: number, withLines = false): Both<Statement> {
    return {
      withSolar: this.readHalf('withSolar', until, withLines),
      withoutSolar: this.readHalf('withoutSolar', until, withLines),
    };
  }

  readHalf(half: Half, until: number, withLines = false) {
    const lines = withLines ? [] : undefined;
    const bill = new Statement(this.usage[half], until, this.opening[half], lines);
    for (const step of this.steps) step(bill);
    return bill;
  }

  copy() {
    const { withSolar, withoutSolar } = this.usage;
    const usage = { withSolar: withSolar.copy(), withoutSolar: withoutSolar.copy() };
    return new RunningBill(this.cycle, this.opening, this.steps, usage);
  }

  emptied() {
    return new RunningBill(this.cycle, this.opening, this.steps);
  }
}
