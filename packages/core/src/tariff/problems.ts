import Big from 'big.js';
import type { TariffTerms } from './terms';
import { slotOf } from './windows';

/** Combinations whose bill is not defined. The app has its own words for each. */
export const TARIFF_PROBLEMS = {
  dynamic_with_net_metering: 'a price series cannot be netted over the cycle (offset "cycle")',
  dynamic_with_bank: 'a price series cannot be used with a bank of kWh (surplus "banked")',
  dynamic_with_tiers: 'a price series cannot be used with tiers',
  export_tiers_with_series: 'need one export price at all hours, not a price series',
  export_tiers_with_window: 'need one export price at all hours, but a window has its own',
  export_tiers_with_net_metering: 'are counted by day, so cannot be netted over the cycle',
  export_tiers_with_bank: 'have no use where export is banked, not sold',
  window_splits_hour: 'must be a whole hour, since import and export are netted by the hour',
  demand_needs_both_times: 'needs both from and to, or neither',
  demand_is_empty: 'ends when it starts',
  demand_splits_block: 'must lie on the edge of a block of its minutes',
} as const;

export interface TariffProblem {
  kind: keyof typeof TARIFF_PROBLEMS;
  /** The field, as in the body of `PUT`. */
  path: (string | number)[];
}

type Checked = Omit<TariffTerms, 'importPrice' | 'standingChargePerDay'>;
const EDGES = ['from', 'to'] as const;

/** Takes the whole tariff, with the fields that a change leaves in force. */
export function findTariffProblems(terms: Checked): TariffProblem[] {
  const { dynamic, offset, surplus, windows } = terms;
  const problems: TariffProblem[] = [];
  const refuse = (applies: boolean, kind: TariffProblem['kind'], ...path: (string | number)[]) => {
    if (applies) problems.push({ kind, path });
  };

  if (dynamic) {
    const hasTiers = [terms, ...windows].some(({ tiers }) => tiers?.length);
    refuse(offset === 'cycle', 'dynamic_with_net_metering', 'dynamic');
    refuse(surplus === 'banked', 'dynamic_with_bank', 'dynamic');
    refuse(hasTiers, 'dynamic_with_tiers', 'dynamic');
  }
  if (terms.exportTiers.length > 0) {
    const varies = windows.some(
      ({ exportPrice, follows }) =>
        exportPrice &&
        !follows?.includes('exportPrice') &&
        !new Big(exportPrice).eq(terms.exportPrice),
    );
    refuse(sellsAtSeries(dynamic), 'export_tiers_with_series', 'exportTiers');
    refuse(varies, 'export_tiers_with_window', 'exportTiers');
    refuse(offset === 'cycle', 'export_tiers_with_net_metering', 'exportTiers');
    refuse(surplus === 'banked', 'export_tiers_with_bank', 'exportTiers');
  }
  windows.forEach((window, index) => {
    for (const edge of EDGES) {
      const splits = offset === 'hour' && !isOnEdge(window[edge], 60);
      refuse(splits, 'window_splits_hour', 'windows', index, edge);
    }
  });
  terms.demand.forEach((demand, index) => {
    const { from, to, minutes } = demand;
    refuse(!from !== !to, 'demand_needs_both_times', 'demand', index, from ? 'to' : 'from');
    refuse(!!from && from === to && slotOf(from) !== 0, 'demand_is_empty', 'demand', index, 'to');
    for (const edge of EDGES) {
      const splits = !isOnEdge(demand[edge] ?? '00:00', minutes);
      refuse(splits, 'demand_splits_block', 'demand', index, edge);
    }
  });
  return problems;
}

export const sellsAtSeries = (dynamic: TariffTerms['dynamic']) =>
  (dynamic?.exportFactor ?? dynamic?.exportAdder) !== undefined;

const isOnEdge = (time: string, minutes: number) => (slotOf(time) * 15) % minutes === 0;
