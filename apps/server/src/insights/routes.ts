import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import { insightsSchema } from '@smart-meter/core/api/insights';
import type { ServerContext } from '../context';
import { type LiveReadings, MeterHistory } from '../energy/meter-history';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import { readInsights } from './insights';

export function registerInsightRoutes(api: Api, context: ServerContext, live: LiveReadings) {
  api.get(
    '/meters/:id/insights',
    {
      schema: {
        summary: 'Savings, shares, comparisons and payback',
        params,
        response: { 200: insightsSchema },
      },
    },
    async ({ userId, params: { id } }) => {
      const meter = await requireMeter(context.db, userId, id, 'view');
      return readInsights(await MeterHistory.open(context, meter, live));
    },
  );
}
