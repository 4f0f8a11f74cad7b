const RADIANS = Math.PI / 180;
const YEAR_DAYS = 365.2422;
const AXIAL_TILT = 23.44 * RADIANS;
/** Between flat and steep roofs, so that neither drifts far from it through the seasons. */
const PANEL_TILT = 20 * RADIANS;

/** The sun's path over one day, and what a cloudless sky would give panels that face the equator. */
export class ClearSky {
  readonly daylightHours: number;
  private readonly declination: number;
  private readonly latitude: number;

  /** `day` counts from the start of 1970. */
  constructor(day: number, latitudeDegrees: number) {
    // The December solstice falls 10 days before the year ends.
    this.declination = -AXIAL_TILT * Math.cos((2 * Math.PI * (day + 10)) / YEAR_DAYS);
    this.latitude = latitudeDegrees * RADIANS;
    const sunset = -Math.tan(this.latitude) * Math.tan(this.declination);
    this.daylightHours = (24 / Math.PI) * Math.acos(Math.min(1, Math.max(-1, sunset)));
  }

  /** As a share of full sunshine, so many hours from solar noon. */
  at(hoursFromNoon: number) {
    const { declination, latitude } = this;
    const sunHeightAt = (place: number) =>
      Math.sin(place) * Math.sin(declination) +
      Math.cos(place) * Math.cos(declination) * Math.cos((hoursFromNoon * Math.PI) / 12);
    const aboveHorizon = sunHeightAt(latitude);
    if (aboveHorizon <= 0) return 0;
    // A tilted panel sees the sun as flat ground does that much nearer to the equator.
    const onPanel = Math.max(0, sunHeightAt(latitude - PANEL_TILT * Math.sign(latitude)));
    // Meinel's formula for what the air lets through.
    const direct = 1.353 * 0.7 ** ((1 / aboveHorizon) ** 0.678);
    return direct * onPanel + 0.13 * aboveHorizon ** 0.8;
  }
}
