import type { MeterCalendar } from '@smart-meter/core/api/energy';
import { MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { may } from '@smart-meter/core/roles';
import type { ServerContext } from '../context';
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
import { MonthRollup, type Quarters } from './month-rollup';
import { Billing } from './billing';
import { firstDayThatMatters } from '../money/carry';
import { Markets } from '../prices/series-rates';
import { StoredHistory } from '../history/stored-history';
import { settledRollups } from './rollup-store';
import type { Tally } from './tally';

/** A meter sends the entry that closes a quarter-hour within a minute. */
const LOG_DELAY_MS = 2 * MINUTE_MS;

export interface LiveReadings {
  /** The last reading of an earlier quarter-hour, if there is one, and then the latest. */
  recentRegisters(meterId: string): Promise<TimedRegisters[]>;
}

/** One meter's energy and prices, as one request sees them. */
export class MeterHistory {
  readonly calendar: ZoneCalendar;
  readonly hasSolar: boolean;
  /** Null without a tariff, and for a caller who may see no money. */
  readonly currency: string | null;
  readonly today: number;
  /** From the history's first day through today; empty without any. */
  readonly lifetime: DayRange;
  readonly now: number;
  private markets: Promise<Markets> | undefined;
  private reading: Promise<TimedRegisters | undefined> | undefined;

  private constructor(
    private readonly context: ServerContext,
    readonly meter: SeenMeter,
    readonly stored: StoredHistory,
    readonly prices: PriceHistory,
    private readonly live?: LiveReadings,
    private readonly isTrial = false,
  ) {
    this.calendar = calendarOf(meter.timezone);
    this.hasSolar = stored.hasSolar;
    this.currency = may(meter.role, 'viewMoney') ? prices.currency : null;
    this.now = context.clock.now();
    this.today = this.calendar.dayAt(this.now);
    const to = this.today + 1;
    this.lifetime = { from: stored.isEmpty ? to : this.dayOfQuarter(stored.start), to };
  }

  static async open(context: ServerContext, meter: SeenMeter, live: LiveReadings) {
    const { db } = context;
    const stored = await StoredHistory.open(db, meter);
    return new MeterHistory(context, meter, stored, await pricesOf(db, meter), live);
  }

  /**
   * Makes the roll-ups that are missing or stale now, so that no later request has to. After a
   * change of tariff, only the repriced months are looked at.
   */
  static async rollUp(
    context: ServerContext,
    meterId: string,
    sinceMs?: number,
    change?: Record<'before' | 'after', PriceHistory>,
  ) {
    try {
      const row = await presentMeters(context.db).where('id', '=', meterId).executeTakeFirst();
      if (!row) return;
      const stored = await StoredHistory.open(context.db, row);
      // Past the cache, which a fleet that closes its month would only flush.
      const prices = change?.after ?? (await readPriceHistory(context.db, meterId));
      const history = new MeterHistory(context, { ...row, role: 'owner' }, stored, prices);
      const { calendar, lifetime } = history;
      const days = { ...lifetime, ...(sinceMs !== undefined && { from: calendar.dayAt(sinceMs) }) };
      const stale = change?.before.compare(prices, days).filter(({ isRepriced }) => isRepriced);
      await history.settledRollups([...new Set((stale ?? [days]).flatMap(monthsIn))]);
    } catch (err) {
      context.log.warn({ err, meterId }, 'could not roll up the history');
    }
  }

  /** The same energy at other prices. */
  withPrices(prices: PriceHistory) {
    const other = new MeterHistory(this.context, this.meter, this.stored, prices, this.live, true);
    other.reading = this.latestReading();
    return other;
  }

  /** The quarter-hours of some local days, the one in progress included. */
  async quarters({ from, to }: DayRange) {
    const { stored, calendar } = this;
    const [start, end] = [calendar.startOf(from), calendar.startOf(to)];
    const reading = end > stored.settledUntil ? await this.latestReading() : undefined;
    return stored.quarters(start, end, reading);
  }

  async pricedQuarters(range: DayRange): Promise<Quarters> {
    return { series: await this.quarters(range), ratesOf: await this.seriesRates(range) };
  }

  async seriesRates({ from, to }: DayRange) {
    const markets = await this.openMarkets();
    return markets.ratesIn({ start: this.calendar.startOf(from), end: this.calendar.startOf(to) });
  }

  /** No bill starts before the history does. */
  get billBounds(): DayRange {
    return { from: this.lifetime.from, to: Infinity };
  }

  /**
   * The energy and money of a range, with as much of the past as its bills need. It has no bills
   * for a caller who sees no money, and no energy from `loadedUntil` on.
   */
  async billing(range: DayRange, loadedUntil = range.to) {
    const { prices, billBounds: bounds } = this;
    const { from, to } = overlapOf(range, this.lifetime);
    if (this.currency === null || from >= to) {
      return new Billing(await this.days({ from, to: loadedUntil }));
    }
    const days = { from: firstDayThatMatters(prices, from, bounds), to };
    const totals = await this.days({ from: days.from, to: loadedUntil });
    return Billing.of(totals, { prices, bounds, days });
  }

  /** Settled months come from their roll-ups, and the rest from quarter-hours. */
  async days(range: DayRange) {
    const { calendar, prices, stored } = this;
    const to = stored.isEmpty ? -Infinity : this.dayOfQuarter(stored.end - 1) + 1;
    const months = monthsIn(overlapOf(range, { from: this.lifetime.from, to }));
    const settled = await this.settledRollups(months);
    const rollups: MonthRollup[] = [];
    for (const month of months) {
      const days = calendar.month(month);
      rollups.push(
        settled.get(month) ??
          MonthRollup.of(days, await this.pricedQuarters(overlapOf(range, days)), calendar, prices),
      );
    }
    return new DayTotals(rollups);
  }

  /** Judged on the quarter-hours whose entries are due, and for a lifetime only from its start. */
  coverageSoFar(tally: Tally, { from, to }: DayRange, sinceFirstEntry = false) {
    const { stored } = this;
    if (stored.isEmpty) return 'none';
    const due = quarterAt(Math.max(this.now - LOG_DELAY_MS, stored.loggedUntilMs ?? 0));
    const earliest = sinceFirstEntry ? stored.firstWholeQuarter : -Infinity;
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
      hasSolar: this.hasSolar,
      firstDate: this.stored.isEmpty ? null : isoDateOf(Math.min(this.lifetime.from, this.today)),
    };
  }

  private dayOfQuarter(quarter: number) {
    return this.calendar.dayAt(quarter * QUARTER_HOUR_MS);
  }

  private openMarkets() {
    return (this.markets ??= Markets.open(this.context.db, this.prices.seriesIds));
  }

  private async settledRollups(months: number[]) {
    const { calendar, prices, meter, stored, isTrial } = this;
    return settledRollups(
      this.context,
      { meterId: meter.id, stored, calendar, prices, markets: await this.openMarkets(), isTrial },
      months.filter((month) => calendar.month(month).end <= stored.settledUntil),
    );
  }

  latestReading() {
    return (this.reading ??= this.findLatestReading());
  }

  /** A quarter-hour stays in progress until the entry that closes it has arrived. */
  private async findLatestReading() {
    const quarter = quarterAt(this.stored.loggedUntilMs ?? 0);
    if (!this.live || quarter < quarterAt(this.now - LOG_DELAY_MS)) return undefined;
    const readings = await this.live.recentRegisters(this.meter.id);
    return readings.findLast(({ ts }) => quarterAt(ts) === quarter);
  }
}
