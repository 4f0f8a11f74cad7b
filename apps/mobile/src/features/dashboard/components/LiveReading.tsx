import type { Meter } from '@smart-meter/core/api/meters';
import { LiveStatus } from '@/features/live/components/LiveStatus';
import { PhaseTable } from './phases/PhaseTable';
import { PowerTiles } from './PowerTiles';

/** The badge, tiles and phases, for pages other than the Dashboard. */
export function LiveReading({ meter }: { meter: Meter }) {
  return (
    <>
      <LiveStatus meter={meter} />
      <PowerTiles meter={meter} />
      <PhaseTable meter={meter} />
    </>
  );
}
