import { useTranslation } from 'react-i18next';
import { CommissioningFlow } from '@/features/commissioning/components/CommissioningFlow';
import { useMeter } from '@/features/meters/hooks/useMeter';
import type { PageProps } from '@/lib/navigation';
import { pendingPage } from '@/shared/components/pendingPage';

export function CommissioningPage({ route, navigation }: PageProps<'Commissioning'>) {
  const { t } = useTranslation('commissioning');
  const { meterId, step } = route.params;
  const meter = useMeter(meterId);
  if (!meter.data) return pendingPage({ title: t('title') }, [meter]);
  // Goes back to the record's page if the check was started there, and else takes this one's place.
  const showRecord = () => navigation.popTo('CommissioningRecord', { meterId });
  return <CommissioningFlow meter={meter.data} startAt={step} onSaved={showRecord} />;
}
