import { cycleOn } from '../money/cycle';
import type { MeterHistory } from '../energy/meter-history';
import { type Amount, plus, shareOf, times } from '../money/amounts';
import { withTaxes } from '../money/charges/taxes';
import { seriesRateAt } from '../money/day-meter';
import { marginalPrices } from '../money/marginal-prices';
import type { DaySchedule } from '../money/schedule';
import type { Billing } from '../energy/billing';

/** Whole weeks, so that each weekday counts alike. */
const YEAR_DAYS = 52 * 7;
const SERIES_DAYS = 28;

/**
 * What it costs to import this much at a steady power through a year, on today's tariff: in the
 * tier that the last bill reached, and at the series' prices of the last weeks.
 */
export async function steadyCostOf(history: MeterHistory, billing: Billing, energyWh: number) {
  const { prices, today, calendar, billBounds } = history;
  const plan = prices.on(today);
  const running = cycleOn(prices, today, billBounds);
  const last = billing.cycleOn(running.from - 1) ?? billing.cycleOn(today);
  const progress = {
    cycle: last?.cycle ?? running,
    boughtWh: last?.read(Math.min(last.cycle.to, today + 1)).withSolar.boughtWh ?? 0,
    soldTodayWh: 0,
  };
  let sum: Amount = 0;
  let quarters = 0;
  const add = (band: number, seriesRate: number, count: number) => {
    sum = plus(sum, times(marginalPrices(plan, band, seriesRate, progress).importRate, count));
    quarters += count;
  };

  if (plan.terms.dynamic) {
    const rates = (await history.seriesRates({ from: today - SERIES_DAYS, to: today }))(plan);
    for (let day = today - SERIES_DAYS; day < today; day++) {
      const { start, slots } = calendar.day(day);
      const { bands } = plan.schedule.on(day);
      slots.forEach((slot, index) =>
        add(bands[slot] ?? 0, seriesRateAt(plan.schedule, rates, start + index, slot), 1),
      );
    }
  } else {
    const counts = new Map<DaySchedule, number>();
    for (let day = today; day < today + YEAR_DAYS; day++) {
      const schedule = plan.schedule.on(day);
      counts.set(schedule, (counts.get(schedule) ?? 0) + 1);
    }
    for (const [{ bands }, count] of counts) for (const band of bands) add(band, NaN, count);
  }
  return withTaxes(plan.terms.taxes, shareOf(sum, energyWh, quarters));
}
