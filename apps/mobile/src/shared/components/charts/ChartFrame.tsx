import { useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors, type ColorName } from '@/lib/theme';
import { axisOf, positionOf, type Tick } from './axis';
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

/** A shaded stretch behind the marks, from the start of one slot to the start of another. */
export interface Span {
  from: number;
  to: number;
  /** A tint. */
  color: ColorName;
}

export interface ChartFrameProps extends ScrubProps {
  /** The data's extent; the axis widens it to round values and to zero. */
  min?: number;
  max: number;
  /** False for a quantity that stays far from zero, such as volts. */
  fromZero?: boolean;
  spans?: readonly Span[];
  /** Lines across the chart, such as a limit. The axis widens to show them. */
  limits?: readonly { value: number; color: ColorName }[];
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
  const { label, slots, positions, describe, onOpen, fromZero, spans = [], limits = [] } = props;
  const colors = useColors();
  const line = useLabelHeight();
  const plot = useRef<View>(null);
  const [width, setWidth] = useState(0);
  // `onLayout` comes only after an empty chart has been painted.
  useLayoutEffect(() => setWidth(plot.current?.offsetWidth ?? 0), []);

  const marked = limits.map(({ value }) => value);
  const { floor, ceiling, step } = axisOf(
    Math.min(min, ...marked),
    Math.max(max, ...marked),
    fromZero,
  );
  const xOf = (slot: number) => positionOf(slot, { slots, positions }) * width;
  const yOf = (value: number) => (1 - (value - floor) / (ceiling - floor)) * height;

  return (
    <View
      testID={testID}
      style={[styles.frame, { paddingTop: line / 2, paddingBottom: line + TICK_GAP }]}
    >
      <ValueLabels floor={floor} ceiling={ceiling} step={step} format={formatValue} />
      <View
        ref={plot}
        testID="chart-plot"
        style={[styles.plot, { height }]}
        onLayout={({ nativeEvent }) => setWidth(Math.round(nativeEvent.layout.width))}
      >
        {width > 0 && (
          <>
            <View aria-hidden style={styles.marks}>
              {spans.map(({ from, to, color }) => (
                <View
                  key={`${color} ${from}`}
                  testID="chart-span"
                  style={[
                    styles.span,
                    {
                      left: xOf(from - 0.5),
                      right: width - xOf(to - 0.5),
                      backgroundColor: colors[color],
                    },
                  ]}
                />
              ))}
              <Rules floor={floor} ceiling={ceiling} step={step} height={height} />
              {limits.map(({ value, color }) => (
                <View
                  key={value}
                  style={[styles.limit, { top: yOf(value), backgroundColor: colors[color] }]}
                />
              ))}
              {children({ width, height, ceiling, xOf, yOf })}
              <TickLabels
                ticks={ticks}
                slots={slots}
                positions={positions}
                width={width}
                height={height}
              />
            </View>
            <ChartScrubber
              label={label}
              slots={slots}
              positions={positions}
              describe={describe}
              onOpen={onOpen}
              width={width}
            />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', gap: space.sm },
  plot: { flex: 1 },
  span: { position: 'absolute', top: 0, bottom: 0 },
  limit: { position: 'absolute', left: 0, right: 0, height: 1 },
  marks: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
