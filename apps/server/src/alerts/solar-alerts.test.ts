import { DAY_MS, HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { entry } from '../sockets/testing/links';
import { startAlertSite } from './testing/alert-site';

/** 00:00 in Berlin, the day after the site is set up. */
const FIRST_MIDNIGHT = Date.parse('2027-01-06T23:00:00Z');

async function startSolarSite(thresholdW?: number) {
  const site = await startAlertSite('solar_below_expected', thresholdW);
  const { clock, link } = site;
  let [day, seq, solarWh] = [0, 0, 0];

  /** The entries of the next day, from 08:00 to 16:00. Outside 10:00 to 14:00, solar gives 9 kW. */
  function logOfDay(middayW: number, withGap: boolean) {
    const midnight = FIRST_MIDNIGHT + day++ * DAY_MS;
    const entries = [];
    for (let quarter = 32; quarter <= 64; quarter++) {
      solarWh += (quarter > 40 && quarter <= 56 ? middayW : 9000) / 4;
      if (withGap && quarter === 48) continue;
      entries.push(entry(++seq, midnight + quarter * QUARTER_HOUR_MS, { solarWh }));
    }
    return { midnight, entries };
  }

  /** The day's log reaches the server at 16:00, after a first look at 14:02 has found nothing. */
  async function liveDay(middayW: number, { withGap = false } = {}) {
    const { midnight, entries } = logOfDay(middayW, withGap);
    await clock.jump(midnight + 16 * HOUR_MS - clock.now());
    link.send({ type: 'log', entries });
    await link.next('ack');
    await clock.jump(16 * MINUTE_MS);
  }
  return { ...site, liveDay };
}

test('only the local hours from 10:00 to 14:00 are held against the threshold', async () => {
  const { clock, meter, liveDay, events } = await startSolarSite(1000);
  await liveDay(1000);
  expect(await events()).toEqual([]);
  await liveDay(800);
  await clock.jump(2 * HOUR_MS);
  expect(await events()).toMatchObject([
    { message: `Solar at ${meter.serial} averaged 0.80 kW around midday, below 1.00 kW` },
  ]);
});

test('a day with a gap at midday is not judged', async () => {
  const { liveDay, events } = await startSolarSite(1000);
  await liveDay(0, { withGap: true });
  expect(await events()).toEqual([]);
});

test('low days in a row are announced once, until a good day comes between', async () => {
  const { liveDay, events } = await startSolarSite(1000);
  for (const middayW of [400, 200, 2000, 600]) await liveDay(middayW);
  expect((await events()).map(({ valueW }: any) => valueW)).toEqual([600, 400]);
});

test('without a threshold, fewer than 7 measured days are no basis for an alert', async () => {
  const { liveDay, events } = await startSolarSite();
  for (let day = 0; day < 6; day++) await liveDay(4000);
  await liveDay(4000, { withGap: true });
  await liveDay(0);
  expect(await events()).toEqual([]);
  await liveDay(4);
  expect(await events()).toMatchObject([{ thresholdW: 3000, valueW: 4 }]);
});

test('without a threshold, dull days are no news', async () => {
  const { liveDay, events } = await startSolarSite();
  for (const middayW of [...Array(8).fill(4000), 400, 200, 1200]) await liveDay(middayW);
  expect(await events()).toEqual([]);
});
