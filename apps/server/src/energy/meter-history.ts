import type { MeterCalendar } from '@smart-meter/core/api/energy';
import { MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { hasSolar } from '@smart-meter/core/meter';
import { may } from '@smart-meter/core/roles';
import type { ServerContext } from '../context';
import type { Db } from '../db/database';
import type { SeenMeter } from '../meters/guard';
import { presentMeters } from '../meters/meter-store';
import { type Amount, formatAmount } from '../money/amounts';
import { pricesOf } from '../prices/price-cache';
import type { PriceHistory } from '../money/price-history';
import { readPriceHistory } from '../prices/tariff-store';
import { type DayRange, isoDateOf, monthsIn, overlapOf, quarterAt } from '../calendar/dates';
import { calendarOf, type ZoneCalendar } from '../calendar/zone-calendar';
import { DayTotals } from './day-totals';
import type { TimedRegisters } from '../ledger/fewest-faults';
import { boundsOf, headOf, type Ledger, parseLedger, quartersWithReading } from '../ledger/ledger';
import { QuarterSeries } from '../ledger/quarter-series';
import { MonthRollup } from './month-rollup';
import { readQuarters } from '../history/quarter-store';
import { settledRollups } from './rollup-store';
import type { Tally } from './tally';

/** A meter sends the entry that closes a quarter-hour within a minute. */
const LOG_DELAY_MS = 2 * MINUTE_MS;

export interface LiveReadings {
  /** The last reading of an earlier quarter-hour, if there is one, and then the latest. */
  recentRegisters(meterId: string): Promise<TimedRegisters[]>;
}

type HistoryMeter = Awaited<ReturnType<typeof withLedger>>;

async function withLedger(db: Db, meter: SeenMeter) {
  const stored = await db
    .selectFrom('energyLedgers')
    .select(['resumedAt', 'ledger'])
    .where('meterId', '=', meter.id)
    .executeTakeFirst();
  return { ...meter, resumedAt: stored?.resumedAt ?? 0, ledger: stored?.ledger };
}

/** One meter's energy and prices, as one request sees them. */
export class MeterHistory {
  readonly calendar: ZoneCalendar;
  readonly hasSolar: boolean;
  /** Null without a tariff, and for a caller who may see no money. */
  readonly currency: string | null;
  readonly today: number;
  /** From the first entry's day through today; empty without an entry. */
  readonly lifetime: DayRange;
  private readonly ledger: Ledger | undefined;
  private readonly now: number;
  private inProgress: Promise<QuarterSeries | undefined> | undefined;

  private constructor(
    private readonly context: ServerContext,
    readonly meter: HistoryMeter,
    readonly prices: PriceHistory,
    private readonly live?: LiveReadings,
  ) {
    this.calendar = calendarOf(meter.timezone);
    this.hasSolar = hasSolar(meter.kind);
    this.currency = may(meter.role, 'viewMoney') ? prices.currency : null;
    this.ledger = parseLedger(meter.ledger);
    this.now = context.clock.now();
    this.today = this.calendar.dayAt(this.now);
    const to = this.today + 1;
    this.lifetime = { from: this.ledger ? this.calendar.dayAt(this.ledger.startedAt) : to, to };
  }

  static async open(context: ServerContext, meter: SeenMeter, live: LiveReadings) {
    const { db } = context;
    return new MeterHistory(context, await withLedger(db, meter), await pricesOf(db, meter), live);
  }

  /** Makes the roll-ups that are missing or stale now, so that no later request has to. */
  static async rollUp(context: ServerContext, meterId: string, sinceMs?: number) {
    try {
      const row = await presentMeters(context.db).where('id', '=', meterId).executeTakeFirst();
      if (!row) return;
      const meter = await withLedger(context.db, { ...row, role: 'owner' });
      // Past the cache, which a fleet that closes its month would only flush.
      const history = new MeterHistory(context, meter, await readPriceHistory(context.db, meterId));
      const { calendar, lifetime } = history;
      const from = sinceMs === undefined ? lifetime.from : calendar.dayAt(sinceMs);
      await history.settledRollups(monthsIn({ from, to: lifetime.to }));
    } catch (err) {
      context.log.warn({ err, meterId }, 'could not roll up the history');
    }
  }

  /** The same energy at other prices. */
  withPrices(prices: PriceHistory) {
    const other = new MeterHistory(this.context, this.meter, prices, this.live);
    other.inProgress = this.quartersInProgress();
    return other;
  }

  /** The quarter-hours of some local days, the one in progress included. */
  async quarters({ from, to }: DayRange) {
    const { ledger } = this;
    if (!ledger) return new QuarterSeries(0, 0);
    const start = Math.max(this.calendar.startOf(from), quarterAt(ledger.startedAt));
    const end = Math.min(this.calendar.startOf(to), quarterAt(headOf(ledger).ts) + 1);
    const [series, inProgress] = await Promise.all([
      readQuarters(this.context.db, this.meter.id, start, end),
      end > quarterAt(ledger.anchor.ts) ? this.quartersInProgress() : undefined,
    ]);
    if (inProgress) series.overwriteWith(inProgress);
    return series;
  }

  /** Settled months come from their roll-ups, and the rest from quarter-hours. */
  async days(range: DayRange) {
    const { calendar, prices, ledger } = this;
    const to = ledger ? calendar.dayAt(headOf(ledger).ts) + 1 : -Infinity;
    const months = monthsIn(overlapOf(range, { from: this.lifetime.from, to }));
    const settled = await this.settledRollups(months);
    const rollups: MonthRollup[] = [];
    for (const month of months) {
      const days = calendar.month(month);
      rollups.push(
        settled.get(month) ??
          MonthRollup.of(days, await this.quarters(overlapOf(range, days)), calendar, prices),
      );
    }
    return new DayTotals(rollups, prices);
  }

  /** Judged on the quarter-hours whose entries are due, and for a lifetime only from its start. */
  coverageSoFar(tally: Tally, { from, to }: DayRange, sinceFirstEntry = false) {
    const { ledger } = this;
    if (!ledger) return 'none';
    const due = quarterAt(Math.max(this.now - LOG_DELAY_MS, headOf(ledger).ts));
    const earliest = sinceFirstEntry ? Math.ceil(ledger.startedAt / QUARTER_HOUR_MS) : -Infinity;
    const start = Math.max(this.calendar.startOf(from), earliest);
    return tally.coverage(Math.min(this.calendar.startOf(to), due) - start);
  }

  standingCharge(range: DayRange) {
    return this.prices.standingChargeFor(overlapOf(range, this.lifetime));
  }

  money(amount: Amount) {
    return this.currency === null ? null : formatAmount(amount);
  }

  solarMoney(amount: Amount) {
    return this.hasSolar ? this.money(amount) : null;
  }

  describeCalendar(): MeterCalendar {
    return {
      timezone: this.meter.timezone,
      currency: this.currency,
      today: isoDateOf(this.today),
      firstDate: this.ledger ? isoDateOf(Math.min(this.lifetime.from, this.today)) : null,
    };
  }

  private async settledRollups(months: number[]) {
    const { calendar, prices, meter, ledger } = this;
    if (!ledger) return new Map<number, MonthRollup>();
    const firstOpen = quarterAt(ledger.anchor.ts);
    return settledRollups(
      this.context,
      { meterId: meter.id, historyStartedAt: ledger.startedAt, calendar, prices },
      months.filter((month) => calendar.month(month).end <= firstOpen),
    );
  }

  private quartersInProgress() {
    return (this.inProgress ??= this.readQuartersInProgress());
  }

  /** A quarter-hour stays in progress until the entry that closes it has arrived. */
  private async readQuartersInProgress() {
    const { ledger } = this;
    if (!ledger || !this.live) return undefined;
    const quarter = quarterAt(headOf(ledger).ts);
    if (quarter < quarterAt(this.now - LOG_DELAY_MS)) return undefined;
    const readings = await this.live.recentRegisters(this.meter.id);
    const reading = readings.findLast(({ ts }) => quarterAt(ts) === quarter);
    if (!reading) return undefined;
    const solarWh = this.hasSolar ? reading.solarWh : 0;
    const bounds = boundsOf(this.meter.createdAt, this.meter.resumedAt, this.now);
    return quartersWithReading(ledger, { ...reading, solarWh }, bounds);
  }
}
