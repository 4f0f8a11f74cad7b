import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@smart-meter/core/clock';
import { driftAt } from './noise';

export interface Place {
  latitude: number;
  longitude: number;
}

const RADIANS = Math.PI / 180;
const YEAR_DAYS = 365.2422;
const AXIAL_TILT = 23.44 * RADIANS;
const PANEL_TILT = 30 * RADIANS;
const SYSTEM_EFFICIENCY = 0.84;
const [WEATHER, CLOUDS, CLOUD_EDGES] = [101, 102, 103];

/** Local mean solar time, as milliseconds since 1970. */
export const solarTime = (ts: number, { longitude }: Place) => ts + (longitude / 15) * HOUR_MS;

/** 1 at the June solstice and -1 at the December one, which falls 10 days before the year ends. */
const northernSummer = (ts: number) => -Math.cos((2 * Math.PI * (ts / DAY_MS + 10)) / YEAR_DAYS);

/** 0 at midsummer and 1 at midwinter, with less between them towards the equator. */
export const winterAt = (ts: number, { latitude }: Place) =>
  (1 - northernSummer(ts) * Math.max(-1, Math.min(1, latitude / 45))) / 2;

/** Share of the direct sunlight that the clouds let through. */
function clearness(seed: number, ts: number, place: Place) {
  const cover = driftAt(seed, WEATHER, ts / (14 * HOUR_MS)) * 0.85 + winterAt(ts, place) * 0.3;
  const overhead =
    0.8 * driftAt(seed, CLOUDS, ts / (9 * MINUTE_MS)) +
    0.2 * driftAt(seed, CLOUD_EDGES, ts / (40 * SECOND_MS));
  return Math.min(1, Math.max(0, 0.5 + (overhead - cover + 0.1) * 2.2));
}

/** Output, as a share of the rated peak, of panels that are tilted towards the equator. */
export function solarYield(seed: number, ts: number, place: Place) {
  const declination = AXIAL_TILT * northernSummer(ts);
  const hourAngle = 2 * Math.PI * (solarTime(ts, place) / DAY_MS - 0.5);
  const sunHeight = (latitude: number) =>
    Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle);

  const latitude = place.latitude * RADIANS;
  const aboveHorizon = sunHeight(latitude);
  if (aboveHorizon <= 0) return 0;

  // A tilted panel sees the sun as flat ground does that much nearer to the equator.
  const onPanel = Math.max(0, sunHeight(latitude - PANEL_TILT * Math.sign(latitude)));
  const throughAir = 1.353 * 0.7 ** ((1 / aboveHorizon) ** 0.678);
  const direct = throughAir * onPanel * clearness(seed, ts, place);
  return SYSTEM_EFFICIENCY * (direct + 0.13 * aboveHorizon ** 0.8);
}
