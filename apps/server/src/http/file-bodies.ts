import type { IncomingMessage } from 'node:http';
import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import type { FastifyRequest } from 'fastify';
import getRawBody, { type RawBodyError } from 'raw-body';
import type { Api } from './api';
import { ApiError } from './api-error';
import { rawRefusal, wrongBodyType } from './errors';

/** A phone may need minutes for a large file. Every other request must arrive in `BODY_TIME_MS`. */
export const FILE_TIME_MS = 10 * MINUTE_MS;
const BODY_TIME_MS = 30 * SECOND_MS;
/** Phones and curl label files loosely, so the content tells what it is. */
const FILE_TYPES = /^(text\/|application\/(xml|atom\+xml|csv|vnd\.ms-excel|octet-stream))/;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Its body is a file, which the handler takes with `readFileBody`. */
    takesFile?: boolean;
  }
}

const deadlines = new WeakMap<IncomingMessage, NodeJS.Timeout>();

export function limitBodyTime(request: IncomingMessage) {
  const { headers, socket } = request;
  if (!headers['content-length'] && !headers['transfer-encoding']) return;
  const deadline = setTimeout(() => {
    if (request.complete) return;
    const refusal = rawRefusal(new ApiError('too_slow', 'The request did not arrive in time'));
    socket.end(refusal, () => socket.destroy());
  }, BODY_TIME_MS).unref();
  deadlines.set(request, deadline);
  request.once('close', () => clearTimeout(deadline));
}

/** Leaves a file unread, so that the route's guard comes first. */
export function acceptFiles(app: Api) {
  app.addContentTypeParser(FILE_TYPES, (request, payload, done) => {
    if (request.routeOptions.config.takesFile) done(null, payload);
    else done(wrongBodyType(request));
  });
}

export async function readFileBody(request: FastifyRequest, maxBytes: number) {
  const { body, raw, headers } = request;
  if (body !== raw) throw wrongBodyType(request);
  clearTimeout(deadlines.get(raw));
  // A sender that has fallen silent must not hold its place for the whole time.
  raw.setTimeout(BODY_TIME_MS, () => raw.destroy());
  const limits = { limit: maxBytes, length: headers['content-length'] };
  return getRawBody(raw, limits)
    .catch(({ status }: RawBodyError) => {
      raw.resume();
      if (status !== 413) throw new ApiError('invalid_input', 'The file did not arrive whole');
      throw new ApiError('too_large', `A file may be at most ${maxBytes / 1e6} MB. Split it`);
    })
    .finally(() => raw.socket?.setTimeout(0));
}
