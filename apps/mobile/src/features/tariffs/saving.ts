import type { Tariff, TariffInput } from '@smart-meter/core/api/tariffs';
import { toApiRange, type DateSpan } from '@/lib/dates';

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
  when: 'today' | 'date' | 'period' | 'start';
  /** Used when `when` is `date`, and by a correction. */
  date: string;
  period: DateSpan;
}

export function inputOf(
  terms: TariffInput,
  kind: SaveKind,
  start: Start,
  correcting?: Tariff,
): TariffInput {
  if (kind === 'new_currency') return { ...terms, effectiveFrom: 'start' };
  if (correcting)
    return { ...terms, replaces: correcting.effectiveFrom, effectiveFrom: start.date };
  // A first tariff is not sent as `start`, which would wipe one saved elsewhere in the meantime.
  if (kind === 'first' || start.when === 'today') return terms;
  if (start.when === 'period') {
    const { from, to } = toApiRange(start.period);
    return { ...terms, effectiveFrom: from, until: to };
  }
  return { ...terms, effectiveFrom: start.when === 'date' ? start.date : 'start' };
}
