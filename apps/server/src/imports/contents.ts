import type { HistoryImport, ImportPreview, ImportTotals } from '@smart-meter/core/api/imports';
import { QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { inTurns } from '@smart-meter/tables/instants';
import {
  type DayRange,
  firstDayOf,
  isoDateOf,
  januaryOf,
  monthOf,
  monthsIn,
  overlapOf,
  QUARTERS_PER_HOUR,
} from '../calendar/dates';
import type { ZoneCalendar } from '../calendar/zone-calendar';
import type { LayerEnergy } from '../history/layers';
import type { StoredHistory } from '../history/stored-history';
import { HAS_DATA, IS_IMPORTED, IS_SPREAD, QUANTITIES, UNKNOWN } from '../ledger/quarter-series';

const MAX_BARS = 40;
const NO_TOTALS: ImportTotals = { importWh: null, exportWh: null, solarWh: null };

export const NO_CONTENTS: Pick<HistoryImport, 'from' | 'to' | 'totals'> = {
  from: null,
  to: null,
  totals: NO_TOTALS,
};

function sumOf(parts: ImportTotals[]) {
  const totals = { ...NO_TOTALS };
  for (const quantity of QUANTITIES) {
    for (const { [quantity]: energyWh } of parts) {
      if (energyWh !== null) totals[quantity] = (totals[quantity] ?? 0) + energyWh;
    }
  }
  return totals;
}

/** What a file brings, by the local days of the meter. */
export class FileContents {
  /** A row's energy stands on its first day, and its other days have 0. */
  private readonly days = new Map<number, ImportTotals>();
  isCoarse = false;

  private constructor(private readonly calendar: ZoneCalendar) {}

  static async of(layer: LayerEnergy, calendar: ZoneCalendar) {
    const contents = new FileContents(calendar);
    for (const quantity of QUANTITIES) {
      const { starts = [], ends = [], wh = [] } = layer[quantity] ?? {};
      let [totals, dayEnd] = [NO_TOTALS, -Infinity];
      const enterDayAt = (quarter: number) => {
        const day = calendar.dayAt(quarter * QUARTER_HOUR_MS);
        contents.days.set(day, (totals = contents.days.get(day) ?? { ...NO_TOTALS }));
        totals[quantity] ??= 0;
        dayEnd = calendar.startOf(day + 1);
      };
      await inTurns(wh.length, (row) => {
        const [start, end] = [starts[row] ?? 0, ends[row] ?? 0];
        if (start >= dayEnd) enterDayAt(start);
        totals[quantity] = (totals[quantity] ?? 0) + (wh[row] ?? 0);
        while (end > dayEnd) enterDayAt(dayEnd);
        contents.isCoarse ||= end - start > QUARTERS_PER_HOUR;
      });
    }
    return contents;
  }

  get range(): DayRange {
    return { from: Math.min(...this.days.keys()), to: Math.max(...this.days.keys()) + 1 };
  }

  get summary(): typeof NO_CONTENTS {
    const { from, to } = this.range;
    return { from: isoDateOf(from), to: isoDateOf(to), totals: sumOf([...this.days.values()]) };
  }

  get chart(): ImportPreview['chart'] {
    const { from, to } = this.range;
    const step =
      to - from <= MAX_BARS ? 'day' : monthsIn({ from, to }).length <= MAX_BARS ? 'month' : 'year';
    const bars = new Map<number, ImportTotals[]>();
    for (let day = from; day < to; day++) {
      const month = step === 'year' ? januaryOf(monthOf(day)) : monthOf(day);
      const first = step === 'day' ? day : firstDayOf(month);
      const days = bars.get(first) ?? [];
      days.push(this.days.get(day) ?? NO_TOTALS);
      bars.set(first, days);
    }
    return {
      step,
      bars: [...bars].map(([day, days]) => ({ date: isoDateOf(day), ...sumOf(days) })),
    };
  }

  /** Counts the days on which the history already has a quantity that the file brings. */
  async overlapWith(history: StoredHistory): Promise<ImportPreview['overlap']> {
    const { calendar, range } = this;
    const [measured, imported] = [new Set<number>(), new Set<number>()];
    for (const month of monthsIn(range)) {
      const { from, to } = overlapOf(calendar.month(month), range);
      const series = await history.quarters(calendar.startOf(from), calendar.startOf(to));
      await inTurns(series.end - series.start, (index) => {
        const quarter = series.start + index;
        const flags = series.flags(quarter);
        if (!(flags & HAS_DATA)) return;
        const day = calendar.dayAt(quarter * QUARTER_HOUR_MS);
        const brought = this.days.get(day) ?? NO_TOTALS;
        if (!QUANTITIES.some((each) => brought[each] !== null && !(flags & UNKNOWN[each]))) return;
        if (flags & IS_IMPORTED) imported.add(day);
        else if (!(flags & IS_SPREAD)) measured.add(day);
      });
    }
    return { measuredDays: measured.size, importedDays: imported.size };
  }
}
