import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import * as z from 'zod';
import { ApiError } from '../../http/api-error';
import { toApiError } from '../../http/errors';
import { noticePage, pagePolicy } from './layout';

export const typedText = z.string().default('');
export const FORM_TYPE = ['application/x-www-form-urlencoded'];

const page = { content: { 'text/html': { schema: z.string() } } };
export const pageResponse = { 200: page, '4xx': page };

export const sendPage = (reply: FastifyReply, html: string, redirectUris: string[] = []) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', pagePolicy(redirectUris))
    .send(html);

/** For a request that no page of ours would make. It is answered here, and never redirected. */
export const pageErrors = (texts: { title: string; lead: string }) => ({
  errorHandler(error: FastifyError, request: FastifyRequest, reply: FastifyReply) {
    const { status, message } = toApiError(error, request);
    void sendPage(reply.code(status), noticePage(texts, message));
  },
});

/** Gives the reply the status of a refusal that the form can show, and throws any other error on. */
export function refusalOf(error: unknown, reply: FastifyReply) {
  if (!(error instanceof ApiError)) throw error;
  if (error.retryAfterSeconds) reply.header('retry-after', error.retryAfterSeconds);
  reply.code(error.status);
  return error;
}
