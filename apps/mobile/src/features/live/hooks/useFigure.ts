import type { Phase } from '@smart-meter/core/meter';
import type { MeterFigures } from '@smart-meter/core/power/figures';
import type { Quantity } from '../powerColors';
import { figuresIn, wattsIn } from '../shownFigures';
import { useLive } from './useLive';

/** One primitive out of the rounded figures; null before the first frame. */
export function useFigure<Value extends string | number | boolean | null>(
  meterId: string,
  pick: (figures: MeterFigures) => Value | undefined,
) {
  return useLive(meterId, ({ frame }) => (frame && pick(figuresIn(frame))) ?? null);
}

/** The direction of a shown power, which decides its colour and its word. */
export function useSign(meterId: string, quantity: Quantity, phase?: Phase) {
  return useLive(meterId, ({ frame }) => {
    const watts = wattsIn(frame, quantity, phase);
    return watts && Math.sign(watts);
  });
}

/** The figures for screen-reader labels, which change seldom. */
export function useSpokenFigures(meterId: string) {
  return useLive(meterId, ({ spokenFrame }) => spokenFrame && figuresIn(spokenFrame));
}
