import { lastIndexUpTo } from '../sorted';
import type { PowerSource, SitePower } from './power-source';

export const fixedPower = (power: SitePower): PowerSource => ({
  spanAt: () => ({ power, endsAt: Infinity }),
});

/** Each step holds until the next one. Before the first, nothing flows. */
export function scriptedPower(steps: readonly (SitePower & { from: number })[]): PowerSource {
  const timeline = steps
    .map(({ from, ...power }) => ({ startMs: from, power }))
    .sort((a, b) => a.startMs - b.startMs);
  return {
    spanAt(ts) {
      const index = lastIndexUpTo(timeline, ({ startMs }) => startMs, ts);
      return {
        power: timeline[index]?.power ?? { gridW: 0 },
        endsAt: timeline[index + 1]?.startMs ?? Infinity,
      };
    },
  };
}
