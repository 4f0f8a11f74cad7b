import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export const { TEST_DATABASE_URL, TEST_NATS_URL } = process.env;

async function runOnPostgres(statement: string) {
  const client = new pg.Client(TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Settings for an empty database: a schema of its own on TEST_DATABASE_URL, or else SQLite. */
export async function createTestStorage(onPostgres = Boolean(TEST_DATABASE_URL)) {
  const folder = await mkdtemp(join(tmpdir(), 'smart-meter-'));
  const env: { DATA_DIR: string; DATABASE_URL?: string } = { DATA_DIR: join(folder, 'data') };
  const schema = `test_${randomUUID().replaceAll('-', '')}`;
  if (onPostgres) {
    await runOnPostgres(`create schema ${schema}`);
    const url = new URL(TEST_DATABASE_URL!);
    url.searchParams.set('options', `-c search_path=${schema}`);
    env.DATABASE_URL = url.href;
  }
  return {
    folder,
    env,
    async remove() {
      await rm(folder, { recursive: true, force: true });
      if (onPostgres) await runOnPostgres(`drop schema ${schema} cascade`);
    },
  };
}
