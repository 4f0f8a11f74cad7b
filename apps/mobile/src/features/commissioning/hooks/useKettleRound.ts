import {
  advanceRound,
  endUnseen,
  NEW_ROUND,
  type Round,
  type Verdict,
} from '@smart-meter/core/commissioning/kettle-test';
import type { Phase } from '@smart-meter/core/meter';
import { useRef, useState } from 'react';
import { useFrames } from './useFrames';

/** A step that is on its way still gets this many readings to show and hold still. */
const READINGS_OF_GRACE = 5;

/** Runs rounds of the kettle test on the meter's live frames. A round ends if they stop. */
export function useKettleRound(
  meterId: string,
  untested: readonly Phase[],
  onVerdict: (verdict: Verdict) => void,
) {
  const running = useRef<{ round: Round; graceLeft?: number }>(null);
  const [shown, setShown] = useState<typeof running.current>(null);
  const show = (next: typeof shown) => setShown((running.current = next));

  useFrames(meterId, (frame) => {
    if (!running.current || running.current.round.stage === 'done') return;
    if (!frame) return show(null);
    const before = running.current;
    let round = advanceRound(before.round, frame.phases);
    const graceLeft =
      before.graceLeft && round.stage === before.round.stage ? before.graceLeft - 1 : undefined;
    if (graceLeft === 0) round = endUnseen(round, untested);
    show({ round, graceLeft });
    if (round.stage === 'done') onVerdict(round.verdict);
  });

  return {
    round: shown?.round,
    isGivingUp: !!shown?.graceLeft,
    start: () => show({ round: NEW_ROUND }),
    stop: () => show(null),
    giveUp: () => show(running.current && { ...running.current, graceLeft: READINGS_OF_GRACE }),
  };
}
