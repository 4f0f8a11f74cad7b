import {
  correctionsSchema,
  countingSchema,
  erasurePreviewSchema,
  erasureSchema,
  periodSchema,
  setAsideSchema,
} from '@smart-meter/core/api/corrections';
import { idParamsSchema as params, idSchema } from '@smart-meter/core/api/fields';
import * as z from 'zod';
import { isoDateOf } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import type { MeterRow } from '../meters/tables';
import { erasePeriod, listErasures, previewErasure, undoErasure } from './erasures';
import { countSetAside, listSetAside } from './set-aside';

export function registerCorrectionRoutes(api: Api, { db, clock }: ServerContext) {
  const asOwner = <Reply>(
    request: { userId: string; params: { id: string } },
    change: (tx: Db, meter: MeterRow) => Promise<Reply>,
  ) =>
    db
      .transaction()
      .execute(async (tx) =>
        change(tx, await requireMeter(tx, request.userId, request.params.id, 'manage')),
      );

  api.get(
    '/meters/:id/corrections',
    {
      schema: {
        summary: 'Erased periods that can be undone, and energy that was set aside',
        params,
        response: { 200: correctionsSchema },
      },
    },
    async (request) => {
      const meter = await requireMeter(db, request.userId, request.params.id, 'view');
      const now = clock.now();
      return {
        today: isoDateOf(calendarOf(meter.timezone).dayAt(now)),
        erasures: await listErasures(db, meter, now),
        setAside: await listSetAside(db, meter, now),
      };
    },
  );

  api.get(
    '/meters/:id/erasures/preview',
    {
      schema: {
        summary: 'The energy that erasing a period would take out',
        params,
        querystring: periodSchema,
        response: { 200: erasurePreviewSchema },
      },
    },
    async (request) => {
      const meter = await requireMeter(db, request.userId, request.params.id, 'manage');
      return previewErasure(db, meter, request.query, clock.now());
    },
  );

  api.post(
    '/meters/:id/erasures',
    {
      schema: {
        summary: 'Erase a period of the history',
        params,
        body: periodSchema,
        response: { 200: erasureSchema },
      },
    },
    (request) => asOwner(request, (tx, meter) => erasePeriod(tx, meter, request.body, clock.now())),
  );

  api.delete(
    '/meters/:id/erasures/:erasureId',
    {
      schema: {
        summary: 'Bring an erased period back',
        params: params.extend({ erasureId: idSchema }),
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      const { erasureId } = request.params;
      await asOwner(request, (tx, { id }) => undoErasure(tx, id, erasureId, clock.now()));
      return reply.code(204).send(null);
    },
  );

  api.patch(
    '/meters/:id/set-aside/:stepId',
    {
      schema: {
        summary: 'Count energy that was set aside, or set it aside again',
        params: params.extend({ stepId: idSchema }),
        body: countingSchema,
        response: { 200: setAsideSchema },
      },
    },
    (request) =>
      asOwner(request, (tx, meter) =>
        countSetAside(tx, meter, request.params.stepId, request.body.counted, clock.now()),
      ),
  );
}
