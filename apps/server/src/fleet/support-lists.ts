import type { Db } from '../db/database';
import { StoredHistory } from '../history/stored-history';
import { ApiError } from '../http/api-error';
import { presentMeters, toMeter } from '../meters/meter-store';
import { findEnrollment } from '../meters/ownership';

// What an operator looks up during a support call. None of it holds a key, a price or a note.

export const listUsers = (db: Db) =>
  db
    .selectFrom('users')
    .select(['email', 'displayName', 'emailVerified', 'createdAt'])
    .select((row) => [
      row
        .selectFrom('meters')
        .select(row.fn.countAll<number>().as('count'))
        .whereRef('ownerId', '=', 'users.id')
        .where('meters.deletedAt', 'is', null)
        .as('owned'),
      row
        .selectFrom('meterMembers')
        .select(row.fn.countAll<number>().as('count'))
        .whereRef('userId', '=', 'users.id')
        .as('shared'),
    ])
    .where('deletedAt', 'is', null)
    .orderBy('email')
    .execute();

/** Every enrolled serial, or those of one owner. */
export function listEnrolled(db: Db, ownerId?: string) {
  const all = db
    .selectFrom('enrollments')
    .leftJoin('meters', (join) =>
      join.onRef('meters.serial', '=', 'enrollments.serial').on('meters.deletedAt', 'is', null),
    )
    .leftJoin('users', 'users.id', 'meters.ownerId')
    .select(['enrollments.serial', 'state', 'lastSeenAt', 'firmware', 'email', 'name'])
    .orderBy('enrollments.serial');
  return (ownerId ? all.where('ownerId', '=', ownerId) : all).execute();
}

export async function describeSerial(db: Db, serial: string) {
  const enrollment = await findEnrollment(db, serial);
  if (!enrollment) throw new ApiError('not_found', `${serial} is not enrolled`);
  const { channels } = enrollment;
  const row = await presentMeters(db).where('serial', '=', serial).executeTakeFirst();
  const deleted = await db
    .selectFrom('meters')
    .innerJoin('users', 'users.id', 'ownerId')
    .select(['email', 'purgeAt'])
    .where('serial', '=', serial)
    .where('meters.deletedAt', 'is not', null)
    .execute();
  if (!row) return { channels, deleted };

  const owner = await db
    .selectFrom('users')
    .select('email')
    .where('id', '=', row.ownerId)
    .executeTakeFirstOrThrow();
  const members = await db
    .selectFrom('meterMembers')
    .innerJoin('users', 'users.id', 'userId')
    .select(['email', 'role'])
    .where('meterId', '=', row.id)
    .orderBy('email')
    .execute();
  const { loggedUntilMs } = await StoredHistory.open(db, row);
  return {
    channels,
    deleted,
    present: { meter: toMeter(row, 'installer'), owner: owner.email, members, loggedUntilMs },
  };
}
