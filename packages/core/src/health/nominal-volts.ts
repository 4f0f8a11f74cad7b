export type VoltsClass = 120 | 230;

/** Null for a voltage that is neither, which is a fault and must not become the norm. */
export const voltsClassOf = (volts: number): VoltsClass | null =>
  volts >= 90 && volts <= 140 ? 120 : volts >= 190 && volts <= 290 ? 230 : null;

/** The country's standard, unless the site's first readings were of the other class. */
export const nominalVoltsOf = (standardVolts: number, sensed: VoltsClass | null | undefined) =>
  sensed && sensed !== voltsClassOf(standardVolts) ? sensed : standardVolts;
