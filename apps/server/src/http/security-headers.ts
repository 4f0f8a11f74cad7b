import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Api } from './api';

/** Those that mean something on a reply that is not a page. */
const HEADERS = {
  'content-security-policy': "default-src 'none';frame-ancestors 'none'",
  'cross-origin-resource-policy': 'same-origin',
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
};

export function addSecurityHeaders(app: Api) {
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(HEADERS);
    done();
  });
}

/** Helmet's whole set, which it works out again for each reply. Pages set their own policy. */
export const protectPages = (scope: Pick<FastifyInstance, 'register'>) =>
  // On the web, sign-in runs in a pop-up, which reports to its opener.
  scope.register(helmet, { contentSecurityPolicy: false, crossOriginOpenerPolicy: false });
