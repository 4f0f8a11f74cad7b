import { passwordChangeSchema, userPatchSchema, userSchema } from '@smart-meter/core/api/account';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import type { Limits } from '../http/limits';
import { requirePassword, setPassword } from './password-change';
import { changeUser, readUser, toUser } from './users';

export function registerAccountRoutes(api: Api, context: ServerContext, limits: Limits) {
  const { db } = context;
  const response = { 200: userSchema };
  const noContent = { 204: z.null() };

  api.get('/me', { schema: { summary: 'Read your account', response } }, async ({ userId }) =>
    toUser(await readUser(db, userId)),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change your account', body: userPatchSchema, response } },
    async ({ userId, body }) => {
      if (Object.keys(body).length > 0) {
        await changeUser(db, userId, body);
      }
      return toUser(await readUser(db, userId));
    },
  );

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change your password, and sign out your other devices',
        body: passwordChangeSchema,
        response: noContent,
      },
    },
    async (request, reply) => {
      const { currentPassword, newPassword } = request.body;
      await requirePassword(db, limits, request, currentPassword);
      await setPassword(context, request.userId, newPassword, request);
      return reply.code(204).send(null);
    },
  );
}
