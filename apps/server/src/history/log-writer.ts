import { setImmediate as nextTurn } from 'node:timers/promises';
import type { LogEntry } from '@smart-meter/core/link/meter-link';
import type { ServerContext } from '../context';
import { BatchQueue } from '../background/batch-queue';
import { monthOf } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import { type LedgerChange, type LogBatch, storeLogs } from './log-store';
import { MeterHistory } from '../energy/meter-history';

// A commit runs on the thread that relays live frames, so these keep it to a few milliseconds.
const MAX_MESSAGES_PER_COMMIT = 64;
const MAX_ENTRIES_PER_COMMIT = 2000;

interface Append extends LogBatch {
  resolve(): void;
  reject(error: unknown): void;
}

export interface LogWriter {
  /** Resolves once the entries, in ascending `seq`, are on disk and visible to queries. */
  append(serial: string, entries: readonly LogEntry[]): Promise<void>;
  /** Resolves when nothing is waiting to be written. */
  idle(): Promise<void>;
}

/** Log messages that arrive together share one commit, and so one flush to disk. */
export function createLogWriter(context: ServerContext): LogWriter {
  const { db, clock } = context;

  async function commit(appends: Append[]) {
    let changes: LedgerChange[];
    try {
      changes = await db.transaction().execute((tx) => storeLogs(tx, appends, clock.now()));
    } catch (error) {
      // One meter's trouble, or a lost race for a lock, must not fail the others.
      if (appends.length > 1) for (const append of appends) await commit([append]);
      else appends[0]?.reject(error);
      return;
    }
    const closing = new Map(
      changes.filter(closesMonth).map((change) => [change.meter.serial, change]),
    );
    for (const append of appends) {
      const change = closing.get(append.serial);
      if (change) rollUps.add({ change, append });
      else append.resolve();
    }
  }

  // A whole fleet closes its month at once, so commits do not wait for this. Only the meter's own
  // acknowledgement does, which keeps a long back-fill from running ahead of its roll-ups.
  const rollUps = new BatchQueue<{ change: LedgerChange; append: Append }>({
    size: 1,
    async work(items) {
      for (const { change, append } of items) {
        await MeterHistory.rollUp(context, change.meter.id, change.before?.anchor.ts);
        append.resolve();
      }
    },
    onError: (_, items) => items.forEach(({ append }) => append.resolve()),
  });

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
    append: (serial, entries) =>
      new Promise((resolve, reject) => queue.add({ serial, entries, resolve, reject })),
    idle: () => queue.idle().then(() => rollUps.idle()),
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

function closesMonth({ meter, before, after }: LedgerChange) {
  const monthAt = (ms: number) => monthOf(calendarOf(meter.timezone).dayAt(ms));
  return monthAt(after.anchor.ts) > monthAt(before?.anchor.ts ?? after.startedAt);
}
