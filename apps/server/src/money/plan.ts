import { sellsAtSeries } from '@smart-meter/core/tariff/problems';
import type { TariffTerms, Tier } from '@smart-meter/core/tariff/terms';
import { type Amount, parseWh, perWh } from './amounts';
import { Schedule } from './schedule';

export interface TierRate {
  aboveWh: number;
  /** What one Wh costs. */
  rate: Amount;
}

/** All the time that has the same prices. */
export interface PricePeriod {
  /** Where its energy is counted. */
  registers: number[];
  /** The first starts at 0, so a plain price is one tier. */
  tiers: [TierRate, ...TierRate[]];
  exportRate: Amount;
  /** Equal for periods with the same prices. */
  priceKey: string;
  /** What a bill's line says of it. */
  label: {
    window?: { index: number; from: string; to: string; others?: number };
    series?: true;
    tier?: number;
  };
}

const tierRatesOf = (importPrice: string, tiers: Tier[]): PricePeriod['tiers'] => [
  { aboveWh: 0, rate: perWh(importPrice) },
  ...tiers.map((tier) => ({ aboveWh: parseWh(tier.aboveKWh), rate: perWh(tier.importPrice) })),
];

/** A tariff in the form that bills are made from. */
export class Plan {
  readonly schedule: Schedule;
  private knownPeriods: PricePeriod[] | undefined;

  constructor(
    readonly terms: TariffTerms,
    readonly seriesId: string | null = null,
  ) {
    this.schedule = new Schedule({
      windows: terms.windows.map(({ days, from, to, overnight, season }) => ({
        days,
        from,
        to,
        overnight,
        season,
      })),
      demand: terms.demand.map(({ minutes, days, from, to, overnight, season }) => ({
        minutes,
        days: days ?? [1, 2, 3, 4, 5, 6, 7],
        from: from ?? '00:00',
        to: to ?? '24:00',
        overnight,
        season,
      })),
      holidays: terms.holidays,
      exportLimitsWh: terms.exportTiers.map(({ aboveKWh }) => parseWh(aboveKWh)),
      metering: terms.offset === 'cycle' ? 'none' : terms.offset,
      series: terms.dynamic && { id: seriesId, sells: sellsAtSeries(terms.dynamic) },
    });
  }

  /** What a day adds to the bill does not depend on the days before it. */
  get isLinear() {
    const { tiers, windows, offset, surplus, demand, minimumCharge, taxes, dynamic } = this.terms;
    const hasSums = tiers.length + demand.length + taxes.length > 0 || minimumCharge || dynamic;
    const hasTieredWindow = windows.some((window) => window.tiers?.length);
    return !hasSums && !hasTieredWindow && offset !== 'cycle' && surplus === 'paid';
  }

  get periods() {
    return (this.knownPeriods ??= this.findPeriods());
  }

  periodOf(register: number) {
    return this.periods.find(({ registers }) => registers.includes(register)) as PricePeriod;
  }

  private findPeriods() {
    const { importPrice, exportPrice, tiers, windows, exportTiers, dynamic } = this.terms;
    const periods = new Map<string, PricePeriod>();
    let register = 0;
    const add = (rates: PricePeriod['tiers'], sellsAt: string, label: PricePeriod['label']) => {
      const exportRate = perWh(sellsAt);
      const steps = rates.map(({ aboveWh, rate }) => `${aboveWh}:${rate}`).join();
      const priceKey = label.series ? 'series' : `${steps};${exportRate};${label.tier}`;
      const period = periods.get(priceKey) ?? {
        registers: [],
        tiers: rates,
        exportRate,
        priceKey,
        label,
      };
      if (period.label.window && period.registers.length > 0) {
        period.label.window.others = period.registers.length;
      }
      period.registers.push(register++);
      periods.set(priceKey, period);
    };

    add(tierRatesOf(importPrice, tiers), exportPrice, {});
    windows.forEach((window, index) => {
      const rates = tierRatesOf(window.importPrice ?? importPrice, window.tiers ?? []);
      const label = { window: { index, from: window.from, to: window.to } };
      add(rates, window.exportPrice ?? exportPrice, label);
    });
    exportTiers.forEach((tier, index) =>
      add(tierRatesOf(importPrice, []), tier.exportPrice, { tier: index + 2 }),
    );
    if (dynamic) add(tierRatesOf(importPrice, []), exportPrice, { series: true });
    return [...periods.values()];
  }
}
