import {
  emailSchema,
  knownEmailSchema,
  OAUTH_CLIENT_ID,
  passwordSchema,
} from '@smart-meter/core/api/account';
import type { FastifyReply } from 'fastify';
import * as z from 'zod';
import type { Api } from '../http/api';
import type { AuthParts } from './auth';
import type { Problems } from './pages/fields';
import { formPage } from './pages/form-page';
import {
  FORM_TYPE,
  pageErrors,
  pageResponse,
  refusalOf,
  sendPage,
  typedText,
} from './pages/replies';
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

const formSchema = z.object({ email: typedText, password: typedText, csrf: typedText });
type Form = z.infer<typeof formSchema>;

export function registerSignInRoutes(auth: Api, parts: AuthParts) {
  const { context, limits, codeGrant } = parts;
  const secure = Boolean(context.settings.tls ?? context.settings.trustedProxies[0]);
  // The prefix stops a sibling domain from planting the cookie.
  const csrfCookie = secure ? '__Host-csrf' : 'csrf';

  function sendForm(reply: FastifyReply, query: Query, email = '', problems: Problems = {}) {
    const csrf = reply.request.cookies[csrfCookie] || randomSecret();
    reply.setCookie(csrfCookie, csrf, { path: '/', httpOnly: true, sameSite: 'lax', secure });
    const page = formPage({
      query,
      csrf,
      email,
      problems,
      sendsMail: Boolean(context.settings.mail),
    });
    return sendPage(reply, page, codeGrant.redirectUris());
  }

  const route = pageErrors(TEXTS.cannotStart);
  const redirect_uri = z
    .string()
    .refine((uri) => codeGrant.redirectUris().includes(uri), 'not registered with this server');
  const response = { ...pageResponse, 303: z.undefined() };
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
        consumes: FORM_TYPE,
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
        const { code, message } = refusalOf(error, reply);
        const problems = code === 'email_taken' ? { email: TEXTS.emailTaken } : { form: message };
        return sendForm(reply, query, body.email, problems);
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
