import type { Cumulative } from '@smart-meter/core/api/insights';
import { type DayRange, firstDayOf, isoDateOf, monthOf } from '../calendar/dates';
import type { Billing } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { type Amount, plus } from '../money/amounts';
import { BillChange } from '../money/bill-change';

const MAX_POINTS = 120;

function stepFor({ from, to }: DayRange): Cumulative['step'] {
  if (to - from <= MAX_POINTS) return 'day';
  return monthOf(to - 1) - monthOf(from) < MAX_POINTS ? 'month' : 'quarter';
}

function endOfStep(step: Cumulative['step'], day: number) {
  if (step === 'day') return day + 1;
  const month = monthOf(day);
  return firstDayOf(step === 'month' ? month + 1 : month - (month % 3) + 3);
}

export function cumulativeOf(history: MeterHistory, billing: Billing): Cumulative {
  const { lifetime } = history;
  const step = stepFor(lifetime);
  const points: Cumulative['points'] = [];
  const soFar = new BillChange();
  let solarWh = 0;
  let solarUsedSavings: Amount = 0;
  for (let from = lifetime.from; from < lifetime.to;) {
    const days = { from, to: Math.min(lifetime.to, endOfStep(step, from)) };
    const tally = billing.tally(days);
    const money = billing.money(days);
    soFar.add(money);
    solarUsedSavings = plus(solarUsedSavings, billing.solarUsedSavings(days, tally, money));
    solarWh += tally.solarWh;
    points.push({
      date: isoDateOf(days.to - 1),
      coverage: history.coverageSoFar(tally, days, true),
      solarWh,
      savings: history.money(soFar.savings),
      solarUsedSavings: history.money(solarUsedSavings),
      earnings: history.money(soFar.earnings),
    });
    from = days.to;
  }
  return { step, points };
}
