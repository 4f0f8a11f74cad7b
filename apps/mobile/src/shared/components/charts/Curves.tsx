import { Fragment, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors, type ColorName } from '@/lib/theme';
import type { Plot } from './ChartFrame';
import { curvePaths, splitPale, type Curve } from './curvePaths';
import { PALE_OPACITY } from './Swatch';

const STROKE = 2;
const FILL_OPACITY = { soft: 0.16, solid: 1 };

interface Props {
  plot: Plot;
  /** Drawn in order, so a later one lies on top. */
  curves: readonly Curve[];
  /** One flag per slot, for estimated stretches. */
  pale?: readonly boolean[];
}

/** Lines and areas for the inside of a `ChartFrame`. */
export function Curves({ plot, curves, pale }: Props) {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  const zero = plot.yOf(0);
  const draw = (paint: string, { fill }: Curve, values: Curve['values'], opacity = 1) => {
    const { line, area } = curvePaths(values, plot);
    return (
      <>
        {fill && <Path d={area} fill={paint} opacity={FILL_OPACITY[fill] * opacity} />}
        <Path d={line} fill="none" stroke={paint} opacity={opacity} />
      </>
    );
  };

  // The canvas is a stroke larger than the plot, or a line along its edge would be cut in half.
  const [width, height] = [plot.width + 2 * STROKE, plot.height + 2 * STROKE];
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-STROKE} ${-STROKE} ${width} ${height}`}
      strokeWidth={STROKE}
      strokeLinejoin="round"
      strokeLinecap="round"
      style={styles.canvas}
    >
      {curves.map((curve, index) => {
        const { color, negativeColor } = curve;
        const paint = negativeColor ? `url(#${id}${index})` : colors[color];
        const parts = pale?.includes(true) && splitPale(curve.values, pale);
        return (
          <Fragment key={index}>
            {negativeColor && (
              <SplitPaint id={`${id}${index}`} above={color} below={negativeColor} y={zero} />
            )}
            {parts && draw(paint, curve, parts.pale, PALE_OPACITY)}
            {draw(paint, curve, parts ? parts.firm : curve.values)}
          </Fragment>
        );
      })}
    </Svg>
  );
}

/** A paint that changes colour just under the line at `y`. */
function SplitPaint(props: { id: string; above: ColorName; below: ColorName; y: number }) {
  const { id, above, below, y } = props;
  const colors = useColors();
  return (
    <Defs>
      <LinearGradient
        id={id}
        gradientUnits="userSpaceOnUse"
        x1={0}
        x2={0}
        y1={y + STROKE / 2}
        y2={y + STROKE}
      >
        <Stop offset={0} stopColor={colors[above]} />
        <Stop offset={1} stopColor={colors[below]} />
      </LinearGradient>
    </Defs>
  );
}

const styles = StyleSheet.create({
  canvas: { position: 'absolute', top: -STROKE, left: -STROKE },
});
