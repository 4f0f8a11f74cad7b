import { extname, resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { WEB_APP_PATH } from '@smart-meter/core/api/app-identity';
import type { Api } from './api';
import { ApiError } from './api-error';
import { protectPages } from './security-headers';

// The simulator serves its virtual radio on a loopback port of its own.
const LOOPBACK = ['http', 'ws'].flatMap((scheme) =>
  ['127.0.0.1', 'localhost'].map((host) => `${scheme}://${host}:*`),
);
const POLICY = [
  "default-src 'self' data: blob:",
  "script-src 'self'",
  "style-src 'self' 'unsafe-inline'",
  `connect-src 'self' ${LOOPBACK.join(' ')}`,
  "frame-ancestors 'none'",
].join('; ');

/** Serves the app's web build from the API's own origin, for the demo and browser tests. */
export async function serveWebApp(app: Api, folder: string) {
  app.get('/', { schema: { hide: true } }, (_request, reply) => reply.redirect(WEB_APP_PATH));
  app.get(WEB_APP_PATH.slice(0, -1), { schema: { hide: true } }, (_request, reply) =>
    reply.redirect(WEB_APP_PATH),
  );
  await app.register(
    async (web) => {
      await protectPages(web);
      web.addHook('onRequest', async (_request, reply) => {
        reply.header('content-security-policy', POLICY);
      });
      await web.register(fastifyStatic, { root: resolve(folder) });
      // A path without an extension is a screen, which the app routes by itself.
      web.setNotFoundHandler((request, reply) => {
        if (extname(request.url.replace(/\?.*/, '')))
          throw new ApiError('not_found', 'No such file');
        return reply.sendFile('index.html');
      });
    },
    { prefix: WEB_APP_PATH.slice(0, -1) },
  );
}
