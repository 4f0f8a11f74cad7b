import type { Kysely } from 'kysely';
import { childOf, key, required } from '../columns';

export async function up({ schema }: Kysely<unknown>) {
  await schema
    .createTable('secrets')
    .addColumn('name', 'text', key)
    .addColumn('value', 'text', required)
    .execute();

  await schema
    .createTable('users')
    .addColumn('id', 'text', key)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('passwordHash', 'text', required)
    .addColumn('displayName', 'text')
    .addColumn('currency', 'text', required)
    .addColumn('createdAt', 'bigint', required)
    .execute();

  await schema
    .createTable('authorizationCodes')
    .addColumn('hash', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('redirectUri', 'text', required)
    .addColumn('codeChallenge', 'text', required)
    .addColumn('expiresAt', 'bigint', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', childOf('users.id'))
    .addColumn('expiresAt', 'bigint', required)
    .execute();
  await schema.createIndex('sessionsByUser').on('sessions').column('userId').execute();

  await schema
    .createTable('refreshTokens')
    .addColumn('sessionId', 'text', childOf('sessions.id'))
    .addColumn('hash', 'text', required)
    .addColumn('used', 'integer', required)
    .addPrimaryKeyConstraint('refreshTokensKey', ['sessionId', 'hash'])
    .execute();
}
