import { Platform, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { measureRoute, type Point } from './flowLayout';

/** By pace: a larger flow has faster, larger and closer dots. */
const LOOKS = [
  { pointsPerSecond: 18, size: 6, spacing: 64 },
  { pointsPerSecond: 30, size: 7, spacing: 54 },
  { pointsPerSecond: 46, size: 8, spacing: 44 },
  { pointsPerSecond: 68, size: 9, spacing: 38 },
  { pointsPerSecond: 96, size: 10, spacing: 32 },
];

// React would search its whole tree for a handler each time that a dot starts over.
if (Platform.OS === 'web') {
  addEventListener('animationiteration', (event) => event.stopPropagation(), { capture: true });
}

interface Props {
  route: readonly Point[];
  pace: number;
  paint: string;
}

/** Keyframe animations: the UI thread plays them on a phone, and the compositor in a browser. */
export function FlowDots({ route, pace, paint }: Props) {
  const look = LOOKS[pace - 1];
  if (!look) return null;
  const { pointsPerSecond, size, spacing } = look;
  const stops = measureRoute(route);
  const length = stops.at(-1)?.distance ?? 0;
  const count = Math.max(1, Math.round(length / spacing));
  const durationMs = (1000 * length) / pointsPerSecond;
  const animationName = Object.fromEntries(
    stops.map(({ x, y, distance }) => [
      `${((100 * distance) / length).toFixed(2)}%`,
      { transform: [{ translateX: x - size / 2 }, { translateY: y - size / 2 }] },
    ]),
  );
  return Array.from({ length: count }, (_, index) => (
    <Animated.View
      key={`${pace} ${index}`}
      testID="flow-dot"
      style={[
        styles.dot,
        {
          width: size,
          height: size,
          borderRadius: size / 2,
          backgroundColor: paint,
          animationName,
          animationDuration: durationMs,
          animationDelay: (-index * durationMs) / count,
          animationIterationCount: 'infinite',
          animationTimingFunction: 'linear',
        },
      ]}
    />
  ));
}

const styles = StyleSheet.create({ dot: { position: 'absolute', top: 0, left: 0 } });
