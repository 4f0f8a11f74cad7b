import { MAX_TARIFFS, type TariffChange } from '@smart-meter/core/api/tariffs';
import { dayOf, isoDateOf } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import type { MeterRow } from '../meters/tables';
import { firstDayOfTariff, type PriceHistory } from '../money/price-history';
import type { TariffRow } from '../money/tables';
import { entryOf } from './tariff-entry';

/** The price history as a change would leave it, and the change's own entry in it. */
export async function applyChange(
  db: Db,
  before: PriceHistory,
  change: TariffChange,
  meter: Pick<MeterRow, 'id' | 'ownerId' | 'kind' | 'timezone' | 'createdAt'>,
  now: number,
) {
  const { replaces, until } = change;
  const calendar = calendarOf(meter.timezone);
  const today = isoDateOf(calendar.dayAt(now));
  const effectiveFrom = change.effectiveFrom ?? replaces ?? today;
  const fromDay = firstDayOfTariff({ effectiveFrom });
  const isForThePast = replaces !== undefined || until !== undefined;

  const history = effectiveFrom === 'start' && !isForThePast ? before.withRows([]) : before;
  const corrected = history.rows.find((row) => row.effectiveFrom === replaces);
  if (replaces !== undefined && !corrected) {
    throw new ApiError('not_found', `No tariff is in effect from ${replaces}`);
  }
  checkCurrency(history, change);
  const inForce = corrected ?? (history.hasEnded && !until ? undefined : history.rowOn(fromDay));
  const entry = { ...(await entryOf(db, meter, change, inForce, now)), effectiveFrom };

  const hasPast = calendar.dayAt(meter.createdAt) < fromDay;
  const others = history.rows.filter((row) => row !== corrected);
  const [oldest] = history.rows;
  const isNewFromToday = effectiveFrom === today && !corrected;
  const rows =
    oldest && oldest !== corrected
      ? [...keptOldest(oldest, effectiveFrom, hasPast, isNewFromToday), ...others.slice(1)]
      : others;

  const toDay = until === undefined ? fromDay + 1 : dayOf(until);
  const isOverwritten = (row: TariffRow) =>
    row.effectiveFrom === effectiveFrom ||
    (firstDayOfTariff(row) >= fromDay && firstDayOfTariff(row) < toDay);
  const kept = rows.filter((row) => !isOverwritten(row));
  if (until !== undefined) kept.push(...resumedAt(history.withRows(rows), until, fromDay));
  if (kept.length >= MAX_TARIFFS) {
    throw new ApiError('conflict', `A meter has at most ${MAX_TARIFFS} tariffs; remove an old one`);
  }

  const isFirst = kept.every((row) => firstDayOfTariff(row) > fromDay);
  const keepsUndated = oldest?.isUndated && oldest.effectiveFrom === effectiveFrom;
  if (isFirst && (oldest ? keepsUndated : effectiveFrom === today)) entry.isUndated = 1;
  const after = withEnd(before.withRows([...kept, entry]), isForThePast ? before.endDay : Infinity);
  const replaced = [
    ...before.rows.filter((row) => !history.rows.includes(row)),
    ...rows.filter(isOverwritten),
  ];
  return { after, entry: after.rowOn(fromDay) as TariffRow, replaced };
}

function checkCurrency({ currency }: PriceHistory, change: TariffChange) {
  if (currency === null || currency === change.currency) return;
  const message =
    `The prices so far are in ${currency}. Changing the currency replaces them all: ` +
    'send effectiveFrom "start"';
  throw new ApiError('conflict', message);
}

/**
 * The oldest tariff also prices all before its date, and an earlier entry takes over that role. That
 * is right where someone chose both dates. A first tariff that was only typed on its day is dated
 * from the start instead, and a new price from today always leaves the past alone.
 */
function keptOldest(oldest: TariffRow, newDate: string, hasPast: boolean, isNewFromToday: boolean) {
  const date = oldest.effectiveFrom;
  if (date === 'start' || newDate === 'start' || newDate > date) return [oldest];
  const fromStart: TariffRow = { ...oldest, effectiveFrom: 'start', isUndated: 0 };
  if (oldest.isUndated) return newDate === date && !hasPast ? [oldest] : [fromStart];
  return hasPast && isNewFromToday ? [fromStart, oldest] : [oldest];
}

/** The entry that brings back, after a past period, the prices that held then. */
function resumedAt(history: PriceHistory, until: string, fromDay: number): TariffRow[] {
  const row = history.rowOn(dayOf(until));
  if (!row) throw new ApiError('invalid_input', 'until: needs a tariff for the time after it');
  if (dayOf(until) <= fromDay)
    throw new ApiError('invalid_input', 'until: must be after effectiveFrom');
  return row.effectiveFrom === until ? [] : [{ ...row, effectiveFrom: until, isUndated: 0 }];
}

/** The same prices, ending on the eve of `endDay`, or going on if that is Infinity. */
export function withEnd(history: PriceHistory, endDay: number) {
  const last = history.rows.at(-1);
  return history.withRows(
    history.rows.map((row) => {
      const endedOn = row === last && endDay < Infinity ? isoDateOf(endDay) : null;
      return row.endedOn === endedOn ? row : { ...row, endedOn };
    }),
  );
}
