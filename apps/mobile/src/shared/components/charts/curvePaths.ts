import type { ColorName } from '@/lib/theme';
import type { Plot } from './ChartFrame';

export interface Curve {
  color: ColorName;
  /** For the stretches below zero. */
  negativeColor?: ColorName;
  /** One per slot. Null is a gap, which no line crosses. */
  values: readonly (number | null)[];
  fill?: 'soft' | 'solid';
}

export function extentOf(curves: readonly Curve[]) {
  let [min, max] = [0, 0];
  for (const { values } of curves) {
    for (const value of values) {
      min = Math.min(min, value ?? 0);
      max = Math.max(max, value ?? 0);
    }
  }
  return { min, max };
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

/** Splits off the pale slots. They reach to their neighbours, so that the curve stays joined. */
export function splitPale(values: Curve['values'], pale: readonly boolean[]) {
  const touchesPale = (slot: number) => pale[slot - 1] || pale[slot] || pale[slot + 1];
  return {
    firm: values.map((value, slot) => (pale[slot] ? null : value)),
    pale: values.map((value, slot) => (touchesPale(slot) ? value : null)),
  };
}
