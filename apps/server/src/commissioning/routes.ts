import {
  commissioningInputSchema,
  commissioningRecordSchema,
  recordParamsSchema,
} from '@smart-meter/core/api/commissioning';
import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { reportResponse, sendReport } from '../http/report-page';
import { requireMeter } from '../meters/guard';
import { reportOfRecord } from './record-report';
import { findRecord, listRecords, saveRecord } from './records';

export function registerCommissioningRoutes(api: Api, context: ServerContext) {
  const { db } = context;

  api.get(
    '/meters/:id/commissioning',
    {
      schema: {
        summary: 'The commissioning records, newest first',
        params,
        response: { 200: z.array(commissioningRecordSchema) },
      },
    },
    async ({ userId, params: { id } }) => {
      await requireMeter(db, userId, id, 'view');
      return listRecords(db, id);
    },
  );

  api.post(
    '/meters/:id/commissioning',
    {
      schema: {
        summary: 'Record a check of the installation',
        params,
        body: commissioningInputSchema,
        response: { 200: commissioningRecordSchema },
      },
    },
    ({ userId, params: { id }, body }) => saveRecord(context, userId, id, body),
  );

  api.get(
    '/meters/:id/commissioning/:recordId/page',
    {
      schema: {
        summary: 'A commissioning record as one HTML page',
        params: recordParamsSchema,
        response: reportResponse,
      },
    },
    async ({ userId, params: { id, recordId } }, reply) => {
      const meter = await requireMeter(db, userId, id, 'view');
      return sendReport(reply, reportOfRecord(await findRecord(db, id, recordId), meter));
    },
  );
}
