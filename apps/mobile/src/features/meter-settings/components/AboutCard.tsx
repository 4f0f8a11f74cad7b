import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';

export function AboutCard({ meter }: { meter: Meter }) {
  const { t } = useTranslation(['meterSettings', 'common']);
  return (
    <Card title={t('about.title')} style={styles.card}>
      <ListRow title={t('about.serial')} value={meter.serial} />
      <ListRow title={t('about.kind')} value={t(`common:kinds.${meter.kind}`)} />
      <ListRow title={t('about.firmware')} value={meter.firmware} />
      {!may(meter.role, 'manage') && <ListRow title={t('about.timeZone')} value={meter.timezone} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0 } });
