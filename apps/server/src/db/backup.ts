import { existsSync } from 'node:fs';
import { chmod, copyFile, link, open, rename } from 'node:fs/promises';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, sql } from 'kysely';
import { copyRows } from './copy-rows';
import { openDatabase, type DatabasePlace, type Db } from './database';
import { pendingMigrations } from './migrate';
import { inScratchFolder } from './scratch-folder';
import { createPrivateFile, MOVED_SUFFIX, REPLACED_SUFFIX, sqliteFileIn } from './sqlite';

/** Writes a consistent copy while the server runs. From either database, it is one SQLite file. */
export async function backUp(place: DatabasePlace, file: string) {
  if (existsSync(file)) throw new Error(`${file} already exists; choose another name`);
  await inScratchFolder(dirname(file), async (scratch) => {
    const draft = sqliteFileIn(scratch);
    if (place.databaseUrl) {
      await copyBetween(await openUnchanged(place.databaseUrl), () => openDraft(scratch));
    } else {
      createPrivateFile(draft);
      // Not through openDatabase: a backup made before an upgrade must not migrate anything.
      withSqlite(existingFileIn(place.dataDir), (live) => live.prepare('vacuum into ?').run(draft));
    }
    checkIntegrity(draft, 'the backup');
    await moveDurably(draft, file);
  });
}

/**
 * On SQLite the server must be stopped, and the present database is kept under the name that this
 * returns. On PostgreSQL the database must be empty.
 */
export async function restore(place: DatabasePlace, file: string, now: Date) {
  if (!existsSync(file)) throw new Error(`${file} does not exist`);
  return inScratchFolder(place.dataDir, async (scratch) => {
    const draft = sqliteFileIn(scratch);
    await copyFile(file, draft);
    await chmod(draft, 0o600);
    checkIntegrity(draft, file);
    if (place.databaseUrl) return void (await copyToPostgres(scratch, place));

    // Refuses a backup from a newer version before anything is replaced.
    await (await openDatabase({ dataDir: scratch })).destroy();
    const present = sqliteFileIn(place.dataDir);
    const kept = `${present}${REPLACED_SUFFIX}${now.toISOString().replaceAll(':', '')}`;
    const hadDatabase = existsSync(present);
    if (hadDatabase) {
      refuseIfInUse(present);
      // A second name, so that there is a database at every moment: one rename replaces it.
      await link(present, kept).catch(() => copyFile(present, kept));
    }
    // Only a damaged database still has these.
    for (const part of ['-wal', '-shm']) {
      if (existsSync(present + part)) await rename(present + part, kept + part);
    }
    await moveDurably(draft, present);
    return hadDatabase ? kept : undefined;
  });
}

/** Copies the SQLite database into the empty PostgreSQL one, and puts the file aside. */
export async function moveToPostgres({ dataDir, databaseUrl }: DatabasePlace) {
  if (!databaseUrl) throw new Error('set DATABASE_URL to the PostgreSQL database to move to');
  const file = existingFileIn(dataDir);
  refuseIfInUse(file);
  const rows = await copyToPostgres(dataDir, { dataDir, databaseUrl });
  // Under its own name, a command without DATABASE_URL would go on changing it.
  const kept = file + MOVED_SUFFIX;
  await moveDurably(file, kept);
  return { rows, kept };
}

const copyToPostgres = async (dataDir: string, place: DatabasePlace) =>
  copyBetween(await openDatabase({ dataDir }), () => openDatabase(place));

/** A backup must neither migrate the database of a running server, nor create a mistyped one. */
async function openUnchanged(databaseUrl: string) {
  const { postgresDialect } = await import('./postgres');
  const db: Db = new Kysely({ dialect: postgresDialect(databaseUrl) });
  try {
    if ((await pendingMigrations(db)).length === 0) return db;
    throw new Error('it is empty, or from an older version, which must make the backup');
  } catch (cause) {
    await db.destroy();
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(`cannot back up the database at DATABASE_URL: ${message || code}`, { cause });
  }
}

/** A draft that fails is thrown away, so it need not be written twice, as a log would have it. */
async function openDraft(dataDir: string) {
  const db = await openDatabase({ dataDir });
  await sql`pragma journal_mode = memory`.execute(db);
  return db;
}

async function copyBetween(source: Db, openTarget: () => Promise<Db>) {
  let target: Db | undefined;
  try {
    target = await openTarget();
    return await copyRows(source, target);
  } finally {
    await Promise.all([source.destroy(), target?.destroy()]);
  }
}

function existingFileIn(dataDir: string) {
  const file = sqliteFileIn(dataDir);
  if (!existsSync(file))
    throw new Error(`there is no database at ${file}; check DATA_DIR and DATABASE_URL`);
  return file;
}

function withSqlite<Result>(file: string, use: (sqlite: Sqlite.Database) => Result) {
  const sqlite = new Sqlite(file, { fileMustExist: true, timeout: 1000 });
  try {
    return use(sqlite);
  } finally {
    sqlite.close();
  }
}

function checkIntegrity(file: string, name: string) {
  try {
    withSqlite(file, (sqlite) => {
      sqlite.prepare('select name from migrations').get();
      const verdict = sqlite.pragma('integrity_check(1)', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
    });
  } catch (cause) {
    const reason = (cause as Error).message;
    throw new Error(`${name} is damaged, or is not a smart-meter database (${reason})`, { cause });
  }
}

/** Every open connection to a WAL database holds a shared lock, so this fails while one exists. */
function refuseIfInUse(file: string) {
  try {
    withSqlite(file, (sqlite) => sqlite.exec('pragma locking_mode = exclusive; begin exclusive'));
  } catch (cause) {
    const { code = '' } = cause as NodeJS.ErrnoException;
    // Damage is no obstacle: it is the usual reason for a restore.
    if (/^SQLITE_(CORRUPT|NOTADB)/.test(code)) return;
    if (!code.startsWith('SQLITE_BUSY')) throw cause;
    throw new Error(`${file} is in use; stop the server first`, { cause });
  }
}

async function moveDurably(from: string, to: string) {
  await flush(from);
  await rename(from, to);
  if (process.platform !== 'win32') await flush(dirname(to), 'r');
}

async function flush(path: string, flags = 'r+') {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}
