import { useTranslation } from 'react-i18next';
import { may } from '@smart-meter/core/roles';
import { ErasuresCard } from '@/features/corrections/components/ErasuresCard';
import { RestartCard } from '@/features/corrections/components/RestartCard';
import { SetAsideCard } from '@/features/corrections/components/SetAsideCard';
import { useCorrections } from '@/features/corrections/hooks/useCorrections';
import { ImportsCard } from '@/features/imports/components/ImportsCard';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { AsOf } from '@/shared/components/AsOf';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';

export function HistoryPage({ route }: PageProps<'History'>) {
  const { t } = useTranslation('corrections');
  const { meterId } = route.params;
  const meterQuery = useMeter(meterId);
  const query = useCorrections(meterId);
  const [meter, corrections] = [meterQuery.data, query.data];
  if (!meter) return pendingPage({ title: t('title') }, [meterQuery]);
  return (
    <Page title={t('title')} subtitle={meter.name} onRefresh={query.refetch}>
      <AsOf query={query} />
      <ImportsCard meter={meter} />
      {corrections ? (
        <>
          <ErasuresCard meter={meter} corrections={corrections} />
          <SetAsideCard meter={meter} steps={corrections.setAside} />
        </>
      ) : query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <LoadingCards count={2} height={120} />
      )}
      {may(meter.role, 'manage') && <RestartCard meterId={meterId} />}
    </Page>
  );
}
