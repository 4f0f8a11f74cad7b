import { SECOND_MS } from '@smart-meter/core/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { space, useColors } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { useSecondsLeft } from '../hooks/useSecondsLeft';
import { JOIN_TIMEOUT_MS } from '../machine/JoinAttempt';

const SIZE = 144;
const STROKE = 8;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * RING.r;

/** Stays full until the credentials have gone out. */
export function Countdown({ deadlineMs }: { deadlineMs?: number }) {
  const { t } = useTranslation('setup');
  const colors = useColors();
  const seconds = useSecondsLeft(deadlineMs, JOIN_TIMEOUT_MS);
  const lengthLeft = (AROUND * seconds * SECOND_MS) / JOIN_TIMEOUT_MS;
  return (
    <View accessible role="timer" style={styles.dial}>
      <View aria-hidden style={styles.ring}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...RING} stroke={colors.well} />
          <Circle
            {...RING}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[lengthLeft, AROUND]}
          />
        </Svg>
      </View>
      <AppText variant="display" maxFontSizeMultiplier={1.4}>
        {seconds}
      </AppText>
      <AppText variant="caption" color="muted" maxFontSizeMultiplier={1.4}>
        {t('joining.secondsLeft', { count: seconds })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.sm,
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
