import { MONEY_REASONS, type MoneyReason } from '@smart-meter/core/api/energy';
import { type Amount, minus, plus } from './amounts';
import type { Both } from './running-bill';
import type { Statement } from './statement';

/** What a period adds to the bills that it lies in. */
export class BillChange {
  cost: Amount = 0;
  earnings: Amount = 0;
  savings: Amount = 0;
  /** With demand, fixed and standing charges, the minimum and taxes. */
  total: Amount = 0;
  /** A bit for each of `MONEY_REASONS`. */
  private causes = 0;

  get solarUsedSavings() {
    return minus(this.savings, this.earnings);
  }

  get reasons() {
    return this.causes ? MONEY_REASONS.filter((_, bit) => this.causes & (1 << bit)) : undefined;
  }

  add(other: BillChange) {
    this.cost = plus(this.cost, other.cost);
    this.earnings = plus(this.earnings, other.earnings);
    this.savings = plus(this.savings, other.savings);
    this.total = plus(this.total, other.total);
    return this;
  }

  /** Adds the step between two readings of one cycle. Without `before`, from its start. */
  addStep(before: Both<Statement> | undefined, after: Both<Statement>) {
    const [was, is] = [before?.withSolar, after.withSolar];
    const cost = minus(is.energy, was?.energy ?? 0);
    const earnings = minus(is.earnings, was?.earnings ?? 0);
    const total = minus(is.total, was?.total ?? 0);
    const totalWithout = minus(after.withoutSolar.total, before?.withoutSolar.total ?? 0);
    this.cost = plus(this.cost, cost);
    this.earnings = plus(this.earnings, earnings);
    this.total = plus(this.total, total);
    this.savings = plus(this.savings, minus(totalWithout, total));
    this.explain(before, after);
    return this;
  }

  private note(reason: MoneyReason) {
    this.causes |= 1 << MONEY_REASONS.indexOf(reason);
  }

  private explain(before: Both<Statement> | undefined, after: Both<Statement>) {
    const [was, is] = [before?.withSolar, after.withSolar];
    const [wasWithout, isWithout] = [before?.withoutSolar, after.withoutSolar];
    const { bankWh, credit } = was ?? is.opening;

    if (is.tier !== (was?.tier ?? 0)) this.note('tier_crossed');
    else if (isWithout.tier > (wasWithout?.tier ?? 0)) this.note('tier_avoided');
    if (is.demand > (was?.demand ?? 0)) this.note('new_peak');
    else if (isWithout.demand > (wasWithout?.demand ?? 0)) this.note('peak_avoided');

    const bankedWh = is.bankWh + is.paidOutWh - bankWh - (was?.paidOutWh ?? 0);
    if (is.paidOutWh > 0 && !was?.paidOutWh) this.note('bank_paid_out');
    if (bankedWh !== 0) this.note(bankedWh > 0 ? 'banked' : 'bank_used');
    else if (is.boughtWh < (was?.boughtWh ?? 0) && is.boughtWh >= 0) this.note('netted');

    const credited = minus(plus(is.credit, is.lapsedCredit), plus(credit, was?.lapsedCredit ?? 0));
    if (credited > 0) this.note('credited');
    if (credited < 0) this.note('credit_used');
    if (is.topUp > 0 && is.topUp !== was?.topUp) this.note('minimum');
  }
}
