import type { ImportAnswers, ImportPreview } from '@smart-meter/core/api/imports';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { MeterHistory } from '../energy/meter-history';
import { removeLayer, storeLayer } from '../history/layers';
import { StoredHistory } from '../history/stored-history';
import { ApiError } from '../http/api-error';
import { requireMeter } from '../meters/guard';
import type { MeterRow } from '../meters/tables';
import { FileContents } from './contents';
import { findImport, keepFile, loadFile, noSuchImport, toImport } from './import-store';
import { readFile } from './read-file';

/** The shares of the time that applying a large file takes. */
const PROGRESS = { loaded: 0.1, read: 0.6, stored: 0.8 };

async function read(
  { clock }: ServerContext,
  { timezone }: MeterRow,
  file: Uint8Array,
  answers: ImportAnswers,
) {
  const { layer, ...understanding } = await readFile(file, answers, { timezone, now: clock.now() });
  const contents = layer && (await FileContents.of(layer, calendarOf(timezone)));
  return { layer, contents, understanding };
}

async function describe(
  context: ServerContext,
  meter: MeterRow,
  file: Uint8Array,
  answers: ImportAnswers,
) {
  const { contents, understanding } = await read(context, meter, file, answers);
  const overlap = await contents?.overlapWith(await StoredHistory.open(context.db, meter));
  return {
    ...understanding,
    ...contents?.summary,
    isCoarse: contents?.isCoarse ?? false,
    chart: contents?.chart ?? { step: 'day' as const, bars: [] },
    overlap: overlap ?? { measuredDays: 0, importedDays: 0 },
  };
}

/** Reads a file and keeps it, without changing the history. */
export async function startImport(
  context: ServerContext,
  meter: MeterRow,
  file: Uint8Array,
  { name = null, answers = {} }: { name?: string | null; answers?: ImportAnswers },
): Promise<ImportPreview> {
  const description = await describe(context, meter, file, answers);
  return { ...toImport(await keepFile(context, meter.id, name, file)), ...description };
}

export async function previewImport(
  context: ServerContext,
  meter: MeterRow,
  id: string,
  answers: ImportAnswers,
): Promise<ImportPreview> {
  const row = await findImport(context, meter.id, id);
  if (row.appliedAt !== null) throw new ApiError('conflict', 'This file has been applied already');
  return {
    ...toImport(row),
    ...(await describe(context, meter, await loadFile(context.db, id), answers)),
  };
}

/** All or nothing. Applying it again changes nothing. */
export async function applyImport(
  context: ServerContext,
  meter: MeterRow,
  id: string,
  answers: ImportAnswers,
) {
  const { db, clock } = context;
  const row = await findImport(context, meter.id, id);
  if (row.appliedAt !== null) return toImport(row);
  const update = (on: Db) => on.updateTable('imports').where('id', '=', id);
  const report = (progress: number | null) => update(db).set({ progress }).execute();

  try {
    const file = await loadFile(db, id);
    await report(PROGRESS.loaded);
    const { layer, contents, understanding } = await read(context, meter, file, answers);
    if (!layer || !contents) {
      const open = understanding.questions.map(({ id, text }) => `${id}: ${text}`);
      throw new ApiError('invalid_input', open.slice(0, 5).join('; '));
    }
    await report(PROGRESS.read);
    await storeLayer(context, meter.id, id, layer, async (tx) => {
      // It may have been handed over, or the import cancelled, meanwhile.
      await requireMeter(tx, meter.ownerId, meter.id, 'manage');
      const applied = {
        contents: JSON.stringify(contents.summary),
        appliedAt: clock.now(),
        expiresAt: null,
      };
      await update(tx).set(applied).returning('id').executeTakeFirstOrThrow(noSuchImport);
      await tx.deleteFrom('importFiles').where('importId', '=', id).execute();
    });
    await report(PROGRESS.stored);
    const startMs = calendarOf(meter.timezone).startOf(contents.range.from) * QUARTER_HOUR_MS;
    await MeterHistory.rollUp(context, meter.id, startMs);
  } finally {
    await report(null);
  }
  return toImport(await findImport(context, meter.id, id));
}

/** Takes it out of the history, or drops a file that still waits. */
export async function removeImport(context: ServerContext, meter: MeterRow, id: string) {
  await findImport(context, meter.id, id);
  const imports = (on: Db) => on.deleteFrom('imports').where('id', '=', id);
  const waiting = await imports(context.db)
    .where('appliedAt', 'is', null)
    .returning('id')
    .execute();
  if (waiting.length > 0) return;
  await removeLayer(context, meter.id, id, (tx) => imports(tx).execute());
  await MeterHistory.rollUp(context, meter.id);
}
