import { Readable } from 'node:stream';
import {
  bucketsQuerySchema,
  bucketsSchema,
  exportQuerySchema,
  type Granularity,
  summaryQuerySchema,
  summarySchema,
} from '@smart-meter/core/api/energy';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import { bucketsOf } from './buckets';
import {
  dayOf,
  type DayRange,
  daysOfMonths,
  januaryOf,
  monthOf,
  overlapOf,
} from '../calendar/dates';
import { csvFileNameOf, csvOf } from './csv-export';
import { type LiveReadings, MeterHistory } from './meter-history';
import { rangeOf } from './ranges';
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
      const { granularity, from } = request.query;
      const usual = usualRangeAround(from ? dayOf(from) : history.today, granularity);
      return bucketsOf(history, granularity, rangeOf(request.query, usual));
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

/** The day, month or year that a chart of this granularity shows. */
function usualRangeAround(day: number, granularity: Granularity): DayRange {
  if (granularity === 'month') return daysOfMonths(januaryOf(monthOf(day)), 12);
  return granularity === 'day' ? daysOfMonths(monthOf(day)) : { from: day, to: day + 1 };
}
