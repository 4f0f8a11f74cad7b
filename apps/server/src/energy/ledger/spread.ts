import { QUARTER_HOUR_MS, SECOND_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../calendar/dates';
import type { TimedRegisters } from './fewest-faults';
import { HAS_DATA, HAS_HOLE, IS_SPREAD, type QuarterSeries } from './quarter-series';

/** A meter stamps its quarter-hour entry at the first sample after the boundary. */
const LATE_STAMP_MS = 2 * SECOND_MS;

function bookingTimeOf(ts: number) {
  const lateMs = ts % QUARTER_HOUR_MS;
  return lateMs <= LATE_STAMP_MS ? ts - lateMs : ts;
}

/** Books the difference of two entries in proportion to time, in whole Wh that add up. */
export function bookEnergy(series: QuarterSeries, from: TimedRegisters, to: TimedRegisters) {
  const startMs = bookingTimeOf(from.ts);
  const endMs = bookingTimeOf(to.ts);
  const first = quarterAt(startMs);
  const last = Math.max(first, quarterAt(endMs - 1));
  const flags = first === last ? HAS_DATA : HAS_DATA | IS_SPREAD;

  const whBefore = (quarter: number, totalWh: number) => {
    if (quarter === first) return 0;
    if (quarter > last) return totalWh;
    return Math.floor((totalWh * (quarter * QUARTER_HOUR_MS - startMs)) / (endMs - startMs));
  };
  const shareOf = (quarter: number, totalWh: number) =>
    whBefore(quarter + 1, totalWh) - whBefore(quarter, totalWh);

  for (let quarter = first; quarter <= last; quarter++) {
    series.add(
      quarter,
      shareOf(quarter, to.importWh - from.importWh),
      shareOf(quarter, to.exportWh - from.exportWh),
      shareOf(quarter, to.solarWh - from.solarWh),
      flags,
    );
  }
}

/** Marks a stretch of time whose energy is not known. */
export function bookHole(series: QuarterSeries, fromMs: number, toMs: number) {
  const startMs = bookingTimeOf(fromMs);
  const endMs = bookingTimeOf(toMs);
  if (endMs <= startMs) return;
  for (let quarter = quarterAt(startMs); quarter <= quarterAt(endMs - 1); quarter++) {
    series.add(quarter, 0, 0, 0, HAS_HOLE);
  }
}
