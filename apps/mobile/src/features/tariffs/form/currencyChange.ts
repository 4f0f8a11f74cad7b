import { entryOf, type NumberEntry } from '@/lib/numberEntry';
import type { TariffDraft } from './draft';

/** A field that a change of currency emptied. Typing in it drops `was`. */
export type ClearedEntry = NumberEntry & { was?: NumberEntry['settled'] };

export const isEntry = (value: unknown): value is ClearedEntry =>
  typeof value === 'object' && value !== null && 'text' in value;

function inCurrency(entry: ClearedEntry, currency: string): ClearedEntry {
  const { settled, was } = entry;
  if (was?.currency === currency) return entryOf(was.value, currency);
  // Quantities have no currency, and what was typed just now was meant for this tariff.
  if (!settled?.currency || settled.currency === currency) return entry;
  return Number(settled.value) === 0 ? entryOf('0', currency) : { text: '', was: settled };
}

/** Amounts are never converted: stored ones are asked for again, and return with their currency. */
export function withCurrency(draft: TariffDraft, currency: string): TariffDraft {
  const changed = JSON.parse(JSON.stringify(draft), (_key, value: unknown) =>
    isEntry(value) ? inCurrency(value, currency) : value,
  ) as TariffDraft;
  return { ...changed, currency };
}
