import type { TariffTerms, Tier } from '@smart-meter/core/tariff/terms';
import { ApiError } from '../../http/api-error';
import { gridOf } from './periods';
import { type Notes, priceOf, tierPriceOf, type UrdbRate, type UrdbTier } from './rate';
import { timesOf } from './times';

const MEAN_MONTH_DAYS = 365 / 12;
const unitOf = ([first]: UrdbTier[]) => first?.unit?.toLowerCase() ?? 'kwh';

type EnergyTerms = Pick<
  TariffTerms,
  'importPrice' | 'exportPrice' | 'tiers' | 'tierRule' | 'windows'
>;

/** The prices that hold longest become the base prices, and all others windows. */
export function energyTermsOf(rate: UrdbRate, notes: Notes): EnergyTerms {
  const structure = rate.energyratestructure;
  if (!structure?.length) {
    const message =
      'energyratestructure: is missing. Expected a rate as the database’s API gives it, with detail=full';
    throw new ApiError('invalid_input', message);
  }
  const grid = gridOf(rate, 'energy');
  const isDaily = structure.some((tiers) => tiers.length > 1 && unitOf(tiers) === 'kwh daily');

  // Periods with the same prices are one.
  const keys: string[] = [];
  const kinds = new Map<string, { prices: ReturnType<typeof pricesOf>; hours: number }>();
  for (const [months, days] of [
    [grid.weekday, 5],
    [grid.weekend, 2],
  ] as const) {
    for (const period of months.flat()) {
      const prices = pricesOf(structure[period] ?? [], isDaily, notes);
      const key = (keys[period] ??= JSON.stringify(prices));
      kinds.set(key, { prices, hours: (kinds.get(key)?.hours ?? 0) + days });
    }
  }
  const [first, ...others] = [...kinds].sort(([, one], [, other]) => other.hours - one.hours);
  const base = first?.[1].prices ?? pricesOf([], isDaily, notes);

  const windows = others.flatMap(([key, { prices }]) =>
    timesOf(grid, (period) => keys[period] === key).map((times) => ({
      ...times,
      importPrice: prices.importPrice,
      exportPrice: prices.exportPrice === base.exportPrice ? undefined : prices.exportPrice,
      tiers: prices.tiers.length > 0 ? prices.tiers : undefined,
    })),
  );
  if (windows.some(({ days }) => days.length < 7)) {
    notes.add('The rate names no holidays. Add those that your utility prices as weekends.');
  }
  return { ...base, tierRule: isDaily ? 'per_day' : 'per_cycle', windows };
}

function pricesOf(period: UrdbTier[], isDaily: boolean, notes: Notes) {
  const [first = {}] = period;
  if (period.some(({ sell }) => (sell ?? first.sell) !== first.sell)) {
    notes.add('Its sell prices differ by tier. The first tier’s is used for all export.');
  }
  return {
    importPrice: tierPriceOf(first, notes),
    exportPrice: priceOf(first.sell ?? 0, notes),
    tiers: tiersOf(period, isDaily, notes),
  };
}

function tiersOf(period: UrdbTier[], isDaily: boolean, notes: Notes) {
  const unit = unitOf(period);
  const tiers: Tier[] = [];
  if (period.length < 2) return tiers;
  if (unit !== 'kwh' && unit !== 'kwh daily') {
    notes.add(
      `Tiers that depend on demand (${period[0]?.unit}) are left out. The first tier’s price is used.`,
    );
    return tiers;
  }
  const isConverted = isDaily && unit === 'kwh';
  if (isConverted)
    notes.add('It has tiers by the day and by the month. Monthly limits were made daily.');

  for (const [index, tier] of period.slice(1).entries()) {
    const limitKWh = (period[index]?.max ?? NaN) / (isConverted ? MEAN_MONTH_DAYS : 1);
    if (!(limitKWh > Number(tiers.at(-1)?.aboveKWh ?? 0) && limitKWh < 1e9)) {
      notes.add('A tier without a rising limit, and those after it, are left out.');
      break;
    }
    tiers.push({
      aboveKWh: String(Number(limitKWh.toFixed(3))),
      importPrice: tierPriceOf(tier, notes),
    });
  }
  return tiers;
}
