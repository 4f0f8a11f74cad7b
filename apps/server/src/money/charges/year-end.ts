import { formatAmount, formatKilo, formatRate, minus, perWh, plus, times } from '../amounts';
import { endsYear } from '../cycle';
import type { Charge } from '../statement';

/** On the last day of the tariff's year's last bill, the bank is paid out and credit lapses. */
export const yearEnd: Charge = (cycle) => {
  if (!endsYear(cycle)) return undefined;
  const rate = perWh(cycle.plan.terms.exportPrice);

  return (bill) => {
    if (bill.until < cycle.to) return;
    bill.lapsedCredit = bill.credit;
    bill.credit = 0;
    bill.paidOutWh = bill.bankWh;
    bill.bankWh = 0;
    if (bill.paidOutWh === 0) return;
    const paid = times(rate, bill.paidOutWh);
    bill.earnings = plus(bill.earnings, paid);
    bill.lines?.push({
      kind: 'export',
      basis: 'bank_payout',
      kWh: formatKilo(bill.paidOutWh),
      price: formatRate(rate),
      amount: formatAmount(minus(0, paid)),
    });
  };
};
