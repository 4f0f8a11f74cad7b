import type { DeviceToken } from '@smart-meter/core/api/alerts';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';

const MAX_DEVICES_PER_USER = 100;

/** An installation belongs to whoever signed in on it last. */
export async function registerDevice(
  { db, clock }: ServerContext,
  userId: string,
  device: DeviceToken,
) {
  const row = { ...device, userId, updatedAt: clock.now() };
  await db.transaction().execute(async (tx) => {
    await tx
      .insertInto('deviceTokens')
      .values(row)
      .onConflict((conflict) => conflict.column('token').doUpdateSet(row))
      .execute();
    const newest = tx
      .selectFrom('deviceTokens')
      .select('token')
      .where('userId', '=', userId)
      .orderBy('updatedAt', 'desc')
      .limit(MAX_DEVICES_PER_USER);
    await tx
      .deleteFrom('deviceTokens')
      .where('userId', '=', userId)
      .where('token', 'not in', newest)
      .execute();
  });
}

export async function unregisterDevice(db: Db, userId: string, token: string) {
  await db
    .deleteFrom('deviceTokens')
    .where('token', '=', token)
    .where('userId', '=', userId)
    .execute();
}
