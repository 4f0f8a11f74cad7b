import { DAY_MS } from '@smart-meter/core/clock';
import { fixedPower } from '@smart-meter/simulator/sources/scripted';
import { expect, test } from 'vitest';
import { dayOf, isoDateOf } from '../calendar/dates';
import { StoredHistory } from '../history/stored-history';
import { requireMeter } from '../meters/guard';
import { judgedSiteOf } from './judged-site';
import { readDays } from './read-days';
import { JUNE, startSickSite } from './testing/sick-site';

test('days that were read before follow later entries and erasures', async () => {
  const site = await startSickSite({
    source: fixedPower({ gridW: 500, solarW: 1000 }),
    historyDays: 4,
  });
  const { db } = site.server.context;
  async function wholeDates() {
    const meter = await requireMeter(db, site.user.id, site.meter.id, 'view');
    const range = { from: dayOf('2027-06-12'), to: dayOf('2027-06-16') };
    const stored = await StoredHistory.open(db, meter);
    const days = await readDays(stored, { meter, site: judgedSiteOf(meter) }, range);
    return days.map(({ day }) => isoDateOf(day));
  }

  await site.sendLog(JUNE - 2 * DAY_MS);
  expect(await wholeDates()).toEqual(['2027-06-12']);
  await site.sendLog();
  expect(await wholeDates()).toEqual(['2027-06-12', '2027-06-13', '2027-06-14']);
  await site.api.post(`${site.path}/erasures`, { from: '2027-06-12', to: '2027-06-13' });
  expect(await wholeDates()).toEqual(['2027-06-13', '2027-06-14']);
});
