import { useTranslation } from 'react-i18next';
import { SupplyBrowser } from '@/features/health/components/SupplyBrowser';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { pendingPage } from '@/shared/components/pendingPage';

export function SupplyPage({ route }: PageProps<'Supply'>) {
  const { t } = useTranslation('health');
  const meter = useMeter(route.params.meterId);
  if (!meter.data) return pendingPage({ title: t('supply.title') }, [meter]);
  return <SupplyBrowser meter={meter.data} />;
}
