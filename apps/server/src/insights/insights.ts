import { type Insights, RECENT_DAYS, type SolarMonth } from '@smart-meter/core/api/insights';
import { isTurnOver, nextTurn } from '../background/pace';
import {
  type DayRange,
  daysOfMonths,
  firstDayOf,
  isoDateOf,
  januaryOf,
  monthOf,
} from '../calendar/dates';
import type { Billing } from '../energy/billing';
import type { MeterHistory } from '../energy/meter-history';
import { marksOf } from '../energy/marks';
import { summarise } from '../energy/summary';
import { cumulativeOf } from './cumulative';
import { compareMonths } from './month-comparison';
import { paybackOf } from './payback';
import { alwaysOnOf, typicalDayOf } from './recent-days';

export async function readInsights(history: MeterHistory): Promise<Insights> {
  const { today, lifetime, hasSolar, meter } = history;
  const month = monthOf(today);
  const recent = { from: Math.min(firstDayOf(month - 1), today - RECENT_DAYS), to: lifetime.to };
  const [billing, series] = await Promise.all([
    history.billing(lifetime),
    history.quarters(recent),
  ]);

  if (isTurnOver()) await nextTurn();

  const summarySince = (from: number) => summarise(history, billing, { from, to: lifetime.to });
  const whole = billing.tally(lifetime);
  const hasSolarHistory = hasSolar && whole.quartersWithData > 0;
  const { co2GramsPerKWh } = meter;
  const soundSolarWh = whole.solarWh - whole.suspectSolarWh;

  return {
    ...history.describeCalendar(),
    lifetime: {
      ...summarySince(Math.min(lifetime.from, today)),
      coverage: history.coverageSoFar(whole, lifetime, true),
    },
    dayToDate: summarySince(today),
    monthToDate: summarySince(firstDayOf(month)),
    yearToDate: summarySince(firstDayOf(januaryOf(month))),
    cumulative: hasSolarHistory ? cumulativeOf(history, billing) : null,
    typicalDay: typicalDayOf(history, series),
    monthComparison: compareMonths(history, billing, series),
    solarByMonth: hasSolarHistory ? solarByMonthOf(history, billing) : null,
    bestDay: await bestDayOf(history, billing),
    alwaysOn: await alwaysOnOf(history, billing, series),
    payback: hasSolar ? paybackOf(history, billing) : null,
    co2AvoidedGrams:
      hasSolar && co2GramsPerKWh !== null
        ? Math.round((soundSolarWh * co2GramsPerKWh) / 1000)
        : null,
  };
}

/** A period in progress is partial here, since it stands beside whole ones. */
function solarTotalOf(history: MeterHistory, billing: Billing, days: DayRange) {
  const { calendar } = history;
  const tally = billing.tally(days);
  const quarters = calendar.startOf(days.to) - calendar.startOf(days.from);
  const marks = marksOf(history, tally, days);
  return { solarWh: tally.solarWh, coverage: tally.coverage(quarters), ...marks };
}

function solarByMonthOf(history: MeterHistory, billing: Billing): SolarMonth[] {
  return Array.from({ length: 12 }, (_, index) => {
    const month = monthOf(history.today) - 11 + index;
    return {
      date: isoDateOf(firstDayOf(month)),
      ...solarTotalOf(history, billing, daysOfMonths(month)),
      yearBefore: solarTotalOf(history, billing, daysOfMonths(month - 12)),
    };
  });
}

/** The earliest of the days with the most solar energy, if any had some. */
async function bestDayOf(history: MeterHistory, billing: Billing) {
  let day: number | undefined;
  let mostWh = 0;
  for (let from = history.lifetime.from; from < history.lifetime.to; from++) {
    const { solarWh, suspectSolarWh } = billing.tally({ from, to: from + 1 });
    if (solarWh - suspectSolarWh > mostWh) [day, mostWh] = [from, solarWh - suspectSolarWh];
    if (isTurnOver()) await nextTurn();
  }
  if (day === undefined) return null;
  return { date: isoDateOf(day), ...solarTotalOf(history, billing, { from: day, to: day + 1 }) };
}
