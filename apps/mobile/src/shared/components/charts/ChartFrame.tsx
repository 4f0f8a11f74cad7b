import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MAX_FONT_SCALE, space, themedStyles } from '@/lib/theme';
import { AppText } from '../AppText';
import { axisValues, thinTicks, type Tick } from './axis';
import { ChartScrubber, type ScrubProps } from './ChartScrubber';

const LABEL_LINE = 16;
const LABEL_CHARACTER_WIDTH = 7.5;

export interface Plot {
  width: number;
  height: number;
  /** The value at the top edge. */
  ceiling: number;
  /** The middle of a slot. */
  xOf: (slot: number) => number;
  yOf: (value: number) => number;
}

export interface ChartFrameProps extends ScrubProps {
  /** The data's extent; the axis widens it to round values and to zero. */
  min?: number;
  max: number;
  formatValue: (value: number) => string;
  /** Thinned out evenly where they would collide. */
  ticks: readonly Tick[];
  height?: number;
  testID?: string;
  children: (plot: Plot) => ReactNode;
}

/** The axes, rules and tooltip of every chart. Its children draw only the marks. */
export function ChartFrame(props: ChartFrameProps) {
  const { min = 0, max, formatValue, ticks, height = 168, testID, children, ...scrub } = props;
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const [width, setWidth] = useState(0);

  const values = axisValues(min, max);
  const floor = values.at(0) ?? 0;
  const ceiling = values.at(-1) ?? 1;
  const xOf = (slot: number) => ((slot + 0.5) / scrub.slots) * width;
  const yOf = (value: number) => (1 - (value - floor) / (ceiling - floor)) * height;

  const line = LABEL_LINE * fontScale;
  const longestTick = Math.max(0, ...ticks.map(({ label }) => label.length));
  const tickWidth = (longestTick * LABEL_CHARACTER_WIDTH + space.sm) * fontScale;
  const tickLeft = (slot: number) =>
    Math.min(xOf(slot) - tickWidth / 2, width + space.md - tickWidth);

  return (
    <View testID={testID} style={[styles.frame, { paddingTop: line / 2, paddingBottom: line + 6 }]}>
      <View aria-hidden style={[styles.values, { marginVertical: -line / 2 }]}>
        {values.map((value) => (
          <AppText key={value} color="muted" style={styles.label}>
            {formatValue(value)}
          </AppText>
        ))}
      </View>
      <View
        testID="chart-plot"
        style={[styles.plot, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <View aria-hidden style={styles.marks}>
              {values.map((value) => (
                <View
                  key={value}
                  style={[styles.rule, value === 0 && styles.zero, { top: yOf(value) }]}
                />
              ))}
              {children({ width, height, ceiling, xOf, yOf })}
              {thinTicks(ticks, (tickWidth / width) * scrub.slots).map(({ slot, label }) => (
                <AppText
                  key={slot}
                  center
                  color="muted"
                  numberOfLines={1}
                  style={[
                    styles.label,
                    styles.tick,
                    { top: height + 6, left: tickLeft(slot), width: tickWidth },
                  ]}
                >
                  {label}
                </AppText>
              ))}
            </View>
            <ChartScrubber {...scrub} width={width} />
          </>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: { flexDirection: 'row', gap: space.sm },
  values: {
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  label: { fontSize: 12, lineHeight: LABEL_LINE, fontVariant: ['tabular-nums'] },
  plot: { flex: 1 },
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
  rule: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.well },
  zero: { backgroundColor: colors.line },
  tick: { position: 'absolute' },
}));
