import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { NO_GENERATION_WH, type WholeDay } from '@smart-meter/core/health/day-rules';
import { describeSolarDay, hasSunToJudgeBy } from '@smart-meter/core/health/solar-day';
import { QUARTERS_PER_HOUR, type DayRange } from '../calendar/dates';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import {
  IS_SPREAD,
  IS_SUSPECT,
  isFull,
  UNKNOWN_EXPORT,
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
    const watts: number[] = [];
    let [solarWh, exportWh, missing, spread, dark, marks] = [0, 0, 0, 0, 0, 0];
    for (let quarter = start; quarter < end; quarter++) {
      const flags = series.flags(quarter);
      const [madeWh, soldWh] = [series.solarWh(quarter), series.exportWh(quarter)];
      marks |= flags;
      solarWh += madeWh;
      exportWh += soldWh;
      watts.push(madeWh * QUARTERS_PER_HOUR);
      if (!isFull(flags) || flags & (UNKNOWN_SOLAR | UNKNOWN_EXPORT)) missing++;
      else if (flags & IS_SPREAD) spread++;
      if (madeWh + soldWh + series.importWh(quarter) === 0) dark++;
    }
    const generated = solarWh > NO_GENERATION_WH;
    const wasCutOff = !generated && dark > (end - start) / 2;
    if (missing > MAX_DOUBTFUL_QUARTERS || wasCutOff) continue;
    // A meter that logs hourly has every quarter-hour spread, and its curve is still a curve.
    const hasCurve = generated && (spread <= MAX_DOUBTFUL_QUARTERS || Math.min(...watts) === 0);
    days.push({
      day,
      startMs: start * QUARTER_HOUR_MS,
      endMs: end * QUARTER_HOUR_MS,
      solarWh,
      exportWh,
      isSuspect: (marks & IS_SUSPECT) !== 0,
      solar:
        hasCurve && latitude !== null && hasSunToJudgeBy(day, latitude)
          ? describeSolarDay(day, watts, latitude)
          : undefined,
    });
  }
  return days;
}
