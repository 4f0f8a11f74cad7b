import { sql, type Kysely } from 'kysely';
import { migrations } from './migrations';
import type { Tables } from './tables';

/** Reads only. Refuses a database that holds a migration which this version does not know. */
export async function pendingMigrations(db: Kysely<Tables>) {
  const applied = await appliedMigrations(db);
  const unknown = applied.find((name) => !Object.hasOwn(migrations, name));
  if (unknown) {
    throw new Error(
      `it was written by a newer version of smart-meter (migration ${unknown}) and was left ` +
        'untouched; upgrade, or restore a backup made by this version',
    );
  }
  return Object.entries(migrations).filter(([name]) => !applied.includes(name));
}

/**
 * All or nothing, and one process at a time. Kysely's migrator gives neither on SQLite, where the
 * server and the CLI may start together.
 */
export async function migrate(db: Kysely<Tables>, onPostgres: boolean) {
  await db.transaction().execute(async (tx) => {
    if (onPostgres) await sql`select pg_advisory_xact_lock(hashtext(current_schema()))`.execute(tx);
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    for (const [name, { up }] of await pendingMigrations(tx)) {
      await up(tx as unknown as Kysely<unknown>);
      await tx.insertInto('migrations').values({ name }).execute();
    }
  });
}

async function appliedMigrations(db: Kysely<Tables>) {
  try {
    const rows = await db.selectFrom('migrations').select('name').execute();
    return rows.map(({ name }) => name);
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException;
    const isNewDatabase = code === '42P01' || message.startsWith('no such table');
    if (isNewDatabase) return [];
    throw error;
  }
}
