import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import Sqlite from 'better-sqlite3';
import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type SqliteDatabase,
  type SqliteStatement,
  type TransactionSettings,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** How long a write waits for another process, such as the CLI, to finish its own. */
const BUSY_TIMEOUT_MS = 15_000;
const BUSY_RETRY_MS = 5;
const CACHED_SQL_CHARACTERS = 256 * 1024;

export const sqliteFileIn = (dataDir: string) => join(dataDir, 'smart-meter.db');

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

type OpenFile = SqliteDatabase & Pick<Sqlite.Database, 'inTransaction'>;

export class SharedFileAdapter extends SqliteAdapter {
  constructor(private readonly file: OpenFile) {
    super();
  }

  /**
   * Runs a select without Kysely's dozen promises. Undefined if it has to wait its turn: outside
   * its transaction, nobody may see uncommitted rows.
   */
  readIfFree(sql: string, parameters: unknown[]) {
    try {
      return this.file.inTransaction ? undefined : this.file.prepare(sql).all(parameters);
    } catch (error) {
      if (isBusy(error)) return undefined;
      throw error;
    }
  }
}

/** Building row objects here takes half the time that the native module needs for it. */
function withFastRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  statement.raw();
  let names: string[] = [];
  let blank = {};
  function toRow(values: unknown[]) {
    // At the first row, and again if a migration has changed the table.
    if (names.length !== values.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row: Record<string, unknown> = { ...blank };
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  }
  return {
    reader: true,
    run: (parameters) => statement.run(parameters),
    all: (parameters) => (statement.all(parameters) as unknown[][]).map(toRow),
    *iterate(parameters) {
      for (const values of statement.iterate(parameters)) yield toRow(values as unknown[]);
    },
  };
}

export function sqliteDialect(file: string) {
  const sqlite = new Sqlite(file, { fileMustExist: true, timeout: 0 });
  const statements = new LRUCache<string, SqliteStatement>({
    max: 500,
    maxSize: CACHED_SQL_CHARACTERS,
    sizeCalculation: (_statement, sql) => sql.length,
    memoMethod: (sql) => withFastRows(sqlite.prepare(sql)),
  });
  const database = {
    prepare: (sql: string) => statements.memo(sql),
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
  };
  return new (class extends SqliteDialect {
    override createAdapter = () => new SharedFileAdapter(database);
    override createDriver = () => new SharedFileDriver({ database });
  })({ database });
}
