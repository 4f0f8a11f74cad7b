import type { Db } from '../db/database';
import { type Quantity, QUANTITIES, type Span } from '../ledger/quarter-series';
import type { EditRow, EnergyTables } from './tables';

const ROWS_PER_CHUNK = 1024;

/** Whole Wh for spans of quarter-hours, which are in order and do not overlap. */
export interface LayerRows {
  starts: Int32Array;
  ends: Int32Array;
  wh: Uint32Array;
}

/** What one file brings. */
export type LayerEnergy = Partial<Record<Quantity, LayerRows>>;

/** The part of a layer that one read needs. */
export interface Layer {
  revision: number;
  chunks: Record<Quantity, LayerRows[]>;
}

type ChunkRow = EnergyTables['historyChunks'];

/** The stored format: all starts, then all ends, then all Wh, each in 32 bits. */
export function* toChunks(layerId: string, energy: LayerEnergy): Generator<ChunkRow> {
  for (const quantity of QUANTITIES) {
    const all = energy[quantity];
    for (let first = 0; all && first < all.wh.length; first += ROWS_PER_CHUNK) {
      const count = Math.min(ROWS_PER_CHUNK, all.wh.length - first);
      const words = new Uint32Array(3 * count);
      [all.starts, all.ends, all.wh].forEach((column, index) =>
        words.set(column.subarray(first, first + count), index * count),
      );
      const [start = 0, end = 0] = [all.starts[first], all.ends[first + count - 1]];
      yield { layerId, quantity, start, end, rows: Buffer.from(words.buffer) };
    }
  }
}

function fromChunk(bytes: Buffer): LayerRows {
  // A copy, since a driver's buffer may start at any byte.
  const { buffer } = new Uint8Array(bytes);
  const count = bytes.length / 12;
  return {
    starts: new Int32Array(buffer, 0, count),
    ends: new Int32Array(buffer, 4 * count, count),
    wh: new Uint32Array(buffer, 8 * count, count),
  };
}

/** The layers' rows in a span, and some around it. */
export async function readLayers(db: Db, edits: readonly EditRow[], { start, end }: Span) {
  const layers = new Map<string, Layer>();
  for (const { id, revision } of edits) {
    layers.set(id, { revision, chunks: { importWh: [], exportWh: [], solarWh: [] } });
  }
  if (layers.size === 0) return [];
  const chunks = await db
    .selectFrom('historyChunks')
    .select(['layerId', 'quantity', 'rows'])
    .where('layerId', 'in', [...layers.keys()])
    .where('start', '<', end)
    .where('end', '>', start)
    .execute();
  for (const { layerId, quantity, rows } of chunks) {
    layers.get(layerId)?.chunks[quantity].push(fromChunk(rows));
  }
  return [...layers.values()];
}
