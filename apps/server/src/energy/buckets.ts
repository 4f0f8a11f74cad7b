import {
  type Bucket,
  type Buckets,
  type Granularity,
  type Totals,
} from '@smart-meter/core/api/energy';
import { isTurnOver, nextTurn } from '../background/pace';
import { type DayRange, isoDateOf, isoMinuteOf } from '../calendar/dates';
import type { Period } from '../calendar/periods';
import { BillChange } from '../money/bill-change';
import { marksOf } from './marks';
import type { MeterHistory } from './meter-history';
import { listPeriods } from './ranges';
import { type Figures, isWithinDay, loadPeriods } from './periods';
import { describePeriod } from './summary';
import { Tally } from './tally';

export async function bucketsOf(
  history: MeterHistory,
  granularity: Granularity,
  range: DayRange,
): Promise<Buckets> {
  const periods = listPeriods(history.calendar, granularity, range);

  // The parts of the last day come from its quarter-hours alone.
  const billing = await history.billing(range, range.to - (isWithinDay(granularity) ? 1 : 0));
  const next = await loadPeriods(history, billing, granularity, range);
  const total = { tally: new Tally(), money: new BillChange() };
  const buckets: Bucket[] = [];
  for (const period of periods) {
    const figures = next(period);
    total.tally.add(figures.tally);
    total.money.add(figures.money);
    buckets.push(bucketOf(history, period, figures, granularity));
    if (isTurnOver()) await nextTurn();
  }
  return {
    buckets,
    totals: totalsOf(history, total),
    ...history.describeCalendar(),
    ...describePeriod(history, range, total.tally),
  };
}

function bucketOf(
  history: MeterHistory,
  period: Period,
  figures: Figures,
  granularity: Granularity,
) {
  const { start, end, days, label } = period;
  const { tally, money } = figures;
  const bucket: Bucket = {
    start: `${isoMinuteOf(start)}:00.000Z`,
    end: `${isoMinuteOf(end)}:00.000Z`,
    date: isoDateOf(days.from),
    label,
    coverage: tally.coverage(end - start),
    ...totalsOf(history, figures),
    ...marksOf(history, tally, days),
  };
  // Every month reaches its tiers and has its peak, so those surprise only in shorter buckets.
  const reasons = money.reasons?.filter(
    (reason) => granularity !== 'month' || !/^(tier|new_peak|peak)/.test(reason),
  );
  if (reasons?.length) bucket.reasons = reasons;
  return bucket;
}

const totalsOf = (history: MeterHistory, { tally, money }: Figures): Totals => ({
  consumedWh: tally.consumedWh,
  solarWh: tally.solarWh,
  importWh: tally.importWh,
  exportWh: tally.exportWh,
  cost: history.money(money.cost),
  earnings: history.money(money.earnings),
  savings: history.solarMoney(money.savings),
});
