import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { HealthLine } from '@/features/health';
import { useAwaitsFrame } from '@/features/live/hooks/useLive';
import { ZoneQuestion } from '@/features/meters/components/ZoneQuestion';
import { BelowTheFold } from '@/shared/components/BelowTheFold';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { PowerChartCard } from './chart/PowerChartCard';
import { FlowCard } from './flow/FlowCard';
import { PhaseTable } from './phases/PhaseTable';
import { GridTodayCard } from './today/GridTodayCard';
import { TodayCard } from './today/TodayCard';

export function LiveOverview({ meter }: { meter: Meter }) {
  const navigation = useNavigation();
  const meterId = meter.id;
  if (useAwaitsFrame(meterId)) return <LoadingCards height={200} />;
  const healthLeads = meter.attention.length > 0 || meter.health.state === 'question';
  return (
    <>
      <ZoneQuestion meter={meter} />
      {healthLeads && <HealthLine meter={meter} />}
      <FlowCard meter={meter} />
      <TodayCard meter={meter} />
      <PhaseTable
        meter={meter}
        onOpen={(phase) => navigation.navigate('Phase', { meterId, phase })}
      >
        {!healthLeads && <HealthLine meter={meter} />}
      </PhaseTable>
      <BelowTheFold>
        <PowerChartCard meter={meter} />
        <GridTodayCard meter={meter} />
      </BelowTheFold>
    </>
  );
}
