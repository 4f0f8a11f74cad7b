import { type ColumnDefinitionBuilder, type Kysely, sql } from 'kysely';
import { childOf, key, required } from '../columns';
import { repairStoredHistory } from './009-history-repair';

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

  await repairCursors(db);
  await repairStoredHistory(db);
}

async function repairCursors(db: Kysely<unknown>) {
  // No meter has logged this much: one wild entry has made all later ones pass for old.
  await sql`update "meterLogs" set "lastSeq" = 0 where "lastSeq" >= ${sql.lit(2 ** 31)}`.execute(
    db,
  );
  await sql`update "meterLogs" set "ownedSeq" = "lastSeq"`.execute(db);
  // A log that no history has taken was acknowledged without an owner, at some unknown time.
  await sql`
    update "meterLogs" set "ownedSeq" = 0, "unownedUntil" = ${sql.lit(Number.MAX_SAFE_INTEGER)}
    where serial not in (
      select serial from meters join "energyLedgers" on "meterId" = id where ledger is not null
    )`.execute(db);
}
