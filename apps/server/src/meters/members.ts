import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { MeterRow } from './tables';

/**
 * Ends one membership, or all, with whatever the members kept on the meter. The transaction must
 * hold the meter, and `announceChange` after its commit ends their sockets. Gives who was removed.
 */
export async function removeMembers(
  { meterHooks }: ServerContext,
  tx: Db,
  meter: MeterRow,
  userId?: string,
) {
  const all = tx.deleteFrom('meterMembers').where('meterId', '=', meter.id).returning('userId');
  const rows = await (userId === undefined ? all : all.where('userId', '=', userId)).execute();
  const userIds = rows.map((row) => row.userId);
  if (userIds.length === 0) return userIds;
  for (const hooks of meterHooks) await hooks.membersRemoved?.(tx, meter, userIds);
  return userIds;
}
