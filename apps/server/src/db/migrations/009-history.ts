import type { ColumnDefinitionBuilder, Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

const zeroAtFirst = (column: ColumnDefinitionBuilder) => column.notNull().defaultTo(0);

export async function up(db: Kysely<unknown>) {
  const { schema } = db;
  await schema.alterTable('meterLogs').addColumn('ownedSeq', 'bigint', zeroAtFirst).execute();
  await schema.alterTable('meterLogs').addColumn('unownedUntil', 'bigint', zeroAtFirst).execute();
  await schema.alterTable('energyLedgers').addColumn('revisions', 'text').execute();
  await schema.alterTable('energyLedgers').addColumn('importedUntil', 'integer').execute();

  await schema
    .createTable('energySetAside')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('fromMs', 'bigint', required)
    .addColumn('toMs', 'bigint', required)
    .addColumn('cause', 'text', required)
    .addColumn('importWh', 'bigint', required)
    .addColumn('exportWh', 'bigint', required)
    .addColumn('solarWh', 'bigint', required)
    .addColumn('isCounted', 'integer', required)
    .addPrimaryKeyConstraint('energySetAsideKey', ['meterId', 'toMs', 'cause'])
    .execute();

  await schema
    .createTable('historyEdits')
    .addColumn('id', 'text', key)
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('kind', 'text', required)
    .addColumn('key', 'text', required)
    .addColumn('start', 'integer', required)
    .addColumn('end', 'integer', required)
    .addColumn('revision', 'integer', required)
    .addColumn('createdAt', 'bigint', required)
    .addColumn('longest', 'integer', required)
    .addColumn('hasSolar', 'integer', required)
    .execute();
  await schema.createIndex('historyEditsByMeter').on('historyEdits').column('meterId').execute();

  await schema
    .createTable('historyChunks')
    .addColumn('layerId', 'text', childOf('historyEdits.id'))
    .addColumn('start', 'integer', required)
    .addColumn('quantity', 'text', required)
    .addColumn('end', 'integer', required)
    .addColumn('rows', 'bytea', required)
    .addPrimaryKeyConstraint('historyChunksKey', ['layerId', 'start', 'quantity'])
    .execute();
}
