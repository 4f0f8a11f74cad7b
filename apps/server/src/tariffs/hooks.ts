import { calendarOf } from '../calendar/zone-calendar';
import type { MeterHooks } from '../meters/hooks';
import { copyOwnSeries } from '../prices/series-transfer';
import {
  readPriceHistory,
  restamp,
  setNeedsConfirmation,
  writeTariffs,
} from '../prices/tariff-store';
import { withEnd } from './tariff-change';

export const tariffHooks: MeterHooks = {
  /** What the giver paid is theirs. The bank and the credit are part of how the site is billed. */
  async transferred(tx, meter) {
    const { id } = meter;
    await copyOwnSeries(tx, meter);
    await setNeedsConfirmation(tx, id, 1);
    const papers = tx.deleteFrom('paperBills').where('meterId', '=', id);
    await papers.where('bankedKWh', 'is', null).where('credit', 'is', null).execute();
    await tx.updateTable('paperBills').set({ total: null }).where('meterId', '=', id).execute();
  },

  /** The tariff ends. The prices that past days had stay with the history, and go with it. */
  async deleted(tx, { id, timezone }, now) {
    const before = await readPriceHistory(tx, id);
    if (before.hasEnded || before.currency === null) return;
    const today = calendarOf(timezone).dayAt(now);
    const past = before.withRows(before.rows.slice(0, before.indexOn(today) + 1));
    await writeTariffs(tx, id, before, withEnd(past, today + 1));
  },

  async historyRestarted(tx, { id }) {
    await tx.deleteFrom('paperBills').where('meterId', '=', id).execute();
    await restamp(tx, id);
  },
};
