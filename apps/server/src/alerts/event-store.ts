import { DAY_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { toAlertEvent } from './alert-event';

const KEEP_EVENTS_MS = 365 * DAY_MS;

export async function listEvents(db: Db, userId: string, limit: number) {
  const rows = await db
    .selectFrom('alertEvents')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('ts', 'desc')
    .orderBy('id')
    .limit(limit)
    .execute();
  return rows.map(toAlertEvent);
}

export async function markRead(db: Db, userId: string, ids: string[] | undefined) {
  if (ids?.length === 0) return;
  const unread = db
    .updateTable('alertEvents')
    .set({ read: 1 })
    .where('userId', '=', userId)
    .where('read', '=', 0);
  await (ids ? unread.where('id', 'in', ids) : unread).execute();
}

export async function purgeOldEvents({ db, clock }: ServerContext) {
  await db
    .deleteFrom('alertEvents')
    .where('ts', '<', clock.now() - KEEP_EVENTS_MS)
    .execute();
}
