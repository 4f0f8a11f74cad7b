import type { Meter } from '@smart-meter/core/api/meters';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExportButton } from '@/features/energy/components/ExportButton';
import { pendingPage } from '@/shared/components/pendingPage';
import { spanOf } from '@/lib/dates';
import { radius, space } from '@/lib/theme';
import { AsOf } from '@/shared/components/AsOf';
import { ErrorState } from '@/shared/components/ErrorState';
import { Page } from '@/shared/components/Page';
import { Segments } from '@/shared/components/Segments';
import { Skeleton } from '@/shared/components/Skeleton';
import { GRANULARITY_OF } from '@/shared/components/charts/bucketLabels';
import { useStatisticsPeriod } from '../hooks/useStatisticsPeriod';
import { viewsOf, type StatisticsView } from '../views';
import { PeriodStepper } from '@/shared/components/PeriodStepper';
import { ComparisonCard } from './ComparisonCard';
import { StatisticsCard } from './StatisticsCard';

const UNITS = ['day', 'month', 'year'] as const;

export function StatisticsBrowser({ meter }: { meter: Meter }) {
  const { t } = useTranslation(['statistics', 'common']);
  const [view, setView] = useState<StatisticsView>('consumption');
  const { unit, setUnit, date, setDate, open, opening, buckets, before } = useStatisticsPeriod(
    meter.id,
  );
  const [isComparing, setIsComparing] = useState(false);
  const header = { title: t('title'), subtitle: meter.name };
  if (!opening.data || !date) return pendingPage(header, [opening]);

  const { today, firstDate, hasSolar } = opening.data;
  return (
    <Page
      {...header}
      onRefresh={buckets.refetch}
      action={
        <ExportButton
          meter={meter}
          today={today}
          span={spanOf(unit, date, today)}
          granularity={GRANULARITY_OF[unit]}
        />
      }
    >
      <View style={styles.controls}>
        <Segments
          label={t('view')}
          options={viewsOf(hasSolar).map((value) => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <Segments
          label={t('common:period.label')}
          options={UNITS.map((value) => ({ value, label: t(`common:period.units.${value}`) }))}
          value={unit}
          onChange={setUnit}
        />
      </View>
      <PeriodStepper
        unit={unit}
        date={date}
        today={today}
        firstDate={firstDate}
        onChange={setDate}
      />
      <AsOf query={buckets} />
      {buckets.data && (
        <StatisticsCard
          meter={meter}
          data={buckets.data}
          before={isComparing ? before : undefined}
          view={view}
          unit={unit}
          hasSolar={hasSolar}
          onOpen={open}
        />
      )}
      {buckets.data && before && (
        <ComparisonCard
          data={buckets.data}
          before={before}
          view={view}
          unit={unit}
          isInChart={isComparing}
          onInChart={setIsComparing}
        />
      )}
      {!buckets.data && buckets.isError && (
        <ErrorState error={buckets.error} onRetry={buckets.refetch} />
      )}
      {buckets.isPending && <Skeleton height={364} radius={radius.sheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({ controls: { gap: space.sm } });
