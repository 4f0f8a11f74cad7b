import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';
import { batchesOf } from '../db/database';

/** Reading or writing this many items takes a millisecond or two; live frames pass in between. */
export const LIST_PIECE = 250;

/** The body of a list reply. A fleet's list is turned into JSON a piece at a time. */
export function listBody<Item>(reply: Pick<FastifyReply, 'type'>, items: Item[]) {
  if (items.length <= LIST_PIECE) return items;
  reply.type('application/json; charset=utf-8');
  // Fastify sends a stream as it is, so to the route's schema it stands for the list.
  return Readable.from(jsonPiecesOf(items), { objectMode: false }) as unknown as Item[];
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
