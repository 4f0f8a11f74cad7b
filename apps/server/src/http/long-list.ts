import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { batchesOf } from '../db/database';

/** Reading or writing this many items takes a millisecond or two; live frames pass in between. */
export const LIST_PIECE = 250;

/** Fastify sends bytes and streams as they are, so to a route's schema they stand for any body. */
export function asJson(reply: Pick<FastifyReply, 'type'>, json: Buffer | Readable) {
  reply.type('application/json; charset=utf-8');
  return json as never;
}

/** The body of a list reply. A fleet's list is turned into JSON a piece at a time. */
export function listBody<Item>(reply: Pick<FastifyReply, 'type'>, items: Item[]) {
  if (items.length <= LIST_PIECE) return items;
  return asJson(reply, Readable.from(jsonPiecesOf(items), { objectMode: false }));
}

async function* jsonPiecesOf(items: unknown[]) {
  let lead = '[';
  for (const piece of batchesOf(items, LIST_PIECE)) {
    yield lead + JSON.stringify(piece).slice(1, -1);
    lead = ',';
    await nextTurn();
  }
  yield ']';
}
