import type { PeriodSummary } from '@smart-meter/core/api/energy';
import { hasSolar } from '@smart-meter/core/meter';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateSpanFields } from '@/shared/components/DateSpanFields';
import { spanOf, toApiRange, type DateSpan } from '@/lib/dates';
import { useSummary } from '@/features/energy/hooks/useSummary';
import { radius } from '@/lib/theme';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Segments } from '@/shared/components/Segments';
import { Skeleton } from '@/shared/components/Skeleton';
import type { InsightProps, Period } from '../types';
import { EnergyFlowsCard } from './EnergyFlowsCard';
import { GridCostCard } from './GridCostCard';
import { PeriodSavingsCard } from './PeriodSavingsCard';

const SUMMARIES = {
  today: 'dayToDate',
  month: 'monthToDate',
  year: 'yearToDate',
  all: 'lifetime',
} as const;
const PERIODS: Period[] = ['today', 'month', 'year', 'all', 'dates'];

/** Money and energy for today, this month, this year, all history or any two dates. */
export function PeriodSection(props: InsightProps) {
  const { t } = useTranslation('insights');
  const { today } = props.insights;
  const [period, setPeriod] = useState<Period>('month');
  const [span, setSpan] = useState(() => spanOf('month', today, today));
  return (
    <>
      <Segments
        label={t('period.label')}
        options={PERIODS.map((value) => ({ value, label: t(`period.names.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
      {period === 'dates' ? (
        <>
          <DateSpanFields value={span} today={today} onChange={setSpan} />
          <BetweenDates {...props} span={span} />
        </>
      ) : (
        <PeriodCards {...props} period={period} summary={props.insights[SUMMARIES[period]]} />
      )}
    </>
  );
}

function BetweenDates({ span, ...props }: InsightProps & { span: DateSpan }) {
  const { data, error, refetch } = useSummary(props.meter.id, toApiRange(span));
  if (data) return <PeriodCards {...props} period="dates" summary={data} />;
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <Skeleton height={420} radius={radius.card} />
  );
}

function PeriodCards(props: InsightProps & { period: Period; summary: PeriodSummary }) {
  const { meter, period, summary } = props;
  const { currency, firstDate } = props.insights;
  const { t } = useTranslation(['insights', 'energy']);
  if (summary.coverage === 'none') {
    return (
      <Card>
        <EmptyState
          icon="calendar-clear-outline"
          title={t('energy:noReadings')}
          message={t('period.pickAnother')}
        />
      </Card>
    );
  }
  if (!hasSolar(meter.kind)) return <GridCostCard {...props} />;
  return (
    <>
      {!!currency && (
        <PeriodSavingsCard
          period={period}
          summary={summary}
          currency={currency}
          firstDate={firstDate}
        />
      )}
      <EnergyFlowsCard summary={summary} notesCoverage={!currency} />
    </>
  );
}
