import { isDeepStrictEqual } from 'node:util';
import type { TariffChange, TariffPreview } from '@smart-meter/core/api/tariffs';
import { isTurnOver, nextTurn } from '../background/pace';
import { type DayRange, daysOfMonths, isoDateOf, monthOf } from '../calendar/dates';
import type { Db } from '../db/database';
import type { Billing } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { formatAmount } from '../money/amounts';
import { cycleOn, lengthOf } from '../money/cycle';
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

/** Days that keep their prices change too, where they share a cycle or a bank with repriced ones. */
async function changesOf(history: MeterHistory, proposed: MeterHistory) {
  const { prices, lifetime, billBounds, today } = history;
  const first = prices.compare(proposed.prices, lifetime).find(({ isRepriced }) => isRepriced);
  const all = { from: cycleOn(prices, first?.from ?? today, billBounds).from, to: lifetime.to };
  const [old, next] = [await history.billing(all), await proposed.billing(all)];
  const changes: TariffPreview['changes'] = [];
  for (const days of prices.compare(proposed.prices, all)) {
    const before = history.currency === null ? null : moneyOf(history, old, days);
    const after = moneyOf(proposed, next, days);
    if (days.isRepriced || !isDeepStrictEqual(before, after)) {
      changes.push({ from: isoDateOf(days.from), to: isoDateOf(days.to), before, after });
    }
    if (isTurnOver()) await nextTurn();
  }
  return changes;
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
