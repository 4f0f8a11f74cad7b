import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR_MS } from '@smart-meter/core/clock';
import type { Expression } from 'kysely';
import { quarterAt, QUARTERS_PER_DAY } from '../calendar/dates';
import type { ServerContext } from '../context';
import { batchesOf, type Db, lockRows } from '../db/database';
import { ApiError } from '../http/api-error';
import { MAX_QUARTER_WH, QUANTITIES } from '../ledger/quarter-series';
import { editsOf, insertEdit } from './edits';
import { type LayerEnergy, type LayerRows, toChunks } from './layer-rows';
import { ALL_TIME, revise } from './revisions';

export type { LayerEnergy, LayerRows };

export const MAX_ROW_QUARTERS = 32 * QUARTERS_PER_DAY;
const MAX_LAYERS = 500;
/** About 200 KB, which take a few milliseconds. Live frames flow between two commits. */
const CHUNKS_PER_COMMIT = 16;
/** No layer takes this long to write, so an older scrap was left by a crash. */
const ABANDONED_AFTER_MS = HOUR_MS;

type InCommit = (tx: Db) => Promise<unknown>;

/**
 * Lays imported energy over a meter's history, in place of any layer with the same key. It is
 * written in many commits, but becomes part of the history in the last, where `inCommit` runs too.
 * Time that has not passed yet is left out.
 */
export async function storeLayer(
  { db, clock }: ServerContext,
  meterId: string,
  key: string,
  given: LayerEnergy,
  inCommit?: InCommit,
) {
  const createdAt = clock.now();
  const { energy, ...extent } = await checked(given, quarterAt(createdAt));
  const hasSolar = energy.solarWh ? 1 : 0;
  const scrap = { meterId, kind: 'scrap', key, createdAt, hasSolar, ...extent } as const;
  const { id } = await insertEdit(db, scrap);
  let leftOver = [id];
  try {
    for (const chunks of batchesOf(toChunks(id, energy), CHUNKS_PER_COMMIT)) {
      await nextTurn();
      await db.insertInto('historyChunks').values(chunks).execute();
    }
    leftOver = await swapLayer(db, meterId, key, id, inCommit);
  } finally {
    await deleteScraps(db, leftOver);
  }
}

/** Takes a layer out in one commit, in which `inCommit` runs too. */
export async function removeLayer(
  { db }: ServerContext,
  meterId: string,
  key: string,
  inCommit?: InCommit,
) {
  await deleteScraps(db, await swapLayer(db, meterId, key, undefined, inCommit));
}

export async function deleteAbandonedScraps({ db, clock }: ServerContext) {
  const scraps = await db
    .selectFrom('historyEdits')
    .select('id')
    .where('kind', '=', 'scrap')
    .where('createdAt', '<=', clock.now() - ABANDONED_AFTER_MS)
    .execute();
  await deleteScraps(
    db,
    scraps.map(({ id }) => id),
  );
}

/** Gives the layers that have become scraps. */
function swapLayer(db: Db, meterId: string, key: string, newId?: string, inCommit?: InCommit) {
  return db.transaction().execute(async (tx) => {
    // A log commit must see `importedUntil` as it is, so it waits for this one.
    await lockRows(tx, tx.selectFrom('meters').select('id').where('id', '=', meterId)).execute();
    await inCommit?.(tx);
    const revision = await revise(tx, meterId, ALL_TIME);
    const edits = tx.updateTable('historyEdits').returning('id');
    const replaced = await edits
      .set({ kind: 'scrap' })
      .where((row) => row.and({ meterId, kind: 'layer', key }))
      .execute();
    if (newId) await edits.set({ kind: 'layer', revision }).where('id', '=', newId).execute();

    const layers = await editsOf(tx, meterId).where('kind', '=', 'layer').execute();
    if (layers.length > MAX_LAYERS) {
      throw new ApiError('invalid_input', `A meter can hold ${MAX_LAYERS} imports; take one out`);
    }
    const importedUntil = layers.length > 0 ? Math.max(...layers.map(({ end }) => end)) : null;
    await tx
      .updateTable('energyLedgers')
      .set({ importedUntil })
      .where('meterId', '=', meterId)
      .execute();
    return replaced.map(({ id }) => id);
  });
}

/** Deletes a commit's worth of the layers' rows, and tells whether there may be more. */
export async function deleteSomeChunks(db: Db, layerIds: string[] | Expression<string>) {
  const some = db
    .selectFrom('historyChunks')
    .select(['layerId', 'start', 'quantity'])
    .where('layerId', 'in', layerIds)
    .limit(CHUNKS_PER_COMMIT)
    .$asTuple('layerId', 'start', 'quantity');
  const { numDeletedRows } = await db
    .deleteFrom('historyChunks')
    .where((row) => row(row.refTuple('layerId', 'start', 'quantity'), 'in', some))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows) === CHUNKS_PER_COMMIT;
}

async function deleteScraps(db: Db, ids: string[]) {
  for (const id of ids) {
    // A commit that seemed to fail may have gone through.
    const scrap = db.selectFrom('historyEdits').select('id').where('kind', '=', 'scrap');
    if (!(await scrap.where('id', '=', id).executeTakeFirst())) continue;
    while (await deleteSomeChunks(db, [id])) await nextTurn();
    await db.deleteFrom('historyEdits').where('id', '=', id).execute();
  }
}

async function checked(given: LayerEnergy, until: number) {
  const energy: LayerEnergy = {};
  let [start, end, longest] = [Infinity, 0, 0];
  for (const quantity of QUANTITIES) {
    const rows = given[quantity] && rowsUntil(given[quantity], until);
    if (!rows?.wh.length) continue;
    energy[quantity] = rows;
    start = Math.min(start, rows.starts[0] ?? start);
    end = Math.max(end, rows.ends.at(-1) ?? end);
    longest = Math.max(longest, longestOf(rows));
    await nextTurn();
  }
  if (longest === 0) throw new ApiError('invalid_input', 'No row is from a time that has passed');
  return { energy, start, end, longest };
}

function rowsUntil({ starts, ends, wh }: LayerRows, until: number): LayerRows {
  const count = starts.findLastIndex((start) => start < until) + 1;
  const clipped = ends.slice(0, count);
  clipped[count - 1] = Math.min(until, ends[count - 1] ?? until);
  return { starts: starts.subarray(0, count), ends: clipped, wh: wh.subarray(0, count) };
}

function longestOf({ starts, ends, wh }: LayerRows) {
  let [longest, lastEnd] = [0, 0];
  for (let index = 0; index < wh.length; index++) {
    const start = starts[index] ?? 0;
    const length = (ends[index] ?? 0) - start;
    if (length < 1 || length > MAX_ROW_QUARTERS || start < lastEnd) {
      throw new RangeError(`row ${index} is out of order, empty or longer than a month`);
    }
    if ((wh[index] ?? 0) > length * MAX_QUARTER_WH) {
      throw new ApiError('invalid_input', 'A row holds more than 67 MW; check the unit');
    }
    longest = Math.max(longest, length);
    lastEnd = start + length;
  }
  return longest;
}
