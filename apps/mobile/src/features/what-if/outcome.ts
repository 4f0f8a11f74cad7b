import type { WhatIf } from '@smart-meter/core/api/what-if';
import { isCredit, moneyText, sizeOf } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

export type Outcome = Pick<WhatIf, 'saves' | 'savesPerYear'>;

/** By the year where there is one to go on; less is never scaled up. */
export function outcomeOf({ saves, savesPerYear }: Outcome, { currency, days }: WhatIf) {
  const amount = savesPerYear ?? saves;
  const inDays = savesPerYear === null && i18n.t('whatIf:inDays', { count: days });
  return {
    size: Number(amount),
    costsMore: isCredit(amount),
    money: moneyText(sizeOf(amount), currency),
    period: inDays || i18n.t('whatIf:aYear'),
    within: inDays || i18n.t('whatIf:inAYear'),
  };
}
