import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

export function InstallationCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('meterSettings');
  const navigation = useNavigation();
  const params = { meterId: meter.id };
  return (
    <Card title={t('installation')}>
      <ListRow
        icon="construct-outline"
        title={t('installer.title')}
        subtitle={t('installer.subtitle')}
        onPress={() => navigation.navigate('InstallerSettings', params)}
      />
      <ListRow
        icon="wifi"
        title={t('wifi.title')}
        subtitle={t('wifi.subtitle')}
        onPress={() => navigation.navigate('Setup', params)}
      />
    </Card>
  );
}
