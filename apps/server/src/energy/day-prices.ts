import type { DayRange } from '../calendar/dates';
import { cycleOn } from '../money/cycle';
import { seriesRateAt } from '../money/day-meter';
import { marginalPrices, type MarginalPrices } from '../money/marginal-prices';
import type { MeterHistory } from './meter-history';

/**
 * Gives the function that prices each quarter-hour of a day in `range`, at the tier that the bill
 * had reached by the end of that day, or has now.
 */
export async function loadDayPrices(history: MeterHistory, range: DayRange) {
  const { prices, calendar, today, lifetime } = history;
  const bounds = { from: Math.min(lifetime.from, range.from), to: Infinity };
  const billing = await history.billing({ from: Math.min(range.from, today), to: range.to });
  const ratesOf = await history.seriesRates(range);

  return (day: number) => {
    const plan = prices.on(day);
    const latest = Math.min(day, today);
    const billed = billing.cycleOn(latest);
    const isBilled = billed !== undefined && day < billed.cycle.to;
    const progress = {
      cycle: isBilled ? billed.cycle : cycleOn(prices, day, bounds),
      boughtWh: isBilled ? billed.read(latest + 1).withSolar.boughtWh : 0,
      soldTodayWh: day === today ? soldOn(today) : 0,
    };
    const { bands } = plan.schedule.on(day);
    const { start, slots } = calendar.day(day);
    const rates = ratesOf(plan);
    const byBand: MarginalPrices[] = [];
    const ofBand = (band: number) => (byBand[band] ??= marginalPrices(plan, band, NaN, progress));
    const quarters = slots.map((slot, index) => {
      const rate = seriesRateAt(plan.schedule, rates, start + index, slot);
      const band = bands[slot] ?? 0;
      return Number.isNaN(rate) ? ofBand(band) : marginalPrices(plan, band, rate, progress);
    });
    return { quarters, base: ofBand(0) };
  };

  function soldOn(day: number) {
    const { exportWh, solarWh } = billing.tally({ from: day, to: day + 1 });
    return prices.on(day).terms.offset === 'gross' ? solarWh : exportWh;
  }
}
