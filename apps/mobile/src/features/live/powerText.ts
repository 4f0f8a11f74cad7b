import { gridDirection } from '@smart-meter/core/power/figures';
import { formatFixed, formatKw, roundForDisplay } from '@smart-meter/core/power/kilowatts';
import { getLocales } from 'expo-localization';
import { phoneClockFormat } from '@/lib/locale';
import { i18n } from '@/lib/i18n';

// Read once: it is needed for every frame, and looking it up is slow.
let decimalMark: string | undefined;

const localDecimalMark = () => (decimalMark ??= getLocales()[0].decimalSeparator ?? '.');

export const kwDigits = (watts: number | null, signed = false) =>
  formatKw(watts, { signed, decimalMark: localDecimalMark() });

/** Keeps its trailing zeros, so that a changing figure keeps its width. */
export const fixedDigits = (value: number, decimals: number) =>
  formatFixed(value, decimals, localDecimalMark());

export const kwText = (watts: number | null, signed = false) =>
  kwDigits(watts, signed) + (watts === null ? '' : `\u00a0${i18n.t('live:unit')}`);

export const spokenPower = (watts: number | null) =>
  watts === null
    ? i18n.t('live:spoken.unknown')
    : i18n.t('live:spoken.power', { value: kwDigits(watts) });

export const spokenGrid = (gridW: number) =>
  i18n.t(`live:spoken.${gridDirection(roundForDisplay(gridW))}`, {
    value: kwDigits(Math.abs(gridW)),
  });

/** A time of day with seconds, on the phone's own clock face. */
export const clockText = (atMs: number, timeZone?: string) =>
  phoneClockFormat({ second: '2-digit', timeZone }).format(atMs);
