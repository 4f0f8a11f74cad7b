import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../settings';
import { connectMeter } from '../sockets/testing/links';
import { signInAs } from '../testing/browser-sign-in';
import { HISTORY_WH, lifetimeSolarWh, logSteadily } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';
import { createTestStorage } from '../testing/test-storage';
import { restore } from './backup';

const FOLDER = join(import.meta.dirname, 'testing/releases');
const releases = readdirSync(FOLDER).flatMap((file) => /^(.*)\.db$/.exec(file)?.[1] ?? []);

describe.each(releases)('a database written by release %s', (release) => {
  async function open(onPostgres?: boolean) {
    const known = JSON.parse(await readFile(join(FOLDER, `${release}.json`), 'utf8'));
    const { env, remove } = await createTestStorage(onPostgres);
    onTestFinished(remove);
    await restore(readSettings(env), join(FOLDER, `${release}.db`), new Date());
    const clock = new ManualClock(known.now);
    return { known, server: await startTestServer({ clock, env: { DATABASE_URL: '', ...env } }) };
  }

  test('gives the same answers, and its secrets and its log go on working', async () => {
    const { known, server } = await open();
    const { access_token } = await signInAs(server, known);
    const owner = server.client(access_token);
    for (const [path, answer] of Object.entries<object>(known.answers)) {
      expect((await owner.get(path)).body, path).toMatchObject(answer);
    }

    const { meters } = (await owner.get('/meters?limit=10&search=BARN')).body;
    expect(meters).toMatchObject([{ id: known.meter.id }]);

    const refreshed = await server
      .client()
      .post('/auth/refresh', { refresh_token: known.refreshToken });
    expect(refreshed.status).toBe(200);
    expect((await connectMeter(server, known.meter)).welcome.logAfter).toBeGreaterThan(0);
    const buyer = await server.addUser();
    expect((await buyer.post('/transfer/redeem', { code: known.code })).status).toBe(200);

    await server.clock.jump(HOUR_MS);
    await logSteadily(server, known.meter, known.now, known.now + HOUR_MS);
    expect(await lifetimeSolarWh(buyer, known.meter.id)).toBe(HISTORY_WH + 800);
  });

  test('ends up with the schema of a new one, so no released migration was edited', async () => {
    const { server } = await open(false);
    const fresh = await startTestServer({ env: { DATABASE_URL: '' } });
    const schema = sql`select name, sql from sqlite_schema order by name`;
    expect((await schema.execute(server.db)).rows).toEqual((await schema.execute(fresh.db)).rows);
  });
});
