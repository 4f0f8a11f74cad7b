import { useTranslation } from 'react-i18next';
import { OtherPlan } from '@/features/what-if/components/OtherPlan';
import type { PageProps } from '@/lib/navigation';
import { MoneyGate } from './MoneyGate';

export function OtherPlanPage({ route }: PageProps<'OtherPlan'>) {
  const { t } = useTranslation('whatIf');
  return (
    <MoneyGate meterId={route.params.meterId} title={t('plan.title')}>
      {(meter) => <OtherPlan meter={meter} />}
    </MoneyGate>
  );
}
