import {
  dayOf,
  type DayRange,
  firstDayOf,
  isoDateOf,
  januaryOf,
  monthOf,
  overlapOf,
} from '../calendar/dates';
import type { Plan } from './plan';

export interface PlanSpan extends DayRange {
  plan: Plan;
}

/** Which plan holds when. */
export interface PlanHistory {
  on(day: number): Plan;
  spansOf(range: DayRange): PlanSpan[];
}

/** The days of one bill. */
export interface Cycle extends DayRange {
  /** How long it would be if nothing cut it short. */
  fullDays: number;
  /** Cut wherever the prices change. */
  spans: PlanSpan[];
  /** The last plan. Its cycle, offset and surplus are those of all. */
  plan: Plan;
}

export const lengthOf = ({ from, to }: DayRange) => to - from;

/** The cycle that a day lies in, cut to `bounds` and at any change of the way of billing. */
export function cycleOn(plans: PlanHistory, day: number, bounds: DayRange): Cycle {
  const plan = plans.on(day);
  const full = fullCycleOn(plan, day);
  let { from, to } = overlapOf(full, bounds);
  for (const span of plans.spansOf({ from, to })) {
    if (isBilledAlike(plan, span.plan, day)) continue;
    if (span.to <= day) from = span.to;
    else to = Math.min(to, span.from);
  }
  return cycleOver(plans, { from, to }, lengthOf(full));
}

export const cycleOver = (plans: PlanHistory, range: DayRange, fullDays: number): Cycle => ({
  from: range.from,
  to: range.to,
  fullDays,
  spans: plans.spansOf(range),
  plan: plans.on(range.to - 1),
});

/** Any bill's first day may name a cycle, so two that are written differently can be the same. */
function isBilledAlike(one: Plan, other: Plan, day: number) {
  if (one === other) return true;
  const [ones, others] = [fullCycleOn(one, day), fullCycleOn(other, day)];
  return (
    ones.from === others.from &&
    ones.to === others.to &&
    one.terms.offset === other.terms.offset &&
    one.terms.surplus === other.terms.surplus
  );
}

function fullCycleOn({ terms: { cycle } }: Plan, day: number): DayRange {
  const anchor = cycle ? dayOf(cycle.from) : 0;
  const months = cycle?.months ?? 1;
  const dayInMonth = anchor - firstDayOf(monthOf(anchor));
  const startIn = (month: number) =>
    Math.min(firstDayOf(month) + dayInMonth, firstDayOf(month + 1) - 1);
  let month = monthOf(anchor) + months * Math.floor((monthOf(day) - monthOf(anchor)) / months);
  if (startIn(month) > day) month -= months;
  return { from: startIn(month), to: startIn(month + months) };
}

/** Whether this is the last bill before the tariff's year starts, or spans that day. */
export function endsYear({ from, to, plan }: Cycle) {
  const { yearStarts } = plan.terms;
  if (yearStarts === null) return false;
  const startIn = (january: number) =>
    firstDayOf(january + Number(yearStarts.slice(0, 2)) - 1) + Number(yearStarts.slice(3)) - 1;
  const january = januaryOf(monthOf(from));
  return (startIn(january) > from ? startIn(january) : startIn(january + 12)) <= to;
}

/** What a line says of its dates: nothing, if they are the cycle's. */
export const datesWithin = (cycle: Cycle, { from, to }: DayRange) =>
  from === cycle.from && to === cycle.to ? {} : { from: isoDateOf(from), to: isoDateOf(to) };

/** The cycle's spans, joined where they agree on one term. */
export function spansBy(cycle: Cycle, termOf: (plan: Plan) => unknown) {
  if (cycle.spans.length === 1) return cycle.spans;
  const joined: PlanSpan[] = [];
  for (const span of cycle.spans) {
    const last = joined.at(-1);
    const agrees = last && JSON.stringify(termOf(last.plan)) === JSON.stringify(termOf(span.plan));
    if (agrees) last.to = span.to;
    else joined.push({ ...span });
  }
  return joined;
}
