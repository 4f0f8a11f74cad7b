import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import {
  judgeDays,
  NO_GENERATION_WH,
  soundSolarDays,
  type WholeDay,
} from '@smart-meter/core/health/day-rules';
import { LOOK_BACK, needsLastYear } from '@smart-meter/core/health/solar-loss';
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

/** Judges the local days that a solar meter's log has completed since the last call. */
export async function judgeLoggedDays(context: ServerContext, meter: MeterRow) {
  const { db, clock } = context;
  // Read before the transaction, which holds up every other write on SQLite.
  const { state, site } = await openHealth(db, meter, clock.now());
  const stored = (await StoredHistory.open(db, meter)).withoutImports();
  const { loggedUntilMs } = stored;
  if (loggedUntilMs === undefined) return;
  const calendar = calendarOf(meter.timezone);
  const today = calendar.dayAt(loggedUntilMs);
  const first = Math.max((state.judgedDay ?? -Infinity) + 1, today - CATCH_UP_DAYS);

  async function read(lookBack: number) {
    const from = first - lookBack;
    const series = await stored.quarters(calendar.startOf(from), calendar.startOf(today + 1));
    return { series, days: wholeDaysOf(series, calendar, { from, to: today }, site.latitude) };
  }
  const recent = await read(first < today ? LOOK_BACK.usual : 0);
  const sound = soundSolarDays(recent.days);
  const looksFurther =
    first < today &&
    (state.loss || sound.some(({ day }) => day >= first && needsLastYear(sound, day)));
  const { days } = looksFurther ? await read(LOOK_BACK.long) : recent;
  await addPhases(
    context,
    meter,
    days.filter(({ day }) => day >= first - PHASE_LOOK_BACK),
  );
  const resumedAt = firstGeneration(recent.series, calendar.startOf(today));

  const news = await db.transaction().execute(async (tx) => {
    const held = await lockRows(
      tx,
      presentMeters(tx).where('id', '=', meter.id),
    ).executeTakeFirst();
    if (held?.createdAt !== meter.createdAt || held.serial !== meter.serial) return undefined;
    const now = clock.now();
    const health = await openHealth(tx, held, now);
    health.state.judgedDay = Math.max(health.state.judgedDay ?? -Infinity, first - 1);
    judgeDays(health, days, now);
    if (resumedAt !== undefined) {
      health.observe(
        [{ topic: 'producing', verdict: 'passed', since: resumedAt, at: loggedUntilMs }],
        now,
      );
    }
    return saveHealths(tx, [health]);
  });
  if (news) await tellOf(context, news);
}

/** Phases are compared over fewer days than the site, since theirs cost more to read. */
const PHASE_LOOK_BACK = 14;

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
