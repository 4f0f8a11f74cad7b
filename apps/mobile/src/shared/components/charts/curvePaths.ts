import type { ColorName } from '@/lib/theme';
import type { Plot } from './ChartFrame';
import type { Look } from './looks';

export interface Curve {
  color: ColorName;
  /** For the stretches below zero. */
  negativeColor?: ColorName;
  /** One per slot. Null is a gap, which no line crosses. */
  values: readonly (number | null)[];
  fill?: 'soft' | 'solid';
  /** Shades from the lowest to the highest value of each slot, behind the line. */
  band?: { lows: Curve['values']; highs: Curve['values'] };
  /** For a reference, such as a clear day or the period before. */
  dashed?: boolean;
}

export function extentOf(curves: readonly Curve[]) {
  let [min, max] = [Infinity, -Infinity];
  for (const { values, band } of curves) {
    for (const value of band ? [...values, ...band.lows, ...band.highs] : values) {
      if (value === null) continue;
      min = Math.min(min, value);
      max = Math.max(max, value);
    }
  }
  return min > max ? { min: 0, max: 0 } : { min, max };
}

const tenths = (pixels: number) => Math.round(pixels * 10) / 10;

/** SVG paths for a curve's line and for the area between it and zero. */
export function curvePaths(values: Curve['values'], { xOf, yOf }: Pick<Plot, 'xOf' | 'yOf'>) {
  const zero = tenths(yOf(0));
  let line = '';
  let area = '';
  let run = '';
  let runStartX = 0;
  values.forEach((value, slot) => {
    if (value === null) return;
    const x = tenths(xOf(slot));
    if (run === '') runStartX = x;
    run += `${run === '' ? 'M' : 'L'}${x} ${tenths(yOf(value))}`;
    if ((values[slot + 1] ?? null) !== null) return;
    // With round caps, the empty stroke makes a lone value a dot.
    line += `${run}h0`;
    area += `${run}V${zero}H${runStartX}Z`;
    run = '';
  });
  return { line, area };
}

/** The outline of a band: along its highs and back along its lows, closed at each gap. */
export function bandPath(
  { lows, highs }: NonNullable<Curve['band']>,
  { xOf, yOf }: Pick<Plot, 'xOf' | 'yOf'>,
) {
  let [path, forth, back] = ['', '', ''];
  for (let slot = 0; slot <= highs.length; slot++) {
    const [low = null, high = null] = [lows[slot], highs[slot]];
    if (low !== null && high !== null) {
      const x = tenths(xOf(slot));
      forth += `${forth ? 'L' : 'M'}${x} ${tenths(yOf(high))}`;
      back = `L${x} ${tenths(yOf(low))}${back}`;
    } else if (forth) {
      path += `${forth}${back}Z`;
      [forth, back] = ['', ''];
    }
  }
  return path;
}

/** The values of one look. All but measured ones reach to their neighbours, so the curve stays joined. */
export function stretchOf(values: Curve['values'], looks: readonly Look[], look: Look) {
  const reach = look === 'measured' ? [0] : [-1, 0, 1];
  return values.map((value, slot) =>
    reach.some((by) => looks[slot + by] === look) ? value : null,
  );
}
