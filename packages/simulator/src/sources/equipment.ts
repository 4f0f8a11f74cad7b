import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { perPhase, sum, type PowerSource, type SitePower } from './power-source';

/** A site's three phases, as its equipment changes them. Storage counts as load. */
interface Flows {
  loadW: number[];
  solarW: number[];
  loadVar: number[];
}

export type Change = (flows: Flows) => void;

const EXPORT_LIMIT_W = 600;
const BATTERY_W = 5000;
const surplusOf = ({ solarW, loadW }: Flows) => sum(solarW) - sum(loadW);
const within = (low: number, value: number, high: number) => Math.min(high, Math.max(low, value));

/** Adds a load that is shared evenly among `phases`. */
export const drawing =
  (watts: number | ((flows: Flows) => number), phases: readonly number[], pf = 1): Change =>
  (flows) => {
    const eachW = Math.round((typeof watts === 'number' ? watts : watts(flows)) / phases.length);
    for (const phase of phases) {
      flows.loadW[phase] = (flows.loadW[phase] ?? 0) + eachW;
      flows.loadVar[phase] = (flows.loadVar[phase] ?? 0) + eachW * Math.tan(Math.acos(pf));
    }
  };

export const solarTimes =
  (share: number): Change =>
  (flows) => {
    flows.solarW = flows.solarW.map((watts) => (watts > 0 ? Math.round(watts * share) : watts));
  };

/** Never full and never empty. */
const balancing = (flows: Flows) => within(-BATTERY_W, surplusOf(flows), BATTERY_W);
const surplusUpTo = (maxW: number) => (flows: Flows) => within(0, surplusOf(flows), maxW);

/** What a healthy site may have that looks like a wiring fault. */
export const EQUIPMENT = {
  motor: drawing(4200, [0, 1, 2], 0.7),
  'idle-poor-pf': (flows) => {
    flows.loadW[2] = 12;
    flows.loadVar[2] = 90;
  },
  'single-phase-inverter': (flows) => {
    flows.solarW = [sum(flows.solarW), 0, 0];
  },
  'export-limit': (flows) => {
    const overW = surplusOf(flows) - EXPORT_LIMIT_W;
    if (overW > 0) solarTimes(1 - overW / sum(flows.solarW))(flows);
  },
  battery: drawing(balancing, [0, 1, 2]),
  'single-phase-battery': drawing(balancing, [0]),
  'water-heater': drawing(surplusUpTo(3000), [0]),
  'car-charger': drawing(surplusUpTo(11_000), [0, 1, 2]),
} satisfies Record<string, Change>;
export type Equipment = keyof typeof EQUIPMENT;

export function changed(source: PowerSource, changes: readonly Change[]): PowerSource {
  if (changes.length === 0) return source;
  function apply(power: SitePower): SitePower {
    const solarW = [...perPhase(power.solarW ?? 0, 3)];
    const flows = {
      solarW,
      loadW: perPhase(power.gridW, 3).map((watts, phase) => watts + (solarW[phase] ?? 0)),
      loadVar: [...(power.loadVar ?? [0, 0, 0])],
    };
    for (const change of changes) change(flows);
    const gridW = flows.loadW.map((watts, phase) => watts - (flows.solarW[phase] ?? 0));
    return { ...power, gridW, solarW: flows.solarW, loadVar: flows.loadVar };
  }
  const { instantAt } = source;
  return {
    instantAt: instantAt && ((ts) => apply(instantAt(ts))),
    spanAt(ts) {
      const span = source.spanAt(ts);
      return { ...span, power: span.power && apply(span.power) };
    },
  };
}

const CUT_EVERY_MS = 7 * DAY_MS;
const CUT_FROM_MS = 2 * HOUR_MS + 10 * MINUTE_MS;
const CUT_TO_MS = CUT_FROM_MS + 40 * MINUTE_MS;

/** The supply fails on Thursdays from 02:10 to 02:50 UTC. */
export const withPowerCuts = (source: PowerSource): PowerSource => ({
  instantAt: source.instantAt,
  spanAt(ts) {
    const week = ts - (ts % CUT_EVERY_MS);
    if (ts >= week + CUT_FROM_MS && ts < week + CUT_TO_MS) {
      return { power: null, endsAt: week + CUT_TO_MS, isPowerCut: true };
    }
    const nextCut = week + CUT_FROM_MS + (ts < week + CUT_FROM_MS ? 0 : CUT_EVERY_MS);
    const span = source.spanAt(ts);
    return { ...span, endsAt: Math.min(span.endsAt, nextCut) };
  },
});
