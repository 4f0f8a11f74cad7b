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
  const steps = { rises: 0, drops: 0, partialDrops: 0, risen: 0, largestRise: 0, least: Infinity };
  let previous = NaN;
  await inTurns(values.length, (index) => {
    const value = values[index] ?? NaN;
    if (Number.isNaN(value) || (value === 0 && zerosAreFaults)) return;
    if (value > previous) steps.rises++;
    if (value < previous) steps.drops++;
    if (value > previous / 4 && value < previous * 0.9) steps.partialDrops++;
    if (previous > 0 && value > previous) {
      steps.risen += value - previous;
      steps.largestRise = Math.max(steps.largestRise, value - previous);
    }
    if (value > 0) steps.least = Math.min(steps.least, value);
    previous = value;
  });
  return steps;
}

/** Told from the values. `either`: they never change. Undefined: they could be both. */
export async function countingOf(readings: Readings): Promise<Counting | 'either' | undefined> {
  const { rises, drops, partialDrops, largestRise, least } = await stepsOf(readings);
  if (drops + rises === 0) return 'either';
  if (drops * 4 > rises) return 'per_row';
  // A counter jitters or begins anew, but seldom falls part of the way.
  if (partialDrops > 2 + rises / 100) return undefined;
  const dwarfsItsSteps = drops === 0 && rises >= 2 && least > 50 * largestRise;
  return dwarfsItsSteps || (rises >= SURE_RISES && drops * 10 <= rises)
    ? 'running_total'
    : undefined;
}

/** Finds where a wrong stretch of readings ends, if one begins at an index; else gives 0. */
function faultFinder(values: Float64Array) {
  const at = (index: number) => values[index] ?? NaN;
  let [nextDrop, top] = [0, NaN];

  /** The register leaps back to its level. One that began anew would climb there. */
  function endOfDip(index: number, level: number) {
    const back = values.subarray(index, index + LOOK_AHEAD).findIndex((value) => value >= level);
    const hasClimbed = at(index) < level / 2 && at(index + back - 1) > (at(index) + level) / 2;
    return back > 0 && !hasClimbed ? index + back : 0;
  }

  /** The next drop takes this rise back. */
  function endOfSpike(index: number, level: number) {
    if (nextDrop <= index) [nextDrop, top] = [index, at(index)];
    while (nextDrop < values.length && !(at(nextDrop) < top)) top = at(nextDrop++) || top;
    const after = at(nextDrop);
    const isTakenBack =
      after >= level && after < at(index) && top - after < 2 * (at(index) - level);
    return isTakenBack ? nextDrop : 0;
  }

  return (index: number, level: number) =>
    at(index) < level ? endOfDip(index, level) : endOfSpike(index, level);
}

/** Visits the difference between each reading of a register and the one before. */
export async function eachRise(
  readings: Readings,
  visit: (startMs: number, endMs: number, rise: number, row: number) => void,
) {
  const { rows, instants, values } = readings;
  const days = ((instants.at(-1) ?? 0) - (instants[0] ?? 0)) / DAY_MS;
  const { rises, drops, risen, largestRise } = await stepsOf(readings);
  /** As an inverter's "yield today" does. */
  const restartsDaily = drops >= 2 && drops >= days / 2 && values.length > days * 4;
  /** Above this, a reading after 0 is a register that could not be read before. */
  const largestFromZero = 10 * Math.max(1, Math.min(largestRise, (10 * risen) / (rises || 1)));
  const endOfFault = faultFinder(values);
  let last = { ms: NaN, value: NaN };
  let faultEnd = 0;

  return inTurns(values.length, (index) => {
    const [ms, value] = [instants[index] ?? NaN, values[index] ?? NaN];
    if (Number.isNaN(value) || index < faultEnd) return;
    if (!restartsDaily) {
      if (value === 0 && last.value > 0) return;
      if ((faultEnd = endOfFault(index, last.value))) return;
    }
    // A counter begins anew from 0, and a new meter from anywhere.
    if (value < last.value) {
      if (values[index - 1] === 0) last = { ms: instants[index - 1] ?? NaN, value: 0 };
      else if (restartsDaily || (drops >= 2 && value < last.value / 2)) last.value = 0;
    }
    if (value >= last.value && (last.value !== 0 || value <= largestFromZero)) {
      visit(last.ms, ms, value - last.value, rows[index] ?? 0);
    }
    last = { ms, value };
  });
}
