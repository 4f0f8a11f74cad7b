import { existsSync, readdirSync } from 'node:fs';
import { Kysely, PostgresAdapter, sql, type SelectQueryBuilder } from 'kysely';
import { migrate, pendingMigrations } from './migrate';
import { migrations } from './migrations';
import {
  createPrivateFile,
  MOVED_SUFFIX,
  REPLACED_SUFFIX,
  sqliteDialect,
  sqliteFileIn,
} from './sqlite';
import type { Tables } from './tables';

export type { Tables };
/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

/** PostgreSQL if there is a URL, and else the SQLite file in the folder. */
export interface DatabasePlace {
  dataDir: string;
  databaseUrl?: string;
}

export const isPostgres = (db: Db) => db.getExecutor().adapter instanceof PostgresAdapter;

/** Holds the selected rows until commit. On SQLite, a transaction holds the whole file already. */
export function lockRows<Schema, From extends keyof Schema, Row>(
  tx: Db,
  query: SelectQueryBuilder<Schema, From, Row>,
) {
  return isPostgres(tx) ? query.forUpdate() : query;
}

/** Cuts a list into pieces that fit a statement, which takes at most 32,766 parameters. */
export function* batchesOf<Item>(items: Iterable<Item>, size = 1000) {
  const batch: Item[] = [];
  for (const item of items) if (batch.push(item) === size) yield batch.splice(0);
  if (batch.length > 0) yield batch;
}

export interface OpenOptions {
  /** A command that needs data must not make an empty database of a mistyped setting. */
  mustExist?: boolean;
}

/** Opens the database, creating it or bringing it up to this version's format first. */
export async function openDatabase(
  place: DatabasePlace,
  { mustExist }: OpenOptions = {},
): Promise<Db> {
  const file = sqliteFileIn(place.dataDir);
  let db: Db | undefined;
  try {
    if (place.databaseUrl) {
      const { postgresDialect } = await import('./postgres');
      db = new Kysely({ dialect: postgresDialect(place.databaseUrl) });
    } else {
      if (!existsSync(file)) refuseEmptyStart(place.dataDir, mustExist);
      createPrivateFile(file);
      db = new Kysely({ dialect: sqliteDialect(file) });
    }
    // First, so that nothing is written to a database from a newer version.
    const pending = await pendingMigrations(db);
    if (mustExist && pending.length === Object.keys(migrations).length) {
      throw new Error('it is empty; check that the settings are those of the server');
    }
    if (!isPostgres(db)) await tuneSqlite(db);
    if (pending.length > 0) await migrate(db, isPostgres(db));
    return db;
  } catch (cause) {
    await db?.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    const name = place.databaseUrl ? 'the database at DATABASE_URL' : file;
    throw new Error(`cannot open ${name}: ${message || code}`, { cause });
  }
}

/** A new database in the place of one that was there would look like a healthy server without users. */
function refuseEmptyStart(dataDir: string, mustExist = false) {
  const left = existsSync(dataDir) ? readdirSync(dataDir) : [];
  if (left.some((name) => name.endsWith(MOVED_SUFFIX))) {
    throw new Error('its data was moved to PostgreSQL; set DATABASE_URL');
  }
  const replaced = left.find((name) => name.includes(REPLACED_SUFFIX));
  if (replaced) throw new Error(`it is missing, though ${replaced} is there; restore a backup`);
  if (mustExist) {
    throw new Error('there is no database; check DATA_DIR, or run "smart-meter serve" to make one');
  }
}

async function tuneSqlite(db: Db) {
  await sql`pragma journal_mode = wal`.execute(db);
  // An acknowledged log entry must survive a power cut.
  await sql`pragma synchronous = full`.execute(db);
  await sql`pragma foreign_keys = on`.execute(db);
  // A deleted account must not stay readable in the file's free pages.
  await sql`pragma secure_delete = on`.execute(db);
}
