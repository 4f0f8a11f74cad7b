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

  const totalImportWh = to.importWh - from.importWh;
  const totalExportWh = to.exportWh - from.exportWh;
  const totalSolarWh = to.solarWh - from.solarWh;
  const spanMs = endMs - startMs;
  let [importWh, exportWh, solarWh] = [0, 0, 0];

  for (let quarter = first; quarter < last; quarter++) {
    const passedMs = (quarter + 1) * QUARTER_HOUR_MS - startMs;
    const importShare = Math.floor((totalImportWh * passedMs) / spanMs) - importWh;
    const exportShare = Math.floor((totalExportWh * passedMs) / spanMs) - exportWh;
    const solarShare = Math.floor((totalSolarWh * passedMs) / spanMs) - solarWh;
    series.add(quarter, importShare, exportShare, solarShare, flags);
    importWh += importShare;
    exportWh += exportShare;
    solarWh += solarShare;
  }
  series.add(
    last,
    totalImportWh - importWh,
    totalExportWh - exportWh,
    totalSolarWh - solarWh,
    flags,
  );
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
