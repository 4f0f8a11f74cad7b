import zones from '@vvo/tzdb/raw-time-zones.json';
import { getCalendars } from 'expo-localization';
import type { PickerOption } from './searchOptions';

export const timeZoneLabel = (timeZone: string) => timeZone.replaceAll('_', ' ');

/** Undefined on a phone that gives a bare offset, such as GMT+05:30, or Etc/Unknown. */
export function phoneTimeZone() {
  const [{ timeZone }] = getCalendars();
  return timeZone && zones.some(({ group }) => group.includes(timeZone)) ? timeZone : undefined;
}

/** The ways in which people write +05:30 or +01:00. */
function offsetSpellings(rawFormat: string) {
  const offset = rawFormat.slice(0, 6);
  const short = offset.replace(/^(.)0/, '$1').replace(':00', '');
  return ['GMT', 'UTC'].flatMap((name) => [name + offset, name + short]);
}

/** Hermes cannot list its zones, so they come from the time-zone database. */
export function timeZoneOptions(): PickerOption[] {
  const options = zones.map((zone) => ({
    value: zone.name,
    label: timeZoneLabel(zone.name),
    detail: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: timeZoneLabel(
      [...zone.mainCities, ...zone.group, ...offsetSpellings(zone.rawFormat)].join(' '),
    ),
    names: [zone.countryName, zone.abbreviation, zone.dstAbbreviation ?? '', ...zone.mainCities],
  }));
  return [
    { value: 'UTC', label: 'UTC', detail: 'GMT all year', names: ['UTC', 'GMT'] },
    ...options.sort((a, b) => (a.value < b.value ? -1 : 1)),
  ];
}
