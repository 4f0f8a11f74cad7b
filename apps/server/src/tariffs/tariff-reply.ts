import type { Tariff, TariffWindow } from '@smart-meter/core/api/tariffs';
import type { TariffTerms } from '@smart-meter/core/tariff/terms';
import { firstDayOfTariff, type PriceHistory, termsOf } from '../money/price-history';
import type { TariffRow } from '../money/tables';

const PRICE_NAMES = ['importPrice', 'exportPrice'] as const;

/** With each window's prices in full. */
export const describeWindows = (terms: TariffTerms) =>
  terms.windows.map((window): TariffWindow => {
    const follows = PRICE_NAMES.filter((name) => !window[name]);
    return {
      ...window,
      season: window.season ?? undefined,
      tiers: window.tiers ?? undefined,
      importPrice: window.importPrice ?? terms.importPrice,
      exportPrice: window.exportPrice ?? terms.exportPrice,
      follows: follows.length > 0 ? follows : undefined,
    };
  });

export function describeDates(history: PriceHistory, row: TariffRow, today: number) {
  const index = history.indexOn(firstDayOfTariff(row));
  const current = history.hasEnded ? Infinity : history.indexOn(today);
  return {
    effectiveFrom: row.effectiveFrom,
    effectiveTo: history.rows[index + 1]?.effectiveFrom ?? row.endedOn,
    status: index === current ? 'current' : index < current ? 'past' : 'future',
  } as const;
}

/** An entry of a price history, as the API gives it. */
export function toTariff(history: PriceHistory, row: TariffRow, today: number): Tariff {
  const terms = termsOf(row);
  return {
    meterId: row.meterId,
    currency: row.currency,
    ...terms,
    windows: describeWindows(terms),
    ...describeDates(history, row, today),
    needsConfirmation: row.needsConfirmation === 1,
    updatedAt: new Date(row.updatedAt).toISOString(),
  };
}
