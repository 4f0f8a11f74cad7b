import { knownEmailSchema, passwordSchema } from '@smart-meter/core/api/account';
import type { FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import type { AuthParts } from './auth';
import {
  CONFIRM_PATH,
  confirmAddress,
  findLink,
  mailLink,
  RESET_PATH,
  resetPassword,
} from './mail-links';
import type { Problems } from './pages/fields';
import * as pages from './pages/link-pages';
import {
  FORM_TYPE,
  pageErrors,
  pageResponse,
  refusalOf,
  sendPage,
  typedText,
} from './pages/replies';
import { TEXTS } from './pages/texts';
import { signIn } from './sign-in';
import type { LinkPurpose, MailLinkRow } from './tables';
import { findUserByEmail, readUser } from './users';

const route = pageErrors(TEXTS.cannotOpen);
const open = { security: [], response: pageResponse };

/** The pages behind mailed links. Only their forms change anything, since scanners open links. */
export function registerLinkRoutes(auth: Api, parts: AuthParts) {
  const { context, limits } = parts;
  registerForgotPage(auth, parts);

  registerLinkPage(auth, parts, {
    kind: 'reset',
    path: RESET_PATH,
    summary: 'The page of a link that resets a password',
    purposes: ['reset'],
    page: pages.resetPage,
    async submit(link, password) {
      if (!passwordSchema.safeParse(password).success) return { password: TEXTS.badPassword };
      await resetPassword(context, link, password);
    },
  });

  registerLinkPage(auth, parts, {
    kind: 'confirm',
    path: CONFIRM_PATH,
    summary: 'The page of a link that verifies or changes an address',
    purposes: ['verify', 'change'],
    page: pages.confirmPage,
    // Without the password, a customer's tap would verify an account that a stranger made.
    async submit(link, password, { raw }) {
      if (!password) return { password: TEXTS.noPassword };
      const { email } = await readUser(context.db, link.userId);
      await signIn(parts, { email, password, address: limits.addressOf(raw) });
      await confirmAddress(context, link);
    },
  });
}

interface LinkPage {
  kind: 'reset' | 'confirm';
  path: string;
  summary: string;
  purposes: LinkPurpose[];
  page(email: string, problems?: Problems): string;
  /** Gives what is wrong with the form, or nothing once the link has done its work. */
  submit(
    link: MailLinkRow,
    password: string,
    request: FastifyRequest,
  ): Promise<Problems | undefined>;
}

function registerLinkPage(auth: Api, { context }: AuthParts, definition: LinkPage) {
  const { kind, path, summary, purposes, page, submit } = definition;
  const schema = { ...open, summary, querystring: z.object({ token: typedText }) };

  async function answer(reply: FastifyReply, token: string, password?: string) {
    const link = await findLink(context, token, purposes);
    if (!link) return sendPage(reply.code(404), pages.lapsedPage(kind));
    if (link.used) return sendPage(reply, pages.usedPage(kind, link.email));
    if (password === undefined) return sendPage(reply, page(link.email));
    try {
      const problems = await submit(link, password, reply.request);
      if (problems) return await sendPage(reply.code(400), page(link.email, problems));
      return await sendPage(reply, pages.donePage(kind, link.email));
    } catch (error) {
      const { code, message } = refusalOf(error, reply);
      const isPassword = code === 'wrong_password';
      const problems = isPassword ? { password: TEXTS.confirm.wrongPassword } : { form: message };
      return sendPage(reply, page(link.email, problems));
    }
  }

  auth.get(path, { ...route, schema }, async ({ query }, reply) => answer(reply, query.token));
  const form = { consumes: FORM_TYPE, body: z.object({ password: typedText }) };
  auth.post(
    path,
    { ...route, schema: { ...schema, ...form, summary: "That page's form" } },
    ({ query, body }, reply) => answer(reply, query.token, body.password),
  );
}

function registerForgotPage(auth: Api, { context, limits, origin }: AuthParts) {
  const schema = { ...open, querystring: z.object({ back: typedText }) };
  const needsMail = {
    ...route,
    async preHandler() {
      if (!context.settings.mail) throw new ApiError('mail_off', TEXTS.forgot.askSupport);
    },
  };

  auth.get(
    pages.FORGOT_PATH,
    { ...needsMail, schema: { ...schema, summary: 'The page for a forgotten password' } },
    async ({ query }, reply) => sendPage(reply, pages.forgotPage(query.back)),
  );

  auth.post(
    pages.FORGOT_PATH,
    {
      ...needsMail,
      schema: {
        ...schema,
        summary: "That page's form; mails a link if the account exists",
        consumes: FORM_TYPE,
        body: z.object({ email: typedText }),
      },
    },
    async ({ query: { back }, body, raw }, reply) => {
      const { data: email } = knownEmailSchema.safeParse(body.email);
      if (!email) {
        const problems = { email: TEXTS.badEmail };
        return sendPage(reply.code(400), pages.forgotPage(back, body.email, problems));
      }
      try {
        limits.resetsByAddress.require(limits.addressOf(raw), 'Too many mails from this network');
        limits.resetsByEmail.require(email, 'Too many mails to this address');
      } catch (error) {
        const problems = { form: refusalOf(error, reply).message };
        return sendPage(reply, pages.forgotPage(back, body.email, problems));
      }
      const user = await findUserByEmail(context.db, body.email);
      if (user) {
        const link = { userId: user.id, email: user.email, origin: origin() };
        await mailLink(context, { ...link, purpose: 'reset' });
      }
      return sendPage(reply, pages.forgotSentPage(back, email));
    },
  );
}
