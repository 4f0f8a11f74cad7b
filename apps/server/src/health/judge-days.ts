import { setImmediate as nextTurn } from 'node:timers/promises';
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
import { calendarOf } from '../calendar/zone-calendar';
import type { ServerContext } from '../context';
import { lockRows } from '../db/database';
import { wholeDaysOf } from '../energy/whole-days';
import { StoredHistory } from '../history/stored-history';
import type { QuarterSeries } from '../ledger/quarter-series';
import { presentMeters } from '../meters/meter-store';
import type { MeterRow } from '../meters/tables';
import { solarWhByPhase } from '../phases/phase-solar';
import { tellOf } from './announce';
import { openHealth, saveHealths } from './health-store';

/** How much of the past a meter is judged on when nothing has been judged yet, as after an upgrade. */
const CATCH_UP_DAYS = 60;

/** So much work at a time, and then other meters' frames have their turn. */
const AT_ONCE = { judgedDays: 11, readDays: 64 };

/** Judges the local days that a solar meter's log has completed since the last call. */
export async function judgeLoggedDays(context: ServerContext, meter: MeterRow) {
  while (await judgeNextDays(context, meter));
}

/** Returns whether more days are waiting. */
async function judgeNextDays(context: ServerContext, meter: MeterRow) {
  const { db, clock } = context;
  await nextTurn();
  // Read before the transaction, which holds up every other write on SQLite.
  const { state, site } = await openHealth(db, meter, clock.now());
  const stored = await StoredHistory.open(db, meter);
  const { loggedUntilMs } = stored;
  if (loggedUntilMs === undefined) return false;
  const calendar = calendarOf(meter.timezone);
  const today = calendar.dayAt(loggedUntilMs);
  const first =
    state.judgedDay === undefined
      ? Math.max(today - CATCH_UP_DAYS, calendar.dayAt(meter.createdAt))
      : state.judgedDay + 1;
  const until = Math.min(today, first + AT_ONCE.judgedDays);

  async function read(start: number, end: number) {
    const days: WholeDay[] = [];
    for (let from = start; from < end; from += AT_ONCE.readDays) {
      const to = Math.min(end, from + AT_ONCE.readDays);
      const series = await stored.quarters(calendar.startOf(from), calendar.startOf(to));
      days.push(...wholeDaysOf(series, calendar, { from, to }, site.latitude));
      await nextTurn();
    }
    return days;
  }
  const days = await read(first, until);
  if (days.length > 0) {
    days.unshift(...(await read(first - LOOK_BACK.usual, first)));
    const sound = soundSolarDays(days, state.normFromDay);
    if (state.loss || between(sound, first, until).some(({ day }) => needsLastYear(sound, day))) {
      days.unshift(...(await read(first - LOOK_BACK.long, first - LOOK_BACK.usual)));
    }
    await addPhases(context, meter, between(days, first - PHASE_LOOK_BACK, until));
  }
  const dayStart = calendar.startOf(today);
  const resumedAt = firstGeneration(
    await stored.quarters(dayStart, calendar.startOf(today + 1)),
    dayStart,
  );
  await nextTurn();

  const result = await db.transaction().execute(async (tx) => {
    const held = await lockRows(
      tx,
      presentMeters(tx).where('id', '=', meter.id),
    ).executeTakeFirst();
    if (held?.createdAt !== meter.createdAt || held.serial !== meter.serial) return undefined;
    const now = clock.now();
    const health = await openHealth(tx, held, now);
    const hasMore = judgeDays(health, days, { from: first, to: until }, now) < today;
    if (!hasMore && resumedAt !== undefined) {
      health.observe(
        [{ topic: 'producing', verdict: 'passed', since: resumedAt, at: loggedUntilMs }],
        now,
      );
    }
    return { hasMore, news: await saveHealths(tx, [health]) };
  });
  if (result) await tellOf(context, result.news);
  return result?.hasMore ?? false;
}

async function addPhases({ db }: ServerContext, meter: MeterRow, days: WholeDay[]) {
  const solarDays = days.filter(({ solar }) => solar);
  const spans = solarDays.map(({ startMs, endMs }) => ({
    start: startMs / QUARTER_HOUR_MS,
    end: endMs / QUARTER_HOUR_MS,
  }));
  const sums = await solarWhByPhase(db, meter.id, spans);
  solarDays.forEach(({ solar, solarWh }, index) => {
    const phaseWh = sums[index] ?? [];
    const totalWh = phaseWh.reduce((sum, each) => sum + each, 0);
    // Only the total has been through the ledger's doubts.
    if (solar && Math.abs(totalWh - solarWh) <= solarWh / 20) solar.phaseWh = phaseWh;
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
