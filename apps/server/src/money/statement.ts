import type { BillLine } from '@smart-meter/core/api/bills';
import { type Amount, minus, plus } from './amounts';
import type { Cycle } from './cycle';
import type { CycleUsage } from './cycle-usage';
import type { Pool } from './pools';

/** What passes from one bill to the next. */
export interface Carry {
  bankWh: number;
  credit: Amount;
}
export const NO_CARRY: Carry = { bankWh: 0, credit: 0 };

/** What is left to buy and to sell at one set of prices. */
export interface Trade {
  pool: Pool;
  boughtWh: number;
  soldWh: number;
}

/** One bill, as the charges fill it in. */
export class Statement implements Carry {
  bankWh: number;
  credit: Amount;
  trades: Trade[] = [];
  /** What the tiers count. */
  boughtWh = 0;

  energy: Amount = 0;
  /** The export lines, as a positive amount. */
  earnings: Amount = 0;
  demand: Amount = 0;
  /** Fixed and standing charges. */
  fixed: Amount = 0;
  /** What raises the bill to its minimum. */
  topUp: Amount = 0;
  taxes: Amount = 0;

  /** The highest tier reached, from 0. */
  tier = 0;
  peak: { powerW: number; day: number } | undefined = undefined;
  paidOutWh = 0;
  lapsedCredit: Amount = 0;

  constructor(
    readonly usage: CycleUsage,
    /** The day after the last that it covers so far. */
    readonly until: number,
    readonly opening: Carry,
    /** Left out where only the sums are wanted. */
    readonly lines: BillLine[] | undefined,
  ) {
    this.bankWh = opening.bankWh;
    this.credit = opening.credit;
  }

  /** Before earnings, the minimum and taxes. */
  get charges() {
    return plus(plus(this.energy, this.demand), this.fixed);
  }

  get total() {
    return plus(plus(minus(this.charges, this.earnings), this.topUp), this.taxes);
  }
}

/**
 * One kind of charge. It is given the cycle once, and gives the step that it adds to each of that
 * cycle's statements, or nothing if the tariff has no such charge.
 */
export type Charge = (cycle: Cycle) => ((bill: Statement) => void) | undefined;
