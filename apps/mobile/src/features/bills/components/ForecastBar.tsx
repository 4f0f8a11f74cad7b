import type { Forecast } from '@smart-meter/core/api/bills';
import { View } from 'react-native';
import { radius, themedStyles } from '@/lib/theme';

const HEIGHT = 14;

/** The bill so far, from zero, and the range in which it should end. The figures say the same. */
export function ForecastBar({ soFar, forecast }: { soFar: string; forecast: Forecast }) {
  const styles = useStyles();
  const [now, low, likely, high] = [soFar, forecast.low, forecast.likely, forecast.high].map(
    Number,
  ) as [number, number, number, number];
  // A bill in credit grows the same way as one to pay.
  const sign = likely < 0 ? -1 : 1;
  const ends = [0, now, low, high].map((amount) => amount * sign);
  const [start, size] = [Math.min(...ends), (Math.max(...ends) - Math.min(...ends)) * 1.04 || 1];
  const shareOf = (amount: number) => ((amount * sign - start) / size) * 100;
  const between = (one: number, other: number) =>
    ({
      left: `${Math.min(shareOf(one), shareOf(other))}%`,
      width: `${Math.abs(shareOf(one) - shareOf(other))}%`,
    }) as const;
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.stretch, sign < 0 && styles.credit, styles.range, between(low, high)]} />
      <View style={[styles.stretch, now < 0 && styles.credit, between(0, now)]} />
      <View style={[styles.likely, { left: `${shareOf(likely)}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    height: HEIGHT,
    marginVertical: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.well,
  },
  stretch: {
    position: 'absolute',
    height: HEIGHT,
    borderRadius: radius.pill,
    backgroundColor: colors.import,
  },
  credit: { backgroundColor: colors.export },
  range: { opacity: 0.35 },
  likely: {
    position: 'absolute',
    top: -4,
    width: 4,
    height: HEIGHT + 8,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.ink,
  },
}));
