import { hash } from 'node:crypto';
import { isInSeason } from '@smart-meter/core/tariff/seasons';
import { bandsOfWeek, SLOTS_PER_DAY, type WindowTimes } from '@smart-meter/core/tariff/windows';
import { dayOf, monthDayOf, weekdayOf } from '../calendar/dates';

const SUNDAY = 6;

/** All of a tariff that decides how energy is counted. It holds no prices. */
export interface Counting {
  windows: WindowTimes[];
  demand: (WindowTimes & { minutes: number })[];
  holidays: string[];
  exportLimitsWh: number[];
  metering: 'none' | 'hour' | 'gross';
  series: { id: string | null; sells: boolean } | null;
}

/** For each time of the wall clock: its window, and whether each demand charge looks at it. */
export interface DaySchedule {
  bands: Uint8Array;
  demand: Uint8Array[];
}

/**
 * Counts energy in registers, as a utility's meter does: one for the base prices, one for each
 * window, one for each export tier after the first, and one for a price series.
 *
 * A day's usage is a row of numbers in two halves, with solar and without. Each half has Wh bought
 * and sold for every register, the series' value of both, and the peak W of each demand charge.
 */
export class Schedule {
  readonly firstExportTier: number;
  readonly seriesRegister: number;
  /** Positions in a half, where `2 × register` has what was bought, and the next what was sold. */
  readonly seriesValues: number;
  readonly peaks: number;
  readonly halfWidth: number;
  /** Whether the time of day matters to the bill. */
  readonly isTimed: boolean;
  private readonly seasonal: WindowTimes[];
  private readonly weeks = new Map<string, DaySchedule[]>();
  private holidays: Set<number> | undefined;
  private knownKey: string | undefined;

  constructor(readonly counting: Counting) {
    const { windows, demand, exportLimitsWh, series, metering } = counting;
    this.firstExportTier = 1 + windows.length;
    this.seriesRegister = this.firstExportTier + exportLimitsWh.length;
    this.seriesValues = 2 * (this.seriesRegister + (series ? 1 : 0));
    this.peaks = this.seriesValues + (series ? 2 : 0);
    this.halfWidth = this.peaks + demand.length;
    this.isTimed = windows.length + demand.length > 0 || series !== null || metering === 'hour';
    this.seasonal = [...windows, ...demand].filter(({ season }) => season);
  }

  /** Equal for tariffs that count energy alike, whatever their prices. */
  get key() {
    return (this.knownKey ??= hash('sha1', JSON.stringify(this.counting), 'base64url'));
  }

  /** The same object for all days that are alike. */
  on(day: number) {
    const monthDay = this.seasonal.length > 0 ? monthDayOf(day) : '';
    let seasons = '';
    for (const { season } of this.seasonal) seasons += isInSeason(season, monthDay) ? '1' : '0';
    let week = this.weeks.get(seasons);
    if (!week) this.weeks.set(seasons, (week = this.weekAround(monthDay)));
    return week[this.weekdayOf(day)] as DaySchedule;
  }

  /** 0 for Monday. A holiday counts as a Sunday. */
  weekdayOf(day: number) {
    this.holidays ??= new Set(this.counting.holidays.map(dayOf));
    return this.holidays.has(day) ? SUNDAY : weekdayOf(day);
  }

  private weekAround(monthDay: string) {
    const applies = ({ season }: WindowTimes) => isInSeason(season, monthDay);
    const bands = bandsOfWeek(this.counting.windows, applies);
    const demand = this.counting.demand.map((times) => bandsOfWeek([times], applies));
    return Array.from({ length: 7 }, (_, weekday): DaySchedule => {
      const cut = (week: Uint8Array) =>
        week.subarray(weekday * SLOTS_PER_DAY, (weekday + 1) * SLOTS_PER_DAY);
      return { bands: cut(bands), demand: demand.map(cut) };
    });
  }
}
