import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, space, themedStyles } from '@/lib/theme';
import { AppText } from '../AppText';
import { axisValues, positionOf, thinTicks, type Axis, type Slots, type Tick } from './axis';

// These take the axis as plain numbers, so that a live chart redraws them only when it rescales.

const LABEL_LINE = 16;
const LABEL_CHARACTER_WIDTH = 7.5;
export const TICK_GAP = 6;

const useFontScale = () => Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);

export const useLabelHeight = () => LABEL_LINE * useFontScale();

export function ValueLabels({ format, ...axis }: Axis & { format: (value: number) => string }) {
  const styles = useStyles();
  const overhang = useLabelHeight() / 2;
  return (
    <View aria-hidden style={[styles.values, { marginVertical: -overhang }]}>
      {axisValues(axis).map((value) => (
        <AppText key={value} color="muted" style={styles.label}>
          {format(value)}
        </AppText>
      ))}
    </View>
  );
}

export const Rules = memo(function Rules({ height, ...axis }: Axis & { height: number }) {
  const styles = useStyles();
  return axisValues(axis).map((value, index, { length }) => (
    <View
      key={value}
      style={[
        styles.rule,
        value === 0 && styles.zero,
        { top: height * (1 - index / (length - 1)) },
      ]}
    />
  ));
});

interface TickProps extends Slots {
  ticks: readonly Tick[];
  width: number;
  height: number;
}

export const TickLabels = memo(function TickLabels({ ticks, width, height, ...slots }: TickProps) {
  const styles = useStyles();
  const longest = Math.max(0, ...ticks.map(({ label }) => label.length));
  const tickWidth = (longest * LABEL_CHARACTER_WIDTH + space.sm) * useFontScale();
  const leftOf = (x: number) =>
    Math.max(-space.xl, Math.min(x - tickWidth / 2, width + space.md - tickWidth));
  const placed = ticks.map(({ slot, label }) => ({ slot: positionOf(slot, slots) * width, label }));
  return thinTicks(placed, tickWidth).map(({ slot: x, label }) => (
    <AppText
      key={x}
      center
      color="muted"
      numberOfLines={1}
      style={[
        styles.label,
        styles.tick,
        { top: height + TICK_GAP, left: leftOf(x), width: tickWidth },
      ]}
    >
      {label}
    </AppText>
  ));
});

const useStyles = themedStyles((colors) => ({
  values: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  label: { fontSize: 12, lineHeight: LABEL_LINE, fontVariant: ['tabular-nums'] },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.well },
  zero: { backgroundColor: colors.line },
  tick: { position: 'absolute' },
}));
