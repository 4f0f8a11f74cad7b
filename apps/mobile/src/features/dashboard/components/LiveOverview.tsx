import { useNavigation } from '@react-navigation/native';
import type { Meter } from '@smart-meter/core/api/meters';
import { useAwaitsFrame } from '@/features/live/hooks/useAwaitsFrame';
import { WiringStatus, WiringWarnings } from '@/features/wiring';
import { LoadingCards } from '@/shared/components/LoadingCards';
import { PowerChartCard } from './chart/PowerChartCard';
import { FlowCard } from './flow/FlowCard';
import { PhaseTable } from './phases/PhaseTable';
import { PowerTiles } from './PowerTiles';
import { TodayStrip } from './TodayStrip';

export function LiveOverview({ meter }: { meter: Meter }) {
  const navigation = useNavigation();
  const meterId = meter.id;
  if (useAwaitsFrame(meterId)) return <LoadingCards height={200} />;
  return (
    <>
      <WiringWarnings
        meter={meter}
        onSeeClamps={() => navigation.navigate('InstallerSettings', { meterId })}
      />
      <FlowCard meter={meter} />
      <PowerTiles meter={meter} />
      <PhaseTable
        meter={meter}
        onOpen={(phase) => navigation.navigate('Phase', { meterId, phase })}
      >
        <WiringStatus meter={meter} />
      </PhaseTable>
      <PowerChartCard meter={meter} />
      <TodayStrip meter={meter} />
    </>
  );
}
