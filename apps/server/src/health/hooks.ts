import type { ClampResult } from '@smart-meter/core/api/commissioning';
import { checksFor } from '@smart-meter/core/health/checks';
import type { Db } from '../db/database';
import { unmarkSuspect } from '../history/edits';
import type { MeterHooks } from '../meters/hooks';
import type { MeterRow } from '../meters/tables';
import { openHealth, saveHealths, type OpenHealth } from './health-store';

/** Changes a held meter's health, and brings `meter` up to date for the caller's reply. */
export async function reviseHealth(
  tx: Db,
  meter: MeterRow,
  now: number,
  change?: (health: OpenHealth) => unknown,
) {
  const health = await openHealth(tx, meter, now);
  await change?.(health);
  const news = await saveHealths(tx, [health]);
  const summary = tx
    .selectFrom('meters')
    .select(['health', 'attentionRank'])
    .where('id', '=', meter.id);
  Object.assign(meter, await summary.executeTakeFirst());
  return { health, news };
}

/** Takes in a guided test, and gives the checks as they stand after it. */
export async function recordClampTest(
  tx: Db,
  meter: MeterRow,
  clamps: readonly ClampResult[],
  now: number,
) {
  const { health, news } = await reviseHealth(tx, meter, now, (each) =>
    each.takeClampTest(clamps, now),
  );
  return { checks: checksFor(health), news };
}

async function forgetHealth(tx: Db, meter: MeterRow, now: number) {
  const findings = await tx
    .deleteFrom('findings')
    .where('meterId', '=', meter.id)
    .returning('id')
    .execute();
  for (const { id } of findings) await unmarkSuspect(tx, meter.id, id);
  await tx.deleteFrom('healthStates').where('meterId', '=', meter.id).execute();
  await reviseHealth(tx, meter, now);
}

const startAfresh = (tx: Db, meter: MeterRow, now: number) =>
  reviseHealth(tx, meter, now, (health) => health.startAfresh(now));

/** What the last owner dismissed is news to the next. */
const showAgain = (tx: Db, meter: MeterRow, now: number) =>
  reviseHealth(tx, meter, now, ({ book }) => {
    for (const finding of book.open) finding.dismissed = false;
  });

export const healthHooks: MeterHooks = {
  patched: (tx, meter, now) => reviseHealth(tx, meter, now),
  historyRestarted: forgetHealth,
  transferred: showAgain,
  async replacing(tx, site, added, now) {
    const successor = await openHealth(tx, added, now);
    await reviseHealth(tx, site, now, (health) => health.startAfresh(now, successor));
  },
  replaced: (tx, meter, now) => reviseHealth(tx, meter, now),
  deleted: startAfresh,
  // It may have been moved or rewired while it was out of the account.
  restored: startAfresh,
};
