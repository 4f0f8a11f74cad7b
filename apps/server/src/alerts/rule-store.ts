import { randomUUID } from 'node:crypto';
import {
  type AlertRule,
  type AlertRuleChange,
  MAX_RULES_PER_METER,
  type NewAlertRule,
  newAlertRuleSchema,
  THRESHOLD_USE,
} from '@smart-meter/core/api/alerts';
import { hasSolar } from '@smart-meter/core/meter';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { ApiError, parseInput } from '../http/api-error';
import { ownedMeter, pagesOfMeters } from '../meters/meter-store';
import type { AlertRuleRow } from './tables';

const toAlertRule = ({ id, meterId, kind, thresholdW, enabled }: AlertRuleRow): AlertRule => ({
  id,
  meterId,
  kind,
  thresholdW,
  enabled: enabled === 1,
});

const rulesOf = (db: Db, userId: string) =>
  db
    .selectFrom('alertRules')
    .innerJoin('meters', 'meters.id', 'alertRules.meterId')
    .selectAll('alertRules')
    .where('meters.ownerId', '=', userId);

async function ownedRule(db: Db, userId: string, ruleId: string) {
  const rule = await rulesOf(db, userId).where('alertRules.id', '=', ruleId).executeTakeFirst();
  if (!rule) throw new ApiError('not_found', 'No such alert rule');
  return rule;
}

/** Checks that the user may put this rule on its meter, and returns the rule's columns. */
async function columnsOf(tx: Db, userId: string, ruleId: string, rule: NewAlertRule) {
  const { meterId, kind } = rule;
  const meter = await ownedMeter(tx, userId, meterId);
  if (kind === 'solar_below_expected' && !hasSolar(meter.kind)) {
    throw new ApiError('invalid_input', 'kind: this meter does not measure solar');
  }
  const others = await tx
    .selectFrom('alertRules')
    .select('id')
    .where('meterId', '=', meterId)
    .where('id', '!=', ruleId)
    .execute();
  if (others.length >= MAX_RULES_PER_METER) {
    throw new ApiError('conflict', `A meter can have at most ${MAX_RULES_PER_METER} alert rules`);
  }
  const thresholdW = THRESHOLD_USE[kind] === 'none' ? null : (rule.thresholdW ?? null);
  return { id: ruleId, meterId, kind, thresholdW, enabled: rule.enabled ? 1 : 0 } as const;
}

const firstJudgement = ({ kind }: NewAlertRule, now: number) =>
  kind === 'solar_below_expected' ? now : null;

/** Oldest first. */
export async function listRules(db: Db, userId: string) {
  const rows: AlertRuleRow[] = [];
  for await (const meters of pagesOfMeters(db.selectFrom('meters').select('id'), userId)) {
    const meterIds = meters.map(({ id }) => id);
    rows.push(...(await rulesOf(db, userId).where('meters.id', 'in', meterIds).execute()));
  }
  rows.sort((one, other) => one.createdAt - other.createdAt || (one.id < other.id ? -1 : 1));
  return rows.map(toAlertRule);
}

export const readRule = async (db: Db, userId: string, ruleId: string) =>
  toAlertRule(await ownedRule(db, userId, ruleId));

export async function addRule(
  { db, bus, clock }: ServerContext,
  userId: string,
  input: NewAlertRule,
) {
  const added = await db.transaction().execute(async (tx) => {
    const row: AlertRuleRow = {
      ...(await columnsOf(tx, userId, randomUUID(), input)),
      createdAt: clock.now(),
      episode: 'none',
      silentUntil: 0,
      judgeAt: firstJudgement(input, clock.now()),
    };
    await tx.insertInto('alertRules').values(row).execute();
    return row;
  });
  bus.publish('rulesChanged', { meterId: added.meterId });
  return toAlertRule(added);
}

/** An edit starts a new episode but keeps the silence, so toggling a rule cannot make it repeat. */
export async function changeRule(
  { db, bus, clock }: ServerContext,
  userId: string,
  ruleId: string,
  change: AlertRuleChange,
) {
  const { before, after } = await db.transaction().execute(async (tx) => {
    const { meterId } = await ownedRule(tx, userId, ruleId);
    for (const id of [meterId, change.meterId ?? meterId].sort()) await ownedMeter(tx, userId, id);
    // Read again, now that its meter is held and it cannot fire meanwhile.
    const before = await ownedRule(tx, userId, ruleId);
    const { kind, thresholdW, enabled } = toAlertRule(before);
    const merged = parseInput(newAlertRuleSchema, {
      meterId,
      kind,
      thresholdW,
      enabled,
      ...change,
    });

    const after = { ...before, ...(await columnsOf(tx, userId, ruleId, merged)) };
    const retargeted = after.meterId !== before.meterId || after.kind !== before.kind;
    if (retargeted) after.judgeAt = firstJudgement(merged, clock.now());
    if (retargeted || after.thresholdW !== thresholdW || !after.enabled) after.episode = 'none';
    await tx.updateTable('alertRules').set(after).where('id', '=', ruleId).execute();
    return { before, after };
  });
  for (const meterId of new Set([before.meterId, after.meterId])) {
    bus.publish('rulesChanged', { meterId });
  }
  return toAlertRule(after);
}

export async function removeRule({ db, bus }: ServerContext, userId: string, ruleId: string) {
  const meterId = await db.transaction().execute(async (tx) => {
    const meter = await ownedMeter(tx, userId, (await ownedRule(tx, userId, ruleId)).meterId);
    await tx.deleteFrom('alertRules').where('id', '=', ruleId).execute();
    return meter.id;
  });
  bus.publish('rulesChanged', { meterId });
}
