import type { LocalDay } from '../calendar/zone-calendar';
import {
  COARSE_GRID,
  HAS_DATA,
  IS_COARSE,
  IS_SPREAD,
  type QuarterSeries,
} from '../ledger/quarter-series';
import { DayMeter, type Flows, type SeriesRates } from '../money/day-meter';
import type { Plan } from '../money/plan';
import { IS_DOUBTED, LACKS_SERIES_PRICES, type Tally, TIMES_ESTIMATED } from './tally';

/** Changes a quarter-hour before it is counted, as a battery would. It sees them in their order. */
export type Alteration = (flows: Flows, flags: number) => void;

/** Takes one local day's quarter-hours, in their order, to tallies and to the usage for its bill. */
export class DayCounter {
  readonly meter: DayMeter;
  private readonly flows: Flows = {
    importWh: 0,
    exportWh: 0,
    solarWh: 0,
    loadWh: 0,
    setsPeak: true,
  };

  constructor(
    private readonly plan: Plan,
    day: number,
    rates: SeriesRates,
    row?: Float64Array,
    at?: number,
  ) {
    this.meter = new DayMeter(plan.schedule, day, rates, row, at);
  }

  /** Counts the quarter-hours of `local` from `start` up to `end`. */
  count(
    tally: Tally,
    series: QuarterSeries,
    local: LocalDay,
    start = local.start,
    end = local.start + local.slots.length,
    alter?: Alteration,
  ) {
    const { flows, meter } = this;
    meter.lacksSeriesPrices = false;
    for (let quarter = start; quarter < end; quarter++) {
      const flags = series.flags(quarter);
      if (!(flags & HAS_DATA)) continue;
      flows.importWh = series.importWh(quarter);
      flows.exportWh = series.exportWh(quarter);
      flows.solarWh = series.solarWh(quarter);
      flows.loadWh = flags & IS_DOUBTED ? NaN : flows.importWh + flows.solarWh - flows.exportWh;
      flows.setsPeak = !(flags & (IS_SPREAD | COARSE_GRID));
      alter?.(flows, flags);
      tally.addFlows(flows, series.consumedWh(quarter), flags);
      meter.add(quarter, local.slots[quarter - local.start] ?? 0, flows);
    }
    if (meter.lacksSeriesPrices) tally.marks |= LACKS_SERIES_PRICES;
    if (tally.hasAny(IS_COARSE) && this.plan.schedule.isTimed) tally.marks |= TIMES_ESTIMATED;
    return tally;
  }
}
