import { describeIssues } from '@smart-meter/core/api/errors';
import {
  seriesParamsSchema,
  type SeriesUpload,
  seriesUploadQuerySchema,
} from '@smart-meter/core/api/prices';
import type * as z from 'zod';
import type { ServerContext } from '../context';
import { knownTimezoneSchema } from '../meters/timezone';
import { readSeriesFile } from './series-file';
import { addPrices } from './series-store';

export { MAX_SERIES_BYTES } from '@smart-meter/core/api/prices';

export const seriesQuerySchema = seriesUploadQuerySchema.extend({
  timezone: knownTimezoneSchema.optional(),
});
const optionsSchema = seriesQuerySchema.extend(seriesParamsSchema.shape);

/** For the command line, whose options no route has checked. */
export function parseSeriesOptions(options: unknown) {
  const parsed = optionsSchema.safeParse(options);
  if (parsed.error) throw new Error(describeIssues(parsed.error.issues));
  return parsed.data;
}

/** `ownerId` is null for the operator. */
export async function loadSeries(
  { db, clock }: ServerContext,
  { timezone, ...identity }: z.output<typeof optionsSchema> & { ownerId: string | null },
  bytes: Uint8Array,
): Promise<SeriesUpload> {
  const { prices, read } = await readSeriesFile(bytes, identity.currency, timezone);
  return { ...(await addPrices(db, identity, prices, clock.now())), read };
}
