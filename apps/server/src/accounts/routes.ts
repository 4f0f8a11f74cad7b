import {
  emailChangeSchema,
  passwordChangeSchema,
  userPatchSchema,
  userSchema,
  type User,
} from '@smart-meter/core/api/account';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { Limits } from '../http/limits';
import { ownOrigins } from '../http/own-origins';
import { mailLink, pendingEmailOf, voidLinks } from './mail-links';
import { requirePassword, setPassword } from './password-change';
import type { Caller } from './sessions';
import { changeUser, emailTaken, findUserByEmail, readUser } from './users';

const response = { 200: userSchema };

async function readAccount(context: ServerContext, userId: string): Promise<User> {
  const user = await readUser(context.db, userId);
  return {
    id: user.id,
    authSubject: user.id,
    email: user.email,
    emailVerified: user.emailVerified === 1,
    pendingEmail: await pendingEmailOf(context, userId),
    displayName: user.displayName,
    currency: user.currency,
    alertsByMail: user.alertsByMail === 1,
    mailEnabled: context.settings.mail !== undefined,
    createdAt: new Date(user.createdAt).toISOString(),
  };
}

function requireMail({ settings }: ServerContext) {
  if (!settings.mail) throw new ApiError('mail_off', 'This server is not set up to send mail');
}

export function registerAccountRoutes(api: Api, context: ServerContext, limits: Limits) {
  const { db } = context;

  api.get('/me', { schema: { summary: 'Read your account', response } }, ({ userId }) =>
    readAccount(context, userId),
  );

  api.patch(
    '/me',
    { schema: { summary: 'Change your account', body: userPatchSchema, response } },
    async ({ userId, body }) => {
      const { alertsByMail, ...profile } = body;
      if (alertsByMail) {
        requireMail(context);
        if (!(await readUser(db, userId)).emailVerified) {
          throw new ApiError('email_unverified', 'Verify your email address first');
        }
      }
      if (Object.keys(body).length > 0) {
        const flag = alertsByMail === undefined ? undefined : alertsByMail ? 1 : 0;
        await changeUser(db, userId, { ...profile, alertsByMail: flag });
      }
      return readAccount(context, userId);
    },
  );

  api.post(
    '/me/password',
    {
      schema: {
        summary: 'Change your password, and sign out your other devices',
        body: passwordChangeSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      const { currentPassword, newPassword } = request.body;
      await requirePassword(db, limits, request, currentPassword);
      await setPassword(context, request.userId, newPassword, request);
      return reply.code(204).send(null);
    },
  );

  registerAddressRoutes(api, context, limits);
}

function registerAddressRoutes(api: Api, context: ServerContext, limits: Limits) {
  const { db, settings } = context;

  async function sendLink(caller: Caller, purpose: 'verify' | 'change', email: string) {
    const { userId } = caller;
    limits.mailsByAccount.require(userId, 'Too many mails');
    const [origin] = ownOrigins(api, settings);
    await mailLink(context, { userId, purpose, email, origin, caller });
  }

  api.post(
    '/me/email-verification',
    { schema: { summary: 'Have a link mailed that verifies your address', response } },
    async (request) => {
      requireMail(context);
      const { email, emailVerified } = await readUser(db, request.userId);
      if (!emailVerified) await sendLink(request, 'verify', email);
      return readAccount(context, request.userId);
    },
  );

  api.post(
    '/me/email-change',
    {
      schema: {
        summary: 'Have a link mailed to a new address, which takes effect when it is followed',
        body: emailChangeSchema,
        response,
      },
    },
    async (request) => {
      requireMail(context);
      const { email, password } = request.body;
      await requirePassword(db, limits, request, password);
      if (await findUserByEmail(db, email)) throw emailTaken(email);
      await sendLink(request, 'change', email);
      return readAccount(context, request.userId);
    },
  );

  api.delete(
    '/me/email-change',
    { schema: { summary: 'Keep your present address', response } },
    async ({ userId }) => {
      await voidLinks(db, userId, 'change');
      return readAccount(context, userId);
    },
  );
}
