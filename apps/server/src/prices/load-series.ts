import type { SeriesUpload } from '@smart-meter/core/api/prices';
import type { ServerContext } from '../context';
import { readSeriesFile } from './series-file';
import { addPrices } from './series-store';

export interface SeriesOptions {
  /** Null for the operator. */
  ownerId: string | null;
  name: string;
  currency: string;
  /** For a file whose times have no offset. */
  timezone?: string | undefined;
}

export async function loadSeries(
  { db, clock }: ServerContext,
  { timezone, ...identity }: SeriesOptions,
  bytes: Uint8Array,
): Promise<SeriesUpload> {
  const { prices, read } = await readSeriesFile(bytes, identity.currency, timezone);
  return { ...(await addPrices(db, identity, prices, clock.now())), read };
}
