import type { TariffChange, TariffPreview } from '@smart-meter/core/api/tariffs';
import { isTurnOver, nextTurn } from '../background/pace';
import { type DayRange, daysOfMonths, isoDateOf, monthOf } from '../calendar/dates';
import type { Db } from '../db/database';
import type { Billing } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { formatAmount } from '../money/amounts';
import { cycleOn, lengthOf } from '../money/cycle';
import { isSameTariff, type PriceHistory } from '../money/price-history';
import { applyChange } from '../tariffs/tariff-change';
import { describeDates } from '../tariffs/tariff-reply';
import { describeBill } from './bill-reply';

export async function previewChange(
  db: Db,
  history: MeterHistory,
  change: TariffChange,
): Promise<TariffPreview> {
  const { prices, meter, today } = history;
  const { after, entry, replaced } = await applyChange(db, prices, change, meter, history.now);
  const proposed = history.withPrices(after);
  const atNewPrices = history.withPrices(prices.withRows([{ ...entry, endedOn: null }]));
  const month = daysOfMonths(monthOf(today));
  const tally = (await history.days(month)).tally(month);

  return {
    from: isoDateOf(month.from),
    today: isoDateOf(today),
    coverage: history.coverageSoFar(tally, month),
    importWh: tally.importWh,
    exportWh: tally.exportWh,
    present: history.currency === null ? null : await monthOfBills(history, month),
    proposed: await monthOfBills(proposed, month),
    atNewPrices: await monthOfBills(atNewPrices, month),
    history: after.rows.map((row) => ({
      ...describeDates(after, row, today),
      importPrice: row.importPrice,
      exportPrice: row.exportPrice,
      isNew: row === entry,
    })),
    replaced: replaced.map(({ effectiveFrom }) => effectiveFrom),
    changes: await changesOf(history, proposed),
    lastBill: await lastBillOf(history, atNewPrices),
  };
}

async function monthOfBills(history: MeterHistory, month: DayRange) {
  const { cost, earnings, total } = (await history.billing(month)).money(month);
  return {
    currency: history.currency ?? '',
    cost: formatAmount(cost),
    earnings: formatAmount(earnings),
    standingCharge: formatAmount(history.standingCharge(month)),
    total: formatAmount(total),
  };
}

function moneyOf(history: MeterHistory, billing: Billing, days: DayRange) {
  const { total, savings } = billing.money(days);
  return { total: formatAmount(total), savings: history.solarMoney(savings) };
}

async function changesOf(history: MeterHistory, proposed: MeterHistory) {
  const periods = repricedPeriods(history.prices, proposed.prices, history.lifetime);
  const all = { from: periods[0]?.from ?? 0, to: periods.at(-1)?.to ?? 0 };
  const [before, after] = [await history.billing(all), await proposed.billing(all)];
  const changes: TariffPreview['changes'] = [];
  for (const days of periods) {
    changes.push({
      from: isoDateOf(days.from),
      to: isoDateOf(days.to),
      before: history.currency === null ? null : moneyOf(history, before, days),
      after: moneyOf(proposed, after, days),
    });
    if (isTurnOver()) await nextTurn();
  }
  return changes;
}

function repricedPeriods(before: PriceHistory, after: PriceHistory, lifetime: DayRange) {
  const periods: DayRange[] = [];
  for (let from = lifetime.from; from < lifetime.to;) {
    const to = Math.min(lifetime.to, before.nextChangeAfter(from), after.nextChangeAfter(from));
    if (!isSameTariff(before.rowOn(from), after.rowOn(from))) periods.push({ from, to });
    from = to;
  }
  return periods;
}

async function lastBillOf(history: MeterHistory, atNewPrices: MeterHistory) {
  const { prices, today, billBounds } = atNewPrices;
  const running = cycleOn(prices, today, billBounds);
  if (running.from <= billBounds.from) return null;
  const cycle = cycleOn(prices, running.from - 1, billBounds);
  const billing = await atNewPrices.billing(cycle);
  const billed = billing.cycleOn(cycle.from);
  const hasData = billing.tally(cycle).quartersWithData > 0;
  if (!billed || !hasData || lengthOf(cycle) < cycle.fullDays) return null;
  return {
    atNewPrices: describeBill(atNewPrices, billing, billed),
    present:
      history.currency === null ? null : moneyOf(history, await history.billing(cycle), cycle),
  };
}
