import type { TypicalDay } from '@smart-meter/core/api/insights';
import type { DayPrices } from '@smart-meter/core/api/prices';
import { HOUR_MS } from '@smart-meter/core/clock';

/** Less than this would not carry a washing machine or a dishwasher for long. */
const SPARE_FROM_W = 1000;
const WARN_AHEAD_MS = 3 * HOUR_MS;
/** Fewer days say little about a usual one. */
const USUAL_FROM_DAYS = 7;

export type Advice =
  | { kind: 'spareSolar'; watts: number }
  | { kind: 'dearAhead' | 'dearNow' | 'bestHours'; from: string; to: string };

/** Where export earns what import costs, using one's own solar saves nothing. */
export const solarIsWorthUsing = (prices?: DayPrices) =>
  !prices?.now || Number(prices.now.exportPrice) < Number(prices.now.importPrice);

export function spareSolar(solarW: number, gridW: number): Advice | null {
  const watts = Math.min(solarW, -gridW);
  return watts >= SPARE_FROM_W
    ? { kind: 'spareSolar', watts: Math.floor(watts / 500) * 500 }
    : null;
}

/** The run of high prices that is on, or begins within three hours. */
export function dearHours(prices: DayPrices | undefined, nowMs: number): Advice | null {
  const ahead = prices?.spans.filter(({ end }) => Date.parse(end) > nowMs) ?? [];
  const index = ahead.findIndex(({ level }) => level === 'high');
  const first = ahead[index];
  if (!first || Date.parse(first.start) - nowMs > WARN_AHEAD_MS) return null;
  const after = ahead.slice(index).find(({ level }) => level !== 'high');
  if (index > 0) return { kind: 'dearAhead', from: first.from, to: after?.from ?? '' };
  // Today's prices do not tell when a run that lasts until midnight ends.
  return after ? { kind: 'dearNow', from: first.from, to: after.from } : null;
}

/** The hours around the usual day's largest surplus, outside those hours themselves. */
export function bestHours(day: TypicalDay | null | undefined, hourNow: number): Advice | null {
  if (!day || day.days < USUAL_FROM_DAYS) return null;
  const spare = day.hours.map((hour) => (hour ? hour.solarW - hour.loadW : 0));
  const most = Math.max(...spare);
  if (most < SPARE_FROM_W) return null;
  const isGood = (hour: number) => (spare[hour] ?? 0) >= Math.max(SPARE_FROM_W, most / 2);
  let [from, to] = [spare.indexOf(most), spare.indexOf(most)];
  while (isGood(from - 1)) from -= 1;
  while (isGood(to)) to += 1;
  const clock = (hour: number) => `${String(hour).padStart(2, '0')}:00`;
  return hourNow >= from && hourNow < to
    ? null
    : { kind: 'bestHours', from: clock(from), to: clock(to) };
}
