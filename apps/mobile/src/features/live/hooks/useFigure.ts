import type { LiveFrame } from '@smart-meter/core/frame';
import { figuresOf, type MeterFigures } from '@smart-meter/core/power/figures';
import { useLive } from './useLive';

const rounded = new WeakMap<LiveFrame, MeterFigures>();

/** Rounds each frame once, however many components show a part of it. */
function figuresIn(frame: LiveFrame) {
  let figures = rounded.get(frame);
  if (!figures) rounded.set(frame, (figures = figuresOf(frame.phases)));
  return figures;
}

/** One primitive out of the rounded figures; null before the first frame. */
export function useFigure<Value extends string | number | boolean | null>(
  meterId: string,
  pick: (figures: MeterFigures) => Value | undefined,
) {
  return useLive(meterId, ({ frame }) => (frame && pick(figuresIn(frame))) ?? null);
}

/** The figures for screen-reader labels, which change seldom. */
export function useSpokenFigures(meterId: string) {
  return useLive(meterId, ({ spokenFrame }) => spokenFrame && figuresIn(spokenFrame));
}
