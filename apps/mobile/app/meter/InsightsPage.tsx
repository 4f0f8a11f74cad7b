import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExportButton } from '@/features/energy/components/ExportButton';
import { InsightsReport } from '@/features/insights/components/InsightsReport';
import { useInsights } from '@/features/insights/hooks/useInsights';
import { daysOf, type Period } from '@/features/insights/period';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { queryKeys } from '@/lib/queryKeys';
import { AsOf } from '@/shared/components/AsOf';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';

export function InsightsPage({ route }: PageProps<'Insights'>) {
  const { t } = useTranslation('insights');
  const { meterId } = route.params;
  const queryClient = useQueryClient();
  const meter = useMeter(meterId);
  const insights = useInsights(meterId);
  const [period, setPeriod] = useState<Period>({ kind: 'month' });
  const header = { title: t('title'), subtitle: meter.data?.name };
  if (!meter.data || !insights.data) return pendingPage(header, [meter, insights]);

  const { firstDate, today } = insights.data;
  return (
    <Page
      {...header}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: queryKeys.meter(meterId) })}
      action={
        firstDate && (
          <ExportButton
            meter={meter.data}
            today={today}
            span={daysOf(period, insights.data)}
            granularity={period.kind === 'day' ? 'hour' : 'day'}
          />
        )
      }
    >
      <AsOf query={insights} />
      <InsightsReport
        meter={meter.data}
        insights={insights.data}
        period={period}
        onPeriod={setPeriod}
      />
    </Page>
  );
}
