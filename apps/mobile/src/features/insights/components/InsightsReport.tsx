import { useTranslation } from 'react-i18next';
import { SetTariffButton } from '@/features/energy/components/SetTariffButton';
import { HealthLine } from '@/features/health';
import { radius } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { BelowTheFold } from '@/shared/components/BelowTheFold';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Skeleton } from '@/shared/components/Skeleton';
import { usePeriodSummary } from '../hooks/usePeriodSummary';
import { type Period, whenText } from '../period';
import type { InsightProps } from '../types';
import { ConclusionsCard } from './ConclusionsCard';
import { InsightSections } from './InsightSections';
import { PeriodChoice } from './PeriodChoice';

interface Props extends InsightProps {
  period: Period;
  onPeriod: (period: Period) => void;
}

export function InsightsReport({ period, onPeriod, ...props }: Props) {
  const { t } = useTranslation(['insights', 'energy']);
  const { meter, insights } = props;
  const { summary, importChange, query } = usePeriodSummary(meter.id, period, insights);
  if (insights.lifetime.coverage === 'none') {
    return (
      <EmptyState icon="hourglass-outline" title={t('empty.title')} message={t('empty.message')}>
        {!insights.currency && <SetTariffButton meterId={meter.id} />}
      </EmptyState>
    );
  }

  const withData = summary?.coverage === 'none' ? undefined : summary;
  return (
    <>
      {meter.attention.length > 0 && <HealthLine meter={meter} />}
      <PeriodChoice insights={insights} period={period} onChange={onPeriod} />
      {withData && (
        <ConclusionsCard
          {...props}
          summary={withData}
          when={whenText(period, insights)}
          importChange={importChange}
        />
      )}
      {summary && !withData && (
        <Card>
          <EmptyState
            icon="calendar-clear-outline"
            title={t('energy:noReadings')}
            message={t('period.pickAnother')}
          />
        </Card>
      )}
      {!summary &&
        (query.error ? (
          <ErrorState error={query.error} onRetry={query.refetch} />
        ) : (
          <Skeleton height={230} radius={radius.sheet} />
        ))}
      {meter.unmeteredSolar && !insights.hasSolar && (
        <Banner tone="info" message={t('unmeteredSolar')} />
      )}
      <BelowTheFold>
        <InsightSections {...props} summary={withData} />
      </BelowTheFold>
    </>
  );
}
