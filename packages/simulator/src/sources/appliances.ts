import { DAY_MS, HOUR_MS, MINUTE_MS } from '@smart-meter/core/clock';
import { driftAt, randomAt } from './noise';

/** A moment in a home's life. */
export interface Moment {
  seed: number;
  /** Local time, as milliseconds since 1970. */
  localMs: number;
  /** 0 at midsummer, 1 at midwinter. */
  winter: number;
}

interface Appliance {
  /** Index of the phase that it is wired to. */
  phase: number;
  watts(moment: Moment, stream: number): number;
}

type Programme = readonly (readonly [minutes: number, watts: number])[];

/** Runs its programme on a `share` of days, starting at some time between two hours. */
const daily =
  (share: number, [earliestHour, latestHour]: [number, number], programme: Programme) =>
  ({ seed, localMs }: Moment, stream: number) => {
    const day = Math.floor(localMs / DAY_MS);
    const draw = randomAt(seed, stream, day) / share;
    if (draw >= 1) return 0;
    const startMs = day * DAY_MS + (earliestHour + draw * (latestHour - earliestHour)) * HOUR_MS;
    let minute = (localMs - startMs) / MINUTE_MS;
    if (minute < 0) return 0;
    for (const [minutes, watts] of programme) {
      if (minute < minutes) return watts;
      minute -= minutes;
    }
    return 0;
  };

/** A thermostat: on for a share of each period. */
const cycling =
  (watts: number, periodMinutes: number, onShare: (moment: Moment) => number) =>
  (moment: Moment, stream: number) => {
    const cycles = moment.localMs / (periodMinutes * MINUTE_MS) + randomAt(moment.seed, stream, 0);
    return cycles % 1 < onShare(moment) ? watts : 0;
  };

const hourOf = ({ localMs }: Moment) => (localMs % DAY_MS) / HOUR_MS;

/** Lights and electronics: a floor that is always on, and more around breakfast and in the evening. */
const background = (alwaysOnW: number, busyW: number) => (moment: Moment, stream: number) => {
  const hour = hourOf(moment);
  const around = (peakHour: number, hours: number) =>
    Math.max(0, 1 - ((hour - peakHour) / hours) ** 2);
  const activity = 0.5 * around(7.5, 1.5) + 0.3 * around(13, 6) + around(20, 3.5);
  const mood = 0.4 + driftAt(moment.seed, stream, moment.localMs / (25 * MINUTE_MS));
  return alwaysOnW + busyW * activity * mood * (0.7 + 0.5 * moment.winter);
};

// prettier-ignore
const PROGRAMMES = {
  kettle: [[3, 2000]],
  hob: [[6, 1800], [16, 700]],
  oven: [[12, 2400], [6, 40], [5, 2400], [8, 40], [4, 2400]],
  dishwasher: [[8, 70], [16, 1900], [40, 70], [12, 1900], [20, 15]],
  washingMachine: [[5, 90], [18, 2000], [55, 160], [10, 480]],
  dryer: [[80, 780]],
  waterHeater: [[55, 1500]],
} as const;

const heatingShare = (moment: Moment) =>
  (moment.winter - 0.55) * (hourOf(moment) > 5.5 && hourOf(moment) < 22.5 ? 1.1 : 0.35);

const [R, Y, B] = [0, 1, 2];
const APPLIANCES: readonly Appliance[] = [
  { phase: R, watts: background(55, 160) },
  { phase: Y, watts: background(70, 230) },
  { phase: B, watts: background(30, 90) },
  { phase: R, watts: cycling(85, 47, () => 0.38) }, // fridge
  { phase: B, watts: cycling(70, 61, () => 0.3) }, // freezer
  { phase: B, watts: cycling(950, 53, heatingShare) }, // heat pump
  { phase: R, watts: daily(0.95, [6.3, 8], PROGRAMMES.kettle) },
  { phase: R, watts: daily(0.6, [14.5, 17], PROGRAMMES.kettle) },
  { phase: R, watts: daily(0.5, [11.5, 13], PROGRAMMES.hob) },
  { phase: R, watts: daily(0.8, [17.5, 19.3], PROGRAMMES.hob) },
  { phase: Y, watts: daily(0.4, [17, 19], PROGRAMMES.oven) },
  { phase: Y, watts: daily(0.7, [12, 21.5], PROGRAMMES.dishwasher) },
  { phase: Y, watts: daily(0.5, [8.5, 14], PROGRAMMES.washingMachine) },
  { phase: B, watts: daily(0.3, [13, 18], PROGRAMMES.dryer) },
  { phase: B, watts: daily(1, [10.5, 13], PROGRAMMES.waterHeater) },
];

/** The home's load on each phase. */
export function loadAt(moment: Moment): number[] {
  const loadW = [0, 0, 0];
  APPLIANCES.forEach(({ phase, watts }, stream) => {
    loadW[phase] = (loadW[phase] ?? 0) + watts(moment, stream);
  });
  return loadW;
}
