import { useTranslation } from 'react-i18next';
import { BillOverview } from '@/features/bills/components/BillOverview';
import type { PageProps } from '@/lib/navigation';
import { LoadedMeter } from './LoadedMeter';

export function BillPage({ route }: PageProps<'Bill'>) {
  const { t } = useTranslation('bills');
  return (
    <LoadedMeter meterId={route.params.meterId} title={t('title')}>
      {(meter) => <BillOverview meter={meter} />}
    </LoadedMeter>
  );
}
