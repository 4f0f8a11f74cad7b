import type { PeriodSummary, Totals } from '@smart-meter/core/api/energy';
import { type DayRange, isoDateOf } from './calendar/dates';
import type { MeterHistory } from './meter-history';
import type { Tally } from './tally';

export const totalsOf = (history: MeterHistory, tally: Tally): Totals => ({
  consumedWh: tally.consumedWh,
  solarWh: tally.solarWh,
  importWh: tally.importWh,
  exportWh: tally.exportWh,
  cost: history.money(tally.cost),
  earnings: history.money(tally.earnings),
  savings: history.solarMoney(tally.savings),
});

export const describePeriod = (history: MeterHistory, range: DayRange, tally: Tally) => ({
  from: isoDateOf(range.from),
  to: isoDateOf(range.to),
  coverage: history.coverageSoFar(tally, range),
  standingCharge: history.money(history.standingCharge(range)),
});

export function summarise(history: MeterHistory, range: DayRange, tally: Tally): PeriodSummary {
  const solarToHomeWh = history.hasSolar ? Math.max(0, tally.solarWh - tally.exportWh) : null;
  const shareOf = (wholeWh: number) =>
    solarToHomeWh === null || wholeWh === 0 ? null : Math.min(1, solarToHomeWh / wholeWh);
  const netCost = tally.cost - tally.earnings;
  return {
    ...describePeriod(history, range, tally),
    ...totalsOf(history, tally),
    solarToHomeWh,
    solarUsedSavings: history.solarMoney(tally.solarUsedSavings),
    netCost: history.money(netCost),
    costWithoutSolar: history.solarMoney(netCost + tally.savings),
    selfConsumption: shareOf(tally.solarWh),
    solarShare: shareOf(tally.consumedWh),
  };
}
