import { View } from 'react-native';
import { radius, themedStyles, useColors, type ColorName } from '@/lib/theme';

/** A track that is filled up to `fraction`. The figure beside it says the same in words. */
export function AmountBar({ fraction, color }: { fraction: number; color: ColorName }) {
  const styles = useStyles();
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.track}>
      {fraction > 0 && (
        <View
          style={[styles.fill, { backgroundColor, width: `${Math.min(fraction, 1) * 100}%` }]}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.well },
  fill: { height: 8, minWidth: 8, borderRadius: radius.pill },
}));
