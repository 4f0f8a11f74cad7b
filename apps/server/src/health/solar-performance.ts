import type { SolarPerformance } from '@smart-meter/core/api/solar';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { checksFor } from '@smart-meter/core/health/checks';
import { soundSolarDays, type WholeDay } from '@smart-meter/core/health/day-rules';
import type { SiteHealth } from '@smart-meter/core/health/site-health';
import { DAYS_FOR_A_VERDICT, LOOK_BACK, ratioToNorm } from '@smart-meter/core/health/solar-loss';
import { between } from '@smart-meter/core/health/solar-norm';
import { isoDateOf, quarterAt, QUARTERS_PER_DAY, QUARTERS_PER_HOUR } from '../calendar/dates';
import { periodsOf } from '../calendar/periods';
import { CLEAR_DAY_FROM_DAYS, clearDayOf } from '../energy/clear-day';
import type { MeterHistory } from '../energy/meter-history';
import { wholeDaysOf } from '../energy/whole-days';
import {
  HAS_DATA,
  IS_COARSE,
  IS_SUSPECT,
  isFull,
  UNKNOWN_SOLAR,
  type QuarterSeries,
} from '../ledger/quarter-series';
import { siteOf } from '../meters/site';
import { instantOf } from './finding-views';

export async function solarPerformanceOf(
  history: MeterHistory,
  health: SiteHealth,
): Promise<SolarPerformance> {
  const { calendar, today, meter } = history;
  const { solarKWp } = siteOf(meter);
  const { latitude } = health.site;
  const loss =
    health.book.open.find(({ kind }) => kind === 'solar_stopped') ??
    health.book.open.find(({ kind }) => kind === 'solar_low');
  // Under a loss, the clear day is the one from before it.
  const normUntil = loss ? calendar.dayAt(loss.from) : today;
  const from = Math.min(today - 364, normUntil - CLEAR_DAY_FROM_DAYS);
  const series = await history.quarters({ from, to: today + 1 });
  const judged = {
    from: Math.min(today - LOOK_BACK.usual, normUntil - CLEAR_DAY_FROM_DAYS),
    to: today,
  };
  const days = wholeDaysOf(series, calendar, judged, latitude);
  const clear = clearDayOf(
    series,
    between(days, normUntil - CLEAR_DAY_FROM_DAYS, normUntil),
    today,
    latitude,
  );

  function yieldOver(length: number) {
    let [solarWh, known] = [0, 0];
    for (let day = today + 1 - length; day <= today; day++) {
      const dayWh = solarOn(series, calendar.startOf(day), calendar.startOf(day + 1));
      solarWh += dayWh ?? 0;
      known += Number(dayWh !== undefined);
    }
    const kWhPerKWp = solarKWp && known > 0 ? Math.round(solarWh / solarKWp / 10) / 100 : null;
    return { solarWh, kWhPerKWp, days: known };
  }

  const curve = [...periodsOf(calendar, 'quarter_hour', { from: today, to: today + 1 })].map(
    ({ start, label }) => {
      const flags = series.flags(start);
      const isKnown =
        start < quarterAt(history.now) && isFull(flags) && !(flags & (UNKNOWN_SOLAR | IS_COARSE));
      return {
        start: instantOf(start * QUARTER_HOUR_MS),
        label,
        solarW: isKnown ? series.solarWh(start) * QUARTERS_PER_HOUR : null,
        clearW: clear?.[start % QUARTERS_PER_DAY] ?? null,
      };
    },
  );
  return {
    timezone: meter.timezone,
    date: isoDateOf(today),
    solarKWp,
    today: yieldOver(1),
    last30Days: yieldOver(30),
    last365Days: yieldOver(365),
    curve,
    clearDayWh: clear
      ? Math.round(clear.reduce((sum, watts) => sum + watts, 0) / QUARTERS_PER_HOUR)
      : null,
    verdict: loss
      ? {
          status: loss.kind === 'solar_stopped' ? 'stopped' : 'low',
          ratio: Math.round((1 - (loss.figures.lostShare ?? 1)) * 100) / 100,
          since: instantOf(loss.from),
          findingId: loss.id,
          daysNeeded: 0,
        }
      : verdictWithoutLoss(health, days, today),
  };
}

function verdictWithoutLoss(
  health: SiteHealth,
  days: WholeDay[],
  today: number,
): SolarPerformance['verdict'] {
  const check = checksFor(health).find((each) => each.check === 'solar_yield');
  const sound = soundSolarDays(days, health.state.normFromDay);
  const ratio = check?.status === 'passed' ? ratioToNorm(sound, today - 1) : undefined;
  return {
    status: ratio === undefined ? 'unknown' : 'normal',
    ratio: ratio === undefined ? null : Math.round(ratio * 100) / 100,
    since: null,
    findingId: null,
    daysNeeded:
      check?.reason === 'needs_history' ? Math.max(0, DAYS_FOR_A_VERDICT - sound.length) : 0,
  };
}

/** Undefined for a day of which no sound solar is known. */
function solarOn(series: QuarterSeries, start: number, end: number) {
  let solarWh: number | undefined;
  for (let quarter = start; quarter < end; quarter++) {
    const isKnown = (series.flags(quarter) & (HAS_DATA | UNKNOWN_SOLAR | IS_SUSPECT)) === HAS_DATA;
    if (isKnown) solarWh = (solarWh ?? 0) + series.solarWh(quarter);
  }
  return solarWh;
}
