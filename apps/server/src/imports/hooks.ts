import type { Db } from '../db/database';
import type { MeterHooks } from '../meters/hooks';

const importsOf = (tx: Db, meterId: string) =>
  tx.deleteFrom('imports').where('meterId', '=', meterId);

export const importHooks: MeterHooks = {
  historyRestarted: (tx, { id }) => importsOf(tx, id).execute(),
  /** A file that waits may hold the giver's name and address. */
  transferred: (tx, { id }) => importsOf(tx, id).where('appliedAt', 'is', null).execute(),
};
