import { foldForSearch } from '@smart-meter/core/search';
import { sql, type Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

type Tables = { meters: Record<'id' | 'name' | 'foldedName' | 'nameOrder', string> };

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .createTable('meterMembers')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('role', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .addPrimaryKeyConstraint('meterMembersKey', ['meterId', 'userId'])
    .execute();
  await schema.createIndex('meterMembersByUser').on('meterMembers').column('userId').execute();

  await schema
    .createTable('meterNotes')
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('note', 'text', required)
    .addColumn('foldedNote', 'text', required)
    .addPrimaryKeyConstraint('meterNotesKey', ['userId', 'meterId'])
    .execute();
  await schema.createIndex('meterNotesByMeter').on('meterNotes').column('meterId').execute();

  await schema
    .createTable('readOnlyKeys')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('keyHash', 'text', (column) => column.notNull().unique())
    .addColumn('createdAt', 'bigint', required)
    .addColumn('lastUsedAt', 'bigint')
    .execute();
  await schema.createIndex('readOnlyKeysByUser').on('readOnlyKeys').column('userId').execute();

  await schema.alterTable('meters').addColumn('pendingConfigStamp', 'text').execute();

  await addNameColumns(db as Kysely<Tables>);

  // SQLite cannot add a required column that refers to another table.
  await schema
    .alterTable('alertRules')
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .execute();
  await sql`
    update "alertRules" set "userId" = (select "ownerId" from meters where meters.id = "meterId")
  `.execute(db);
  await schema
    .createIndex('alertRulesByUser')
    .on('alertRules')
    .columns(['userId', 'createdAt', 'id'])
    .execute();
}

async function addNameColumns(db: Kysely<Tables>) {
  for (const name of ['foldedName', 'nameOrder']) {
    await db.schema
      .alterTable('meters')
      .addColumn(name, 'text', (column) => column.notNull().defaultTo(''))
      .execute();
  }
  for (const { id, name } of await db.selectFrom('meters').select(['id', 'name']).execute()) {
    const foldedName = foldForSearch(name);
    const nameOrder = foldedName.replace(/\d+/g, (digits) => digits.padStart(12, '0'));
    await db.updateTable('meters').set({ foldedName, nameOrder }).where('id', '=', id).execute();
  }
}
