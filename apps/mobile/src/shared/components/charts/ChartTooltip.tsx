import { View } from 'react-native';
import {
  floatingShadow,
  radius,
  SchemeContext,
  space,
  themedStyles,
  type ColorName,
} from '@/lib/theme';
import { AppText } from '../AppText';
import { Swatch } from './Swatch';

export interface TooltipContent {
  title: string;
  rows: readonly { label: string; value: string; color?: ColorName }[];
  /** Such as "Estimated". */
  note?: string;
}

export const speakTooltip = ({ title, rows, note }: TooltipContent) =>
  [title, ...rows.map(({ label, value }) => `${label} ${value}`), note].filter(Boolean).join(', ');

interface Props extends TooltipContent {
  /** From 0 at the chart's left edge to 1 at its right. */
  position: number;
}

/** Floats above its parent, where no finger hides it, and slides without passing either edge. */
export function ChartTooltip({ position, title, rows, note }: Props) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.rail}>
      <View style={{ flex: position }} />
      <View testID="chart-tooltip" style={styles.bubble}>
        <SchemeContext value="dark">
          <AppText variant="label" color="onTooltip">
            {title}
          </AppText>
          {rows.map(({ label, value, color }) => (
            <View key={label} style={styles.row}>
              {color && <Swatch color={color} />}
              <AppText variant="caption" color="onTooltip" style={styles.label}>
                {label}
              </AppText>
              <AppText variant="label" color="onTooltip" style={styles.value}>
                {value}
              </AppText>
            </View>
          ))}
          {!!note && (
            <AppText variant="caption" color="onTooltip">
              {note}
            </AppText>
          )}
        </SchemeContext>
      </View>
      <View style={{ flex: 1 - position }} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  rail: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: '100%',
    flexDirection: 'row',
    pointerEvents: 'none',
  },
  bubble: {
    ...floatingShadow,
    flexShrink: 1,
    gap: 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.tooltip,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexGrow: 1, flexShrink: 1, paddingRight: space.sm },
  value: { fontVariant: ['tabular-nums'] },
}));
