const RADIANS = Math.PI / 180;
const YEAR_DAYS = 365.2422;
const AXIAL_TILT = 23.44 * RADIANS;
/** Between flat and steep roofs, so that neither drifts far from it through the seasons. */
const PANEL_TILT = 20 * RADIANS;

/** The sine of the sun's height, from the cosine of its hour angle. */
type SunHeight = (hourCosine: number) => number;

function sunHeightAt(latitude: number, declination: number): SunHeight {
  const mean = Math.sin(latitude) * Math.sin(declination);
  const swing = Math.cos(latitude) * Math.cos(declination);
  return (hourCosine) => mean + swing * hourCosine;
}

/** The sun's path over one day, and what a cloudless sky would give panels that face the equator. */
export class ClearSky {
  readonly daylightHours: number;
  private readonly overGround: SunHeight;
  private readonly overPanel: SunHeight;

  /** `day` counts from the start of 1970. */
  constructor(day: number, latitudeDegrees: number) {
    // The December solstice falls 10 days before the year ends.
    const declination = -AXIAL_TILT * Math.cos((2 * Math.PI * (day + 10)) / YEAR_DAYS);
    const latitude = latitudeDegrees * RADIANS;
    this.overGround = sunHeightAt(latitude, declination);
    // A tilted panel sees the sun as flat ground does that much nearer to the equator.
    this.overPanel = sunHeightAt(latitude - PANEL_TILT * Math.sign(latitude), declination);
    const sunset = -Math.tan(latitude) * Math.tan(declination);
    this.daylightHours = (24 / Math.PI) * Math.acos(Math.min(1, Math.max(-1, sunset)));
  }

  /** As a share of full sunshine, so many hours from solar noon. */
  at(hoursFromNoon: number) {
    const hourCosine = Math.cos((hoursFromNoon * Math.PI) / 12);
    const aboveHorizon = this.overGround(hourCosine);
    if (aboveHorizon <= 0) return 0;
    const onPanel = Math.max(0, this.overPanel(hourCosine));
    // Meinel's formula for what the air lets through.
    const direct = 1.353 * 0.7 ** ((1 / aboveHorizon) ** 0.678);
    return direct * onPanel + 0.13 * aboveHorizon ** 0.8;
  }
}
