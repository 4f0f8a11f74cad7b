import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/commissioning/components/RecordBrowser';
import { useRecords } from '@/features/commissioning/hooks/useRecords';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { pendingPage } from '@/shared/components/pendingPage';

export function CommissioningRecordPage({ route: { params } }: PageProps<'CommissioningRecord'>) {
  const { t } = useTranslation('commissioning');
  const meter = useMeter(params.meterId);
  const records = useRecords(params.meterId);
  if (!meter.data || !records.data) {
    return pendingPage({ title: t('record.title') }, [meter, records]);
  }
  // A new record takes the place of an older one that was picked.
  return <RecordBrowser key={records.data[0]?.id} meter={meter.data} records={records.data} />;
}
