import { Readable } from 'node:stream';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyReply } from 'fastify';

/** Reading or writing this many items takes a millisecond or two; live frames pass in between. */
export const LIST_PIECE = 250;

/** The body of a list reply. A long one is streamed, and never held in memory as a whole. */
export async function listBody<Item>(
  reply: Pick<FastifyReply, 'type'>,
  pieces: AsyncGenerator<Item[], void>,
) {
  const { value: first = [] } = await pieces.next();
  const { value: second } = await pieces.next();
  if (!second) return first as Item[];

  async function* json(start: Item[]) {
    yield JSON.stringify(start).slice(0, -1);
    let isEmpty = start.length === 0;
    for await (const piece of pieces) {
      if (piece.length > 0) yield (isEmpty ? '' : ',') + JSON.stringify(piece).slice(1, -1);
      isEmpty &&= piece.length === 0;
      await nextTurn();
    }
    yield ']';
  }
  reply.type('application/json; charset=utf-8');
  // Fastify sends a stream as it is, so to the route's schema it stands for the list.
  return Readable.from(json([...(first as Item[]), ...second]), { objectMode: false }) as never;
}
