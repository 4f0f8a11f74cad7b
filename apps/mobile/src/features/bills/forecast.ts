import type { Forecast } from '@smart-meter/core/api/bills';
import { balanceText, isCredit, moneyText, sizeOf } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

/** A range in credit reads from the smaller credit to the larger. */
export function rangeText({ low, high }: Forecast, currency: string) {
  const [from, to] = isCredit(high)
    ? [moneyText(sizeOf(high), currency), balanceText(low, currency)]
    : [balanceText(low, currency), balanceText(high, currency)];
  return from === to ? i18n.t('bills:noRange') : i18n.t('bills:range', { from, to });
}
