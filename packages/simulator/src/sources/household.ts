import { MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import { loadAt } from './appliances';
import { driftAt, seedOf } from './noise';
import type { PowerSource } from './power-source';
import { solarTime, solarYield, winterAt, type Place } from './sun';

export interface HouseholdOptions extends Partial<Place> {
  /** The same seed gives the same home, weather and habits. */
  seed: string;
  /** Rated power of the panels; none by default. */
  solarPeakW?: number;
}

export const DEFAULT_PLACE: Place = { latitude: 48, longitude: 11 };
export const DEFAULT_SOLAR_PEAK_W = 7200;

/** Registers count in steps this long, so that years of history take a moment to make. */
const SPAN_MS = 3 * MINUTE_MS;
const INVERTER_STANDBY_W = -3;
const FLICKER = 200;

/** A three-phase home with unevenly wired appliances and, optionally, panels under passing clouds. */
export function household({
  seed: seedText,
  solarPeakW = 0,
  latitude = DEFAULT_PLACE.latitude,
  longitude = DEFAULT_PLACE.longitude,
}: HouseholdOptions): PowerSource {
  const seed = seedOf(seedText);
  const place = { latitude, longitude };

  function instantAt(ts: number) {
    const generatedW = solarPeakW && (solarPeakW * solarYield(seed, ts, place)) / 3;
    const phaseSolarW = solarPeakW && (Math.round(generatedW) || INVERTER_STANDBY_W);
    const loadW = loadAt({ seed, localMs: solarTime(ts, place), winter: winterAt(ts, place) });
    return {
      solarW: loadW.map(() => phaseSolarW),
      gridW: loadW.map((watts, phase) => {
        const flicker = driftAt(seed, FLICKER + phase, ts / (3 * SECOND_MS)) - 0.5;
        return Math.round(watts + flicker * (16 + 0.03 * watts)) - phaseSolarW;
      }),
    };
  }

  return {
    instantAt,
    spanAt(ts) {
      const startMs = ts - (ts % SPAN_MS);
      return { power: instantAt(startMs + SPAN_MS / 2), endsAt: startMs + SPAN_MS };
    },
  };
}
