import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { axisOf, type Tick } from './axis';
import { Rules, TICK_GAP, TickLabels, useLabelHeight, ValueLabels } from './ChartAxes';
import { ChartScrubber, type ScrubProps } from './ChartScrubber';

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
  const { min = 0, max, formatValue, ticks, height = 168, testID, children } = props;
  const { label, slots, describe } = props;
  const line = useLabelHeight();
  const [width, setWidth] = useState(0);

  const { floor, ceiling, step } = axisOf(min, max);
  const xOf = (slot: number) => ((slot + 0.5) / slots) * width;
  const yOf = (value: number) => (1 - (value - floor) / (ceiling - floor)) * height;

  return (
    <View
      testID={testID}
      style={[styles.frame, { paddingTop: line / 2, paddingBottom: line + TICK_GAP }]}
    >
      <ValueLabels floor={floor} ceiling={ceiling} step={step} format={formatValue} />
      <View
        testID="chart-plot"
        style={[styles.plot, { height }]}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <>
            <View aria-hidden style={styles.marks}>
              <Rules floor={floor} ceiling={ceiling} step={step} height={height} />
              {children({ width, height, ceiling, xOf, yOf })}
              <TickLabels ticks={ticks} slots={slots} width={width} height={height} />
            </View>
            <ChartScrubber label={label} slots={slots} describe={describe} width={width} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: space.sm },
  plot: { flex: 1 },
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
