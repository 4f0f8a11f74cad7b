import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import { isPostgres, type Db } from './database';

/** With up to 64 columns, this many rows fit one statement on both databases. */
const BATCH_ROWS = 500;

type Row = Record<string, unknown>;

/**
 * Copies one snapshot of `source` into the empty `target`, all or nothing, and counts the rows.
 * One of them is SQLite and the other PostgreSQL, both in this version's format.
 */
export async function copyRows(source: Db, target: Db) {
  const tables = await parentsFirst(isPostgres(source) ? target : source);
  const snapshot = source.transaction().setAccessMode('read only');
  return snapshot.setIsolationLevel('repeatable read').execute((from) =>
    target.transaction().execute(async (to) => {
      for (const root of ['users', 'enrollments'] as const) {
        if (await to.selectFrom(root).selectAll().limit(1).executeTakeFirst()) {
          throw new Error('the database at DATABASE_URL already holds data; use an empty one');
        }
      }
      // A server that ran on the empty database left keys of its own.
      await to.deleteFrom('secrets').execute();
      let copied = 0;
      for (const table of tables) copied += await copyTable(from, to, table);
      return copied;
    }),
  );
}

async function copyTable(from: Db, to: Db, table: string) {
  const batches = isPostgres(from) ? fetchAll(from, table) : stream(from, table);
  let copied = 0;
  try {
    for (let { value: rows } = await batches.next(); rows;) {
      copied += rows.length;
      const written = to
        .insertInto(table as never)
        .values(rows as never)
        .execute();
      // The turn lets a statement leave for PostgreSQL, which then works while we read.
      [{ value: rows }] = await Promise.all([nextTurn().then(() => batches.next()), written]);
    }
  } finally {
    await batches.return();
  }
  return copied;
}

/** Read from the schema itself, so that no new table can be forgotten. */
async function parentsFirst(sqlite: Db) {
  const { rows } = await sql<{ name: string; parent: string | null }>`
    select t.name, k."table" as parent
    from sqlite_schema t left join pragma_foreign_key_list(t.name) k
    where t.type = 'table' and t.name not like 'sqlite_%' and t.name <> 'migrations'
  `.execute(sqlite);
  const ordered = new Set<string>();
  const visit = (table: string) => {
    for (const { name, parent } of rows) if (name === table && parent) visit(parent);
    ordered.add(table);
  };
  for (const { name } of rows) visit(name);
  return ordered;
}

async function* fetchAll(postgres: Db, table: string) {
  await sql`declare copied cursor for select * from ${sql.id(table)}`.execute(postgres);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(BATCH_ROWS)} from copied`.execute(postgres);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(postgres);
}

async function* stream(sqlite: Db, table: string) {
  let rows: Row[] = [];
  const everyRow = sqlite.selectFrom(table as 'migrations').selectAll();
  for await (const row of everyRow.stream()) {
    if (rows.push(row) < BATCH_ROWS) continue;
    yield rows;
    rows = [];
  }
  if (rows.length > 0) yield rows;
}
