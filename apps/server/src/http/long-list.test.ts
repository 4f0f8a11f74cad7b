import { Readable } from 'node:stream';
import { expect, test, vi } from 'vitest';
import { batchesOf } from '../db/database';
import { LIST_PIECE, listBody } from './long-list';

test.each([LIST_PIECE + 1, 3 * LIST_PIECE])(
  'a list of %i is whole JSON, and does not keep the thread from live frames',
  async (length) => {
    const items = Array.from({ length }, (_, index) => ({ index, name: '"Küche", [☀️]' }));
    let hasYielded = false;
    setImmediate(() => (hasYielded = true));
    const pieces = Readable.from([...batchesOf(items, LIST_PIECE), []]).iterator();
    const body = (await listBody({ type: vi.fn() }, pieces as never)) as unknown as Readable;

    expect(JSON.parse(Buffer.concat(await body.toArray()).toString())).toEqual(items);
    expect(hasYielded).toBe(true);
  },
);
