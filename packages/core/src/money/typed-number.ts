import Big from 'big.js';
import { formatDecimal } from './format';

export const MAX_TYPED_LENGTH = 32;

export type TypedProblem = 'empty' | 'negative' | 'malformed';

/** Numbers are plain decimal strings, such as "1234.5". */
export type TypedNumber =
  | { kind: 'number'; value: string }
  | { kind: 'ambiguous'; choices: readonly [likelier: string, other: string] }
  | { kind: 'invalid'; problem: TypedProblem };

/** The zero of each script that a number pad may type: Arabic, Persian, Devanagari, Bengali, Burmese. */
const ZEROS = [0x660, 0x6f0, 0x966, 0x9e6, 0x1040];

function toAscii(text: string) {
  return text
    .normalize('NFKC')
    .replace(/[^ -~]/g, (character) => {
      const code = character.charCodeAt(0);
      const zero = ZEROS.find((start) => code >= start && code <= start + 9);
      return zero === undefined ? character : String(code - zero);
    })
    .replace(/٫/g, '.')
    .replace(/[٬'’]/g, ' ')
    .replace(/[−–]/g, '-');
}

function marksOf(locale: string) {
  const marks = toAscii(formatDecimal('1234567.5', locale)).replace(/\d/g, '');
  return { group: marks.at(0), decimal: marks.at(-1) ?? '.' };
}

/** In threes (1,234,567) or the Indian way (12,34,567), with one mark throughout. */
const GROUPED = /^[1-9]\d{0,2}([., ])(\d{3}\1)*\d{3}$|^[1-9]\d?([., ])(\d{2}\3)+\d{3}$/;
const CURRENCY_SIGN = /^[$£-¥฿\u20a0-\u20c0]\s*|\s*[$£-¥฿\u20a0-\u20c0]$/;

const plain = (whole: string, fraction = '') =>
  new Big(`0${whole.replace(/\D/g, '')}.${fraction}0`).toFixed();

/** The text's value if its last mark is the decimal mark, and if all its marks group digits. */
export function readingsOf(text: string): { decimal?: string; grouped?: string } | TypedProblem {
  if (text.length > MAX_TYPED_LENGTH) return 'malformed';
  const typed = toAscii(text).trim().replace(CURRENCY_SIGN, '');
  if (typed === '') return 'empty';
  if (typed.startsWith('-')) return 'negative';
  if (!/\d/.test(typed)) return 'malformed';
  if (/^\d+$/.test(typed)) return { decimal: plain(typed) };

  const [, whole = '', mark, fraction] = /^(.*)([.,])(\d*)$/.exec(typed) ?? [];
  const hasDecimalMark =
    mark !== undefined && !whole.includes(mark) && (/^\d*$/.test(whole) || GROUPED.test(whole));
  return {
    decimal: hasDecimalMark ? plain(whole, fraction) : undefined,
    grouped: GROUPED.test(typed) ? plain(typed) : undefined,
  };
}

/**
 * Reads a number of zero or more as people type it. Either decimal mark works anywhere, since a
 * keypad may offer only one; the locale decides only what could be read both ways, like 12.500.
 */
export function readTypedNumber(text: string, locale: string): TypedNumber {
  const readings = readingsOf(text);
  if (typeof readings === 'string') return { kind: 'invalid', problem: readings };

  const { decimal, grouped } = readings;
  if (decimal === undefined || grouped === undefined) {
    const value = decimal ?? grouped;
    return value ? { kind: 'number', value } : { kind: 'invalid', problem: 'malformed' };
  }
  const mark = toAscii(text).includes(',') ? ',' : '.';
  const marks = marksOf(locale);
  if (mark === marks.decimal) return { kind: 'number', value: decimal };
  if (mark === marks.group) return { kind: 'number', value: grouped };
  return { kind: 'ambiguous', choices: [grouped, decimal] };
}

/** A stored decimal as the text of a field, such that it reads back as the same number. */
export const toTypedText = (value: string, locale: string) =>
  value.replace('.', marksOf(locale).decimal);
