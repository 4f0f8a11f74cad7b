import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import type { MeterRow } from '../meters/tables';
import type { PriceHistory } from '../money/price-history';
import { readPriceHistory } from './tariff-store';

const MAX_BYTES = 16 * 1024 * 1024;
/** About what a tariff or a paper bill takes in memory, besides its texts. */
const ROW_BYTES = 1500;

// Every write of tariffs gives the meter a new stamp in the same commit, so no entry is ever stale.
const byStamp = new LRUCache<string, PriceHistory>({
  maxSize: MAX_BYTES,
  sizeCalculation: ({ rows, enteredCarries }) =>
    rows.reduce(
      (bytes, { windows, rules }) => bytes + ROW_BYTES + 2 * (windows.length + rules.length),
      ROW_BYTES * (1 + enteredCarries.length),
    ),
});

/** The prices of a meter whose row has just been read, outside a transaction. */
export async function pricesOf(db: Db, { id, tariffStamp }: Pick<MeterRow, 'id' | 'tariffStamp'>) {
  const key = tariffStamp ?? id;
  const known = byStamp.get(key);
  if (known) return known;
  const prices = await readPriceHistory(db, id);
  byStamp.set(key, prices);
  return prices;
}
