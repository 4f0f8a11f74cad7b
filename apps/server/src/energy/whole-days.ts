import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { ClearSky } from '@smart-meter/core/health/clear-sky';
import { NO_GENERATION_WH, type WholeDay } from '@smart-meter/core/health/day-rules';
import { describeSolarDay } from '@smart-meter/core/health/solar-day';
import { QUARTERS_PER_HOUR, type DayRange } from '../calendar/dates';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import {
  COARSE_GRID,
  COARSE_SOLAR,
  IS_IMPORTED,
  IS_SPREAD,
  IS_SUSPECT,
  isFull,
  UNKNOWN_EXPORT,
  UNKNOWN_IMPORT,
  UNKNOWN_SOLAR,
  type QuarterSeries,
} from '../ledger/quarter-series';

/** A lost entry or a short outage does not spoil a day. */
const MAX_DOUBTFUL_QUARTERS = 8;

/** The days of a range that can be judged. `latitude` is needed to say how the panels did. */
export function wholeDaysOf(
  series: QuarterSeries,
  calendar: ZoneCalendar,
  range: DayRange,
  latitude: number | null,
) {
  const days: WholeDay[] = [];
  if (series.start >= series.end) return days;
  const from = Math.max(range.from, calendar.dayAt(series.start * QUARTER_HOUR_MS));
  for (let day = from; day < range.to; day++) {
    const [start, end] = [calendar.startOf(day), calendar.startOf(day + 1)];
    const { solarW, exportW, solarWh, exportWh, marks, quarters } = tally(series, start, end);
    const generated = solarWh > NO_GENERATION_WH;
    const isImported = (marks & IS_IMPORTED) !== 0;
    // An inverter's own records often leave out the night.
    const coversDaylight =
      isImported &&
      quarters.sunny + MAX_DOUBTFUL_QUARTERS >=
        new ClearSky(day, latitude ?? 0).daylightHours * QUARTERS_PER_HOUR;
    const wasCutOff = !generated && quarters.dark > (end - start) / 2;
    if (wasCutOff || (quarters.withoutSolar > MAX_DOUBTFUL_QUARTERS && !coversDaylight)) continue;
    const hasCurve =
      generated && !(marks & COARSE_SOLAR) && quarters.longestEstimate <= MAX_DOUBTFUL_QUARTERS;
    days.push({
      day,
      startMs: start * QUARTER_HOUR_MS,
      endMs: end * QUARTER_HOUR_MS,
      firstSunMs: (generated ? start + solarW.findIndex(Boolean) : end) * QUARTER_HOUR_MS,
      solarWh,
      exportWh,
      isSuspect: (marks & IS_SUSPECT) !== 0,
      isMetered: !isImported && quarters.withoutGrid <= MAX_DOUBTFUL_QUARTERS,
      hasCurve,
      solar:
        hasCurve && latitude !== null
          ? describeSolarDay(day, solarW, exportW, latitude)
          : undefined,
    });
  }
  return days;
}

function tally(series: QuarterSeries, start: number, end: number) {
  const solarW: number[] = [];
  const exportW: number[] = [];
  const quarters = { withoutSolar: 0, withoutGrid: 0, dark: 0, sunny: 0, longestEstimate: 0 };
  let [solarWh, exportWh, marks, estimate, lastWh] = [0, 0, 0, 0, 0];
  for (let quarter = start; quarter < end; quarter++) {
    const flags = series.flags(quarter);
    const madeWh = series.solarWh(quarter);
    const soldWh = series.exportWh(quarter);
    const boughtWh = series.importWh(quarter);
    const hasGrid = isFull(flags) && !(flags & (UNKNOWN_EXPORT | UNKNOWN_IMPORT | COARSE_GRID));
    marks |= flags;
    solarWh += madeWh;
    exportWh += soldWh;
    solarW.push(madeWh * QUARTERS_PER_HOUR);
    exportW.push(hasGrid ? (soldWh - boughtWh) * QUARTERS_PER_HOUR : NaN);
    if (!isFull(flags) || flags & UNKNOWN_SOLAR) quarters.withoutSolar++;
    if (!hasGrid) quarters.withoutGrid++;
    if (madeWh + soldWh + boughtWh === 0) quarters.dark++;
    if (madeWh > 0) quarters.sunny++;
    // A gap is spread evenly. So is each hour of a meter that logs hourly, which still has a curve.
    if (!(flags & IS_SPREAD) || madeWh === 0) estimate = 0;
    else estimate = Math.abs(madeWh - lastWh) <= 1 ? estimate + 1 : 1;
    quarters.longestEstimate = Math.max(quarters.longestEstimate, estimate);
    lastWh = madeWh;
  }
  return { solarW, exportW, solarWh, exportWh, marks, quarters };
}
