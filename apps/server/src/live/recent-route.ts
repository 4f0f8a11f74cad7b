import { idParamsSchema } from '@smart-meter/core/api/fields';
import {
  RECENT_STEP_MS,
  RECENT_STEPS,
  type RecentPower,
  recentPowerSchema,
} from '@smart-meter/core/api/recent';
import { CHANNELS_BY_KIND, phasesOf } from '@smart-meter/core/meter';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import type { Feeds } from './feeds';
import { stepAt } from './recent-watts';

export function registerRecentRoute(api: Api, { db, clock }: ServerContext, feeds: Feeds) {
  api.get(
    '/meters/:id/recent',
    {
      schema: {
        summary: 'The last 15 minutes of power, per channel',
        params: idParamsSchema,
        response: { 200: recentPowerSchema },
      },
    },
    async (request): Promise<RecentPower> => {
      const { id, kind } = await requireMeter(db, request.userId, request.params.id, 'view');
      const steps = await feeds.recentSteps(id);
      const now = clock.now();
      const firstStep = stepAt(now) - RECENT_STEPS + 1;
      const series = Array.from({ length: CHANNELS_BY_KIND[kind] }, () =>
        Array<number | null>(RECENT_STEPS).fill(null),
      );
      for (const { step, watts } of steps) {
        const index = step - firstStep;
        if (index < 0 || index >= RECENT_STEPS) continue;
        series.forEach((values, channel) => (values[index] = watts[channel] ?? null));
      }
      const phases = phasesOf(kind).length;
      return {
        start: new Date(firstStep * RECENT_STEP_MS).toISOString(),
        now: new Date(now).toISOString(),
        stepMs: RECENT_STEP_MS,
        grid: series.slice(0, phases),
        solar: series.slice(phases),
      };
    },
  );
}
