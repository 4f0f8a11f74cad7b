import { useTranslation } from 'react-i18next';
import { LiveOverview } from '@/features/dashboard/components/LiveOverview';
import { MeterLinks } from '@/features/dashboard/components/MeterLinks';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';

export function DashboardPage({ route }: PageProps<'Dashboard'>) {
  const { t } = useTranslation(['dashboard', 'common']);
  const { data: meter, error, refetch } = useMeter(route.params.meterId);
  if (!meter) {
    return (
      <Page title={t('title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingCards height={200} />}
      </Page>
    );
  }
  return (
    <Page
      title={meter.name}
      subtitle={t(`common:kinds.${meter.kind}`)}
      footer={<MeterLinks meter={meter} />}
    >
      <LiveOverview key={meter.id} meter={meter} />
    </Page>
  );
}
