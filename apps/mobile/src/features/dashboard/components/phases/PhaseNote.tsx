import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { PHASES } from '@smart-meter/core/meter';
import { NOISE_W, type MeterFigures } from '@smart-meter/core/power/figures';
import { imbalanceOf } from '@smart-meter/core/power/imbalance';
import { useTranslation } from 'react-i18next';
import { useFigure, useSpokenFigures } from '@/features/live/hooks/useFigure';
import { NoteLine } from '@/shared/components/NoteLine';

/** The only phase with solar, while it exports and another imports. */
function loneSolarPhase({ phases }: MeterFigures) {
  const [sunny, second] = phases.filter(({ solarW }) => solarW > NOISE_W);
  const isCrossing = sunny && sunny.gridW < 0 && phases.some(({ gridW }) => gridW > 0);
  return isCrossing && !second ? sunny.phase : undefined;
}

/** Why a load is missing from the table or its phases flow both ways, or else how evenly it is spread. */
export function PhaseNote({ meter }: { meter: Meter }) {
  const { t } = useTranslation('dashboard');
  const loadUnknown = useFigure(meter.id, ({ phases }) => phases.some((row) => row.loadW === null));
  // The slow figures, so that the note does not come and go with each frame.
  const figures = useSpokenFigures(meter.id);
  // A battery may do anything to a single phase.
  if (meter.battery || meter.phasesInUse.length === 1) return null;
  if (loadUnknown) {
    const cause = meter.unmeteredSolar ? 'unmeteredLoad' : 'unknownLoad';
    return <NoteLine icon="help-circle-outline" text={t(`phases.${cause}`)} />;
  }
  const solarPhase = figures && loneSolarPhase(figures);
  if (solarPhase) {
    const phase = phaseNameOf(meter, solarPhase);
    return (
      <NoteLine icon="sunny-outline" text={t(`phases.loneSolar.${meter.netting}`, { phase })} />
    );
  }
  const imbalance = figures && meter.phasesInUse.length === PHASES.length && imbalanceOf(figures);
  if (!imbalance) return null;
  const text = t(imbalance.even ? 'phases.even' : 'phases.uneven', {
    heaviest: phaseNameOf(meter, imbalance.heaviest),
    lightest: phaseNameOf(meter, imbalance.lightest),
  });
  return <NoteLine testID="imbalance" icon="podium-outline" text={text} />;
}
