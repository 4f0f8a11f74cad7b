import { passwordChangeSchema, userPatchSchema, userSchema } from '@smart-meter/core/api/account';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { Limits } from '../http/limits';
import { passwordMatches } from './passwords';
import { deleteUser, setPassword, toUser } from './users';

export function registerAccountRoutes(api: Api, context: ServerContext, limits: Limits) {
  const { db } = context;
  const response = { 200: userSchema };
  const noContent = { 204: z.null() };

  const readUser = (id: string) =>
    db
      .selectFrom('users')
      .selectAll()
      .where('id', '=', id)
      .executeTakeFirstOrThrow(() => new ApiError('unauthorized', 'This account was deleted'));

  api.get('/me', { schema: { summary: 'Read your account', response } }, async ({ userId }) =>
    toUser(await readUser(userId)),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change your account', body: userPatchSchema, response } },
    async ({ userId, body }) => {
      if (Object.keys(body).length > 0) {
        await db.updateTable('users').set(body).where('id', '=', userId).execute();
      }
      return toUser(await readUser(userId));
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
    async ({ userId, sessionId, body }, reply) => {
      const { email, passwordHash } = await readUser(userId);
      await limits.wrongPasswordsByEmail.attempt(email, 'Too many wrong passwords', async () => {
        if (await passwordMatches(passwordHash, body.currentPassword)) return;
        throw new ApiError('wrong_password', 'The current password is wrong');
      });
      await setPassword(context, userId, body.newPassword, sessionId);
      return reply.code(204).send(null);
    },
  );

  api.delete(
    '/me',
    {
      schema: { summary: 'Delete your account and all its data', response: noContent },
      config: { endsAccount: true },
    },
    async ({ userId }, reply) => {
      await deleteUser(context, userId);
      return reply.code(204).send(null);
    },
  );
}
