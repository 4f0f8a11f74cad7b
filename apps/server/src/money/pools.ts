import { type Cycle, lengthOf, type PlanSpan } from './cycle';
import type { PricePeriod } from './plan';

/** One price period of one of the cycle's plans. */
export interface PoolPart {
  span: PlanSpan;
  spanIndex: number;
  period: PricePeriod;
}

/**
 * Energy that is billed as one. That is a price period of one plan, except under net metering:
 * there a period goes on across a change of prices, and its parts share what is left by days.
 */
export interface Pool {
  parts: [PoolPart, ...PoolPart[]];
  days: number;
}

export function poolsOf({ spans, plan }: Cycle) {
  const pools: Pool[] = [];
  const goesOn = plan.terms.offset === 'cycle' && spans.length > 1;
  const [byTimes, byPrices] = [new Map<string, Pool>(), new Map<string, Pool>()];

  spans.forEach((span, spanIndex) => {
    for (const period of span.plan.periods) {
      const part = { span, spanIndex, period };
      const times = goesOn ? timesOf(part) : '';
      const earlier = [byTimes.get(times), byPrices.get(period.priceKey)].find(
        (pool) => pool && pool.parts.at(-1)?.span !== span,
      );
      const pool = earlier ?? { parts: [part], days: 0 };
      if (earlier) earlier.parts.push(part);
      else pools.push(pool);
      pool.days += lengthOf(span);
      if (!goesOn) continue;
      byTimes.set(times, pool);
      byPrices.set(period.priceKey, pool);
    }
  });
  return pools;
}

function timesOf({ span, period }: PoolPart) {
  const { window } = period.label;
  return window ? JSON.stringify(span.plan.schedule.counting.windows[window.index]) : 'base';
}
