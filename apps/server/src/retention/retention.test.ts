import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { dumpTables, addUsedAccount, HISTORY_WH, lifetimeSolarWh } from '../testing/used-account';
import { startTestServer } from '../testing/test-server';

test("a deleted meter's history is kept for 30 days, and then no row of it is left", async () => {
  const server = await startTestServer();
  const { user, meter, deleted } = await addUsedAccount(server);
  const tablesNaming = async (id: string) =>
    Object.entries(await dumpTables(server.db))
      .filter(([, rows]) => rows.join().includes(id))
      .map(([table]) => table);

  await server.clock.jump(30 * DAY_MS - HOUR_MS);
  expect(await tablesNaming(deleted.id)).toContain('energyDays');
  await server.clock.jump(HOUR_MS);
  expect(await tablesNaming(deleted.id)).toEqual([]);
  expect(await lifetimeSolarWh(user, meter.id)).toBe(HISTORY_WH);
});

test('lapsed codes, nonces and tokens do not pile up, also on a server that was off', async () => {
  const server = await startTestServer();
  const { user } = await addUsedAccount(server);
  await server.stop();
  await server.clock.jump(181 * DAY_MS);
  await server.start();
  await server.restart();

  expect(await dumpTables(server.db)).toMatchObject({
    authorizationCodes: [],
    claimNonces: [],
    transferCodes: [],
    grantedSessions: [],
    refreshTokens: [],
  });
  expect((await user.get('/me')).status).toBe(200);
});
