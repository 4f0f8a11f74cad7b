import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  type Tariff,
  type TariffChange,
  tariffInputSchema,
  tariffParamsSchema,
  tariffPreviewSchema,
  tariffSchema,
} from '@smart-meter/core/api/tariffs';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { calendarOf } from '../energy/calendar/zone-calendar';
import { type LiveReadings, MeterHistory } from '../energy/meter-history';
import { ownedHistory } from '../energy/routes';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { ownedMeter } from '../meters/meter-store';
import type { MeterRow } from '../meters/tables';
import { previewChange } from './preview';
import { applyChange } from './tariff-change';
import {
  clearAmounts,
  deleteTariffs,
  readPriceHistory,
  setNeedsConfirmation,
  toTariffs,
  writeTariffs,
} from './tariff-store';

const response = { 200: tariffSchema };
const noContent = { 204: z.null() };

function found(tariff: Tariff | undefined) {
  if (!tariff) throw new ApiError('not_found', 'This meter has no tariff');
  return tariff;
}

export function registerTariffRoutes(api: Api, context: ServerContext, live: LiveReadings) {
  const { db, clock } = context;
  const todayAt = (meter: MeterRow) => calendarOf(meter.timezone).dayAt(clock.now());

  async function listTariffs(userId: string, meterId: string) {
    const meter = await ownedMeter(db, userId, meterId);
    return toTariffs(await readPriceHistory(db, meter.id), todayAt(meter));
  }

  const saveTariff = (userId: string, meterId: string, change: TariffChange) =>
    db.transaction().execute(async (tx) => {
      const meter = await ownedMeter(tx, userId, meterId);
      const before = await readPriceHistory(tx, meter.id);
      const { after, entry } = applyChange(before, change, meter, clock.now());
      await writeTariffs(tx, meter.id, before.rows, after.rows);
      await setNeedsConfirmation(tx, meter.id, 0);
      if (before.currency !== null && before.currency !== after.currency) {
        await clearAmounts(tx, meter.id);
      }
      return { meter, saved: toTariffs(after, todayAt(meter))[after.rows.indexOf(entry)] };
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
    (request) => listTariffs(request.userId, request.params.id),
  );

  api.get(
    '/meters/:id/tariff',
    { schema: { summary: 'The tariff in force today', params, response } },
    async (request) => {
      const tariffs = await listTariffs(request.userId, request.params.id);
      return found(tariffs.find(({ status }) => status === 'current'));
    },
  );

  api.put(
    '/meters/:id/tariff',
    { schema: { summary: 'Save a tariff', params, body: tariffInputSchema, response } },
    async (request) => {
      const { meter, saved } = await saveTariff(request.userId, request.params.id, request.body);
      await MeterHistory.rollUp(context, meter);
      return found(saved);
    },
  );

  api.post(
    '/meters/:id/tariff/preview',
    {
      schema: {
        summary: 'What this month would cost with a tariff, without saving it',
        params,
        body: tariffInputSchema,
        response: { 200: tariffPreviewSchema },
      },
    },
    async (request) =>
      previewChange(await ownedHistory(context, live, request), request.body, clock.now()),
  );

  api.post(
    '/meters/:id/tariff/confirm',
    { schema: { summary: 'Keep the previous owner’s tariff', params, response: noContent } },
    async (request, reply) => {
      await db.transaction().execute(async (tx) => {
        const meter = await ownedMeter(tx, request.userId, request.params.id);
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
        await ownedMeter(tx, userId, id);
        const { numDeletedRows } = await deleteTariffs(tx, id)
          .where('effectiveFrom', '=', effectiveFrom)
          .executeTakeFirstOrThrow();
        if (!numDeletedRows) {
          throw new ApiError('not_found', `No tariff is in effect from ${effectiveFrom}`);
        }
        if ((await readPriceHistory(tx, id)).currency === null) await clearAmounts(tx, id);
      });
      return reply.code(204).send(null);
    },
  );
}
