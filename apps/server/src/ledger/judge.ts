import { HOUR_MS, QUARTER_HOUR_MS } from '@smart-meter/core/clock';
import { quarterAt } from '../calendar/dates';
import {
  type Departure,
  departureUndoneBy,
  followDepartures,
  type Position,
  withDeparture,
} from './departures';
import { type Energy, energyBy, type Entry, NO_ENERGY, Step } from './entries';
import { isValidStep, MAX_POWER_W } from './fewest-faults';
import type { Journal } from './journal';
import { HAS_DATA, HAS_HOLE, IS_GUESSED, IS_SPREAD, QUANTITIES, UNKNOWN } from './quarter-series';
import {
  believedLimitW,
  type Habits,
  isKnown,
  habitsAfter,
  NO_HABITS,
  usualLimitW,
  withLaterSteps,
} from './site-habits';
import { type Booking, carryAfter, hole, NO_CARRY } from './spread';

/** A longer step is a silence. */
const MAX_REGULAR_STEP_MS = 2 * QUARTER_HOUR_MS;
const MIN_STANDSTILL_MS = HOUR_MS;
const MAX_GUESSED_MS = HOUR_MS;

/** The log up to an entry, with the earlier places that later entries may send it back to. */
export interface Course extends Position {
  /** The time of the first entry. */
  startedAt: number;
  departures: Departure[];
  /** Since when entries have come and no register has moved. */
  standstill?: Position;
  /** A leap in time, which a wrong clock may have made. */
  silence?: { from: Position; untilMs: number };
}

export const carryAtStart = (ts: number) =>
  carryAfter(NO_CARRY, hole(quarterAt(ts) * QUARTER_HOUR_MS, ts));

export const courseFrom = (anchor: Entry): Course => ({
  startedAt: anchor.ts,
  anchor,
  carry: carryAtStart(anchor.ts),
  habits: NO_HABITS,
  departures: [],
});

const positionOf = ({ anchor, carry, habits, lastRead }: Position): Position => ({
  anchor,
  carry,
  habits,
  lastRead,
});

/** Takes back all that came after an earlier position. */
export function rewindTo(course: Course, position: Position, journal: Journal): Course {
  journal.rewind(position.anchor.ts, position.carry);
  const departures = course.departures.filter(({ from }) => from.anchor.ts < position.anchor.ts);
  return { startedAt: course.startedAt, ...positionOf(position), departures };
}

/** Goes on from an entry that has nothing to do with those before, as after a change of meter. */
export function resume(course: Course, to: Entry, journal: Journal): Course {
  const { startedAt, habits } = course;
  const carry = write(journal, course, [hole(course.anchor.ts, to.ts)]);
  return { startedAt, anchor: to, carry, habits, departures: [] };
}

/**
 * The rule. A step counts if this site could have made it. If it takes an earlier odd step back, or
 * makes up for a standstill, the time in between is bridged. What remains too high is set aside.
 */
export function judge(course: Course, to: Entry, later: readonly Step[], journal: Journal): Course {
  const step = new Step(course.anchor, to);
  const habits = withLaterSteps(course.habits, later);
  const isOdd = !step.isForward || step.powerW > usualLimitW(habits);
  const departures = followDepartures(course.departures, step, isOdd);

  const undone = isOdd && departureUndoneBy(course.departures, step);
  if (undone) {
    const earlier = rewindTo({ ...course, departures }, undone.from, journal);
    return moved(earlier, count(earlier, to, journal), earlier.departures);
  }
  if (isOdd && course.standstill && makesUpFor(course.standstill, to, step)) {
    const earlier = rewindTo({ ...course, departures }, course.standstill, journal);
    const departed = withDeparture(earlier.departures, course.standstill, to);
    return moved(earlier, count(earlier, to, journal), departed);
  }

  const isBelieved = isValidStep(step.from, to) && step.powerW <= believedLimitW(habits);
  if (step.isForward && !isBelieved && hasShownOnlyZeros(course)) {
    journal.rewind(course.startedAt, carryAtStart(course.startedAt));
    journal.bookings.push(hole(course.startedAt, to.ts));
    return courseFrom(to);
  }

  const isOneFault = course.departures.at(-1)?.lastOddAt === course.anchor.ts;
  const departs = isOdd && !isOneFault && (!isBelieved || isKnown(habits));
  const next = isBelieved
    ? count(course, to, journal)
    : step.isForward
      ? estimateOverJump(course, step, habits, journal)
      : skipRestart(course, to, journal);
  return moved(
    course,
    next,
    departs ? withDeparture(departures, positionOf(course), to) : departures,
  );
}

/** Registers that read 0 before their first real value have not counted that value since. */
const hasShownOnlyZeros = ({ anchor, habits }: Course) =>
  habits.steps === 0 && QUANTITIES.every((quantity) => !anchor[quantity]);

function makesUpFor({ anchor, habits }: Position, to: Entry, step: Step) {
  const { powerW } = new Step(anchor, to);
  const lasted = step.from.ts - anchor.ts >= MIN_STANDSTILL_MS;
  const isLikeTheSite = powerW >= habits.meanW / 3 && powerW <= usualLimitW(habits);
  return step.isForward && lasted && isKnown(habits) && isLikeTheSite;
}

function moved(course: Course, next: Position, departures: Departure[]): Course {
  const step = new Step(course.anchor, next.anchor);
  const isRegular = step.ms <= MAX_REGULAR_STEP_MS;
  const standsStill = isRegular && step.isForward && step.powerW === 0;
  const standstill = standsStill ? (course.standstill ?? positionOf(course)) : undefined;

  // A clock that ran wrong for longer than it was wrong by cannot come back into its leap.
  const { from, untilMs = 0 } = course.silence ?? {};
  const leapMs = untilMs - (from?.anchor.ts ?? 0);
  let silence = course.anchor.ts - untilMs < leapMs ? course.silence : undefined;
  if (!isRegular && (!silence || step.ms > leapMs)) {
    silence = { from: positionOf(course), untilMs: next.anchor.ts };
  }
  const { anchor, carry, habits, lastRead } = next;
  const { startedAt } = course;
  return { startedAt, anchor, carry, habits, lastRead, departures, standstill, silence };
}

function count(from: Position, to: Entry, journal: Journal): Position {
  const step = new Step(from.anchor, to);
  const carry = write(journal, from, bookingsOf(step, step.rise, HAS_DATA));
  const lastRead = followUnread(from, to, journal);
  return { anchor: to, carry, habits: habitsAfter(from.habits, step), lastRead };
}

/** The site's last power stands in for the registers that jumped. The others count. */
function estimateOverJump(from: Position, step: Step, habits: Habits, journal: Journal): Position {
  const { rise, ms, to } = step;
  const limitW = believedLimitW(habits);
  const canGuess = ms <= MAX_GUESSED_MS;
  const energy = energyBy((quantity) => {
    const isPossible = rise[quantity] <= (MAX_POWER_W * ms) / HOUR_MS;
    if (isPossible && step.powerWOf(rise[quantity]) <= limitW) return rise[quantity];
    return canGuess
      ? Math.min(rise[quantity], Math.round((habits.lastW[quantity] * ms) / HOUR_MS))
      : 0;
  });
  const lastRead = followUnread(from, to, journal);
  const excess = energyBy((quantity) => rise[quantity] - energy[quantity]);
  journal.setAside.push({
    fromMs: step.from.ts,
    toMs: to.ts,
    cause: 'jump',
    isCounted: 0,
    ...excess,
  });
  const flags = HAS_DATA | (canGuess ? IS_SPREAD | IS_GUESSED : HAS_HOLE);
  const carry = write(journal, from, bookingsOf(step, energy, flags));
  return { anchor: to, carry, habits: from.habits, lastRead };
}

/** Nothing is known of the time in which registers fell or restarted. */
function skipRestart(from: Position, to: Entry, journal: Journal): Position {
  const carry = write(journal, from, bookingsOf(new Step(from.anchor, to), NO_ENERGY, HAS_HOLE));
  return { anchor: to, carry, habits: from.habits };
}

function bookingsOf({ from, to }: Step, energy: Energy, known: number): Booking[] {
  let flags = known;
  for (const quantity of QUANTITIES) {
    const isUnread = from[quantity] === null || to[quantity] === null;
    if (isUnread && known & HAS_DATA) flags |= UNKNOWN[quantity];
  }
  const { offAt = to.ts } = to;
  if (offAt < from.ts || offAt >= to.ts) return [{ fromMs: from.ts, toMs: to.ts, energy, flags }];
  return [
    { fromMs: from.ts, toMs: offAt, energy, flags },
    { fromMs: offAt, toMs: to.ts, energy: NO_ENERGY, flags: HAS_DATA, isDark: true },
  ];
}

function write(journal: Journal, { carry }: Position, bookings: Booking[]) {
  journal.bookings.push(...bookings);
  return bookings.reduce(carryAfter, carry);
}

/** A register that can be read again tells what it counted meanwhile. */
function followUnread({ anchor, lastRead: before, habits }: Position, to: Entry, journal: Journal) {
  let lastRead: Position['lastRead'];
  for (const quantity of QUANTITIES) {
    const [was, is] = [anchor[quantity], to[quantity]];
    if (was !== null && is !== null) continue;
    const last = was === null ? before?.[quantity] : { ts: anchor.ts, wh: was };
    if (!last) continue;
    if (is === null) lastRead = { ...lastRead, [quantity]: last };
    else if (is >= last.wh) {
      const meanW = ((is - last.wh) * HOUR_MS) / Math.max(to.ts - last.ts, QUARTER_HOUR_MS);
      const isCounted = meanW <= believedLimitW(habits) ? 1 : 0;
      const energy = { ...NO_ENERGY, [quantity]: is - last.wh };
      journal.setAside.push({
        fromMs: last.ts,
        toMs: to.ts,
        cause: quantity,
        isCounted,
        ...energy,
      });
    }
  }
  return lastRead;
}
