import {
  MAX_SERIES_BYTES,
  priceSeriesSchema,
  seriesParamsSchema as params,
  seriesUploadSchema,
} from '@smart-meter/core/api/prices';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { readFileBody } from '../http/file-bodies';
import { limitReading } from '../http/reading-limit';
import { loadSeries, seriesQuerySchema } from '../prices/load-series';
import { listSeries, removeSeries } from '../prices/series-store';

export function registerSeriesRoutes(api: Api, context: ServerContext) {
  const inTurn = limitReading();

  api.get(
    '/price-series',
    {
      schema: {
        summary: 'The price series that a tariff can name: the operator’s and your own',
        response: { 200: z.array(priceSeriesSchema) },
      },
    },
    ({ userId }) => listSeries(context.db, userId),
  );

  api.put(
    '/price-series/:name',
    {
      config: { takesFile: true },
      schema: {
        summary: 'Add the prices of a CSV file to a series of your own',
        params,
        querystring: seriesQuerySchema,
        response: { 200: seriesUploadSchema },
      },
    },
    async (request) => {
      const options = { ownerId: request.userId, ...request.params, ...request.query };
      return inTurn(request.userId, async () =>
        loadSeries(context, options, await readFileBody(request, MAX_SERIES_BYTES)),
      );
    },
  );

  api.delete(
    '/price-series/:name',
    { schema: { summary: 'Remove a series of your own', params, response: { 204: z.null() } } },
    async ({ userId, params: { name } }, reply) => {
      await removeSeries(context.db, userId, name);
      return reply.code(204).send(null);
    },
  );
}
