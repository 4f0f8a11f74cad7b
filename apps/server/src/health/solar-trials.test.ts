import { between, percentile } from '@smart-meter/core/health/solar-norm';
import { changed, EQUIPMENT } from '@smart-meter/simulator/sources/equipment';
import { household } from '@smart-meter/simulator/sources/household';
import { recordedPower } from '@smart-meter/simulator/sources/recording';
import { hasMeasuredData, measuredRecording } from '@smart-meter/simulator/testing/measured-data';
import { describe, expect, test } from 'vitest';
import { Roof, summarize } from './testing/solar-trials';

/** With `left` of the solar. A clipping inverter passes 70 % of the site's highest power. */
function trialsOf(roof: Roof, { left = 2 / 3, clips = false, historyDays = 60, everyDays = 5 }) {
  const seenW: number[] = [];
  roof.days((watts) => seenW.push(watts));
  const limitW = clips ? 0.7 * percentile(seenW, 0.999) : Infinity;
  const daysWith = (share: number) => roof.days((watts) => Math.min(limitW, share * watts));
  return roof.trials(daysWith(1), daysWith(left), { historyDays, everyDays });
}

describe('a simulated home', () => {
  const home = household({ seed: 'ROOF', solarPeakW: 7200 });
  const span = { startMs: Date.parse('2027-03-01'), endMs: Date.parse('2027-10-15') };
  const roofOf = (source = home) => new Roof(source, span, 'Europe/Vienna');

  test.each([false, true])('a lost third is found, held and ended (clipping: %s)', (clips) => {
    expect(summarize(trialsOf(roofOf(), { clips, everyDays: 40 }))).toMatchObject({
      trials: 4,
      foundInTime: 4,
      endedEarly: 0,
      repairs: 2,
      endedInTime: 2,
    });
  });

  test('an empty house under an export limit throttles the panels, which is no loss', () => {
    const busy = changed(home, [({ loadW }) => void loadW.fill(900), EQUIPMENT['export-limit']]);
    const away = changed(home, [({ loadW }) => void loadW.fill(50), EQUIPMENT['export-limit']]);
    const before = roofOf(busy).days().slice(0, 100);
    const after = between(roofOf(away).days(), before.at(-1)!.day + 1, Infinity);
    expect(roofOf().findings([...before, ...after])).toEqual([]);
  });
});

describe.skipIf(!hasMeasuredData)('losses planted in real years', () => {
  const ZONES = {
    'aargau-business-15min.csv': 'Europe/Zurich',
    'sydney-home-30min.csv': 'Australia/Sydney',
    'dutch-home-60min.csv': 'Europe/Amsterdam',
  };

  test.for([
    { name: 'a third', share: 0.87 },
    { name: 'a half', left: 0.5, share: 1 },
    { name: 'a third behind a clipping inverter', clips: true, share: 0.8 },
    { name: 'a third after 14 months', historyDays: 425, share: 0.95 },
  ])('$name is found within 30 days', async ({ share, ...loss }, { annotate }) => {
    const trials = [];
    for (const [file, timezone] of Object.entries(ZONES)) {
      const recording = await measuredRecording(file);
      trials.push(...trialsOf(new Roof(recordedPower(recording), recording, timezone), loss));
    }
    const figures = summarize(trials);
    await annotate(JSON.stringify(figures));
    expect(figures.foundInTime / figures.trials).toBeGreaterThanOrEqual(share);
    expect(figures.endedEarly / figures.trials).toBeLessThan(0.02);
  });
});
