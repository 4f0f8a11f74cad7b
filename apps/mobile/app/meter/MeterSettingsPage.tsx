import { useTranslation } from 'react-i18next';
import { AboutCard } from '@/features/meter-settings/components/AboutCard';
import { GeneralCard } from '@/features/meter-settings/components/GeneralCard';
import { OwnershipCard } from '@/features/meter-settings/components/OwnershipCard';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { ClampSettings } from '@/features/wiring/components/ClampSettings';
import type { PageProps } from '@/lib/navigation';
import { ErrorState } from '@/shared/components/ErrorState';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { Page } from '@/shared/components/Page';
import { useStage } from '@/shared/hooks/useStage';

export function MeterSettingsPage({ route, navigation }: PageProps<'MeterSettings'>) {
  const { t } = useTranslation('meterSettings');
  const { data: meter, error, isPending, refetch } = useMeter(route.params.meterId);
  const stage = useStage(1);
  return (
    <Page title={t('title')} subtitle={meter?.name}>
      {isPending && <LoadingCards height={180} />}
      {error && <ErrorState error={error} onRetry={refetch} />}
      {meter && <GeneralCard meter={meter} />}
      {meter && stage > 0 && (
        <>
          <ClampSettings meter={meter} />
          <AboutCard meter={meter} />
          <OwnershipCard
            meter={meter}
            onDeleted={() => navigation.popTo('Tabs', { screen: 'Meters' })}
          />
        </>
      )}
    </Page>
  );
}
