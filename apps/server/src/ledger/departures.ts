import { DAY_MS, HOUR_MS } from '@smart-meter/core/clock';
import { type Energy, energyBy, type Entry, Step } from './entries';
import { QUANTITIES, type Quantity, type QuarterValues } from './quarter-series';
import { believedLimitW, type Habits, usualLimitW } from './site-habits';

/** As long as a meter keeps its log. */
export const REVISABLE_MS = 90 * DAY_MS;
const MAX_DEPARTURES = 6;

/** All that is needed to go on from an entry, and so to come back to it. */
export interface Position {
  anchor: Entry;
  /** What the anchor's quarter-hour holds up to the anchor. */
  carry: QuarterValues;
  habits: Habits;
  /** The last value of each register that cannot be read at the anchor. */
  lastRead?: Partial<Record<Quantity, { ts: number; wh: number }>>;
}

/** The registers did something odd after `from`, which they may yet take back. */
export interface Departure {
  from: Position;
  /** The sum of the odd steps since. */
  offset: Energy;
  /** The registers that have counted in an ordinary way since. The others may be stuck. */
  counting: Quantity[];
  lastOddAt: number;
}

/** The latest departure that an odd step takes back. */
export const departureUndoneBy = (departures: readonly Departure[], step: Step) =>
  departures.findLast((departure) => undoes(step, departure));

function undoes(step: Step, { from, offset, counting }: Departure) {
  const bridge = new Step(from.anchor, step.to);
  if (!bridge.isForward || bridge.powerW > believedLimitW(from.habits)) return false;
  if (step.from.epoch !== step.to.epoch) return true;

  const register = QUANTITIES.reduce((one, other) =>
    Math.abs(offset[other]) > Math.abs(offset[one]) ? other : one,
  );
  const [offsetWh, riseWh] = [offset[register], step.rise[register]];
  // What is left of the offset must pass for the energy that the register missed.
  const missedMs = counting.includes(register) ? step.ms : bridge.ms;
  const missedWh = (usualLimitW(from.habits) * missedMs) / HOUR_MS;
  const leftWh = offsetWh + riseWh;
  return (
    offsetWh * riseWh < 0 && leftWh >= 0 && leftWh <= Math.max(missedWh, Math.abs(offsetWh) / 4)
  );
}

export function followDepartures(departures: readonly Departure[], step: Step, isOdd: boolean) {
  return departures
    .filter(({ from }) => step.to.ts - from.anchor.ts <= REVISABLE_MS + DAY_MS)
    .map((departure): Departure => {
      // A run of wild values teaches the site a high peak, which its departure does not share.
      if (isOdd || step.powerW > believedLimitW(departure.from.habits)) {
        const offset = energyBy((quantity) => departure.offset[quantity] + step.rise[quantity]);
        return { ...departure, offset, lastOddAt: step.to.ts };
      }
      const counting = QUANTITIES.filter(
        (quantity) => step.rise[quantity] > 0 || departure.counting.includes(quantity),
      );
      return counting.length > departure.counting.length ? { ...departure, counting } : departure;
    });
}

/** When there are too many, the one that would change the least energy is forgotten. */
export function withDeparture(departures: readonly Departure[], from: Position, to: Entry) {
  const offset = new Step(from.anchor, to).rise;
  const all = [...departures, { from, offset, counting: [], lastOddAt: to.ts }];
  if (all.length <= MAX_DEPARTURES) return all;
  const sizeOf = (each: Departure) => Math.max(...Object.values(each.offset).map(Math.abs));
  const least = departures.reduce((one, other) => (sizeOf(other) < sizeOf(one) ? other : one));
  return all.filter((each) => each !== least);
}
