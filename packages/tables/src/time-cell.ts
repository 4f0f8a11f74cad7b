import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';

export type Precision = 'month' | 'day' | 'time';

/** The clock's reading as if it were UTC. The two differ, or one is NaN, for `03/06/2019`. */
export interface TimeCell {
  dayFirstMs: number;
  monthFirstMs: number;
  /** From UTC; NaN when the cell does not say. */
  offsetMs: number;
  precision: Precision;
}

const MAX_LENGTH = 80;
const MONTH = /^(?:(jan)|(feb)|(mar)|(apr)|(may)|(jun)|(jul)|(aug)|(sep)|(oct)|(nov)|(dec))/i;
const WEEKDAY = /(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?/;
const DATE =
  /(\d{1,4}|[a-z]{3,9})(?:st|nd|rd|th)?([-/. ]) ?(\d\d?|[a-z]{3,9})(?:st|nd|rd|th)?[-/., ]+(\d{1,4})/;
const COMPACT_DATE = /(20\d\d)(\d\d)(\d\d)/;
const TIME =
  /(\d\d?):(\d\d)(?::(\d\d(?:\.\d+)?))?\s*([ap]m)?\s*\(?(Z|(?:UTC|GMT)?[+-]\d\d(?::?\d\d)?|UTC|[A-Z]{2,3}T)?\)?/;
/** Of `00:00 - 00:15`, only the start is read. */
const RANGE_END = /(?: (?:[-–]|to) .+)?/;
const DATE_PART = new RegExp(
  `^${WEEKDAY.source}(?:${DATE.source}|${COMPACT_DATE.source})(?:[T,\\s]+|${RANGE_END.source})$`,
  'i',
);
const TIME_PART = new RegExp(`^${TIME.source}${RANGE_END.source}$`, 'i');
/** Every minute of a day, in summer and in winter. */
const REMEMBERED_PARTS = 4096;
const MONTH_AND_YEAR = /^(20\d\d)[-/ ](\d\d|[a-z]{3,9})$|^(\d\d?|[a-z]{3,9})[-/ ](20\d\d)$/i;
const TIME_OF_DAY = /^(\d\d?:\d\d(?::\d\d)?(?:\s*[ap]m)?)(?:\s*(?:[-–]|to)\s*\d\d?:\d\d.*)?$/i;

/** The start of a cell such as `14:15` or `14:15-14:30`. */
export const readTimeOfDay = remembering((cell) => TIME_OF_DAY.exec(cell)?.[1]);

const monthOf = (text: string) =>
  Number(text) || (MONTH.exec(text)?.findLastIndex((name) => name !== undefined) ?? NaN);

function midnightOf(year: string, month: string, day: string) {
  if (year.length % 2) return NaN;
  const monthIndex = monthOf(month) - 1;
  const ms = Date.UTC(Number(year.length === 2 ? `20${year}` : year), monthIndex, Number(day));
  // Date takes 31 June for 1 July.
  return new Date(ms).getUTCMonth() === monthIndex ? ms : NaN;
}

/** Day first, then month first. */
function midnightsOf(first: string, mark: string, second: string, third: string) {
  const either = (ms: number) => [ms, ms] as const;
  if (/^\d{4}$/.test(first)) return either(midnightOf(first, second, third));
  if (MONTH.test(first)) return either(midnightOf(third, first, second));
  const dayFirst = midnightOf(third, second, first);
  if (MONTH.test(second)) return either(dayFirst);
  const monthFirst = midnightOf(third, first, second);
  // Dots are written day first, unless that cannot be.
  return [dayFirst, mark === '.' && dayFirst ? dayFirst : monthFirst] as const;
}

function offsetOf(text: string | undefined) {
  if (!text) return NaN;
  const [, europe = '', summer] = /^([WCE])E(S)?T$/.exec(text.toUpperCase()) ?? [];
  if (europe) return ('WCE'.indexOf(europe) + (summer ? 1 : 0)) * HOUR_MS;
  // CST and IST are several zones each, so such a time is left to the reader's clock.
  if (!/^(Z|UTC|GMT|[+-])/i.test(text)) return NaN;
  const [, sign, hours = 0, minutes = 0] = /([+-])(\d\d):?(\d\d)?/.exec(text) ?? [];
  const size = Number(hours) * HOUR_MS + Number(minutes) * MINUTE_MS;
  return sign === '-' ? -size : size;
}

function exactly(ms: number, offsetMs: number, precision: Precision): TimeCell | undefined {
  return ms ? { dayFirstMs: ms, monthFirstMs: ms, offsetMs, precision } : undefined;
}

/** Rows share their dates and times of day, so each is worked out once. */
function remembering<Result>(read: (part: string) => Result) {
  const known = new Map<string, Result>();
  return (part: string) => {
    let result = known.get(part);
    if (result !== undefined) return result;
    if (known.size >= REMEMBERED_PARTS) known.clear();
    known.set(part, (result = read(part)));
    return result;
  };
}

const readDatePart = remembering((part) => {
  const match = DATE_PART.exec(part);
  if (!match) return undefined;
  const [, first, mark = '', second, third, year = '', month = '', day = ''] = match;
  const [dayFirstMs, monthFirstMs] = midnightsOf(
    first ?? year,
    mark,
    second ?? month,
    third ?? day,
  );
  return dayFirstMs || monthFirstMs ? { dayFirstMs, monthFirstMs } : undefined;
});

const readTimePart = remembering((part) => {
  const [, hour, minute, seconds = 0, half, offset] = TIME_PART.exec(part) ?? [];
  const hours = half ? (Number(hour) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hour);
  const timeMs = hours * HOUR_MS + Number(minute) * MINUTE_MS + Number(seconds) * SECOND_MS;
  const offsetMs = offsetOf(offset);
  const isPossible = timeMs <= 24 * HOUR_MS && Number(minute) < 60;
  return isPossible && !(Math.abs(offsetMs) > 14 * HOUR_MS) ? { timeMs, offsetMs } : undefined;
});

function readWithoutTime(cell: string): TimeCell | undefined {
  const date = readDatePart(cell);
  if (date) return { ...date, offsetMs: NaN, precision: 'day' };
  if (/^(9\d{8}|[12]\d{9})$/.test(cell)) return exactly(Number(cell) * SECOND_MS, 0, 'time');
  if (/^(9\d{11}|[12]\d{12})$/.test(cell)) return exactly(Number(cell), 0, 'time');
  const [, year, month, monthBefore = '', yearAfter = ''] = MONTH_AND_YEAR.exec(cell) ?? [];
  return exactly(midnightOf(year ?? yearAfter, month ?? monthBefore, '1'), NaN, 'month');
}

export function readDateAndTime(datePart: string, timePart: string): TimeCell | undefined {
  if (datePart.length + timePart.length > MAX_LENGTH) return undefined;
  const date = readDatePart(datePart);
  const time = date && readTimePart(timePart);
  if (!date || !time) return undefined;
  const [dayFirstMs, monthFirstMs] = [
    date.dayFirstMs + time.timeMs,
    date.monthFirstMs + time.timeMs,
  ];
  return { dayFirstMs, monthFirstMs, offsetMs: time.offsetMs, precision: 'time' };
}

/** Reads a month, a date, a date with a time, or Unix seconds or milliseconds. */
export function readTimeCell(cell: string): TimeCell | undefined {
  if (cell.length > MAX_LENGTH) return undefined;
  const hour = cell.search(/(?<=[T,\s])\d\d?:/i);
  return hour < 0 ? readWithoutTime(cell) : readDateAndTime(cell.slice(0, hour), cell.slice(hour));
}
