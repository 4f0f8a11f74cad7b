import { setImmediate as nextTurn } from 'node:timers/promises';
import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import type { HistoryImport } from '@smart-meter/core/api/imports';
import { DAY_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { NO_CONTENTS } from './contents';
import type { ImportRow } from './tables';

/** Live frames flow between two parts. */
const PART_BYTES = 256 * 1024;
const MAX_WAITING_FILES = 3;
const ZLIB = { level: constants.Z_BEST_SPEED, chunkSize: 1024 * 1024 };

export const noSuchImport = () =>
  new ApiError('not_found', 'No such import. A file that is not applied is dropped after a day');

export function toImport({ id, name, contents, progress, appliedAt }: ImportRow): HistoryImport {
  return {
    id,
    name,
    ...(contents ? (JSON.parse(contents) as typeof NO_CONTENTS) : NO_CONTENTS),
    appliedAt: appliedAt === null ? null : new Date(appliedAt).toISOString(),
    progress,
  };
}

export const importsOf = (db: Db, meterId: string) =>
  db.selectFrom('imports').selectAll().where('meterId', '=', meterId);

export async function findImport({ db, clock }: ServerContext, meterId: string, id: string) {
  const row = await importsOf(db, meterId).where('id', '=', id).executeTakeFirst();
  if (!row || (row.expiresAt ?? Infinity) <= clock.now()) throw noSuchImport();
  return row;
}

/** Keeps a file for a day, in place of the meter's oldest ones that wait. */
export async function keepDraft(
  { db, clock }: ServerContext,
  { id, meterId, name }: Pick<ImportRow, 'id' | 'meterId' | 'name'>,
  file: Uint8Array,
) {
  const waiting = await importsOf(db, meterId)
    .where('appliedAt', 'is', null)
    .orderBy('expiresAt', 'desc')
    .execute();
  for (const old of waiting.slice(MAX_WAITING_FILES - 1)) {
    await db
      .deleteFrom('imports')
      .where('id', '=', old.id)
      .where('appliedAt', 'is', null)
      .execute();
  }

  const packed = await promisify(gzip)(file, ZLIB);
  const blank = { contents: null, progress: null, appliedAt: null };
  const row = { id, meterId, name, ...blank, expiresAt: clock.now() + DAY_MS };
  await db.insertInto('imports').values(row).execute();
  for (let part = 0; part * PART_BYTES < packed.length; part++) {
    const bytes = packed.subarray(part * PART_BYTES, (part + 1) * PART_BYTES);
    await db.insertInto('importDrafts').values({ importId: id, part, bytes }).execute();
    await nextTurn();
  }
  return row;
}

export async function loadDraft(db: Db, importId: string) {
  const parts = await db
    .selectFrom('importDrafts')
    .select('bytes')
    .where('importId', '=', importId)
    .orderBy('part')
    .execute();
  if (parts.length === 0) throw noSuchImport();
  return promisify(gunzip)(Buffer.concat(parts.map(({ bytes }) => bytes)), ZLIB);
}

export async function deleteAppliedDrafts({ db }: ServerContext) {
  const parts = await db
    .selectFrom('importDrafts')
    .innerJoin('imports', 'id', 'importId')
    .select(['importId', 'part'])
    .where('appliedAt', 'is not', null)
    .execute();
  for (const part of parts) {
    await db
      .deleteFrom('importDrafts')
      .where((row) => row.and(part))
      .execute();
    await nextTurn();
  }
}
