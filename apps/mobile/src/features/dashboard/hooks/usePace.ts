import { flowsOf, paceOf, type Flows } from '@smart-meter/core/power/flows';
import { useState } from 'react';
import { useFigure } from '@/features/live/hooks/useFigure';

/** The pace of a channel's dots: 0 when nothing flows, negative when it flows backwards. */
export function usePace(meterId: string, channel: keyof Flows) {
  const [held, setHeld] = useState(0);
  const pace =
    useFigure(meterId, (figures) => {
      const watts = flowsOf(figures)[channel];
      return Math.sign(watts) * paceOf(watts, Math.abs(held));
    }) ?? 0;
  if (pace !== held) setHeld(pace);
  return pace;
}
