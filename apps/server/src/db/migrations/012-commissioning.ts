import type { Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('commissioningRecords')
    .addColumn('id', 'text', key)
    .addColumn('meterId', 'text', childOf('meters.id'))
    // The record belongs to the meter, and outlives its author's account.
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('set null'))
    .addColumn('createdAt', 'bigint', required)
    .addColumn('content', 'text', required)
    .execute();
  for (const [name, column] of [
    ['ByMeter', 'meterId'],
    ['ByUser', 'userId'],
  ] as const) {
    await schema
      .createIndex(`commissioningRecords${name}`)
      .on('commissioningRecords')
      .column(column)
      .execute();
  }
}
