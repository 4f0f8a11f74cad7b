import type { LiveFrame } from '@smart-meter/core/frame';
import { figuresOf, type MeterFigures } from '@smart-meter/core/power/figures';

const rounded = new WeakMap<LiveFrame, MeterFigures>();

/** Rounds each frame once, however many components show a part of it. */
export function figuresIn(frame: LiveFrame) {
  let figures = rounded.get(frame);
  if (!figures) rounded.set(frame, (figures = figuresOf(frame.phases)));
  return figures;
}
