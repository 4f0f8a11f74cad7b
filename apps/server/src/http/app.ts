import { readFileSync } from 'node:fs';
import { createServer as createHttpServer, type RequestListener } from 'node:http';
import { createServer as createHttpsServer } from 'node:https';
import cors from '@fastify/cors';
import { SECOND_MS } from '@smart-meter/core/clock';
import Fastify, { LogController, type FastifyBaseLogger } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import * as z from 'zod';
import type { ServerContext } from '../context';
import type { Settings } from '../settings';
import type { Api } from './api';
import { ApiError, parseInput } from './api-error';
import { refuseConnection, sendError } from './errors';
import { acceptFiles, FILE_TIME_MS, limitBodyTime } from './file-bodies';
import { registerHealthCheck } from './health-check';
import { MAX_BODY_BYTES } from './limits';
import { observeRequests } from './metrics';
import { isTooDeep, MAX_DEPTH } from './nesting';
import { publishOpenApi } from './openapi';
import { addSecurityHeaders } from './security-headers';

/** Is shown each reply with its schema. Production trusts the types, and spends no time on it. */
export type ReplyCheck = (schema: z.ZodType, body: unknown) => void;

export async function createApp(context: ServerContext, checkReply?: ReplyCheck): Promise<Api> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    // Its own lines would hold query strings, and a child logger for each request is not free.
    logController: new LogController({ disableRequestLogging: true }),
    childLoggerFactory: (log) => log,
    serverFactory: (handler) => createListener(context.settings, handler),
    bodyLimit: MAX_BODY_BYTES,
    routerOptions: { maxParamLength: 512 },
    frameworkErrors: sendError,
    clientErrorHandler: refuseConnection,
    return503OnClosing: false,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
    try {
      return { value: parseInput(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  app.setSerializerCompiler<z.ZodType>(({ schema }) => (body) => {
    checkReply?.(schema, body);
    return JSON.stringify(body);
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No such route');
  });
  acceptJson(app);
  acceptFiles(app);
  app.server.on('request', limitBodyTime);
  refuseUnknownQueries(app);
  observeRequests(app, context);

  addSecurityHeaders(app);
  const webOrigins = context.settings.redirectUris
    .filter((uri) => /^https?:/.test(uri))
    .map((uri) => new URL(uri).origin);
  if (webOrigins.length > 0) {
    await app.register(cors, { origin: webOrigins, methods: 'GET,POST,PUT,PATCH,DELETE' });
  }
  await publishOpenApi(app);
  registerHealthCheck(app, context);
  return app;
}

function createListener({ tls }: Settings, handler: RequestListener) {
  const limits = {
    headersTimeout: 10 * SECOND_MS,
    requestTimeout: FILE_TIME_MS,
    connectionsCheckingInterval: 2 * SECOND_MS,
    // Longer than the 60 s for which proxies keep an idle connection.
    keepAliveTimeout: 72 * SECOND_MS,
  };
  if (!tls) return createHttpServer(limits, handler);
  try {
    const [cert, key] = [tls.certFile, tls.keyFile].map((file) => readFileSync(file));
    return createHttpsServer({ ...limits, cert, key, handshakeTimeout: 10 * SECOND_MS }, handler);
  } catch (cause) {
    throw new Error(`TLS_CERT_FILE, TLS_KEY_FILE: ${(cause as Error).message}`, { cause });
  }
}

/** A filter that a route does not have must not look as if it had worked. Open routes differ. */
function refuseUnknownQueries(app: Api) {
  const noFields = z.strictObject({});
  app.addHook('onRoute', ({ schema }) => {
    if (schema && !schema.hide && !schema.security) schema.querystring ??= noFields;
  });
}

function acceptJson(app: Api) {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Clients that always send this type also send it on calls that have no body.
      if (text === '') return done(null, undefined);
      if (!isTooDeep(Buffer.from(text))) return parseJson(request, text, done);
      done(
        new ApiError('invalid_input', `A request body may nest at most ${MAX_DEPTH} levels deep`),
      );
    },
  );
}
