import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  type TariffChange,
  tariffInputSchema,
  tariffParamsSchema,
  tariffSchema,
} from '@smart-meter/core/api/tariffs';
import * as z from 'zod';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import { MeterHistory } from '../energy/meter-history';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { listBody } from '../http/long-list';
import { requireMeter } from '../meters/guard';
import type { MeterRow } from '../meters/tables';
import { pricesOf } from '../prices/price-cache';
import { readPriceHistory, setNeedsConfirmation, writeTariffs } from '../prices/tariff-store';
import { applyChange, withEnd } from './tariff-change';
import { toTariff } from './tariff-reply';

/** Each may have 48 windows. */
const TARIFFS_PER_PIECE = 20;

const response = { 200: tariffSchema };
const noContent = { 204: z.null() };

export function registerTariffRoutes(api: Api, context: ServerContext) {
  const { db, clock } = context;
  const todayAt = (meter: MeterRow) => calendarOf(meter.timezone).dayAt(clock.now());

  async function readPrices(userId: string, meterId: string) {
    const meter = await requireMeter(db, userId, meterId, 'viewMoney');
    return { prices: await pricesOf(db, meter), today: todayAt(meter) };
  }

  const saveTariff = (userId: string, meterId: string, change: TariffChange) =>
    db.transaction().execute(async (tx) => {
      const meter = await requireMeter(tx, userId, meterId, 'manage');
      const before = await readPriceHistory(tx, meter.id);
      const { after, entry } = await applyChange(tx, before, change, meter, clock.now());
      await writeTariffs(tx, meter.id, before, after);
      await setNeedsConfirmation(tx, meter.id, 0);
      return { before, after, saved: toTariff(after, entry, todayAt(meter)) };
    });

  api.get(
    '/meters/:id/tariffs',
    {
      schema: {
        summary: 'The price history, oldest first',
        params,
        response: { 200: z.array(tariffSchema) },
      },
    },
    async (request, reply) => {
      const { prices, today } = await readPrices(request.userId, request.params.id);
      async function* pieces() {
        for (const rows of batchesOf([...prices.rows], TARIFFS_PER_PIECE)) {
          yield rows.map((row) => toTariff(prices, row, today));
        }
      }
      return listBody(reply, pieces());
    },
  );

  api.get(
    '/meters/:id/tariff',
    { schema: { summary: 'The tariff in force today', params, response } },
    async (request) => {
      const { prices, today } = await readPrices(request.userId, request.params.id);
      const row = prices.rowOn(today);
      if (!row || prices.hasEnded) throw new ApiError('not_found', 'This meter has no tariff');
      return toTariff(prices, row, today);
    },
  );

  api.put(
    '/meters/:id/tariff',
    { schema: { summary: 'Save a tariff', params, body: tariffInputSchema, response } },
    async (request) => {
      const { saved, ...change } = await saveTariff(
        request.userId,
        request.params.id,
        request.body,
      );
      await MeterHistory.rollUp(context, request.params.id, undefined, change);
      return saved;
    },
  );

  api.post(
    '/meters/:id/tariff/confirm',
    { schema: { summary: 'Keep the previous owner’s tariff', params, response: noContent } },
    async (request, reply) => {
      await db.transaction().execute(async (tx) => {
        const meter = await requireMeter(tx, request.userId, request.params.id, 'manage');
        await setNeedsConfirmation(tx, meter.id, 0);
      });
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/meters/:id/tariffs/:effectiveFrom',
    {
      schema: {
        summary: 'Remove an entry of the price history',
        params: tariffParamsSchema,
        response: noContent,
      },
    },
    async ({ userId, params: { id, effectiveFrom } }, reply) => {
      await db.transaction().execute(async (tx) => {
        await requireMeter(tx, userId, id, 'manage');
        const before = await readPriceHistory(tx, id);
        const kept = before.rows.filter((row) => row.effectiveFrom !== effectiveFrom);
        if (kept.length === before.rows.length) {
          throw new ApiError('not_found', `No tariff is in effect from ${effectiveFrom}`);
        }
        await writeTariffs(tx, id, before, withEnd(before.withRows(kept), before.endDay));
      });
      return reply.code(204).send(null);
    },
  );
}
