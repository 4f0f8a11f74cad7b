import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import {
  judgeDays,
  NO_GENERATION_WH,
  soundSolarDays,
  type WholeDay,
} from '@smart-meter/core/health/day-rules';
import { LOOK_BACK, needsLastYear } from '@smart-meter/core/health/solar-loss';
import { between } from '@smart-meter/core/health/solar-norm';
import { PHASE_LOOK_BACK } from '@smart-meter/core/health/solar-phases';
import { isTurnOver, nextTurn } from '../background/pace';
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import { batchesOf, isPostgres, lockRows } from '../db/database';
import { StoredHistory } from '../history/stored-history';
import type { QuarterSeries } from '../ledger/quarter-series';
import { presentMeters } from '../meters/meter-store';
import type { MeterRow } from '../meters/tables';
import { solarWhByPhase } from '../phases/phase-solar';
import { announceHealth } from './announce';
import { type OpenHealth, openHealths, saveHealths } from './health-store';
import { readDays } from './read-days';

/** How much of the past a meter is judged on when nothing has been judged yet, as after an upgrade. */
const CATCH_UP_DAYS = 60;

/** So much work at a time, and then other meters' frames have their turn. */
const DAYS_AT_ONCE = 11;

/** Each of its answers waits for a turn of the event loop, so several meters wait together. */
const POSTGRES_READERS = 8;

/** Applies days that were read earlier, and returns whether more are waiting. */
type Judgement = (health: OpenHealth, now: number) => boolean;

/**
 * Judges the local days that solar meters' logs have completed since the last call. A fleet ends
 * its day at once, so its meters share a commit.
 */
export async function judgeLoggedDays(context: ServerContext, meters: MeterRow[]) {
  try {
    while (meters.length > 0) meters = await judgeNextDays(context, meters);
  } catch (err) {
    // One meter's trouble must not leave the others unjudged.
    if (meters.length > 1) for (const meter of meters) await judgeLoggedDays(context, [meter]);
    else context.log.error({ err, meterId: meters[0]?.id }, 'could not judge a meter’s days');
  }
}

/** Returns the meters of which more days are waiting. */
async function judgeNextDays(context: ServerContext, meters: MeterRow[]) {
  const { db, clock } = context;
  // Read before the transaction, which holds up every other write on SQLite.
  const prepared = new Map<string, { meter: MeterRow; judge: Judgement }>();
  const waiting = await openHealths(db, meters, clock.now());
  for (const healths of batchesOf(waiting, isPostgres(db) ? POSTGRES_READERS : 1)) {
    if (isTurnOver()) await nextTurn();
    await Promise.all(
      healths.map(async (health) => {
        const judge = await readNextDays(context, health);
        if (judge) prepared.set(health.meter.id, { meter: health.meter, judge });
      }),
    );
  }
  if (prepared.size === 0) return [];

  const unfinished: MeterRow[] = [];
  const news = await db.transaction().execute(async (tx) => {
    const query = presentMeters(tx).where('id', 'in', [...prepared.keys()]);
    const held = (await lockRows(tx, query.orderBy('id')).execute()).filter(
      ({ id, createdAt, serial }) => {
        const read = prepared.get(id)?.meter;
        return read?.createdAt === createdAt && read.serial === serial;
      },
    );
    const now = clock.now();
    const healths = await openHealths(tx, held, now);
    for (const health of healths) {
      if (isTurnOver()) await nextTurn();
      if (prepared.get(health.meter.id)?.judge(health, now)) unfinished.push(health.meter);
    }
    return saveHealths(tx, healths);
  });
  await announceHealth(context, news);
  return unfinished;
}

async function readNextDays(
  context: ServerContext,
  { meter, state, site }: OpenHealth,
): Promise<Judgement | undefined> {
  const stored = await StoredHistory.open(context.db, meter);
  const { loggedUntilMs } = stored;
  if (loggedUntilMs === undefined) return undefined;
  const calendar = calendarOf(meter.timezone);
  const today = calendar.dayAt(loggedUntilMs);
  const first =
    state.judgedDay === undefined
      ? Math.max(today - CATCH_UP_DAYS, calendar.dayAt(meter.createdAt))
      : state.judgedDay + 1;
  const until = Math.min(today, first + DAYS_AT_ONCE);

  const read = (from: number, to: number) => readDays(stored, { meter, site }, { from, to });
  let days = await read(first, until);
  const isKnownToProduce = (days.at(-1)?.solarWh ?? 0) > NO_GENERATION_WH;
  if (days.length > 0) {
    days.unshift(...(await read(first - LOOK_BACK.usual, first)));
    const sound = soundSolarDays(days, state.normFromDay);
    if (state.loss || between(sound, first, until).some(({ day }) => needsLastYear(sound, day))) {
      days.unshift(...(await read(first - LOOK_BACK.long, first - LOOK_BACK.usual)));
    }
    const compared = between(days, first - PHASE_LOOK_BACK, until);
    days = [...days.slice(0, -compared.length), ...(await withPhases(context, meter, compared))];
  }
  const dayStart = calendar.startOf(today);
  const resumedAt = isKnownToProduce
    ? undefined
    : firstGeneration(await stored.quarters(dayStart, calendar.startOf(today + 1)), dayStart);

  return (health, now) => {
    const hasMore = judgeDays(health, days, { from: first, to: until }, now) < today;
    if (!hasMore && resumedAt !== undefined) {
      health.observe(
        [{ topic: 'producing', verdict: 'passed', since: resumedAt, at: loggedUntilMs }],
        now,
      );
    }
    return hasMore;
  };
}

async function withPhases({ db }: ServerContext, meter: MeterRow, days: WholeDay[]) {
  if (!days.some(({ solar }) => solar)) return days;
  const spans = days.map(({ startMs, endMs }) => ({
    start: startMs / QUARTER_HOUR_MS,
    end: endMs / QUARTER_HOUR_MS,
  }));
  const sums = await solarWhByPhase(db, meter.id, spans);
  return days.map((day, index) => {
    const { solar, solarWh } = day;
    const phaseWh = sums[index] ?? [];
    const totalWh = phaseWh.reduce((sum, each) => sum + each, 0);
    // Only the total has been through the ledger's doubts.
    const isSound = solar && Math.abs(totalWh - solarWh) <= solarWh / 20;
    return isSound ? { ...day, solar: { ...solar, phaseWh } } : day;
  });
}

/** When the panels began today, once they have made more than noise. */
function firstGeneration(series: QuarterSeries, dayStart: number) {
  let [madeWh, first] = [0, Infinity];
  for (let quarter = dayStart; quarter < series.end; quarter++) {
    madeWh += series.solarWh(quarter);
    if (madeWh > 0) first = Math.min(first, quarter);
  }
  return madeWh > NO_GENERATION_WH ? first * QUARTER_HOUR_MS : undefined;
}
