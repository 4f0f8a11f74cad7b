import type { Db } from '../db/database';
import { overlaps, type Span } from '../ledger/quarter-series';

export const ALL_TIME: Span = { start: 0, end: 2 ** 31 - 1 };
const MAX_REVISIONS = 32;

/** A change of the past. Numbers count up for as long as the meter's row exists. */
export interface Revision extends Span {
  number: number;
}

export const parseRevisions = (json: string | null | undefined) =>
  json ? (JSON.parse(json) as Revision[]) : [];

export const latestRevisionIn = (revisions: readonly Revision[], span: Span) =>
  revisions.findLast((revision) => overlaps(revision, span))?.number ?? 0;

/** Records that a span reads differently now, so that nothing made from it is used again. */
export async function revise(tx: Db, meterId: string, { start, end }: Span) {
  // The update that changes nothing holds the row on PostgreSQL.
  const stored = await tx
    .insertInto('energyLedgers')
    .values({ meterId, resumedAt: 0 })
    .onConflict((conflict) => conflict.column('meterId').doUpdateSet({ meterId }))
    .returning('revisions')
    .executeTakeFirstOrThrow();
  const earlier = parseRevisions(stored.revisions);
  const number = (earlier.at(-1)?.number ?? 0) + 1;
  const stillShowing = earlier.filter((each) => each.start < start || each.end > end);
  const revisions = JSON.stringify(shortened([...stillShowing, { start, end, number }]));
  await tx.updateTable('energyLedgers').set({ revisions }).where('meterId', '=', meterId).execute();
  return number;
}

/** Joining the oldest two can only make a roll-up look stale that was not. */
function shortened(revisions: Revision[]) {
  const [first, second, ...rest] = revisions;
  if (!first || !second || revisions.length <= MAX_REVISIONS) return revisions;
  const start = Math.min(first.start, second.start);
  return [{ start, end: Math.max(first.end, second.end), number: second.number }, ...rest];
}
