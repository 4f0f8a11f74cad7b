import { sql, type Kysely } from 'kysely';
import { childOf, required } from '../columns';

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

  await schema.alterTable('meters').addColumn('pendingConfigStamp', 'text').execute();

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
