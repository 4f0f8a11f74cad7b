import { mkdir, readdir, readFile, rename, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test, vi } from 'vitest';
import { readSettings } from '../settings';
import { dumpTables, addUsedAccount, HISTORY_WH, lifetimeSolarWh } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';
import { createTestStorage, TEST_DATABASE_URL } from '../testing/test-storage';
import { backUp, moveToPostgres, restore } from './backup';
import { inScratchFolder } from './scratch-folder';
import { sqliteFileIn } from './sqlite';

vi.mock('node:fs/promises', { spy: true });

const onSqlite = { env: { DATABASE_URL: undefined } };
const NOW = new Date('2027-01-06T12:00:00Z');

async function backedUp(options = {}) {
  const server = await startTestServer(options);
  const account = await addUsedAccount(server);
  const { settings } = server.context;
  const file = join(settings.dataDir, '..', 'backups', 'nightly.db');
  await backUp(settings, file);
  return { server, settings, file, ...account, dump: await dumpTables(server.db) };
}

async function emptyStorage(onPostgres?: boolean) {
  const storage = await createTestStorage(onPostgres);
  onTestFinished(storage.remove);
  return storage.env;
}

test('a backup of a running server restores every row, and its users stay signed in', async () => {
  const { file, dump, user, meter } = await backedUp();
  expect(Object.keys(dump).filter((table) => dump[table]!.length === 0)).toEqual([]);
  expect((await stat(file)).mode & 0o777).toBe(0o600);
  expect(await readdir(join(file, '..'))).toEqual(['nightly.db']);

  const env = await emptyStorage();
  await restore(readSettings(env), file, NOW);
  const restored = await startTestServer({ env });
  expect(await dumpTables(restored.db)).toEqual(dump);
  expect(await lifetimeSolarWh({ ...user, ...restored.client(user.token) }, meter.id)).toBe(
    HISTORY_WH,
  );
});

test('a backup overwrites nothing, and is not made of a mistyped folder', async () => {
  const { settings, file } = await backedUp();
  await expect(backUp(settings, file)).rejects.toThrow('already exists');
  const mistyped = { dataDir: `${settings.dataDir}-typo` };
  await expect(backUp(mistyped, `${file}2`)).rejects.toThrow('check DATA_DIR');
});

test.skipIf(!TEST_DATABASE_URL)('a backup does not set up a mistyped PostgreSQL', async () => {
  const settings = readSettings(await emptyStorage(true));
  const file = join(settings.dataDir, 'nightly.db');
  await expect(backUp(settings, file)).rejects.toThrow('it is empty');
  await expect(backUp(settings, file)).rejects.toThrow('it is empty');
});

test('a restore waits for the server to stop, and keeps the database that it replaces', async () => {
  const { server, settings, file, dump } = await backedUp(onSqlite);
  await server.addUser('later@example.com');
  await expect(restore(settings, file, NOW)).rejects.toThrow('stop the server first');

  await server.stop();
  const kept = await restore(settings, file, NOW);
  await server.start();
  expect(await dumpTables(server.db)).toEqual(dump);
  expect((await readFile(kept!)).includes('later@example.com')).toBe(true);
});

test('a damaged database does not block its own restore', async () => {
  const { server, settings, file, dump } = await backedUp(onSqlite);
  await server.stop();
  await writeFile(sqliteFileIn(settings.dataDir), 'x'.repeat(8192));
  await restore(settings, file, NOW);
  expect(await dumpTables((await server.start()).db)).toEqual(dump);
});

test('a restore that is cut short at its last step leaves the database that was there', async () => {
  const { server, settings, file } = await backedUp(onSqlite);
  await server.addUser('later@example.com');
  const before = await dumpTables(server.db);
  await server.stop();

  const real = await vi.importActual<typeof import('node:fs/promises')>('node:fs/promises');
  vi.mocked(rename).mockImplementation((from, to) =>
    to === sqliteFileIn(settings.dataDir)
      ? Promise.reject(new Error('killed'))
      : real.rename(from, to),
  );
  onTestFinished(() => void vi.mocked(rename).mockReset());
  await expect(restore(settings, file, NOW)).rejects.toThrow('killed');
  expect(await dumpTables((await server.start()).db)).toEqual(before);
});

test('a server does not start empty beside a database that was put aside', async () => {
  const server = await startTestServer(onSqlite);
  const file = sqliteFileIn(server.context.settings.dataDir);
  await server.stop();
  await rename(file, `${file}.before-restore-2027`);
  await expect(server.start()).rejects.toThrow('restore a backup');
});

test('a backup removes what a killed one left, but not the work of one that runs', async () => {
  const { settings, file } = await backedUp(onSqlite);
  const folder = join(file, '..');
  for (const name of ['smart-meter-unfinished-a1B2c3', '.smart-meter-d4E5f6']) {
    await mkdir(join(folder, name));
    await writeFile(join(folder, name, 'smart-meter.db'), 'keys');
  }
  await inScratchFolder(folder, async (running) => {
    await backUp(settings, `${file}2`);
    expect(await readdir(folder)).toEqual(['nightly.db', 'nightly.db2', basename(running)]);
  });
});

test('a cut, empty or newer backup replaces nothing', async () => {
  const { server, settings, file, dump } = await backedUp(onSqlite);
  await server.stop();
  const whole = await readFile(file);
  for (const content of [whole.subarray(0, whole.length / 2), '', 'not a database']) {
    await writeFile(file, content);
    await expect(restore(settings, file, NOW)).rejects.toThrow(/nightly\.db is damaged/);
  }
  await writeFile(file, whole);
  new Sqlite(file).exec("insert into migrations values ('999-future')").close();
  await expect(restore(settings, file, NOW)).rejects.toThrow('newer version');

  expect(await readdir(settings.dataDir)).toEqual(['serve.lock', 'smart-meter.db']);
  expect(await dumpTables((await server.start()).db)).toEqual(dump);
});

test.skipIf(!TEST_DATABASE_URL)(
  'the move to PostgreSQL loses no row and mixes no data',
  async () => {
    const { server, settings, dump, user, meter } = await backedUp(onSqlite);
    const insights = (await user.get(`/meters/${meter.id}/insights`)).body;
    const env = await emptyStorage(true);
    const place = { ...settings, databaseUrl: env.DATABASE_URL };
    await expect(moveToPostgres(place)).rejects.toThrow('stop the server first');

    await server.stop();
    const { kept } = await moveToPostgres(place);
    await expect(server.start()).rejects.toThrow('moved to PostgreSQL; set DATABASE_URL');
    await rename(kept, sqliteFileIn(settings.dataDir));
    await expect(moveToPostgres(place)).rejects.toThrow('already holds data');
    const moved = await startTestServer({ env });
    expect(await dumpTables(moved.db)).toEqual(dump);
    expect((await moved.client(user.token).get(`/meters/${meter.id}/insights`)).body).toEqual(
      insights,
    );
  },
);
