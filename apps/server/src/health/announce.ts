import { DAY_MS } from '@smart-meter/core/clock';
import { worstFirst } from '@smart-meter/core/health/checks';
import { sql } from 'kysely';
import { withAlerts } from '../alerts/episodes';
import { announceFinding } from '../alerts/finding-alerts';
import type { ServerContext } from '../context';
import { batchesOf } from '../db/database';
import type { HealthNews } from './health-store';

// A literal, or SQLite would not use the partial index.
const NOT_YET = sql.lit(0 as const);

/** Call after the commit. Never rejects: `announceLeftOver` makes up for a failure. */
export async function announceHealth(
  context: ServerContext,
  { changed, withNewFindings }: HealthNews,
) {
  for (const meterId of changed) context.bus.publish('changed', { meterId, what: 'findings' });
  await announce(context, withNewFindings).catch((err: unknown) =>
    context.log.warn({ err }, 'could not announce findings'),
  );
}

/** Those whose node stopped between storing and announcing them. */
export async function announceLeftOver(context: ServerContext) {
  const rows = await context.db
    .selectFrom('findings')
    .innerJoin('meters', 'meters.id', 'findings.meterId')
    .select('meterId')
    .distinct()
    .where('announced', '=', NOT_YET)
    .where('meters.deletedAt', 'is', null)
    .execute();
  await announce(
    context,
    rows.map(({ meterId }) => meterId),
  );
}

async function announce(context: ServerContext, meterIds: string[]) {
  for (const batch of batchesOf(meterIds, 100)) {
    await withAlerts(context, batch, async (episodes) => {
      const findings = await episodes.tx
        .updateTable('findings')
        .set({ announced: 1 })
        .where('announced', '=', NOT_YET)
        .where('meterId', 'in', batch)
        .returning(['meterId', 'kind', 'toMs'])
        .execute();
      // A back-fill brings findings that are long over.
      const news = findings.filter(({ toMs }) => toMs === null || toMs > episodes.now - DAY_MS);
      for (const { meterId, kind } of worstFirst(news))
        await announceFinding(episodes, meterId, kind);
    });
  }
}
