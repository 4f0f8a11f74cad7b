import { type Amount, formatAmount, minus, parseAmount, plus, shareOf, times } from '../amounts';
import { lengthOf } from '../cycle';
import type { Charge } from '../statement';

export const minimum: Charge = ({ spans, fullDays }) => {
  if (spans.every(({ plan }) => plan.terms.minimumCharge === null)) return undefined;
  let weighted: Amount = 0;
  for (const span of spans) {
    const whole = parseAmount(span.plan.terms.minimumCharge ?? '0');
    weighted = plus(weighted, times(whole, lengthOf(span)));
  }
  const least = shareOf(weighted, 1, fullDays);

  return (bill) => {
    const lacking = minus(least, bill.total);
    if (lacking <= 0) return;
    bill.topUp = lacking;
    bill.lines?.push({
      kind: 'minimum',
      minimum: formatAmount(least),
      amount: formatAmount(lacking),
    });
  };
};
