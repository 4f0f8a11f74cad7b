import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

const flag = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export async function up(db: Kysely<unknown>) {
  await extendAccounts(db);
  await composeEmails(db as Kysely<{ users: { email: string } }>);

  const { schema } = db;
  const indexes = [['writeReceipts', 'userId', 'expiresAt']] as const;
  for (const [table, ...columns] of indexes) {
    await schema.createIndex(`${table}By_${columns[0]}`).on(table).columns(columns).execute();
  }
}

async function extendAccounts({ schema }: Kysely<unknown>) {
  await schema.alterTable('users').addColumn('emailVerified', 'integer', flag).execute();
  await schema.alterTable('users').addColumn('alertsByMail', 'integer', flag).execute();
  await schema.alterTable('users').addColumn('deletedAt', 'bigint').execute();
  await schema.alterTable('authorizationCodes').addColumn('passwordStamp', 'text').execute();

  await schema
    .createTable('writeReceipts')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('fingerprint', 'text', required)
    .addColumn('status', 'integer')
    .addColumn('contentType', 'text')
    .addColumn('sealedBody', 'text')
    .addColumn('aliveAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}

/** Addresses are compared in NFC. One whose composed form is taken stays as it was typed. */
async function composeEmails(db: Kysely<{ users: { email: string } }>) {
  const rows = await db.selectFrom('users').select('email').execute();
  const taken = new Set(rows.map(({ email }) => email));
  for (const { email } of rows) {
    const composed = email.normalize('NFC');
    if (taken.has(composed)) continue;
    taken.add(composed);
    await db.updateTable('users').set({ email: composed }).where('email', '=', email).execute();
  }
}
