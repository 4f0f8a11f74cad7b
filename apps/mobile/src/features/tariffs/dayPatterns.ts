import { isInSeason, type Season } from '@smart-meter/core/tariff/seasons';
import { bandsOfWeek, SLOTS_PER_DAY, type WindowTimes } from '@smart-meter/core/tariff/windows';
import { WEEKDAYS } from './times';

export interface Stretch {
  slots: number;
  /** The position of its window; −1 where the base prices apply. */
  window: number;
}

/** The parts of the year in which the same windows apply, each with one day from it. */
function seasonsOf(windows: readonly WindowTimes[]) {
  const edges = [
    ...new Set(windows.flatMap(({ season }) => (season ? [season.from, season.to] : []))),
  ].sort();
  if (edges.length === 0) return [{ seasons: [], monthDay: '01-01' }];
  const parts = new Map<string, { seasons: Season[]; monthDay: string }>();
  edges.forEach((from, index) => {
    const key = windows.map(({ season }) => isInSeason(season, from)).join();
    const season = { from, to: edges[(index + 1) % edges.length] ?? from };
    parts.set(key, { monthDay: from, seasons: [...(parts.get(key)?.seasons ?? []), season] });
  });
  return [...parts.values()];
}

function patternsOn(windows: readonly WindowTimes[], monthDay: string) {
  const week = bandsOfWeek(windows, ({ season }) => isInSeason(season, monthDay));
  const patterns = new Map<string, { days: number[]; stretches: Stretch[] }>();
  for (const day of WEEKDAYS) {
    const bands = week.subarray((day - 1) * SLOTS_PER_DAY, day * SLOTS_PER_DAY);
    const stretches: Stretch[] = [];
    bands.forEach((band, slot) => {
      const open = band === bands[slot - 1] ? stretches.at(-1) : undefined;
      if (open) open.slots++;
      else stretches.push({ slots: 1, window: band - 1 });
    });
    const key = bands.join();
    patterns.set(key, { days: [...(patterns.get(key)?.days ?? []), day], stretches });
  }
  return [...patterns.values()];
}

/** The days that are priced alike and have a window, each from midnight to midnight. */
export const dayPatterns = (windows: readonly WindowTimes[]) =>
  seasonsOf(windows).flatMap(({ seasons, monthDay }) =>
    patternsOn(windows, monthDay)
      .filter(({ stretches }) => stretches.some(({ window }) => window >= 0))
      .map((pattern) => ({ ...pattern, seasons })),
  );
