import { type Bill, type BillsQuery, MAX_BILLS } from '@smart-meter/core/api/bills';
import { isTurnOver, nextTurn } from '../background/pace';
import { type DayRange, dayOf, overlapOf } from '../calendar/dates';
import type { MeterHistory } from '../energy/meter-history';
import { rangeOf } from '../energy/ranges';
import { ApiError } from '../http/api-error';
import { cycleOn } from '../money/cycle';
import { describeBill } from './bill-reply';
import { forecastOf } from './forecast';

export const YEAR_DAYS = 365;

/** Without dates, the last twelve months. */
export function askedRange({ lifetime }: MeterHistory, query: BillsQuery) {
  const to = query.to ? dayOf(query.to) : Math.max(lifetime.to, query.from ? dayOf(query.from) : 0);
  return rangeOf(query, { from: to - YEAR_DAYS, to });
}

/** The whole cycles that overlap a range. Undefined without a tariff, or without history then. */
export function wholeCyclesOf(history: MeterHistory, range: DayRange): DayRange | undefined {
  const { prices, billBounds, lifetime, today } = history;
  if (history.currency === null || lifetime.from > today) return undefined;
  const { from, to } = overlapOf(range, { ...lifetime, to: cycleOn(prices, today, billBounds).to });
  if (from >= to) return undefined;
  return {
    from: cycleOn(prices, from, billBounds).from,
    to: cycleOn(prices, to - 1, billBounds).to,
  };
}

export async function billsOf(history: MeterHistory, range: DayRange) {
  const days = wholeCyclesOf(history, range);
  if (!days) return [];
  const billing = await history.billing(days);
  const cycles = billing.cyclesIn(days);
  if (cycles.length > MAX_BILLS) {
    throw new ApiError('invalid_input', `The range has over ${MAX_BILLS} bills; shorten it`);
  }

  const bills: Bill[] = [];
  for (const billed of cycles) {
    const bill = describeBill(history, billing, billed);
    if (bill.running) bill.forecast = await forecastOf(history, billed);
    bills.push(bill);
    if (isTurnOver()) await nextTurn();
  }
  return bills;
}
