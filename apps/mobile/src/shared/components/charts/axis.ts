const WANTED_STEPS = 4;

/** Round values, lowest first, that include zero and span `min` to `max`. */
export function axisValues(min: number, max: number): number[] {
  const low = Math.min(min, 0);
  const high = Math.max(max, 0) || (low < 0 ? 0 : 1);
  const roughStep = (high - low) / WANTED_STEPS;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 2.5, 5].find((size) => size * magnitude >= roughStep) ?? 10);
  const first = Math.floor(low / step);
  const count = Math.ceil(high / step) - first + 1;
  return Array.from({ length: count }, (_, index) =>
    Number(((first + index) * step).toPrecision(12)),
  );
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
