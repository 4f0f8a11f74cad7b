import { readdir, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { dumpTables } from '../testing/used-account';
import { createTestStorage } from '../testing/test-storage';
import { openDatabase } from './database';
import { migrations } from './migrations';
import { sqliteFileIn } from './sqlite';

async function newPlace(onPostgres?: boolean) {
  const storage = await createTestStorage(onPostgres);
  onTestFinished(storage.remove);
  return readSettings(storage.env);
}

async function open(place: Parameters<typeof openDatabase>[0]) {
  const db = await openDatabase(place);
  onTestFinished(() => db.destroy());
  return db;
}

test('no other user of the machine can read the data files', async () => {
  const place = await newPlace(false);
  await open(place);
  const files = await readdir(place.dataDir);

  expect(files).toHaveLength(3);
  for (const file of ['.', ...files]) {
    expect((await stat(join(place.dataDir, file))).mode & 0o077, file).toBe(0);
  }
});

test('a database from a newer version is refused, and not one byte of it changes', async () => {
  const place = await newPlace();
  const db = await open(place);
  await db.insertInto('migrations').values({ name: '999-future' }).execute();
  const snapshot = () =>
    place.databaseUrl ? dumpTables(db) : readFile(sqliteFileIn(place.dataDir), 'hex');
  if (!place.databaseUrl) await db.destroy();
  const before = await snapshot();

  await expect(openDatabase(place)).rejects.toThrow(/newer version.*999-future/);
  expect(await snapshot()).toEqual(before);
});

test('a migration that fails halfway leaves the database as it was', async () => {
  const place = await newPlace();
  const db = await open(place);
  const before = await dumpTables(db);
  migrations['998-faulty'] = {
    async up({ schema }) {
      await schema.createTable('half').addColumn('done', 'text').execute();
      throw new Error('the disk is full');
    },
  };
  onTestFinished(() => void delete migrations['998-faulty']);

  await expect(openDatabase(place)).rejects.toThrow('the disk is full');
  expect(await dumpTables(db)).toEqual(before);
});

test('a write waits for that of a command, without holding up the event loop', async () => {
  const place = await newPlace();
  const [server, command] = await Promise.all([open(place), open(place)]);
  const add = (db: typeof server, name: string) =>
    db.insertInto('secrets').values({ name, value: '' }).execute();

  const long = await command.startTransaction().execute();
  await add(long, 'command');
  const waiting = server.transaction().execute(async (tx) => {
    await tx.selectFrom('secrets').selectAll().execute();
    await add(tx, 'server');
  });
  await setTimeout(20);
  await long.commit().execute();
  await waiting;
  expect(await server.selectFrom('secrets').selectAll().execute()).toHaveLength(2);
});

test('a query outside a transaction never sees or joins its uncommitted rows', async () => {
  const db = await open(await newPlace());
  const rolledBack = db.transaction().execute(async (tx) => {
    await tx.insertInto('secrets').values({ name: 'inside', value: '' }).execute();
    await new Promise(setImmediate);
    throw new Error('roll back');
  });
  const outside = db.insertInto('secrets').values({ name: 'outside', value: '' }).execute();
  await Promise.allSettled([rolledBack, outside]);
  expect(await db.selectFrom('secrets').select('name').execute()).toEqual([{ name: 'outside' }]);
});
