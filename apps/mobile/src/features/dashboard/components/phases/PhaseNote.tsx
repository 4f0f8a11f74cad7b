import type { Meter } from '@smart-meter/core/api/meters';
import { phasesOf } from '@smart-meter/core/meter';
import { IMBALANCE_FROM_W, imbalanceOf, type Imbalance } from '@smart-meter/core/power/imbalance';
import { useTranslation } from 'react-i18next';
import { useLive } from '@/features/live/hooks/useLive';
import { useFigure } from '@/features/live/hooks/useFigure';
import { kwText } from '@/features/live/powerText';
import { NoteLine } from '@/shared/components/NoteLine';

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
        text={<ImbalanceText meterId={meter.id} />}
      />
    );
  }
  const cause = meter.unmeteredSolar ? 'unmeteredLoad' : 'unknownLoad';
  return <NoteLine icon="help-circle-outline" text={t(`phases.${cause}`)} />;
}

function ImbalanceText({ meterId }: { meterId: string }) {
  const { t } = useTranslation('dashboard');
  // As text, an unchanged imbalance is an unchanged value.
  const text = useFigure(meterId, (figures) => JSON.stringify(imbalanceOf(figures)));
  const imbalance = JSON.parse(text ?? 'null') as Imbalance | null;
  if (!imbalance) return t('phases.tooSmall', { from: kwText(IMBALANCE_FROM_W) });
  const { even, gapW, heaviest, lightest } = imbalance;
  return t(even ? 'phases.even' : 'phases.uneven', { gap: kwText(gapW), heaviest, lightest });
}
