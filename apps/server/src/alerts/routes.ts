import {
  alertEventSchema,
  alertEventsQuerySchema,
  alertRuleChangeSchema,
  alertRuleSchema,
  deviceTokenSchema,
  markReadSchema,
  newAlertRuleSchema,
} from '@smart-meter/core/api/alerts';
import { idParamsSchema } from '@smart-meter/core/api/fields';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { listBody } from '../http/long-list';
import { registerDevice, unregisterDevice } from './device-tokens';
import { listEvents, markRead } from './event-store';
import { addRule, changeRule, listRules, readRule, removeRule } from './rule-store';
import { registerAlertSettingsRoutes } from './settings-routes';

const params = idParamsSchema;
const oneRule = { 200: alertRuleSchema };
const noContent = { 204: z.undefined() };

export function registerAlertRoutes(api: Api, context: ServerContext) {
  const { db } = context;
  registerAlertSettingsRoutes(api, context);

  api.get(
    '/alert-rules',
    { schema: { summary: 'List alert rules', response: { 200: z.array(alertRuleSchema) } } },
    ({ userId }, reply) => listBody(reply, listRules(db, userId)),
  );

  api.post(
    '/alert-rules',
    {
      schema: {
        summary: 'Add an alert rule',
        body: newAlertRuleSchema,
        response: { 201: alertRuleSchema },
      },
    },
    async (request, reply) =>
      reply.code(201).send(await addRule(context, request.userId, request.body)),
  );

  api.get(
    '/alert-rules/:id',
    { schema: { summary: 'Read an alert rule', params, response: oneRule } },
    (request) => readRule(db, request.userId, request.params.id),
  );

  api.patch(
    '/alert-rules/:id',
    {
      schema: {
        summary: 'Change an alert rule',
        params,
        body: alertRuleChangeSchema,
        response: oneRule,
      },
    },
    (request) => changeRule(context, request.userId, request.params.id, request.body),
  );

  api.delete(
    '/alert-rules/:id',
    { schema: { summary: 'Delete an alert rule; its events stay', params, response: noContent } },
    async (request, reply) => {
      await removeRule(context, request.userId, request.params.id);
      return reply.code(204).send();
    },
  );

  api.get(
    '/alert-events',
    {
      schema: {
        summary: 'List alert events, newest first',
        querystring: alertEventsQuerySchema,
        response: { 200: z.array(alertEventSchema) },
      },
    },
    (request) => listEvents(db, request.userId, request.query.limit),
  );

  api.post(
    '/alert-events/read',
    { schema: { summary: 'Mark alert events as read', body: markReadSchema, response: noContent } },
    async (request, reply) => {
      await markRead(db, request.userId, request.body.ids);
      return reply.code(204).send();
    },
  );

  api.put(
    '/device-tokens',
    {
      schema: { summary: 'Register an installation', body: deviceTokenSchema, response: noContent },
    },
    async (request, reply) => {
      await registerDevice(context, request.userId, request.body);
      return reply.code(204).send();
    },
  );

  api.delete(
    '/device-tokens/:token',
    {
      schema: {
        summary: 'Unregister an installation',
        params: deviceTokenSchema.pick({ token: true }),
        response: noContent,
      },
    },
    async (request, reply) => {
      await unregisterDevice(db, request.userId, request.params.token);
      return reply.code(204).send();
    },
  );
}
