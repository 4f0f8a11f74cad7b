import { useTranslation } from 'react-i18next';
import { SolarReport } from '@/features/health/components/SolarReport';
import { useSolarPerformance } from '@/features/health/hooks/useHealth';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { AsOf } from '@/shared/components/AsOf';
import { Page } from '@/shared/components/Page';
import { pendingPage } from '@/shared/components/pendingPage';
import { useRoom } from '@/shared/hooks/useRoom';

export function SolarPage({ route: { params } }: PageProps<'Solar'>) {
  const { t } = useTranslation('health');
  const meter = useMeter(params.meterId);
  const solar = useSolarPerformance(params.meterId);
  const { isStacked } = useRoom();
  const header = {
    title: t(isStacked ? 'solar.shortTitle' : 'solar.title'),
    subtitle: meter.data?.name,
  };
  if (!meter.data || !solar.data) return pendingPage(header, [meter, solar]);
  return (
    <Page {...header} onRefresh={solar.refetch}>
      <AsOf query={solar} />
      <SolarReport meter={meter.data} solar={solar.data} />
    </Page>
  );
}
