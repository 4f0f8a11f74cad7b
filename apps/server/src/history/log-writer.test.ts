import { DAY_MS } from '@smart-meter/core/clock';
import { expect, test, vi } from 'vitest';
import { batchesOf } from '../db/database';
import { connectMeter } from '../sockets/testing/links';
import { startTestServer } from '../testing/test-server';
import { storeLogs } from './log-store';
import { createLogWriter } from './log-writer';
import { entryAt, logOf, STEADY_KW } from '../ledger/testing/logs';
import { Site, sitesAt } from '../energy/testing/site';

const addSite = sitesAt('2027-01-06T12:00Z');
const numbered = <Entry>(log: Entry[]) => log.map((entry, index) => ({ ...entry, seq: index + 1 }));
const day = numbered(logOf('2026-06-01T00:00Z', '2026-06-02T00:00Z', STEADY_KW));
const importOf = async (site: Site) => (await site.insights()).lifetime.importWh;

test('an entry sent again changes nothing, even with other values', async () => {
  const site = await addSite();
  await site.send(day.slice(0, 50));
  await site.send(day.slice(0, 50).map((entry) => ({ ...entry, ts: entry.ts + DAY_MS })));
  await site.send(day.slice(20));
  expect(await importOf(site)).toBe(24_000);
});

test('an entry that cannot be placed is not asked for again', async () => {
  const site = await addSite({ log: [entryAt(0), entryAt(1)] });
  const { welcome } = await connectMeter(site.server, site.meter);
  expect([welcome.logAfter, (await site.summary()).firstDate]).toEqual([2, null]);
});

test('a meter without an owner is acknowledged, and no energy is stored', async () => {
  const server = await startTestServer();
  const meter = await server.addMeter();
  const writer = createLogWriter(server.context);
  await writer.append(meter.serial, day);
  expect((await connectMeter(server, meter)).welcome.logAfter).toBe(97);
  expect(await server.db.selectFrom('energyDays').selectAll().execute()).toEqual([]);
});

test('a meter without solar channels cannot report solar energy', async () => {
  const log = logOf('2026-06-01T00:00Z', '2026-06-01T01:00Z', { importWh: 10, solarWh: 99 });
  const { lifetime } = await (await addSite({ channels: 3, log })).insights();
  expect(lifetime).toMatchObject({ consumedWh: 40, solarWh: 0 });
});

test('a spike is taken back across a restart, a midnight and the end of a month', async () => {
  const server = await startTestServer();
  const site = await Site.add(server, await server.addUser());
  const log = logOf('2026-05-31T23:00Z', '2026-06-01T02:00Z', { importWh: 100 });
  await site.send([...log.slice(0, 4), { ...log[4], importWh: 66_736 }]);
  await server.restart();
  await site.send(log.slice(5), 1);
  expect((await site.buckets('month', '2026-05-01', '2026-07-01')).buckets).toMatchObject([
    { importWh: 400 },
    { importWh: 800 },
  ]);
});

test('three days of downtime leave every hour measured', async () => {
  const server = await startTestServer();
  const log = logOf('2027-01-06T00:00Z', '2027-01-09T12:00Z', STEADY_KW);
  const site = await Site.add(server, await server.addUser(), { log: log.slice(0, 49) });
  await server.stop();
  await server.clock.jump(3 * DAY_MS);
  await server.start();
  await site.send(log.slice(49));
  const { buckets } = await site.buckets('hour', '2027-01-06', '2027-01-10');
  expect(buckets.slice(0, 84)).toMatchObject(
    Array(84).fill({ importWh: 1000, coverage: 'measured' }),
  );
});

test('a silence of many years is spread without losing a Wh', async () => {
  const log = [
    entryAt('2001-01-01T00:00Z'),
    entryAt('2027-01-01T00:00Z', { importWh: 123_456_789_123 }),
  ];
  expect(await importOf(await addSite({ log }))).toBe(123_456_789_123);
});

test('a month is rolled up when its last entry is certain, not when somebody asks', async () => {
  const site = await addSite({ log: logOf('2026-05-30T00:00Z', '2026-07-02T00:00Z', STEADY_KW) });
  const stored = site.server.db.selectFrom('energyMonths').select('month');
  expect(await stored.where('meterId', '=', site.meter.id).execute()).toHaveLength(2);
});

test('messages that arrive together share a commit', async () => {
  const sites = await Promise.all(Array.from({ length: 10 }, () => addSite()));
  const { context } = sites[0].server;
  const transactions = vi.spyOn(context.db, 'transaction');
  const writer = createLogWriter(context);
  await Promise.all(sites.map(({ meter }) => writer.append(meter.serial, day)));
  expect(transactions).toHaveBeenCalledTimes(1);
  transactions.mockRestore();
  expect(await Promise.all(sites.map(importOf))).toEqual(Array(10).fill(24_000));
});

test('a message that cannot be stored does not fail those beside it', async () => {
  const site = await addSite();
  const writer = createLogWriter(site.server.context);
  const results = await Promise.allSettled([
    writer.append('UNKNOWN', day),
    writer.append(site.meter.serial, day),
  ]);
  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
  expect(await importOf(site)).toBe(24_000);
});

test('writers that race with the same logs, cut differently, double nothing', async () => {
  const sites = await Promise.all(Array.from({ length: 4 }, () => addSite()));
  const racers = [5, 7, 11].flatMap((size, index) => {
    const writer = createLogWriter(sites[0].server.context);
    return (index % 2 ? sites : sites.toReversed()).map(async ({ meter }) => {
      for (const entries of batchesOf(day, size)) await writer.append(meter.serial, entries);
    });
  });
  await Promise.all(racers);
  for (const site of sites) {
    expect(await site.summary('2026-06-01', '2026-06-02')).toMatchObject({
      importWh: 24_000,
      coverage: 'measured',
    });
  }
});

test('a silence of years is spread in full, with turns for live frames in between', async () => {
  const site = await addSite({ log: [entryAt('2020-01-01T00:00Z')] });
  const entries = [{ ...entryAt('2026-01-01T00:00Z', { importWh: 20_000_001 }), seq: 2 }];
  let turns = 0;
  const count = () => (turns++, (next = setImmediate(count)));
  let next = setImmediate(count);
  const { db, clock } = site.server.context;
  await db
    .transaction()
    .execute((tx) => storeLogs(tx, [{ serial: site.meter.serial, entries }], clock.now()));
  clearImmediate(next);

  expect(turns).toBeGreaterThan(6);
  expect(await site.summary('2020-01-01', '2026-01-01')).toMatchObject({
    importWh: 20_000_001,
    coverage: 'estimated',
  });
});
