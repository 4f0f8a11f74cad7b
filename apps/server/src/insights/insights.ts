import { type Insights, RECENT_DAYS, type SolarMonth } from '@smart-meter/core/api/insights';
import {
  type DayRange,
  daysOfMonths,
  firstDayOf,
  isoDateOf,
  januaryOf,
  monthOf,
} from '../calendar/dates';
import type { DayTotals } from '../energy/day-totals';
import type { MeterHistory } from '../energy/meter-history';
import { summarise } from '../energy/summary';
import { cumulativeOf } from './cumulative';
import { compareMonths } from './month-comparison';
import { paybackOf } from './payback';
import { alwaysOnOf, typicalDayOf } from './recent-days';

export async function readInsights(history: MeterHistory): Promise<Insights> {
  const { today, lifetime, hasSolar, meter } = history;
  const month = monthOf(today);
  const recent = { from: Math.min(firstDayOf(month - 1), today - RECENT_DAYS), to: lifetime.to };
  const [totals, series] = await Promise.all([history.days(lifetime), history.quarters(recent)]);

  const summarySince = (from: number) => {
    const range = { from, to: lifetime.to };
    return summarise(history, range, totals.tally(range));
  };
  const whole = totals.tally(lifetime);
  const hasSolarHistory = hasSolar && whole.quartersWithData > 0;
  const { co2GramsPerKWh } = meter;

  return {
    ...history.describeCalendar(),
    lifetime: {
      ...summarise(history, { from: Math.min(lifetime.from, today), to: lifetime.to }, whole),
      coverage: history.coverageSoFar(whole, lifetime, true),
    },
    dayToDate: summarySince(today),
    monthToDate: summarySince(firstDayOf(month)),
    yearToDate: summarySince(firstDayOf(januaryOf(month))),
    cumulative: hasSolarHistory ? cumulativeOf(history, totals) : null,
    typicalDay: typicalDayOf(history, series),
    monthComparison: compareMonths(history, totals, series),
    solarByMonth: hasSolarHistory ? solarByMonthOf(history, totals) : null,
    bestDay: bestDayOf(history, totals),
    alwaysOn: alwaysOnOf(history, series),
    payback: hasSolar ? paybackOf(history, totals, whole.savings) : null,
    co2AvoidedGrams:
      hasSolar && co2GramsPerKWh !== null
        ? Math.round((whole.solarWh * co2GramsPerKWh) / 1000)
        : null,
  };
}

/** A period in progress is partial here, since it stands beside whole ones. */
function solarTotalOf({ calendar }: MeterHistory, totals: DayTotals, days: DayRange) {
  const tally = totals.tally(days);
  const quarters = calendar.startOf(days.to) - calendar.startOf(days.from);
  return { solarWh: tally.solarWh, coverage: tally.coverage(quarters) };
}

function solarByMonthOf(history: MeterHistory, totals: DayTotals): SolarMonth[] {
  return Array.from({ length: 12 }, (_, index) => {
    const month = monthOf(history.today) - 11 + index;
    return {
      date: isoDateOf(firstDayOf(month)),
      ...solarTotalOf(history, totals, daysOfMonths(month)),
      yearBefore: solarTotalOf(history, totals, daysOfMonths(month - 12)),
    };
  });
}

function bestDayOf(history: MeterHistory, totals: DayTotals) {
  const day = totals.sunniestDay();
  if (day === undefined) return null;
  return { date: isoDateOf(day), ...solarTotalOf(history, totals, { from: day, to: day + 1 }) };
}
