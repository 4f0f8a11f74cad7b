import { useTranslation } from 'react-i18next';
import { HealthReport } from '@/features/health/components/HealthReport';
import { useHealth } from '@/features/health/hooks/useHealth';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { AsOf } from '@/shared/components/AsOf';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';

export function HealthPage({ route: { params } }: PageProps<'Health'>) {
  const { t } = useTranslation('health');
  const meter = useMeter(params.meterId);
  const health = useHealth(params.meterId);
  const header = { title: t('title'), subtitle: meter.data?.name };
  if (!meter.data || !health.data) return pendingPage(header, [meter, health]);
  return (
    <Page {...header} onRefresh={health.refetch}>
      <AsOf query={health} />
      <HealthReport meter={meter.data} health={health.data} />
    </Page>
  );
}
