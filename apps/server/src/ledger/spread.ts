import { QUARTER_HOUR_MS, SECOND_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../calendar/dates';
import { type Energy, NO_ENERGY } from './entries';
import {
  HAS_DATA,
  HAS_HOLE,
  IS_SPREAD,
  QuarterSeries,
  type QuarterValues,
  STARTS_GAP,
} from './quarter-series';

/** A meter stamps its quarter-hour entry at the first sample after the boundary. */
const LATE_STAMP_MS = 2 * SECOND_MS;
/** Three registers of whole Wh can disagree by this much. */
const ROUNDING_WH = 2;

export const NO_CARRY: QuarterValues = [0, 0, 0, 0];

/** What is known of a stretch of time. */
export interface Booking {
  fromMs: number;
  toMs: number;
  energy: Energy;
  flags: number;
  /** Exactly nothing in each of its quarter-hours, however many they are. */
  isDark?: boolean;
}

export const hole = (fromMs: number, toMs: number): Booking => ({
  fromMs,
  toMs,
  energy: NO_ENERGY,
  flags: HAS_HOLE,
});

function bookingTimeOf(ts: number) {
  const lateMs = ts % QUARTER_HOUR_MS;
  return lateMs <= LATE_STAMP_MS ? ts - lateMs : ts;
}

/** Shares the energy out in proportion to time, in whole Wh that add up, as far as `series` reaches. */
export function book(series: QuarterSeries, { fromMs, toMs, energy, flags, isDark }: Booking) {
  const [startMs, endMs] = [bookingTimeOf(fromMs), bookingTimeOf(toMs)];
  if (endMs <= startMs && !(flags & HAS_DATA)) return;
  const first = quarterAt(startMs);
  const last = Math.max(first, quarterAt(endMs - 1));
  const isSpread = (flags & IS_SPREAD) !== 0 || (first < last && flags & HAS_DATA && !isDark);

  function before(quarter: number, totalWh: number) {
    if (quarter <= first) return 0;
    if (quarter > last) return totalWh;
    return Math.floor((totalWh * (quarter * QUARTER_HOUR_MS - startMs)) / (endMs - startMs));
  }
  const { importWh, exportWh, solarWh } = energy;
  const end = Math.min(last + 1, series.end);
  for (let quarter = Math.max(first, series.start); quarter < end; quarter++) {
    series.add(
      quarter,
      before(quarter + 1, importWh) - before(quarter, importWh),
      before(quarter + 1, exportWh) - before(quarter, exportWh),
      before(quarter + 1, solarWh) - before(quarter, solarWh),
      isSpread ? flags | IS_SPREAD | (quarter === first ? STARTS_GAP : 0) : flags,
    );
  }

  // What a reversed clamp counted must not cancel the consumption after its flip.
  const deficitWh = exportWh - importWh - solarWh;
  const isPart = first === last && endMs - startMs < QUARTER_HOUR_MS;
  if (isPart && deficitWh > ROUNDING_WH) series.addDeficit(first, deficitWh);
}

/** What the quarter-hour in which a booking ends holds up to there. */
export function carryAfter(carry: QuarterValues, booking: Booking): QuarterValues {
  const quarter = quarterAt(booking.toMs);
  const isWithin = quarter === quarterAt(booking.fromMs);
  if (!isWithin && bookingTimeOf(booking.toMs) % QUARTER_HOUR_MS === 0) return NO_CARRY;
  const series = new QuarterSeries(quarter, quarter + 1);
  if (isWithin) series.add(quarter, ...carry);
  book(series, booking);
  return series.values(quarter);
}
