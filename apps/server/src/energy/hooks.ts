import type { MeterHooks } from '../meters/hooks';
import { headOf, parseLedger } from './ledger/ledger';
import { writeLedgers } from './log-store';

export const energyHooks: MeterHooks = {
  async historyRestarted(tx, { id }) {
    for (const table of ['energyLedgers', 'energyDays', 'energyMonths'] as const) {
      await tx.deleteFrom(table).where('meterId', '=', id).execute();
    }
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
