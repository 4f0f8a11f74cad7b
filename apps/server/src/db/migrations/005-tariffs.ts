import type { Kysely } from 'kysely';
import { childOf, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('tariffs')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('effectiveFrom', 'text', required)
    .addColumn('currency', 'text', required)
    .addColumn('importPrice', 'text', required)
    .addColumn('exportPrice', 'text', required)
    .addColumn('standingChargePerDay', 'text', required)
    .addColumn('windows', 'text', required)
    .addColumn('needsConfirmation', 'integer', required)
    .addColumn('updatedAt', 'bigint', required)
    .addPrimaryKeyConstraint('tariffsKey', ['meterId', 'effectiveFrom'])
    .execute();
}
