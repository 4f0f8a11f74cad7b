import { type AlwaysOn, RECENT_DAYS, type TypicalDay } from '@smart-meter/core/api/insights';
import { QUARTERS_PER_HOUR } from '../calendar/dates';
import { isMeasured, type QuarterSeries } from '../ledger/quarter-series';
import type { Billing } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { siteOf } from '../meters/site';
import { steadyCostOf } from './steady-cost';

// Both figures leave out spread energy, which has lost the shape of the day, and what is suspect.

const MIN_ALWAYS_ON_DAYS = 3;
const HOURS_PER_YEAR = 365 * 24;
const isNight = (slot: number) => slot < 4 * QUARTERS_PER_HOUR || slot >= 22 * QUARTERS_PER_HOUR;

const recentDaysOf = ({ calendar, today }: MeterHistory) =>
  Array.from({ length: RECENT_DAYS }, (_, index) => calendar.day(today - 1 - index));

export function typicalDayOf(history: MeterHistory, series: QuarterSeries): TypicalDay | null {
  const sums = Array.from({ length: 24 }, () => ({ solarWh: 0, consumedWh: 0, quarters: 0 }));
  let days = 0;
  for (const { start, slots } of recentDaysOf(history)) {
    let hasMeasurements = false;
    slots.forEach((slot, index) => {
      const sum = sums[Math.floor(slot / QUARTERS_PER_HOUR)];
      if (!sum || !isMeasured(series.flags(start + index))) return;
      sum.solarWh += series.solarWh(start + index);
      sum.consumedWh += series.consumedWh(start + index);
      sum.quarters++;
      hasMeasurements = true;
    });
    if (hasMeasurements) days++;
  }
  if (days === 0) return null;

  const hours = sums.map(({ solarWh, consumedWh, quarters }) => {
    const meanW = (energyWh: number) => Math.round((energyWh * QUARTERS_PER_HOUR) / quarters);
    return quarters > 0 ? { solarW: meanW(solarWh), loadW: meanW(consumedWh) } : null;
  });
  return { days, hours };
}

/** The median of each day's lowest quarter-hour, so that one holiday or one party moves nothing. */
export async function alwaysOnOf(
  history: MeterHistory,
  billing: Billing,
  series: QuarterSeries,
): Promise<AlwaysOn | null> {
  // A battery feeds the night's load unseen.
  if (siteOf(history.meter).battery) return null;
  const lowestWh: number[] = [];
  for (const { start, slots } of recentDaysOf(history)) {
    if (!slots.every((_, index) => isMeasured(series.flags(start + index)))) continue;
    // Solar that this meter does not see hides load. Export gives it away, if the owner has not.
    const hidesLoad =
      !history.hasSolar &&
      (history.meter.unmeteredSolar === 1 ||
        slots.some((_, index) => series.exportWh(start + index) > 0));
    let lowest = Infinity;
    slots.forEach((slot, index) => {
      if (series.exportWh(start + index) > 0 || (hidesLoad && !isNight(slot))) return;
      lowest = Math.min(lowest, series.consumedWh(start + index));
    });
    if (lowest < Infinity) lowestWh.push(lowest);
  }

  lowestWh.sort((one, other) => one - other);
  const medianWh = lowestWh[Math.floor(lowestWh.length / 2)];
  if (medianWh === undefined || lowestWh.length < MIN_ALWAYS_ON_DAYS) return null;
  const loadW = medianWh * QUARTERS_PER_HOUR;
  const yearlyWh = loadW * HOURS_PER_YEAR;
  const yearlyCost = history.money(await steadyCostOf(history, billing, yearlyWh));
  return { loadW, days: lowestWh.length, yearlyWh, yearlyCost };
}
