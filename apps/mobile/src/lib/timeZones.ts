import zones from '@vvo/tzdb/raw-time-zones.json';
import type { PickerOption } from './searchOptions';

export const timeZoneLabel = (timeZone: string) => timeZone.replaceAll('_', ' ');

/** Hermes cannot list its zones, so they come from the time-zone database. */
export function timeZoneOptions(): PickerOption[] {
  const options = zones.map((zone) => ({
    value: zone.name,
    label: timeZoneLabel(zone.name),
    detail: `${zone.countryName} · ${zone.alternativeName}`,
    keywords: timeZoneLabel([...zone.mainCities, ...zone.group].join(' ')),
  }));
  return [...options, { value: 'UTC', label: 'UTC' }].sort((a, b) => (a.value < b.value ? -1 : 1));
}
