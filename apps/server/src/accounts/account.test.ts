import { readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { sqliteFileIn } from '../db/sqlite';
import { entryAt } from '../ledger/testing/logs';
import { Site } from '../energy/testing/site';
import { claim } from '../testing/claiming';
import { dumpTables, addUsedAccount } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';

/** About the hardware and the server, not about any account. */
const IMPERSONAL = ['migrations', 'secrets', 'enrollments', 'meterLogs'];

test('a deleted account leaves no row in any table, and takes none of a neighbour', async () => {
  const server = await startTestServer();
  await addUsedAccount(server);
  const before = await dumpTables(server.db);
  const { user, meter, tokens } = await addUsedAccount(server, 'leaver@example.com');
  for (let count = 0; count < 105; count++) await server.addMeter({ owner: user });
  const log = [entryAt('2022-01-01T00:00Z'), entryAt('2025-01-01T00:00Z', { importWh: 9000 })];
  await Site.add(server, user, { log });
  const whileInUse = await dumpTables(server.db);

  expect((await user.delete('/me')).status).toBe(204);
  const after = await dumpTables(server.db);
  for (const table of Object.keys(after).filter((name) => !IMPERSONAL.includes(name))) {
    expect(whileInUse[table]!.length, `${table} is tried`).toBeGreaterThan(before[table]!.length);
    expect(after[table], table).toEqual(before[table]);
  }
  expect((await user.get('/me')).status).toBe(401);
  expect((await server.client().post('/auth/refresh', tokens)).status).toBe(400);

  const successor = await server.addUser('leaver@example.com');
  expect((await claim(successor, meter)).body.name).toBe(meter.serial);
});

test("a deleted account cannot be read from a running server's SQLite files", async () => {
  const server = await startTestServer({ env: { DATABASE_URL: undefined } });
  const { user, meter } = await addUsedAccount(server);
  await user.delete('/me');

  const file = sqliteFileIn(server.env.DATA_DIR!);
  const bytes = (await readFile(file, 'latin1')) + (await readFile(`${file}-wal`, 'latin1'));
  expect(bytes.includes(meter.serial)).toBe(true);
  expect([user.email, user.id, 'Barn'].filter((text) => bytes.includes(text))).toEqual([]);
});

test('a deletion that is cut short has ended the account, and the next start finishes it', async () => {
  const server = await startTestServer();
  const { user, meter } = await addUsedAccount(server);
  await sql`alter table "energyDays" rename to "away"`.execute(server.db);
  expect((await user.delete('/me')).status).toBe(204);
  await sql`alter table "away" rename to "energyDays"`.execute(server.db);

  const left = JSON.stringify(await dumpTables(server.db));
  expect([user.email, user.id, meter.id].filter((text) => left.includes(text))).toEqual([meter.id]);
  expect((await user.get('/me')).status).toBe(401);
  await server.restart();
  await server.restart();
  const { users, ...others } = await dumpTables(server.db);
  expect(others).toMatchObject({ meters: [], energyDays: [] });
  expect(users!.filter((row) => JSON.parse(row).deletedAt)).toEqual([]);
});

test('the profile takes a currency in any case, and refuses one that does not exist', async () => {
  const user = await (await startTestServer()).addUser();
  await user.patch('/me', { displayName: ' Sam ', currency: 'inr' });
  const refused = await user.patch('/me', { displayName: 'Other', currency: 'ABC' });

  expect(refused.body.message).toMatch(/^currency: /);
  expect((await user.patch('/me', {})).body).toMatchObject({ displayName: 'Sam', currency: 'INR' });
  expect((await user.patch('/me', { displayName: null })).body.displayName).toBeNull();
});
