import { useTranslation } from 'react-i18next';
import { SupplyBrowser } from '@/features/health/components/SupplyBrowser';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { PendingPage } from '@/shared/components/PendingPage';

export function SupplyPage({ route }: PageProps<'Supply'>) {
  const { t } = useTranslation('health');
  const meter = useMeter(route.params.meterId);
  if (!meter.data) return <PendingPage title={t('supply.title')} queries={[meter]} />;
  return <SupplyBrowser meter={meter.data} />;
}
