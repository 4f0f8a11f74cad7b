import { sql, type Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  for (const column of ['site', 'hello', 'health']) {
    await schema.alterTable('meters').addColumn(column, 'text').execute();
  }
  await schema
    .alterTable('meters')
    .addColumn('attentionRank', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();

  await schema.alterTable('alertEvents').addColumn('findingKind', 'text').execute();
  await schema.alterTable('alertRules').addColumn('findingKind', 'text').execute();
  await schema
    .alterTable('alertRules')
    .addColumn('isImplied', 'integer', (column) => column.notNull().defaultTo(0))
    .execute();
  await schema
    .createTable('allMeterAlerts')
    .addColumn('userId', 'text', (column) => childOf('users.id')(column).primaryKey())
    .execute();
  await schema
    .createTable('silencedMeters')
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addPrimaryKeyConstraint('silencedMetersKey', ['userId', 'meterId'])
    .execute();
  await schema.createIndex('silencesByMeter').on('silencedMeters').column('meterId').execute();

  await schema
    .createTable('phaseAnchors')
    .addColumn('meterId', 'text', (column) => childOf('meters.id')(column).primaryKey())
    .addColumn('entry', 'text', required)
    .addColumn('openDay', 'integer', required)
    .execute();
  await schema
    .createTable('phaseDays')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('day', 'integer', required)
    .addColumn('quarters', 'bytea', required)
    .addPrimaryKeyConstraint('phaseDaysKey', ['meterId', 'day'])
    .execute();

  await schema
    .createTable('healthStates')
    .addColumn('meterId', 'text', (column) => childOf('meters.id')(column).primaryKey())
    .addColumn('state', 'text', required)
    .execute();

  await schema
    .createTable('findings')
    .addColumn('id', 'text', key)
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('kind', 'text', required)
    .addColumn('fromMs', 'bigint', required)
    .addColumn('toMs', 'bigint')
    .addColumn('details', 'text', required)
    .addColumn('announced', 'integer', required)
    .execute();
  await schema
    .createIndex('findingsByMeter')
    .on('findings')
    .columns(['meterId', 'fromMs'])
    .execute();
  await schema
    .createIndex('findingsToAnnounce')
    .on('findings')
    .column('meterId')
    .where(sql.ref('announced'), '=', sql.lit(0))
    .execute();
}
