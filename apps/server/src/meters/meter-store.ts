import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { Meter } from '@smart-meter/core/api/meters';
import { METER_FEATURES, type MeterConfig } from '@smart-meter/core/meter';
import { may, type Role } from '@smart-meter/core/roles';
import type { ServerContext } from '../context';
import { batchesOf, type Db } from '../db/database';
import { LIST_PIECE } from '../http/long-list';
import { metersSeenBy } from './guard';
import { nameColumnsOf } from './name-columns';
import { healthOf, helloOf, siteOf } from './site';
import type { MeterRow } from './tables';

/** Every meter but the deleted ones. */
export const presentMeters = (db: Db) =>
  db.selectFrom('meters').selectAll().where('deletedAt', 'is', null);

/** Oldest first, a piece at a time. */
export async function* listMeters(db: Db, userId: string) {
  const seen = await metersSeenBy(db, userId)
    .select(['id', 'role'])
    .orderBy('createdAt')
    .orderBy('serial')
    .execute();
  for (const piece of batchesOf(seen, LIST_PIECE)) yield await readSeenMeters(db, piece);
}

/** In the given order, without any that were deleted meanwhile. */
export async function readSeenMeters(db: Db, seen: { id: string; role: Role }[]) {
  const ids = seen.map(({ id }) => id);
  const rows = ids.length > 0 ? await presentMeters(db).where('id', 'in', ids).execute() : [];
  const byId = new Map(rows.map((row) => [row.id, row]));
  return seen.flatMap(({ id, role }) => {
    const row = byId.get(id);
    return row ? [toMeter(row, role)] : [];
  });
}

export const changeMeter = (db: Db, meterId: string, changes: Partial<MeterRow>) =>
  db
    .updateTable('meters')
    .set({ ...changes, ...(changes.name !== undefined && nameColumnsOf(changes.name)) })
    .where('id', '=', meterId)
    .returningAll()
    .executeTakeFirstOrThrow();

const sentTo = (row: MeterRow) => [
  configOf(row),
  METER_FEATURES.map((field) => siteOf(row)[field]),
];

/** Also marks the config as pending, if these changes are news to the meter. */
export function reconfigureMeter(tx: Db, meter: MeterRow, changes: Partial<MeterRow>) {
  const isNews = !isDeepStrictEqual(sentTo(meter), sentTo({ ...meter, ...changes }));
  return changeMeter(tx, meter.id, {
    ...changes,
    ...(isNews && { pendingConfigStamp: randomUUID() }),
  });
}

/** Call after the commit. */
export const announceChange = ({ bus }: ServerContext, meter: Pick<MeterRow, 'id' | 'serial'>) =>
  bus.publish('meterChanged', { meterId: meter.id, serial: meter.serial });

export const configOf = (row: Pick<MeterRow, 'invert' | 'netting'>): MeterConfig => ({
  invert: JSON.parse(row.invert) as boolean[],
  netting: row.netting,
});

export const toMeter = (row: MeterRow, role: Role): Meter => ({
  id: row.id,
  serial: row.serial,
  ownerId: row.ownerId,
  role,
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
  configPending: row.pendingConfigStamp !== null,
  systemCost: may(role, 'viewMoney') ? row.systemCost : null,
  savedBefore: may(role, 'viewMoney') ? row.savedBefore : null,
  savedBeforeUntil: row.savedBeforeUntil,
  co2GramsPerKWh: row.co2GramsPerKWh,
  unmeteredSolar: row.unmeteredSolar === null ? null : row.unmeteredSolar === 1,
});
