import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@smart-meter/core/clock';
import { defaultMeterConfig, KIND_BY_CHANNELS } from '@smart-meter/core/meter';
import type { ServerContext } from '../context';
import { isPostgres, lockRows, type Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { requireMeter } from './guard';
import { runHooks } from './hooks';
import { removeMembers } from './members';
import { announceChange, changeMeter, presentMeters } from './meter-store';
import { nameColumnsOf } from './name-columns';
import type { EnrollmentRow, MeterRow } from './tables';

const HISTORY_KEPT_MS = 30 * DAY_MS;

export function newMeterRow(
  { serial, channels }: Pick<EnrollmentRow, 'serial' | 'channels'>,
  given: Pick<MeterRow, 'ownerId' | 'timezone' | 'createdAt'>,
): MeterRow {
  const { invert, netting } = defaultMeterConfig(channels);
  return {
    id: randomUUID(),
    serial,
    ...nameColumnsOf(serial),
    kind: KIND_BY_CHANNELS[channels],
    firmware: 'unknown',
    state: 'offline',
    lastSeenAt: null,
    timezoneAssumed: 0,
    invert: JSON.stringify(invert),
    netting,
    systemCost: null,
    savedBefore: null,
    savedBeforeUntil: null,
    co2GramsPerKWh: null,
    unmeteredSolar: null,
    site: null,
    hello: null,
    health: null,
    attentionRank: 0,
    setupSession: null,
    reservedUntil: null,
    deletedAt: null,
    purgeAt: null,
    tariffStamp: null,
    pendingConfigStamp: null,
    ...given,
  };
}

export const lockMeterOf = (tx: Db, serial: string) =>
  lockRows(tx, presentMeters(tx).where('serial', '=', serial)).executeTakeFirst();

/** Deleted meters whose history their owner can still get back, the latest first. */
export const keptMeters = (tx: Db, now: number) =>
  tx
    .selectFrom('meters')
    .selectAll()
    .where('deletedAt', 'is not', null)
    .where('purgeAt', '>', now)
    .orderBy('purgeAt', 'desc');

/** Brings a deleted meter back to its owner, with its id, `createdAt` and history. */
export async function restoreMeter(
  context: ServerContext,
  tx: Db,
  id: string,
  changes: Partial<MeterRow>,
  now: number,
) {
  const restored = await changeMeter(tx, id, { ...changes, deletedAt: null });
  await runHooks(context, 'restored', tx, restored, now);
  return restored;
}

/** Frees the serial. A reservation leaves nothing, except the history that it had brought back. */
export async function removeMeter(context: ServerContext, tx: Db, meter: MeterRow, now: number) {
  if (meter.state === 'provisioning' && meter.purgeAt === null) {
    await tx.deleteFrom('meters').where('id', '=', meter.id).execute();
    return;
  }
  await tx.deleteFrom('grantedSessions').where('meterId', '=', meter.id).execute();
  await removeMembers(context, tx, meter);
  const deleted = await changeMeter(tx, meter.id, {
    state: 'offline',
    // Added again, it counts as new: it has not been marked offline, so it cannot come back online.
    lastSeenAt: null,
    reservedUntil: null,
    deletedAt: now,
    purgeAt: meter.purgeAt ?? now + HISTORY_KEPT_MS,
  });
  await runHooks(context, 'deleted', tx, deleted, now);
}

/** Removes the meter that `find` locks and gives, if any, and tells every node. */
export async function findAndRemoveMeter(
  context: ServerContext,
  find: (tx: Db) => Promise<MeterRow | undefined>,
) {
  const removed = await context.db.transaction().execute(async (tx) => {
    const meter = await find(tx);
    if (meter) await removeMeter(context, tx, meter, context.clock.now());
    return meter;
  });
  if (removed) announceChange(context, removed);
  return removed;
}

export const deleteMeter = (context: ServerContext, userId: string, meterId: string) =>
  findAndRemoveMeter(context, (tx) => requireMeter(tx, userId, meterId, 'manage'));

/** Support's way to free a serial. Gives the meter as it was, or undefined if it had no owner. */
export const releaseMeter = (context: ServerContext, serial: string) =>
  findAndRemoveMeter(context, async (tx) => {
    if (!(await findEnrollment(tx, serial))) {
      throw new ApiError('not_found', `${serial} is not enrolled`);
    }
    return lockMeterOf(tx, serial);
  });

/**
 * Inside a transaction, it also holds the row, but not its key: PostgreSQL checks that again when
 * another transaction changes a meter twice, and that one holds the meter which this one needs next.
 */
export function findEnrollment(db: Db, serial: string) {
  const query = db.selectFrom('enrollments').selectAll().where('serial', '=', serial);
  return (db.isTransaction && isPostgres(db) ? query.forNoKeyUpdate() : query).executeTakeFirst();
}
