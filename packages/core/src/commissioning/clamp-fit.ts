import type { PhaseFrame } from '../frame';

/** How a clamp sits, judged from a load or an inverter whose current is in step with its voltage. */
export interface ClampFit {
  isReversed: boolean;
  /**
   * Which phase's conductor it is on, counted from the voltage that the meter pairs it with.
   * `other` is one of the two, when the meter sends no signed reactive power.
   */
  conductor: 'own' | 'next' | 'previous' | 'other';
}

export const isRight = ({ isReversed, conductor }: ClampFit) => !isReversed && conductor === 'own';

/** By how far the current lags, in sixths of a turn. Phases are two apart, and a reversal is three. */
const FITS: readonly ClampFit[] = [
  { isReversed: false, conductor: 'own' },
  { isReversed: true, conductor: 'previous' },
  { isReversed: false, conductor: 'next' },
  { isReversed: true, conductor: 'own' },
  { isReversed: false, conductor: 'previous' },
  { isReversed: true, conductor: 'next' },
];

/** A heater is within a few degrees. A motor at a power factor of 0.8 is 37 off, and fits nothing. */
const HEATER_TOLERANCE_DEGREES = 15;
/** Grid codes let an inverter run at a power factor of 0.9. */
const INVERTER_TOLERANCE_DEGREES = 27;
/** Above the standby draw of a large inverter, whose filters also draw reactive power all night. */
const SUNSHINE_W = 200;

function fitAt(watts: number, vars: number, toleranceDegrees: number) {
  const sixths = (Math.atan2(vars, watts) / Math.PI) * 3;
  const nearest = Math.round(sixths);
  const isClose = Math.abs(sixths - nearest) * 60 <= toleranceDegrees;
  return isClose ? FITS[(nearest + 6) % 6] : undefined;
}

/** What one grid clamp reads. Without `isSigned`, `vars` is only the size of the reactive power. */
export interface ClampPower {
  watts: number;
  vars: number;
  isSigned: boolean;
}

/** Null where the meter reports neither reactive power, nor volts and amps. */
export function gridPowerOf({ gridW, gridVar, volts, amps }: PhaseFrame): ClampPower | null {
  if (gridVar !== undefined) return { watts: gridW, vars: gridVar, isSigned: true };
  if (volts === undefined || amps === undefined) return null;
  const vars = Math.sqrt(Math.max(0, (volts * amps) ** 2 - gridW ** 2));
  return { watts: gridW, vars, isSigned: false };
}

export const stepSizeVA = (off: ClampPower, on: ClampPower) =>
  Math.hypot(on.watts - off.watts, on.vars - off.vars);

/** Nothing when the step is not a heater's, or when two fits explain it. */
export function fitOfStep(off: ClampPower, on: ClampPower): ClampFit | undefined {
  const fitWith = (vars: number) => fitAt(on.watts - off.watts, vars, HEATER_TOLERANCE_DEGREES);
  if (off.isSigned && on.isSigned) return fitWith(on.vars - off.vars);

  // The reactive power may have kept its sign or changed it.
  const [kept, changed] = [Math.abs(on.vars - off.vars), on.vars + off.vars].map(fitWith);
  if (kept && changed && kept !== changed) return undefined;
  const fit = kept ?? changed;
  return fit && { ...fit, conductor: fit.conductor === 'own' ? 'own' : 'other' };
}

/** Nothing while too little is generated on this phase to tell. */
export function fitOfSolarClamp({ solarW = 0, solarVar = 0 }: PhaseFrame): ClampFit | undefined {
  if (Math.abs(solarW) < SUNSHINE_W) return undefined;
  return fitAt(solarW, solarVar, INVERTER_TOLERANCE_DEGREES);
}
