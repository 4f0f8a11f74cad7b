import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import type { DropCounts, DropReason } from '@smart-meter/core/link/meter-link';
import { REVISABLE_MS } from './departures';
import { type Entry, Step } from './entries';
import { bestWayThrough, certainWayThrough, withoutStrays } from './fewest-faults';
import { Journal } from './journal';
import { rewindTo, type Course, courseFrom, judge, resume } from './judge';

const EARLIEST_MS = Date.UTC(2000, 0);
const MAX_AHEAD_MS = 5 * MINUTE_MS;

export interface Bounds {
  /** Earlier entries are left out, and no difference is taken across this instant. */
  notBefore: number;
  now: number;
}

/** Takes entries one at a time, so the result does not depend on where the log is cut. */
export class LogReader {
  readonly dropped: DropCounts = {};
  hasChanged = false;

  constructor(
    private readonly bounds: Bounds,
    public settled?: { course: Course; journal: Journal },
    /** The entries after the anchor, which the next few may still show to be wrong. */
    public tail: Entry[] = [],
  ) {}

  take({ ts, epoch, importWh, exportWh, solarWh, offAt }: Entry) {
    const entry: Entry = { ts, epoch, importWh, exportWh, solarWh };
    if (offAt !== undefined) entry.offAt = offAt;
    const { notBefore, now } = this.bounds;
    const isTooEarly = ts < Math.max(EARLIEST_MS, notBefore);
    const isDated = !isTooEarly && ts <= now + MAX_AHEAD_MS;
    if (isDated && ts <= (this.head?.ts ?? -1)) this.undoWrongClock(ts);

    const { head } = this;
    if (isDated && (!head || ts > head.ts)) return this.place(entry);
    // A meter that restarts its registers has often lost its clock too. The entry still tells where
    // the new epoch began, so that the energy since then appears with the next good entry.
    if (head && head.ts >= notBefore && epoch !== head.epoch && !isFromOldLog(ts, head)) {
      return this.place({ ...entry, ts: head.ts });
    }
    if (isDated && this.alreadyCovers(entry)) return this.drop('repeated', 1);
    this.drop(isDated ? 'out_of_order' : isTooEarly ? 'before_history' : 'in_future', 1);
  }

  /** How the log reads if nothing more comes. */
  asItStands() {
    if (!this.settled) return undefined;
    const { course } = this.settled;
    const journal = this.settled.journal.copy();
    const way = bestWayThrough([course.anchor, ...this.tail]);
    return { course: walk(course, way, way.length - 1, journal), journal };
  }

  get head() {
    return this.tail.at(-1) ?? this.settled?.course.anchor;
  }

  private place(entry: Entry) {
    this.hasChanged = true;
    const { settled, head } = this;
    if (!settled || !head) {
      const course = courseFrom(entry);
      this.settled = { course, journal: new Journal(entry.ts, course.carry) };
    } else if (head.ts < this.bounds.notBefore) {
      const { course, journal } = this.asItStands() ?? settled;
      this.settled = { course: resume(course, entry, journal), journal };
      this.tail = [];
    } else {
      const known = [settled.course.anchor, ...this.tail];
      const open = [...withoutStrays(known, entry), entry];
      const { way, certain } = certainWayThrough(open);
      settled.course = walk(settled.course, way, certain, settled.journal);
      this.tail = open.slice(open.indexOf(way[certain] ?? entry) + 1);
      this.drop('bad_registers', known.length - certain - this.tail.length);
    }
  }

  /** An entry dated inside the last leap in time shows that the entries since had a wrong clock. */
  private undoWrongClock(ts: number) {
    const { course, journal } = this.asItStands() ?? {};
    if (!course || !journal) return;
    const { anchor: head, silence, startedAt } = course;
    const isAhead = head.ts > this.bounds.now + MAX_AHEAD_MS;
    if (silence && ts > silence.from.anchor.ts && ts < silence.untilMs) {
      const hadTimeToRun = ts - silence.from.anchor.ts >= head.ts - silence.untilMs;
      if (!isAhead && !hadTimeToRun) return;
      this.settled = { course: rewindTo(course, silence.from, journal), journal };
    } else if (isAhead && ts < startedAt && head.ts - startedAt < DAY_MS) {
      this.settled = undefined;
    } else {
      return;
    }
    this.tail = [];
    this.drop('out_of_order', 1);
  }

  private alreadyCovers(entry: Entry) {
    const { settled, head } = this;
    return (
      settled && head && entry.ts >= settled.course.startedAt && new Step(entry, head).isForward
    );
  }

  private drop(reason: DropReason, count: number) {
    if (count > 0) this.dropped[reason] = (this.dropped[reason] ?? 0) + count;
  }
}

/** As when a log is asked for again. A lost clock is either far off, or stands where it stopped. */
const isFromOldLog = (ts: number, head: Entry) =>
  ts < head.ts - HOUR_MS && ts > head.ts - 2 * REVISABLE_MS;

/** Judges the first steps of a way, each in the light of those after it. */
function walk(start: Course, way: Entry[], count: number, journal: Journal) {
  if (count === 0) return start;
  const steps = way.slice(1).map((to, index) => new Step(way[index] ?? to, to));
  return steps
    .slice(0, count)
    .reduce((course, { to }, index) => judge(course, to, steps.slice(index + 1), journal), start);
}
