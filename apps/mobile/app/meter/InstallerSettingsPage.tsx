import { useTranslation } from 'react-i18next';
import { InstallerSettings } from '@/features/installation/components/InstallerSettings';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';

export function InstallerSettingsPage({ route }: PageProps<'InstallerSettings'>) {
  const { t } = useTranslation('meterSettings');
  const query = useMeter(route.params.meterId);
  const meter = query.data;
  if (!meter) return pendingPage({ title: t('installer.title') }, [query]);
  return (
    <Page title={t('installer.title')} subtitle={meter.name}>
      <InstallerSettings meter={meter} />
    </Page>
  );
}
