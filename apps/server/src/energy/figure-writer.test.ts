import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatAmount } from '../money/amounts';
import { isoDateOf } from '../calendar/dates';
import { FigureWriter, phraseOf } from './figure-writer';

type Step = [write: (writer: FigureWriter) => unknown, expected: string];

const nearRound = fc
  .tuple(fc.nat(9007), fc.nat(12), fc.integer({ min: -1, max: 1 }))
  .map(([lead, zeros, off]) => lead * 10 ** zeros + off);
const whole = fc.oneof(fc.maxSafeInteger(), fc.integer(), nearRound);
const text = fc.string({ unit: 'grapheme' });

const step = fc.oneof(
  whole.map(Math.abs).map((value): Step => [(writer) => writer.whole(value), String(value)]),
  fc.nat().map((wh): Step => [(writer) => writer.kWh(wh), (wh / 1000).toFixed(3)]),
  fc
    .oneof(whole, fc.bigInt())
    .map((amount): Step => [(writer) => writer.amount(amount), formatAmount(amount)]),
  fc.integer({ min: -1, max: 84_000 }).map((day): Step => [(w) => w.date(day), isoDateOf(day)]),
  text.map((value): Step => [(writer) => writer.phrase(phraseOf(value)), value]),
  text.map((value): Step => [(writer) => writer.text(value), value]),
);

test('bytes never differ from the strings that they stand for, however little room there was', () => {
  fc.assert(
    fc.property(fc.nat(40), fc.array(step), (expectedBytes, steps) => {
      const writer = new FigureWriter(expectedBytes);
      for (const [write] of steps) write(writer);
      expect(String(writer.written)).toBe(steps.map(([, expected]) => expected).join(''));
    }),
    { seed: 11, numRuns: 3000 },
  );
});
