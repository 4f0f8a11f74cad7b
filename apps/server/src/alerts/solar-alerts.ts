import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import type { ServerContext } from '../context';
import { batchesOf, type Db } from '../db/database';
import { calendarOf } from '../calendar/zone-calendar';
import { readQuarterHours } from '../history/quarter-store';
import { withAlerts } from './episodes';

const FROM_HOUR = 10;
const TO_HOUR = 14;
const COMPARED_DAYS = 14;
const MIN_COMPARED_DAYS = 7;

interface DueRule {
  id: string;
  meterId: string;
  thresholdW: number | null;
  judgeAt: number | null;
  timezone: string;
}

interface Verdict {
  nextAt: number;
  /** Absent when the day cannot be judged. */
  measure?: { thresholdW: number; valueW: number };
}

/** Mean solar power from 10:00 to 14:00 on each local day, or null for a day with a gap there. */
async function middayMeansW(db: Db, { meterId, timezone }: DueRule, first: number, last: number) {
  const calendar = calendarOf(timezone);
  const [from, to] = [calendar.instantOf(first, FROM_HOUR), calendar.instantOf(last, TO_HOUR)];
  const quarters = await readQuarterHours(db, meterId, from, to);
  const indexAt = (day: number, hour: number) =>
    (calendar.instantOf(day, hour) - from) / QUARTER_HOUR_MS;
  return Array.from({ length: last - first + 1 }, (_, offset) => {
    const day = first + offset;
    const midday = quarters.slice(indexAt(day, FROM_HOUR), indexAt(day, TO_HOUR));
    if (!midday.length || midday.some(({ coverage }) => coverage !== 'measured')) return null;
    const solarWh = midday.reduce((sum, quarter) => sum + quarter.solarWh, 0);
    return solarWh / ((midday.length * QUARTER_HOUR_MS) / HOUR_MS);
  });
}

function halfTheMedian(means: (number | null)[]) {
  const sorted = means.filter((mean) => mean !== null).sort((one, other) => one - other);
  if (sorted.length < MIN_COMPARED_DAYS) return null;
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? 0) + (sorted[Math.ceil(middle)] ?? 0)) / 4;
}

async function judge(db: Db, rule: DueRule, now: number): Promise<Verdict> {
  const calendar = calendarOf(rule.timezone);
  const today = calendar.dayAt(now);
  // The entry of 14:00 is sent within a random minute.
  const dueOn = (day: number) => calendar.instantOf(day, TO_HOUR) + 2 * MINUTE_MS;
  if (now < dueOn(today)) return { nextAt: dueOn(today) };

  const [valueW = null] = await middayMeansW(db, rule, today, today);
  // Back-fill may still close the gap before the day is over.
  if (valueW === null) return { nextAt: now + QUARTER_HOUR_MS };
  const thresholdW =
    rule.thresholdW ??
    halfTheMedian(await middayMeansW(db, rule, today - COMPARED_DAYS, today - 1));
  const nextAt = dueOn(today + 1);
  return thresholdW === null ? { nextAt } : { nextAt, measure: { thresholdW, valueW } };
}

/** Low days in a row are one episode, which the next good day ends. */
export async function judgeSolarRules(context: ServerContext) {
  const { db, clock } = context;
  const due = await db
    .selectFrom('alertRules as rule')
    .innerJoin('meters', 'meters.id', 'rule.meterId')
    .select(['rule.id', 'rule.meterId', 'rule.thresholdW', 'rule.judgeAt', 'meters.timezone'])
    .where('rule.judgeAt', '<=', clock.now())
    .where('rule.enabled', '=', 1)
    .execute();

  for (const batch of batchesOf(due, 50)) {
    const verdicts = new Map<string, DueRule & Verdict>();
    for (const rule of batch) {
      await nextTurn();
      verdicts.set(rule.id, { ...rule, ...(await judge(db, rule, clock.now())) });
    }
    const meterIds = batch.map((rule) => rule.meterId);
    await withAlerts(context, meterIds, async (episodes) => {
      for (const row of await episodes.enabledRules('id', [...verdicts.keys()])) {
        const verdict = verdicts.get(row.id);
        // Another node got here first, or the rule was edited meanwhile.
        if (verdict?.judgeAt !== row.judgeAt || verdict.thresholdW !== row.thresholdW) continue;
        const { measure, nextAt } = verdict;
        await episodes.change(row, { judgeAt: nextAt });
        if (!measure) continue;
        if (measure.valueW < measure.thresholdW) await episodes.announce(row, measure);
        else await episodes.end(row);
      }
    });
  }
}
