import { HOUR_MS, SECOND_MS } from '@smart-meter/core/clock';
import { repeat } from '../background/repeat';
import type { ServerContext } from '../context';
import { deleteAbandonedScraps } from '../history/layers';
import { deleteAppliedDrafts } from '../imports/import-store';
import { undoLapsedReservations } from '../meters/claims';
import { emptyWriteAheadLog, purgeDeletedAccounts } from './account-deletion';

const RESERVATION_CHECK_MS = 15 * SECOND_MS;
const EXPIRING = [
  'authorizationCodes',
  'sessions',
  'claimNonces',
  'transferCodes',
  'invites',
  'handovers',
  'mailLinks',
  'outbox',
  'writeReceipts',
  'imports',
] as const;

/** Nothing depends on when this runs: whatever has lapsed is refused where it is read. */
async function purgeLapsed({ db, clock }: ServerContext) {
  const now = clock.now();
  for (const table of EXPIRING) await db.deleteFrom(table).where('expiresAt', '<=', now).execute();
  await purgeDeletedAccounts(db);

  // One meter a turn, since each takes years of history with it.
  const due = db.selectFrom('meters').select('id').where('deletedAt', 'is not', null);
  for (;;) {
    const next = due.where('purgeAt', '<=', now).limit(1);
    const { numDeletedRows } = await db
      .deleteFrom('meters')
      .where('id', 'in', next)
      .where('deletedAt', 'is not', null)
      .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) return emptyWriteAheadLog(db);
    await new Promise(setImmediate);
  }
}

/** Every node may run this at once. Returns the function that stops it. */
export function startRetention(context: ServerContext) {
  const stops = [
    repeat(context, RESERVATION_CHECK_MS, undoLapsedReservations),
    repeat(context, HOUR_MS, purgeLapsed),
    repeat(context, HOUR_MS, deleteAbandonedScraps),
    repeat(context, HOUR_MS, deleteAppliedDrafts),
  ];
  return () => Promise.all(stops.map((stop) => stop()));
}
