import { randomUUID } from 'node:crypto';
import type { ImportAnswers, ImportPreview } from '@smart-meter/core/api/imports';
import { MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { LRUCache } from 'lru-cache';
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
import {
  deleteAppliedDrafts,
  findImport,
  keepDraft,
  loadDraft,
  noSuchImport,
  toImport,
} from './import-store';
import { readFile } from './read-file';

/** The shares of the time that applying a large file takes. */
const PROGRESS = { started: 0.1, read: 0.6, stored: 0.8 };

type Understood = Awaited<ReturnType<typeof readFile>> & { contents?: FileContents };

/** So that applying what was just previewed does not parse the file again. */
const lastRead = new LRUCache<string, Understood>({
  max: 3,
  ttl: 10 * MINUTE_MS,
  ttlAutopurge: true,
});

async function read(
  { db, clock }: ServerContext,
  { timezone }: MeterRow,
  id: string,
  answers: ImportAnswers,
  file?: Uint8Array,
) {
  const key = JSON.stringify([id, timezone, answers]);
  const known = lastRead.get(key);
  if (known) return known;
  const bytes = file ?? (await loadDraft(db, id));
  const reading = await readFile(bytes, answers, { timezone, now: clock.now() });
  const contents = reading.layer && (await FileContents.of(reading.layer, calendarOf(timezone)));
  const understood = { ...reading, contents };
  lastRead.set(key, understood);
  return understood;
}

async function describe(
  { db }: ServerContext,
  meter: MeterRow,
  { format, sample, columns, questions, contents }: Understood,
) {
  const overlap = await contents?.overlapWith(await StoredHistory.open(db, meter));
  return {
    format,
    sample,
    columns,
    questions,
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
  const id = randomUUID();
  const understood = await read(context, meter, id, answers, file);
  const row = await keepDraft(context, { id, meterId: meter.id, name }, file);
  return { ...toImport(row), ...(await describe(context, meter, understood)) };
}

export async function previewImport(
  context: ServerContext,
  meter: MeterRow,
  id: string,
  answers: ImportAnswers,
): Promise<ImportPreview> {
  const row = await findImport(context, meter.id, id);
  if (row.appliedAt !== null) throw new ApiError('conflict', 'This file has been applied already');
  const understood = await read(context, meter, id, answers);
  return { ...toImport(row), ...(await describe(context, meter, understood)) };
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
    await report(PROGRESS.started);
    const { layer, questions, contents } = await read(context, meter, id, answers);
    if (!layer || !contents) {
      const open = questions.map(({ id, text }) => `${id}: ${text}`);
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
    });
    await deleteAppliedDrafts(context);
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
