import { setImmediate as nextTurn } from 'node:timers/promises';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { hasSolar } from '@smart-meter/core/meter';
import type { Db } from '../db/database';
import { ApiError } from '../http/api-error';
import { headOf, parseLedger } from '../ledger/ledger';
import type { MeterHooks } from '../meters/hooks';
import { editsOf, insertEdit } from './edits';
import { eraseSomeHistory } from './erase';
import { readLedgers, writeLedgers } from './ledger-store';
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

  /** What the giver erased is not the new owner's to bring back. */
  transferred: (tx, { id }) =>
    tx
      .updateTable('historyEdits')
      .set({ createdAt: 0 })
      .where((row) => row.and({ meterId: id, kind: 'erasure' }))
      .execute(),

  /** The meter may have served somebody else meanwhile, so that time stays without data. */
  restored: (tx, { id }, now) => resumeFrom(tx, id, now),

  async replacing(tx, site, added, now) {
    if (await editsOf(tx, added.id).where('kind', '=', 'layer').executeTakeFirst()) {
      throw new ApiError('has_history', 'The new meter has imported history; take that out first');
    }
    const resumedAt = await resumeFrom(tx, site.id, added.createdAt);
    // The new meter sends its log again, so that the site gets what it has measured so far.
    await tx
      .updateTable('meterLogs')
      .set({ ownedSeq: 0, unownedUntil: Math.max(now, site.createdAt) })
      .where('serial', '=', added.serial)
      .execute();
    if (hasSolar(site.kind) !== hasSolar(added.kind)) {
      await recordEarlierMeter(tx, site.id, hasSolar(site.kind), resumedAt);
    }
  },
};

/** No difference is taken between the entries so far and those from this time on. */
async function resumeFrom(tx: Db, meterId: string, fromMs: number) {
  const { ledger = null, openDay = null } = (await readLedgers(tx, [meterId])).get(meterId) ?? {};
  const parsed = parseLedger(ledger);
  const resumedAt = Math.max(fromMs, parsed ? headOf(parsed).ts + 1 : 0);
  await writeLedgers(tx, [{ meterId, ledger, openDay, resumedAt }]);
  return resumedAt;
}

async function recordEarlierMeter(tx: Db, meterId: string, hadSolar: boolean, untilMs: number) {
  const earlier = await editsOf(tx, meterId).where('kind', '=', 'earlier_meter').execute();
  // The quarter-hour of the change belongs to the meter that measured solar.
  const end = (hadSolar ? Math.ceil : Math.floor)(untilMs / QUARTER_HOUR_MS);
  const revision = await revise(tx, meterId, ALL_TIME);
  const span = { start: earlier.at(-1)?.end ?? 0, end };
  await insertEdit(tx, {
    meterId,
    kind: 'earlier_meter',
    revision,
    hasSolar: hadSolar ? 1 : 0,
    ...span,
  });
}
