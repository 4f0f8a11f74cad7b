import type { Insights } from '@smart-meter/core/api/insights';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { changeOf, isComparable } from '@/features/energy/known';
import { dateText, shiftDate, toApiRange } from '@/lib/dates';
import { i18n } from '@/lib/i18n';
import { daysOf, isRunning, type Period, summaryAtHand, unitOf, whenText } from '../period';

export interface ImportChange {
  change: number;
  /** Such as "in May 2026". */
  against: string;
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
  const against = isSameDays
    ? i18n.t('insights:conclusions.sameDays', { month: dateText(from, 'monthName') })
    : whenText({ ...period, date: from }, insights);
  const importChange: ImportChange | undefined = change === null ? undefined : { change, against };
  return { summary, importChange, query };
}
