import { setImmediate as nextTurn } from 'node:timers/promises';
import type { DropCounts, ReceivedEntry } from '@smart-meter/core/link/meter-link';
import { BatchQueue } from '../background/batch-queue';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import { type LogBatch, type LogChange, storeLogs } from './log-store';

export type { LogChange };

// A commit runs on the thread that relays live frames, so these keep it to a few milliseconds.
const MAX_MESSAGES_PER_COMMIT = 64;
const MAX_ENTRIES_PER_COMMIT = 2000;

interface Append extends LogBatch {
  resolve(dropped: DropCounts): void;
  reject(error: unknown): void;
}

/** What a domain above the history does with new entries. */
export interface LogListener {
  /** Gets all meters of a commit at once, after their quarter-hours are written. */
  inCommit?(tx: Db, changes: readonly LogChange[], now: number): Promise<unknown>;
  /** Only this meter's acknowledgement waits for the promise, and it is sent even if that fails. */
  afterCommit?(change: LogChange): Promise<unknown> | undefined;
}

export interface LogWriter {
  /** Resolves once the entries, in ascending `seq`, are on disk and visible to queries, with the count of those left out. */
  append(
    serial: string,
    entries: readonly ReceivedEntry[],
    askedFor?: string | null,
  ): Promise<DropCounts>;
  /** Resolves when nothing is waiting to be written. */
  idle(): Promise<void>;
}

/** Log messages that arrive together share one commit, and so one flush to disk. */
export function createLogWriter(context: ServerContext, listeners: LogListener[] = []): LogWriter {
  const { db, clock, log } = context;
  const followUps = new Set<Promise<unknown>>();

  const store = (appends: Append[]) =>
    db.transaction().execute(async (tx) => {
      const now = clock.now();
      const stored = await storeLogs(tx, appends, now);
      const { changes } = stored;
      if (changes.length > 0) for (const each of listeners) await each.inCommit?.(tx, changes, now);
      return stored;
    });

  function followUp(change: LogChange) {
    const jobs = listeners.flatMap((listener) => listener.afterCommit?.(change) ?? []);
    if (jobs.length === 0) return undefined;
    const done: Promise<unknown> = Promise.all(jobs)
      .catch((err: unknown) => log.warn({ err, meterId: change.meter.id }, 'log not followed up'))
      .finally(() => followUps.delete(done));
    followUps.add(done);
    return done;
  }

  async function commit(appends: Append[]) {
    let stored: Awaited<ReturnType<typeof store>>;
    try {
      stored = await store(appends);
    } catch (error) {
      // One meter's trouble, or a lost race for a lock, must not fail the others.
      if (appends.length > 1) for (const append of appends) await commit([append]);
      else appends[0]?.reject(error);
      return;
    }
    const { changes, droppedBySerial } = stored;
    const pending = new Map(changes.map((change) => [change.meter.serial, followUp(change)]));
    for (const { serial, resolve } of appends) {
      const dropped = droppedBySerial.get(serial) ?? {};
      droppedBySerial.delete(serial);
      void Promise.resolve(pending.get(serial)).then(() => resolve(dropped));
    }
  }

  const queue = new BatchQueue<Append>({
    size: MAX_MESSAGES_PER_COMMIT,
    async work(appends) {
      for (const [index, group] of groupsOf(appends).entries()) {
        if (index > 0) await nextTurn();
        await commit(group);
      }
    },
    onError: (error, appends) => appends.forEach((append) => append.reject(error)),
  });

  return {
    append: (serial, entries, askedFor) =>
      new Promise((resolve, reject) => queue.add({ serial, entries, askedFor, resolve, reject })),
    async idle() {
      await queue.idle();
      await Promise.all(followUps);
    },
  };
}

function groupsOf(appends: Append[]) {
  const groups: Append[][] = [];
  let entryCount = Infinity;
  for (const append of appends) {
    entryCount += append.entries.length;
    if (entryCount > MAX_ENTRIES_PER_COMMIT) {
      groups.push([]);
      entryCount = append.entries.length;
    }
    groups.at(-1)?.push(append);
  }
  return groups;
}
