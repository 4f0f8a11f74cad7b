import type { Tariff } from '@smart-meter/core/api/tariffs';
import { dateText, shiftDate } from '@/lib/dates';
import { priceText } from '@/lib/figures';
import { i18n } from '@/lib/i18n';

export const currentTariff = (history: readonly Tariff[] | undefined) =>
  history?.find(({ status }) => status === 'current');

/** The oldest entry also covers everything before its own date, so it shows no start. */
export function periodText(
  { effectiveFrom, effectiveTo }: Pick<Tariff, 'effectiveFrom' | 'effectiveTo'>,
  isOldest: boolean,
) {
  const last = effectiveTo && dateText(shiftDate(effectiveTo, 'day', -1));
  if (isOldest) {
    return last ? i18n.t('tariffs:history.until', { last }) : i18n.t('tariffs:history.always');
  }
  const first = dateText(effectiveFrom);
  return last
    ? i18n.t('tariffs:history.between', { first, last })
    : i18n.t('tariffs:history.from', { first });
}

export const pricePairText = (
  prices: Pick<Tariff, 'importPrice' | 'exportPrice'>,
  currency: string,
) =>
  i18n.t('tariffs:pricePair', {
    importPrice: priceText(prices.importPrice, currency),
    exportPrice: priceText(prices.exportPrice, currency),
  });
