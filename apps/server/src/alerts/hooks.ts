import { hasSolar } from '@smart-meter/core/meter';
import type { Db } from '../db/database';
import type { MeterHooks } from '../meters/hooks';

async function forgetAlerts(tx: Db, meterId: string, userIds?: string[]) {
  for (const table of ['alertRules', 'alertEvents', 'silencedMeters'] as const) {
    const all = tx.deleteFrom(table).where('meterId', '=', meterId);
    await (userIds ? all.where('userId', 'in', userIds) : all).execute();
  }
}

export const alertHooks: MeterHooks = {
  transferred: (tx, { id }) => forgetAlerts(tx, id),
  deleted: (tx, { id }) => forgetAlerts(tx, id),
  /** Midday has moved, so the low-solar rules work out anew when they are due. */
  zoneChanged: (tx, { id }, now) =>
    tx
      .updateTable('alertRules')
      .set({ judgeAt: now })
      .where('meterId', '=', id)
      .where('judgeAt', 'is not', null)
      .execute(),
  /** Without solar clamps, every day would look like a low one. */
  async replaced(tx, { id, kind }) {
    if (hasSolar(kind)) return;
    await tx
      .deleteFrom('alertRules')
      .where((rule) => rule.and({ meterId: id, kind: 'solar_below_expected' }))
      .execute();
  },
  membersRemoved: (tx, { id }, userIds) => forgetAlerts(tx, id, userIds),
};
