import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@smart-meter/core/clock';
import type { Logger } from 'pino';
import type { DatabasePlace } from './database';
import { tryLockFile } from './file-lock';

const RETRY_MS = 5 * SECOND_MS;
const TAKEN =
  'another server is using this database; stop it, or give every node the same NATS_URL';

/**
 * Without NATS a server would take the meters of any other for offline, so it must be alone. Nodes
 * with NATS share the lock. Returns the function that releases it.
 */
export async function lockForServer(
  { dataDir, databaseUrl, natsUrl }: DatabasePlace & { natsUrl?: string },
  log: Logger,
) {
  const shared = natsUrl !== undefined;
  if (!databaseUrl) {
    const release = tryLockFile(join(dataDir, 'serve.lock'), { shared });
    if (!release) throw new Error(TAKEN);
    return release;
  }

  const { tryAdvisoryLock } = await import('./postgres');
  const first = await tryAdvisoryLock(databaseUrl, shared);
  if (!first) throw new Error(TAKEN);
  let lock = first;
  const stopping = new AbortController();
  const { signal } = stopping;

  /** The lock goes with its connection, as when PostgreSQL restarts. */
  async function holdOn(url: string) {
    await lock.lost;
    while (await sleep(RETRY_MS, true, { signal }).catch(() => false)) {
      const next = await tryAdvisoryLock(url, shared).catch(() => undefined);
      if (next === null) log.error(TAKEN);
      if (!next) continue;
      lock = next;
      await (signal.aborted ? lock.release() : lock.lost);
    }
  }
  void holdOn(databaseUrl);
  return () => {
    stopping.abort();
    return lock.release();
  };
}
