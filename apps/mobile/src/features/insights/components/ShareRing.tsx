import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { shareText } from '@/lib/figures';
import { MAX_FONT_SCALE, space, useColors, type ColorName } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';

const SIZE = 96;
const STROKE = 9;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

interface Props {
  label: string;
  share: number | null;
  color: ColorName;
  testID: string;
}

export function ShareRing({ label, share, color, testID }: Props) {
  const colors = useColors();
  const size = SIZE * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const ring = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };
  return (
    <View accessible style={styles.share}>
      <View style={[styles.ring, { width: size, height: size }]}>
        <View aria-hidden style={styles.canvas}>
          <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
            <Circle {...ring} stroke={colors.well} />
            {!!share && (
              <Circle
                {...ring}
                stroke={colors[color]}
                strokeLinecap="round"
                strokeDasharray={[share * LENGTH, LENGTH]}
              />
            )}
          </Svg>
        </View>
        <AppText testID={testID} variant="figure">
          {shareText(share)}
        </AppText>
      </View>
      <AppText variant="label" center>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  share: { alignItems: 'center', gap: 2 },
  ring: { alignItems: 'center', justifyContent: 'center', marginBottom: space.sm },
  // A circle starts at three o'clock.
  canvas: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
