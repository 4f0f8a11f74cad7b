import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import type { ServerContext } from '../context';
import { isPostgres } from './database';

/** Real time, like that of the process being watched. */
const POLL_MS = 500;

/**
 * Calls `onWrite` soon after another process has written to the SQLite file: the command line has
 * no bus there to announce its changes. Returns the function that stops watching.
 */
export function watchOtherWriters({ db, log }: ServerContext, onWrite: () => Promise<unknown>) {
  const stopping = new AbortController();
  const { signal } = stopping;

  async function watch() {
    let seen: number | undefined;
    while (!signal.aborted) {
      try {
        // It moves with every commit but this connection's own.
        const { rows } = await sql<{ data_version: number }>`pragma data_version`.execute(db);
        const before = seen;
        seen = rows[0]?.data_version;
        if (before !== undefined && seen !== before) await onWrite();
      } catch (err) {
        log.debug({ err }, 'could not look for other writers');
      }
      await sleep(POLL_MS, undefined, { signal }).catch(() => {});
    }
  }

  const watching = isPostgres(db) ? undefined : watch();
  return async () => {
    stopping.abort();
    await watching;
  };
}
