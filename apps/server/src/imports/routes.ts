import { idParamsSchema } from '@smart-meter/core/api/fields';
import {
  importAnswersSchema,
  importParamsSchema as params,
  importPreviewSchema,
  importQuerySchema,
  importSchema,
  MAX_IMPORT_BYTES,
} from '@smart-meter/core/api/imports';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { readFileBody } from '../http/file-bodies';
import { requireMeter } from '../meters/guard';
import { findImport, importsOf, toImport } from './import-store';
import { applyImport, previewImport, removeImport, startImport } from './imports';
import { limitReading } from '../http/reading-limit';

const ALL = '/meters/:id/imports';
const ONE = `${ALL}/:importId`;

export function registerImportRoutes(api: Api, context: ServerContext) {
  const { db } = context;
  const inTurn = limitReading();

  api.post(
    ALL,
    {
      config: { takesFile: true },
      schema: {
        summary: 'Reads a file of past energy, sent as the body. The history does not change',
        params: idParamsSchema,
        querystring: importQuerySchema,
        response: { 200: importPreviewSchema },
      },
    },
    async (request) => {
      const { userId, params, query } = request;
      const meter = await requireMeter(db, userId, params.id, 'manage');
      return inTurn(userId, async () =>
        startImport(context, meter, await readFileBody(request, MAX_IMPORT_BYTES), query),
      );
    },
  );

  api.post(
    `${ONE}/preview`,
    {
      config: { writesNothing: true },
      schema: {
        summary: 'Reads the file again, with answers to its questions',
        params,
        body: importAnswersSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async ({ userId, params: { id, importId }, body }) => {
      const meter = await requireMeter(db, userId, id, 'manage');
      return inTurn(userId, () => previewImport(context, meter, importId, body));
    },
  );

  api.post(
    `${ONE}/apply`,
    {
      schema: {
        summary: 'Adds the file to the history, all or nothing',
        params,
        body: importAnswersSchema,
        response: { 200: importSchema },
      },
    },
    async ({ userId, params: { id, importId }, body }) => {
      const meter = await requireMeter(db, userId, id, 'manage');
      return inTurn(userId, () => applyImport(context, meter, importId, body));
    },
  );

  api.get(
    ALL,
    {
      schema: {
        summary: 'The files in the history, newest first',
        params: idParamsSchema,
        response: { 200: z.array(importSchema) },
      },
    },
    async ({ userId, params: { id } }) => {
      await requireMeter(db, userId, id, 'view');
      const applied = importsOf(db, id).where('appliedAt', 'is not', null);
      return (await applied.orderBy('appliedAt', 'desc').execute()).map(toImport);
    },
  );

  api.get(
    ONE,
    {
      schema: { summary: 'One import, with its progress', params, response: { 200: importSchema } },
    },
    async ({ userId, params: { id, importId } }) => {
      await requireMeter(db, userId, id, 'view');
      return toImport(await findImport(context, id, importId));
    },
  );

  api.delete(
    ONE,
    { schema: { summary: 'Takes an import out again', params, response: { 204: z.null() } } },
    async ({ userId, params: { id, importId } }, reply) => {
      await removeImport(context, await requireMeter(db, userId, id, 'manage'), importId);
      return reply.code(204).send(null);
    },
  );
}
