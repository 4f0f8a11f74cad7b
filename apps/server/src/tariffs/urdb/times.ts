import type { Season } from '@smart-meter/core/tariff/seasons';

type Weekday = 1 | 2 | 3 | 4 | 5 | 6 | 7;
const WEEKDAYS: Weekday[] = [1, 2, 3, 4, 5];
const WEEKEND: Weekday[] = [6, 7];

/** Twelve months of 24 hours, for Monday to Friday and for the weekend. */
export interface Grid {
  weekday: number[][];
  weekend: number[][];
}

export interface Times {
  days: Weekday[];
  from: string;
  to: string;
  season?: Season;
}

interface Run {
  first: number;
  length: number;
}

/** The runs of places that apply, in a circle such as the hours of a day. */
function runsOf(size: number, applies: (place: number) => boolean): Run[] {
  const places = Array.from({ length: size }, (_, place) => place).filter(applies);
  if (places.length === size) return [{ first: 0, length: size }];
  return places
    .filter((place) => !applies((place + size - 1) % size))
    .map((first) => {
      let length = 1;
      while (applies((first + length) % size)) length++;
      return { first, length };
    });
}

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** The seasons that some months, from 0, make up. All twelve are no season. */
export const seasonsOf = (applies: (month: number) => boolean) =>
  runsOf(12, applies).map(({ first, length }): { season?: Season } => {
    const startOf = (month: number) => `${twoDigits((month % 12) + 1)}-01`;
    return length === 12 ? {} : { season: { from: startOf(first), to: startOf(first + length) } };
  });

/** The windows that cover exactly the hours whose period applies, longest first. */
export function timesOf({ weekday, weekend }: Grid, applies: (period: number) => boolean) {
  const found = new Map<string, { times: Times; hours: number; months: Set<number> }>();
  for (let month = 0; month < 12; month++) {
    const [onWeekdays = [], onWeekends = []] = [weekday, weekend].map((months) =>
      runsOf(24, (hour) => applies(months[month]?.[hour] ?? 0)),
    );
    const has = (runs: Run[], { first, length }: Run) =>
      runs.some((run) => run.first === first && run.length === length);
    for (const run of [...onWeekdays, ...onWeekends]) {
      const days = [
        ...(has(onWeekdays, run) ? WEEKDAYS : []),
        ...(has(onWeekends, run) ? WEEKEND : []),
      ];
      const end = (run.first + run.length) % 24 || 24;
      const times = { days, from: `${twoDigits(run.first)}:00`, to: `${twoDigits(end)}:00` };
      const key = JSON.stringify(times);
      const same = found.get(key) ?? { times, hours: run.length * days.length, months: new Set() };
      same.months.add(month);
      found.set(key, same);
    }
  }
  return [...found.values()]
    .sort((one, other) => other.hours - one.hours)
    .flatMap(({ times, months }) =>
      seasonsOf((month) => months.has(month)).map((season): Times => ({ ...times, ...season })),
    );
}
