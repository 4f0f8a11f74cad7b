import { useTranslation } from 'react-i18next';
import { WhatIfOverview } from '@/features/what-if/components/WhatIfOverview';
import type { PageProps } from '@/lib/navigation';
import { MoneyGate } from './MoneyGate';

export function WhatIfPage({ route }: PageProps<'WhatIf'>) {
  const { t } = useTranslation('whatIf');
  return (
    <MoneyGate meterId={route.params.meterId} title={t('title')}>
      {(meter) => <WhatIfOverview meter={meter} />}
    </MoneyGate>
  );
}
