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

export const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

/** Hours and minutes by the phone's 12- or 24-hour switch, which Hermes does not read. */
export function phoneClockFormat(more: Intl.DateTimeFormatOptions) {
  const [{ uses24hourClock }] = getCalendars();
  return new Intl.DateTimeFormat(phoneLocale(), {
    hour: 'numeric',
    minute: '2-digit',
    ...(typeof uses24hourClock === 'boolean' && { hourCycle: uses24hourClock ? 'h23' : 'h12' }),
    ...more,
  });
}

let momentFormat: Intl.DateTimeFormat | undefined;

/** An instant on the phone's own clock, such as "6 Jan, 14:05". */
export function formatMoment(instant: string | number) {
  momentFormat ??= phoneClockFormat({ day: 'numeric', month: 'short' });
  return momentFormat.format(new Date(instant));
}
