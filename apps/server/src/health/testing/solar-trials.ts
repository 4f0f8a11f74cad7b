import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { judgeDays, type WholeDay } from '@smart-meter/core/health/day-rules';
import { FindingBook } from '@smart-meter/core/health/finding-book';
import { newHealthState, SiteHealth } from '@smart-meter/core/health/site-health';
import { between, percentile } from '@smart-meter/core/health/solar-norm';
import { perPhase, type PowerSource } from '@smart-meter/simulator/sources/power-source';
import { quarterAt } from '../../calendar/dates';
import { calendarOf } from '../../calendar/zone-calendar';
import { wholeDaysOf } from '../../energy/whole-days';
import { HAS_DATA, QuarterSeries } from '../../ledger/quarter-series';
import { judgedSiteOf } from '../judged-site';

const HISTORY_DAYS = 60;
export const DEADLINE_DAYS = 30;

/** A site's days as the rules get them, without a server, so that thousands of trials are quick. */
export class Roof {
  private readonly site;

  constructor(
    private readonly source: PowerSource,
    private readonly span: { startMs: number; endMs: number },
    private readonly timezone: string,
  ) {
    const unset = { invert: '[]', site: null, unmeteredSolar: null };
    this.site = judgedSiteOf({ kind: 'solar_6ch', timezone, ...unset });
  }

  /** With `change` applied to the solar power of each quarter-hour. The load stays as it was. */
  days(change = (solarW: number) => solarW) {
    const { startMs, endMs } = this.span;
    const series = new QuarterSeries(quarterAt(startMs), quarterAt(endMs));
    const wh = (watts: number) => Math.max(0, Math.round(watts / 4));
    for (let quarter = series.start; quarter < series.end; quarter++) {
      const { power } = this.source.spanAt(quarter * QUARTER_HOUR_MS);
      if (!power) continue;
      const [wasW] = perPhase(power.solarW ?? 0, 1);
      const gridW = perPhase(power.gridW, 1)[0] + wasW - change(wasW);
      series.add(quarter, wh(gridW), wh(-gridW), wh(change(wasW)), HAS_DATA);
    }
    const calendar = calendarOf(this.timezone);
    const range = { from: calendar.dayAt(startMs), to: calendar.dayAt(endMs) + 1 };
    return wholeDaysOf(series, calendar, range, this.site.latitude);
  }

  /** Judges a new meter's days one by one. `foundOn` and `endedOn` are the days that told. */
  findings(days: readonly WholeDay[], fromDay = days[0].day) {
    const book = new FindingBook([], () => '');
    const health = new SiteHealth(this.site, newHealthState(), book, 0);
    const endedOn: number[] = [];
    for (const { day } of between(days, fromDay, Infinity)) {
      judgeDays(health, days, { from: day, to: day + 1 }, day);
      book.records.forEach(({ to }, nth) => to !== null && (endedOn[nth] ??= day));
    }
    const calendar = calendarOf(this.timezone);
    return book.records.map(({ kind, from, to, detectedAt, figures }, nth) => ({
      kind,
      from: calendar.dayAt(from),
      to: to && calendar.dayAt(to),
      foundOn: detectedAt,
      endedOn: endedOn.at(nth),
      ...figures,
    }));
  }

  /** One trial for each start date: so many days healthy, then `faulty`, then healthy again. */
  trials(
    healthy: readonly WholeDay[],
    faulty: readonly WholeDay[],
    { historyDays = HISTORY_DAYS, lossDays = 90, everyDays = 5 } = {},
  ) {
    const [first, last] = [healthy[0].day, healthy.at(-1)!.day];
    const trials = [];
    for (let start = first + historyDays; start + DEADLINE_DAYS <= last; start += everyDays) {
      const repair = start + lossDays;
      const days = [
        ...between(healthy, start - historyDays, start),
        ...between(faulty, start, repair),
        ...between(healthy, repair, repair + DEADLINE_DAYS),
      ];
      const found = this.findings(days, start - DEADLINE_DAYS).find(
        ({ kind, foundOn }) => kind === 'solar_low' && foundOn >= start && foundOn < repair,
      );
      const canEnd = found && repair + DEADLINE_DAYS <= last;
      trials.push({
        start,
        found,
        delay: found ? found.foundOn + 1 - start : Infinity,
        endedEarly: (found?.endedOn ?? Infinity) < repair,
        endDelay: canEnd ? (found.endedOn ?? Infinity) + 1 - repair : undefined,
      });
    }
    return trials;
  }
}

export function summarize(trials: ReturnType<Roof['trials']>) {
  const median = (values: number[]) => percentile(values, 0.5);
  const delays = trials.map(({ delay }) => delay);
  const endDelays = trials.flatMap(({ endDelay }) => endDelay ?? []);
  const inTime = (values: number[]) => values.filter((days) => days <= DEADLINE_DAYS).length;
  return {
    trials: trials.length,
    foundInTime: inTime(delays),
    medianDelay: median(delays),
    neverFound: trials.filter(({ found }) => !found).length,
    endedEarly: trials.filter(({ endedEarly }) => endedEarly).length,
    repairs: endDelays.length,
    endedInTime: inTime(endDelays),
    medianEndDelay: median(endDelays),
    medianStartError: median(
      trials.flatMap(({ found, start }) => (found ? Math.abs(found.from - start) : [])),
    ),
    medianLostShare: median(trials.flatMap(({ found }) => found?.lostShare ?? [])),
  };
}
