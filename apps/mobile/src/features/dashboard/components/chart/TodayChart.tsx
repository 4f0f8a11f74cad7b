import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { AsOf } from '@/shared/components/AsOf';
import { useTodayQuarterHours } from '@/features/energy/hooks/useTodayQuarterHours';
import { ErrorState } from '@/shared/components/ErrorState';
import { quarterHourLines } from './powerLines';
import { PowerPlot } from './PowerPlot';

const TICK_LABEL = /^(00|06|12|18):00$/;

export function TodayChart({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const today = useTodayQuarterHours(meter.id);
  const { data, error, refetch } = today;
  if (!data && error) return <ErrorState error={error} onRetry={refetch} />;
  const buckets = data?.buckets ?? [];
  return (
    <>
      <AsOf query={today} />
      <PowerPlot
        testID="today-chart"
        label={t('chart.todayLabel')}
        lines={quarterHourLines(meter, buckets)}
        estimated={buckets.map(({ coverage }) => coverage === 'estimated')}
        ticks={buckets.flatMap(({ label }, slot) =>
          TICK_LABEL.test(label) ? { slot, label } : [],
        )}
        titleOf={(slot) => buckets[slot]?.label ?? ''}
        loading={!data}
        emptyText={t('chart.noToday')}
      />
    </>
  );
}
