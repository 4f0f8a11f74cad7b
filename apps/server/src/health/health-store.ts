import { randomUUID } from 'node:crypto';
import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { summaryOf, worstFirst } from '@smart-meter/core/health/checks';
import { FindingBook, type FindingRecord } from '@smart-meter/core/health/finding-book';
import { makesEnergySuspect, severityOf } from '@smart-meter/core/health/kinds';
import type { VoltsClass } from '@smart-meter/core/health/nominal-volts';
import { newHealthState, SiteHealth, type HealthState } from '@smart-meter/core/health/site-health';
import { sql } from 'kysely';
import { isTurnOver, nextTurn } from '../background/pace';
import type { Db } from '../db/database';
import { markSuspect, unmarkSuspect } from '../history/edits';
import { healthOf, storedSiteOf, type StoredHealth } from '../meters/site';
import type { MeterRow } from '../meters/tables';
import { judgedSiteOf } from './judged-site';
import type { FindingRow } from './tables';

// A literal, so that both databases divide whole numbers.
const QUARTER = sql.lit(QUARTER_HOUR_MS);

export const toRecord = ({ id, kind, fromMs, toMs, details }: FindingRow): FindingRecord => ({
  ...(JSON.parse(details) as FindingRecord),
  id,
  kind,
  from: fromMs,
  to: toMs,
});

const columnsOf = ({ id, kind, from, to, ...details }: FindingRecord) => ({
  id,
  kind,
  fromMs: from,
  toMs: to,
  details: JSON.stringify(details),
});

/** A query. A finding that lies wholly in an erased period is hidden, as that period's energy is. */
export const findingsOf = (db: Db, meterId: string) =>
  db
    .selectFrom('findings')
    .selectAll()
    .where('meterId', '=', meterId)
    .where((finding) =>
      finding.not(
        finding.exists(
          finding
            .selectFrom('historyEdits as erasure')
            .select('erasure.id')
            .where((row) => row.and({ 'erasure.meterId': meterId, 'erasure.kind': 'erasure' }))
            .where('erasure.start', '<=', sql<number>`${sql.ref('fromMs')} / ${QUARTER}`)
            .where('erasure.end', '>', sql<number>`(${sql.ref('toMs')} - 1) / ${QUARTER}`),
        ),
      ),
    );

export const isSuspect = ({ kind, status }: FindingRecord) =>
  makesEnergySuspect(kind) && status !== 'mistaken';

/** A meter's health as it was read, to be changed and then saved. */
export class OpenHealth extends SiteHealth {
  private readonly storedFindings: Map<string, string>;

  constructor(
    readonly meter: MeterRow,
    readonly storedState: string | undefined,
    records: FindingRecord[],
  ) {
    const state = storedState ? (JSON.parse(storedState) as HealthState) : newHealthState();
    super(judgedSiteOf(meter), state, new FindingBook(records, randomUUID), meter.createdAt);
    this.storedFindings = new Map(records.map((each) => [each.id, JSON.stringify(each)]));
  }

  /** Also takes in a finding that has ended, so that it can be changed. */
  include(row: FindingRow) {
    const known = this.book.records.find(({ id }) => id === row.id);
    if (known) return known;
    const record = toRecord(row);
    this.book.records.push(record);
    this.storedFindings.set(record.id, JSON.stringify(record));
    return record;
  }

  changedFindings() {
    return this.book.records.flatMap((record) => {
      const stored = this.storedFindings.get(record.id);
      return stored === JSON.stringify(record) ? [] : { record, isNew: stored === undefined };
    });
  }
}

export async function openHealths(db: Db, meters: readonly MeterRow[], now: number) {
  if (meters.length === 0) return [];
  const ids = meters.map(({ id }) => id);
  const states = await db
    .selectFrom('healthStates')
    .selectAll()
    .where('meterId', 'in', ids)
    .execute();
  const findings = await db
    .selectFrom('findings')
    .selectAll()
    .where('meterId', 'in', ids)
    .where((row) => row.or([row('toMs', 'is', null), row('toMs', '>', now - HOUR_MS)]))
    .execute();
  const stateById = new Map(states.map(({ meterId, state }) => [meterId, state]));
  return meters.map((meter) => {
    const records = findings.filter(({ meterId }) => meterId === meter.id).map(toRecord);
    const health = new OpenHealth(meter, stateById.get(meter.id), records);
    health.followSite(now);
    return health;
  });
}

export async function openHealth(db: Db, meter: MeterRow, now: number) {
  const [health] = await openHealths(db, [meter], now);
  return health as OpenHealth;
}

/** Whose phones, and whose alerts, have something to hear after the commit. */
export interface HealthNews {
  changed: string[];
  withNewFindings: string[];
}

/** The transaction holds these meters. A whole fleet passes its checks at once, so it shares statements. */
export async function saveHealths(tx: Db, healths: readonly OpenHealth[]): Promise<HealthNews> {
  const changed = new Set<string>();
  const withNewFindings = new Set<string>();
  const states = [];
  const summaries = new Map<string, { attentionRank: number; ids: string[] }>();
  for (const health of healths) {
    if (isTurnOver()) await nextTurn();
    const { meter } = health;
    const state = JSON.stringify(health.state);
    if (state !== health.storedState) states.push({ meterId: meter.id, state });
    for (const { record, isNew } of health.changedFindings()) {
      await saveFinding(tx, meter.id, record);
      changed.add(meter.id);
      if (isNew) withNewFindings.add(meter.id);
    }
    const attention = [...new Set(worstFirst(health.book.open).map(({ kind }) => kind))];
    const summary = JSON.stringify({ attention, health: summaryOf(health) } satisfies StoredHealth);
    if (summary === JSON.stringify(healthOf(meter))) continue;
    const alike = summaries.get(summary) ?? {
      attentionRank: attention[0] ? severityOf(attention[0]) : 0,
      ids: [],
    };
    summaries.set(summary, alike);
    alike.ids.push(meter.id);
    changed.add(meter.id);
  }

  if (states.length > 0) {
    await tx
      .insertInto('healthStates')
      .values(states)
      .onConflict((conflict) =>
        conflict.column('meterId').doUpdateSet((row) => ({ state: row.ref('excluded.state') })),
      )
      .execute();
  }
  for (const [health, { attentionRank, ids }] of summaries) {
    await tx.updateTable('meters').set({ health, attentionRank }).where('id', 'in', ids).execute();
  }
  return { changed: [...changed], withNewFindings: [...withNewFindings] };
}

async function saveFinding(tx: Db, meterId: string, record: FindingRecord) {
  const columns = columnsOf(record);
  await tx
    .insertInto('findings')
    .values({ ...columns, meterId, announced: 0 })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
  if (isSuspect(record)) await markSuspect(tx, meterId, record.id, record.from, record.to);
  else if (makesEnergySuspect(record.kind)) await unmarkSuspect(tx, meterId, record.id);
}

/** Stores each meter's voltage class, the first time that one is known, and changes its row to match. */
export async function chooseVoltsClasses(
  tx: Db,
  sensed: readonly [MeterRow, VoltsClass | undefined][],
) {
  const idsBySite = new Map<string, string[]>();
  for (const [meter, voltsClass] of sensed) {
    if (!voltsClass || !judgedSiteOf(meter).choosesVoltsClass) continue;
    meter.site = JSON.stringify({ ...storedSiteOf(meter), voltsClass });
    idsBySite.set(meter.site, [...(idsBySite.get(meter.site) ?? []), meter.id]);
  }
  for (const [site, ids] of idsBySite) {
    await tx.updateTable('meters').set({ site }).where('id', 'in', ids).execute();
  }
}
