import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { hasSolar } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

export function HealthLinks({ meter }: { meter: Meter }) {
  const { t } = useTranslation('health');
  const navigation = useNavigation();
  const params = { meterId: meter.id };
  return (
    <Card>
      {hasSolar(meter.kind) && (
        <ListRow
          icon="sunny-outline"
          title={t('solar.title')}
          subtitle={t('solar.subtitle')}
          onPress={() => navigation.navigate('Solar', params)}
        />
      )}
      <ListRow
        icon="pulse"
        title={t('supply.title')}
        subtitle={t('supply.subtitle')}
        onPress={() => navigation.navigate('Supply', params)}
      />
      <ListRow
        icon="clipboard-outline"
        title={t('record.title')}
        subtitle={t('record.subtitle')}
        onPress={() => navigation.navigate('CommissioningRecord', params)}
      />
    </Card>
  );
}
