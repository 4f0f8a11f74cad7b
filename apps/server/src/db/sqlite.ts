import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** How long a write waits for another process, such as the CLI, to finish its own. */
const BUSY_TIMEOUT_MS = 15_000;
const BUSY_RETRY_MS = 5;
const CACHED_SQL_CHARACTERS = 256 * 1024;

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'smart-meter.db');

/** What is added to the name of a database that is no longer the one in use. */
export const MOVED_SUFFIX = '.moved-to-postgres';
export const REPLACED_SUFFIX = '.before-restore-';

/** SQLite gives its -wal and -shm files the mode of the database, so they are private too. */
export function createPrivateFile(file: string) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  try {
    closeSync(openSync(file, 'wx', 0o600));
    return true;
  } catch (error) {
    // Closing a file that this process has open in SQLite would drop its locks, hence "wx".
    if ((error as NodeJS.ErrnoException).code === 'EEXIST') return false;
    throw error;
  }
}

function isBusy(error: unknown) {
  const { code } = error as NodeJS.ErrnoException;
  return code === 'SQLITE_BUSY' || code === 'SQLITE_BUSY_RECOVERY';
}

/** SQLite's own wait for a lock would block the event loop, and with it every live frame. */
function waitingWhileBusy(connection: DatabaseConnection): DatabaseConnection {
  return {
    streamQuery: connection.streamQuery.bind(connection),
    async executeQuery<Row>(query: CompiledQuery) {
      for (let waitedMs = 0; ; waitedMs += BUSY_RETRY_MS) {
        try {
          return await connection.executeQuery<Row>(query);
        } catch (error) {
          if (!isBusy(error) || waitedMs >= BUSY_TIMEOUT_MS) throw error;
          await setTimeout(BUSY_RETRY_MS);
        }
      }
    },
  };
}

class SharedFileDriver extends SqliteDriver {
  private connection: DatabaseConnection | undefined;
  private lastInLine = Promise.resolve();
  private admitNext = () => {};

  /** Kysely's own lock wakes every waiter at each release, which is quadratic in a burst. */
  override async acquireConnection() {
    const ahead = this.lastInLine;
    let admitNext = () => {};
    this.lastInLine = new Promise((resolve) => (admitNext = resolve));
    await ahead;
    this.admitNext = admitNext;
    const connection = await super.acquireConnection();
    return (this.connection ??= waitingWhileBusy(connection));
  }

  override async releaseConnection() {
    await super.releaseConnection();
    this.admitNext();
  }

  /** A deferred transaction that turns to writing fails at once if another process wrote first. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

export function sqliteDialect(file: string) {
  const sqlite = new Sqlite(file, { fileMustExist: true, timeout: 0 });
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => sqlite.prepare(sql),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => sqlite.close(),
  };
  return new (class extends SqliteDialect {
    override createDriver = () => new SharedFileDriver({ database });
  })({ database });
}
