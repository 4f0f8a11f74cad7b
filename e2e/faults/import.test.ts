import { setTimeout as sleep } from 'node:timers/promises';
import { csvOf } from '@smart-meter/server/imports/testing/files';
import { apiClient } from '@smart-meter/server/testing/api-client';
import { test } from 'vitest';
import { startBuiltServer } from '../../harness/built-server';

const ROWS = 2 * 365 * 96;
const FILE = csvOf(
  'Import Wh,Export Wh,Solar Wh',
  '2021-01-01T00:00Z',
  15,
  ROWS,
  () => '100,50,200',
);

test('a kill during an import leaves all of it or none', async ({ expect, onTestFinished }) => {
  const node = await startBuiltServer();
  onTestFinished(() => node.stop());
  const { email: owner, token } = await node.addAccount();
  const keys = { ingestKey: 'a'.repeat(64), claimKey: 'b'.repeat(64) };
  await node.enroll([{ serial: 'SM-1', channels: 6, ...keys, owner, timezone: 'UTC' }]);
  const api = apiClient(() => node.url, token);
  const meter = `/meters/${(await api.get('/meters')).body[0].id}`;
  const path = `${meter}/imports/${(await api.upload(`${meter}/imports`, FILE)).body.id}`;

  // Each kill comes later in the writing, until one comes after it.
  for (let delayMs = 0, isApplied = false; !isApplied; delayMs = delayMs * 3 + 5) {
    let hasEnded = false;
    void api
      .post(`${path}/apply`, {})
      .catch(() => {})
      .finally(() => (hasEnded = true));
    const progress = async () => (await api.get(path)).body.progress;
    while (!hasEnded && (await progress()) !== 0.1) await sleep(2);
    while (!hasEnded && (await progress()) === 0.1) await sleep(2);
    await sleep(delayMs);
    await node.program.stop('SIGKILL');
    await node.program.start();

    isApplied = (await api.get(`${meter}/imports`)).body.length === 1;
    const { body } = await api.get(`${meter}/summary?from=2021-01-01&to=2023-01-01`);
    const expected = [100, 50, 200].map((energyWh) => (isApplied ? energyWh * ROWS : 0));
    expect([body.importWh, body.exportWh, body.solarWh]).toEqual(expected);
  }
});
