import { useTranslation } from 'react-i18next';
import { WhatIfOverview } from '@/features/what-if/components/WhatIfOverview';
import type { PageProps } from '@/lib/navigation';
import { LoadedMeter } from './LoadedMeter';

export function WhatIfPage({ route }: PageProps<'WhatIf'>) {
  const { t } = useTranslation('whatIf');
  return (
    <LoadedMeter meterId={route.params.meterId} title={t('title')}>
      {(meter) => <WhatIfOverview meter={meter} />}
    </LoadedMeter>
  );
}
