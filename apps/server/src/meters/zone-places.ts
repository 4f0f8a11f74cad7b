import zoneTable from 'moment-timezone/data/meta/latest.json' with { type: 'json' };
import { Temporal } from 'temporal-polyfill';

interface Place {
  lat: number;
  countries: string[];
}

const listed: Record<string, Place> = zoneTable.zones;
const aliases = new Map<string, Place | undefined>();

/** The table has today's names only, and phones still report older ones such as Asia/Calcutta. */
function placeOf(timezone: string) {
  if (timezone in listed) return listed[timezone];
  if (!aliases.has(timezone)) {
    const zoned = new Temporal.ZonedDateTime(0n, timezone);
    const name = Object.keys(listed).find((each) => {
      try {
        return zoned.equals(zoned.withTimeZone(each));
      } catch {
        // A zone that is newer than this Node.
        return false;
      }
    });
    aliases.set(timezone, name === undefined ? undefined : listed[name]);
  }
  return aliases.get(timezone);
}

/** Of the zone's main city. Null for a zone that is no place, such as UTC. */
export const latitudeOfZone = (timezone: string) => placeOf(timezone)?.lat ?? null;

/** Phase to neutral, where it is not the 230 V of IEC 60038. */
const COUNTRIES_BY_VOLTS = {
  100: 'JP',
  110: 'BZ CU HT JM TW',
  115: 'BB SV TT',
  120: 'AS BM BS CA CO CR DO EC FM GT GU HN KY MH MP NI PA PR PW TC US VE VI',
  127: 'AW BQ BR CW MX SR',
  220: 'AR BD CL CN EG HK ID KR MA MO PE PH PY VN',
  240: 'BN FJ GY KE KW OM PG QA UG',
};
const VOLTS_BY_COUNTRY = new Map(
  Object.entries(COUNTRIES_BY_VOLTS).flatMap(([volts, countries]) =>
    countries.split(' ').map((country) => [country, Number(volts)] as const),
  ),
);

export const standardVoltsOfZone = (timezone: string) =>
  VOLTS_BY_COUNTRY.get(placeOf(timezone)?.countries[0] ?? '') ?? 230;
