import { Temporal } from 'temporal-polyfill';

const MAX_WATTS = 5_000_000;
const EARLIEST_MS = Date.UTC(2000, 0, 1);

const YEAR_FIRST_TIME =
  /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)[T ]\s*(\d\d?):(\d\d)(:\d\d(?:\.\d+)?)?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;

function unixMs(text: string, timezone?: string) {
  if (/^\d{9,10}$/.test(text)) return Number(text) * 1000;
  if (/^\d{12,13}$/.test(text)) return Number(text);

  const match = YEAR_FIRST_TIME.exec(text);
  if (!match) throw new Error(`"${text}" is not a time like 2026-06-01T12:00:00Z`);
  const [year, month, day, hour, minute] = match.slice(1, 6).map((part) => part.padStart(2, '0'));
  const [seconds = '', offset] = match.slice(6);
  const local = `${year}-${month}-${day}T${hour}:${minute}${seconds}`;

  if (offset) return Temporal.Instant.from(local + offset.replace(/UTC/i, 'Z')).epochMilliseconds;
  if (!timezone) throw new Error(`"${text}" has no offset. Add one, or give --timezone`);
  const zoned = `${local}[${timezone}]`;
  try {
    return Temporal.ZonedDateTime.from(zoned, { disambiguation: 'reject' }).epochMilliseconds;
  } catch {
    throw new Error(`"${text}" is not one definite time in ${timezone}. Add its offset`);
  }
}

export const instantReader = (timezone?: string) => (text: string) => {
  // Nearly every file is in this form, which is read many times faster without Temporal.
  const plainMs = text.endsWith('Z') ? Date.parse(text) : NaN;
  const isPlain = plainMs > 0 && new Date(plainMs).toISOString().startsWith(text.slice(0, -1));
  const ms = isPlain ? plainMs : unixMs(text, timezone);
  if (ms < EARLIEST_MS) throw new Error(`"${text}" is before 2000`);
  return ms;
};

const MAYBE_GROUPED = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(\1\d{3})*$/;
const NUMBER = {
  '.': /^[+-]?(?=.*\d)(\d{1,3}(,\d{3})+|\d*)(\.\d*)?(e[+-]?\d+)?$/i,
  ',': /^[+-]?(?=.*\d)(\d{1,3}(\.\d{3})+|\d*)(,\d*)?(e[+-]?\d+)?$/i,
};

const compact = (text: string) => text.replace('−', '-').replace(/[\s'’]|W$/gi, '');

/** Reads `1234.5`, `1 234,5` or `1,234.5 W`. The file's other values tell what `1,234` means. */
export function wattsReader(everyValue: string[]) {
  const telling = everyValue.find(
    (text) => /[.,]/.test(text) && !MAYBE_GROUPED.test(compact(text)),
  );
  const decimalMark = telling && (telling.lastIndexOf(',') > telling.lastIndexOf('.') ? ',' : '.');

  return (text: string) => {
    const digits = compact(text);
    if (!digits) throw new Error('a value is missing. Fill it in, or remove the row');
    if (!decimalMark && MAYBE_GROUPED.test(digits)) {
      throw new Error(
        `"${text}" could have thousands or decimals. Save the file without grouping, or with one decimal`,
      );
    }
    if (!NUMBER[decimalMark || '.'].test(digits)) {
      throw new Error(`"${text}" is not a number of watts like 1234${decimalMark || '.'}5`);
    }
    const watts = Number(digits.replaceAll(decimalMark === ',' ? '.' : ',', '').replace(',', '.'));
    if (!(Math.abs(watts) <= MAX_WATTS)) throw new Error(`"${text}" is more than 5 MW`);
    return watts;
  };
}
