import { setImmediate as nextTurn } from 'node:timers/promises';
import type { MeterHooks } from '../meters/hooks';
import { eraseSomeHistory } from './erase';
import { headOf, parseLedger } from '../ledger/ledger';
import { writeLedgers } from './ledger-store';
import { ALL_TIME, revise } from './revisions';

export const energyHooks: MeterHooks = {
  async historyRestarted(tx, { id }) {
    while (await eraseSomeHistory(tx, [id])) await nextTurn();
    await tx.deleteFrom('historyEdits').where('meterId', '=', id).execute();
    await tx.deleteFrom('energySetAside').where('meterId', '=', id).execute();
    await revise(tx, id, ALL_TIME);
    await tx
      .updateTable('energyLedgers')
      .set({ resumedAt: 0, ledger: null, openDay: null, importedUntil: null })
      .where('meterId', '=', id)
      .execute();
  },

  /** The meter may have served somebody else meanwhile, so that time stays without data. */
  async restored(tx, { id }, now) {
    const rows = await tx
      .selectFrom('energyLedgers')
      .selectAll()
      .where('meterId', '=', id)
      .execute();
    const [stored = { meterId: id, ledger: null, openDay: null }] = rows;
    const ledger = parseLedger(stored.ledger);
    const resumedAt = Math.max(now, ledger ? headOf(ledger).ts + 1 : 0);
    await writeLedgers(tx, [{ ...stored, resumedAt }]);
  },
};
