import { randomUUID } from 'node:crypto';
import { ALL_METERS_RULE_ID } from '@smart-meter/core/api/alerts';
import { MINUTE_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import { type Db, lockRows } from '../db/database';
import type { MeterRow } from '../meters/tables';
import { toAlertEvent } from './alert-event';
import { mailAlerts } from './alert-mail';
import type { AlertEventRow, AlertRuleRow } from './tables';

export const SILENCE_MS = 30 * MINUTE_MS;

export type HeldMeter = Pick<MeterRow, 'id' | 'name' | 'state' | 'lastSeenAt'>;
type Measure = Pick<AlertEventRow, 'thresholdW' | 'valueW'>;

/** Starts and ends the episodes of rules whose meters are held by the transaction `tx`. */
export class Episodes {
  readonly events: AlertEventRow[] = [];

  constructor(
    readonly tx: Db,
    readonly now: number,
    readonly meters: Map<string, HeldMeter>,
  ) {}

  async enabledRules(column: 'id' | 'meterId', values: string[]) {
    if (values.length === 0) return [];
    const rules = this.tx.selectFrom('alertRules').selectAll().where('enabled', '=', 1);
    const found = await rules.where(column, 'in', values).execute();
    return found.filter((rule) => this.meters.has(rule.meterId));
  }

  /** Fires unless this episode has fired already or the rule is silent. Returns whether it did. */
  async announce(rule: AlertRuleRow, measure: Measure = { thresholdW: null, valueW: null }) {
    const meter = this.meters.get(rule.meterId);
    if (!meter || rule.episode === 'announced' || this.now < rule.silentUntil) return false;
    await this.change(rule, { episode: 'announced', silentUntil: this.now + SILENCE_MS });
    const event: AlertEventRow = {
      id: randomUUID(),
      userId: rule.userId,
      meterId: meter.id,
      ruleId: rule.isImplied ? ALL_METERS_RULE_ID : rule.id,
      ts: this.now,
      kind: rule.kind,
      meterName: meter.name,
      findingKind: rule.kind === 'new_finding' ? rule.findingKind : null,
      ...measure,
      read: 0,
    };
    await this.tx.insertInto('alertEvents').values(event).execute();
    this.events.push(event);
    return true;
  }

  async end(rule: AlertRuleRow) {
    if (rule.episode !== 'none') await this.change(rule, { episode: 'none' });
  }

  async change(rule: AlertRuleRow, changes: Partial<AlertRuleRow>) {
    await this.tx.updateTable('alertRules').set(changes).where('id', '=', rule.id).execute();
    Object.assign(rule, changes);
  }
}

/**
 * Runs `work` in a transaction that holds these meters, and publishes its events after the commit.
 * Holding the meter makes each alert fire once, and only for someone who still has it, however many nodes try.
 */
export async function withAlerts<Result>(
  { db, bus, clock, settings }: ServerContext,
  meterIds: string[],
  work: (episodes: Episodes) => Promise<Result>,
) {
  let isMailed = false;
  const { result, events } = await db.transaction().execute(async (tx) => {
    const query = tx
      .selectFrom('meters')
      .select(['id', 'name', 'state', 'lastSeenAt'])
      .where('id', 'in', meterIds)
      .where('deletedAt', 'is', null)
      // Everything that holds several meters takes them in this order, so none can deadlock.
      .orderBy('id');
    const meters = await lockRows(tx, query).execute();
    const episodes = new Episodes(tx, clock.now(), new Map(meters.map((row) => [row.id, row])));
    const result = await work(episodes);
    if (settings.mail) isMailed = await mailAlerts(tx, episodes.events);
    return { result, events: episodes.events };
  });
  if (isMailed) bus.publish('mailQueued', null);
  for (const row of events) bus.publish('alert', { userId: row.userId, event: toAlertEvent(row) });
  return result;
}
