import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { isPostgres, type Db } from '../db/database';

/** Real time, like that of the process being watched. */
const POLL_MS = 500;

const MARK = 'lastCommand';

/** Differs from the last result if another process has written since. */
async function readMark(db: Db) {
  // SQLite's moves with every commit but this connection's own.
  const query = isPostgres(db)
    ? sql`select value from secrets where name = ${MARK}`
    : sql`pragma data_version`;
  return JSON.stringify((await query.execute(db)).rows);
}

/** Runs a command's work. On PostgreSQL, leaves a mark if that concerns a socket. */
export async function markingChanges({ db, bus }: ServerContext, work: () => Promise<unknown>) {
  let hasChanged = false;
  for (const topic of ['meterChanged', 'accessChanged'] as const) {
    bus.subscribe(topic, () => (hasChanged = true));
  }
  await work();
  if (!hasChanged || !isPostgres(db)) return;
  const value = randomUUID();
  await db
    .insertInto('secrets')
    .values({ name: MARK, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ value }))
    .execute();
}

/**
 * Calls `onWrite` soon after a command has written to the database: it has no bus on which to
 * announce its changes. Returns the function that stops watching.
 */
export function watchOtherWriters({ db, log }: ServerContext, onWrite: () => Promise<unknown>) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function watch() {
    let seen: string | undefined;
    while (!signal.aborted) {
      try {
        const before = seen;
        seen = await readMark(db);
        if (before !== undefined && seen !== before) await onWrite();
      } catch (err) {
        log.debug({ err }, 'could not look for other writers');
      }
      await sleep(POLL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const watching = watch();
  return async () => {
    stopping.abort();
    await watching;
  };
}
