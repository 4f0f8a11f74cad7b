import { HOUR_MS } from '@smart-meter/core/clock';
import type { Registers } from '@smart-meter/core/link/meter-link';
import { type Entry, riseOf } from './entries';

// Finds the odd entry or three that are best left out, before any step is judged.

export interface TimedRegisters extends Registers {
  ts: number;
}

export const MAX_POWER_W = 5_000_000;
const MAX_SKIPPED = 3;
/** Two interleaved counters could keep two paths open for ever. */
const MAX_TAIL_LENGTH = 16;

const limitWhOf = (from: Entry, to: Entry) => (MAX_POWER_W * (to.ts - from.ts)) / HOUR_MS;
const isBelievable = (riseWh: number, limitWh: number) => riseWh >= 0 && riseWh <= limitWh;

export function isValidStep(from: Entry, to: Entry) {
  const limitWh = limitWhOf(from, to);
  return (
    from.epoch === to.epoch &&
    isBelievable(riseOf(from.importWh, to.importWh), limitWh) &&
    isBelievable(riseOf(from.exportWh, to.exportWh), limitWh) &&
    isBelievable(riseOf(from.solarWh, to.solarWh), limitWh)
  );
}

/**
 * What a step weighs when paths are compared. An invalid step yields no energy, but its sound
 * registers count here: else a 1 Wh dip in one register would be a cheap way to lose the others.
 */
function weightWhOf(from: Entry, to: Entry) {
  if (from.epoch !== to.epoch) return 0;
  const limitWh = limitWhOf(from, to);
  const believed = (riseWh: number) => (isBelievable(riseWh, limitWh) ? riseWh : 0);
  return (
    believed(riseOf(from.importWh, to.importWh)) +
    believed(riseOf(from.exportWh, to.exportWh)) +
    believed(riseOf(from.solarWh, to.solarWh))
  );
}

/** The best way to reach an entry from the first one. */
interface Path {
  entry: Entry;
  index: number;
  previous?: Path;
  faults: number;
  weightWh: number;
  skipped: number;
}

function extend(previous: Path, entry: Entry, index: number): Path | undefined {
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
function bestPaths(entries: readonly Entry[]) {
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
function entriesOn(path: Path | undefined) {
  const entries: Entry[] = [];
  for (let node = path; node; node = node.previous) entries.push(node.entry);
  return entries.reverse();
}

/** The newest part of the way that no later entry can change: all open paths lead through it. */
function certainPart(paths: readonly Path[]) {
  return paths.slice(-MAX_SKIPPED - 1).reduce(lastInCommon);
}

function lastInCommon(one: Path, other: Path): Path {
  if (one === other) return one;
  const [earlier, later] = one.index < other.index ? [one, other] : [other, one];
  return later.previous ? lastInCommon(earlier, later.previous) : earlier;
}

export const bestWayThrough = (entries: readonly Entry[]) => entriesOn(bestPaths(entries).at(-1));

/** The best way, and how many of its steps no later entry can change. */
export function certainWayThrough(entries: readonly Entry[]) {
  const paths = bestPaths(entries);
  const certain = entriesOn(certainPart(paths)).length - 1;
  const mustChoose = entries.length > MAX_TAIL_LENGTH;
  return { way: entriesOn(paths.at(-1)), certain: Math.max(certain, Number(mustChoose)) };
}

/** Registers that go on where an earlier epoch left off never restarted: the change was a glitch. */
export function withoutStrays(open: readonly Entry[], entry: Entry) {
  if (open.at(-1)?.epoch === entry.epoch) return open;
  const index = open.findLastIndex((earlier) => isValidStep(earlier, entry));
  return index >= Math.max(0, open.length - 1 - MAX_SKIPPED) ? open.slice(0, index + 1) : open;
}
