import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { household } from '@smart-meter/simulator/sources/household';
import { perPhase } from '@smart-meter/simulator/sources/power-source';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, test } from 'vitest';
import { iso, JUNE, startSickSite } from './testing/sick-site';

const home = household({ seed: 'SICK-SITE', solarPeakW: 7200 });
/** Midnight in Berlin, so many days before the test's today. */
const daysAgo = (days: number) => JUNE - 2 * HOUR_MS - days * DAY_MS;

/** As an inverter's portal has it: solar alone, by the hour, and no rows for the night. */
function portalExport(fromMs: number, toMs: number) {
  const rows = ['Start,Solar Wh'];
  for (let at = fromMs; at < toMs; at += HOUR_MS) {
    const [watts] = perPhase(home.instantAt!(at + HOUR_MS / 2).solarW!, 1);
    if (watts > 0) rows.push(`${iso(at)},${watts}`);
  }
  return rows.join('\n');
}

test('imported history is the norm of a new meter, unless it is erased', async () => {
  const kindsFound = [];
  for (const isErased of [false, true]) {
    const site = await startSickSite({ historyDays: 22, faults: ['lost-string'] });
    const file = portalExport(daysAgo(55), daysAgo(22));
    const { id } = (await site.api.upload(`${site.path}/imports`, file)).body;
    expect((await site.api.post(`${site.path}/imports/${id}/apply`, {})).status).toBe(200);
    if (isErased) {
      const erasure = { from: '2027-04-01', to: '2027-05-24' };
      expect((await site.api.post(`${site.path}/erasures`, erasure)).status).toBeLessThan(300);
    }
    await site.sendLog();
    kindsFound.push([(await site.get()).attention, (await site.get('/solar')).verdict.status]);
  }
  expect(kindsFound).toEqual([
    [['solar_low'], 'low'],
    [[], 'unknown'],
  ]);
});

test('suspect energy is no part of the norm, the clear day or the yield', async () => {
  const site = await startSickSite({
    source: fixedPower({ gridW: -30_000, solarW: 20_000 }),
    historyDays: 45 + 1 / 12,
  });
  await site.api.patch(site.path, { solarKWp: 7.2 });
  await site.sendLog(daysAgo(25));
  site.change({ source: home });
  await site.sendLog();
  expect(await site.findings()).toMatchObject([
    { kind: 'export_exceeds_solar', to: iso(daysAgo(25)) },
  ]);
  const solar = await site.get('/solar');
  const { solarWh } = await site.get('/summary?from=2027-05-21&to=2027-06-16');
  expect(solar.last30Days).toMatchObject({ solarWh, days: 26 });
  expect(solar.last30Days.kWhPerKWp).toBeCloseTo(solarWh / 7200, 1);
  expect(solar.verdict).toMatchObject({ status: 'unknown', daysNeeded: 10 });
  const { buckets } = await site.get('/buckets?granularity=day&from=2027-05-21&to=2027-06-15');
  const bestWh = Math.max(...buckets.map((day: any) => day.solarWh));
  expect(solar.clearDayWh / bestWh).toBeCloseTo(1, 1);
});

test('a year of back-fill gives the findings of a log sent day by day', async () => {
  const changes = new Map<number, object>([
    [300, { faults: ['lost-string'] }],
    [240, { faults: [] }],
    [200, { faults: ['dead-inverter'] }],
    [195, { faults: [] }],
    [100, { source: fixedPower({ gridW: -30_000, solarW: 20_000 }) }],
    [94, { source: home, faults: ['dead-inverter'] }],
    [88, { faults: [] }],
    [30, { faults: ['lost-string'] }],
  ]);
  async function findingsOf(isDaily: boolean) {
    const site = await startSickSite({ source: home, historyDays: 365 });
    for (let day = 364; day > 0; day--) {
      if (isDaily) await site.sendLog(daysAgo(day));
      else site.metrology.countUpTo(daysAgo(day));
      site.change(changes.get(day) ?? {});
    }
    await site.sendLog();
    return (await site.findings()).map((finding) => ({ ...finding, id: '' }));
  }
  const backFilled = await findingsOf(false);
  expect(backFilled.map(({ kind, status }) => `${kind} ${status}`)).toEqual([
    'solar_low open',
    'solar_stopped ended',
    'export_exceeds_solar ended',
    'solar_stopped ended',
    'solar_low ended',
  ]);
  expect(await findingsOf(true)).toEqual(backFilled);
});
