import type { Db } from '../db/database';
import type { MeterHooks } from '../meters/hooks';

/** What one owner offered, or was asked, does not pass to the next. */
async function endOffers(tx: Db, { id }: { id: string }) {
  await tx.deleteFrom('transferCodes').where('meterId', '=', id).execute();
  await tx.deleteFrom('invites').where('meterId', '=', id).execute();
  await tx
    .updateTable('handovers')
    .set({ installerRequest: 'declined' })
    .where((row) => row.and({ meterId: id, installerRequest: 'pending' }))
    .execute();
}

export const sharingHooks: MeterHooks = { transferred: endOffers, deleted: endOffers };
