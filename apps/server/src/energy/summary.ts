import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { type DayRange, isoDateOf } from '../calendar/dates';
import { minus, plus } from '../money/amounts';
import type { Billing } from './billing';
import { marksOf } from './marks';
import type { MeterHistory } from './meter-history';
import { figuresOf } from './periods';
import type { Tally } from './tally';

export const describePeriod = (history: MeterHistory, range: DayRange, tally: Tally) => ({
  from: isoDateOf(range.from),
  to: isoDateOf(range.to),
  coverage: history.coverageSoFar(tally, range),
  standingCharge: history.money(history.standingCharge(range)),
  ...marksOf(history, tally, range),
});

export function summarise(history: MeterHistory, billing: Billing, range: DayRange): PeriodSummary {
  const { tally, money } = figuresOf(billing, range);
  // Shares leave out what is suspect or unknown, on both sides.
  const solarWh = tally.solarWh - tally.doubtedSolarWh;
  const exportWh = tally.exportWh - tally.doubtedExportWh;
  const solarToHomeWh = history.hasSolar ? Math.max(0, solarWh - exportWh) : null;
  const shareOf = (wholeWh: number) =>
    solarToHomeWh === null || wholeWh === 0 ? null : Math.min(1, solarToHomeWh / wholeWh);
  const netCost = minus(money.cost, money.earnings);
  return {
    ...describePeriod(history, range, tally),
    ...tally.energy,
    cost: history.money(money.cost),
    earnings: history.money(money.earnings),
    savings: history.solarMoney(money.savings),
    solarToHomeWh,
    solarUsedSavings: history.solarMoney(billing.solarUsedSavings(range, tally, money)),
    netCost: history.money(netCost),
    costWithoutSolar: history.solarMoney(plus(netCost, money.savings)),
    selfConsumption: shareOf(solarWh),
    solarShare: shareOf(tally.consumedWh - tally.doubtedConsumedWh),
  };
}
