import { setImmediate as nextTurn } from 'node:timers/promises';
import { HOUR_MS, MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { LOW } from '@smart-meter/core/health/solar-loss';
import { goodOf } from '@smart-meter/core/health/solar-norm';
import type { ServerContext } from '../context';
import { batchesOf, type Db } from '../db/database';
import { calendarOf } from '../calendar/zone-calendar';
import { quarterAt } from '../calendar/dates';
import { StoredHistory } from '../history/stored-history';
import {
  COARSE_GRID,
  IS_IMPORTED,
  isMeasured,
  UNKNOWN_EXPORT,
  UNKNOWN_IMPORT,
} from '../ledger/quarter-series';
import type { MeterRow } from '../meters/tables';
import { withAlerts } from './episodes';

const FROM_HOUR = 10;
const TO_HOUR = 14;
const NEXT_TO_NOTHING = 0.005;
const COMPARED_DAYS = 30;
const MIN_COMPARED_DAYS = 7;
/** Flags that cast no doubt on a quarter-hour's solar. */
const HARMLESS = IS_IMPORTED | UNKNOWN_IMPORT | UNKNOWN_EXPORT | COARSE_GRID;

interface DueRule extends Pick<MeterRow, 'kind' | 'createdAt' | 'timezone'> {
  id: string;
  meterId: string;
  thresholdW: number | null;
  judgeAt: number | null;
}

interface Verdict {
  nextAt: number;
  /** Absent when the day cannot be judged. */
  measure?: { thresholdW: number; valueW: number; isLow: boolean };
}

/** Mean solar power from 10:00 to 14:00 on each local day, or null for a day with a gap there. */
async function middayMeansW(db: Db, rule: DueRule, first: number, last: number) {
  const calendar = calendarOf(rule.timezone);
  const quarterOn = (day: number, hour: number) => quarterAt(calendar.instantOf(day, hour));
  const history = await StoredHistory.open(db, { ...rule, id: rule.meterId });
  const series = await history.quarters(quarterOn(first, FROM_HOUR), quarterOn(last, TO_HOUR));
  return Array.from({ length: last - first + 1 }, (_, offset) => {
    const [start, end] = [quarterOn(first + offset, FROM_HOUR), quarterOn(first + offset, TO_HOUR)];
    const midday = Array.from({ length: end - start }, (_, index) => start + index);
    if (!midday.length || !midday.every((quarter) => isMeasured(series.flags(quarter) & ~HARMLESS)))
      return null;
    const solarWh = midday.reduce((sum, quarter) => sum + series.solarWh(quarter), 0);
    return solarWh / ((midday.length * QUARTER_HOUR_MS) / HOUR_MS);
  });
}

/**
 * Without a threshold, a dull day is no news: only a finding about the panels is, or a midday
 * with next to nothing. The level named is the one that good days used to pass.
 */
async function judgeAgainstNorm(db: Db, rule: DueRule, today: number, valueW: number) {
  const loss = await db
    .selectFrom('findings')
    .select('fromMs')
    .where('meterId', '=', rule.meterId)
    .where('kind', 'in', ['solar_low', 'solar_stopped'])
    .where('toMs', 'is', null)
    .orderBy('fromMs')
    .executeTakeFirst();
  const until = loss ? calendarOf(rule.timezone).dayAt(loss.fromMs) : today;
  const means = await middayMeansW(db, rule, until - COMPARED_DAYS, until - 1);
  const measured = means.filter((mean) => mean !== null);
  if (measured.length < MIN_COMPARED_DAYS) return undefined;
  const normW = goodOf(measured);
  const thresholdW = Math.round(LOW * normW);
  if (!loss) return { thresholdW, valueW, isLow: valueW < NEXT_TO_NOTHING * normW };
  // One bright midday does not end an episode while the finding lasts.
  return valueW < thresholdW ? { thresholdW, valueW, isLow: true } : undefined;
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
  const { thresholdW } = rule;
  const measure =
    thresholdW === null
      ? await judgeAgainstNorm(db, rule, today, valueW)
      : { thresholdW, valueW, isLow: valueW < thresholdW };
  return { nextAt: dueOn(today + 1), measure };
}

/** Low days in a row are one episode, which the next good day ends. */
export async function judgeSolarRules(context: ServerContext) {
  const { db, clock } = context;
  const due = await db
    .selectFrom('alertRules as rule')
    .innerJoin('meters', 'meters.id', 'rule.meterId')
    .select(['rule.id', 'rule.meterId', 'rule.thresholdW', 'rule.judgeAt'])
    .select(['meters.kind', 'meters.createdAt', 'meters.timezone'])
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
        const { isLow, ...figures } = measure;
        if (isLow) await episodes.announce(row, figures);
        else await episodes.end(row);
      }
    });
  }
}
