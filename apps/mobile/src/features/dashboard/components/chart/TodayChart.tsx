import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { AsOf } from '@/shared/components/AsOf';
import { useBuckets } from '@/features/energy/hooks/useBuckets';
import { priceShading, useDayPrices } from '@/features/prices';
import { ErrorState } from '@/shared/components/ErrorState';
import { quarterHourLines } from './powerLines';
import { PowerPlot } from './PowerPlot';

const TICK_LABEL = /^(00|06|12|18):00$/;

export function TodayChart({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const today = useBuckets(meter.id, { granularity: 'quarter_hour' });
  const prices = useDayPrices(meter);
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
        buckets={buckets}
        shading={priceShading(prices, buckets)}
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
