import { randomUUID } from 'node:crypto';
import { MAX_OWN_SERIES, type PriceSeries } from '@smart-meter/core/api/prices';
import { isoInstantOf } from '../calendar/dates';
import { type Db, lockRows } from '../db/database';
import { packNumbers, unpackNumbers } from '../db/packed-numbers';
import { ApiError } from '../http/api-error';
import type { PriceSeriesRow } from '../money/tables';
import { BLOCK_QUARTERS, type BlockRevisions } from './series-rates';

/** A little over 21 years. */
export const MAX_BLOCKS = 240;

/** New prices by block, laid out as `priceBlocks` keeps them. */
export interface NewPrices {
  blocks: Map<number, Float64Array>;
  start: number;
  end: number;
}

export const emptyBlock = () => new Float64Array(BLOCK_QUARTERS).fill(NaN);
export const fullNameOf = (ownerId: string | null, name: string) => `${ownerId ?? ''}/${name}`;

const selectSeries = (db: Db, ownerId: string | null, name: string) =>
  db.selectFrom('priceSeries').selectAll().where('fullName', '=', fullNameOf(ownerId, name));

export const findSeries = (db: Db, ownerId: string | null, name: string) =>
  selectSeries(db, ownerId, name).executeTakeFirst();

/** A user's own series hides one of the operator's with the same name. */
export const seriesNamed = async (db: Db, ownerId: string, name: string) =>
  (await findSeries(db, ownerId, name)) ?? (await findSeries(db, null, name));

/** The operator's, and one user's. */
export async function listSeries(db: Db, ownerId: string | null) {
  const rows = await db
    .selectFrom('priceSeries')
    .selectAll()
    .where((row) => row.or([row('ownerId', 'is', null), row('ownerId', '=', ownerId ?? '')]))
    .orderBy('name')
    .execute();
  return rows.map(describeSeries);
}

export const describeSeries = (row: PriceSeriesRow): PriceSeries => ({
  name: row.name,
  currency: row.currency,
  isOwn: row.ownerId !== null,
  start: isoInstantOf(row.startQuarter),
  end: isoInstantOf(row.endQuarter),
  updatedAt: new Date(row.updatedAt).toISOString(),
});

type Identity = Pick<PriceSeriesRow, 'ownerId' | 'name' | 'currency'>;

/** Adds prices to a series, in place of those of the same times. All or nothing. */
export const addPrices = (db: Db, identity: Identity, prices: NewPrices, now: number) =>
  db.transaction().execute(async (tx) => {
    const series = await holdSeries(tx, identity, prices, now);
    const revisions = JSON.parse(series.revisions) as BlockRevisions;
    if (
      new Set([...Object.keys(revisions).map(Number), ...prices.blocks.keys()]).size > MAX_BLOCKS
    ) {
      throw new ApiError('too_large', 'A price series holds at most 20 years');
    }
    for (const [block, rates] of prices.blocks) {
      const hasChanged = await mergeBlock(tx, series.id, block, rates);
      if (hasChanged) revisions[block] = (revisions[block] ?? 0) + 1;
    }
    const changes = {
      startQuarter: Math.min(series.startQuarter, prices.start),
      endQuarter: Math.max(series.endQuarter, prices.end),
      revisions: JSON.stringify(revisions),
      updatedAt: now,
    };
    await tx.updateTable('priceSeries').set(changes).where('id', '=', series.id).execute();
    return describeSeries({ ...series, ...changes });
  });

async function holdSeries(tx: Db, identity: Identity, { start, end }: NewPrices, now: number) {
  const { ownerId, name, currency } = identity;
  const id = randomUUID();
  await tx
    .insertInto('priceSeries')
    .values({
      ...identity,
      id,
      fullName: fullNameOf(ownerId, name),
      startQuarter: start,
      endQuarter: end,
      revisions: '{}',
      updatedAt: now,
    })
    .onConflict((conflict) => conflict.column('fullName').doNothing())
    .execute();
  const series = await lockRows(tx, selectSeries(tx, ownerId, name)).executeTakeFirstOrThrow();
  if (series.currency !== currency) {
    throw new ApiError(
      'conflict',
      `The prices of ${name} are in ${series.currency}, not ${currency}`,
    );
  }
  const own = await tx
    .selectFrom('priceSeries')
    .select('id')
    .where('ownerId', '=', ownerId)
    .execute();
  if (series.id === id && own.length > MAX_OWN_SERIES) {
    throw new ApiError('conflict', `An account has at most ${MAX_OWN_SERIES} price series`);
  }
  return series;
}

async function mergeBlock(tx: Db, seriesId: string, block: number, given: Float64Array) {
  const stored = await tx
    .selectFrom('priceBlocks')
    .select('rates')
    .where((row) => row.and({ seriesId, block }))
    .executeTakeFirst();
  const old = stored && unpackNumbers(stored.rates);
  const rates = packNumbers(
    old ? given.map((rate, at) => (Number.isNaN(rate) ? (old[at] ?? NaN) : rate)) : given,
  );
  if (stored?.rates.equals(rates)) return false;
  await tx
    .insertInto('priceBlocks')
    .values({ seriesId, block, rates })
    .onConflict((conflict) =>
      conflict
        .columns(['seriesId', 'block'])
        .doUpdateSet((row) => ({ rates: row.ref('excluded.rates') })),
    )
    .execute();
  return true;
}

/** Refused while it prices a meter. */
export const removeSeries = (db: Db, ownerId: string | null, name: string) =>
  db.transaction().execute(async (tx) => {
    const series = await lockRows(tx, selectSeries(tx, ownerId, name)).executeTakeFirst();
    if (!series) throw new ApiError('not_found', `No price series is named ${name}`);
    const user = await tx
      .selectFrom('tariffs')
      .innerJoin('meters', 'meters.id', 'tariffs.meterId')
      .select('meters.serial')
      .where('seriesId', '=', series.id)
      .where('meters.deletedAt', 'is', null)
      .executeTakeFirst();
    if (user) throw new ApiError('conflict', `A tariff of meter ${user.serial} uses ${name}`);
    await tx.deleteFrom('priceSeries').where('id', '=', series.id).execute();
  });
