/** A phase under this is dead. */
export const DEAD_BELOW_VOLTS = 50;

/** How far a quarter-hour's mean may be from nominal, as in EN 50160. */
export const MEAN_VOLTS_TOLERANCE = 0.1;
/** How far readings may be from nominal for a minute. */
export const READING_VOLTS_TOLERANCE = 0.15;

/** Under this, a Wi-Fi link drops now and then. */
export const WEAK_SIGNAL_DBM = -75;

export const voltageLimits = (nominalVolts: number, tolerance = MEAN_VOLTS_TOLERANCE) => ({
  lowV: Math.round(nominalVolts * (1 - tolerance) * 10) / 10,
  highV: Math.round(nominalVolts * (1 + tolerance) * 10) / 10,
});
