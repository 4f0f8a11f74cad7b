import { poolsOf } from '../pools';
import type { Charge } from '../statement';

/** Reads the registers, and under net metering nets them. The other offsets act as they are counted. */
export const offset: Charge = (cycle) => {
  const pools = poolsOf(cycle);
  const isNetted = cycle.plan.terms.offset === 'cycle';

  return (bill) => {
    for (const pool of pools) {
      let boughtWh = 0;
      let soldWh = 0;
      for (const { spanIndex, period } of pool.parts) {
        const sums = bill.usage.sums[spanIndex];
        for (const register of period.registers) {
          boughtWh += sums?.[2 * register] ?? 0;
          soldWh += sums?.[2 * register + 1] ?? 0;
        }
      }
      if (boughtWh === 0 && soldWh === 0) continue;
      const nettedWh = isNetted ? Math.max(0, Math.min(boughtWh, soldWh)) : 0;
      bill.trades.push({ pool, boughtWh: boughtWh - nettedWh, soldWh: soldWh - nettedWh });
    }
  };
};
