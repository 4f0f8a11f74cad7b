import type { Amount } from './amounts';
import type { Cycle } from './cycle';
import type { Plan } from './plan';
import { atSeries } from './series-value';
import { tierReached } from './tiers';

/** How far a bill has come, which decides the tiers. */
export interface Progress {
  cycle: Cycle;
  boughtWh: number;
  soldTodayWh: number;
}

export interface MarginalPrices {
  /** Of one more Wh, before the tariff's taxes. */
  importRate: Amount;
  exportRate: Amount;
  source: 'base' | 'window' | 'series';
  /** From 1, where these prices have tiers. */
  tier: number | null;
}

/** The prices of a band, or of the series if `seriesRate` is a number. */
export function marginalPrices(
  plan: Plan,
  band: number,
  seriesRate: number,
  { cycle, boughtWh, soldTodayWh }: Progress,
): MarginalPrices {
  const { terms, schedule } = plan;
  const { exportLimitsWh, series } = schedule.counting;
  const exportTier = exportLimitsWh.findLastIndex((limitWh) => soldTodayWh >= limitWh);
  const { exportRate } = plan.periodOf(
    exportTier < 0 ? band : schedule.firstExportTier + exportTier,
  );
  if (!Number.isNaN(seriesRate)) {
    return {
      importRate: atSeries(terms, 'import', seriesRate, 1),
      exportRate: series?.sells ? atSeries(terms, 'export', seriesRate, 1) : exportRate,
      source: 'series',
      tier: null,
    };
  }

  const { tiers } = plan.periodOf(band);
  const reached = tierReached(cycle, plan, tiers, boughtWh + 1);
  return {
    importRate: (tiers[reached] ?? tiers[0]).rate,
    exportRate,
    source: band === 0 ? 'base' : 'window',
    tier: tiers.length > 1 ? reached + 1 : null,
  };
}
