import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { IDEMPOTENCY_HEADER, idempotencyKeySchema } from '@smart-meter/core/api/fields';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { decodeJwt } from 'jose';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError, parseInput } from '../http/api-error';
import { WriteReceipt, type StoredReply } from './write-receipts';

/** A twin waits for the first request's reply, but not as long as the app waits for its own. */
const POLL_MS = 50;
const MAX_POLLS = 100;

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A POST that only works something out, so there is nothing to do once. */
    writesNothing?: boolean;
    /** Its reply is given again although the caller's token has died with the account. */
    endsAccount?: boolean;
  }
}

/** A write that carries an `Idempotency-Key` runs once, and its repeats get the first reply. */
export function runWritesOnce(api: Api, context: ServerContext) {
  const opened = new WeakMap<FastifyRequest, WriteReceipt>();

  function receiptOf(request: FastifyRequest, userId: string) {
    const { method, url, headers, routeOptions } = request;
    const header = headers[IDEMPOTENCY_HEADER];
    if (header === undefined || ['GET', 'HEAD'].includes(method)) return undefined;
    if (routeOptions.config.writesNothing) return undefined;
    const key = parseInput(idempotencyKeySchema, header);
    const body = routeOptions.config.endsAccount ? '' : contentOf(request);
    return new WriteReceipt(context, { userId, key, target: `${method} ${url}`, body });
  }

  async function replayIfSignedOut(error: Error, request: FastifyRequest, reply: FastifyReply) {
    const isSignedOut = error instanceof ApiError && error.status === 401;
    const receipt = isSignedOut && receiptOf(request, claimedUserId(request));
    const first = receipt && (await firstReply(receipt));
    if (!first) throw error;
    return replay(reply, first);
  }

  api.addHook('onRoute', (route) => {
    if (!route.config?.endsAccount) return;
    route.errorHandler = (error, request, reply) => {
      replayIfSignedOut(error, request, reply).catch((failure: unknown) => reply.send(failure));
    };
  });

  api.addHook('preHandler', async (request, reply) => {
    const receipt = receiptOf(request, request.userId);
    if (!receipt) return;
    while (!(await receipt.open(request.routeOptions.config.endsAccount ? null : request.userId))) {
      const first = await firstReply(receipt);
      if (first) return replay(reply, first);
    }
    opened.set(request, receipt);
  });

  api.addHook('onSend', (request, reply, payload, done) => {
    const receipt = opened.get(request);
    if (!receipt) return done();
    opened.delete(request);
    settle(receipt, reply, payload).then((body) => done(null, body), done);
  });
}

/** Undefined if no request with this key has had an effect. */
async function firstReply(receipt: WriteReceipt) {
  for (let polls = 0; polls < MAX_POLLS; polls++, await sleep(POLL_MS)) {
    const found = await receipt.read();
    if (found === 'none') return undefined;
    if (found === 'other_request') {
      throw new ApiError('key_reused', 'This Idempotency-Key was used for another request');
    }
    if (found === 'cut_short') {
      const message = 'The server stopped while it worked on this. Check whether it was saved.';
      throw new ApiError('outcome_unknown', message);
    }
    if (found !== 'running') return found;
  }
  throw new ApiError('in_progress', 'The server is still working on this. Try again shortly.', 2);
}

function replay(reply: FastifyReply, { status, contentType, body }: StoredReply) {
  if (contentType) reply.type(contentType);
  return reply
    .code(status)
    .headers({ 'idempotent-replayed': 'true', 'cache-control': 'no-store' })
    .send(body.length > 0 ? body : undefined);
}

/** Stores the reply before it is sent, and gives the payload to send. */
async function settle(receipt: WriteReceipt, reply: FastifyReply, payload: unknown) {
  const { statusCode: status, request } = reply;
  const whole = payload instanceof Readable ? await buffer(payload) : payload;
  const body = Buffer.from((whole as string | Buffer | undefined) ?? '');
  const contentType = reply.getHeader('content-type')?.toString() ?? null;
  const wasCutOff = status >= 400 && request.raw.readableAborted;
  const isWorthRetrying = status >= 500 || status === 429 || status === 401 || wasCutOff;
  await (
    isWorthRetrying
      ? receipt.discard()
      : receipt.keep({ status, contentType, body }, request.userId)
  ).catch((err: unknown) => request.log.error({ err }, 'could not record the reply to a write'));
  return whole;
}

/** A streamed upload cannot be read twice, so it is known by its length. */
function contentOf({ body, headers }: FastifyRequest) {
  if (body instanceof Readable) return headers['content-length'] ?? '';
  return Buffer.isBuffer(body) ? body : JSON.stringify(body ?? null);
}

/** Unverified, since the token may have lapsed too. It is the key that finds the receipt. */
function claimedUserId({ headers }: FastifyRequest) {
  try {
    return String(decodeJwt(headers.authorization?.split(' ').at(-1) ?? '').sub);
  } catch {
    return '';
  }
}
