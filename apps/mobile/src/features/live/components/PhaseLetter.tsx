import type { Phase } from '@smart-meter/core/meter';
import { StyleSheet, View } from 'react-native';
import { radius, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';

export const PHASE_LETTER_SIZE = 30;

/** A phase's colour, which never stands without its letter, or the site's `name` for it. */
export function PhaseLetter({ phase, name = phase }: { phase: Phase; name?: string }) {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.ring, { borderColor: colors[`phase${phase}`] }]}>
      <AppText variant="label" maxFontSizeMultiplier={1.3} style={styles.letter}>
        {name}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: PHASE_LETTER_SIZE,
    height: PHASE_LETTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2.5,
    borderRadius: radius.pill,
  },
  letter: { fontWeight: '800' },
});
