import { copyFile, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../../settings';
import { signInAs } from '../../testing/browser-sign-in';
import { startTestServer } from '../../testing/test-server';
import { createTestStorage } from '../../testing/test-storage';
import { restore } from '../backup';

const RELEASE = join(import.meta.dirname, '../testing/releases/0.2.0');
const NIGHT = { days: [5], from: '22:00', to: '06:00', importPrice: '0.10', exportPrice: '0.080' };

test('a tariff of 0.2.0 keeps its meaning, and then changes as its owner expects', async () => {
  const known = JSON.parse(await readFile(`${RELEASE}.json`, 'utf8'));
  const dateOf = (daysAgo: number) =>
    new Date(known.now - daysAgo * 86_400_000).toISOString().slice(0, 10);
  const { folder, env, remove } = await createTestStorage();
  onTestFinished(remove);
  const file = join(folder, 'released.db');
  await copyFile(`${RELEASE}.db`, file);
  const released = new Sqlite(file);
  released
    .prepare('update tariffs set effectiveFrom = ?, windows = ?')
    .run(dateOf(0), JSON.stringify([NIGHT]));
  released.close();

  await restore(readSettings(env), file, new Date());
  const server = await startTestServer({ clock: new ManualClock(known.now), env });
  const owner = server.client((await signInAs(server, known)).access_token);
  const path = `/meters/${known.meter.id}/tariff`;
  const { windows } = (await owner.get(path)).body;
  expect(windows).toEqual([{ ...NIGHT, exportPrice: '0.08', follows: ['exportPrice'] }]);

  await owner.put(path, {
    currency: 'EUR',
    importPrice: '1.20',
    exportPrice: '0.05',
    effectiveFrom: dateOf(3),
  });
  expect((await owner.get(`${path}s`)).body).toMatchObject([
    { effectiveFrom: 'start', importPrice: '0.30' },
    {
      status: 'current',
      importPrice: '1.20',
      windows: [{ importPrice: '0.10', exportPrice: '0.05' }],
    },
  ]);
});
