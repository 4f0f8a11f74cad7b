import { sql, type Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('alertRules')
    .addColumn('id', 'text', key)
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('kind', 'text', required)
    .addColumn('thresholdW', 'double precision')
    .addColumn('enabled', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('episode', 'text', required)
    .addColumn('silentUntil', 'bigint', required)
    .addColumn('judgeAt', 'bigint')
    .execute();
  await schema.createIndex('alertRulesByMeter').on('alertRules').column('meterId').execute();
  await schema
    .createIndex('alertRulesWaiting')
    .on('alertRules')
    .column('silentUntil')
    .where(sql.ref('episode'), '=', 'waiting')
    .execute();
  await schema
    .createIndex('alertRulesToJudge')
    .on('alertRules')
    .column('judgeAt')
    .where('judgeAt', 'is not', null)
    .execute();

  await schema
    .createTable('alertEvents')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('ruleId', 'text', required)
    .addColumn('ts', 'bigint', required)
    .addColumn('kind', 'text', required)
    .addColumn('meterName', 'text', required)
    .addColumn('thresholdW', 'double precision')
    .addColumn('valueW', 'double precision')
    .addColumn('read', 'integer', required)
    .execute();
  await schema
    .createIndex('alertEventsByUser')
    .on('alertEvents')
    .columns(['userId', 'ts'])
    .execute();
  await schema.createIndex('alertEventsByMeter').on('alertEvents').column('meterId').execute();

  await schema
    .createTable('deviceTokens')
    .addColumn('token', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('platform', 'text', required)
    .addColumn('updatedAt', 'bigint', required)
    .execute();
  await schema.createIndex('deviceTokensByUser').on('deviceTokens').column('userId').execute();
}
