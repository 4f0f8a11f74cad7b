import { HOUR_MS } from '@smart-meter/core/clock';
import type { Registers } from '@smart-meter/core/link/meter-link';

export interface TimedRegisters extends Registers {
  ts: number;
}

const MAX_POWER_W = 5_000_000;
export const MAX_SKIPPED = 3;

const limitWhOf = (from: TimedRegisters, to: TimedRegisters) =>
  (MAX_POWER_W * (to.ts - from.ts)) / HOUR_MS;
const isBelievable = (riseWh: number, limitWh: number) => riseWh >= 0 && riseWh <= limitWh;

export function isValidStep(from: TimedRegisters, to: TimedRegisters) {
  const limitWh = limitWhOf(from, to);
  return (
    from.epoch === to.epoch &&
    isBelievable(to.importWh - from.importWh, limitWh) &&
    isBelievable(to.exportWh - from.exportWh, limitWh) &&
    isBelievable(to.solarWh - from.solarWh, limitWh)
  );
}

/**
 * What a step weighs when paths are compared. An invalid step yields no energy, but its sound
 * registers count here: else a 1 Wh dip in one register would be a cheap way to lose the others.
 */
function weightWhOf(from: TimedRegisters, to: TimedRegisters) {
  if (from.epoch !== to.epoch) return 0;
  const limitWh = limitWhOf(from, to);
  const believed = (riseWh: number) => (isBelievable(riseWh, limitWh) ? riseWh : 0);
  return (
    believed(to.importWh - from.importWh) +
    believed(to.exportWh - from.exportWh) +
    believed(to.solarWh - from.solarWh)
  );
}

/** The best way to reach an entry from the first one. */
export interface Path {
  entry: TimedRegisters;
  index: number;
  previous?: Path;
  faults: number;
  weightWh: number;
  skipped: number;
}

function extend(previous: Path, entry: TimedRegisters, index: number): Path | undefined {
  const skipped = index - previous.index - 1;
  const changesEpoch = previous.entry.epoch !== entry.epoch;
  // A change of epoch is free, so skipping up to one would drop good entries at no extra fault.
  if (changesEpoch && skipped > 0) return undefined;
  const crossesInvalidStep = !changesEpoch && !isValidStep(previous.entry, entry);
  return {
    entry,
    index,
    previous,
    faults: previous.faults + Number(skipped > 0) + Number(crossesInvalidStep),
    weightWh: previous.weightWh + weightWhOf(previous.entry, entry),
    skipped: previous.skipped + skipped,
  };
}

const compare = (one: Path, other: Path) =>
  one.faults - other.faults || one.weightWh - other.weightWh || one.skipped - other.skipped;

/** For each entry, the path with the fewest faults, then the least energy, then the fewest skips. */
export function bestPaths(entries: readonly TimedRegisters[]) {
  const paths: Path[] = [];
  entries.forEach((entry, index) => {
    let best: Path | undefined;
    for (const previous of paths.slice(-MAX_SKIPPED - 1)) {
      const candidate = extend(previous, entry, index);
      if (candidate && (!best || compare(candidate, best) < 0)) best = candidate;
    }
    paths.push(best ?? { entry, index, faults: 0, weightWh: 0, skipped: 0 });
  });
  return paths;
}

/** The entries on a path, oldest first. */
export function entriesOn(path: Path | undefined) {
  const entries: TimedRegisters[] = [];
  for (let node = path; node; node = node.previous) entries.push(node.entry);
  return entries.reverse();
}

/** The newest part of the way that no later entry can change: all open paths lead through it. */
export function certainPart(paths: readonly Path[]) {
  return paths.slice(-MAX_SKIPPED - 1).reduce(lastInCommon);
}

function lastInCommon(one: Path, other: Path): Path {
  if (one === other) return one;
  const [earlier, later] = one.index < other.index ? [one, other] : [other, one];
  return later.previous ? lastInCommon(earlier, later.previous) : earlier;
}
