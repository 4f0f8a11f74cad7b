import { may, type Permission, type Role } from '@smart-meter/core/roles';
import { type Db, lockRows } from '../db/database';
import { ApiError } from '../http/api-error';
import type { MeterRow } from './tables';

/** A meter as one user has it. */
export type SeenMeter = MeterRow & { role: Role };

/**
 * The guard of everything about one meter: 404 for a stranger, and 403 for a member whose role
 * lacks the permission. Inside a transaction it also holds the row, and with it the members.
 */
export async function requireMeter(
  db: Db,
  userId: string,
  meterId: string,
  permission: Permission,
): Promise<SeenMeter> {
  const query = db
    .selectFrom('meters')
    .selectAll()
    .where('id', '=', meterId)
    .where('deletedAt', 'is', null);
  const meter = await (db.isTransaction ? lockRows(db, query) : query).executeTakeFirst();
  const role = meter && (await roleIn(db, meter, userId));
  if (!role) throw new ApiError('not_found', 'No such meter');
  if (!may(role, permission)) {
    throw new ApiError('forbidden', `This meter's ${role} may not do that`);
  }
  return { ...meter, role };
}

type OwnedMeter = Pick<MeterRow, 'id' | 'ownerId'>;

export async function roleIn(db: Db, meter: OwnedMeter, userId: string) {
  return meter.ownerId === userId
    ? 'owner'
    : (await rolesIn(db, [meter])).get(meter.id)?.get(userId);
}

/** Everyone who has these meters, as roles by user by meter. */
export async function rolesIn(db: Db, meters: OwnedMeter[]) {
  const roles = new Map(
    meters.map(({ id, ownerId }) => [id, new Map<string, Role>([[ownerId, 'owner']])]),
  );
  if (meters.length === 0) return roles;
  const members = await db
    .selectFrom('meterMembers')
    .selectAll()
    .where('meterId', 'in', [...roles.keys()])
    .execute();
  for (const { meterId, userId, role } of members) roles.get(meterId)?.set(userId, role);
  return roles;
}

/** The present meters that a user owns or is a member of, each with the user's `role`. */
export function metersSeenBy(db: Db, userId: string) {
  const present = db.selectFrom('meters').selectAll('meters').where('deletedAt', 'is', null);
  const owned = present
    .select((row) => row.cast<Role>(row.val('owner'), 'text').as('role'))
    .where('ownerId', '=', userId);
  const shared = present
    .innerJoin('meterMembers', 'meterId', 'id')
    .select('role')
    .where('userId', '=', userId);
  return db.selectFrom(owned.unionAll(shared).as('meters'));
}
