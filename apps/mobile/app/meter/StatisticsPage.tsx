import { useTranslation } from 'react-i18next';
import { PendingPage } from '@/shared/components/PendingPage';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { StatisticsBrowser } from '@/features/statistics/components/StatisticsBrowser';
import type { PageProps } from '@/lib/navigation';

export function StatisticsPage({ route }: PageProps<'Statistics'>) {
  const { t } = useTranslation('statistics');
  const meter = useMeter(route.params.meterId);
  if (!meter.data) return <PendingPage title={t('title')} queries={[meter]} />;
  return <StatisticsBrowser meter={meter.data} />;
}
