import { formatAmount, larger, minus, plus, smaller } from '../amounts';
import type { Charge } from '../statement';

/** Credit offsets only the energy charge, and the rest is carried on. It outlives its plan too. */
export const credit: Charge = (cycle) => {
  const credits = cycle.plan.terms.surplus === 'credited';

  return (bill) => {
    if (!credits && bill.credit === 0) return;
    const earned = credits ? bill.earnings : 0;
    const used = smaller(plus(bill.credit, earned), larger(0, bill.energy));
    const carried = minus(earned, used);
    bill.credit = plus(bill.credit, carried);
    bill.earnings = minus(bill.earnings, carried);
    if (carried === 0) return;
    const basis = carried > 0 ? 'credit_carried' : 'credit_used';
    bill.lines?.push({ kind: 'export', basis, amount: formatAmount(carried) });
  };
};
