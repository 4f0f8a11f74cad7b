import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { may } from '@smart-meter/core/roles';
import { useTranslation } from 'react-i18next';
import { toApiRange } from '@/lib/dates';
import { balanceText } from '@/lib/figures';
import { ListRow } from '@/shared/components/ListRow';
import { useBills } from '../hooks/useBills';

/** The way to the Bill screen, with where this cycle is heading. */
export function BillRow({ meter, today }: { meter: Meter; today: string }) {
  const { t } = useTranslation('bills');
  const navigation = useNavigation();
  const { data, isError } = useBills(meter, toApiRange({ first: today, last: today }));
  if (!may(meter.role, 'viewMoney')) return null;

  const [bill] = isError ? [] : (data ?? []);
  const amount = bill && balanceText(bill.forecast?.likely ?? bill.total, bill.currency);
  return (
    <ListRow
      testID="bill-row"
      icon="receipt-outline"
      title={amount ? t(bill.forecast ? 'row.likely' : 'row.soFar', { amount }) : t('title')}
      subtitle={bill?.running ? t('daysLeft', { count: bill.running.daysLeft }) : t('row.detail')}
      onPress={() => navigation.navigate('Bill', { meterId: meter.id })}
    />
  );
}
