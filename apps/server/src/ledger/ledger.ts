import { MINUTE_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../calendar/dates';
import {
  bestPaths,
  certainPart,
  entriesOn,
  isValidStep,
  MAX_SKIPPED,
  type TimedRegisters,
} from './fewest-faults';
import { QuarterSeries, type QuarterValues } from './quarter-series';
import { bookEnergy, bookHole } from './spread';

const EARLIEST_MS = Date.UTC(2000, 0);
const MAX_AHEAD_MS = 5 * MINUTE_MS;
/** Two interleaved counters could keep two paths open for ever. */
const MAX_TAIL_LENGTH = 16;

/**
 * All that is remembered between log messages. Entries are taken one at a time, so the result does
 * not depend on where the log is cut.
 */
export interface Ledger {
  /** The time of the first entry. */
  startedAt: number;
  /** The newest entry whose place is certain. Quarter-hours before its own never change again. */
  anchor: TimedRegisters;
  /** What the anchor's quarter-hour holds up to the anchor. */
  carry: QuarterValues;
  /** The entries after the anchor, which later ones may still show to be wrong. */
  tail: TimedRegisters[];
}

export interface Bounds {
  /** Earlier entries are left out, and no difference is taken across this instant. */
  notBefore: number;
  now: number;
}

export const boundsOf = (createdAt: number, resumedAt: number, now: number): Bounds => ({
  notBefore: Math.max(createdAt, resumedAt),
  now,
});

export const parseLedger = (json: string | null | undefined) =>
  json ? (JSON.parse(json) as Ledger) : undefined;

export const headOf = ({ anchor, tail }: Ledger) => tail.at(-1) ?? anchor;

/**
 * Takes raw entries into a ledger. Gives the new ledger and all quarter-hours from the old anchor
 * on, which replace those stored; or nothing, if no entry could be placed.
 */
export function advance(before: Ledger | undefined, entries: TimedRegisters[], bounds: Bounds) {
  const certain = before ? [before.anchor] : [];
  let open = before ? [before.anchor, ...before.tail] : [];
  let hasChanged = false;

  for (const raw of entries) {
    const head = open.at(-1);
    const entry = place(raw, head, bounds);
    if (!entry) continue;
    hasChanged = true;
    if (!head || head.ts < bounds.notBefore) {
      certain.push(...bestWayThrough(open).slice(1), entry);
      open = [entry];
    } else {
      open = [...withoutStrays(open, entry), entry];
      const way = certainWayThrough(open);
      certain.push(...way.slice(1));
      open = open.slice(open.indexOf(way.at(-1) ?? entry));
    }
  }

  const [first] = certain;
  const [anchor, ...tail] = open;
  if (!hasChanged || !first || !anchor) return undefined;

  const headMs = (tail.at(-1) ?? anchor).ts;
  const quarters = new QuarterSeries(quarterAt(first.ts), quarterAt(headMs) + 1);
  if (before) quarters.add(quarters.start, ...before.carry);
  else bookHole(quarters, quarters.start * QUARTER_HOUR_MS, first.ts);
  book(quarters, certain, bounds);
  const carry = quarters.values(quarterAt(anchor.ts));
  book(quarters, bestWayThrough(open), bounds);
  bookHole(quarters, headMs, quarters.end * QUARTER_HOUR_MS);

  const ledger: Ledger = { startedAt: before?.startedAt ?? first.ts, anchor, carry, tail };
  return { ledger, quarters };
}

/**
 * The latest quarter-hours with a live reading counted in. It counts only against the newest entry,
 * only from the same quarter-hour, and only if the ledger would take it as the next entry.
 */
export function quartersWithReading(ledger: Ledger, reading: TimedRegisters, bounds: Bounds) {
  const head = headOf(ledger);
  const follows = reading.ts > head.ts && quarterAt(reading.ts) === quarterAt(head.ts);
  if (!follows || head.ts < bounds.notBefore || !isValidStep(head, reading)) return undefined;
  if (!bestWayThrough([ledger.anchor, ...ledger.tail, reading]).includes(head)) return undefined;
  return advance(ledger, [reading], bounds)?.quarters;
}

function place(raw: TimedRegisters, head: TimedRegisters | undefined, { notBefore, now }: Bounds) {
  const { ts, epoch, importWh, exportWh, solarWh } = raw;
  const isDated = ts >= Math.max(EARLIEST_MS, notBefore) && ts <= now + MAX_AHEAD_MS;
  if (isDated && (!head || ts > head.ts)) return { ts, epoch, importWh, exportWh, solarWh };
  // A meter that restarts its registers has often lost its clock too. The entry still tells where
  // the new epoch began, so that the energy since then appears with the next good entry.
  if (head && head.ts >= notBefore && epoch !== head.epoch) {
    return { ts: head.ts, epoch, importWh, exportWh, solarWh };
  }
  return undefined;
}

/** Registers that go on where an earlier epoch left off never restarted: the change was a glitch. */
function withoutStrays(open: TimedRegisters[], entry: TimedRegisters) {
  if (open.at(-1)?.epoch === entry.epoch) return open;
  const index = open.findLastIndex((earlier) => isValidStep(earlier, entry));
  return index >= Math.max(0, open.length - 1 - MAX_SKIPPED) ? open.slice(0, index + 1) : open;
}

const bestWayThrough = (entries: TimedRegisters[]) => entriesOn(bestPaths(entries).at(-1));

function certainWayThrough(entries: TimedRegisters[]) {
  const way = entriesOn(certainPart(bestPaths(entries)));
  const mustChoose = way.length === 1 && entries.length > MAX_TAIL_LENGTH;
  return mustChoose ? bestWayThrough(entries).slice(0, 2) : way;
}

function book(quarters: QuarterSeries, way: TimedRegisters[], { notBefore }: Bounds) {
  way.reduce((from, to) => {
    const crossesDeletion = from.ts < notBefore && to.ts >= notBefore;
    if (!crossesDeletion && isValidStep(from, to)) bookEnergy(quarters, from, to);
    else bookHole(quarters, from.ts, to.ts);
    return to;
  });
}
