import { Temporal } from 'temporal-polyfill';

const EARLIEST_MS = Date.UTC(2000, 0, 1);
const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

const DATE = /(\d+|[a-z]{3,9})([-/. ])(\d\d?|[a-z]{3,9})[-/., ]+(\d+)/;
const TIME = /(\d\d?):(\d\d)(:\d\d(?:\.\d+)?)?\s*([ap]m)?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?/;
const DATE_AND_TIME = new RegExp(`^${DATE.source}[T, ]+${TIME.source}$`, 'i');

const twoDigits = (part: string | number) => String(part).padStart(2, '0');
const monthNamed = (name: string) => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
const notATime = (text: string) => new Error(`"${text}" is not a time like 2026-06-01T12:00:00Z`);

/**
 * Reads one file's times; `timezone` is for those without an offset. Its other dates tell what
 * `01/06/2026` means; until one has, the result is the doubt, as text.
 */
export function instantReader(timezone?: string) {
  let isDayFirst: boolean | undefined;

  function dateOf(text: string, [first = '', mark, second = '', third = '']: string[]) {
    if (/^\d{4}$/.test(first)) return [first, monthNamed(second) || second, third];
    if (third.length !== 4) throw notATime(text);
    if (monthNamed(first)) return [third, monthNamed(first), second];
    if (monthNamed(second)) return [third, monthNamed(second), first];
    if (mark === '.' || +first > 12) isDayFirst ??= true;
    if (+second > 12) isDayFirst ??= false;
    if (isDayFirst === undefined) return undefined;
    return isDayFirst ? [third, second, first] : [third, first, second];
  }

  function unixMs(text: string) {
    if (/^\d{9,10}$/.test(text)) return Number(text) * 1000;
    if (/^\d{12,13}$/.test(text)) return Number(text);

    const match = DATE_AND_TIME.exec(text);
    if (!match) throw notATime(text);
    const date = dateOf(text, match.slice(1, 5));
    if (!date) return `"${text}" could begin with the day or the month. Put the year first`;
    const [year, month, day] = date.map(twoDigits);
    const [hour = '', minute, seconds = '', half, offset] = match.slice(5);
    const hour24 = half ? (+hour % 12) + (/p/i.test(half) ? 12 : 0) : hour;
    const local = `${year}-${month}-${day}T${twoDigits(hour24)}:${minute}${seconds}`;
    // Date is many times as fast as Temporal, but takes 31 June for 1 July.
    const localMs = Date.parse(`${local}Z`);
    if (new Date(localMs).getUTCDate() !== Number(day)) throw notATime(text);

    if (offset && /^[a-z]/i.test(offset)) return localMs;
    if (offset) return Date.parse(local + offset.replace(':', '').padEnd(5, '0'));
    if (!timezone) throw new Error(`"${text}" has no offset. Add one, or give --timezone`);
    const zoned = `${local}[${timezone}]`;
    try {
      return Temporal.ZonedDateTime.from(zoned, { disambiguation: 'reject' }).epochMilliseconds;
    } catch {
      throw new Error(`"${text}" is not one definite time in ${timezone}. Add its offset`);
    }
  }

  return (text: string) => {
    const ms = unixMs(text);
    if (typeof ms === 'string' || ms >= EARLIEST_MS) return ms;
    throw Number.isNaN(ms) ? notATime(text) : new Error(`"${text}" is before 2000`);
  };
}
