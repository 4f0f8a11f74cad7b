import { useTranslation } from 'react-i18next';
import { OneBill } from '@/features/bills/components/OneBill';
import type { PageProps } from '@/lib/navigation';
import { LoadedMeter } from './LoadedMeter';

export function BillLinesPage({ route: { params } }: PageProps<'BillLines'>) {
  const { t } = useTranslation('bills');
  return (
    <LoadedMeter meterId={params.meterId} title={t('title')}>
      {(meter) => <OneBill meter={meter} from={params.from} />}
    </LoadedMeter>
  );
}
