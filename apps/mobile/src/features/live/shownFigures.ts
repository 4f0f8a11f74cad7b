import type { LiveFrame } from '@smart-meter/core/frame';
import type { Phase } from '@smart-meter/core/meter';
import { figuresOf, type Figures, type MeterFigures } from '@smart-meter/core/power/figures';
import type { Quantity } from './powerColors';

const rounded = new WeakMap<LiveFrame, MeterFigures>();

/** Rounds each frame once, however many components show a part of it. */
export function figuresIn(frame: LiveFrame) {
  let figures = rounded.get(frame);
  if (!figures) rounded.set(frame, (figures = figuresOf(frame.phases)));
  return figures;
}

export const powerOf = (figures: Figures, quantity: Quantity) =>
  quantity === 'loadAndBatteryW'
    ? (figures.loadW ?? figures.solarW + figures.gridW)
    : figures[quantity];

/** One phase's power as it is shown, or without a phase the total; null where it is not known. */
export function wattsIn(frame: LiveFrame | null, quantity: Quantity, phase?: Phase) {
  if (!frame) return null;
  const figures = figuresIn(frame);
  const shown = phase ? figures.phases.find((row) => row.phase === phase) : figures;
  return shown ? powerOf(shown, quantity) : null;
}
