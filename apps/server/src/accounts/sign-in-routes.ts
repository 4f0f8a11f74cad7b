import {
  emailSchema,
  knownEmailSchema,
  OAUTH_CLIENT_ID,
  passwordSchema,
} from '@smart-meter/core/api/account';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import { ApiError } from '../http/api-error';
import { toApiError } from '../http/errors';
import type { AuthParts } from './auth';
import { formPage, type Problems } from './pages/form-page';
import { noticePage, pagePolicy } from './pages/layout';
import { TEXTS } from './pages/texts';
import { passwordStampOf } from './passwords';
import { digestOf, randomSecret } from './secrets';
import { signIn, signUp } from './sign-in';

const querySchema = z.object({
  client_id: z.literal(OAUTH_CLIENT_ID),
  redirect_uri: z.string(),
  response_type: z.literal('code'),
  code_challenge: z.string().regex(/^[\w-]{43}$/, 'expected a SHA-256 digest in base64url'),
  code_challenge_method: z.literal('S256'),
  state: z
    .string()
    .regex(/^[ -~]{0,512}$/)
    .default(''),
  screen: z.enum(['sign-in', 'sign-up']).default('sign-in'),
});
type Query = z.infer<typeof querySchema>;

const typed = z.string().default('');
const formSchema = z.object({ email: typed, password: typed, csrf: typed });
type Form = z.infer<typeof formSchema>;

export function registerSignInRoutes(auth: Api, parts: AuthParts) {
  const { context, limits, codeGrant } = parts;
  const secure = Boolean(context.settings.tls ?? context.settings.trustedProxies[0]);
  // The prefix stops a sibling domain from planting the cookie.
  const csrfCookie = secure ? '__Host-csrf' : 'csrf';

  const sendPage = (reply: FastifyReply, html: string) =>
    reply
      .type('text/html; charset=utf-8')
      .header('content-security-policy', pagePolicy(codeGrant.redirectUris()))
      .send(html);

  function sendForm(reply: FastifyReply, query: Query, email = '', problems: Problems = {}) {
    const csrf = reply.request.cookies[csrfCookie] || randomSecret();
    reply.setCookie(csrfCookie, csrf, { path: '/', httpOnly: true, sameSite: 'lax', secure });
    return sendPage(reply, formPage({ query, csrf, email, problems }));
  }

  const route = {
    // A request that the app would never make is answered here, and never redirected.
    errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
      const { status, message } = toApiError(error, request);
      void sendPage(reply.code(status), noticePage(message));
    },
  };
  const redirect_uri = z
    .string()
    .refine((uri) => codeGrant.redirectUris().includes(uri), 'not registered with this server');
  const page = { content: { 'text/html': { schema: z.string() } } };
  const response = { 200: page, 303: z.undefined(), '4xx': page };
  const schema = { security: [], querystring: querySchema.extend({ redirect_uri }), response };

  auth.get(
    '/auth/authorize',
    { ...route, schema: { ...schema, summary: 'The sign-in or sign-up page' } },
    async ({ query }, reply) => sendForm(reply, query),
  );

  auth.post(
    '/auth/authorize',
    {
      ...route,
      schema: {
        ...schema,
        summary: "That page's form; redirects to the app with a code",
        consumes: ['application/x-www-form-urlencoded'],
        body: formSchema,
      },
    },
    async ({ query, body, cookies, raw }, reply) => {
      const refuse = (status: number, problems: Problems) =>
        sendForm(reply.code(status), query, body.email, problems);

      if (!body.csrf || digestOf(body.csrf) !== digestOf(cookies[csrfCookie] ?? '')) {
        return refuse(403, { form: TEXTS.staleForm });
      }
      const problems = problemsOf(body, query);
      if (problems.email || problems.password) return refuse(400, problems);

      try {
        const user = await (query.screen === 'sign-up' ? signUp : signIn)(parts, {
          email: body.email,
          password: body.password,
          address: limits.addressOf(raw),
        });
        const signedIn = { id: user.id, passwordStamp: passwordStampOf(user) };
        return await reply.redirect(await codeGrant.authorize(query, signedIn), 303);
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
        const isTaken = error.code === 'email_taken';
        return refuse(
          error.status,
          isTaken ? { email: TEXTS.emailTaken } : { form: error.message },
        );
      }
    },
  );
}

function problemsOf({ email, password }: Form, { screen }: Query): Problems {
  const problems: Problems = {};
  const addressSchema = screen === 'sign-up' ? emailSchema : knownEmailSchema;
  if (!addressSchema.safeParse(email).success) problems.email = TEXTS.badEmail;
  if (screen === 'sign-up' && !passwordSchema.safeParse(password).success) {
    problems.password = TEXTS.badPassword;
  } else if (!password) problems.password = TEXTS.noPassword;
  return problems;
}
