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
import { LIST_PIECE } from '../http/long-list';
import { requireMeter } from '../meters/guard';
import type { AlertRuleRow } from './tables';

const toAlertRule = ({ id, meterId, kind, thresholdW, enabled }: AlertRuleRow): AlertRule => ({
  id,
  meterId,
  kind,
  thresholdW,
  enabled: enabled === 1,
});

const rulesOf = (db: Db, userId: string) =>
  db.selectFrom('alertRules').selectAll().where('userId', '=', userId).where('isImplied', '=', 0);

async function ownedRule(db: Db, userId: string, ruleId: string) {
  const rule = await rulesOf(db, userId).where('id', '=', ruleId).executeTakeFirst();
  if (!rule) throw new ApiError('not_found', 'No such alert rule');
  return rule;
}

/** Checks that the user may put this rule on its meter, and returns the rule's columns. */
async function columnsOf(tx: Db, userId: string, ruleId: string, rule: NewAlertRule) {
  const { meterId, kind } = rule;
  const meter = await requireMeter(tx, userId, meterId, 'view');
  if (kind === 'solar_below_expected' && !hasSolar(meter.kind)) {
    throw new ApiError('invalid_input', 'kind: this meter does not measure solar');
  }
  const others = await rulesOf(tx, userId)
    .where('meterId', '=', meterId)
    .where('id', '!=', ruleId)
    .execute();
  if (others.length >= MAX_RULES_PER_METER) {
    throw new ApiError('conflict', `A meter can have at most ${MAX_RULES_PER_METER} alert rules`);
  }
  const thresholdW = THRESHOLD_USE[kind] === 'none' ? null : (rule.thresholdW ?? null);
  return { id: ruleId, userId, meterId, kind, thresholdW, enabled: rule.enabled ? 1 : 0 } as const;
}

const firstJudgement = ({ kind }: NewAlertRule, now: number) =>
  kind === 'solar_below_expected' ? now : null;

/** Oldest first, and read only as fast as they are sent: a fleet can have 250,000. */
export async function* listRules(db: Db, userId: string) {
  const ordered = rulesOf(db, userId).orderBy('createdAt').orderBy('id').limit(LIST_PIECE);
  for (let after = { createdAt: -1, id: '' }; ;) {
    const { createdAt, id } = after;
    const rows = await ordered
      .where((row) => row(row.refTuple('createdAt', 'id'), '>', row.tuple(createdAt, id)))
      .execute();
    yield rows.map(toAlertRule);
    const last = rows[LIST_PIECE - 1];
    if (!last) return;
    after = last;
  }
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
      isImplied: 0,
      findingKind: null,
      judgeAt: firstJudgement(input, clock.now()),
    };
    await tx.insertInto('alertRules').values(row).execute();
    return row;
  });
  bus.publish('rulesChanged', { meterId: added.meterId });
  return toAlertRule(added);
}

/**
 * An edit starts a new episode but keeps the silence, so toggling a rule cannot make it repeat.
 * On another meter or of another kind it is a new rule.
 */
export async function changeRule(
  { db, bus, clock }: ServerContext,
  userId: string,
  ruleId: string,
  change: AlertRuleChange,
) {
  const { before, after } = await db.transaction().execute(async (tx) => {
    const { meterId } = await ownedRule(tx, userId, ruleId);
    for (const id of [meterId, change.meterId ?? meterId].sort())
      await requireMeter(tx, userId, id, 'view');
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
    if (retargeted)
      Object.assign(after, { silentUntil: 0, judgeAt: firstJudgement(merged, clock.now()) });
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
    const meter = await requireMeter(
      tx,
      userId,
      (await ownedRule(tx, userId, ruleId)).meterId,
      'view',
    );
    await tx.deleteFrom('alertRules').where('id', '=', ruleId).execute();
    return meter.id;
  });
  bus.publish('rulesChanged', { meterId });
}
