import { HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { ManualClock } from '@smart-meter/core/testing/manual-clock';
import { describe, expect, test } from 'vitest';
import { enrollMeters } from '../meters/enroll';
import { hasCluster, startTestServer } from '../testing/test-server';
import { entryAt, logOf, msOf, STEADY_KW } from '../ledger/testing/logs';
import { Site, sitesAt } from './testing/site';

const NOW = '2027-01-06T12:10Z';
const morning = () => logOf('2027-01-06T11:00Z', '2027-01-06T12:00Z', STEADY_KW);

async function ownSite(log = morning()) {
  const server = await startTestServer({ clock: new ManualClock(msOf(NOW)) });
  return Site.add(server, await server.addUser(), { log, tariff: {} });
}

describe('the quarter-hour in progress', () => {
  const addSite = sitesAt(NOW);

  test('moves today’s totals alike in every view', async () => {
    const site = await addSite({ log: morning(), tariff: {} });
    await site.sendReading({ importWh: 1100 });
    const moved = { importWh: 1100, cost: '0.33' };
    for (const granularity of ['quarter_hour', 'hour', 'day', 'month']) {
      expect((await site.buckets(granularity)).totals).toMatchObject(moved);
    }
    expect(await site.summary()).toMatchObject(moved);
    expect(await site.insights()).toMatchObject({ lifetime: moved, dayToDate: moved });
    expect((await site.buckets('quarter_hour')).buckets[48]).toMatchObject({
      importWh: 100,
      coverage: 'partial',
    });
  });

  test.each([
    ['of another epoch', { importWh: 1100, epoch: 2 }],
    ['that fell', { importWh: 900 }],
    ['beyond 5 MW', { importWh: 900_000 }],
  ])('ignores a reading %s', async (_, registers) => {
    const site = await addSite({ log: morning() });
    await site.sendReading(registers);
    expect((await site.summary()).importWh).toBe(1000);
  });

  test('is not measured against an entry of an earlier quarter-hour', async () => {
    const site = await addSite({ log: morning().slice(0, -1) });
    await site.sendReading({ importWh: 1100 });
    expect((await site.summary()).importWh).toBe(750);
  });

  test('is not measured against an entry that the reading shows to be wrong', async () => {
    const log = [entryAt('2027-01-06T11:45Z', { importWh: 500_000 }), entryAt('2027-01-06T12:00Z')];
    const site = await addSite({ log });
    await site.sendReading({ importWh: 500_300 });
    expect((await site.summary()).importWh).toBe(0);
  });

  test('does not drop out of the totals while its closing entry is on the way', async () => {
    const site = await ownSite();
    await site.sendReading({ importWh: 1200 });
    await site.server.clock.jump(5.5 * MINUTE_MS);
    await site.sendReading({ importWh: 1260 });
    expect(await site.summary()).toMatchObject({ importWh: 1200 });

    await site.send([entryAt('2027-01-06T12:15Z', { importWh: 1250 })]);
    expect(await site.summary()).toMatchObject({ importWh: 1260 });
  });

  test.skipIf(!hasCluster)('comes from the node that the meter talks to', async () => {
    const site = await ownSite();
    await site.sendReading({ importWh: 1100 }, await site.server.addNode());
    await expect.poll(async () => (await site.summary()).importWh).toBe(1100);
  });
});

describe('changes of the meter', () => {
  test('starting the history again leaves nothing of the old one, in any table', async () => {
    const site = await ownSite([
      entryAt('2024-01-01T00:00Z'),
      ...logOf('2026-11-20T00:00Z', '2027-01-06T12:00Z', STEADY_KW),
    ]);
    await site.user.post(`${site.path}/history/restart`);
    expect(await site.insights()).toMatchObject({ firstDate: null, lifetime: { importWh: 0 } });
    for (const table of ['energyDays', 'energyMonths'] as const) {
      expect(await site.server.db.selectFrom(table).selectAll().execute()).toEqual([]);
    }

    await site.server.clock.jump(HOUR_MS);
    await site.send([
      entryAt('2027-01-06T12:05Z', { importWh: 1_200_000 }),
      entryAt('2027-01-06T12:15Z', { importWh: 1_200_100 }),
      entryAt('2027-01-06T12:30Z', { importWh: 1_200_130 }),
    ]);
    expect(await site.insights()).toMatchObject({ currency: 'EUR', lifetime: { importWh: 30 } });
  });

  async function addAgain(site: Site, owner = site.user) {
    const { serial, channels, ingestKey, claimKey } = site.meter;
    const line = { serial, channels, ingestKey, claimKey, owner: owner.email, timezone: 'UTC' };
    await enrollMeters(site.server.context, [line]);
    const [{ id }] = (await owner.get('/meters')).body;
    const again = new Site(site.server, owner, { ...site.meter, id });
    return Object.assign(again, { lastSeq: site.lastSeq });
  }
  const sinceNoon = [
    entryAt('2027-01-06T12:30Z', { importWh: 5000 }),
    entryAt('2027-01-06T13:15Z', { importWh: 9000 }),
    entryAt('2027-01-06T13:30Z', { importWh: 9040 }),
  ];

  test('adding a deleted meter again brings its history back, without the energy in between', async () => {
    const site = await ownSite();
    await site.patch({ systemCost: '12500' });
    await site.user.delete(site.path);
    await site.server.clock.jump(HOUR_MS);
    const again = await addAgain(site);
    await site.server.clock.jump(HOUR_MS);
    await again.send(sinceNoon, 1);

    const { buckets, currency } = await again.buckets('hour');
    expect(currency).toBe('EUR');
    expect((await again.user.get(again.path)).body.systemCost).toBe('12500');
    expect(buckets.slice(11, 14)).toMatchObject([
      { importWh: 1000, coverage: 'measured' },
      { importWh: 0, coverage: 'none' },
      { importWh: 40, coverage: 'partial' },
    ]);
  });

  test('the next owner of a deleted meter sees none of its history', async () => {
    const site = await ownSite();
    await site.user.delete(site.path);
    await site.server.clock.jump(HOUR_MS);
    const next = await addAgain(site, await site.server.addUser());
    await site.server.clock.jump(HOUR_MS);
    await next.send(sinceNoon);
    expect((await next.insights()).lifetime.importWh).toBe(40);
  });

  test('a transfer keeps history and tariff, and asks the new owner to confirm the tariff', async () => {
    const site = await ownSite();
    const buyer = new Site(site.server, await site.server.addUser(), site.meter);
    const { code } = (await site.user.post(`${site.path}/transfer`)).body;
    await buyer.user.post('/transfer/redeem', { code });

    expect(await buyer.summary()).toMatchObject({ importWh: 1000, cost: '0.3' });
    expect((await buyer.get('tariff')).body.needsConfirmation).toBe(true);
    expect((await buyer.user.post(`${site.path}/tariff/confirm`)).status).toBe(204);
    expect((await buyer.get('tariff')).body.needsConfirmation).toBe(false);
    expect((await site.get('summary')).status).toBe(404);
  });
});
