import type { Marks } from '@smart-meter/core/api/energy';
import type { DayRange } from '../calendar/dates';
import { IS_COARSE, IS_IMPORTED, IS_SUSPECT, UNKNOWN } from '../ledger/quarter-series';
import type { MeterHistory } from './meter-history';
import { LACKS_SERIES_PRICES, type Tally, TIMES_ESTIMATED, UNKNOWN_LOAD } from './tally';

export const UNKNOWN_FIELDS = { consumedWh: UNKNOWN_LOAD, ...UNKNOWN };
const FIELDS = ['consumedWh', 'solarWh', 'importWh', 'exportWh'] as const;

/** Imported from before any price that the owner has given, or measured since the tariff ended. */
export function hasAssumedPrices(history: MeterHistory, tally: Tally, { from, to }: DayRange) {
  const { prices, calendar, meter, lifetime } = history;
  if (tally.quartersWithData > 0 && Math.min(to, lifetime.to) > prices.endDay) return true;
  if (!tally.hasAny(IS_IMPORTED)) return false;
  return from < prices.firstDatedDay && from < calendar.dayAt(meter.createdAt);
}

export function marksOf(history: MeterHistory, tally: Tally, days: DayRange) {
  const marks: Marks = {};
  if (tally.hasAny(IS_SUSPECT)) marks.suspect = true;
  if (tally.hasAny(IS_IMPORTED)) marks.imported = true;
  if (tally.hasAny(IS_COARSE)) marks.coarse = true;
  for (const field of tally.hasAny(UNKNOWN_LOAD) ? FIELDS : []) {
    if (tally.hasOnly(UNKNOWN_FIELDS[field])) (marks.unknown ??= []).push(field);
    else if (tally.hasAny(UNKNOWN_FIELDS[field])) (marks.partlyUnknown ??= []).push(field);
  }
  const isEstimated =
    tally.hasAny(TIMES_ESTIMATED | LACKS_SERIES_PRICES) || hasAssumedPrices(history, tally, days);
  if (isEstimated && history.currency !== null) marks.moneyEstimated = true;
  return marks;
}
