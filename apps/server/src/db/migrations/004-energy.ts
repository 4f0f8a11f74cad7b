import type { Kysely } from 'kysely';
import { childOf, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('meterLogs')
    .addColumn('serial', 'text', (column) => childOf('enrollments.serial')(column).primaryKey())
    .addColumn('lastSeq', 'bigint', required)
    .execute();

  await schema
    .createTable('energyLedgers')
    .addColumn('meterId', 'text', (column) => childOf('meters.id')(column).primaryKey())
    .addColumn('resumedAt', 'bigint', required)
    .addColumn('ledger', 'text')
    .addColumn('openDay', 'integer')
    .execute();

  await schema
    .createTable('energyDays')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('day', 'integer', required)
    .addColumn('quarters', 'bytea', required)
    .addPrimaryKeyConstraint('energyDaysKey', ['meterId', 'day'])
    .execute();

  await schema
    .createTable('energyMonths')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('month', 'integer', required)
    .addColumn('basis', 'text', required)
    .addColumn('days', 'bytea', required)
    .addPrimaryKeyConstraint('energyMonthsKey', ['meterId', 'month'])
    .execute();
}
