import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import { insightsSchema } from '@smart-meter/core/api/insights';
import type { ServerContext } from '../context';
import { type LiveReadings, MeterHistory } from '../energy/meter-history';
import type { Api } from '../http/api';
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
    async (request) => readInsights(await MeterHistory.open(context, request.historyRow, live)),
  );
}
