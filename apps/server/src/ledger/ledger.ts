import { quarterAt } from '../calendar/dates';
import type { Entry } from './entries';
import { bestWayThrough, isValidStep } from './fewest-faults';
import { Journal } from './journal';
import type { Course } from './judge';
import { type Bounds, LogReader } from './log-reader';
import { hole } from './spread';

/** All that is remembered between log messages. The anchor is the newest entry that is settled. */
export interface Ledger extends Course {
  /** The entries after the anchor, which the next few may still show to be wrong. */
  tail: Entry[];
  /**
   * The tail rewrites the past from `fromMs` on. That is not stored until it is settled, since it
   * could not be taken back; readers work it out.
   */
  pending?: { fromMs: number; startedAt: number };
  /** The tail has set energy aside, which the next entry may change. */
  tailSetsAside?: true;
}

export const boundsOf = (createdAt: number, resumedAt: number, now: number): Bounds => ({
  notBefore: Math.max(createdAt, resumedAt),
  now,
});

export const parseLedger = (json: string | null | undefined) =>
  json ? (JSON.parse(json) as Ledger) : undefined;

export const headOf = ({ anchor, tail }: Ledger) => tail.at(-1) ?? anchor;
export const startedAtOf = ({ pending, startedAt }: Ledger) => pending?.startedAt ?? startedAt;
/** What is stored before this time changes only when a fault is revised. */
export const settledMsOf = ({ pending, anchor }: Ledger) => pending?.fromMs ?? anchor.ts;

function readerOf(ledger: Ledger | undefined, bounds: Bounds) {
  if (!ledger) return new LogReader(bounds);
  const journal = new Journal(ledger.anchor.ts, ledger.carry);
  return new LogReader(bounds, { course: ledger, journal }, ledger.tail);
}

/** Takes raw entries into a ledger. There is no `change` if none of them could be placed. */
export function advance(before: Ledger | undefined, entries: readonly Entry[], bounds: Bounds) {
  const reader = readerOf(before, bounds);
  for (const entry of entries) reader.take(entry);
  const { settled, tail, dropped } = reader;
  const standing = reader.hasChanged ? reader.asItStands() : undefined;
  if (!settled || !standing) return { dropped };

  const ledger: Ledger = { ...settled.course, tail, pending: undefined, tailSetsAside: undefined };
  const { anchor, startedAt } = standing.course;
  const fromMs = standing.journal.rewoundToMs;
  let { journal } = standing;
  if (fromMs < ledger.anchor.ts || startedAt !== ledger.startedAt) {
    ledger.pending = { fromMs: Math.min(fromMs, ledger.anchor.ts), startedAt };
    journal = settled.journal.copy();
    journal.bookings.push(hole(ledger.anchor.ts, anchor.ts));
  }
  if (journal.setAside.some(({ toMs }) => toMs > ledger.anchor.ts)) ledger.tailSetsAside = true;

  /** The quarter-hours and the energy set aside replace what is stored from `fromMs` on. */
  const change = {
    ledger,
    fromMs: journal.fromMs,
    quarters: journal.quartersUntil(anchor.ts),
    setAside: journal.setAside,
  };
  return { dropped, change };
}

/**
 * The quarter-hours that read differently from those stored, if any: under a pending revision, or
 * with a live reading counted in.
 */
export function unstoredQuarters(ledger: Ledger, bounds: Bounds, reading?: Entry) {
  const takesReading = reading && countsNext(ledger, reading, bounds);
  if (!takesReading && !ledger.pending) return undefined;
  const reader = readerOf(ledger, bounds);
  if (takesReading) reader.take(reading);
  const standing = reader.asItStands();
  return standing?.journal.quartersUntil(standing.course.anchor.ts);
}

/** Only against the newest entry, in the same quarter-hour, and if it casts no doubt on that entry. */
function countsNext(ledger: Ledger, reading: Entry, { notBefore }: Bounds) {
  const head = headOf(ledger);
  const follows = reading.ts > head.ts && quarterAt(reading.ts) === quarterAt(head.ts);
  if (!follows || head.ts < notBefore || !isValidStep(head, reading)) return false;
  return bestWayThrough([ledger.anchor, ...ledger.tail, reading]).includes(head);
}
