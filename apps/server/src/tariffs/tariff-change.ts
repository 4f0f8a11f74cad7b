import { MAX_TARIFFS, type TariffChange } from '@smart-meter/core/api/tariffs';
import { isoDateOf } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import { ApiError } from '../http/api-error';
import type { MeterRow } from '../meters/tables';
import { firstDayOfTariff, PriceHistory } from '../money/price-history';
import type { TariffRow } from '../money/tables';

/** The price history as a change would leave it, and the change's own entry in it. */
export function applyChange(
  before: PriceHistory,
  change: TariffChange,
  meter: Pick<MeterRow, 'id' | 'timezone' | 'createdAt'>,
  now: number,
) {
  const calendar = calendarOf(meter.timezone);
  const today = calendar.dayAt(now);
  const effectiveFrom = change.effectiveFrom ?? change.replaces ?? isoDateOf(today);

  const replacesAll = effectiveFrom === 'start' && change.replaces === undefined;
  const history = replacesAll ? new PriceHistory([]) : before;
  const corrected = entryToCorrect(history, change.replaces, effectiveFrom);
  if (history.currency !== null && history.currency !== change.currency) {
    const message =
      `The prices so far are in ${history.currency}. Changing the currency replaces them all: ` +
      'send effectiveFrom "start"';
    throw new ApiError('conflict', message);
  }

  const inForce = corrected ?? history.rowOn(firstDayOfTariff({ effectiveFrom }));
  const entry: TariffRow = {
    meterId: meter.id,
    effectiveFrom,
    currency: change.currency,
    importPrice: change.importPrice,
    exportPrice: change.exportPrice,
    standingChargePerDay: change.standingChargePerDay ?? inForce?.standingChargePerDay ?? '0',
    windows: change.windows ? JSON.stringify(change.windows) : (inForce?.windows ?? '[]'),
    needsConfirmation: 0,
    updatedAt: now,
  };

  const isFromToday = effectiveFrom === isoDateOf(today) && change.replaces === undefined;
  const hasPast = calendar.dayAt(meter.createdAt) < today;
  const kept = (
    isFromToday && hasPast ? withPastKept(history, effectiveFrom) : history.rows
  ).filter((row) => row !== corrected && row.effectiveFrom !== effectiveFrom);
  if (kept.length >= MAX_TARIFFS) {
    throw new ApiError('conflict', `A meter has at most ${MAX_TARIFFS} tariffs; remove an old one`);
  }
  return { after: new PriceHistory([...kept, entry]), entry };
}

function entryToCorrect({ rows }: PriceHistory, replaces: string | undefined, newDate: string) {
  if (replaces === undefined) return undefined;
  const corrected = rows.find((row) => row.effectiveFrom === replaces);
  if (!corrected) throw new ApiError('not_found', `No tariff is in effect from ${replaces}`);
  if (rows.some((row) => row !== corrected && row.effectiveFrom === newDate)) {
    throw new ApiError('conflict', `Another tariff is already in effect from ${newDate}`);
  }
  return corrected;
}

/**
 * The oldest tariff prices the past even if it is dated today or later. A new price from today
 * would take that role from it, so a copy of it is dated from the start.
 */
function withPastKept({ rows }: PriceHistory, today: string) {
  const [oldest] = rows;
  if (!oldest || oldest.effectiveFrom === 'start' || oldest.effectiveFrom < today) return rows;
  return [{ ...oldest, effectiveFrom: 'start' }, ...rows];
}
