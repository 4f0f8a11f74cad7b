const WANTED_STEPS = 4;
const ROUND_STEPS = [1, 2, 2.5, 3, 4, 5];

export interface Axis {
  floor: number;
  ceiling: number;
  step: number;
}

/** Without the error that multiples of 0.1 gather. */
const tidy = (value: number) => Number(value.toPrecision(12));

/** An axis in round steps that includes zero and spans `min` to `max`. */
export function axisOf(min: number, max: number): Axis {
  const low = Math.min(min, 0);
  const high = Math.max(max, 0) || (low < 0 ? 0 : 1);
  const roughStep = (high - low) / WANTED_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * (ROUND_STEPS.find((size) => size * magnitude >= roughStep) ?? 10);
  return {
    floor: tidy(Math.floor(low / step) * step),
    ceiling: tidy(Math.ceil(high / step) * step),
    step,
  };
}

/** The value of each step, lowest first. */
export function axisValues({ floor, ceiling, step }: Axis) {
  const first = Math.round(floor / step);
  const length = Math.round(ceiling / step) - first + 1;
  return Array.from({ length }, (_, index) => tidy((first + index) * step));
}

export interface Tick {
  /** The slot under whose middle the label stands. Fractions are allowed. */
  slot: number;
  label: string;
}

/** Every tick, or every second, third and so on: the most that leave `minSlots` between them. */
export function thinTicks(ticks: readonly Tick[], minSlots: number): Tick[] {
  const crowded = (kept: Tick[]) =>
    kept.some((tick, index) => tick.slot - (kept[index - 1]?.slot ?? -Infinity) < minSlots);
  for (let stride = 1; ; stride++) {
    const kept = ticks.filter((_, index) => index % stride === 0);
    if (!crowded(kept)) return kept;
  }
}
