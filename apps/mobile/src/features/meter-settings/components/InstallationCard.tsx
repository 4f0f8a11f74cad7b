import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { CommissioningRow } from '@/features/commissioning';
import { healthLineOf } from '@/features/health';
import { useIsLive } from '@/features/live/hooks/useLive';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

export function InstallationCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation('meterSettings');
  const navigation = useNavigation();
  const isLive = useIsLive(meter.id);
  const params = { meterId: meter.id };
  return (
    <Card title={t('installation')}>
      <ListRow
        icon="heart-outline"
        title={t('health')}
        subtitle={healthLineOf(meter, isLive).text}
        onPress={() => navigation.navigate('Health', params)}
      />
      <CommissioningRow meter={meter} />
      {may(meter.role, 'install') && (
        <>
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
        </>
      )}
    </Card>
  );
}
