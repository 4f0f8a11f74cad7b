import { type Amount, plus, shareOf, times } from '../amounts';
import { type Cycle, lengthOf } from '../cycle';
import { addTradeLine } from '../lines';
import type { PoolPart } from '../pools';
import { seriesAmountOf } from '../series-value';
import type { Charge, Statement, Trade } from '../statement';
import { limitOf, tierReached } from '../tiers';

/** Tiers count all that is bought, and each period's kWh fall into them in the total's proportions. */
export const energy: Charge = (cycle) => (bill) => {
  for (const { boughtWh } of bill.trades) bill.boughtWh += boughtWh;
  for (const trade of bill.trades) {
    if (trade.boughtWh !== 0) for (const part of trade.pool.parts) buy(cycle, bill, trade, part);
  }
};

function buy(cycle: Cycle, bill: Statement, { pool, boughtWh }: Trade, part: PoolPart) {
  const { span, period } = part;
  const { tiers } = period;
  const days = lengthOf(span);
  const charge = (amount: Amount, share: number, rate?: Amount, tier?: number) => {
    bill.energy = plus(bill.energy, amount);
    if (!bill.lines) return;
    const energyWh = (boughtWh * share * days) / pool.days;
    addTradeLine(bill.lines, cycle, part, { kind: 'energy', amount, energyWh, rate, tier });
  };
  if (period.label.series) return charge(seriesAmountOf(bill, part, 'import', boughtWh), 1);

  const reached = tiers.length > 1 ? tierReached(cycle, span.plan, tiers, bill.boughtWh) : 0;
  bill.tier = Math.max(bill.tier, reached);
  if (reached === 0 || span.plan.terms.tierRule === 'whole') {
    const { rate } = tiers[reached] ?? tiers[0];
    const amount = shareOf(times(rate, boughtWh), days, pool.days);
    return charge(amount, 1, rate, tiers.length > 1 ? reached + 1 : undefined);
  }

  const total = bill.boughtWh * cycle.fullDays;
  tiers.slice(0, reached + 1).forEach((tier, index, passed) => {
    const next = passed[index + 1];
    const inTier =
      (next ? limitOf(cycle, span.plan, next) : total) - limitOf(cycle, span.plan, tier);
    const amount = shareOf(
      times(tier.rate, boughtWh),
      times(inTier, days),
      times(total, pool.days),
    );
    charge(amount, inTier / total, tier.rate, index + 1);
  });
}
