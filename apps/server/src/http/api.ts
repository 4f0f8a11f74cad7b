import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

/** Fastify, with request and reply types taken from each route's zod schemas. */
export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A POST that only answers, such as a preview. */
    writesNothing?: boolean;
    /** A write under a meter that only its caller can see. */
    isPrivate?: boolean;
  }
  interface FastifyRequest {
    /** Set on the routes behind the bearer token. */
    userId: string;
    sessionId: string;
  }
}
