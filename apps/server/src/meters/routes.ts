import { replacementSchema } from '@smart-meter/core/api/corrections';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  addedMeterSchema,
  addMeterSchema,
  claimRequestSchema,
  claimSchema,
  meterPatchSchema,
  meterSchema,
  permissionToChange,
} from '@smart-meter/core/api/meters';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import type { Limits } from '../http/limits';
import { addMeter, issueNonce } from './claims';
import { requireMeter } from './guard';
import { runHooks } from './hooks';
import { columnsOfPatch } from './meter-patch';
import { announceChange, changeMeter, reconfigureMeter, toMeter } from './meter-store';
import { deleteMeter } from './ownership';
import { replaceMeter } from './replacement';
import { knownTimezoneSchema } from './timezone';

const response = { 200: meterSchema };

export function registerMeterRoutes(api: Api, context: ServerContext, limits: Limits) {
  const { db, clock } = context;

  api.get(
    '/meters/:id',
    { schema: { summary: 'Read a meter', params, response } },
    async (request) => {
      const meter = await requireMeter(db, request.userId, request.params.id, 'view');
      return toMeter(meter, meter.role);
    },
  );

  const patchSchema = meterPatchSchema.extend({ timezone: knownTimezoneSchema.optional() });
  api.patch(
    '/meters/:id',
    { schema: { summary: 'Change a meter', params, body: patchSchema, response } },
    async (request) => {
      const changed = await db.transaction().execute(async (tx) => {
        const permission = permissionToChange(Object.keys(request.body));
        const meter = await requireMeter(tx, request.userId, request.params.id, permission);
        const columns = columnsOfPatch(meter, request.body);
        if (Object.keys(columns).length === 0) return meter;
        const row = await reconfigureMeter(tx, meter, columns);
        if (row.timezone !== meter.timezone) {
          await runHooks(context, 'zoneChanged', tx, row, clock.now());
        }
        await runHooks(context, 'patched', tx, row, clock.now());
        return { ...row, role: meter.role };
      });
      announceChange(context, changed);
      return toMeter(changed, changed.role);
    },
  );

  api.delete(
    '/meters/:id',
    { schema: { summary: 'Delete a meter', params, response: { 204: z.null() } } },
    async (request, reply) => {
      await deleteMeter(context, request.userId, request.params.id);
      return reply.code(204).send(null);
    },
  );

  api.post(
    '/meters/:id/history/restart',
    { schema: { summary: 'Erase the history and start it again from now', params, response } },
    async (request) => {
      const restarted = await db.transaction().execute(async (tx) => {
        const { id } = await requireMeter(tx, request.userId, request.params.id, 'manage');
        const meter = await changeMeter(tx, id, { createdAt: clock.now() });
        await runHooks(context, 'historyRestarted', tx, meter, meter.createdAt);
        return meter;
      });
      announceChange(context, restarted);
      return toMeter(restarted, 'owner');
    },
  );

  api.post(
    '/meters/:id/replace',
    {
      schema: {
        summary: 'Put a newly added meter in this one’s place, keeping the site',
        params,
        body: replacementSchema,
        response,
      },
    },
    async ({ userId, params: { id }, body }) =>
      toMeter(await replaceMeter(context, userId, id, body.withMeterId), 'owner'),
  );

  registerOwnershipRoutes(api, context, limits);
}

function registerOwnershipRoutes(api: Api, context: ServerContext, limits: Limits) {
  api.post(
    '/claims',
    {
      schema: {
        summary: 'Get a nonce for a meter to prove over Bluetooth',
        body: claimRequestSchema,
        response: { 200: claimSchema },
      },
    },
    async ({ userId, body }) => {
      limits.claimsByAccount.require(userId, 'Too many claims');
      return { nonce: await issueNonce(context, userId, body.serial) };
    },
  );

  api.post(
    '/meters',
    {
      schema: {
        summary: 'Add a meter by its proof, and get the grant that unlocks its Wi-Fi setup',
        body: addMeterSchema.extend({ timezone: knownTimezoneSchema.optional() }),
        response: { 200: addedMeterSchema },
      },
    },
    ({ userId, body }) => addMeter(context, userId, body),
  );
}
