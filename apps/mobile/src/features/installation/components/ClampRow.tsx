import type { Meter } from '@smart-meter/core/api/meters';
import { phaseNameOf } from '@smart-meter/core/api/site';
import { flipOf, type ClampRole } from '@smart-meter/core/commissioning/cure';
import { PHASES, type Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LivePower } from '@/features/live/components/LivePower';
import { PhaseLetter } from '@/features/live/components/PhaseLetter';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Toggle } from '@/shared/components/Toggle';
import type { WiringChange } from './WiringChangeSheet';

interface Props {
  meter: Meter;
  clamp: ClampRole;
  phase: Phase;
  onChange: (change: WiringChange) => void;
}

/** Shows what the clamp reads now, so that the effect of a flip is seen on the spot. */
export function ClampRow({ meter, clamp, phase, onChange }: Props) {
  const { t } = useTranslation('installation');
  const name = t(`clamps.${clamp}`, { phase: phaseNameOf(meter, phase) });
  const flip = flipOf(meter, clamp, phase);
  const isFlipped = !flip.invert;
  const input = PHASES[flip.channel % PHASES.length] ?? phase;
  const settings = [
    isFlipped && t('clamps.isFlipped'),
    input !== phase && t('clamps.onInput', { input: phaseNameOf(meter, input) }),
  ].filter(Boolean);
  return (
    <View style={styles.row}>
      <PhaseLetter phase={phase} name={phaseNameOf(meter, phase)} />
      <View style={styles.texts}>
        <AppText variant="strong">{name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="muted">
            {settings.join(' · ') || t('clamps.asFitted')}
          </AppText>
          <LivePower
            aria-hidden
            withUnit
            variant="label"
            meterId={meter.id}
            phase={phase}
            quantity={`${clamp}W`}
          />
        </View>
      </View>
      <Toggle
        label={t('clamps.flip', { clamp: name })}
        value={isFlipped}
        onChange={() => onChange({ kind: 'flip', subject: name, patch: { clamps: [flip] } })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
