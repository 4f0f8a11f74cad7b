import { ClearSky } from '@smart-meter/core/health/clear-sky';
import { expect, test } from 'vitest';
import { calendarOf } from '../calendar/zone-calendar';
import {
  COARSE_SOLAR,
  HAS_DATA,
  IS_IMPORTED,
  IS_SPREAD,
  QuarterSeries,
} from '../ledger/quarter-series';
import { clearDayOf } from './clear-day';
import { wholeDaysOf } from './whole-days';

/** Its daylight spans the UTC midnight. */
const BRISBANE = { calendar: calendarOf('Australia/Brisbane'), latitude: -27 };
const JUNE_1 = Date.parse('2027-06-01') / 86_400_000;

const cloudlessWh = (day: number, slot: number) =>
  Math.round(1000 * new ClearSky(day, BRISBANE.latitude).at(slot / 4 - 12));

function readJune(quarterOf: (day: number, slot: number) => [solarWh: number, flags: number]) {
  const { calendar, latitude } = BRISBANE;
  const range = { from: JUNE_1, to: JUNE_1 + 30 };
  const series = new QuarterSeries(calendar.startOf(range.from), calendar.startOf(range.to));
  for (let index = 0; index < 30 * 96; index++) {
    const [solarWh, flags] = quarterOf(JUNE_1 + Math.floor(index / 96), index % 96);
    series.add(series.start + index, 100, 0, solarWh, HAS_DATA | flags);
  }
  return { series, days: wholeDaysOf(series, calendar, range, latitude) };
}

test('an hourly log has a curve, but a gap over noon and a daily total have none', () => {
  const hourly = readJune((day, slot) => [cloudlessWh(day, slot - (slot % 4)), IS_SPREAD]);
  const gap = readJune((day, slot) =>
    slot > 36 && slot < 60 ? [500, IS_SPREAD] : [cloudlessWh(day, slot), 0],
  );
  const daily = readJune((day, slot) => [cloudlessWh(day, slot), IS_IMPORTED | COARSE_SOLAR]);
  expect([hourly, gap, daily].map(({ days }) => days[0].solar !== undefined)).toEqual([
    true,
    false,
    false,
  ]);
});

test('the clear day follows the sun through the months of a loss', () => {
  const { series, days } = readJune((day, slot) => [
    Math.round(cloudlessWh(day, slot) / (1 + (day % 3))),
    0,
  ]);
  const day = JUNE_1 + 110;
  const clear = clearDayOf(series, days, day, BRISBANE.latitude)!;
  for (let slot = 0; slot < 96; slot++) {
    const watts = clear[(BRISBANE.calendar.startOf(day) + slot) % 96];
    expect(Math.abs(watts - 4 * cloudlessWh(day, slot)), `slot ${slot}`).toBeLessThan(150);
  }
});
