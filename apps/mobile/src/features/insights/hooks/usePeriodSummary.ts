import type { Insights } from '@smart-meter/core/api/insights';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { changeOf, isComparable } from '@/features/energy/known';
import { dateText, shiftDate, toApiRange } from '@/lib/dates';
import { daysOf, isRunning, type Period, summaryAtHand, unitOf } from '../period';

export interface ImportChange {
  change: number;
  /** The period that it is held against. */
  against: string;
  /** Of a running month, only the days that have passed. */
  isSameDays: boolean;
}

/** A period's figures, and how its import compares with that of the period before. */
export function usePeriodSummary(meterId: string, period: Period, insights: Insights) {
  const atHand = summaryAtHand(period, insights);
  const days = daysOf(period, insights);
  const query = useSummary(meterId, toApiRange(days), { enabled: !atHand });
  const summary = atHand ?? query.data;

  const unit = unitOf(period);
  const from = shiftDate(days.first, unit ?? 'day', -1);
  const isClosed = !!unit && !atHand && !!summary && isComparable(summary, 'importWh');
  const { data: before } = useSummary(meterId, { from, to: days.first }, { enabled: isClosed });

  const isSameDays = unit === 'month' && isRunning(period, insights.today);
  const closedChange =
    isClosed && before && isComparable(before, 'importWh')
      ? changeOf(summary.importWh, before.importWh)
      : null;
  const change = isSameDays ? (insights.monthComparison.span?.importChange ?? null) : closedChange;
  const importChange: ImportChange | undefined =
    unit && change !== null
      ? { change, isSameDays, against: dateText(from, isSameDays ? 'monthName' : unit) }
      : undefined;
  return { summary, importChange, query };
}
