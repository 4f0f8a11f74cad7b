import { lengthOf } from '../cycle';
import type { Charge, Trade } from '../statement';

function firstRateOf({ pool }: Trade) {
  let sum = 0;
  for (const { span, period } of pool.parts) sum += Number(period.tiers[0].rate) * lengthOf(span);
  return sum / pool.days;
}

/** Banks what would be sold, and offsets what is left to buy. A bank outlives the plan that filled it. */
export const bank: Charge = (cycle) => {
  const banks = cycle.plan.terms.surplus === 'banked';

  return (bill) => {
    for (const trade of banks ? bill.trades : []) {
      bill.bankWh += trade.soldWh;
      trade.soldWh = 0;
    }
    if (bill.bankWh === 0) return;
    for (const trade of bill.trades.toSorted((a, b) => firstRateOf(a) - firstRateOf(b))) {
      const usedWh = Math.max(0, Math.min(bill.bankWh, trade.boughtWh));
      trade.boughtWh -= usedWh;
      bill.bankWh -= usedWh;
    }
  };
};
