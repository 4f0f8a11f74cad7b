import { sql, type Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('enrollments')
    .addColumn('serial', 'text', key)
    .addColumn('channels', 'integer', required)
    .addColumn('ingestKeyHash', 'text', required)
    .addColumn('claimKey', 'text', required)
    .execute();

  await schema
    .createTable('meters')
    .addColumn('id', 'text', key)
    .addColumn('serial', 'text', childOf('enrollments.serial'))
    .addColumn('ownerId', 'text', childOf('users.id'))
    .addColumn('name', 'text', required)
    .addColumn('kind', 'text', required)
    .addColumn('firmware', 'text', required)
    .addColumn('state', 'text', required)
    .addColumn('lastSeenAt', 'bigint')
    .addColumn('createdAt', 'bigint', required)
    .addColumn('timezone', 'text', required)
    .addColumn('invert', 'text', required)
    .addColumn('netting', 'text', required)
    .addColumn('systemCost', 'text')
    .addColumn('savedBefore', 'text')
    .addColumn('co2GramsPerKWh', 'double precision')
    .addColumn('unmeteredSolar', 'integer')
    .addColumn('setupSession', 'text')
    .addColumn('reservedUntil', 'bigint')
    .addColumn('deletedAt', 'bigint')
    .addColumn('purgeAt', 'bigint')
    .execute();
  await schema.createIndex('metersByOwner').on('meters').columns(['ownerId', 'id']).execute();
  await schema
    .createIndex('oneOwnerPerSerial')
    .on('meters')
    .unique()
    .column('serial')
    .where(sql.ref('deletedAt'), 'is', null)
    .execute();
  await schema.createIndex('metersBySerial').on('meters').column('serial').execute();
  for (const deadline of ['reservedUntil', 'purgeAt']) {
    await schema
      .createIndex(`metersBy_${deadline}`)
      .on('meters')
      .column(deadline)
      .where(sql.ref(deadline), 'is not', null)
      .execute();
  }

  await schema
    .createTable('claimNonces')
    .addColumn('nonce', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('serial', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('grantedSessions')
    .addColumn('meterId', 'text', childOf('meters.id'))
    .addColumn('session', 'text', required)
    .addPrimaryKeyConstraint('grantedSessionsKey', ['meterId', 'session'])
    .execute();

  await schema
    .createTable('transferCodes')
    .addColumn('meterId', 'text', (column) => childOf('meters.id')(column).primaryKey())
    .addColumn('codeHash', 'text', (column) => column.notNull().unique())
    .addColumn('expiresAt', 'bigint', required)
    .execute();
}
