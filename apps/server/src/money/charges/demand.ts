import { isInSeason } from '@smart-meter/core/tariff/seasons';
import type { DemandCharge } from '@smart-meter/core/tariff/terms';
import {
  type DayRange,
  daysOfMonths,
  isoDateOf,
  monthDayOf,
  monthsIn,
  overlapOf,
} from '../../calendar/dates';
import { formatAmount, formatKilo, perWh, plus, shareOf, times } from '../amounts';
import { type Cycle, datesWithin, lengthOf, spansBy } from '../cycle';
import { peakKeyOf } from '../cycle-usage';
import type { Charge } from '../statement';

/** A charge on the highest daily peaks of the cycle, or of each calendar month in it. */
export const demand: Charge = (cycle) => {
  const items = spansBy(cycle, ({ terms }) => terms.demand).flatMap((span) =>
    span.plan.terms.demand.flatMap((charge, index) => {
      const times = span.plan.schedule.counting.demand[index];
      const shared = { charge, key: times ? peakKeyOf(times) : '', rate: perWh(charge.pricePerKW) };
      return periodsOf(cycle, span, charge).map((period) => ({ ...shared, ...period }));
    }),
  );
  if (items.length === 0) return undefined;

  return (bill) => {
    for (const { charge, key, rate, watched, billed, days, perDays } of items) {
      const to = Math.min(watched.to, Math.max(watched.from, bill.until));
      const daily = bill.usage.peaks.get(key)?.subarray(watched.from - cycle.from, to - cycle.from);
      const highest = daily?.toSorted().subarray(-charge.peaks);
      const peakW = highest?.at(-1);
      if (!daily || !highest || !peakW) continue;

      const sumW = highest.reduce((sum, powerW) => sum + powerW);
      const amount = shareOf(times(rate, sumW), days, perDays * highest.length);
      const day = watched.from + daily.indexOf(peakW);
      bill.demand = plus(bill.demand, amount);
      if (peakW > (bill.peak?.powerW ?? 0)) bill.peak = { powerW: peakW, day };
      bill.lines?.push({
        kind: 'demand',
        ...datesWithin(cycle, billed),
        kW: formatKilo(sumW / highest.length),
        price: charge.pricePerKW,
        per: charge.per,
        days,
        peakDate: isoDateOf(day),
        amount: formatAmount(amount),
      });
    }
  };
};

/** Each looks for peaks in `watched`, and charges `days` out of `perDays` of the price. */
function periodsOf(cycle: Cycle, span: DayRange, { per, season }: DemandCharge) {
  if (per === 'cycle') {
    const watched = { from: cycle.from, to: cycle.to };
    return [{ watched, billed: span, days: lengthOf(span), perDays: cycle.fullDays }];
  }
  return monthsIn(span).map((month) => {
    const whole = daysOfMonths(month);
    const billed = overlapOf(whole, span);
    let days = 0;
    for (let day = billed.from; day < billed.to; day++) {
      if (isInSeason(season, monthDayOf(day))) days++;
    }
    const perDays = per === 'day' ? 1 : lengthOf(whole);
    return { watched: overlapOf(whole, cycle), billed, days, perDays };
  });
}
