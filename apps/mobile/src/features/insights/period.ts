import type { Insights } from '@smart-meter/core/api/insights';
import { type DateSpan, dateText, type DateUnit, spanOf, startOf } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

export const PERIOD_KINDS = ['day', 'month', 'year', 'all', 'dates'] as const;

/** What the owner has chosen. It keeps a date and a span, so that going back to a kind finds them. */
export interface Period {
  kind: (typeof PERIOD_KINDS)[number];
  date?: string;
  dates?: DateSpan;
}

const RUNNING = { day: 'dayToDate', month: 'monthToDate', year: 'yearToDate' } as const;

export const unitOf = ({ kind }: Period): DateUnit | undefined =>
  kind === 'all' || kind === 'dates' ? undefined : kind;

export function daysOf(period: Period, { today, firstDate }: Insights): DateSpan {
  if (period.kind === 'all') return { first: firstDate ?? today, last: today };
  const { date = today, dates = spanOf('month', today, today) } = period;
  return period.kind === 'dates' ? dates : spanOf(period.kind, date, today);
}

export function isRunning(period: Period, today: string) {
  const unit = unitOf(period);
  return !!unit && startOf(unit, period.date ?? today) === startOf(unit, today);
}

/** The running day, month and year, and all history, come with the insights. */
export function summaryAtHand(period: Period, insights: Insights) {
  if (period.kind === 'all') return insights.lifetime;
  const unit = unitOf(period);
  return unit && isRunning(period, insights.today) ? insights[RUNNING[unit]] : undefined;
}

/** Such as "this month" or "in May 2026". */
export function whenText(period: Period, insights: Insights) {
  const { kind, date = insights.today } = period;
  if (kind === 'all')
    return i18n.t('insights:when.all', { date: dateText(daysOf(period, insights).first) });
  if (kind === 'dates') return i18n.t('insights:when.dates');
  if (isRunning(period, insights.today)) return i18n.t(`insights:when.running.${kind}`);
  return i18n.t(`insights:when.past.${kind}`, { period: dateText(date, kind) });
}
