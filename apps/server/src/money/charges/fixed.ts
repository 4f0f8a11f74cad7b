import { formatAmount, parseAmount, plus, shareOf } from '../amounts';
import { datesWithin, lengthOf, spansBy } from '../cycle';
import type { Charge } from '../statement';

/** Due in full from the cycle's first day. */
export const fixed: Charge = (cycle) => {
  const items = spansBy(cycle, ({ terms }) => terms.fixedCharge).flatMap((span) => {
    const { fixedCharge } = span.plan.terms;
    if (!Number(fixedCharge)) return [];
    return {
      span,
      amount: shareOf(parseAmount(fixedCharge ?? '0'), lengthOf(span), cycle.fullDays),
    };
  });
  if (items.length === 0) return undefined;

  return (bill) => {
    for (const { span, amount } of items) {
      bill.fixed = plus(bill.fixed, amount);
      bill.lines?.push({
        kind: 'fixed',
        ...datesWithin(cycle, span),
        amount: formatAmount(amount),
      });
    }
  };
};
