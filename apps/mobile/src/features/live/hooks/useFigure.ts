import type { MeterFigures } from '@smart-meter/core/power/figures';
import { figuresIn } from '../shownFigures';
import { useLive } from './useLive';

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
