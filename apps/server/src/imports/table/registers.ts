import { DAY_MS } from '@smart-meter/core/clock';
import { inTurns, type Readings } from '@smart-meter/tables/instants';

/** So many rises in a row are no coincidence; a spring's months are fewer. */
const SURE_RISES = 20;
/** How far ahead a register that has dipped is looked for at its old level. */
const LOOK_AHEAD = 1000;

export type Counting = 'per_row' | 'running_total';

async function stepsOf({ values }: Readings) {
  let zeros = 0;
  await inTurns(values.length, (index) => (zeros += Number(values[index] === 0)));
  // Loggers write 0 for a register that they could not read.
  const zerosAreFaults = zeros < values.length / 10;
  const steps = { rises: 0, drops: 0, largestRise: 0, least: Infinity };
  let previous = NaN;
  await inTurns(values.length, (index) => {
    const value = values[index] ?? NaN;
    if (Number.isNaN(value) || (value === 0 && zerosAreFaults)) return;
    if (value > previous) steps.rises++;
    if (value < previous) steps.drops++;
    if (previous > 0) steps.largestRise = Math.max(steps.largestRise, value - previous);
    if (value > 0) steps.least = Math.min(steps.least, value);
    previous = value;
  });
  return steps;
}

/** Told from the values. `either`: they never change. Undefined: they could be both. */
export async function countingOf(readings: Readings): Promise<Counting | 'either' | undefined> {
  const { rises, drops, largestRise, least } = await stepsOf(readings);
  if (drops + rises === 0) return 'either';
  if (drops * 4 > rises) return 'per_row';
  const dwarfsItsSteps = drops === 0 && rises >= 2 && least > 50 * largestRise;
  return dwarfsItsSteps || (rises >= SURE_RISES && drops * 10 <= rises)
    ? 'running_total'
    : undefined;
}

/** Visits the difference between each reading of a register and the one before. */
export async function eachRise(
  readings: Readings,
  visit: (startMs: number, endMs: number, rise: number, row: number) => void,
) {
  const { rows, instants, values } = readings;
  const days = ((instants.at(-1) ?? 0) - (instants[0] ?? 0)) / DAY_MS;
  const { drops } = await stepsOf(readings);
  /** As an inverter's "yield today" does. */
  const restartsDaily = drops >= 2 && drops >= days / 2 && values.length > days * 4;
  let last = { ms: NaN, value: NaN };
  let dipEnd = 0;

  /** A spike is a reading that the next one takes back. */
  const isSpike = (value: number, next = NaN) => next < value && next >= last.value;
  /** Where a dip ends: the register leaps back to its level, which a new meter's would not. */
  function endOfDip(index: number) {
    const ahead = values.subarray(index, index + LOOK_AHEAD);
    const back = ahead.findIndex((value) => value >= last.value);
    return back > 0 ? index + back : 0;
  }

  return inTurns(values.length, (index) => {
    const [ms, value] = [instants[index] ?? NaN, values[index] ?? NaN];
    if (Number.isNaN(value) || index < dipEnd) return;
    if (!restartsDaily) {
      if (isSpike(value, values[index + 1])) return;
      if (value === 0 && (last.value > 0 || (values[index + 1] ?? 0) > 1000)) return;
      if (value < last.value && (dipEnd = endOfDip(index))) return;
    }
    if (value >= last.value) visit(last.ms, ms, value - last.value, rows[index] ?? 0);
    else if (restartsDaily && value < last.value) visit(last.ms, ms, value, rows[index] ?? 0);
    last = { ms, value };
  });
}
