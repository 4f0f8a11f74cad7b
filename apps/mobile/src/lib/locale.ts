import { getCalendars, getLocales } from 'expo-localization';

let locale: string | undefined;

/** Numbers and dates follow the phone's region, whatever the language of the texts. */
export const phoneLocale = () => (locale ??= getLocales()[0].languageTag);

export const phoneTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';

let momentFormat: Intl.DateTimeFormat | undefined;

/** An instant on the phone's own clock, such as "6 Jan, 14:05". */
export function formatMoment(instant: string | number) {
  momentFormat ??= new Intl.DateTimeFormat(phoneLocale(), {
    day: 'numeric',
    month: 'short',
    hour: 'numeric',
    minute: '2-digit',
  });
  return momentFormat.format(new Date(instant));
}
