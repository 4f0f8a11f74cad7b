import type { Meter } from '@smart-meter/core/api/meters';
import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { LiveStatus } from '@/features/live/components/LiveStatus';
import { Card } from '@/shared/components/Card';
import { RecentChart } from './chart/RecentChart';
import { SupplyCard } from './phases/SupplyCard';
import { PowerTiles } from './PowerTiles';

export function PhaseDetail({ meter, phase }: { meter: Meter; phase: Phase }) {
  const { t } = useTranslation('dashboard');
  return (
    <>
      <LiveStatus meter={meter} />
      <PowerTiles meter={meter} phase={phase} />
      <SupplyCard meterId={meter.id} phase={phase} />
      <Card title={t('chart.title')}>
        <RecentChart meter={meter} phase={phase} />
      </Card>
    </>
  );
}
