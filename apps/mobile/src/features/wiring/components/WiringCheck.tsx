import type { Meter } from '@smart-meter/core/api/meters';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { WiringStatus } from './WiringStatus';
import { WiringWarnings } from './WiringWarnings';

export function WiringCheck({ meter }: { meter: Meter }) {
  const { t } = useTranslation('wiring');
  return (
    <Card title={t('title')}>
      <WiringStatus meter={meter} />
      <WiringWarnings meter={meter} />
    </Card>
  );
}
