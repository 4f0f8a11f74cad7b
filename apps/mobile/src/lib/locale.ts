import { getCalendars, getLocales } from 'expo-localization';

let locale: string | undefined;

/**
 * On iOS the language's tag can be en-US while the region, and so the keypad, has a decimal comma.
 * Read by that tag, a typed 5,450 would be thousands, so the phone's own mark decides.
 */
function findLocale() {
  const [{ languageTag, languageCode, regionCode, decimalSeparator }] = getLocales();
  const regional = languageCode && regionCode ? [`${languageCode}-${regionCode}`] : [];
  const hasPhoneMark = (tag: string) =>
    !decimalSeparator || new Intl.NumberFormat(tag).format(0.5).includes(decimalSeparator);
  return [languageTag, ...regional, 'en-GB', 'en-DE'].find(hasPhoneMark) ?? languageTag;
}

/** Numbers and dates follow the phone's region, whatever the language of the texts. */
export const phoneLocale = () => (locale ??= findLocale());

let calendarLocale: string | undefined;

/**
 * The server's months are Gregorian, and Hermes drops the option that asks for them. Where the
 * phone's locale would then count other years, dates follow the language of the texts.
 */
function findCalendarLocale() {
  const year = new Intl.DateTimeFormat(phoneLocale(), { year: 'numeric', calendar: 'gregory' });
  const digits = new Intl.NumberFormat(phoneLocale(), { useGrouping: false });
  const shown = year.format(Date.UTC(2026, 5, 15));
  return shown.includes('2026') || shown.includes(digits.format(2026)) ? phoneLocale() : 'en-GB';
}

const formats = new Map<string, Intl.DateTimeFormat>();

/** Making a format is slow on a phone, so each is made once. */
export function dateTimeFormat(options: Intl.DateTimeFormatOptions, locale?: string) {
  const key = JSON.stringify([locale, options]);
  let format = formats.get(key);
  if (!format) {
    calendarLocale ??= findCalendarLocale();
    format = new Intl.DateTimeFormat(locale ?? calendarLocale, { ...options, calendar: 'gregory' });
    formats.set(key, format);
  }
  return format;
}

let clock: Intl.DateTimeFormatOptions | undefined;

/** Hours and minutes by the phone's 12- or 24-hour switch, which Hermes does not read. */
function findClock(): Intl.DateTimeFormatOptions {
  const [{ uses24hourClock }] = getCalendars();
  return {
    hour: 'numeric',
    minute: '2-digit',
    ...(typeof uses24hourClock === 'boolean' && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
  };
}

export const phoneClockFormat = (more: Intl.DateTimeFormatOptions) =>
  dateTimeFormat({ ...(clock ??= findClock()), ...more });

/** An instant such as "6 Jan, 14:05", by default in the phone's zone. */
export const formatMoment = (instant: string | number, timeZone?: string) =>
  phoneClockFormat({ day: 'numeric', month: 'short', timeZone }).format(new Date(instant));

/** A meter's zone if its clocks differ from the phone's, and the phone knows it. */
export function otherZone(timeZone: string) {
  try {
    const now = Date.now();
    return formatMoment(now, timeZone) === formatMoment(now) ? undefined : timeZone;
  } catch {
    return undefined;
  }
}

/** The hour, from 0 to 23, on a meter's clock. */
export function hourIn(timeZone: string, instant: string) {
  const options = { hour: 'numeric', hourCycle: 'h23', timeZone: otherZone(timeZone) } as const;
  return parseInt(dateTimeFormat(options, 'en-GB').format(new Date(instant)), 10);
}
