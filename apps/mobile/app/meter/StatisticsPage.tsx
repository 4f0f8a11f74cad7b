import { useTranslation } from 'react-i18next';
import { pendingPage } from '@/shared/components/pendingPage';
import { useMeter } from '@/features/meters/hooks/useMeter';
import { StatisticsBrowser } from '@/features/statistics/components/StatisticsBrowser';
import type { PageProps } from '@/lib/navigation';

export function StatisticsPage({ route }: PageProps<'Statistics'>) {
  const { t } = useTranslation('statistics');
  const meter = useMeter(route.params.meterId);
  if (!meter.data) return pendingPage({ title: t('title') }, [meter]);
  return <StatisticsBrowser meter={meter.data} />;
}
