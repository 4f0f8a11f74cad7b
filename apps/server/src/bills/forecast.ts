import type { Forecast } from '@smart-meter/core/api/bills';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { isTurnOver, nextTurn } from '../background/pace';
import type { BilledCycle } from '../energy/billing';
import { DayCounter } from '../energy/day-counter';
import type { MeterHistory } from '../energy/meter-history';
import type { Quarters } from '../energy/month-rollup';
import { Tally } from '../energy/tally';
import { IS_SUSPECT, isFull, UNKNOWN_IMPORT } from '../ledger/quarter-series';
import { type Amount, formatAmount, larger, smaller } from '../money/amounts';
import type { DaySchedule } from '../money/schedule';

/** The range comes from this many days, and the likely total from the latest of them. */
const RECENT_DAYS = 28;
const LIKELY_DAYS = 14;
/** The share of the trials that is left out at each end of the range. */
const TAIL = 0.1;
/** A meter that has been silent for longer gives no forecast. */
const MAX_SILENT_DAYS = 31;
const SATURDAY = 5;

/**
 * Finishes the running cycle once with each recent day, as if all the rest went as that day did, and
 * bills each trial. So tiers, banks, peaks and minimums shape the range as they will shape the bill.
 * Mixing days within a trial would give too narrow a range, since weather and habits last for weeks.
 */
export async function forecastOf(
  history: MeterHistory,
  billed: BilledCycle,
): Promise<Forecast | null> {
  const { calendar, stored, today } = history;
  const { cycle } = billed;
  // What the meter has yet to send is forecast too.
  const firstUnlogged = stored.end - 1;
  const lastLogged = Math.min(today, calendar.dayAt(firstUnlogged * QUARTER_HOUR_MS));
  if (today - lastLogged > MAX_SILENT_DAYS) return null;
  const quarters = await history.pricedQuarters({ from: lastLogged - RECENT_DAYS, to: today + 1 });
  const recent = new RecentDays(history, quarters, lastLogged);
  if (recent.days.length === 0) return null;

  const firstOpen = Math.max(cycle.from, lastLogged);
  const soFar = billed.billUntil(firstOpen).copy();
  const totalWith = (pick: Picker) => {
    const bill = soFar.copy();
    const picked = [0, 0];
    for (let day = firstOpen; day < cycle.to; day++) {
      const kind = recent.kindOf(day);
      const like = recent.daysOfKind(kind);
      const source = pick(like, (picked[kind] = (picked[kind] ?? 0) + 1));
      const isBegun = day === lastLogged;
      bill.addDay(
        day,
        isBegun ? recent.finished(day, firstUnlogged, source) : recent.as(day, source),
      );
    }
    return bill.readHalf('withSolar', cycle.to).total;
  };

  const totals: Amount[] = [];
  for (let trial = 0; trial < recent.days.length; trial++) {
    totals.push(
      totalWith((like) => at(like, Math.floor((trial * like.length) / recent.days.length))),
    );
    if (isTurnOver()) await nextTurn();
  }
  totals.sort((one, other) => Number(one) - Number(other));
  const likely = totalWith((like, nth) => {
    const latest = like.filter((day) => day >= lastLogged - LIKELY_DAYS);
    return at(latest.length > 0 ? latest : like, nth - 1);
  });
  const tail = Math.floor(totals.length * TAIL);
  return {
    low: formatAmount(smaller(likely, totals[tail] ?? likely)),
    likely: formatAmount(likely),
    high: formatAmount(larger(likely, totals.at(-1 - tail) ?? likely)),
  };
}

/** Which of the recent days `like` it stands in for the `nth` day of its kind that is to come. */
type Picker = (like: number[], nth: number) => number;
const at = (days: number[], index: number) => days[index % days.length] ?? 0;

/** The whole days before one day, newest first, counted as if they were days to come. */
class RecentDays {
  readonly days: number[];
  private readonly byKind: number[][];
  private readonly rows = new Map<DaySchedule, Map<number, Float64Array>>();

  constructor(
    private readonly history: MeterHistory,
    private readonly quarters: Quarters,
    before: number,
  ) {
    const wholeDaysWithout = (unfit: number) =>
      Array.from({ length: RECENT_DAYS }, (_, back) => before - 1 - back).filter((day) => {
        const { start, slots } = history.calendar.day(day);
        const isFit = (flags: number) => isFull(flags) && !(flags & unfit);
        return slots.every((_, index) => isFit(quarters.series.flags(start + index)));
      });
    const sound = wholeDaysWithout(UNKNOWN_IMPORT | IS_SUSPECT);
    this.days = sound.length > 0 ? sound : wholeDaysWithout(UNKNOWN_IMPORT);
    this.byKind = [0, 1].map((kind) => this.days.filter((day) => this.kindOf(day) === kind));
  }

  /** 0 for a working day, 1 for a weekend or holiday. */
  kindOf(day: number) {
    return this.history.prices.on(day).schedule.weekdayOf(day) < SATURDAY ? 0 : 1;
  }

  daysOfKind(kind: number) {
    return this.byKind[kind]?.length ? this.byKind[kind] : this.days;
  }

  /** The usage of `day`, if it went as `source` did. */
  as(day: number, source: number) {
    const schedule = this.history.prices.on(day).schedule.on(day);
    const rows = this.rows.get(schedule) ?? new Map<number, Float64Array>();
    const row = rows.get(source) ?? this.finished(day, -Infinity, source);
    this.rows.set(schedule, rows.set(source, row));
    return row;
  }

  /** The usage of `day`, if from one of its quarter-hours on it went as `source` did. */
  finished(day: number, fromQuarter: number, source: number) {
    const { calendar, prices } = this.history;
    const { series, ratesOf } = this.quarters;
    const plan = prices.on(day);
    const [own, other] = [calendar.day(day), calendar.day(source)];
    const done = Math.max(0, Math.min(own.slots.length, fromQuarter - own.start));
    const counter = new DayCounter(plan, day, ratesOf(plan));
    counter.count(new Tally(), series, own, own.start, own.start + done);
    counter.count(new Tally(), series, other, other.start + done);
    return counter.meter.row;
  }
}
