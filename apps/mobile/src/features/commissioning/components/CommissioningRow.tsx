import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/shared/components/ListRow';
import { useRecords } from '../hooks/useRecords';

/** Leads to the record, or to the check while this meter has none. */
export function CommissioningRow({ meter }: { meter: Meter }) {
  const { t } = useTranslation('commissioning');
  const navigation = useNavigation();
  const records = useRecords(meter.id).data;
  const latest = records?.find(({ serial }) => serial === meter.serial);
  const isDue = records?.length === 0 && may(meter.role, 'install');
  return (
    <ListRow
      icon="clipboard-outline"
      title={t(isDue ? 'start' : 'record.title')}
      subtitle={records && t(latest ? `results.${latest.result}` : 'record.none.row')}
      onPress={() =>
        navigation.navigate(isDue ? 'Commissioning' : 'CommissioningRecord', { meterId: meter.id })
      }
    />
  );
}
