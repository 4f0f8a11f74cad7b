import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { WholeDay } from '@smart-meter/core/health/day-rules';
import { LRUCache } from 'lru-cache';
import { isTurnOver, nextTurn } from '../background/pace';
import type { DayRange } from '../calendar/dates';
import { calendarOf } from '../calendar/zone-calendar';
import { wholeDaysOf } from '../energy/whole-days';
import { ALL_TIME } from '../history/revisions';
import type { StoredHistory } from '../history/stored-history';
import type { OpenHealth } from './health-store';

const DAYS_PER_READ = 64;

/** Each message of a back-fill looks back over the same year. A day that cannot be judged is empty. */
const settledDays = new LRUCache<string, Map<number, WholeDay | undefined>>({
  max: 16,
  memoMethod: () => new Map(),
});

/** The days of a range that can be judged. They are shared, so copy one to change it. */
export async function readDays(
  stored: StoredHistory,
  { meter, site }: Pick<OpenHealth, 'meter' | 'site'>,
  range: DayRange,
) {
  const calendar = calendarOf(meter.timezone);
  const revision = stored.revisionOf(ALL_TIME.start, ALL_TIME.end);
  const known = settledDays.memo([meter.id, meter.timezone, site.latitude, revision].join());
  const days: (WholeDay | undefined)[] = [];
  let day = Math.max(range.from, calendar.dayAt(stored.start * QUARTER_HOUR_MS));
  while (day < range.to) {
    if (known.has(day)) {
      days.push(known.get(day++));
      continue;
    }
    const to = Math.min(range.to, day + DAYS_PER_READ);
    const series = await stored.quarters(calendar.startOf(day), calendar.startOf(to));
    const read = wholeDaysOf(series, calendar, { from: day, to }, site.latitude);
    const settledTo = Math.min(to, calendar.dayAt(stored.settledUntil * QUARTER_HOUR_MS));
    for (; day < settledTo; day++) known.set(day, undefined);
    for (const each of read) if (each.day < settledTo) known.set(each.day, each);
    days.push(...read);
    day = to;
    if (isTurnOver()) await nextTurn();
  }
  return days.filter((each) => each !== undefined);
}
