import { gridDirection } from '@smart-meter/core/power/figures';
import { formatFixed, formatKw, roundForDisplay } from '@smart-meter/core/power/kilowatts';
import { getLocales } from 'expo-localization';
import { i18n } from '@/lib/i18n';
import { phoneLocale } from '@/lib/locale';

// Read once: these are needed for every frame, and asking the platform is slow.
let decimalMark: string | undefined;
let clockFormat: Intl.DateTimeFormat | undefined;

const localDecimalMark = () => (decimalMark ??= getLocales()[0].decimalSeparator ?? '.');

export const kwDigits = (watts: number | null, signed = false) =>
  formatKw(watts, { signed, decimalMark: localDecimalMark() });

/** Keeps its trailing zeros, so that a changing figure keeps its width. */
export const fixedDigits = (value: number, decimals: number) =>
  formatFixed(value, decimals, localDecimalMark());

export const kwText = (watts: number | null, signed = false) =>
  watts === null ? kwDigits(null) : i18n.t('live:kW', { value: kwDigits(watts, signed) });

export const spokenPower = (watts: number | null) =>
  watts === null
    ? i18n.t('live:spoken.unknown')
    : i18n.t('live:spoken.power', { value: kwDigits(watts) });

export const spokenGrid = (gridW: number) =>
  i18n.t(`live:spoken.${gridDirection(roundForDisplay(gridW))}`, {
    value: kwDigits(Math.abs(gridW)),
  });

/** A time of day with seconds, on the phone's own clock face. */
export function clockText(atMs: number) {
  clockFormat ??= new Intl.DateTimeFormat(phoneLocale(), {
    hour: 'numeric',
    minute: '2-digit',
    second: '2-digit',
  });
  return clockFormat.format(atMs);
}

export const percentText = (percent: number) => i18n.t('live:percent', { percent });
