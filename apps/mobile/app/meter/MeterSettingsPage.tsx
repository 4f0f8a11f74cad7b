import { NoteCard } from '@/features/meter-list/components/NoteCard';
import { useTranslation } from 'react-i18next';
import { SilenceCard } from '@/features/alerts/components/SilenceCard';
import { AboutCard } from '@/features/meter-settings/components/AboutCard';
import { GeneralCard } from '@/features/meter-settings/components/GeneralCard';
import { InstallationCard } from '@/features/meter-settings/components/InstallationCard';
import { OwnershipCard } from '@/features/meter-settings/components/OwnershipCard';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { LeftSetupNotice } from '@/features/setup';
import type { PageProps } from '@/lib/navigation';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';

export function MeterSettingsPage({ route, navigation }: PageProps<'MeterSettings'>) {
  const { t } = useTranslation('meterSettings');
  const query = useMeter(route.params.meterId);
  const meter = query.data;
  if (!meter) return pendingPage({ title: t('title') }, [query]);
  const leave = () => navigation.popTo('Tabs', { screen: 'Meters' });
  return (
    <Page title={t('title')} subtitle={meter.name}>
      <LeftSetupNotice meterId={meter.id} />
      <GeneralCard meter={meter} />
      <InstallationCard meter={meter} />
      <SilenceCard meterId={meter.id} />
      <NoteCard meterId={meter.id} />
      <AboutCard meter={meter} />
      <OwnershipCard meter={meter} onDeleted={leave} />
    </Page>
  );
}
