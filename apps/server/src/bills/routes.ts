import {
  billSchema,
  billsQuerySchema as querystring,
  type PaperBill,
  paperBillInputSchema,
  paperBillParamsSchema,
  paperBillSchema,
} from '@smart-meter/core/api/bills';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import { dayPricesQuerySchema, dayPricesSchema } from '@smart-meter/core/api/prices';
import { tariffInputSchema, tariffPreviewSchema } from '@smart-meter/core/api/tariffs';
import { whatIfInputSchema, whatIfSchema } from '@smart-meter/core/api/what-if';
import * as z from 'zod';
import { isTurnOver, nextTurn } from '../background/pace';
import { dayOf } from '../calendar/dates';
import type { ServerContext } from '../context';
import { type LiveReadings, MeterHistory } from '../energy/meter-history';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { requireMeter } from '../meters/guard';
import { pricesOf } from '../prices/price-cache';
import { askedRange, billsOf } from './bills';
import { describePaper, papersIn, removePaper, savePaper } from './paper-bills';
import { previewChange } from './preview';
import { dayPricesOf } from './price-spans';
import { whatIf } from './what-if';

export function registerBillRoutes(api: Api, context: ServerContext, live: LiveReadings) {
  const { db } = context;
  const openHistory = async ({ userId, params }: { userId: string; params: { id: string } }) =>
    MeterHistory.open(context, await requireMeter(db, userId, params.id, 'viewMoney'), live);

  api.get(
    '/meters/:id/bills',
    {
      schema: {
        summary: 'Bills line by line, with and without solar',
        params,
        querystring,
        response: { 200: z.array(billSchema) },
      },
    },
    async (request) => {
      const history = await openHistory(request);
      return billsOf(history, askedRange(history, request.query));
    },
  );

  api.get(
    '/meters/:id/prices',
    {
      schema: {
        summary: 'A day’s prices by time, the price now and its next change',
        params,
        querystring: dayPricesQuerySchema,
        response: { 200: dayPricesSchema },
      },
    },
    async (request) => {
      const history = await openHistory(request);
      const { currency, prices, today } = history;
      const day = request.query.date ? dayOf(request.query.date) : today;
      if (currency === null || (prices.hasEnded && day >= today)) {
        throw new ApiError('not_found', 'This meter has no tariff');
      }
      return dayPricesOf(history, day);
    },
  );

  api.post(
    '/meters/:id/tariff/preview',
    {
      config: { writesNothing: true },
      schema: {
        summary: 'What a change of tariff would do, without saving it',
        params,
        body: tariffInputSchema,
        response: { 200: tariffPreviewSchema },
      },
    },
    async (request) => previewChange(db, await openHistory(request), request.body),
  );

  api.post(
    '/meters/:id/what-if',
    {
      config: { writesNothing: true },
      schema: {
        summary: 'Past bills with another plan, a battery or more panels',
        params,
        body: whatIfInputSchema,
        response: { 200: whatIfSchema },
      },
    },
    async (request) => whatIf(db, await openHistory(request), request.body),
  );

  api.get(
    '/meters/:id/paper-bills',
    {
      schema: {
        summary: 'The paper bills entered, each held against the computed bill',
        params,
        querystring,
        response: { 200: z.array(paperBillSchema) },
      },
    },
    async (request) => {
      const history = await openHistory(request);
      const papers: PaperBill[] = [];
      for (const row of await papersIn(db, history.meter.id, askedRange(history, request.query))) {
        papers.push(await describePaper(history, row));
        if (isTurnOver()) await nextTurn();
      }
      return papers;
    },
  );

  api.put(
    '/meters/:id/paper-bills',
    {
      schema: {
        summary: 'Enter a paper bill’s kWh and total, or the bank or credit that it shows',
        params,
        body: paperBillInputSchema,
        response: { 200: paperBillSchema },
      },
    },
    async (request) => {
      const { userId, params, body } = request;
      const prices = await pricesOf(db, await requireMeter(db, userId, params.id, 'manage'));
      if (prices.currency === null) throw new ApiError('conflict', 'Set a tariff first');
      const field = Number(body.bankedKWh) ? 'bankedKWh' : Number(body.credit) ? 'credit' : null;
      if (field && prices.firstCarryDay === Infinity) {
        throw new ApiError(
          'invalid_input',
          `${field}: this tariff carries nothing from bill to bill`,
        );
      }
      const row = await db.transaction().execute(async (tx) => {
        await requireMeter(tx, userId, params.id, 'manage');
        return savePaper(tx, params.id, body);
      });
      return describePaper(await openHistory(request), row);
    },
  );

  api.delete(
    '/meters/:id/paper-bills/:from',
    {
      schema: {
        summary: 'Remove a paper bill',
        params: paperBillParamsSchema,
        response: { 204: z.null() },
      },
    },
    async ({ userId, params: { id, from } }, reply) => {
      await db.transaction().execute(async (tx) => {
        await requireMeter(tx, userId, id, 'manage');
        await removePaper(tx, id, from);
      });
      return reply.code(204).send(null);
    },
  );
}
