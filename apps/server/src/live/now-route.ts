import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import { nowSchema } from '@smart-meter/core/api/keys';
import { toFrame } from '@smart-meter/core/frame';
import { LIVE_WINDOW_MS } from '@smart-meter/core/link/live-window';
import type { ServerContext } from '../context';
import { measuredTotalsOf } from '../energy/measured-totals';
import { MeterHistory } from '../energy/meter-history';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import type { Feeds } from './feeds';

export function registerNowRoute(api: Api, context: ServerContext, feeds: Feeds) {
  api.get(
    '/meters/:id/now',
    {
      schema: {
        summary: 'The latest power, and all energy measured so far',
        params,
        response: { 200: nowSchema },
      },
    },
    async ({ userId, params: { id } }) => {
      const meter = await requireMeter(context.db, userId, id, 'view');
      const history = await MeterHistory.open(context, meter, feeds);
      const totals = await measuredTotalsOf(id, history.stored, await history.latestReading());
      const latest = (await feeds.latest([id])).get(id);
      const isLive = latest && context.clock.now() - latest.at <= LIVE_WINDOW_MS;
      return { power: isLive ? toFrame(id, latest.at, latest.reading) : null, ...totals };
    },
  );
}
