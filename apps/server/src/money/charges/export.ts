import { minus, plus, shareOf, times } from '../amounts';
import { lengthOf } from '../cycle';
import { addTradeLine } from '../lines';
import { seriesAmountOf } from '../series-value';
import type { Charge } from '../statement';

export const exported: Charge = (cycle) => (bill) => {
  for (const { pool, soldWh } of bill.trades) {
    for (const part of soldWh === 0 ? [] : pool.parts) {
      const { exportRate, label } = part.period;
      const days = lengthOf(part.span);
      const earned = label.series
        ? seriesAmountOf(bill, part, 'export', soldWh)
        : shareOf(times(exportRate, soldWh), days, pool.days);
      bill.earnings = plus(bill.earnings, earned);
      if (!bill.lines) continue;
      addTradeLine(bill.lines, cycle, part, {
        kind: 'export',
        amount: minus(0, earned),
        energyWh: (soldWh * days) / pool.days,
        rate: label.series ? undefined : exportRate,
        tier: part.span.plan.terms.exportTiers.length > 0 ? (label.tier ?? 1) : undefined,
      });
    }
  }
};
