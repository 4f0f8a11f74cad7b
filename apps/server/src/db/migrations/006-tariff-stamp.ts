import type { Kysely } from 'kysely';

export async function up({ schema }: Kysely<unknown>) {
  await schema.alterTable('meters').addColumn('tariffStamp', 'text').execute();
}
