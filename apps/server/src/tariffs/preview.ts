import type { Bill, TariffChange } from '@smart-meter/core/api/tariffs';
import { daysOfMonths, isoDateOf, monthOf } from '../calendar/dates';
import type { MeterHistory } from '../energy/meter-history';
import { formatAmount, minus, plus } from '../money/amounts';
import { PriceHistory } from '../money/price-history';
import { applyChange } from './tariff-change';

export async function previewChange(history: MeterHistory, change: TariffChange, now: number) {
  const month = daysOfMonths(monthOf(history.today));
  const { after, entry } = applyChange(history.prices, change, history.meter, now);

  async function billAt(prices: PriceHistory, currency: string): Promise<Bill> {
    const repriced = history.withPrices(prices);
    const { cost, earnings } = (await repriced.days(month)).tally(month);
    const standingCharge = repriced.standingCharge(month);
    return {
      currency,
      cost: formatAmount(cost),
      earnings: formatAmount(earnings),
      standingCharge: formatAmount(standingCharge),
      total: formatAmount(minus(plus(cost, standingCharge), earnings)),
    };
  }

  const tally = (await history.days(month)).tally(month);
  const { currency } = history.prices;
  return {
    from: isoDateOf(month.from),
    today: isoDateOf(history.today),
    coverage: history.coverageSoFar(tally, month),
    importWh: tally.importWh,
    exportWh: tally.exportWh,
    present: currency === null ? null : await billAt(history.prices, currency),
    proposed: await billAt(after, change.currency),
    atNewPrices: await billAt(new PriceHistory([entry]), change.currency),
  };
}
