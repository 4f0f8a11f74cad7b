import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

const flag = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export async function up(db: Kysely<unknown>) {
  await extendAccounts(db);
  await composeEmails(db as Kysely<{ users: { email: string } }>);
  await addSharing(db);
  await addMail(db);

  const { schema } = db;
  const indexes = [
    ['writeReceipts', 'userId', 'expiresAt'],
    ['handovers', 'meterId'],
    ['handovers', 'giverId'],
    ['handovers', 'receiverId'],
    ['mailLinks', 'userId'],
    ['outbox', 'userId'],
    ['outbox', 'dueAt'],
  ] as const;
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

async function addSharing({ schema }: Kysely<unknown>) {
  await schema.alterTable('transferCodes').addColumn('includeCosts', 'integer', flag).execute();
  await schema.alterTable('transferCodes').addColumn('stayAsInstaller', 'integer', flag).execute();

  await schema
    .createTable('invites')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('role', 'text', required)
    .addColumn('codeHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .addPrimaryKeyConstraint('invitesKey', ['meterId', 'role'])
    .execute();

  await schema
    .createTable('handovers')
    .addColumn('id', 'text', key)
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('giverId', 'text', childOf('users.id'))
    .addColumn('receiverId', 'text', childOf('users.id'))
    .addColumn('meterName', 'text', required)
    .addColumn('at', 'bigint', required)
    .addColumn('installerRequest', 'text', required)
    .addColumn('giverDismissed', 'integer', flag)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}

async function addMail({ schema }: Kysely<unknown>) {
  await schema
    .createTable('mailLinks')
    .addColumn('hash', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('purpose', 'text', required)
    .addColumn('email', 'text', required)
    .addColumn('used', 'integer', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('outbox')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('recipient', 'text', required)
    .addColumn('subject', 'text', required)
    .addColumn('text', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('dueAt', 'bigint', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
