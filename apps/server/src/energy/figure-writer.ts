import { type Amount, AMOUNT_DECIMALS, formatAmount } from '../tariffs/amounts';
import { firstDayOf, isoDateOf, isoTimeOf, monthOf, QUARTERS_PER_DAY } from './calendar/dates';

const ZERO = '0'.charCodeAt(0);
const POINT = '.'.charCodeAt(0);
const MAX_DIGITS = String(Number.MAX_SAFE_INTEGER).length;
/** This many digits fit 32-bit arithmetic, whose division is the fast one. */
const LOW_DIGITS = 8;
const LOW_LIMIT = 10 ** LOW_DIGITS;

const WORD_BYTES = 4;

const viewOf = ({ buffer, byteOffset, length }: Buffer) => new DataView(buffer, byteOffset, length);

/** A text that is written often, in words, which copy several times faster than characters. */
export interface Phrase {
  words: number[];
  byteCount: number;
}

export function phraseOf(text: string): Phrase {
  const byteCount = Buffer.byteLength(text);
  const padded = Buffer.concat([Buffer.from(text)], byteCount + WORD_BYTES);
  const length = Math.ceil(byteCount / WORD_BYTES);
  const words = Array.from({ length }, (_, index) => padded.readInt32LE(index * WORD_BYTES));
  return { words, byteCount };
}

const TIMES = Array.from({ length: QUARTERS_PER_DAY }, (_, slot) => phraseOf(isoTimeOf(slot)));
/** Such as `2026-10-`. The API's years bound this map. */
const monthPhrases = new Map<number, Phrase>();

/**
 * Writes tables of figures straight into bytes. Making a string of each figure, and joining those,
 * took three times as long as working the figures out.
 */
export class FigureWriter {
  length = 0;
  private buffer: Buffer;
  private view: DataView;

  constructor(expectedBytes: number) {
    this.buffer = Buffer.allocUnsafe(expectedBytes);
    this.view = viewOf(this.buffer);
  }

  get written() {
    return this.buffer.subarray(0, this.length);
  }

  phrase({ words, byteCount }: Phrase) {
    const start = this.extend(byteCount);
    const { view } = this;
    for (let index = 0; index < words.length; index++) {
      view.setInt32(start + index * WORD_BYTES, words[index] ?? 0, true);
    }
    return this;
  }

  ascii(text: string) {
    const start = this.extend(text.length);
    const { buffer } = this;
    for (let index = 0; index < text.length; index++)
      buffer[start + index] = text.charCodeAt(index);
    return this;
  }

  text(text: string) {
    const start = this.extend(Buffer.byteLength(text));
    this.buffer.write(text, start);
    return this;
  }

  /** As `isoDateOf` gives it. */
  date(day: number) {
    const month = monthOf(day);
    let phrase = monthPhrases.get(month);
    if (!phrase) monthPhrases.set(month, (phrase = phraseOf(isoDateOf(day).slice(0, -2))));
    const dayOfMonth = day - firstDayOf(month) + 1;
    const start = this.phrase(phrase).extend(2);
    this.buffer[start] = ZERO + Math.floor(dayOfMonth / 10);
    this.buffer[start + 1] = ZERO + (dayOfMonth % 10);
    return this;
  }

  /** As `isoTimeOf` gives it. */
  time(quarters: number) {
    return this.phrase(TIMES.at(quarters % QUARTERS_PER_DAY) ?? phraseOf(''));
  }

  /** A safe integer, divided by ten to the power of `decimals`, with all of those decimals. */
  fixed(scaled: number, decimals = 0) {
    if (scaled < 0) this.ascii('-');
    const size = Math.abs(scaled);
    let digits = 1;
    for (let limit = 10; limit <= size && digits < MAX_DIGITS; limit *= 10) digits++;
    digits = Math.max(digits, decimals + 1);
    this.extend(decimals > 0 ? digits + 1 : digits);

    const { buffer } = this;
    const high = Math.floor(size / LOW_LIMIT);
    let rest = (size - high * LOW_LIMIT) | 0;
    for (let place = 0, position = this.length; place < digits; place++) {
      if (place === LOW_DIGITS) rest = high | 0;
      if (place === decimals && place > 0) buffer[--position] = POINT;
      const next = (rest / 10) | 0;
      buffer[--position] = ZERO + rest - next * 10;
      rest = next;
    }
    return this;
  }

  /** As `formatAmount` gives it. */
  amount(amount: Amount) {
    if (typeof amount === 'bigint') return this.ascii(formatAmount(amount));
    this.fixed(amount, AMOUNT_DECIMALS);
    while (this.buffer[this.length - 1] === ZERO) this.length--;
    if (this.buffer[this.length - 1] === POINT) this.length--;
    return this;
  }

  /** Makes room for more bytes, and gives the position of the first. */
  private extend(count: number) {
    const start = this.length;
    this.length += count;
    // A phrase's last word may reach past its end.
    if (this.length + WORD_BYTES > this.buffer.length) {
      this.buffer = Buffer.concat([this.buffer], 2 * this.length + WORD_BYTES);
      this.view = viewOf(this.buffer);
    }
    return start;
  }
}
