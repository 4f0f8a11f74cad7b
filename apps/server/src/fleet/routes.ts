import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import { meterPageSchema, metersQuerySchema, noteSchema } from '@smart-meter/core/api/fleet';
import { meterSchema } from '@smart-meter/core/api/meters';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { listBody } from '../http/long-list';
import { listMeters } from '../meters/meter-store';
import { readMeterPage } from './meter-page';
import { readNote, writeNote } from './notes';

export function registerFleetRoutes(api: Api, { db }: ServerContext) {
  api.get(
    '/meters',
    {
      schema: {
        summary: 'List the meters that you own or share: all of them, or with a limit one page',
        querystring: metersQuerySchema,
        response: { 200: z.union([z.array(meterSchema), meterPageSchema]) },
      },
    },
    async ({ userId, query: { limit, ...query } }, reply) =>
      limit
        ? readMeterPage(db, userId, { ...query, limit })
        : listBody(reply, listMeters(db, userId)),
  );

  const response = { 200: noteSchema };
  api.get(
    '/meters/:id/note',
    { schema: { summary: 'Read your private note on a meter', params, response } },
    async (request) => ({ note: await readNote(db, request.userId, request.params.id) }),
  );

  api.put(
    '/meters/:id/note',
    {
      config: { isPrivate: true },
      schema: { summary: 'Write your private note on a meter', params, body: noteSchema, response },
    },
    async ({ userId, params: { id }, body }) => {
      await writeNote(db, userId, id, body.note);
      return body;
    },
  );
}
