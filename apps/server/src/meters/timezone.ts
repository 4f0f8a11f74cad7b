import { timezoneSchema } from '@smart-meter/core/api/meters';
import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';

const spellings = new LRUCache<string, string>({
  max: 1000,
  memoMethod(name) {
    try {
      return new Temporal.ZonedDateTime(0n, name).timeZoneId;
    } catch {
      return '';
    }
  },
});

/** A zone that exists, in its proper letter case. */
export const knownTimezoneSchema = timezoneSchema
  .overwrite((name) => spellings.memo(name))
  .min(1, 'unknown time zone; expected an IANA name, such as Europe/Berlin');
