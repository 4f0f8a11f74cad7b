import { Fragment, useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';
import { useColors, type ColorName } from '@/lib/theme';
import { ChartFrame, type ChartFrameProps, type Plot } from './ChartFrame';
import { bandPath, curvePaths, extentOf, stretchOf, type Curve } from './curvePaths';
import { STROKES, type Look } from './looks';

const STROKE = 2;
const FILL_OPACITY = { soft: 0.16, solid: 1 };

interface CurveProps {
  /** Drawn in order, so a later one lies on top. */
  curves: readonly Curve[];
  /** One per slot. */
  looks?: readonly Look[];
}

type Props = CurveProps &
  Omit<ChartFrameProps, 'children' | 'slots' | 'min' | 'max'> & {
    /** The axis spans at least this, so that a little noise does not fill the chart. */
    smallestRange?: number;
  };

/** Lines, areas and bands. */
export function CurveChart({ curves, looks, smallestRange = 0, ...frame }: Props) {
  const { min, max } = extentOf(curves);
  const floor = frame.fromZero === false ? min : Math.min(min, 0);
  return (
    <ChartFrame
      {...frame}
      slots={curves[0]?.values.length ?? 0}
      min={min}
      max={Math.max(max, floor + smallestRange)}
    >
      {(plot) => <Curves plot={plot} curves={curves} looks={looks} />}
    </ChartFrame>
  );
}

function Curves({ plot, curves, looks }: CurveProps & { plot: Plot }) {
  const colors = useColors();
  const id = useId().replace(/\W/g, '');
  const zero = plot.yOf(0);
  const present = looks ? [...new Set(looks)] : (['measured'] as const);
  const draw = (paint: string, { fill, dashed, values }: Curve, look: Look) => {
    const { line, area } = curvePaths(looks ? stretchOf(values, looks, look) : values, plot);
    const { opacity, dashes } = STROKES[look];
    return (
      <Fragment key={look}>
        {fill && <Path d={area} fill={paint} opacity={FILL_OPACITY[fill] * opacity} />}
        <Path
          d={line}
          fill="none"
          stroke={paint}
          opacity={opacity}
          strokeDasharray={dashed ? STROKES.suspect.dashes : dashes}
        />
      </Fragment>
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
        const { color, negativeColor, band } = curve;
        const paint = negativeColor ? `url(#${id}${index})` : colors[color];
        return (
          <Fragment key={index}>
            {negativeColor && (
              <SplitPaint id={`${id}${index}`} above={color} below={negativeColor} y={zero} />
            )}
            {band && <Path d={bandPath(band, plot)} fill={paint} opacity={FILL_OPACITY.soft} />}
            {present.map((look) => draw(paint, curve, look))}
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
