import type { Phase } from '@smart-meter/core/meter';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LivePower } from '@/features/live/components/LivePower';
import { PhaseLetter } from '@/features/live/components/PhaseLetter';
import { space, TAP_SIZE } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Toggle } from '@/shared/components/Toggle';

interface Props {
  meterId: string;
  clamp: 'grid' | 'solar';
  phase: Phase;
  flipped: boolean;
  disabled: boolean;
  onFlip: () => void;
}

/** Shows what the clamp reads now, so that the effect of a flip is seen on the spot. */
export function ClampRow({ meterId, clamp, phase, flipped, disabled, onFlip }: Props) {
  const { t } = useTranslation('wiring');
  const name = t(`clamps.${clamp}`, { phase });
  return (
    <View style={styles.row}>
      <PhaseLetter phase={phase} />
      <View style={styles.texts}>
        <AppText variant="strong">{name}</AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="muted">
            {t(flipped ? 'clamps.isFlipped' : 'clamps.asFitted')}
          </AppText>
          <LivePower
            aria-hidden
            withUnit
            variant="label"
            meterId={meterId}
            phase={phase}
            quantity={`${clamp}W`}
          />
        </View>
      </View>
      <Toggle
        label={t('clamps.flip', { clamp: name })}
        value={flipped}
        disabled={disabled}
        onChange={onFlip}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TAP_SIZE, flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
