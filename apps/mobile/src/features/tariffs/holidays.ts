import type { Holidays } from '@smart-meter/core/api/prices';
import { MAX_HOLIDAYS } from '@smart-meter/core/tariff/terms';

/** A calendar's holiday is one choice for all of its years; any other date is one of its own. */
export interface HolidayChoice {
  name?: string;
  dates: string[];
}

export const keyOf = ({ name, dates }: HolidayChoice) => name ?? dates.join();

/** The time that it next comes, or else last came. */
export const nearestDate = ({ dates }: HolidayChoice, today: string) =>
  dates.find((date) => date >= today) ?? dates.at(-1) ?? today;

export function choicesOf(calendar: Holidays): HolidayChoice[] {
  const byName = new Map<string, string[]>();
  for (const { name, date } of calendar) byName.set(name, [...(byName.get(name) ?? []), date]);
  return [...byName].map(([name, dates]) => ({ name, dates }));
}

/** In order. Of more than a tariff holds, those nearest to today. */
export function datesOf(choices: readonly HolidayChoice[], today: string) {
  const distance = (date: string) => Math.abs(Date.parse(date) - Date.parse(today));
  return [...new Set(choices.flatMap(({ dates }) => dates))]
    .sort((one, other) => distance(one) - distance(other))
    .slice(0, MAX_HOLIDAYS)
    .sort();
}
