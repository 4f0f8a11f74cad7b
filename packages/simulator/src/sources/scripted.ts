import { SECOND_MS } from '@smart-meter/core/clock';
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

/** Solar that swings between 1,500 and 500 W a phase, over a steady load. */
export function clouds(loadW = 300, everyMs = 40 * SECOND_MS): PowerSource {
  return {
    spanAt(ts) {
      const step = Math.floor(ts / everyMs);
      const solarW = step % 2 ? 1500 : 500;
      const power: SitePower = { solarW: 3 * solarW, gridW: 3 * (loadW - solarW) };
      return { power, endsAt: (step + 1) * everyMs };
    },
  };
}
