import { formatAmount, parseAmount, plus, times } from '../amounts';
import { datesWithin, spansBy } from '../cycle';
import type { Charge } from '../statement';

/** Due for each day that has begun. */
export const standing: Charge = (cycle) => {
  const items = spansBy(cycle, ({ terms }) => terms.standingChargePerDay).flatMap((span) => {
    const price = span.plan.terms.standingChargePerDay;
    return Number(price) ? { span, price, perDay: parseAmount(price) } : [];
  });
  if (items.length === 0) return undefined;

  return (bill) => {
    for (const { span, price, perDay } of items) {
      const days = Math.min(span.to, bill.until) - span.from;
      if (days <= 0) continue;
      const amount = times(perDay, days);
      bill.fixed = plus(bill.fixed, amount);
      const dates = bill.lines && datesWithin(cycle, span);
      bill.lines?.push({ kind: 'standing', ...dates, days, price, amount: formatAmount(amount) });
    }
  };
};
