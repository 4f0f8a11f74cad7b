import { startTransition, useEffect, useState } from 'react';

/** Long enough for a chart to learn its width and draw itself. */
const PAUSE_MS = 50;

/**
 * Counts from 0 to `last`, a step after each drawn frame. What lies below the first screenful
 * waits for its stage, so that it holds up neither the first picture nor a touch.
 */
export function useStage(last: number) {
  const [stage, setStage] = useState(0);
  useEffect(() => {
    if (stage >= last) return;
    let timer: ReturnType<typeof setTimeout>;
    const frame = requestAnimationFrame(() => {
      timer = setTimeout(() => startTransition(() => setStage(stage + 1)), PAUSE_MS);
    });
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [stage, last]);
  return stage;
}
