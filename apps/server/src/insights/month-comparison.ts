import type { MonthComparison } from '@smart-meter/core/api/insights';
import { daysOfMonths, monthOf } from '../calendar/dates';
import type { Billing } from '../energy/billing';
import {
  IS_SUSPECT,
  isFull,
  type QuarterSeries,
  UNKNOWN_EXPORT,
  UNKNOWN_IMPORT,
} from '../ledger/quarter-series';
import type { MeterHistory } from '../energy/meter-history';
import { Tally } from '../energy/tally';

const changeOf = (nowWh: number, beforeWh: number) =>
  beforeWh === 0 ? null : (nowWh - beforeWh) / beforeWh;

const isSound = (flags: number) =>
  isFull(flags) && !(flags & (IS_SUSPECT | UNKNOWN_IMPORT | UNKNOWN_EXPORT));

export function compareMonths(
  history: MeterHistory,
  billing: Billing,
  series: QuarterSeries,
): MonthComparison {
  const lastMonth = daysOfMonths(monthOf(history.today) - 1);
  const total = billing.tally(lastMonth);
  return {
    span: commonSpanOf(history, series),
    lastMonthTotal: { ...total.energy, coverage: history.coverageSoFar(total, lastMonth) },
  };
}

/** Pairs quarter-hours by day of the month and wall-clock time, and sums the pairs that are whole. */
function commonSpanOf({ calendar, today }: MeterHistory, series: QuarterSeries) {
  const last = daysOfMonths(monthOf(today) - 1);
  const dayCount = Math.min(today + 1 - last.to, last.to - last.from);
  const [now, before] = [new Tally(), new Tally()];
  let firstDay = 0;
  let lastDay = 0;
  let hasLeftOut = false;
  let hasGap = false;

  for (let offset = 0; offset < dayCount; offset++) {
    const day = calendar.day(last.to + offset);
    const twin = calendar.day(last.from + offset);
    day.slots.forEach((slot, index) => {
      // A time that the clocks skipped has no pair, and one that came twice has only one.
      const twinIndex = twin.slots === day.slots ? index : twin.slots.indexOf(slot);
      if (twinIndex < 0 || (twin.slots !== day.slots && day.slots.indexOf(slot) !== index)) return;
      const [quarter, twinQuarter] = [day.start + index, twin.start + twinIndex];
      if (!isSound(series.flags(quarter)) || !isSound(series.flags(twinQuarter))) {
        hasLeftOut = firstDay > 0;
        return;
      }
      now.addQuarter(series, quarter);
      before.addQuarter(series, twinQuarter);
      hasGap = hasLeftOut;
      firstDay ||= offset + 1;
      lastDay = offset + 1;
    });
  }
  if (firstDay === 0) return null;

  return {
    firstDay,
    lastDay,
    coverage: hasGap ? 'partial' : new Tally().add(now).add(before).coverage(0),
    thisMonth: now.energy,
    lastMonth: before.energy,
    importChange: changeOf(now.importWh, before.importWh),
    exportChange: changeOf(now.exportWh, before.exportWh),
  } as const;
}
