import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  answerSchema,
  findingParamsSchema,
  findingPatchSchema,
  findingSchema,
  findingsQuerySchema,
  healthSchema,
} from '@smart-meter/core/api/health';
import { solarPerformanceSchema } from '@smart-meter/core/api/solar';
import * as z from 'zod';
import type { ServerContext } from '../context';
import { MeterHistory, type LiveReadings } from '../energy/meter-history';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { requireMeter } from '../meters/guard';
import { columnsOfPatch } from '../meters/meter-patch';
import { announceChange, changeMeter } from '../meters/meter-store';
import { announceHealth } from './announce';
import { describeFindings, describeHealth } from './finding-views';
import { findingsOf, openHealth, toRecord } from './health-store';
import { reviseHealth } from './hooks';
import { solarPerformanceOf } from './solar-performance';

export function registerHealthRoutes(api: Api, context: ServerContext, live: LiveReadings) {
  const { db, clock } = context;

  api.get(
    '/meters/:id/findings',
    {
      schema: {
        summary: 'What is or was wrong at a site, newest first',
        params,
        querystring: findingsQuerySchema,
        response: { 200: z.array(findingSchema) },
      },
    },
    async (request) => {
      const meter = await requireMeter(db, request.userId, request.params.id, 'view');
      const newestFirst = findingsOf(db, meter.id).orderBy('fromMs', 'desc').orderBy('id');
      const ended = newestFirst
        .clearSelect()
        .select('id')
        .where('toMs', 'is not', null)
        .limit(request.query.limit);
      const rows = await newestFirst
        .where((row) => row.or([row('toMs', 'is', null), row('id', 'in', ended)]))
        .execute();
      return describeFindings(context, live, meter, rows.map(toRecord));
    },
  );

  api.patch(
    '/meters/:id/findings/:findingId',
    {
      schema: {
        summary: 'Dismiss a finding, or say that it was mistaken',
        params: findingParamsSchema,
        body: findingPatchSchema,
        response: { 200: findingSchema },
      },
    },
    async ({ userId, params: { id, findingId }, body: { dismissed, mistaken } }) => {
      const { meter, record } = await db.transaction().execute(async (tx) => {
        const meter = await requireMeter(tx, userId, id, mistaken ? 'manage' : 'install');
        const row = await findingsOf(tx, id).where('id', '=', findingId).executeTakeFirst();
        if (!row) throw new ApiError('not_found', 'No such finding');
        const now = clock.now();
        const { health } = await reviseHealth(tx, meter, now, (each) => {
          const record = each.include(row);
          record.dismissed = dismissed ?? record.dismissed;
          if (mistaken) each.callMistaken(record, now);
        });
        return { meter, record: health.include(row) };
      });
      const [finding] = await describeFindings(context, live, meter, [record]);
      return finding;
    },
  );

  api.get(
    '/meters/:id/health',
    {
      schema: {
        summary: 'Each check of a site, its open findings and questions',
        params,
        response: { 200: healthSchema },
      },
    },
    async (request) => {
      const meter = await requireMeter(db, request.userId, request.params.id, 'view');
      return describeHealth(context, live, meter, await openHealth(db, meter, clock.now()));
    },
  );

  api.post(
    '/meters/:id/health/answers',
    {
      schema: {
        summary: 'Answer a question about a site',
        params,
        body: answerSchema,
        response: { 200: healthSchema },
      },
    },
    async ({ userId, params: { id }, body: { question, answer } }) => {
      const { meter, health, news } = await db.transaction().execute(async (tx) => {
        const meter = await requireMeter(tx, userId, id, 'install');
        const now = clock.now();
        if (question === 'panels_producing') {
          return {
            meter,
            ...(await reviseHealth(tx, meter, now, (each) => each.answerPanels(answer, now))),
          };
        }
        const patch = question === 'battery' ? { battery: answer } : { unmeteredSolar: answer };
        Object.assign(meter, await changeMeter(tx, id, columnsOfPatch(meter, patch)));
        return { meter, ...(await reviseHealth(tx, meter, now)) };
      });
      announceChange(context, meter);
      await announceHealth(context, news);
      return describeHealth(context, live, meter, health);
    },
  );

  api.get(
    '/meters/:id/solar',
    {
      schema: {
        summary: 'Yield, today against a clear day, and the verdict on lasting loss',
        params,
        response: { 200: solarPerformanceSchema },
      },
    },
    async (request) => {
      const meter = await requireMeter(db, request.userId, request.params.id, 'view');
      const history = await MeterHistory.open(context, meter, live);
      if (!history.hasSolar)
        throw new ApiError('invalid_input', 'This meter does not measure solar');
      return solarPerformanceOf(history, await openHealth(db, meter, clock.now()));
    },
  );
}
