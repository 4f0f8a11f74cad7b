import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>) {
  await db.schema
    .alterTable('meters')
    .addColumn('timezoneAssumed', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  // Earlier releases stored a missing zone as UTC, so those owners are asked once.
  await sql`update meters set ${sql.ref('timezoneAssumed')} = 1 where timezone = 'UTC'`.execute(db);
}
