import type { TariffWindow } from '@smart-meter/core/api/tariffs';
import { bandsOfWeek, SLOTS_PER_DAY } from '@smart-meter/core/tariff/windows';
import { weekdayText } from '@/lib/dates';
import { i18n } from '@/lib/i18n';

export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** A window that ends at midnight reads 22:00–24:00. */
export const windowTimesText = ({ from, to }: Pick<TariffWindow, 'from' | 'to'>) =>
  `${from}–${to === '00:00' ? '24:00' : to}`;

/** "Every day", "Mon–Fri" or "Mon, Wed". */
export function daysText(days: readonly number[]) {
  const ordered = WEEKDAYS.filter((day) => days.includes(day));
  const [first = 1] = ordered;
  const last = ordered.at(-1) ?? first;
  if (ordered.length === WEEKDAYS.length) return i18n.t('tariffs:window.everyDay');
  if (ordered.length > 2 && last - first === ordered.length - 1) {
    return `${weekdayText(first)}–${weekdayText(last)}`;
  }
  return ordered.map((day) => weekdayText(day)).join(', ');
}

export interface Stretch {
  slots: number;
  /** Undefined where the base prices apply. */
  window: TariffWindow | undefined;
}

/** The days that are priced alike, each with its stretches from midnight to midnight. */
export function dayPatterns(windows: readonly TariffWindow[]) {
  const week = bandsOfWeek(windows);
  const patterns = new Map<string, { days: number[]; stretches: Stretch[] }>();
  for (const day of WEEKDAYS) {
    const bands = week.subarray((day - 1) * SLOTS_PER_DAY, day * SLOTS_PER_DAY);
    const stretches: Stretch[] = [];
    bands.forEach((band, slot) => {
      const open = band === bands[slot - 1] ? stretches.at(-1) : undefined;
      if (open) open.slots++;
      else stretches.push({ slots: 1, window: windows[band - 1] });
    });
    const key = bands.join();
    patterns.set(key, { days: [...(patterns.get(key)?.days ?? []), day], stretches });
  }
  return [...patterns.values()];
}
