import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { expect, test } from 'vitest';
import { household, type HouseholdOptions } from './household';
import { perPhase, sum } from './power-source';

const STEP_MS = 20 * MINUTE_MS;

function samples(from: string, days: number, options: Partial<HouseholdOptions> = {}) {
  const home = household({ seed: 'test', solarPeakW: 6000, ...options });
  return Array.from({ length: (days * DAY_MS) / STEP_MS }, (_, step) => {
    const { gridW, solarW = 0 } = home.instantAt!(Date.parse(from) + step * STEP_MS);
    const solar = perPhase(solarW, 3);
    return { solarW: sum(solar), loadW: perPhase(gridW, 3).map((watts, i) => watts + solar[i]) };
  });
}

const kWh = (watts: number[]) => (sum(watts) * STEP_MS) / HOUR_MS / 1000;
const solarKWh = (...args: Parameters<typeof samples>) =>
  kWh(samples(...args).map((s) => s.solarW));

test('a seed never gives two different homes, nor two seeds the same', () => {
  expect(samples('2026-05-01', 2)).toEqual(samples('2026-05-01', 2));
  expect(samples('2026-05-01', 2, { seed: 'other' })).not.toEqual(samples('2026-05-01', 2));
});

test('a year is not outside what a central European home yields and uses', () => {
  const year = samples('2026-01-01', 365);
  const yieldPerKWp = kWh(year.map(({ solarW }) => solarW)) / 6;
  expect(yieldPerKWp).toBeGreaterThan(900);
  expect(yieldPerKWp).toBeLessThan(1250);
  const byPhase = [0, 1, 2].map((phase) => kWh(year.map(({ loadW }) => loadW[phase])));
  expect(sum(byPhase)).toBeGreaterThan(3500);
  expect(sum(byPhase)).toBeLessThan(7000);
  expect(Math.max(...byPhase) / Math.min(...byPhase)).toBeGreaterThan(1.2);
  expect(year.filter(({ loadW }) => Math.min(...loadW) <= 0)).toEqual([]);
});

test('the seasons are not northern in the south', () => {
  const juneToDecember = (latitude: number) =>
    solarKWh('2026-06-01', 30, { latitude }) / solarKWh('2026-12-01', 30, { latitude });
  expect(juneToDecember(48)).toBeGreaterThan(2.5);
  expect(juneToDecember(-34)).toBeLessThan(0.7);
});

test('the sun does not shine at night, or in a polar winter', () => {
  expect(samples('2026-06-15T23:00Z', 1)[0].solarW).toBe(-9);
  expect(samples('2026-06-15T23:00Z', 1, { longitude: 170 })[0].solarW).toBeGreaterThan(300);
  expect(solarKWh('2026-12-15', 5, { latitude: 75 })).toBeLessThan(0);
});
