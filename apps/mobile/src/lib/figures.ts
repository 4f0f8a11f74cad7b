import { DAY_MS, MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import {
  formatDecimal,
  formatKWh,
  formatMoney,
  formatPrice,
  formatShare,
} from '@smart-meter/core/money/format';
import { i18n } from './i18n';
import { phoneLocale } from './locale';

/** Stands for a figure that is not known, which is never the same as 0. */
export const UNKNOWN = '—';

export const numberText = (value: number | string, maxDigits?: number) =>
  formatDecimal(value, phoneLocale(), maxDigits);

const kWhNumberText = (energyWh: number) => formatKWh(energyWh, phoneLocale());

export const kWhText = (energyWh: number | null) =>
  energyWh === null ? UNKNOWN : i18n.t('kWh', { value: kWhNumberText(energyWh) });

const unitText = (unit: 'volts' | 'amps', value: number | null) =>
  value === null ? UNKNOWN : i18n.t(`number.echo.${unit}`, { value: numberText(value, 1) });

export const voltsText = (volts: number | null) => unitText('volts', volts);
export const ampsText = (amps: number | null) => unitText('amps', amps);

/** "40 s", "25 min", "4 h 5 min" or "12 days". */
export function durationText(lengthMs: number) {
  const part = (unit: 'seconds' | 'minutes' | 'hours' | 'days', count: number) =>
    i18n.t(`duration.${unit}`, { count });
  if (lengthMs < MINUTE_MS) return part('seconds', Math.round(lengthMs / SECOND_MS));
  if (lengthMs >= 2 * DAY_MS) return part('days', Math.round(lengthMs / DAY_MS));
  const allMinutes = Math.round(lengthMs / MINUTE_MS);
  const [hours, minutes] = [Math.floor(allMinutes / 60), allMinutes % 60];
  return [hours && part('hours', hours), minutes && part('minutes', minutes)]
    .filter(Boolean)
    .join(' ');
}

export const moneyText = (amount: string | null, currency: string | null) =>
  amount === null || currency === null ? UNKNOWN : formatMoney(amount, currency, phoneLocale());

export const priceText = (price: string, currency: string) =>
  formatPrice(price, currency, phoneLocale());

/** A price that was worked out, such as a mean, to the digits that a bill would print. */
export const unitPriceText = (price: string, currency: string) =>
  priceText(Number(price).toFixed(6), currency);

export const shareText = (fraction: number | null) =>
  fraction === null ? UNKNOWN : formatShare(fraction, phoneLocale());

/** Green is for a gain: savings of nothing are not good news. */
export const savingsColor = (amount: string | number | null) =>
  Number(amount) > 0 ? 'exportText' : 'ink';

export const isCredit = (balance: string) => balance.startsWith('-');
export const sizeOf = (balance: string) => balance.replace('-', '');

/** What a bill comes to. A minus sign is easy to miss, so a negative one is "in credit". */
export const balanceText = (balance: string, currency: string) =>
  isCredit(balance)
    ? i18n.t('inCredit', { amount: moneyText(sizeOf(balance), currency) })
    : moneyText(balance, currency);
