import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { minus, plus } from '../money/amounts';
import { type DayRange, isoDateOf } from '../calendar/dates';
import type { MeterHistory } from './meter-history';
import type { Tally } from './tally';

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
  const netCost = minus(tally.cost, tally.earnings);
  return {
    ...describePeriod(history, range, tally),
    ...tally.energy,
    cost: history.money(tally.cost),
    earnings: history.money(tally.earnings),
    savings: history.solarMoney(tally.savings),
    solarToHomeWh,
    solarUsedSavings: history.solarMoney(tally.solarUsedSavings),
    netCost: history.money(netCost),
    costWithoutSolar: history.solarMoney(plus(netCost, tally.savings)),
    selfConsumption: shareOf(tally.solarWh),
    solarShare: shareOf(tally.consumedWh),
  };
}
