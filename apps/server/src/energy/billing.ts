import { isTurnOver, nextTurn } from '../background/pace';
import type { DayRange } from '../calendar/dates';
import { UNKNOWN_SOLAR } from '../ledger/quarter-series';
import { BillChange } from '../money/bill-change';
import { carryAfter } from '../money/carry';
import { type Cycle, cycleOn } from '../money/cycle';
import type { PriceHistory } from '../money/price-history';
import { type Both, RunningBill } from '../money/running-bill';
import { type Carry, NO_CARRY, type Statement } from '../money/statement';
import type { DayTotals } from './day-totals';
import type { Tally } from './tally';

/** One cycle with its energy, which can be read as it stood on any of its days. */
export class BilledCycle {
  private bill: RunningBill;
  /** The first day that `bill` lacks. */
  private cursor: number;
  private readonly readings = new Map<number, Both<Statement>>();

  constructor(
    readonly cycle: Cycle,
    readonly opening: Both<Carry>,
    private readonly totals: DayTotals,
  ) {
    this.bill = new RunningBill(cycle, opening);
    this.cursor = cycle.from;
  }

  /** With the days before `until`. It is shared, so copy it to add to it. */
  billUntil(until: number) {
    if (until < this.cursor) {
      this.bill = this.bill.emptied();
      this.cursor = this.cycle.from;
    }
    this.totals.addToBill(this.bill, { from: this.cursor, to: until });
    this.cursor = until;
    return this.bill;
  }

  /** Nothing before its first day, so that the first day's change holds the fixed charges. */
  before(day: number) {
    return day > this.cycle.from ? this.read(day) : undefined;
  }

  read(until: number) {
    let reading = this.readings.get(until);
    if (!reading) this.readings.set(until, (reading = this.billUntil(until).read(until)));
    return reading;
  }
}

/** Sets right what the bill with solar carries out of a cycle. */
type Correction = (cycle: Cycle, carry: Carry) => Carry;

export interface BillingOptions {
  prices: PriceHistory;
  /** No cycle reaches beyond these. */
  bounds: DayRange;
  /** The days to bill, none after today. They begin at a cycle's start, or where nothing is carried. */
  days: DayRange;
  /** What the first cycle starts with. By default nothing, unless a paper bill says otherwise. */
  opening?: Both<Carry>;
  /** By default, as the paper bills say. */
  correct?: Correction;
}

/** The energy of a range of days, with the bills that it lies in. */
export class Billing {
  constructor(
    readonly totals: DayTotals,
    readonly cycles: readonly BilledCycle[] = [],
    private readonly until = 0,
    readonly correct: Correction = (_, carry) => carry,
  ) {}

  static async of(totals: DayTotals, options: BillingOptions) {
    const { prices, bounds, days } = options;
    const { correct = (cycle, carry) => carryAfter(prices, cycle, carry) } = options;
    const cycles: BilledCycle[] = [];
    let carried = options.opening;
    for (let day = days.from; day < days.to;) {
      const cycle = cycleOn(prices, day, bounds);
      const billed = new BilledCycle(cycle, carried ?? openingOf(cycle, options), totals);
      cycles.push(billed);
      day = cycle.to;
      if (day >= days.to) break;
      const { withSolar, withoutSolar } = billed.read(day);
      carried = { withSolar: correct(cycle, withSolar), withoutSolar };
      if (isTurnOver()) await nextTurn();
    }
    return new Billing(totals, cycles, days.to, correct);
  }

  cycleOn(day: number) {
    return day < this.until ? this.cyclesIn({ from: day, to: day + 1 })[0] : undefined;
  }

  cyclesIn({ from, to }: DayRange) {
    return this.cycles.filter(({ cycle }) => cycle.from < to && cycle.to > from);
  }

  tally(range: DayRange) {
    return this.totals.tally(range);
  }

  /** What these days add to their bills. */
  money(range: DayRange) {
    const change = new BillChange();
    const to = Math.min(range.to, this.until);
    for (const billed of range.from < to ? this.cyclesIn({ from: range.from, to }) : []) {
      change.addStep(billed.before(range.from), billed.read(Math.min(to, billed.cycle.to)));
    }
    return change;
  }

  /** Savings less earnings. A day whose solar is unknown earns too, but has no savings to part. */
  solarUsedSavings(range: DayRange, tally: Tally, money: BillChange) {
    if (!tally.hasAny(UNKNOWN_SOLAR)) return money.solarUsedSavings;
    const known = new BillChange();
    for (let day = range.from, from = day; day <= range.to; day++) {
      if (day < range.to && !this.tally({ from: day, to: day + 1 }).hasOnly(UNKNOWN_SOLAR))
        continue;
      known.add(this.money({ from, to: day }));
      from = day + 1;
    }
    return known.solarUsedSavings;
  }
}

function openingOf({ from }: Cycle, { prices, bounds }: BillingOptions): Both<Carry> {
  const isFirst = from <= bounds.from || prices.enteredCarries.length === 0;
  const before = isFirst ? { from: -Infinity, to: from } : cycleOn(prices, from - 1, bounds);
  return { withSolar: carryAfter(prices, before, NO_CARRY), withoutSolar: NO_CARRY };
}
