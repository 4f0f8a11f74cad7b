import type { Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('imports')
    .addColumn('id', 'text', key)
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('name', 'text')
    .addColumn('contents', 'text')
    .addColumn('progress', 'double precision')
    .addColumn('appliedAt', 'bigint')
    .addColumn('expiresAt', 'bigint')
    .execute();
  await schema.createIndex('importsByMeter').on('imports').column('meterId').execute();

  await schema
    .createTable('importDrafts')
    .addColumn('importId', 'text', childOf('imports.id'))
    .addColumn('part', 'integer', required)
    .addColumn('bytes', 'bytea', required)
    .addPrimaryKeyConstraint('importDraftsKey', ['importId', 'part'])
    .execute();
}
