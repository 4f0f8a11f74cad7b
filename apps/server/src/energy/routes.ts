import { Readable } from 'node:stream';
import {
  bucketsQuerySchema,
  bucketsSchema,
  exportQuerySchema,
  summaryQuerySchema,
  summarySchema,
} from '@smart-meter/core/api/energy';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import { bucketsOf } from './buckets';
import { overlapOf } from '../calendar/dates';
import { csvFileNameOf, csvOf } from './csv-export';
import { type LiveReadings, MeterHistory } from './meter-history';
import { bucketRangeOf, rangeOf } from './ranges';
import { summarise } from './summary';

export function registerEnergyRoutes(api: Api, context: ServerContext, live: LiveReadings) {
  const openHistory = async (userId: string, meterId: string) =>
    MeterHistory.open(context, await requireMeter(context.db, userId, meterId, 'view'), live);

  api.get(
    '/meters/:id/buckets',
    {
      schema: {
        summary: 'Energy and money by quarter-hour, hour, day or month of the meter’s zone',
        params,
        querystring: bucketsQuerySchema,
        response: { 200: bucketsSchema },
      },
    },
    async (request) => {
      const history = await openHistory(request.userId, request.params.id);
      const { query } = request;
      return bucketsOf(history, query.granularity, bucketRangeOf(query, history.today));
    },
  );

  api.get(
    '/meters/:id/summary',
    {
      schema: {
        summary: 'Energy, money and shares between two dates',
        params,
        querystring: summaryQuerySchema,
        response: { 200: summarySchema },
      },
    },
    async (request) => {
      const history = await openHistory(request.userId, request.params.id);
      const range = rangeOf(request.query, { from: history.today, to: history.today + 1 });
      const billing = await history.billing(range);
      return { ...history.describeCalendar(), ...summarise(history, billing, range) };
    },
  );

  api.get(
    '/meters/:id/export',
    {
      schema: {
        summary: 'Buckets of any range as CSV',
        params,
        querystring: exportQuerySchema,
        response: { 200: { content: { 'text/csv': { schema: z.any() } } } },
      },
    },
    async (request, reply) => {
      const history = await openHistory(request.userId, request.params.id);
      const { granularity } = request.query;
      const asked = rangeOf(request.query, { from: -Infinity, to: Infinity });
      const range = overlapOf(asked, history.lifetime);
      const fileName = csvFileNameOf(history, granularity, range);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(Readable.from(csvOf(history, granularity, range), { objectMode: false }));
    },
  );
}
