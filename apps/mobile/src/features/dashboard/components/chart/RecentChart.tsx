import type { Meter } from '@smart-meter/core/api/meters';
import { RECENT_STEP_MS, RECENT_STEPS } from '@smart-meter/core/api/recent';
import { MINUTE_MS } from '@smart-meter/core/clock';
import type { Phase } from '@smart-meter/core/meter';
import { trailWindow } from '@smart-meter/core/power/trail';
import { useTranslation } from 'react-i18next';
import { useLive } from '@/features/live/hooks/useLive';
import { useTrail } from '@/features/live/hooks/useTrail';
import type { Quantity } from '@/features/live/powerColors';
import { clockText } from '@/features/live/powerText';
import { i18n } from '@/lib/i18n';
import { otherZone } from '@/lib/locale';
import type { Tick } from '@/shared/components/charts/axis';
import { phaseLines, totalLines } from './powerLines';
import { PowerPlot } from './PowerPlot';

interface Props {
  meter: Meter;
  /** Shows the totals of this phase only. */
  phase?: Phase;
  /** Shows this power with a line for each phase. */
  byPhase?: Quantity;
}

export function RecentChart({ meter, phase, byPhase }: Props) {
  const { t } = useTranslation('dashboard');
  const { isPending } = useTrail(meter.id);
  const ticks = [15, 10, 5, 0].map((minutes) => ({
    slot: RECENT_STEPS - 0.5 - (minutes * MINUTE_MS) / RECENT_STEP_MS,
    label: minutes ? t('chart.minutesAgo', { minutes }) : t('chart.now'),
  }));
  return (
    <MovingPlot meter={meter} phase={phase} byPhase={byPhase} ticks={ticks} loading={isPending} />
  );
}

function MovingPlot(props: Props & { ticks: Tick[]; loading: boolean }) {
  const { meter, phase, byPhase, ticks, loading } = props;
  const trail = useLive(meter.id, ({ drawnTrail }) => drawnTrail);
  const endMs = useLive(meter.id, ({ chartEndMs }) => chartEndMs);
  const { startMs, slots } = trailWindow(trail ?? [], endMs);
  return (
    <PowerPlot
      testID="recent-chart"
      label={i18n.t('dashboard:chart.recentLabel')}
      lines={byPhase ? phaseLines(meter, slots, byPhase) : totalLines(meter, slots, phase)}
      ticks={ticks}
      titleOf={(slot) => clockText(startMs + slot * RECENT_STEP_MS, otherZone(meter.timezone))}
      loading={loading}
      emptyText={i18n.t('dashboard:chart.noRecent')}
    />
  );
}
