import type { Tariff, TariffInput } from '@smart-meter/core/api/tariffs';
import type { TariffPrices } from './schemas/tariff.schema';

export type SaveKind = 'first' | 'change' | 'correction' | 'new_currency';

export function saveKindOf(
  currency: string,
  history: readonly Tariff[],
  correcting?: Tariff,
): SaveKind {
  const [oldest] = history;
  if (!oldest) return 'first';
  if (oldest.currency !== currency) return 'new_currency';
  return correcting ? 'correction' : 'change';
}

export interface Start {
  when: 'today' | 'date' | 'start';
  /** Used when `when` is `date`, and by a correction. */
  date: string;
}

export function inputOf(
  prices: TariffPrices,
  kind: SaveKind,
  start: Start,
  correcting?: Tariff,
): TariffInput {
  if (kind === 'new_currency') return { ...prices, effectiveFrom: 'start' };
  if (correcting)
    return { ...prices, replaces: correcting.effectiveFrom, effectiveFrom: start.date };
  // A first tariff is not sent as `start`, which would wipe one saved elsewhere in the meantime.
  if (kind === 'first' || start.when === 'today') return prices;
  return { ...prices, effectiveFrom: start.when === 'date' ? start.date : 'start' };
}
