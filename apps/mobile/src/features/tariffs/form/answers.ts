import { dateText } from '@/lib/dates';
import { priceText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';
import { decimalOf, type NumberEntry, type NumberKind } from '@/lib/numberEntry';
import type { TariffDraft } from './draft';
import type { Question } from './questions';

type Part = string | false | null;

const counted = (name: 'tiers' | 'windows' | 'demand', count: number): Part =>
  count > 0 && i18n.t(`tariffs:answers.${name}`, { count });

function fixedParts(draft: TariffDraft): Part[] {
  const part = (name: 'daily' | 'perBill' | 'minimum', entry: NumberEntry, kind: NumberKind) => {
    const value = decimalOf(entry, kind, draft.currency);
    return value && i18n.t(`tariffs:answers.${name}`, { amount: priceText(value, draft.currency) });
  };
  return [
    part('daily', draft.standingChargePerDay, 'dailyCharge'),
    part('perBill', draft.fixedCharge, 'amount'),
    part('minimum', draft.minimumCharge, 'amount'),
  ];
}

const PARTS: Record<Question, (draft: TariffDraft) => Part[]> = {
  tiers: ({ tiers }) => [counted('tiers', tiers.length && tiers.length + 1)],
  windows: ({ windows, holidays }) => [
    counted('windows', windows.length),
    holidays.length > 0 && i18n.t('tariffs:answers.withHolidays'),
  ],
  market: ({ dynamic }) => [dynamic.on && i18n.t('tariffs:answers.market')],
  export: ({ offset, surplus, exportTiers }) => [
    offset !== 'none' && i18n.t(`tariffs:answers.offset.${offset}`),
    surplus !== 'paid' && i18n.t(`tariffs:answers.surplus.${surplus}`),
    exportTiers.length > 0 && i18n.t('tariffs:answers.exportTiers'),
  ],
  fixed: fixedParts,
  demand: ({ demand }) => [counted('demand', demand.length)],
  taxes: ({ taxes }) => taxes.map(({ name }) => name.trim() || i18n.t('tariffs:answers.tax')),
  cycle: ({ cycle }) => [
    cycle && i18n.t('tariffs:answers.cycle', { count: cycle.months, date: dateText(cycle.from) }),
  ],
};

/** The answers in a few words; empty where they are those of a simple tariff. */
export const answerText = (draft: TariffDraft, ...questions: Question[]) =>
  questions
    .flatMap((question) => PARTS[question](draft))
    .filter(Boolean)
    .join(' · ');

/** Leaves out the questions that earlier answers have settled, unless they hold an answer. */
export function isAsked(question: Question, draft: TariffDraft, exports: boolean) {
  if (answerText(draft, question)) return true;
  if (question === 'export') return exports;
  if (question === 'tiers') return !draft.dynamic.on;
  if (question === 'market') {
    return draft.tiers.length === 0 && draft.offset !== 'cycle' && draft.surplus !== 'banked';
  }
  return true;
}
