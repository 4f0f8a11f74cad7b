import { useTranslation } from 'react-i18next';
import { OtherPlan } from '@/features/what-if/components/OtherPlan';
import type { PageProps } from '@/lib/navigation';
import { LoadedMeter } from './LoadedMeter';

export function OtherPlanPage({ route }: PageProps<'OtherPlan'>) {
  const { t } = useTranslation('whatIf');
  return (
    <LoadedMeter meterId={route.params.meterId} title={t('plan.title')}>
      {(meter) => <OtherPlan meter={meter} />}
    </LoadedMeter>
  );
}
