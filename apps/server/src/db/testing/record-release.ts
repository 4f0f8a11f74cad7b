// Records this version's data format for the tests of every later one. Run it once per release:
//   npx tsx apps/server/src/db/testing/record-release.ts
import { copyFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { addUsedAccount } from '../../testing/used-account';
import { startSharedTestServer } from '../../testing/test-server';
import { VERSION } from '../../version';
import { sqliteFileIn } from '../sqlite';

const server = await startSharedTestServer({ env: { DATABASE_URL: '', NATS_URL: '' } });
const { user, meter, code, tokens } = await addUsedAccount(server, 'owner@example.com');

const answers: Record<string, unknown> = {};
for (const path of [
  '/me',
  '/meters',
  '/alert-rules',
  '/alert-events',
  `/meters/${meter.id}/tariffs`,
  `/meters/${meter.id}/buckets?granularity=month&from=2026-12-01&to=2027-02-01`,
  `/meters/${meter.id}/buckets?granularity=day&from=2026-12-30&to=2027-01-02`,
  `/meters/${meter.id}/bills?from=2026-12-01&to=2027-01-01`,
  `/meters/${meter.id}/phases?granularity=month&from=2027-01-01&to=2027-02-01`,
  ...['findings', 'members', 'corrections', 'commissioning', 'paper-bills', 'note'].map(
    (part) => `/meters/${meter.id}/${part}`,
  ),
  '/price-series',
  '/me/keys',
]) {
  answers[path] = (await user.get(path)).body;
}
await server.stop();

const recording = join(import.meta.dirname, 'releases', VERSION);
await copyFile(sqliteFileIn(server.env.DATA_DIR!), `${recording}.db`);
await server.close();
// No signing key goes into the repository, and small pages keep the file small.
new Sqlite(`${recording}.db`)
  .exec('delete from secrets; pragma journal_mode = delete; pragma page_size = 512; vacuum')
  .close();

const { email, password } = user;
const known = { now: server.clock.now(), email, password, meter, code, answers };
await writeFile(
  `${recording}.json`,
  JSON.stringify({ ...known, refreshToken: tokens.refresh_token }, null, 2),
);
