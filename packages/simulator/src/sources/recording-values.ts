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

/** Reads `1234.5`, `1234,5`, `1 234,5`, `1,234.5`, `1.234,5` and `1234 W`. */
export function readWatts(text: string) {
  const compact = text.replace('−', '-').replace(/[\s'’]|W$/gi, '');
  if (/^[+-]?[1-9]\d{0,2}[.,]\d{3}$/.test(compact)) {
    throw new Error(
      `"${text}" could be thousands or decimals. Write it without grouping, or with another number of decimals`,
    );
  }
  const grouped = /^[+-]?[1-9]\d{0,2}([.,])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/.exec(compact);
  const plain = compact.replaceAll(grouped?.[1] ?? ' ', '').replace(',', '.');
  if (!/^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i.test(plain)) {
    throw new Error(
      text
        ? `"${text}" is not a number of watts`
        : 'a value is missing. Fill it in or remove the row',
    );
  }
  if (Math.abs(Number(plain)) > MAX_WATTS) throw new Error(`"${text}" is more than 5 MW`);
  return Number(plain);
}
