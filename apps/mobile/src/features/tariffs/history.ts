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

const OUTSIDE_COST = [
  ['fixed', ({ fixedCharge }: Tariff) => Number(fixedCharge) > 0],
  ['demand', ({ demand }: Tariff) => demand.length > 0],
  ['taxes', ({ taxes }: Tariff) => taxes.length > 0],
] as const;

/** What the bills of these days hold that neither cost nor the standing charge shows. */
export function chargesOutsideCost(
  history: readonly Tariff[],
  period: { from: string; to: string },
) {
  const inForce = history.filter(
    ({ effectiveFrom, effectiveTo }, index) =>
      (index === 0 || effectiveFrom < period.to) && (!effectiveTo || effectiveTo > period.from),
  );
  return OUTSIDE_COST.filter(([, isCharged]) => inForce.some(isCharged)).map(([charge]) => charge);
}

export const pricePairText = (
  prices: Pick<Tariff, 'importPrice' | 'exportPrice'>,
  currency: string,
) =>
  i18n.t('tariffs:pricePair', {
    importPrice: priceText(prices.importPrice, currency),
    exportPrice: priceText(prices.exportPrice, currency),
  });
