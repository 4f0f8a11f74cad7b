import { useTranslation } from 'react-i18next';
import { HealthReport } from '@/features/health/components/HealthReport';
import { useHealth } from '@/features/health/hooks/useHealth';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { AsOf } from '@/shared/components/AsOf';
import { Page } from '@/shared/components/Page';
import { PendingPage } from '@/shared/components/PendingPage';

export function HealthPage({ route: { params } }: PageProps<'Health'>) {
  const { t } = useTranslation('health');
  const meter = useMeter(params.meterId);
  const health = useHealth(params.meterId);
  const header = { title: t('title'), subtitle: meter.data?.name };
  if (!meter.data || !health.data) return <PendingPage {...header} queries={[meter, health]} />;
  return (
    <Page {...header} onRefresh={health.refetch}>
      <AsOf query={health} />
      <HealthReport meter={meter.data} health={health.data} />
    </Page>
  );
}
