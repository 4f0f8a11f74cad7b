import { DEAD_BELOW_VOLTS } from './limits';

export type VoltsClass = 120 | 230;

/** Null for a voltage that is neither, which is a fault and must not become the norm. */
const voltsClassOf = (volts: number): VoltsClass | null =>
  volts >= 90 && volts <= 140 ? 120 : volts >= 190 && volts <= 290 ? 230 : null;

/** Every live phase must agree: a broken neutral can pull one of them into the other class. */
export function sensedVoltsClass(phaseVolts: readonly number[]) {
  const [first, ...rest] = phaseVolts.filter((each) => each >= DEAD_BELOW_VOLTS).map(voltsClassOf);
  return first && rest.every((each) => each === first) ? first : undefined;
}

/** The country's standard, unless the site's first readings were of the other class. */
export const nominalVoltsOf = (standardVolts: number, sensed: VoltsClass | null | undefined) =>
  sensed && sensed !== voltsClassOf(standardVolts) ? sensed : standardVolts;
