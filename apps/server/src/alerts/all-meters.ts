import { randomUUID } from 'node:crypto';
import type { AlertKind, AlertSettings } from '@smart-meter/core/api/alerts';
import type { Db } from '../db/database';
import { requireMeter, rolesIn } from '../meters/guard';
import type { Episodes } from './episodes';
import type { AlertRuleRow } from './tables';

export async function readAlertSettings(db: Db, userId: string): Promise<AlertSettings> {
  const asked = await db
    .selectFrom('allMeterAlerts')
    .selectAll()
    .where('userId', '=', userId)
    .execute();
  const silenced = await db
    .selectFrom('silencedMeters')
    .select('meterId')
    .where('userId', '=', userId)
    .orderBy('meterId')
    .execute();
  return { allMeters: asked.length > 0, silencedMeterIds: silenced.map(({ meterId }) => meterId) };
}

const dropImplied = (db: Db, userId: string) =>
  db.deleteFrom('alertRules').where('userId', '=', userId).where('isImplied', '=', 1);

export async function setAllMeters(db: Db, userId: string, isOn: boolean) {
  if (isOn) {
    await db
      .insertInto('allMeterAlerts')
      .values({ userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else {
    await db.deleteFrom('allMeterAlerts').where('userId', '=', userId).execute();
    await dropImplied(db, userId).execute();
  }
}

export const setSilence = (db: Db, userId: string, meterId: string, isSilenced: boolean) =>
  db.transaction().execute(async (tx) => {
    await requireMeter(tx, userId, meterId, 'view');
    await tx
      .deleteFrom('silencedMeters')
      .where((row) => row.and({ userId, meterId }))
      .execute();
    if (!isSilenced) return;
    await tx.insertInto('silencedMeters').values({ userId, meterId }).execute();
    await dropImplied(tx, userId).where('meterId', '=', meterId).execute();
  });

/**
 * Call before rules of this kind fire. Whoever has asked to hear of all their meters gets a hidden
 * rule, which then keeps its silences like any other, unless a rule of their own will tell them.
 */
export async function implyRules({ tx, now }: Episodes, meterIds: string[], kind: AlertKind) {
  if (meterIds.length === 0) return;
  const meters = await tx
    .selectFrom('meters')
    .select(['id', 'ownerId'])
    .where('id', 'in', meterIds)
    .execute();
  const roles = await rolesIn(tx, meters);
  const userIds = [...new Set([...roles.values()].flatMap((users) => [...users.keys()]))];
  if (userIds.length === 0) return;
  const listeners = await tx
    .selectFrom('allMeterAlerts')
    .selectAll()
    .where('userId', 'in', userIds)
    .execute();
  if (listeners.length === 0) return;
  const silenced = await tx
    .selectFrom('silencedMeters')
    .selectAll()
    .where('meterId', 'in', meterIds)
    .execute();
  const rules = await tx
    .selectFrom('alertRules')
    .selectAll()
    .where('meterId', 'in', meterIds)
    .where((row) => row.and({ kind, enabled: 1 }))
    .execute();

  for (const [meterId, users] of roles) {
    for (const { userId } of listeners.filter((listener) => users.has(listener.userId))) {
      const isTheirs = (row: { meterId: string; userId: string }) =>
        row.meterId === meterId && row.userId === userId;
      const own = rules.filter(isTheirs);
      const implied = own.find(({ isImplied }) => isImplied);
      const isWanted = own.every(({ isImplied }) => isImplied) && !silenced.some(isTheirs);
      if (implied && !isWanted)
        await tx.deleteFrom('alertRules').where('id', '=', implied.id).execute();
      if (implied || !isWanted) continue;
      const rule: AlertRuleRow = {
        id: randomUUID(),
        userId,
        meterId,
        kind,
        thresholdW: null,
        enabled: 1,
        createdAt: now,
        episode: 'none',
        silentUntil: 0,
        judgeAt: null,
        isImplied: 1,
        findingKind: null,
      };
      await tx.insertInto('alertRules').values(rule).execute();
    }
  }
}
