import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import { implyRules } from './all-meters';
import { type Episodes, type HeldMeter, withAlerts } from './episodes';
import { isStillNews } from './finding-alerts';

const KIND_BY_STATE = { live: 'meter_online', offline: 'meter_offline' } as const;

/** Moves held meters to `state` and records the alerts that follow, in the same transaction. */
export async function changeState(
  episodes: Episodes,
  meters: HeldMeter[],
  state: 'live' | 'offline',
) {
  if (meters.length === 0) return;
  const ids = meters.map((meter) => meter.id);
  await episodes.tx.updateTable('meters').set({ state }).where('id', 'in', ids).execute();

  // A meter that was never heard before is new, not back.
  const known = meters.filter((meter) => meter.lastSeenAt !== null).map((meter) => meter.id);
  if (state === 'offline') await implyRules(episodes, known, 'meter_offline');
  for (const rule of await episodes.enabledRules('meterId', known)) {
    if (rule.kind === KIND_BY_STATE[state]) {
      await episodes.end(rule);
      if (!(await episodes.announce(rule))) await episodes.change(rule, { episode: 'waiting' });
    } else if (rule.kind !== 'solar_below_expected' && rule.kind !== 'new_finding') {
      await episodes.end(rule);
    }
  }
}

/** Fires the episodes that began in a silence and have outlasted it. */
export async function announceWaiting(context: ServerContext) {
  const due = await context.db
    .selectFrom('alertRules')
    .select(['id', 'meterId'])
    // A literal, or SQLite would not use the partial index.
    .where('episode', '=', sql.lit('waiting'))
    .where('silentUntil', '<=', context.clock.now())
    .execute();
  for (const batch of batchesOf(due, 100)) {
    const meterIds = batch.map((rule) => rule.meterId);
    const ruleIds = batch.map((rule) => rule.id);
    await withAlerts(context, meterIds, async (episodes) => {
      for (const rule of await episodes.enabledRules('id', ruleIds)) {
        if (rule.episode !== 'waiting') continue;
        await ((await isStillNews(episodes, rule)) ? episodes.announce(rule) : episodes.end(rule));
      }
    });
  }
}
