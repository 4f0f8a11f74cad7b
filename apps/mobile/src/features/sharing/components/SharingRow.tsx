import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Meter } from '@smart-meter/core/api/meters';
import { ListRow } from '@/shared/components/ListRow';
import { useMembers } from '../hooks/useMembers';

export function SharingRow({ meter }: { meter: Meter }) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const count = (useMembers(meter.id).data?.length ?? 1) - 1;
  return (
    <ListRow
      icon="people-outline"
      title={t('title')}
      subtitle={
        meter.role === 'owner' && count > 0 ? t('row.with', { count }) : t(`row.${meter.role}`)
      }
      onPress={() => navigation.navigate('Sharing', { meterId: meter.id })}
    />
  );
}
