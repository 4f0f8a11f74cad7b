import type { Meter } from '@smart-meter/core/api/meters';
import { phasesOf } from '@smart-meter/core/meter';
import { IMBALANCE_FROM_W, imbalanceOf } from '@smart-meter/core/power/imbalance';
import { useTranslation } from 'react-i18next';
import { LiveText } from '@/features/live/components/LiveText';
import { useFigure } from '@/features/live/hooks/useFigure';
import { useLive } from '@/features/live/hooks/useLive';
import { kwText } from '@/features/live/powerText';
import { figuresIn } from '@/features/live/shownFigures';
import { i18n } from '@/lib/i18n';
import { NoteLine } from '@/shared/components/NoteLine';
import type { MeterLive } from '@/stores/liveStore';

/** Why a load is missing from the table, or else how evenly it is spread. */
export function PhaseNote({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const hasFrame = useLive(meter.id, ({ frame }) => frame !== null);
  const loadUnknown = useFigure(meter.id, ({ phases }) => phases.some((row) => row.loadW === null));
  if (!hasFrame || phasesOf(meter.kind).length === 1) return null;
  if (!loadUnknown) {
    return (
      <NoteLine
        testID="imbalance"
        icon="podium-outline"
        text={<LiveText meterId={meter.id} read={imbalanceText} />}
      />
    );
  }
  const cause = meter.unmeteredSolar ? 'unmeteredLoad' : 'unknownLoad';
  return <NoteLine icon="help-circle-outline" text={t(`phases.${cause}`)} />;
}

function imbalanceText({ frame }: MeterLive) {
  const imbalance = frame && imbalanceOf(figuresIn(frame));
  if (!imbalance) return i18n.t('dashboard:phases.tooSmall', { from: kwText(IMBALANCE_FROM_W) });
  const { even, gapW, heaviest, lightest } = imbalance;
  const values = { gap: kwText(gapW), heaviest, lightest };
  return i18n.t(`dashboard:phases.${even ? 'even' : 'uneven'}`, values);
}
