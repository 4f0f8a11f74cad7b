import { idParamsSchema as params } from '@smart-meter/core/api/fields';
import {
  handoverAnswerSchema,
  handoverSchema,
  issuedCodeSchema,
  openTransferSchema,
  transferOptionsSchema,
} from '@smart-meter/core/api/sharing';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { requireMeter } from '../meters/guard';
import { answerHandover, dismissHandover, listHandovers } from './handovers';
import { offerTransfer, openTransferOf, withdrawTransfer } from './transfers';

const noContent = { 204: z.null() };

export function registerHandoverRoutes(api: Api, context: ServerContext) {
  const { db } = context;

  api.post(
    '/meters/:id/transfer',
    {
      schema: {
        summary: 'Make a transfer code, in place of the last; the body may be left out',
        params,
        body: z.preprocess((body) => body ?? {}, transferOptionsSchema),
        response: { 200: issuedCodeSchema },
      },
      config: { isPrivate: true },
    },
    (request) => offerTransfer(context, request, request.params.id, request.body),
  );

  api.get(
    '/meters/:id/transfer',
    {
      schema: {
        summary: 'Read the terms of the outstanding transfer code, or null',
        params,
        response: { 200: openTransferSchema.nullable() },
      },
    },
    async (request) => {
      const { id } = await requireMeter(db, request.userId, request.params.id, 'manage');
      return openTransferOf(context, id);
    },
  );

  api.delete(
    '/meters/:id/transfer',
    {
      schema: { summary: 'Withdraw the transfer code', params, response: noContent },
      config: { isPrivate: true },
    },
    async (request, reply) => {
      await withdrawTransfer(context, request.userId, request.params.id);
      return reply.code(204).send(null);
    },
  );

  api.get(
    '/handovers',
    {
      schema: {
        summary: 'List the meters that you handed over, and the requests that await your answer',
        response: { 200: z.array(handoverSchema) },
      },
    },
    ({ userId }) => listHandovers(context, userId),
  );

  api.post(
    '/handovers/:id/answer',
    {
      schema: {
        summary: 'Let the giver stay as installer, or decline',
        params,
        body: handoverAnswerSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      await answerHandover(context, request.userId, request.params.id, request.body.keepInstaller);
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/handovers/:id',
    { schema: { summary: 'Take a handover off your list', params, response: noContent } },
    async (request, reply) => {
      await dismissHandover(db, request.userId, request.params.id);
      return reply.code(204).send(null);
    },
  );
}
