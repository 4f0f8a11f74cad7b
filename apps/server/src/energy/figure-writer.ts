import { type Amount, AMOUNT_DECIMALS, formatAmount } from '../money/amounts';
import { firstDayOf, isoDateOf, isoTimeOf, monthOf, QUARTERS_PER_DAY } from '../calendar/dates';

const ZERO = '0'.charCodeAt(0);
/** This many digits fit 32-bit arithmetic, whose division is the fast one. */
const GROUP_DIGITS = 8;
const GROUP_LIMIT = 10 ** GROUP_DIGITS;
const UNIT = 10 ** AMOUNT_DECIMALS;
/** The decimals of an amount that do not fit the first group. */
const LOWER_DIGITS = AMOUNT_DECIMALS - GROUP_DIGITS;
const LOWER_LIMIT = 10 ** LOWER_DIGITS;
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
    return this.phrase(phrase).digits(day - firstDayOf(month) + 1, 2);
  }

  /** As `isoTimeOf` gives it. */
  time(quarters: number) {
    return this.phrase(TIMES.at(quarters % QUARTERS_PER_DAY) ?? phraseOf(''));
  }

  /** A safe integer of 0 or more. */
  whole(count: number) {
    if (count >= GROUP_LIMIT) return this.ascii(String(count));
    let digits = 1;
    for (let limit = 10; limit <= count; limit *= 10) digits++;
    return this.digits(count, digits);
  }

  /** In kWh, with three decimals. */
  kWh(energyWh: number) {
    const wholeKWh = Math.floor(energyWh / 1000);
    return this.whole(wholeKWh)
      .ascii('.')
      .digits(energyWh - wholeKWh * 1000, 3);
  }

  /** As `formatAmount` gives it. */
  amount(amount: Amount) {
    if (typeof amount === 'bigint' || amount < 0) return this.ascii(formatAmount(amount));
    const units = Math.floor(amount / UNIT);
    const fraction = amount - units * UNIT;
    this.whole(units);
    if (fraction === 0) return this;
    const upper = Math.floor(fraction / LOWER_LIMIT);
    const lower = fraction - upper * LOWER_LIMIT;
    this.ascii('.').digits(upper, GROUP_DIGITS);
    if (lower > 0) this.digits(lower, LOWER_DIGITS);
    while (this.buffer[this.length - 1] === ZERO) this.length--;
    return this;
  }

  /** With leading zeros. */
  private digits(value: number, count: number) {
    const start = this.extend(count);
    const { buffer } = this;
    for (let position = start + count - 1, rest = value | 0; position >= start; position--) {
      const next = (rest / 10) | 0;
      buffer[position] = ZERO + rest - next * 10;
      rest = next;
    }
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
