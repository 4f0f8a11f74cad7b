const WANTED_STEPS = 4;
const ROUND_STEPS = [1, 2, 2.5, 3, 4, 5];

export interface Axis {
  floor: number;
  ceiling: number;
  step: number;
}

/** Without the error that multiples of 0.1 gather. */
const tidy = (value: number) => Number(value.toPrecision(12));

/** An axis in round steps that spans `min` to `max`, and by default zero. */
export function axisOf(min: number, max: number, fromZero = true): Axis {
  const low = fromZero ? Math.min(min, 0) : min;
  const highest = fromZero ? Math.max(max, 0) : max;
  const high = highest > low ? highest : low + 1;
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

/** How a chart's width is shared out. */
export interface Slots {
  slots: number;
  /** Where each slot stands, from 0 to 1. Without them, the slots are equal columns. */
  positions?: readonly number[];
}

/** From 0 at the left edge to 1 at the right. A fraction of a slot lies between its neighbours. */
export function positionOf(slot: number, { slots, positions }: Slots) {
  if (!positions) return (slot + 0.5) / slots;
  const before = positions[Math.floor(slot)] ?? 0;
  return before + ((positions[Math.ceil(slot)] ?? 1) - before) * (slot % 1);
}

export function slotNearest(position: number, { slots, positions }: Slots) {
  if (!positions) return Math.floor(position * slots);
  const next = positions.findIndex((at, slot) => position < (at + (positions[slot + 1] ?? at)) / 2);
  return next < 0 ? slots - 1 : next;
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
