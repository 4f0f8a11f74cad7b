import { DAY_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { expect, test } from 'vitest';
import { Site, sitesAt } from '../energy/testing/site';
import { entryAt, logOf, msOf, STEADY_KW } from '../ledger/testing/logs';
import { enrollMeters } from '../meters/enroll';
import { connectMeter } from '../sockets/testing/links';
import { startTestServer } from '../testing/test-server';
import { createLogWriter } from './log-writer';

const NOW = '2027-01-06T12:00Z';
const addSite = sitesAt(NOW);

const steady = (from: string, to: string, firstWh = 650_000) =>
  logOf(from, to, STEADY_KW).map((entry) => ({ ...entry, importWh: entry.importWh + firstWh }));
const months = async (site: Site) =>
  (await site.buckets('month', '2026-09-01', '2026-11-01')).buckets.map(
    ({ importWh, coverage }) => [importWh, coverage],
  );

test('a fault that ends after its month was rolled up is revised there', async () => {
  const log = steady('2026-09-01T00:00Z', '2026-11-01T00:00Z');
  const [first, back] = [20 * 96, 45 * 96];
  const zeros = log.slice(first, back).map((entry) => ({ ...entry, importWh: 0 }));
  const site = await addSite({ log: [...log.slice(0, first), ...zeros] });
  expect((await months(site))[0]).toEqual([250 * (first - 1), 'partial']);

  await site.send([log[back]]);
  expect((await months(site))[0]).toEqual([720_000, 'estimated']);
  await site.send(log.slice(back + 1, back + 6), 1);
  expect((await months(site))[0]).toEqual([720_000, 'estimated']);
  await site.send(log.slice(back + 6));
  expect(await months(site)).toEqual([
    [720_000, 'estimated'],
    [744_000, 'estimated'],
  ]);
  expect((await site.summary('2026-09-20', '2026-09-21')).importWh).toBe(24_000);
});

test('a jump that is set aside shows in the log and the metrics, once', async () => {
  const log = steady('2026-09-01T00:00Z', '2026-09-02T00:00Z');
  const site = await addSite({ log: log.slice(0, 90) });
  await site.send(
    log.slice(90).map((entry) => ({ ...entry, importWh: entry.importWh + 65_536 })),
    1,
  );
  expect((await months(site))[0][0]).toBe(24_000);
  const lines = site.server.logs.filter((line) => line.includes(site.meter.serial));
  expect(lines.filter((line) => line.includes('energy set aside'))).toHaveLength(1);
  expect(await site.server.context.metrics.metrics()).toMatch(/set_aside_steps_total [1-9]/);
});

test('solar that could not be read for a month is spread over it once it can', async () => {
  const log = logOf('2026-09-01T00:00Z', '2026-10-02T00:00Z', { importWh: 250, solarWh: 100 });
  const unread = log.slice(1, -1).map((entry) => ({ ...entry, solarWh: null as never }));
  const site = await addSite({ log: [log[0], ...unread] });
  const september = () => site.summary('2026-09-01', '2026-10-01');
  expect(await september()).toMatchObject({ importWh: 720_000, solarWh: 0 });
  await site.send(log.slice(-1));
  expect(await september()).toMatchObject({
    importWh: 720_000,
    solarWh: 288_000,
    coverage: 'estimated',
  });
});

test('consumption after a flip outlasts the quarter-hour’s closing entry', async () => {
  const flip = entryAt('2026-09-01T00:10Z', { exportWh: 200 });
  const closing = { ...flip, ts: msOf('2026-09-01T00:15Z'), importWh: 100 };
  const site = await addSite({ log: [entryAt('2026-09-01T00:00Z'), flip, closing] });
  await site.send(
    [1, 2, 3, 4, 5].map((n) => ({ ...closing, ts: closing.ts + n * QUARTER_HOUR_MS })),
    1,
  );
  expect((await site.buckets('hour', '2026-09-01', '2026-09-02')).totals.consumedWh).toBe(100);
});

test.for([1, 8])(
  '%i entries from a server clock a year ahead do not stop the history',
  async (count) => {
    const server = await startTestServer({ clock: new ManualClock(msOf(NOW)) });
    const log = steady('2027-01-04T00:00Z', '2027-01-06T00:00Z');
    const site = await Site.add(server, await server.addUser(), { log: log.slice(0, 97) });

    const { context } = server;
    const writer = createLogWriter({
      ...context,
      clock: new ManualClock(msOf(NOW) + 366 * DAY_MS),
    });
    const wrong = log
      .slice(97, 97 + count)
      .map((entry) => ({ ...entry, ts: entry.ts + 365 * DAY_MS, seq: ++site.lastSeq }));
    await writer.append(site.meter.serial, wrong);
    expect((await site.summary('2027-01-04', '2027-01-06')).importWh).toBeLessThan(25_000);

    await site.send(log.slice(97 + count), 10);
    expect(await site.summary('2027-01-04', '2027-01-06')).toMatchObject({
      importWh: 48_000,
      coverage: 'estimated',
    });
    expect(await server.db.selectFrom('energyDays').select('day').execute()).toHaveLength(3);
  },
);

test('a log that was acknowledged without an owner is asked for again, if an owner’s history covers it', async () => {
  const server = await startTestServer({ clock: new ManualClock(msOf(NOW)) });
  const [user, meter] = [await server.addUser(), await server.addMeter()];
  const entries = steady('2027-01-05T00:00Z', '2027-01-06T00:00Z').map((entry, n) => ({
    ...entry,
    seq: n + 1,
  }));
  const link = await connectMeter(server, meter);
  link.send({ type: 'log', entries });
  expect(await link.next('ack')).toEqual({ type: 'ack', upTo: 97, dropped: { no_owner: 97 } });

  const { serial, channels, ingestKey, claimKey } = meter;
  const line = { serial, channels, ingestKey, claimKey, owner: user.email, timezone: 'UTC' };
  await enrollMeters(server.context, [{ ...line, since: '2027-01-01T00:00:00Z' }]);
  expect((await link.next('welcome')).logAfter).toBe(0);
  for (const part of [entries.slice(0, 40), entries.slice(40)]) {
    link.send({ type: 'log', entries: part });
    await link.next('ack');
  }
  const [{ id }] = (await user.get('/meters')).body;
  expect((await user.get(`/meters/${id}/insights`)).body.lifetime.importWh).toBe(24_000);
  expect((await connectMeter(server, meter)).welcome.logAfter).toBe(97);
});
