import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Meter } from '@smart-meter/core/api/meters';
import type { MeterConfig } from '@smart-meter/core/meter';
import type { SelectQueryBuilder } from 'kysely';
import type { ServerContext } from '../context';
import { lockRows, type Db, type Tables } from '../db/database';
import { reusedQuery } from '../db/reused-query';
import { ApiError } from '../http/api-error';
import { LIST_PIECE } from '../http/long-list';
import { healthOf, helloOf, siteOf } from './site';
import type { MeterRow } from './tables';

/** Every meter but the deleted ones. */
export const presentMeters = (db: Db) =>
  db.selectFrom('meters').selectAll().where('deletedAt', 'is', null);

const ownedQuery = (db: Db, userId: string, meterId: string) =>
  presentMeters(db).where('ownerId', '=', userId).where('id', '=', meterId);
const selectOwned = reusedQuery(ownedQuery);

export const noSuchMeter = () => new ApiError('not_found', 'No such meter');

/** The guard of every per-meter route. Inside a transaction, it also holds the row. */
export async function ownedMeter(db: Db, userId: string, meterId: string): Promise<MeterRow> {
  const [meter] = await (db.isTransaction
    ? lockRows(db, ownedQuery(db, userId, meterId)).execute()
    : selectOwned(db, userId, meterId));
  if (!meter) throw noSuchMeter();
  return meter;
}

/** A user's rows of `meters`, a page at a time, with live frames in between. No page is empty. */
export async function* pagesOfMeters<Row extends { id: string }>(
  meters: SelectQueryBuilder<Tables, 'meters', Row>,
  userId: string,
) {
  const owned = meters.where('ownerId', '=', userId).orderBy('id').limit(LIST_PIECE);
  for (let lastId = ''; ; await nextTurn()) {
    const page = await owned.where('id', '>', lastId).execute();
    if (page.length > 0) yield page;
    if (page.length < LIST_PIECE) return;
    lastId = page.at(-1)?.id ?? '';
  }
}

/** Oldest first. */
export async function listMeters(db: Db, userId: string) {
  const listed: { ms: number; meter: Meter }[] = [];
  for await (const page of pagesOfMeters(presentMeters(db), userId)) {
    for (const row of page) listed.push({ ms: row.createdAt, meter: toMeter(row) });
  }
  listed.sort(
    (one, other) => one.ms - other.ms || (one.meter.serial < other.meter.serial ? -1 : 1),
  );
  return listed.map(({ meter }) => meter);
}

export const changeMeter = (db: Db, meterId: string, changes: Partial<MeterRow>) =>
  db
    .updateTable('meters')
    .set(changes)
    .where('id', '=', meterId)
    .returningAll()
    .executeTakeFirstOrThrow();

/** Call after the commit. */
export const announceChange = ({ bus }: ServerContext, meter: Pick<MeterRow, 'id' | 'serial'>) =>
  bus.publish('meterChanged', { meterId: meter.id, serial: meter.serial });

export const configOf = (row: Pick<MeterRow, 'invert' | 'netting'>): MeterConfig => ({
  invert: JSON.parse(row.invert) as boolean[],
  netting: row.netting,
});

export const toMeter = (row: MeterRow): Meter => ({
  id: row.id,
  serial: row.serial,
  ownerId: row.ownerId,
  name: row.name,
  kind: row.kind,
  firmware: row.firmware,
  state: row.state,
  lastSeenAt: row.lastSeenAt === null ? null : new Date(row.lastSeenAt).toISOString(),
  createdAt: new Date(row.createdAt).toISOString(),
  timezone: row.timezone,
  timezoneAssumed: row.timezoneAssumed === 1,
  setupSession: row.setupSession,
  ...configOf(row),
  ...siteOf(row),
  ...helloOf(row),
  ...healthOf(row),
  systemCost: row.systemCost,
  savedBefore: row.savedBefore,
  co2GramsPerKWh: row.co2GramsPerKWh,
  unmeteredSolar: row.unmeteredSolar === null ? null : row.unmeteredSolar === 1,
});
