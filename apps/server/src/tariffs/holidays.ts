import type { HolidayPlaces, Holidays, HolidaysQuery } from '@smart-meter/core/api/prices';
import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { isTurnOver, nextTurn } from '../background/pace';
import { dayOf, isoDateOf } from '../calendar/dates';
import { ApiError } from '../http/api-error';

const LANGUAGE = 'en';

/** Its rules for 200 countries take 10 MB, so they are loaded when somebody first asks. */
async function openCalendar() {
  const { default: Calendar } = await import('date-holidays');
  return new Calendar({ languages: LANGUAGE, types: ['public'] });
}

const placesOf = (names: Record<string, string> | undefined) =>
  Object.entries(names ?? {})
    .map(([code, name]) => ({ code, name }))
    .sort((one, other) => one.name.localeCompare(other.name, LANGUAGE));

export async function holidayPlaces(): Promise<HolidayPlaces> {
  const calendar = await openCalendar();
  return placesOf(calendar.getCountries(LANGUAGE)).map((country) => ({
    ...country,
    regions: placesOf(calendar.getStates(country.code, LANGUAGE)),
  }));
}

/** Whole days only: a tariff has no half holidays. */
export async function holidaysOf({
  country,
  region,
  fromYear,
  toYear,
}: HolidaysQuery): Promise<Holidays> {
  const calendar = await openCalendar();
  if (!Object.hasOwn(calendar.getCountries(), country)) {
    throw new ApiError('invalid_input', 'country: expected a code from /holidays/places');
  }
  if (region && !Object.hasOwn(calendar.getStates(country) ?? {}, region)) {
    throw new ApiError('invalid_input', 'region: expected a code from /holidays/places');
  }
  calendar.init(country, region, undefined, { languages: LANGUAGE, types: ['public'] });

  const names = new Map<string, string>();
  for (let year = fromYear; year <= toYear; year++) {
    for (const { date, start, end, name } of calendar.getHolidays(year, LANGUAGE)) {
      // The hour makes up for a day on which the clocks go forward.
      const days = Math.floor((end.getTime() - start.getTime() + HOUR_MS) / DAY_MS);
      for (let day = 0; day < days; day++)
        names.set(isoDateOf(dayOf(date.slice(0, 10)) + day), name);
    }
    if (isTurnOver()) await nextTurn();
  }
  return [...names.keys()].sort().map((date) => ({ date, name: names.get(date) ?? '' }));
}
